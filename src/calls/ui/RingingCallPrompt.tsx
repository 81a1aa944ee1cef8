import { Portal } from "@gorhom/portal";
import { PhoneIcon } from "phosphor-react-native/src/icons/Phone";
import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, View } from "react-native";
import Animated, { FadeInUp } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { Peer } from "../../peers/peer";
import { Button } from "../../ui/Button";
import { Text } from "../../ui/Text";
import { MAX_CONTENT_WIDTH, RADII, SPACING } from "../../ui/theme";
import { toastStore } from "../../ui/toastStore";
import { useServices } from "../../ui/useServices";
import { createThemedStyles, useTheme } from "../../ui/useTheme";
import { HaloAvatar } from "./HaloAvatar";
import { HangUpIcon } from "./HangUpIcon";
import { useAnswerCall } from "./useAnswerCall";

/** A portal, so that it also appears over a sheet that is already open. */
export function RingingCallPrompt({ peer }: { peer: Peer }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { tones } = useTheme();
  const insets = useSafeAreaInsets();
  const { calls } = useServices();
  const answerCall = useAnswerCall();
  const label = t("calls.incomingFrom", { name: peer.displayName });

  useEffect(() => {
    // A toast, such as the one for the previous missed call, would cover the caller's name.
    toastStore.set(null);
    AccessibilityInfo.announceForAccessibility(label);
  }, [label]);

  return (
    <Portal>
      <View key="incomingCall" style={[styles.host, { top: insets.top + SPACING.sm }]}>
        <Animated.View entering={FadeInUp} role="alert" aria-label={label} style={styles.card}>
          <View style={styles.caller}>
            <HaloAvatar fingerprint={peer.fingerprint} size={56} haloColor={tones.success.solid} isRinging />
            <View style={styles.text}>
              <Text variant="title" numberOfLines={2}>
                {peer.displayName}
              </Text>
              <Text variant="secondary" color="muted">
                {t("calls.incoming")}
              </Text>
            </View>
          </View>
          <View style={styles.buttons}>
            <Button
              icon={HangUpIcon}
              label={t("common.decline")}
              variant="danger"
              style={styles.button}
              onPress={calls.hangUp}
            />
            <Button
              icon={PhoneIcon}
              label={t("calls.answer")}
              variant="success"
              style={styles.button}
              onPress={answerCall}
            />
          </View>
        </Animated.View>
      </View>
    </Portal>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  host: {
    position: "absolute",
    left: SPACING.sm,
    right: SPACING.sm,
    alignItems: "center",
    pointerEvents: "box-none",
  },
  card: {
    width: "100%",
    maxWidth: MAX_CONTENT_WIDTH,
    gap: SPACING.lg,
    padding: SPACING.lg,
    borderRadius: RADII.sheet,
    borderWidth: 1,
    borderColor: tones.success.border,
    backgroundColor: colors.surface,
    boxShadow: "0 12px 32px rgba(0, 0, 0, 0.3)",
  },
  caller: { flexDirection: "row", alignItems: "center", gap: SPACING.lg },
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  button: { flexGrow: 1 },
  text: { flex: 1 },
}));
