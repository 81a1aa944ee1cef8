import { useSegments } from "expo-router";
import { PlugsIcon } from "phosphor-react-native/src/icons/Plugs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import Animated, { FadeInDown } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Banner } from "../../ui/Banner";
import { Button } from "../../ui/Button";
import { MAX_CONTENT_WIDTH, RADII, SPACING } from "../../ui/theme";
import { usePeer } from "../../ui/usePeer";
import { useServices } from "../../ui/useServices";
import { useStore, useStoreSelector } from "../../ui/useStore";
import { useTabBarLayout } from "../../ui/useTabBarLayout";
import { ReconnectButton } from "./ReconnectButton";
import { useHasInterruptedTransfers } from "./useHasInterruptedTransfers";

/** Floats above the tab bar. The Session screen has its own banner with the same button. */
export function ReconnectBanner(): ReactNode {
  const { t } = useTranslation();
  const { background, calls, platform } = useServices();
  const { reservedHeight } = useTabBarLayout();
  const insets = useSafeAreaInsets();
  const isTabVisible = useSegments()[0] === "(tabs)";
  const hasLan = useStore(platform.lanMonitor).length > 0;
  const peerIds = useStore(background.interruptedPeerIds);
  const firstPeer = usePeer(peerIds[0] ?? "");
  const hasTransfers = useHasInterruptedTransfers(peerIds);
  // The minimised call has the same position.
  const isInCall = useStoreSelector(calls.current, (call) => call !== null);
  if (!firstPeer || !hasLan || !isTabVisible || isInCall) return null;

  const title =
    peerIds.length === 1
      ? t("background.reconnect.title", { name: firstPeer.displayName })
      : t("background.reconnect.titleWithCount", { count: peerIds.length });
  return (
    <View style={[styles.host, { top: insets.top + SPACING.sm, bottom: reservedHeight }]}>
      <Animated.View entering={FadeInDown} style={styles.card}>
        <ScrollView alwaysBounceVertical={false} style={styles.scrollView}>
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
                <ReconnectButton peerIds={peerIds} />
              </>
            }
          />
        </ScrollView>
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
    justifyContent: "flex-end",
    pointerEvents: "box-none",
  },
  card: {
    flexShrink: 1,
    width: "100%",
    maxWidth: MAX_CONTENT_WIDTH,
    borderRadius: RADII.field,
    boxShadow: "0 8px 24px rgba(0, 0, 0, 0.25)",
  },
  // In Yoga, a growing child stretches the card to the host's full height.
  scrollView: { flexGrow: 0 },
});
