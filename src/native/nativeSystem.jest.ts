import { describe, expect, it, jest } from "@jest/globals";
import * as ExpoHaptics from "expo-haptics";
import { AppState } from "react-native";

import { waitUntil } from "../../test/support/waitUntil";
import { createNativeAppState, nativeHaptics, nativeLogger, nativeSystemInfo } from "./nativeSystem";

jest.mock("expo-haptics", () => ({ ...jest.requireActual("expo-haptics"), impactAsync: jest.fn() }));
jest.mock("expo-localization", () => ({
  getLocales: () => [
    { languageTag: "zh-Hant-TW", languageCode: "zh", languageScriptCode: "Hant", regionCode: "TW" },
  ],
}));

describe("nativeSystem", () => {
  it.each([
    ["active", "foreground"],
    ["inactive", "foreground"],
    ["background", "background"],
  ])("reports the app state %s as %s", (state, expectedState) => {
    const appState = createNativeAppState();
    const [, handleChange] = jest.mocked(AppState.addEventListener).mock.lastCall;

    handleChange(state);

    expect(appState.get()).toBe(expectedState);
  });

  it("reports a locale's script code", () => {
    expect(nativeSystemInfo.getLocales()).toEqual([
      { languageTag: "zh-Hant-TW", languageCode: "zh", scriptCode: "Hant", regionCode: "TW" },
    ]);
  });

  it("logs failed haptic feedback instead of rejecting", async () => {
    jest.mocked(ExpoHaptics.impactAsync).mockRejectedValue(new Error("no vibrator"));
    const warn = jest.spyOn(nativeLogger, "warn").mockImplementation(() => {});

    nativeHaptics.play("impact");

    expect(await waitUntil(() => warn.mock.lastCall)).toEqual(["Haptic feedback failed: Error"]);
  });
});
