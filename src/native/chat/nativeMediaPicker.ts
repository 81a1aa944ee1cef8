import { Directory, Paths } from "expo-file-system";
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
  type ImagePickerAsset,
  type ImagePickerResult,
} from "expo-image-picker";
import mime from "mime/lite";
import { Platform } from "react-native";

import type { MediaPicker, PickedMedia } from "../../platform/chatMedia";

/** Below 1, Android re-encodes a HEIC photo as JPEG instead of copying it. */
const JPEG_QUALITY = 0.85;

function toPickedMedia({ type, uri, fileName, width, height, duration }: ImagePickerAsset): PickedMedia {
  return {
    kind: type === "video" ? "video" : "photo",
    uri,
    name: `${Paths.parse(fileName ?? uri).name}${Paths.extname(uri)}`,
    // Android reports the source's mimeType even after re-encoding, so only the extension is reliable.
    mimeType: mime.getType(uri) ?? "application/octet-stream",
    width: Math.max(0, Math.round(width)),
    height: Math.max(0, Math.round(height)),
    durationMs: Math.max(0, Math.round(duration ?? 0)),
  };
}

function listPickedMedia({ assets }: ImagePickerResult): PickedMedia[] {
  // Without a type, the uri is the provider's original and not a copy that the app may delete.
  return (assets ?? []).filter(({ type }) => type === "image" || type === "video").map(toPickedMedia);
}

/** The iOS camera records into the app's tmp directory, and the library only copies the file from there. */
function deleteCameraRecordings(): void {
  const temporaryDirectory = new Directory(Paths.cache.parentDirectory.parentDirectory, "tmp");
  if (!temporaryDirectory.exists) return;
  for (const entry of temporaryDirectory.list()) {
    if (entry.name.startsWith("capture") || entry.name.endsWith(".MOV")) entry.delete();
  }
}

export const nativeMediaPicker: MediaPicker = {
  async pickFromLibrary(maxCount) {
    const result = await launchImageLibraryAsync({
      mediaTypes: ["images", "videos"],
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
      orderedSelection: true,
      quality: JPEG_QUALITY,
      // iOS then converts HEIC to JPEG and HEVC to H.264.
      preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
    });
    return listPickedMedia(result);
  },
  async captureWithCamera(kind) {
    // Android's camera intent takes either a photo or a video.
    const result = await launchCameraAsync({
      mediaTypes: [kind === "video" ? "videos" : "images"],
      quality: JPEG_QUALITY,
    });
    if (kind === "video" && Platform.OS === "ios") deleteCameraRecordings();
    return listPickedMedia(result);
  },
};
