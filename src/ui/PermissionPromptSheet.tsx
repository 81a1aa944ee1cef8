import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmSheet } from "./ConfirmSheet";
import { useAction } from "./useAction";
import { useServices } from "./useServices";

export interface PermissionPromptSheetProps {
  /** The denied permission, or null while the sheet is closed. */
  permission: "microphone" | "camera" | "photos" | null;
  onClose(): void;
}

export function PermissionPromptSheet({ permission, onClose }: PermissionPromptSheetProps): ReactNode {
  const { t } = useTranslation();
  const { permissions } = useServices().platform;
  const runAction = useAction();
  return (
    <ConfirmSheet
      isOpen={permission !== null}
      title={permission ? t(`common.permissionPrompt.${permission}.title`) : ""}
      message={permission ? t(`common.permissionPrompt.${permission}.message`) : ""}
      confirmLabel={t("common.openSystemSettings")}
      onConfirm={() => void runAction(() => permissions.openSystemSettings())}
      onClose={onClose}
    />
  );
}
