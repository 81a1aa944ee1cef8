import type { Icon } from "phosphor-react-native";
import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { ScalePressable } from "./ScalePressable";
import { Text } from "./Text";
import { MIN_TOUCH_TARGET, RADII, SPACING, type Theme } from "./theme";
import { useTheme } from "./useTheme";

export type ButtonVariant = "primary" | "neutral" | "danger" | "success" | "ghost";

const SIZES = {
  small: { minHeight: 32, paddingHorizontal: SPACING.md },
  medium: { minHeight: 40, paddingHorizontal: SPACING.lg },
  large: { minHeight: 48, paddingHorizontal: SPACING.lg },
};

export function getButtonColors(
  { tones }: Theme,
  variant: ButtonVariant,
): { background: string; content: string } {
  if (variant === "ghost") return { background: "transparent", content: tones.accent.text };
  const tone = tones[variant === "primary" ? "accent" : variant];
  return { background: tone.solid, content: tone.onSolid };
}

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  size?: keyof typeof SIZES;
  icon?: Icon;
  isDisabled?: boolean;
  isBusy?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = "primary",
  size = "large",
  icon: LeadingIcon,
  isDisabled,
  isBusy,
  accessibilityLabel,
  style,
}: ButtonProps): ReactNode {
  const { background, content } = getButtonColors(useTheme(), variant);
  const isLarge = size === "large";
  return (
    <ScalePressable
      onPress={onPress}
      disabled={isDisabled || isBusy}
      aria-label={accessibilityLabel ?? label}
      aria-busy={isBusy}
      style={[styles.touchTarget, style]}
    >
      <View style={[styles.pill, SIZES[size], { backgroundColor: background }]}>
        {isBusy && <ActivityIndicator size="small" color={content} />}
        {LeadingIcon && !isBusy && <LeadingIcon size={isLarge ? 20 : 16} weight="bold" color={content} />}
        <Text
          variant={isLarge ? "row" : "secondaryStrong"}
          isCentered
          maxFontSizeMultiplier={size === "small" ? 1.5 : 2}
          style={[styles.label, { color: content }]}
        >
          {label}
        </Text>
      </View>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  touchTarget: { minHeight: MIN_TOUCH_TARGET, minWidth: MIN_TOUCH_TARGET, maxWidth: "100%" },
  pill: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
  },
  label: { flexShrink: 1 },
});
