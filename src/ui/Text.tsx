import type { ReactNode } from "react";
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from "react-native";

import { TEXT_VARIANTS, type Tone } from "./theme";
import { useTheme } from "./useTheme";

const MAX_FONT_SCALE = 2;
/** An address or a fingerprint row has to fit on one line of a small phone. */
const MAX_MONO_FONT_SCALE = 1.3;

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
      maxFontSizeMultiplier={variant.startsWith("mono") ? MAX_MONO_FONT_SCALE : MAX_FONT_SCALE}
      lineBreakStrategyIOS="hangul-word"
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
