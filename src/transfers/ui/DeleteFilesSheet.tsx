import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { formatBytes } from "../../i18n/format";
import { ConfirmSheet } from "../../ui/ConfirmSheet";
import { useAction } from "../../ui/useAction";
import { useServices } from "../../ui/useServices";
import type { StoredFile } from "./useFileCommands";

export interface DeleteFilesSheetProps {
  /** Empty while the sheet is closed. */
  files: readonly StoredFile[];
  onClose(): void;
  onDeleted?(): void;
}

export function DeleteFilesSheet({ files, onClose, onDeleted }: DeleteFilesSheetProps): ReactNode {
  const { t } = useTranslation();
  const { transfers } = useServices();
  const runAction = useAction();
  const size = formatBytes(files.reduce((total, { sizeBytes }) => total + sizeBytes, 0));

  async function deleteFiles(): Promise<void> {
    await transfers.deleteReceivedFiles(files.map(({ id }) => id));
    onDeleted?.();
  }

  return (
    <ConfirmSheet
      isOpen={files.length > 0}
      title={t("files.actions.deleteTitle", { count: files.length })}
      message={t("files.actions.deleteMessage", { size })}
      confirmLabel={t("common.delete")}
      isDestructive
      onConfirm={() => void runAction(deleteFiles, t("files.actions.deleteFailed"))}
      onClose={onClose}
    />
  );
}
