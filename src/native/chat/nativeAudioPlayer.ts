import { createAudioPlayer, setAudioModeAsync, type AudioStatus } from "expo-audio";

import type { AudioPlayer, PlaybackStatus } from "../../platform/chatMedia";

const STATUS_INTERVAL_MS = 100;

function getPlaybackState({ error, didJustFinish, playing }: AudioStatus): PlaybackStatus["state"] {
  if (error) return "failed";
  if (didJustFinish) return "ended";
  return playing ? "playing" : "paused";
}

export const nativeAudioPlayer: AudioPlayer = {
  loadFile(uri, onStatus) {
    const player = createAudioPlayer({ uri }, { updateInterval: STATUS_INTERVAL_MS });
    const subscription = player.addListener("playbackStatusUpdate", (status) =>
      onStatus({ state: getPlaybackState(status), positionMs: status.currentTime * 1000 }),
    );
    let isReleased = false;

    return {
      async play() {
        // A call or a recording may have changed the shared audio session since the last playback.
        await setAudioModeAsync({
          allowsRecording: false,
          playsInSilentMode: true,
          interruptionMode: "doNotMix",
          shouldRouteThroughEarpiece: false,
        });
        if (!isReleased) player.play();
      },
      pause: () => player.pause(),
      seek: (positionMs) => player.seekTo(positionMs / 1000, 0, 0),
      release() {
        isReleased = true;
        subscription.remove();
        player.pause();
        player.remove();
        player.release();
      },
    };
  },
};
