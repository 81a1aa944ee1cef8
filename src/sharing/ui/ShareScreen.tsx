import { FlashList } from "@shopify/flash-list";
import { useFocusEffect, useNavigation } from "expo-router";
import { ExportIcon } from "phosphor-react-native/src/icons/Export";
import { WarningCircleIcon } from "phosphor-react-native/src/icons/WarningCircle";
import { useCallback, useEffect, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { ConnectByIpSheet } from "../../discovery/ui/ConnectByIpSheet";
import { DiscoveryHelpSheet } from "../../discovery/ui/DiscoveryHelpSheet";
import { NearbyEmptyState } from "../../discovery/ui/NearbyEmptyState";
import { formatBytes } from "../../i18n/format";
import type { ConnectTarget } from "../../sessions/sessionTypes";
import { FileNameList } from "../../transfers/ui/FileNameList";
import { joinFacts } from "../../transfers/ui/transferText";
import { Banner } from "../../ui/Banner";
import { Button } from "../../ui/Button";
import { EmptyState } from "../../ui/EmptyState";
import { goBack } from "../../ui/navigation";
import { PageHeader } from "../../ui/PageHeader";
import { Screen } from "../../ui/Screen";
import { SectionLabel } from "../../ui/SectionLabel";
import { Text } from "../../ui/Text";
import { SPACING } from "../../ui/theme";
import { useServices } from "../../ui/useServices";
import { useStore } from "../../ui/useStore";
import { useTheme } from "../../ui/useTheme";
import type { ReadyShare } from "../shareService";
import { listShareTargets } from "../shareTargets";
import { ShareTargetRow } from "./ShareTargetRow";

const LISTED_FILE_COUNT = 3;

export function ShareScreen(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { sharing } = useServices();
  const navigation = useNavigation();
  const shareStore = sharing.current;
  const currentShare = useStore(shareStore);

  // The last share stays on screen while the screen slides away.
  const [share, setShare] = useState(currentShare);
  if (currentShare !== null && currentShare !== share) setShare(currentShare);
  useFocusEffect(useCallback(() => setShare(shareStore.get()), [shareStore]));

  useEffect(() => {
    const unsubscribe = navigation.addListener("removed", sharing.discard);
    // The router emits "removed" after this cleanup.
    return () => queueMicrotask(unsubscribe);
  }, [navigation, sharing]);

  const closeButton = <Button label={t("common.close")} variant="neutral" size="medium" onPress={goBack} />;
  return (
    <Screen>
      <PageHeader title={t("sharing.title")} />
      {share === null && (
        <EmptyState icon={ExportIcon} title={t("sharing.emptyTitle")} message={t("sharing.emptyMessage")}>
          {closeButton}
        </EmptyState>
      )}
      {share?.status === "loading" && (
        <EmptyState
          illustration={<ActivityIndicator size="large" color={colors.muted} />}
          title={t("sharing.loading")}
        />
      )}
      {share?.status === "failed" && (
        <EmptyState
          icon={WarningCircleIcon}
          tone="danger"
          title={t("sharing.failedTitle")}
          message={t("sharing.failedMessage")}
        >
          {closeButton}
        </EmptyState>
      )}
      {share?.status === "ready" && <TargetList share={share} />}
    </Screen>
  );
}

function TargetList({ share }: { share: ReadyShare }): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { peers, sessions, discovery, sharing } = useServices();
  const [openSheet, setOpenSheet] = useState<"address" | "help" | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const showHelp = (): void => setOpenSheet("help");
  const activeSessions = useStore(sessions.active);
  const nearbyDevices = useStore(discovery.devices);
  const allowedPeers = [...useStore(peers.all).values()].filter(
    ({ fingerprint }) => !peers.isBlocked(fingerprint),
  );
  const targets = listShareTargets(allowedPeers, (peerId) => activeSessions.has(peerId), nearbyDevices);
  const isAnyReachable = targets.some(({ section }) => section !== "saved");
  const { files, totalBytes, unreadableCount } = share;

  async function sendToAddress(target: ConnectTarget): Promise<void> {
    const result = await sessions.connect(target);
    const peer = result.status === "connected" && peers.getPeer(result.session.peerId);
    if (peer)
      await sharing.sendTo({ fingerprint: peer.fingerprint, target: { kind: "peer", peerId: peer.id } });
  }

  return (
    <>
      <FlashList
        data={targets}
        keyExtractor={({ fingerprint }) => fingerprint}
        contentContainerStyle={{ paddingBottom: insets.bottom + SPACING.lg }}
        renderItem={({ item: target, index }) => (
          <>
            {target.section !== targets[index - 1]?.section && (
              <SectionLabel label={t(`sharing.sections.${target.section}`)} />
            )}
            <ShareTargetRow target={target} />
          </>
        )}
        ListHeaderComponent={
          <View style={styles.summary}>
            <Text variant="label" color="muted">
              {joinFacts(t("files.fileCount", { count: files.length }), formatBytes(totalBytes))}
            </Text>
            <FileNameList firstFiles={files.slice(0, LISTED_FILE_COUNT)} fileCount={files.length} />
            {unreadableCount > 0 && (
              <Banner
                tone="warning"
                icon={WarningCircleIcon}
                title={t("sharing.unreadable", { count: unreadableCount })}
              />
            )}
          </View>
        }
        ListFooterComponent={
          isAnyReachable ? (
            <Button
              label={t("discovery.help.title")}
              variant="ghost"
              size="medium"
              onPress={showHelp}
              style={styles.helpButton}
            />
          ) : (
            <NearbyEmptyState onShowHelp={showHelp} />
          )
        }
      />
      <DiscoveryHelpSheet
        isOpen={openSheet === "help"}
        onClose={closeSheet}
        onConnectByIp={() => setOpenSheet("address")}
      />
      <ConnectByIpSheet isOpen={openSheet === "address"} onClose={closeSheet} onConnect={sendToAddress} />
    </>
  );
}

const styles = StyleSheet.create({
  helpButton: { alignSelf: "center", marginTop: SPACING.md },
  summary: { gap: SPACING.sm, paddingVertical: SPACING.sm, paddingHorizontal: SPACING.lg },
});
