import { beforeEach, expect, it, jest } from "@jest/globals";

import { nativeAudioRecorder } from "./nativeAudioRecorder";

const RECORDING_URI = "file:///cache/ExpoAudio/recording.m4a";
const mockDeleteEntry = jest.fn();
const mockPlayer = { pause: jest.fn(), remove: jest.fn(), release: jest.fn() };
const mockRecorder = {
  prepareToRecordAsync: jest.fn(async (_options: unknown) => {}),
  record: jest.fn(),
  getStatus: () => ({ url: RECORDING_URI }),
  stop: jest.fn(async () => {}),
  release: jest.fn(),
};

jest.mock("expo-audio", () => ({
  ...jest.requireActual<object>("expo-audio/src/RecordingConstants"),
  setAudioModeAsync: jest.fn(),
  createAudioPlayer: () => mockPlayer,
  AudioModule: { AudioRecorder: jest.fn(() => mockRecorder) },
}));
jest.mock("expo-file-system", () => ({ File: jest.fn((uri) => ({ delete: () => mockDeleteEntry(uri) })) }));

const startRecording = () => nativeAudioRecorder.startRecording(300_000);

beforeEach(() => void jest.clearAllMocks());

it("records metered mono AAC for at most 300 s", async () => {
  await startRecording();

  expect(mockRecorder.prepareToRecordAsync.mock.calls[0]?.[0]).toMatchObject({
    extension: ".m4a",
    numberOfChannels: 1,
    isMeteringEnabled: true,
    android: { outputFormat: "mpeg4", audioEncoder: "aac" },
  });
  expect(mockRecorder.record).toHaveBeenCalledWith({ forDuration: 300 });
});

it("reports silence while the recorder has no level", async () => {
  expect((await startRecording()).getLevelDb()).toBe(-160);
});

it("resolves to the file and releases the recorder", async () => {
  expect(await (await startRecording()).stop()).toBe(RECORDING_URI);
  expect(mockRecorder.release).toHaveBeenCalledTimes(1);
});

it("deactivates the iOS audio session after a recording, by pausing a player", async () => {
  await (await startRecording()).stop();

  expect(mockPlayer.pause).toHaveBeenCalledTimes(1);
});

it("releases a recorder that cannot be prepared", async () => {
  mockRecorder.prepareToRecordAsync.mockRejectedValueOnce(new Error("Busy"));

  await expect(startRecording()).rejects.toThrow("Busy");

  expect(mockRecorder.release).toHaveBeenCalledTimes(1);
});

it("deletes the file of a recording that cannot be stopped", async () => {
  const recording = await startRecording();
  mockRecorder.stop.mockRejectedValueOnce(new Error("Permission was revoked"));

  await expect(recording.stop()).rejects.toThrow();

  expect(mockDeleteEntry).toHaveBeenCalledWith(RECORDING_URI);
});
