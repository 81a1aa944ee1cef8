import { useEffect, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withSequence,
  withTiming,
} from "react-native-reanimated";

import { Avatar } from "../../ui/Avatar";
import { RADII } from "../../ui/theme";
import { useServices } from "../../ui/useServices";
import { useStore } from "../../ui/useStore";

const PULSE_DURATION_MS = 900;
const SPEAKING_DURATION_MS = 220;
const HALO_GROWTH = 0.3;

export interface HaloAvatarProps {
  fingerprint: string;
  size: number;
  haloColor: string;
  /** Pulses the halo. Otherwise it shows while the peer speaks. */
  isRinging: boolean;
}

export function HaloAvatar({ fingerprint, size, haloColor, isRinging }: HaloAvatarProps): ReactNode {
  const isSpeaking = useStore(useServices().calls.isPeerSpeaking);
  const progress = useSharedValue(0);

  useEffect(() => {
    const pulse = { duration: PULSE_DURATION_MS };
    progress.set(
      isRinging
        ? withRepeat(withSequence(withTiming(1, pulse), withTiming(0.3, pulse)), -1)
        : withTiming(isSpeaking ? 1 : 0, { duration: SPEAKING_DURATION_MS }),
    );
  }, [isRinging, isSpeaking, progress]);

  const outerStyle = useAnimatedStyle(() => ({ transform: [{ scale: 1 + progress.get() * HALO_GROWTH }] }));
  const innerStyle = useAnimatedStyle(() => ({
    transform: [{ scale: 1 + (progress.get() * HALO_GROWTH) / 2 }],
  }));
  const fill = { backgroundColor: haloColor };
  return (
    <View>
      <Animated.View style={[styles.halo, fill, outerStyle]} />
      <Animated.View style={[styles.halo, fill, innerStyle]} />
      <Avatar fingerprint={fingerprint} size={size} />
    </View>
  );
}

const styles = StyleSheet.create({
  halo: { position: "absolute", inset: 0, borderRadius: RADII.pill, opacity: 0.22 },
});
