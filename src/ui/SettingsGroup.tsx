import { Children, isValidElement, type ReactNode } from "react";
import { View } from "react-native";

import { Text } from "./Text";
import { RADII, SPACING } from "./theme";
import { createThemedStyles } from "./useTheme";

export interface SettingsGroupProps {
  title?: string;
  footer?: string;
  children: ReactNode;
}

export function SettingsGroup({ title, footer, children }: SettingsGroupProps): ReactNode {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.group}>
      {title !== undefined && (
        <Text maxFontSizeMultiplier={1.5} variant="label" color="muted" role="heading" style={styles.title}>
          {title}
        </Text>
      )}
      <View style={styles.card}>
        {rows.map((row, index) => (
          <View key={row.key} style={index > 0 && styles.divided}>
            {row}
          </View>
        ))}
      </View>
      {footer !== undefined && (
        <Text variant="secondary" color="muted" style={styles.footer}>
          {footer}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  group: { gap: SPACING.sm },
  title: { paddingHorizontal: SPACING.xs, textTransform: "uppercase", letterSpacing: 0.5 },
  footer: { paddingHorizontal: SPACING.xs },
  card: {
    overflow: "hidden",
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  divided: { borderTopWidth: 1, borderTopColor: colors.border },
}));
