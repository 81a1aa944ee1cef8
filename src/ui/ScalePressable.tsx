import type { ReactNode } from "react";
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from "react-native-reanimated";

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESSED_SPRING = { duration: 200, dampingRatio: 0.8 };

export interface ScalePressableProps extends Omit<
  PressableProps,
  "style" | "children" | "onPressIn" | "onPressOut"
> {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every button: it shrinks and dims while pressed. */
export function ScalePressable({ style, disabled, ...props }: ScalePressableProps): ReactNode {
  const pressProgress = useSharedValue(0);
  const pressedStyle = useAnimatedStyle(() => ({
    opacity: (disabled ? 0.45 : 1) - pressProgress.get() * 0.15,
    transform: [{ scale: 1 - pressProgress.get() * 0.04 }],
  }));
  return (
    <AnimatedPressable
      role="button"
      {...props}
      disabled={disabled}
      onPressIn={() => pressProgress.set(withSpring(1, PRESSED_SPRING))}
      onPressOut={() => pressProgress.set(withSpring(0, PRESSED_SPRING))}
      style={[styles.pressable, style, pressedStyle]}
    />
  );
}

const styles = StyleSheet.create({ pressable: { justifyContent: "center" } });
