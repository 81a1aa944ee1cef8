import type { ReactNode } from "react";
import { View } from "react-native";
import Animated, { Easing, useAnimatedStyle, withTiming } from "react-native-reanimated";

import { DURATIONS_MS, RADII, type Tone } from "./theme";
import { createThemedStyles, useTheme } from "./useTheme";

export interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  /** The accessibility label. */
  label: string;
  tone?: Tone;
}

export function ProgressBar({ fraction, label, tone = "accent" }: ProgressBarProps): ReactNode {
  const styles = useStyles();
  const backgroundColor = useTheme().tones[tone].solid;
  const widthStyle = useAnimatedStyle(() => ({
    width: withTiming<`${number}%`>(`${fraction * 100}%`, {
      duration: DURATIONS_MS.progress,
      easing: Easing.linear,
    }),
  }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(fraction * 100)}
      style={styles.track}
    >
      <Animated.View style={[styles.fill, { backgroundColor }, widthStyle]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ tones }) => ({
  track: { height: 6, borderRadius: RADII.pill, overflow: "hidden", backgroundColor: tones.neutral.solid },
  fill: { height: "100%", borderRadius: RADII.pill },
}));
