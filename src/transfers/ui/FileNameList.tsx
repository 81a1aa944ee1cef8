import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Text } from "../../ui/Text";
import { RADII, SPACING } from "../../ui/theme";
import { createThemedStyles } from "../../ui/useTheme";
import { FileName } from "./FileName";
import { FileThumbnail, type FileThumbnailProps } from "./FileThumbnail";

export interface FileNameListProps {
  firstFiles: readonly FileThumbnailProps["file"][];
  fileCount: number;
}

/** The first files of a selection, and how many more it has. */
export function FileNameList({ firstFiles, fileCount }: FileNameListProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.list}>
      {firstFiles.map((file, index) => (
        <View key={index} style={styles.row}>
          <FileThumbnail file={file} size={36} />
          <FileName name={file.name} variant="body" />
        </View>
      ))}
      {fileCount > firstFiles.length && (
        <Text variant="secondary" color="muted" style={styles.remainder}>
          {t("files.offer.moreFiles", { count: fileCount - firstFiles.length })}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  list: {
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  remainder: { paddingLeft: 36 + SPACING.md },
}));
