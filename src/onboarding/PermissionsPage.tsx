import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Avatar } from "../ui/Avatar";
import { Button } from "../ui/Button";
import { FullPage } from "../ui/FullPage";
import { PERMISSION_ICONS } from "../ui/permissionIcons";
import { SettingsGroup } from "../ui/SettingsGroup";
import { SettingsRow } from "../ui/SettingsRow";
import { useAction } from "../ui/useAction";
import { useServices } from "../ui/useServices";

const REQUESTED_PERMISSIONS = ["localNetwork", "notifications", "microphone"] as const;

export function PermissionsPage(): ReactNode {
  const { t } = useTranslation();
  const { identity, platform, settings } = useServices();
  const runAction = useAction();
  const [isRequesting, setIsRequesting] = useState(false);

  function completeOnboarding(): Promise<boolean> {
    return runAction(() => settings.isOnboardingComplete.set(true));
  }

  async function requestPermissions(): Promise<void> {
    setIsRequesting(true);
    for (const name of REQUESTED_PERMISSIONS) await runAction(() => platform.permissions.request(name));
    await completeOnboarding();
    setIsRequesting(false);
  }

  return (
    <FullPage
      illustration={<Avatar fingerprint={identity.fingerprint} size={96} />}
      title={t("onboarding.permissions.title")}
      message={t("onboarding.permissions.message")}
      buttons={
        <>
          <Button
            label={t("onboarding.continue")}
            isBusy={isRequesting}
            onPress={() => void requestPermissions()}
          />
          <Button
            label={t("onboarding.permissions.skip")}
            variant="ghost"
            onPress={() => void completeOnboarding()}
          />
        </>
      }
    >
      <SettingsGroup>
        {REQUESTED_PERMISSIONS.map((name) => (
          <SettingsRow
            key={name}
            icon={PERMISSION_ICONS[name]}
            label={t(`common.permissions.${name}.title`)}
            hint={t(`common.permissions.${name}.reason`)}
          />
        ))}
      </SettingsGroup>
    </FullPage>
  );
}
