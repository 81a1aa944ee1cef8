import { beforeEach, expect, it, jest } from "@jest/globals";
import { setAudioModeAsync, type AudioStatus } from "expo-audio";

import { nativeAudioPlayer } from "./nativeAudioPlayer";

const mockPlayer = {
  addListener: jest.fn((_name: string, _listener: (status: Partial<AudioStatus>) => void) => ({
    remove() {},
  })),
  play: jest.fn(),
  pause: jest.fn(),
  seekTo: jest.fn(),
  remove: jest.fn(),
  release: jest.fn(),
};

jest.mock("expo-audio", () => ({ createAudioPlayer: () => mockPlayer, setAudioModeAsync: jest.fn() }));

const onStatus = jest.fn();
const loadFile = () => nativeAudioPlayer.loadFile("file:///cache/voice.m4a", onStatus);

beforeEach(() => void jest.clearAllMocks());

it.each<[string, Partial<AudioStatus>]>([
  ["playing", { playing: true }],
  ["paused", { playing: false }],
  ["ended", { playing: false, didJustFinish: true }],
  ["failed", { playing: false, error: "Cannot decode" }],
])("reports state %s with the position in milliseconds", (state, status) => {
  loadFile();

  mockPlayer.addListener.mock.calls[0]?.[1]({ currentTime: 1.5, ...status });

  expect(onStatus).toHaveBeenCalledWith({ state, positionMs: 1500 });
});

it("plays through the speaker, also in silent mode", async () => {
  await loadFile().play();

  expect(setAudioModeAsync).toHaveBeenCalledWith(
    expect.objectContaining({ playsInSilentMode: true, shouldRouteThroughEarpiece: false }),
  );
});

it("seeks in seconds", async () => {
  await loadFile().seek(2500);

  expect(mockPlayer.seekTo).toHaveBeenCalledWith(2.5, 0, 0);
});

it("does not use a player that was released while the audio mode was being set", async () => {
  const playback = loadFile();

  const playing = playback.play();
  playback.release();
  await playing;

  expect(mockPlayer.play).not.toHaveBeenCalled();
});
