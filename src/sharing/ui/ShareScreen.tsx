import { FlashList } from "@shopify/flash-list";
import { useFocusEffect, useNavigation } from "expo-router";
import { ExportIcon } from "phosphor-react-native/src/icons/Export";
import { WarningCircleIcon } from "phosphor-react-native/src/icons/WarningCircle";
import { useCallback, useEffect, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { NearbyEmptyState } from "../../discovery/ui/NearbyEmptyState";
import { formatBytes } from "../../i18n/format";
import { ConnectionHelp } from "../../sessions/ui/ConnectionHelp";
import { FileNameList } from "../../transfers/ui/FileNameList";
import { joinFacts } from "../../transfers/ui/transferText";
import { Banner } from "../../ui/Banner";
import { Button } from "../../ui/Button";
import { EmptyState } from "../../ui/EmptyState";
import { goBack } from "../../ui/navigation";
import { PageHeader } from "../../ui/PageHeader";
import { Screen } from "../../ui/Screen";
import { SectionLabel } from "../../ui/SectionLabel";
import { Sheet } from "../../ui/Sheet";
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
  const { peers, sessions, discovery } = useServices();
  const [isHelpOpen, setIsHelpOpen] = useState(false);
  const activeSessions = useStore(sessions.active);
  const nearbyDevices = useStore(discovery.devices);
  const allowedPeers = [...useStore(peers.all).values()].filter(
    ({ fingerprint }) => !peers.isBlocked(fingerprint),
  );
  const targets = listShareTargets(allowedPeers, (peerId) => activeSessions.has(peerId), nearbyDevices);
  const isAnyReachable = targets.some(({ section }) => section !== "saved");
  const { files, totalBytes, unreadableCount } = share;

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
          isAnyReachable ? null : <NearbyEmptyState onShowHelp={() => setIsHelpOpen(true)} />
        }
      />
      <Sheet isOpen={isHelpOpen} title={t("discovery.help.title")} onClose={() => setIsHelpOpen(false)}>
        <ConnectionHelp />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.sm, paddingVertical: SPACING.sm, paddingHorizontal: SPACING.lg },
});
