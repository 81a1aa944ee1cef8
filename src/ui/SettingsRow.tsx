import type { Icon } from "phosphor-react-native";
import { CaretRightIcon } from "phosphor-react-native/src/icons/CaretRight";
import { CheckIcon } from "phosphor-react-native/src/icons/Check";
import type { ReactNode } from "react";
import { Pressable, View, type PressableProps } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import { Text } from "./Text";
import { RADII, SPACING } from "./theme";
import { useIsTextLarge } from "./useIsTextLarge";
import { createThemedStyles, useTheme } from "./useTheme";

export interface SettingsRowProps {
  icon: Icon;
  label: string;
  hint?: string;
  /** For an address or a fingerprint. */
  isHintMono?: boolean;
  /** The current value, muted, on the right. It moves below the label when both do not fit. */
  value?: string;
  trailing?: ReactNode;
  isDestructive?: boolean;
  /** Makes the row a radio button. */
  isSelected?: boolean;
  /** Makes the row a switch, which `onPress` toggles. */
  isOn?: boolean;
  hasCaret?: boolean;
  onPress?(): void;
}

function getRole({ isOn, isSelected }: SettingsRowProps): PressableProps["role"] {
  if (isOn !== undefined) return "switch";
  return isSelected === undefined ? "button" : "radio";
}

export function SettingsRow(props: SettingsRowProps): ReactNode {
  const {
    icon: RowIcon,
    label,
    hint,
    isHintMono,
    value,
    trailing,
    isDestructive,
    isSelected,
    isOn,
    onPress,
  } = props;
  const styles = useStyles();
  const { colors, tones } = useTheme();
  const isTextLarge = useIsTextLarge();
  const role = getRole(props);
  const hasCaret = props.hasCaret ?? (onPress !== undefined && role === "button" && !isDestructive);
  const content = (
    <>
      {!isTextLarge && <RowIcon size={22} color={isDestructive ? tones.danger.text : colors.muted} />}
      <View style={styles.text}>
        <View style={styles.labelLine}>
          <Text color={isDestructive ? "danger" : "neutral"} style={styles.label}>
            {label}
          </Text>
          {value !== undefined && (
            <Text variant="secondary" color="muted" style={styles.label}>
              {value}
            </Text>
          )}
        </View>
        {hint !== undefined && (
          <Text variant={isHintMono ? "monoSmall" : "secondary"} color="muted">
            {hint}
          </Text>
        )}
      </View>
      {trailing}
      {isOn !== undefined && <SwitchIndicator isOn={isOn} />}
      {isSelected && <CheckIcon size={18} weight="bold" color={tones.accent.text} />}
      {hasCaret && <CaretRightIcon size={16} weight="bold" color={colors.muted} />}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Pressable
      role={role}
      aria-checked={isOn ?? isSelected}
      onPress={onPress}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      {content}
    </Pressable>
  );
}

function SwitchIndicator({ isOn }: { isOn: boolean }): ReactNode {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? 20 : 0, { duration: 160 }) }],
  }));
  return (
    <View style={[styles.switchTrack, isOn && styles.switchTrackOn]}>
      <Animated.View style={[styles.switchThumb, isOn && styles.switchThumbOn, thumbStyle]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    minHeight: 52,
    paddingVertical: SPACING.md,
    paddingHorizontal: SPACING.lg,
  },
  pressed: { backgroundColor: colors.pressed },
  text: { flex: 1 },
  labelLine: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: SPACING.md,
  },
  label: { maxWidth: "100%" },
  switchTrack: {
    width: 48,
    height: 28,
    padding: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: tones.neutral.solid,
  },
  switchTrackOn: { backgroundColor: tones.accent.solid },
  switchThumb: { width: 20, height: 20, borderRadius: RADII.pill, backgroundColor: colors.muted },
  switchThumbOn: { backgroundColor: "#ffffff" },
}));
