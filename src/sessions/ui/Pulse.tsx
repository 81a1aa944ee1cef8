import { useEffect, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  cancelAnimation,
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
  type SharedValue,
} from "react-native-reanimated";

import { RADII } from "../../ui/theme";
import { createThemedStyles } from "../../ui/useTheme";

const PULSE_DURATION_MS = 2800;
const RING_PHASES = [0.15, 0.48, 0.81];

/** Rings that spread from behind `children` to `diameter`. With reduced motion they stand still. */
export function Pulse({ diameter, children }: { diameter: number; children: ReactNode }): ReactNode {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const progress = useSharedValue(0);
  useEffect(() => {
    if (isMotionReduced) return;
    progress.set(withRepeat(withTiming(1, { duration: PULSE_DURATION_MS, easing: Easing.linear }), -1));
    return () => cancelAnimation(progress);
  }, [isMotionReduced, progress]);
  return (
    <View style={[styles.pulse, { width: diameter, height: diameter }]}>
      {RING_PHASES.map((phase) => (
        <PulseRing key={phase} phase={phase} progress={progress} />
      ))}
      <View>{children}</View>
    </View>
  );
}

function PulseRing({ phase, progress }: { phase: number; progress: SharedValue<number> }): ReactNode {
  const styles = useStyles();
  const spreadStyle = useAnimatedStyle(() => {
    const spread = (progress.get() + phase) % 1;
    return { opacity: 0.35 * (1 - spread), transform: [{ scale: 0.4 + 0.6 * spread }] };
  });
  return <Animated.View style={[StyleSheet.absoluteFill, styles.ring, spreadStyle]} />;
}

const useStyles = createThemedStyles(({ tones }) => ({
  pulse: { alignItems: "center", justifyContent: "center" },
  ring: { borderRadius: RADII.pill, backgroundColor: tones.accent.solid },
}));
