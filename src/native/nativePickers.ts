import { getDocumentAsync } from "expo-document-picker";
import { Paths } from "expo-file-system";
import { launchImageLibraryAsync, UIImagePickerPreferredAssetRepresentationMode } from "expo-image-picker";
import { Platform } from "react-native";

import { FileStorage } from "../../modules/file-storage";
import type { Pickers } from "../platform/pickers";
import { pickSystemDirectory } from "./pickSystemDirectory";

/** Android 10 keeps 128 persisted grants for an app. */
const MAX_PERSISTED_DOCUMENT_COUNT = 100;

export const nativePickers: Pickers = {
  async pickDocuments() {
    const { assets } = await getDocumentAsync({ multiple: true, copyToCacheDirectory: false });
    if (!assets) return [];
    if (Platform.OS === "android") {
      // The picker's own grant ends with the activity, and Retry needs the source after a restart.
      await FileStorage.persistReadAccess(
        assets.slice(0, MAX_PERSISTED_DOCUMENT_COUNT).map(({ uri }) => uri),
      );
    }
    return assets.map(({ uri, name, mimeType }) => ({
      uri,
      name: name || Paths.basename(uri),
      mimeType: mimeType ?? null,
      // iOS returns a copy. Android grants access to the user's own document.
      isTemporary: Platform.OS === "ios",
    }));
  },

  async pickOriginalMedia() {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: ["images", "videos"],
      allowsMultipleSelection: true,
      quality: 1,
      preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
    });
    return (assets ?? []).map(({ uri, fileName, mimeType }) => ({
      uri,
      name: fileName || Paths.basename(uri),
      mimeType: mimeType ?? null,
      isTemporary: uri.startsWith("file:"),
    }));
  },

  async pickDirectory() {
    const directory = await pickSystemDirectory();
    if (!directory) return null;
    const { uri, name } = directory;
    // On Android `name` is the document id, which can be opaque.
    const displayName = Platform.OS === "android" ? FileStorage.getDirectoryName(uri) : null;
    return { uri, name: displayName ?? name };
  },
};
