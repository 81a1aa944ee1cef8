import { EyeIcon } from "phosphor-react-native/src/icons/Eye";
import { EyeSlashIcon } from "phosphor-react-native/src/icons/EyeSlash";
import { QrCodeIcon } from "phosphor-react-native/src/icons/QrCode";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { formatEndpoint } from "../../sessions/formatEndpoint";
import { Avatar } from "../../ui/Avatar";
import { Chip } from "../../ui/Chip";
import { IconButton } from "../../ui/IconButton";
import { Text } from "../../ui/Text";
import { RADII, SPACING } from "../../ui/theme";
import { useIsTextLarge } from "../../ui/useIsTextLarge";
import { useServices } from "../../ui/useServices";
import { useStore, useStoreSelector } from "../../ui/useStore";
import { createThemedStyles } from "../../ui/useTheme";

export function OwnDeviceCard({ onShowCode }: { onShowCode(): void }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { identity, discovery } = useServices();
  const displayName = useStore(identity.displayName);
  const endpoint = useStore(discovery.ownEndpoint);
  const status = useStore(discovery.status);
  const isPermissionUndetermined = useStore(discovery.permissionStatus) === "undetermined";
  // iOS can grant the permission through a prompt that browsing raised, which only a found device reveals.
  const hasDevices = useStoreSelector(discovery.devices, (devices) => devices.length > 0);
  const isDiscovering = status === "searching" || status === "browsing";
  const isTextLarge = useIsTextLarge();
  const isVisible = endpoint !== null && isDiscovering && (hasDevices || !isPermissionUndetermined);
  return (
    <View style={styles.card}>
      {!isTextLarge && <Avatar fingerprint={identity.fingerprint} size={56} />}
      <View style={styles.text}>
        <Text variant="title" numberOfLines={1}>
          {displayName}
        </Text>
        <View style={styles.details}>
          {isVisible ? (
            <Chip label={t("discovery.ownDevice.visible")} tone="success" icon={EyeIcon} />
          ) : (
            <Chip
              label={t(status === "noNetwork" ? "discovery.ownDevice.offline" : "discovery.ownDevice.hidden")}
              tone="neutral"
              icon={EyeSlashIcon}
            />
          )}
          {endpoint && (
            <Text variant="monoSmall" color="muted" selectable style={styles.address}>
              {formatEndpoint(endpoint)}
            </Text>
          )}
        </View>
      </View>
      {endpoint && (
        <IconButton icon={QrCodeIcon} label={t("discovery.showMyCode")} diameter={44} onPress={onShowCode} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    marginHorizontal: SPACING.lg,
    marginBottom: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  text: { flex: 1, gap: SPACING.xs },
  details: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
  address: { maxWidth: "100%" },
}));
