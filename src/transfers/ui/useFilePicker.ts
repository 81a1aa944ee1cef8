import { useState } from "react";
import { useTranslation } from "react-i18next";

import { MAX_BATCH_FILE_COUNT, MAX_PATH_DEPTH } from "../../common/limits";
import type { FileSystem } from "../../platform/fileSystem";
import { showToast } from "../../ui/toastStore";
import { useAction, type RunAction } from "../../ui/useAction";
import { useServices } from "../../ui/useServices";
import { SelectionError, type SourceFile } from "../transferTypes";

export type PickerKind = "documents" | "media" | "directory";

export function deleteTemporaryFiles(fileSystem: FileSystem, files: readonly SourceFile[]): void {
  for (const { uri, isTemporary } of files) if (isTemporary) fileSystem.delete(uri);
}

/** Like `useAction`, and explains a `SelectionError`. */
export function useSelectionAction(): RunAction {
  const { t } = useTranslation();
  const runAction = useAction();
  return (action) =>
    runAction(async () => {
      try {
        await action();
      } catch (error) {
        if (!(error instanceof SelectionError)) throw error;
        const limits = { maxFileCount: MAX_BATCH_FILE_COUNT, maxDepth: MAX_PATH_DEPTH };
        showToast({ message: t(`files.pick.failures.${error.failure}`, limits), tone: "danger" });
      }
    });
}

export interface FilePicker {
  /** The picker that is open, or whose files are still being copied or listed. */
  activeKind: PickerKind | null;
  /** Calls `sendFiles` unless the user cancels, even if the component has unmounted by then. */
  pickFiles(kind: PickerKind, sendFiles: (files: SourceFile[]) => void): Promise<void>;
}

export function useFilePicker(): FilePicker {
  const { transfers, platform } = useServices();
  const runSelectionAction = useSelectionAction();
  const [activeKind, setActiveKind] = useState<PickerKind | null>(null);

  async function showPicker(kind: PickerKind): Promise<SourceFile[] | null> {
    const { pickers } = platform;
    if (kind === "directory") {
      const directory = await pickers.pickDirectory();
      return directory && transfers.listDirectory(directory);
    }
    const files = await (kind === "media" ? pickers.pickOriginalMedia() : pickers.pickDocuments());
    return files.length > 0 ? files : null;
  }

  return {
    activeKind,
    async pickFiles(kind, sendFiles) {
      setActiveKind(kind);
      await runSelectionAction(async () => {
        const files = await showPicker(kind);
        if (!files) return;
        try {
          sendFiles(files);
        } catch (error) {
          deleteTemporaryFiles(platform.fileSystem, files);
          throw error;
        }
      });
      setActiveKind(null);
    },
  };
}
