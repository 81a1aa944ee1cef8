import { Portal } from "@gorhom/portal";
import { PhoneIcon } from "phosphor-react-native/src/icons/Phone";
import { PhoneDisconnectIcon } from "phosphor-react-native/src/icons/PhoneDisconnect";
import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, View } from "react-native";
import Animated, { FadeInUp } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { Peer } from "../../peers/peer";
import { IconButton } from "../../ui/IconButton";
import { Text } from "../../ui/Text";
import { MAX_CONTENT_WIDTH, RADII, SPACING } from "../../ui/theme";
import { useServices } from "../../ui/useServices";
import { createThemedStyles, useTheme } from "../../ui/useTheme";
import { HaloAvatar } from "./HaloAvatar";
import { useAnswerCall } from "./useAnswerCall";

const BUTTON_DIAMETER = 48;

/** A portal, so that it also appears over a sheet that is already open. */
export function IncomingCallCard({ peer }: { peer: Peer }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { tones } = useTheme();
  const insets = useSafeAreaInsets();
  const { calls } = useServices();
  const answerCall = useAnswerCall();
  const label = t("calls.incomingFrom", { name: peer.displayName });

  useEffect(() => AccessibilityInfo.announceForAccessibility(label), [label]);

  return (
    <Portal>
      <View style={[styles.host, { top: insets.top + SPACING.sm }]}>
        <Animated.View entering={FadeInUp} role="alert" aria-label={label} style={styles.card}>
          <View style={styles.caller}>
            <HaloAvatar fingerprint={peer.fingerprint} size={48} haloColor={tones.success.solid} isRinging />
            <View style={styles.text}>
              <Text variant="title" numberOfLines={2}>
                {peer.displayName}
              </Text>
              <Text variant="secondary" color="muted">
                {t("calls.incoming")}
              </Text>
            </View>
          </View>
          <IconButton
            icon={PhoneDisconnectIcon}
            label={t("common.decline")}
            variant="danger"
            weight="fill"
            diameter={BUTTON_DIAMETER}
            onPress={calls.hangUp}
          />
          <IconButton
            icon={PhoneIcon}
            label={t("calls.answer")}
            variant="success"
            weight="fill"
            diameter={BUTTON_DIAMETER}
            onPress={answerCall}
          />
        </Animated.View>
      </View>
    </Portal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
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
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADII.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: "0 12px 32px rgba(0, 0, 0, 0.3)",
  },
  caller: { flex: 1, flexDirection: "row", alignItems: "center", gap: SPACING.md },
  text: { flex: 1 },
}));
