import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from "expo-audio";
import { Platform, Vibration } from "react-native";

import ringback from "../../../assets/sounds/ringback.wav";
import ringtone from "../../../assets/sounds/ringtone.wav";
import { getErrorCode, type Logger } from "../../common/logger";
import type { CallTone, CallTones } from "../../platform/callTones";

const SOURCES: Record<CallTone, number> = { ringback, ringtone };

// Android alternates pauses and vibrations; iOS has a fixed vibration and reads only pauses.
const VIBRATION_PATTERN_MS = Platform.OS === "android" ? [0, 800, 2200] : [0, 2600];

export function createNativeCallTones(logger: Logger): CallTones {
  const players = new Map<CallTone, AudioPlayer>();
  let currentTone: CallTone | null = null;

  async function playTone(tone: CallTone): Promise<void> {
    // Ringback plays in the call's audio mode; the ringtone obeys the silent switch.
    if (tone === "ringtone")
      await setAudioModeAsync({ playsInSilentMode: false, interruptionMode: "doNotMix" });
    if (currentTone !== tone) return;
    // Without keepAudioSessionActive, `pause` deactivates the iOS audio session that WebRTC is starting on.
    const player = players.get(tone) ?? createAudioPlayer(SOURCES[tone], { keepAudioSessionActive: true });
    players.set(tone, player);
    player.loop = true;
    player.play();
  }

  function setTone(tone: CallTone | null): void {
    if (tone === currentTone) return;
    if (currentTone) players.get(currentTone)?.pause();
    if (currentTone === "ringtone") Vibration.cancel();
    currentTone = tone;
    if (tone === null) return;
    if (tone === "ringtone") Vibration.vibrate(VIBRATION_PATTERN_MS, true);
    playTone(tone).catch((error: unknown) => logger.warn(`Playing ${tone} failed: ${getErrorCode(error)}`));
  }

  return {
    setTone,
    release() {
      setTone(null);
      for (const player of players.values()) player.release();
      players.clear();
    },
  };
}
