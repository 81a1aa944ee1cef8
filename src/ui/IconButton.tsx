import type { Icon, IconWeight } from "phosphor-react-native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { getButtonColors, type ButtonVariant } from "./Button";
import { ScalePressable } from "./ScalePressable";
import { MIN_TOUCH_TARGET, RADII } from "./theme";
import { useTheme } from "./useTheme";

export interface IconButtonProps {
  icon: Icon;
  /** The accessibility label. */
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  diameter?: number;
  weight?: IconWeight;
  isDisabled?: boolean;
}

export function IconButton({
  icon: ButtonIcon,
  label,
  onPress,
  variant = "neutral",
  diameter = 40,
  weight = "bold",
  isDisabled,
}: IconButtonProps): ReactNode {
  const theme = useTheme();
  const { background, content } = getButtonColors(theme, variant);
  return (
    <ScalePressable onPress={onPress} disabled={isDisabled} aria-label={label} style={styles.touchTarget}>
      <View style={[styles.circle, { width: diameter, height: diameter, backgroundColor: background }]}>
        <ButtonIcon
          size={diameter > 48 ? 24 : 20}
          weight={weight}
          color={variant === "ghost" ? theme.colors.muted : content}
        />
      </View>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  touchTarget: { minWidth: MIN_TOUCH_TARGET, minHeight: MIN_TOUCH_TARGET, alignItems: "center" },
  circle: { alignItems: "center", justifyContent: "center", borderRadius: RADII.pill },
});
