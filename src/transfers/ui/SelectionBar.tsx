import { DownloadSimpleIcon } from "phosphor-react-native/src/icons/DownloadSimple";
import { TrashIcon } from "phosphor-react-native/src/icons/Trash";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Button } from "../../ui/Button";
import { MenuSheet } from "../../ui/MenuSheet";
import { SPACING } from "../../ui/theme";
import { createThemedStyles } from "../../ui/useTheme";
import { ButtonRow } from "./ButtonRow";
import { DeleteFilesSheet } from "./DeleteFilesSheet";
import type { StoredFile } from "./useFileCommands";
import { useSaveMenuItems } from "./useSaveMenuItems";

export function SelectionBar({
  files,
  onDeleted,
}: {
  files: readonly StoredFile[];
  onDeleted(): void;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const saveItems = useSaveMenuItems(files);
  const [openSheet, setOpenSheet] = useState<"save" | "delete" | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const isDisabled = files.length === 0;
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom + SPACING.md }]}>
      <ButtonRow>
        <Button
          label={t("common.save")}
          icon={DownloadSimpleIcon}
          variant="neutral"
          isDisabled={isDisabled}
          onPress={() => setOpenSheet("save")}
        />
        <Button
          label={t("common.delete")}
          icon={TrashIcon}
          variant="danger"
          isDisabled={isDisabled}
          onPress={() => setOpenSheet("delete")}
        />
      </ButtonRow>
      <MenuSheet
        isOpen={openSheet === "save"}
        title={t("common.save")}
        items={saveItems}
        onClose={closeSheet}
      />
      <DeleteFilesSheet
        files={openSheet === "delete" ? files : []}
        onClose={closeSheet}
        onDeleted={onDeleted}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    paddingTop: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
