import { FolderOpenIcon } from "phosphor-react-native/src/icons/FolderOpen";
import { ImagesIcon } from "phosphor-react-native/src/icons/Images";
import { useTranslation } from "react-i18next";

import type { MenuItem } from "../../ui/MenuSheet";
import { isMediaType } from "../mimeTypes";
import { useFileCommands, type StoredFile } from "./useFileCommands";

/** "Save to Photos" for the media among `files`, and "Save to a folder" for all of them. */
export function useSaveMenuItems(files: readonly StoredFile[]): MenuItem[] {
  const { t } = useTranslation();
  const { saveToGallery, saveToDirectory } = useFileCommands();
  const mediaFiles = files.filter(({ mimeType }) => isMediaType(mimeType));
  const formatCount = (count: number): string | undefined =>
    files.length > 1 ? t("files.fileCount", { count }) : undefined;

  const items: MenuItem[] = [];
  if (mediaFiles.length > 0) {
    const label = t("files.actions.saveToGallery");
    items.push({
      label,
      icon: ImagesIcon,
      hint: formatCount(mediaFiles.length),
      onPress: () => saveToGallery(mediaFiles),
    });
  }
  if (files.length > 0) {
    const label = t("files.actions.saveToDirectory");
    items.push({
      label,
      icon: FolderOpenIcon,
      hint: formatCount(files.length),
      onPress: () => saveToDirectory(files),
    });
  }
  return items;
}
