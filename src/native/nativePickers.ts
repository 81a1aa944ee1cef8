import { getDocumentAsync } from "expo-document-picker";
import { Paths } from "expo-file-system";
import { launchImageLibraryAsync, UIImagePickerPreferredAssetRepresentationMode } from "expo-image-picker";
import { Platform } from "react-native";

import type { Pickers } from "../platform/pickers";
import { pickSystemDirectory } from "./pickSystemDirectory";

/** An Android document id starts with its volume, as in "primary:DCIM". */
const VOLUME_PREFIX = /^[^:]*:(?=.)/;

export const nativePickers: Pickers = {
  async pickDocuments() {
    const { assets } = await getDocumentAsync({ multiple: true, copyToCacheDirectory: false });
    return (assets ?? []).map(({ uri, name, mimeType }) => ({
      uri,
      name: name || Paths.basename(uri),
      mimeType: mimeType ?? null,
      // iOS hands over a copy. Android grants access to the user's own document.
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
    return { uri, name: Platform.OS === "android" ? name.replace(VOLUME_PREFIX, "") : name };
  },
};
