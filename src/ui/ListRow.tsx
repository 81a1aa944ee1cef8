import type { ReactNode } from "react";
import { Pressable, View, type PressableProps } from "react-native";

import { Text } from "./Text";
import { SPACING } from "./theme";
import { useIsTextLarge } from "./useIsTextLarge";
import { createThemedStyles } from "./useTheme";

export interface ListRowProps extends Pick<
  PressableProps,
  "onPress" | "onLongPress" | "accessibilityLabel" | "accessibilityActions" | "onAccessibilityAction"
> {
  leading: ReactNode;
  title: string;
  /** A string becomes the muted second line. */
  subtitle?: ReactNode;
  /** A time, chip or count inside the pressable area. With large text it moves below the subtitle. */
  trailing?: ReactNode;
  /** A separate control beside the pressable area. */
  action?: ReactNode;
}

export function ListRow({
  leading,
  title,
  subtitle,
  trailing,
  action,
  ...pressableProps
}: ListRowProps): ReactNode {
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  const isPressable = pressableProps.onPress !== undefined;
  return (
    <View style={styles.row}>
      <Pressable
        role={isPressable ? "button" : undefined}
        tabIndex={isPressable ? 0 : -1}
        {...pressableProps}
        style={({ pressed }) => [
          styles.content,
          Boolean(action) && styles.besideAction,
          isPressable && pressed && styles.pressed,
        ]}
      >
        {leading}
        <View style={styles.text}>
          <Text variant="row" numberOfLines={isTextLarge ? 2 : 1}>
            {title}
          </Text>
          {typeof subtitle === "string" ? (
            <Text variant="secondary" color="muted" numberOfLines={2}>
              {subtitle}
            </Text>
          ) : (
            subtitle
          )}
          {isTextLarge && trailing && <View style={styles.trailingBelow}>{trailing}</View>}
        </View>
        {!isTextLarge && trailing}
      </Pressable>
      {action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

const useStyles = createThemedStyles(({ tones }) => ({
  row: { flexDirection: "row", alignItems: "center" },
  content: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    minHeight: 60,
    paddingVertical: 10,
    paddingHorizontal: SPACING.lg,
  },
  besideAction: { paddingRight: SPACING.sm },
  pressed: { backgroundColor: tones.neutral.fill },
  text: { flex: 1 },
  trailingBelow: { alignItems: "flex-start" },
  action: { paddingRight: SPACING.md },
}));
