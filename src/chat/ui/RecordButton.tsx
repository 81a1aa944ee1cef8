import { CaretUpIcon } from "phosphor-react-native/src/icons/CaretUp";
import { LockSimpleIcon } from "phosphor-react-native/src/icons/LockSimple";
import { MicrophoneIcon } from "phosphor-react-native/src/icons/Microphone";
import { useRef, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View, type GestureResponderEvent } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue } from "react-native-reanimated";

import { MIN_TOUCH_TARGET, RADII, SPACING } from "../../ui/theme";
import { createThemedStyles, useTheme } from "../../ui/useTheme";
import type { VoiceRecording } from "./useVoiceRecording";

const CANCEL_DISTANCE = 100;
const LOCK_DISTANCE = 72;
const HELD_SCALE = 1.35;
const ACTIVATE_ACTION = [{ name: "activate" }];

/** Hold to record, slide left to cancel, slide up to lock. A screen reader's double tap needs no hold. */
export function RecordButton({ recording }: { recording: VoiceRecording }): ReactNode {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const styles = useStyles();
  const isHeld = recording.mode === "held";
  const touchOrigin = useRef({ x: 0, y: 0 });
  const offsetX = useSharedValue(0);
  const heldStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: isHeld ? offsetX.get() : 0 }, { scale: isHeld ? HELD_SCALE : 1 }],
  }));

  function handleGrant({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void {
    touchOrigin.current = { x: pageX, y: pageY };
    offsetX.set(0);
    recording.start("held");
  }

  function handleMove({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void {
    if (!isHeld) return;
    const distanceLeft = touchOrigin.current.x - pageX;
    offsetX.set(-Math.max(0, distanceLeft));
    if (distanceLeft > CANCEL_DISTANCE) recording.discard();
    else if (touchOrigin.current.y - pageY > LOCK_DISTANCE) recording.switchToHandsFree();
  }

  return (
    <View
      accessible
      role="button"
      aria-label={t("chat.voice.record")}
      accessibilityActions={ACTIVATE_ACTION}
      onAccessibilityAction={() => recording.start("handsFree")}
      onAccessibilityTap={() => recording.start("handsFree")}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={handleGrant}
      onResponderMove={handleMove}
      onResponderRelease={recording.release}
      onResponderTerminate={recording.switchToHandsFree}
      style={styles.touchTarget}
    >
      {isHeld && (
        <View style={styles.lockHint}>
          <LockSimpleIcon size={18} weight="bold" color={colors.text} />
          <CaretUpIcon size={14} weight="bold" color={colors.muted} />
        </View>
      )}
      <Animated.View style={[styles.disc, isHeld && styles.heldDisc, heldStyle]}>
        <MicrophoneIcon
          size={22}
          weight={isHeld ? "fill" : "regular"}
          color={isHeld ? tones.accent.onSolid : colors.text}
        />
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles(({ tones }) => ({
  touchTarget: { width: MIN_TOUCH_TARGET, height: MIN_TOUCH_TARGET },
  disc: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
    pointerEvents: "none",
  },
  heldDisc: { backgroundColor: tones.accent.solid },
  lockHint: {
    position: "absolute",
    bottom: MIN_TOUCH_TARGET + SPACING.xl,
    alignSelf: "center",
    alignItems: "center",
    gap: SPACING.xs,
    padding: SPACING.sm,
    borderRadius: RADII.pill,
    backgroundColor: tones.neutral.solid,
  },
}));
