import { WifiSlashIcon } from "phosphor-react-native/src/icons/WifiSlash";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Banner, type BannerProps } from "../ui/Banner";
import { useServices } from "../ui/useServices";
import { useStoreSelector } from "../ui/useStore";

export function useHasLan(): boolean {
  return useStoreSelector(useServices().platform.lanMonitor, (lanInterfaces) => lanInterfaces.length > 0);
}

export function NoWifiBanner({ style }: Pick<BannerProps, "style">): ReactNode {
  const { t } = useTranslation();
  return (
    <Banner
      tone="warning"
      icon={WifiSlashIcon}
      title={t("connections.noWifi.title")}
      message={t("connections.noWifi.message")}
      style={style}
    />
  );
}
