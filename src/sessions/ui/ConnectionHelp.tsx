import { BuildingsIcon } from "phosphor-react-native/src/icons/Buildings";
import { CellTowerIcon } from "phosphor-react-native/src/icons/CellTower";
import { ShieldSlashIcon } from "phosphor-react-native/src/icons/ShieldSlash";
import { WifiHighIcon } from "phosphor-react-native/src/icons/WifiHigh";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { SettingsGroup } from "../../ui/SettingsGroup";
import { SettingsRow } from "../../ui/SettingsRow";

const TOPICS = [
  { name: "sameNetwork", icon: WifiHighIcon },
  { name: "vpn", icon: ShieldSlashIcon },
  { name: "isolation", icon: BuildingsIcon },
  { name: "hotspot", icon: CellTowerIcon },
] as const;

/** The usual reasons that two devices cannot reach each other. */
export function ConnectionHelp(): ReactNode {
  const { t } = useTranslation();
  return (
    <SettingsGroup>
      {TOPICS.map(({ name, icon }) => (
        <SettingsRow
          key={name}
          icon={icon}
          label={t(`sessions.help.${name}.title`)}
          hint={t(`sessions.help.${name}.message`)}
        />
      ))}
    </SettingsGroup>
  );
}
