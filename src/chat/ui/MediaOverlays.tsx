import type { Icon } from "phosphor-react-native";
import type { ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { Text } from "../../ui/Text";
import { RADII, SPACING } from "../../ui/theme";
import { MEDIA_COLORS } from "./mediaColors";

export function MediaLabel({ text, style }: { text: string; style?: StyleProp<ViewStyle> }): ReactNode {
  return (
    <View style={[styles.label, style]}>
      <Text variant="chip" isTabular maxFontSizeMultiplier={1.3} style={styles.labelText}>
        {text}
      </Text>
    </View>
  );
}

export function MediaDisc({ icon: DiscIcon, diameter, isFilled }: MediaDiscProps): ReactNode {
  return (
    <View style={[styles.disc, { width: diameter, height: diameter }]}>
      <DiscIcon size={diameter / 2} weight={isFilled ? "fill" : "bold"} color={MEDIA_COLORS.content} />
    </View>
  );
}

interface MediaDiscProps {
  icon: Icon;
  diameter: number;
  isFilled?: boolean;
}

const styles = StyleSheet.create({
  label: {
    paddingVertical: 2,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.pill,
    backgroundColor: MEDIA_COLORS.scrim,
  },
  labelText: { color: MEDIA_COLORS.content },
  disc: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
    backgroundColor: MEDIA_COLORS.scrim,
  },
});
