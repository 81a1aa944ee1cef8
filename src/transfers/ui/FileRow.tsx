import type { ReactNode } from "react";
import { Pressable, View, type PressableProps } from "react-native";

import { SPACING } from "../../ui/theme";
import { useIsTextLarge } from "../../ui/useIsTextLarge";
import { createThemedStyles } from "../../ui/useTheme";
import { THUMBNAIL_SIZE } from "./FileThumbnail";

export const NESTED_THUMBNAIL_SIZE = 40;

export interface FileRowProps extends Pick<
  PressableProps,
  "onPress" | "onLongPress" | "role" | "aria-checked" | "aria-expanded" | "accessibilityHint"
> {
  thumbnail: ReactNode;
  /** The name and the status. */
  children: ReactNode;
  /** Icon buttons beside the pressable area. */
  actions?: ReactNode;
  /** Progress, or the next step after a failure. It spans the width of the text and the actions. */
  footer?: ReactNode;
  /** Indents the row below its batch. */
  isNested?: boolean;
}

export function FileRow({
  thumbnail,
  children,
  actions,
  footer,
  isNested,
  ...pressableProps
}: FileRowProps): ReactNode {
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  const isPressable = pressableProps.onPress !== undefined;
  return (
    <View style={isNested && styles.nested}>
      <View style={styles.row}>
        <Pressable
          role={isPressable ? "button" : undefined}
          tabIndex={isPressable ? 0 : -1}
          {...pressableProps}
          style={({ pressed }) => [styles.content, isPressable && pressed && styles.pressed]}
        >
          {!(isNested && isTextLarge) && thumbnail}
          <View style={styles.text}>{children}</View>
        </Pressable>
        {actions}
      </View>
      {footer && (
        <View style={[styles.footer, isNested && styles.nestedFooter, isTextLarge && styles.wideFooter]}>
          {footer}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  nested: { marginLeft: SPACING.lg + SPACING.sm, borderLeftWidth: 2, borderLeftColor: colors.border },
  row: { flexDirection: "row", alignItems: "center", paddingRight: SPACING.xs },
  content: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
    paddingLeft: SPACING.lg,
  },
  pressed: { backgroundColor: tones.neutral.fill },
  text: { flex: 1 },
  footer: {
    gap: SPACING.xs,
    paddingLeft: SPACING.lg + THUMBNAIL_SIZE + SPACING.md,
    paddingRight: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
  wideFooter: { paddingLeft: SPACING.lg },
  nestedFooter: { paddingLeft: SPACING.lg + NESTED_THUMBNAIL_SIZE + SPACING.md },
}));
