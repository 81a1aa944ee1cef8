import { useIsFocused } from "expo-router";
import { useEffect, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { getErrorCode } from "../common/logger";
import type { PermissionName, PermissionStatus } from "../platform/permissions";
import { PERMISSION_ICONS } from "../ui/permissionIcons";
import { SettingsGroup } from "../ui/SettingsGroup";
import { SettingsRow } from "../ui/SettingsRow";
import { useAction } from "../ui/useAction";
import { useServices } from "../ui/useServices";
import { useStore } from "../ui/useStore";

const PERMISSION_NAMES = ["localNetwork", "notifications", "microphone", "camera"] as const;

export function PermissionSettings(): ReactNode {
  const { t } = useTranslation();
  return (
    <SettingsGroup title={t("settings.permissions.title")}>
      {PERMISSION_NAMES.map((name) => (
        <PermissionRow key={name} name={name} />
      ))}
    </SettingsGroup>
  );
}

function PermissionRow({ name }: { name: PermissionName }): ReactNode {
  const { t } = useTranslation();
  const { appState, logger, permissions } = useServices().platform;
  const runAction = useAction();
  const isFocused = useIsFocused();
  const isForeground = useStore(appState) === "foreground";
  const [status, setStatus] = useState<PermissionStatus | null>(null);

  // The status can change on another screen or in system settings.
  useEffect(() => {
    if (!isFocused || !isForeground) return;
    permissions.getStatus(name).then(setStatus, (error: unknown) => {
      logger.warn(`Reading permission ${name} failed: ${getErrorCode(error)}`);
    });
  }, [isFocused, isForeground, logger, name, permissions]);

  async function changePermission(): Promise<void> {
    if (status === "undetermined") setStatus(await permissions.request(name));
    else await permissions.openSystemSettings();
  }

  return (
    <SettingsRow
      icon={PERMISSION_ICONS[name]}
      label={t(`common.permissions.${name}.title`)}
      hint={status === "denied" ? t(`common.permissions.${name}.reason`) : undefined}
      value={status ? t(`settings.permissions.${status}`) : undefined}
      onPress={() => void runAction(changePermission)}
    />
  );
}
