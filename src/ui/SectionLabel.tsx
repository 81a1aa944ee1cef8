import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "./Text";
import { MIN_TOUCH_TARGET, SPACING } from "./theme";

export function SectionLabel({ label, trailing }: { label: string; trailing?: ReactNode }): ReactNode {
  return (
    <View style={styles.section}>
      <Text
        variant="label"
        color="muted"
        role="heading"
        numberOfLines={2}
        maxFontSizeMultiplier={1.5}
        style={styles.label}
      >
        {label}
      </Text>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  section: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    minHeight: MIN_TOUCH_TARGET,
    paddingHorizontal: SPACING.lg,
  },
  label: { flex: 1 },
});
