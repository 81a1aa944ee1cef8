import { CheckCircleIcon } from "phosphor-react-native/src/icons/CheckCircle";
import { InfoIcon } from "phosphor-react-native/src/icons/Info";
import { WarningCircleIcon } from "phosphor-react-native/src/icons/WarningCircle";
import { useEffect, useRef, type ReactNode } from "react";
import { AccessibilityInfo, useWindowDimensions, View, type GestureResponderEvent } from "react-native";
import Animated, { FadeInUp } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Button } from "./Button";
import { Text } from "./Text";
import { DURATIONS_MS, MAX_CONTENT_WIDTH, MIN_TOUCH_TARGET, RADII, SPACING } from "./theme";
import { toastStore, type Toast } from "./toastStore";
import { useStore } from "./useStore";
import { createThemedStyles, useTheme } from "./useTheme";

const ICONS = { accent: InfoIcon, success: CheckCircleIcon, danger: WarningCircleIcon };
/** At a font scale of 1. With less room, the action moves below the message. */
const MIN_CONTENT_WIDTH = 160;

/** Shows the toast above `children`. A touch on the toast dismisses it, and still reaches the header beneath. */
export function ToastHost({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const top = useSafeAreaInsets().top + SPACING.xs;
  const toast = useStore(toastStore);
  const toastHeight = useRef(MIN_TOUCH_TARGET);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => toastStore.set(null), DURATIONS_MS.toast);
    return () => clearTimeout(timer);
  }, [toast]);

  function observeTouch({ nativeEvent }: GestureResponderEvent): false {
    if (nativeEvent.pageY < top + toastHeight.current) toastStore.set(null);
    return false;
  }

  return (
    <>
      <View onStartShouldSetResponderCapture={observeTouch} style={styles.screen}>
        {children}
      </View>
      {toast && (
        <View
          onLayout={({ nativeEvent }) => (toastHeight.current = nativeEvent.layout.height)}
          style={[styles.host, { top }]}
        >
          <ToastCard {...toast} />
        </View>
      )}
    </>
  );
}

function ToastCard({ message, tone = "accent", action }: Toast): ReactNode {
  const styles = useStyles();
  const { tones } = useTheme();
  const { fontScale } = useWindowDimensions();
  const ToastIcon = ICONS[tone];
  return (
    <Animated.View entering={FadeInUp} role="alert" pointerEvents="box-none" style={styles.toast}>
      <View style={[styles.content, { flexBasis: MIN_CONTENT_WIDTH * fontScale }]}>
        <ToastIcon size={20} weight="fill" color={tones[tone].text} />
        <Text variant="secondary" style={styles.message}>
          {message}
        </Text>
      </View>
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
  );
}

const useStyles = createThemedStyles(({ colors, scheme }) => ({
  screen: { flex: 1 },
  host: {
    position: "absolute",
    left: SPACING.sm,
    right: SPACING.sm,
    alignItems: "center",
    pointerEvents: "box-none",
  },
  toast: {
    width: "100%",
    maxWidth: MAX_CONTENT_WIDTH,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    paddingVertical: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: scheme === "dark" ? colors.pressed : colors.border,
    backgroundColor: scheme === "dark" ? colors.track : colors.surface,
    boxShadow: "0 8px 24px rgba(0, 0, 0, 0.25)",
  },
  content: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    minHeight: MIN_TOUCH_TARGET,
    padding: SPACING.sm,
    pointerEvents: "none",
  },
  message: { flex: 1 },
}));
