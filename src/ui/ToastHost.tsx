import { CheckCircleIcon } from "phosphor-react-native/src/icons/CheckCircle";
import { InfoIcon } from "phosphor-react-native/src/icons/Info";
import { WarningCircleIcon } from "phosphor-react-native/src/icons/WarningCircle";
import { useEffect, type ReactNode } from "react";
import { AccessibilityInfo, View } from "react-native";
import Animated, { FadeInUp } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Button } from "./Button";
import { Text } from "./Text";
import { DURATIONS_MS, MAX_CONTENT_WIDTH, RADII, SPACING } from "./theme";
import { toastStore } from "./toastStore";
import { useStore } from "./useStore";
import { createThemedStyles, useTheme } from "./useTheme";

const ICONS = { accent: InfoIcon, success: CheckCircleIcon, danger: WarningCircleIcon };

export function ToastHost(): ReactNode {
  const styles = useStyles();
  const { tones } = useTheme();
  const insets = useSafeAreaInsets();
  const toast = useStore(toastStore);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => toastStore.set(null), DURATIONS_MS.toast);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { message, tone = "accent", action } = toast;
  const ToastIcon = ICONS[tone];
  return (
    <View style={[styles.host, { top: insets.top + SPACING.sm }]}>
      <Animated.View entering={FadeInUp} role="alert" style={[styles.toast, !action && styles.passive]}>
        <ToastIcon size={20} weight="fill" color={tones[tone].text} />
        <Text variant="secondary" style={styles.message}>
          {message}
        </Text>
        {action && (
          <Button
            label={action.label}
            variant="ghost"
            size="small"
            onPress={() => {
              toastStore.set(null);
              action.onPress();
            }}
          />
        )}
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  host: {
    position: "absolute",
    left: SPACING.lg,
    right: SPACING.lg,
    alignItems: "center",
    pointerEvents: "box-none",
  },
  toast: {
    width: "100%",
    maxWidth: MAX_CONTENT_WIDTH,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.raised,
    boxShadow: "0 8px 24px rgba(0, 0, 0, 0.25)",
  },
  passive: { pointerEvents: "none" },
  message: { flex: 1, paddingVertical: SPACING.lg },
}));
