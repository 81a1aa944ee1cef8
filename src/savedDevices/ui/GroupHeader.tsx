import { DotsThreeIcon } from "phosphor-react-native/src/icons/DotsThree";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IconButton } from "../../ui/IconButton";
import { SectionLabel } from "../../ui/SectionLabel";
import { Text } from "../../ui/Text";
import { RADII, SPACING } from "../../ui/theme";
import { createThemedStyles } from "../../ui/useTheme";
import type { LibrarySection } from "../librarySections";
import type { DeviceGroup } from "../libraryService";

export interface GroupHeaderProps {
  section: LibrarySection;
  onShowMenu(group: DeviceGroup): void;
}

export function GroupHeader({ section: { group, devices }, onShowMenu }: GroupHeaderProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <SectionLabel
        label={group?.name ?? t("library.ungrouped")}
        trailing={
          group && (
            <View style={styles.menuButton}>
              <IconButton
                icon={DotsThreeIcon}
                label={t("library.group.options", { name: group.name })}
                variant="ghost"
                onPress={() => onShowMenu(group)}
              />
            </View>
          )
        }
      />
      {devices.length === 0 && (
        <View style={styles.placeholder}>
          <Text variant="secondary" color="muted" isCentered>
            {t("library.group.empty")}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: { paddingTop: SPACING.xs },
  // Aligns the button with the rows' edit buttons.
  menuButton: { marginRight: -SPACING.xs },
  placeholder: {
    marginHorizontal: SPACING.lg,
    marginBottom: SPACING.sm,
    padding: SPACING.lg,
    borderRadius: RADII.field,
    borderWidth: 1,
    borderStyle: "dashed",
    borderColor: colors.border,
  },
}));
