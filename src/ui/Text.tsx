import type { ReactNode } from "react";
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from "react-native";

import { TEXT_VARIANTS, type Tone } from "./theme";
import { useTheme } from "./useTheme";

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof TEXT_VARIANTS;
  color?: Tone | "muted";
  isCentered?: boolean;
  /** For times and sizes, whose width must not jitter. */
  isTabular?: boolean;
}

export function Text({
  variant = "body",
  color = "neutral",
  isCentered,
  isTabular,
  style,
  ...props
}: TextProps): ReactNode {
  const { colors, tones } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...props}
      style={[
        TEXT_VARIANTS[variant],
        { color: color === "muted" ? colors.muted : tones[color].text },
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: "center" },
  tabular: { fontVariant: ["tabular-nums"] },
});
