import Constants from "expo-constants";
import * as ExpoHaptics from "expo-haptics";
import { getLocales } from "expo-localization";
import { AppState } from "react-native";

import { getErrorCode, type Logger } from "../common/logger";
import { createStore } from "../common/store";
import type { AppStateMonitor, Haptics, SystemInfo } from "../platform/system";

/** iOS is "inactive" under a system prompt or the app switcher, where the app keeps running. */
function convertAppState(state: string | null | undefined): "foreground" | "background" {
  return state === "background" ? "background" : "foreground";
}

export function createNativeAppState(): AppStateMonitor {
  const store = createStore(convertAppState(AppState.currentState));
  AppState.addEventListener("change", (state) => store.set(convertAppState(state)));
  return store;
}

/** Writes to the system log only. */
export const nativeLogger: Logger = { warn: (message) => console.warn(message) };

export const nativeSystemInfo: SystemInfo = {
  appVersion: Constants.expoConfig?.version ?? "",
  getLocales: () =>
    getLocales().map(({ languageTag, languageCode, languageScriptCode, regionCode }) => ({
      languageTag,
      languageCode,
      scriptCode: languageScriptCode,
      regionCode,
    })),
};

export const nativeHaptics: Haptics = {
  play(feedback) {
    const playback =
      feedback === "success"
        ? ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Success)
        : ExpoHaptics.impactAsync(ExpoHaptics.ImpactFeedbackStyle.Light);
    playback.catch((error) => nativeLogger.warn(`Haptic feedback failed: ${getErrorCode(error)}`));
  },
};
