import { AudioModule, RecordingPresets, setAudioModeAsync, type RecordingOptions } from "expo-audio";
import { Directory, File, Paths } from "expo-file-system";

import type { AudioRecorder } from "../platform/chatMedia";

const SILENCE_DB = -160;

/** Mono AAC in MPEG-4. `LOW_QUALITY` would be AMR on Android, which iOS does not play. */
const RECORDING_OPTIONS: RecordingOptions = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: 64_000,
  isMeteringEnabled: true,
};

/** Where expo-audio records on iOS and on Android. */
const RECORDING_DIRECTORY_NAMES = ["ExpoAudio", "Audio"];

/** Deletes any recording that a killed process left behind. */
export function createNativeAudioRecorder(): AudioRecorder {
  for (const name of RECORDING_DIRECTORY_NAMES) {
    const directory = new Directory(Paths.cache, name);
    if (directory.exists) directory.delete();
  }

  return {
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
          }
        },
      };
    },
  };
}
