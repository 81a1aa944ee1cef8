import { BellRingingIcon } from "phosphor-react-native/src/icons/BellRinging";
import { BellSlashIcon } from "phosphor-react-native/src/icons/BellSlash";
import { GearSixIcon } from "phosphor-react-native/src/icons/GearSix";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { SettingsGroup } from "../../ui/SettingsGroup";
import { SettingsRow } from "../../ui/SettingsRow";
import { useAction } from "../../ui/useAction";
import { useServices } from "../../ui/useServices";
import { useStore } from "../../ui/useStore";

export function BackgroundInvitationsSettings(): ReactNode {
  const { t } = useTranslation();
  const { invitations, platform } = useServices();
  const runAction = useAction();
  const isEnabled = useStore(invitations.isEnabled);
  const isDenied = useStore(invitations.notificationStatus) === "denied";
  const title = t("background.settings.title");
  const label = t("background.settings.label");
  const isSuspendable = platform.backgroundExecution.kind === "backgroundTask";
  const suspensionFooter = isSuspendable ? t("background.settings.suspensionFooter") : undefined;

  if (isDenied) {
    return (
      <SettingsGroup title={title} footer={suspensionFooter}>
        <SettingsRow icon={BellSlashIcon} label={label} hint={t("background.settings.denied")} />
        <SettingsRow
          icon={GearSixIcon}
          label={t("common.openSystemSettings")}
          onPress={() => void runAction(() => platform.permissions.openSystemSettings())}
        />
      </SettingsGroup>
    );
  }
  return (
    <SettingsGroup title={title} footer={suspensionFooter ?? t("background.settings.serviceFooter")}>
      <SettingsRow
        icon={BellRingingIcon}
        label={label}
        hint={t("background.settings.hint")}
        isOn={isEnabled}
        onPress={() => void runAction(() => invitations.setEnabled(!isEnabled))}
      />
    </SettingsGroup>
  );
}
