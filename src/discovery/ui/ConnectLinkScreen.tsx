import { useLocalSearchParams } from "expo-router";
import { LinkBreakIcon } from "phosphor-react-native/src/icons/LinkBreak";
import { QrCodeIcon } from "phosphor-react-native/src/icons/QrCode";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { formatEndpoint } from "../../sessions/formatEndpoint";
import { SheetHeading } from "../../sessions/ui/SheetHeading";
import { TrustChip } from "../../sessions/ui/TrustChip";
import { useTapGuard } from "../../sessions/ui/useTapGuard";
import { useConnect } from "../../sessions/ui/useConnect";
import { Avatar } from "../../ui/Avatar";
import { Button } from "../../ui/Button";
import { ButtonStack } from "../../ui/ButtonStack";
import { EmptyState } from "../../ui/EmptyState";
import { FingerprintBlock } from "../../ui/FingerprintBlock";
import { goBack } from "../../ui/navigation";
import { PageHeader } from "../../ui/PageHeader";
import { Screen } from "../../ui/Screen";
import { SPACING } from "../../ui/theme";
import { useServices } from "../../ui/useServices";
import { useStoreSelector } from "../../ui/useStore";
import { formatConnectLink, parseConnectLink, type ConnectLink } from "../connectLink";

/** Any app or web page can open a link, so nothing is dialled until the user confirms. */
export function ConnectLinkScreen(): ReactNode {
  const { t } = useTranslation();
  const { identity } = useServices();
  const insets = useSafeAreaInsets();
  const link = parseConnectLink(useLocalSearchParams());
  const problem = link ? "own" : "malformed";
  return (
    <Screen>
      <PageHeader title={t("discovery.link.header")} />
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.xl }]}>
        {link && link.fingerprint !== identity.fingerprint ? (
          <LinkConfirmation link={link} />
        ) : (
          <>
            <EmptyState
              icon={link ? QrCodeIcon : LinkBreakIcon}
              tone={link ? "accent" : "warning"}
              title={t(`discovery.link.${problem}Title`)}
              message={t(`discovery.link.${problem}Message`)}
            />
            <Button label={t("common.close")} variant="neutral" onPress={goBack} />
          </>
        )}
      </ScrollView>
    </Screen>
  );
}

function LinkConfirmation({ link }: { link: ConnectLink }): ReactNode {
  const { t } = useTranslation();
  const connect = useConnect();
  const isGuarded = useTapGuard(formatConnectLink(link));
  const peer = useStoreSelector(useServices().peers.all, (peers) =>
    [...peers.values()].find(({ fingerprint }) => fingerprint === link.fingerprint),
  );

  function confirmLink(): void {
    goBack();
    void connect({ kind: "fingerprint", ...link, name: null });
  }

  return (
    <>
      <View style={styles.details}>
        <SheetHeading
          illustration={<Avatar fingerprint={link.fingerprint} size={96} />}
          title={
            peer ? t("discovery.link.knownTitle", { name: peer.displayName }) : t("discovery.link.title")
          }
          message={t("discovery.link.message", { address: formatEndpoint(link.endpoint) })}
        >
          <TrustChip status={peer ? "trusted" : "firstTime"} />
        </SheetHeading>
        <FingerprintBlock label={t("sessions.fingerprint")} fingerprint={link.fingerprint} />
      </View>
      <ButtonStack>
        <Button label={t("discovery.connect")} isDisabled={isGuarded} onPress={confirmLink} />
        <Button label={t("common.cancel")} variant="neutral" onPress={goBack} />
      </ButtonStack>
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.lg, paddingHorizontal: SPACING.lg },
  details: { flexGrow: 1, justifyContent: "center", gap: SPACING.xl },
});
