import { CircleHalfIcon } from "phosphor-react-native/src/icons/CircleHalf";
import { MoonIcon } from "phosphor-react-native/src/icons/Moon";
import { SunIcon } from "phosphor-react-native/src/icons/Sun";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { SettingsGroup } from "../ui/SettingsGroup";
import { SettingsRow } from "../ui/SettingsRow";
import { useAction } from "../ui/useAction";
import { useServices } from "../ui/useServices";
import { useStore } from "../ui/useStore";

const OPTIONS = [
  { appearance: "system", icon: CircleHalfIcon },
  { appearance: "light", icon: SunIcon },
  { appearance: "dark", icon: MoonIcon },
] as const;

export function AppearanceSettings(): ReactNode {
  const { t } = useTranslation();
  const { settings } = useServices();
  const runAction = useAction();
  const selectedAppearance = useStore(settings.appearance);
  return (
    <SettingsGroup title={t("settings.appearance.title")}>
      {OPTIONS.map(({ appearance, icon }) => (
        <SettingsRow
          key={appearance}
          icon={icon}
          label={t(`settings.appearance.${appearance}`)}
          isSelected={appearance === selectedAppearance}
          onPress={() => void runAction(() => settings.appearance.set(appearance))}
        />
      ))}
    </SettingsGroup>
  );
}
