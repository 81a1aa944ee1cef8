import {
  AudioModule,
  createAudioPlayer,
  RecordingPresets,
  setAudioModeAsync,
  type RecordingOptions,
} from "expo-audio";
import { File } from "expo-file-system";
import { Platform } from "react-native";

import type { AudioRecorder } from "../../platform/chatMedia";

const SILENCE_DB = -160;

/** Mono AAC in MPEG-4. `LOW_QUALITY` would be AMR on Android, which iOS does not play. */
const RECORDING_OPTIONS: RecordingOptions = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: 64_000,
  isMeteringEnabled: true,
};

/**
 * A recorder leaves the iOS audio session active, so another app's music stays interrupted. Pausing a player
 * deactivates it unless it is in use; `setIsAudioActiveAsync(false)` would also end a newer recording.
 */
function releaseAudioSession(): void {
  if (Platform.OS !== "ios") return;
  const player = createAudioPlayer(null);
  player.pause();
  player.remove();
  player.release();
}

export const nativeAudioRecorder: AudioRecorder = {
  async startRecording(maxDurationMs) {
    await setAudioModeAsync({
      allowsRecording: true,
      playsInSilentMode: true,
      interruptionMode: "doNotMix",
    });
    const recorder = new AudioModule.AudioRecorder(RECORDING_OPTIONS);
    try {
      // Only this call merges the options' `ios` or `android` section; the constructor does not.
      await recorder.prepareToRecordAsync(RECORDING_OPTIONS);
      recorder.record({ forDuration: maxDurationMs / 1000 });
    } catch (error) {
      recorder.release();
      releaseAudioSession();
      throw error;
    }
    const uri = recorder.getStatus().url ?? "";

    return {
      getLevelDb: () => recorder.getStatus().metering ?? SILENCE_DB,
      async stop() {
        try {
          await recorder.stop();
          return uri;
        } catch (error) {
          new File(uri).delete();
          throw error;
        } finally {
          recorder.release();
          releaseAudioSession();
        }
      },
    };
  },
};
