import { FilesIcon } from "phosphor-react-native/src/icons/Files";
import { FolderIcon } from "phosphor-react-native/src/icons/Folder";
import { ImagesIcon } from "phosphor-react-native/src/icons/Images";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";

import { ScalePressable } from "../../ui/ScalePressable";
import { Text } from "../../ui/Text";
import { RADII, SPACING } from "../../ui/theme";
import { createThemedStyles, useTheme } from "../../ui/useTheme";
import type { PickerKind } from "./useFilePicker";

const TILES = [
  { kind: "documents", icon: FilesIcon },
  { kind: "media", icon: ImagesIcon },
  { kind: "directory", icon: FolderIcon },
] as const;

export interface PickerTilesProps {
  activeKind: PickerKind | null;
  isCompact?: boolean;
  onPick(kind: PickerKind): void;
}

export function PickerTiles({ activeKind, isCompact, onPick }: PickerTilesProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const color = useTheme().tones.accent.text;
  const iconSize = isCompact ? 22 : 28;
  return (
    <View style={styles.tiles}>
      {TILES.map(({ kind, icon: TileIcon }) => (
        <ScalePressable
          key={kind}
          aria-label={t(`files.pick.${kind}.label`)}
          aria-busy={kind === activeKind}
          disabled={activeKind !== null}
          onPress={() => onPick(kind)}
          style={[styles.tile, isCompact && styles.compactTile]}
        >
          {kind === activeKind ? (
            <ActivityIndicator color={color} style={{ height: iconSize }} />
          ) : (
            <TileIcon size={iconSize} weight="duotone" color={color} duotoneColor={color} />
          )}
          <Text variant="secondaryStrong" maxFontSizeMultiplier={1.5} isCentered>
            {t(`files.pick.${kind}.title`)}
          </Text>
        </ScalePressable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tiles: { flexDirection: "row", gap: SPACING.sm },
  tile: {
    flex: 1,
    alignItems: "center",
    gap: SPACING.xs,
    paddingVertical: SPACING.lg,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  compactTile: {
    gap: 0,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.field,
    backgroundColor: colors.raised,
  },
}));
