import { Share } from "react-native";

import type { ChatMedia } from "../platform/chatMedia";
import { nativeAudioPlayer } from "./audioPlayer";
import { createNativeAudioRecorder } from "./audioRecorder";
import { nativeMediaPicker } from "./mediaPicker";

export function createNativeChatMedia(): ChatMedia {
  return {
    picker: nativeMediaPicker,
    recorder: createNativeAudioRecorder(),
    player: nativeAudioPlayer,
    shareText: async (message) => void (await Share.share({ message })),
  };
}
