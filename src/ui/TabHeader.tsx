import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "./Text";
import { SPACING } from "./theme";

export function TabHeader({ title, action }: { title: string; action?: ReactNode }): ReactNode {
  return (
    <View style={styles.header}>
      <Text variant="tabTitle" role="heading" maxFontSizeMultiplier={1.4}>
        {title}
      </Text>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    justifyContent: "space-between",
    columnGap: SPACING.sm,
    minHeight: 68,
    paddingVertical: SPACING.md,
    paddingHorizontal: SPACING.lg,
  },
});
