import { WifiSlashIcon } from "phosphor-react-native/src/icons/WifiSlash";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Banner } from "../../ui/Banner";
import { SPACING } from "../../ui/theme";
import { useHasLan } from "../../ui/useHasLan";

/** Renders nothing while a LAN interface exists. */
export function NoNetworkBanner(): ReactNode {
  const { t } = useTranslation();
  const hasLan = useHasLan();
  if (hasLan) return null;
  return (
    <Banner
      tone="warning"
      icon={WifiSlashIcon}
      title={t("sessions.noNetwork.title")}
      message={t("sessions.noNetwork.message")}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({ banner: { marginHorizontal: SPACING.lg, marginBottom: SPACING.md } });
