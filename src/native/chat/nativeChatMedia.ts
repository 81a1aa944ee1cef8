import { Directory, Paths } from "expo-file-system";
import { Share } from "react-native";

import type { ChatMedia } from "../../platform/chatMedia";
import { nativeAudioPlayer } from "./nativeAudioPlayer";
import { nativeAudioRecorder } from "./nativeAudioRecorder";
import { nativeMediaPicker } from "./nativeMediaPicker";

/** Where expo-audio records on iOS and on Android, and where expo-image-picker writes on both. */
const PLAINTEXT_DIRECTORY_NAMES = ["ExpoAudio", "Audio", "ImagePicker"];

/** Deletes any recording, photo or video that a killed process left behind. */
export function createNativeChatMedia(): ChatMedia {
  for (const name of PLAINTEXT_DIRECTORY_NAMES) {
    const directory = new Directory(Paths.cache, name);
    if (directory.exists) directory.delete();
  }

  return {
    picker: nativeMediaPicker,
    recorder: nativeAudioRecorder,
    player: nativeAudioPlayer,
    shareText: async (message) => void (await Share.share({ message })),
  };
}
