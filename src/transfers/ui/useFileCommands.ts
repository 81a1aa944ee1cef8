import { useTranslation } from "react-i18next";

import { getErrorCode } from "../../common/logger";
import type { SaveOptions } from "../../platform/fileActions";
import type { FileUri } from "../../platform/fileSystem";
import { showToast } from "../../ui/toastStore";
import { useAction } from "../../ui/useAction";
import { useServices } from "../../ui/useServices";
import type { ReceivedFile } from "../transferTypes";
import { trackSave } from "./runningSave";

/** What the commands need of a received file. */
export type StoredFile = Pick<
  ReceivedFile,
  "id" | "uri" | "name" | "directoryPath" | "mimeType" | "sizeBytes"
>;

/** Each command reports its own result in a toast. */
export interface FileCommands {
  openFile(uri: FileUri): void;
  shareFile(uri: FileUri): void;
  /** Resolves to false, and links to the system settings, if the permission is denied. */
  requestGalleryPermission(): Promise<boolean>;
  saveToGallery(files: readonly StoredFile[]): void;
  saveToDirectory(files: readonly StoredFile[]): void;
}

export function useFileCommands(): FileCommands {
  const { t } = useTranslation();
  const { fileActions, gallery, permissions, logger } = useServices().platform;
  const runAction = useAction();

  async function requestGalleryPermission(): Promise<boolean> {
    if (await gallery.requestPermission()) return true;
    showToast({
      message: t("common.permissionPrompt.photos.message"),
      tone: "danger",
      action: {
        label: t("common.tabs.settings"),
        onPress: () => void runAction(() => permissions.openSystemSettings()),
      },
    });
    return false;
  }

  /** Resolves to the number of files that the gallery refused. */
  async function addEachToGallery(
    files: readonly StoredFile[],
    { signal, onProgress }: SaveOptions,
  ): Promise<number> {
    let failedCount = 0;
    let savedBytes = 0;
    for (const [index, { uri, sizeBytes }] of files.entries()) {
      if (signal.aborted) break;
      onProgress({ savedCount: index - failedCount, savedBytes });
      try {
        await gallery.addFile(uri);
      } catch (error) {
        logger.warn(`gallery.addFile failed: ${getErrorCode(error)}`);
        failedCount += 1;
      }
      savedBytes += sizeBytes;
    }
    return failedCount;
  }

  async function addFilesToGallery(files: readonly StoredFile[]): Promise<void> {
    if (!(await requestGalleryPermission())) return;
    const failedCount = await trackSave(files, (options) => addEachToGallery(files, options));
    if (failedCount === null) return;
    showToast(
      failedCount === 0
        ? { message: t("files.actions.savedToGallery", { count: files.length }), tone: "success" }
        : { message: t("files.actions.galleryFailed", { count: failedCount }), tone: "danger" },
    );
  }

  async function copyFilesToDirectory(files: readonly StoredFile[]): Promise<void> {
    const exportedFiles = files.map(({ uri, name, directoryPath }) => ({
      uri,
      name,
      directoryNames: directoryPath,
    }));
    const isSaved = await trackSave(files, (options) => fileActions.saveToDirectory(exportedFiles, options));
    if (isSaved)
      showToast({ message: t("files.actions.savedToDirectory", { count: files.length }), tone: "success" });
  }

  return {
    openFile: (uri) => void runAction(() => fileActions.open(uri), t("files.actions.openFailed")),
    shareFile: (uri) => void runAction(() => fileActions.share(uri)),
    requestGalleryPermission,
    saveToGallery: (files) => void runAction(() => addFilesToGallery(files)),
    saveToDirectory: (files) =>
      void runAction(() => copyFilesToDirectory(files), t("files.actions.directoryFailed")),
  };
}
