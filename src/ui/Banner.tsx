import type { Icon } from "phosphor-react-native";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View, type StyleProp, type ViewStyle } from "react-native";

import { Text } from "./Text";
import { RADII, SPACING, type Tone } from "./theme";
import { useTheme } from "./useTheme";

/** At a font scale of 1. */
const MIN_CONTENT_WIDTHS = { titleOnly: 128, withMessage: 180 };

export interface BannerProps {
  tone: Tone;
  icon: Icon;
  title: string;
  message?: string;
  /** Small buttons. They move below the text when there is no room beside it. */
  actions?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function Banner({ tone, icon: BannerIcon, title, message, actions, style }: BannerProps): ReactNode {
  const { fill, border, text } = useTheme().tones[tone];
  const { fontScale } = useWindowDimensions();
  const minContentWidth = MIN_CONTENT_WIDTHS[message === undefined ? "titleOnly" : "withMessage"];
  return (
    <View style={[styles.banner, { backgroundColor: fill, borderColor: border }, style]}>
      <View accessible role="status" style={[styles.content, { flexBasis: minContentWidth * fontScale }]}>
        <BannerIcon size={20} weight="fill" color={text} />
        <View style={styles.text}>
          <Text variant="secondaryStrong" color={tone}>
            {title}
          </Text>
          {message !== undefined && <Text variant="secondary">{message}</Text>}
        </View>
      </View>
      {actions && <View style={styles.actions}>{actions}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    columnGap: SPACING.sm,
    paddingVertical: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.field,
    borderWidth: 1,
  },
  content: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: "row",
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  text: { flex: 1 },
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    flexShrink: 1,
    alignItems: "center",
    justifyContent: "flex-end",
    columnGap: SPACING.xs,
  },
});
