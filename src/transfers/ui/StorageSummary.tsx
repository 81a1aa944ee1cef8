import { HardDrivesIcon } from "phosphor-react-native/src/icons/HardDrives";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { formatBytes } from "../../i18n/format";
import { IconDisc } from "../../ui/IconDisc";
import { Text } from "../../ui/Text";
import { RADII, SPACING } from "../../ui/theme";
import { useServices } from "../../ui/useServices";
import { useStore } from "../../ui/useStore";
import { createThemedStyles } from "../../ui/useTheme";

export function StorageSummary(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { transfers, platform } = useServices();
  const { totalBytes } = useStore(transfers.storageUsage);
  return (
    <View accessible style={styles.card}>
      <IconDisc icon={HardDrivesIcon} />
      <View style={styles.text}>
        <Text variant="row">{t("files.received.usage", { size: formatBytes(totalBytes) })}</Text>
        <Text variant="secondary" color="muted">
          {t("files.received.freeSpace", { size: formatBytes(platform.fileSystem.getFreeBytes()) })}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  text: { flex: 1 },
}));
