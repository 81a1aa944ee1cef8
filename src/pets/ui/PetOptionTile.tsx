import { CheckCircleIcon } from "phosphor-react-native/src/icons/CheckCircle";
import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";

import { ScalePressable } from "../../ui/ScalePressable";
import { Text } from "../../ui/Text";
import { RADII, SPACING } from "../../ui/theme";
import { createThemedStyles, useTheme } from "../../ui/useTheme";

/** Above this font scale, a row holds two tiles instead of four. */
const MAX_FOUR_COLUMN_FONT_SCALE = 1.3;

interface PetOptionTileProps {
  label: string;
  onPress(): void;
  /** Makes the tile a radio button. */
  isSelected?: boolean;
  children: ReactNode;
}

export function PetOptionTile({ label, onPress, isSelected, children }: PetOptionTileProps): ReactNode {
  const styles = useStyles();
  const { tones } = useTheme();
  const isWide = useWindowDimensions().fontScale > MAX_FOUR_COLUMN_FONT_SCALE;
  return (
    <ScalePressable
      role={isSelected === undefined ? "button" : "radio"}
      aria-checked={isSelected}
      aria-label={label}
      onPress={onPress}
      style={[styles.tile, isWide && styles.wide, isSelected && styles.selected]}
    >
      {children}
      <Text variant="label" color={isSelected ? "accent" : "neutral"} isCentered>
        {label}
      </Text>
      {isSelected && (
        <View style={styles.checkMark}>
          <CheckCircleIcon size={16} weight="fill" color={tones.accent.text} />
        </View>
      )}
    </ScalePressable>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  tile: {
    flexGrow: 1,
    flexBasis: "20%",
    alignItems: "center",
    gap: SPACING.xs,
    paddingVertical: SPACING.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.field,
    backgroundColor: colors.raised,
  },
  wide: { flexBasis: "40%" },
  selected: { borderColor: tones.accent.solid, backgroundColor: tones.accent.fill },
  checkMark: { position: "absolute", top: 2, right: 2 },
}));
