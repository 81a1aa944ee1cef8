import { PlugsIcon } from "phosphor-react-native/src/icons/Plugs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated, { FadeInUp } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Banner } from "../../ui/Banner";
import { Button } from "../../ui/Button";
import { MAX_CONTENT_WIDTH, RADII, SPACING } from "../../ui/theme";
import { useAction } from "../../ui/useAction";
import { usePeer } from "../../ui/usePeer";
import { useServices } from "../../ui/useServices";
import { useStore, useStoreSelector } from "../../ui/useStore";

export function ReconnectBanner(): ReactNode {
  const { t } = useTranslation();
  const { background, transfers, platform } = useServices();
  const runAction = useAction();
  const insets = useSafeAreaInsets();
  const peerIds = useStore(background.interruptedPeerIds);
  const firstPeer = usePeer(peerIds[0] ?? "");
  const hasNetwork = useStoreSelector(platform.lanMonitor, (lanInterfaces) => lanInterfaces.length > 0);
  const hasTransfers = useStoreSelector(transfers.activity, () =>
    peerIds.some((peerId) => transfers.getPeerActivity(peerId).get().interruptedCount > 0),
  );
  if (!firstPeer || !hasNetwork) return null;

  const title =
    peerIds.length === 1
      ? t("background.reconnect.title", { name: firstPeer.displayName })
      : t("background.reconnect.titleWithCount", { count: peerIds.length });
  return (
    <View style={[styles.host, { top: insets.top + SPACING.sm }]}>
      <Animated.View entering={FadeInUp} style={styles.card}>
        <Banner
          tone="accent"
          icon={PlugsIcon}
          title={title}
          message={t(
            hasTransfers ? "background.reconnect.messageWithTransfers" : "background.reconnect.message",
          )}
          actions={
            <>
              <Button
                label={t("common.dismiss")}
                variant="ghost"
                size="small"
                onPress={background.dismissInterruptions}
              />
              <Button
                label={t(hasTransfers ? "background.reconnect.resume" : "common.reconnect")}
                size="small"
                onPress={() => void runAction(background.reconnectAndResume)}
              />
            </>
          }
        />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: "absolute",
    left: SPACING.lg,
    right: SPACING.lg,
    alignItems: "center",
    pointerEvents: "box-none",
  },
  card: {
    width: "100%",
    maxWidth: MAX_CONTENT_WIDTH,
    borderRadius: RADII.field,
    boxShadow: "0 8px 24px rgba(0, 0, 0, 0.25)",
  },
});
