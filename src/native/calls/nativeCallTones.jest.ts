import { beforeEach, expect, it, jest } from "@jest/globals";
import { waitFor } from "@testing-library/react-native";
import { createAudioPlayer, setAudioModeAsync } from "expo-audio";

import { createNativeCallTones } from "./nativeCallTones";

const mockPlayer = { loop: false, play: jest.fn(), pause: jest.fn(), release: jest.fn() };

jest.mock("expo-audio", () => ({
  createAudioPlayer: jest.fn(() => mockPlayer),
  setAudioModeAsync: jest.fn(async () => {}),
}));

const logger = { warn: jest.fn() };

beforeEach(() => {
  jest.clearAllMocks();
});

it("loops ringback without changing the call's audio mode", () => {
  createNativeCallTones(logger).setTone("ringback");

  expect(mockPlayer.play).toHaveBeenCalledTimes(1);
  expect(mockPlayer.loop).toBe(true);
  expect(setAudioModeAsync).not.toHaveBeenCalled();
});

it("keeps the audio session active when ringback stops", () => {
  const tones = createNativeCallTones(logger);
  tones.setTone("ringback");

  tones.setTone(null);

  expect(createAudioPlayer).toHaveBeenCalledWith(expect.anything(), { keepAudioSessionActive: true });
  expect(mockPlayer.pause).toHaveBeenCalledTimes(1);
  expect(mockPlayer.release).not.toHaveBeenCalled();
});

it("obeys silent mode for the ringtone", async () => {
  const tones = createNativeCallTones(logger);

  tones.setTone("ringtone");
  await waitFor(() => expect(mockPlayer.play).toHaveBeenCalled());
  tones.release();

  expect(setAudioModeAsync).toHaveBeenCalledWith(expect.objectContaining({ playsInSilentMode: false }));
});

it("does not play a ringtone that stops while the audio mode is changing", async () => {
  const tones = createNativeCallTones(logger);
  tones.setTone("ringtone");

  tones.release();
  await jest.mocked(setAudioModeAsync).mock.results[0]?.value;

  expect(createAudioPlayer).not.toHaveBeenCalled();
});
