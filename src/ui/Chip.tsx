import type { Icon } from "phosphor-react-native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "./Text";
import { RADII, SPACING, type Tone } from "./theme";
import { useTheme } from "./useTheme";

export interface ChipProps {
  label: string;
  tone: Tone;
  icon: Icon;
}

export function Chip({ label, tone, icon: ChipIcon }: ChipProps): ReactNode {
  const { fill, text } = useTheme().tones[tone];
  return (
    <View style={[styles.chip, { backgroundColor: fill }]}>
      <ChipIcon size={14} weight="fill" color={text} />
      <Text variant="chip" color={tone} maxFontSizeMultiplier={1.5} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    paddingVertical: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.pill,
  },
  label: { flexShrink: 1 },
});
