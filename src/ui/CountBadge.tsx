import type { ReactNode } from "react";
import { View } from "react-native";

import { Text } from "./Text";
import { RADII, SPACING } from "./theme";
import { createThemedStyles } from "./useTheme";

/** Renders nothing for 0. The parent's accessibility label should state the count. */
export function CountBadge({ count }: { count: number }): ReactNode {
  const styles = useStyles();
  if (count === 0) return null;
  return (
    <View style={styles.badge}>
      <Text variant="badge" maxFontSizeMultiplier={1.3} style={styles.count}>
        {count > 99 ? "99+" : count}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ tones }) => ({
  badge: {
    minWidth: 20,
    minHeight: 20,
    paddingHorizontal: SPACING.xs,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
    backgroundColor: tones.accent.solid,
  },
  count: { color: tones.accent.onSolid },
}));
