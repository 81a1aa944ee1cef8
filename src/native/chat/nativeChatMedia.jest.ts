import { expect, it, jest } from "@jest/globals";

import { createNativeChatMedia } from "./nativeChatMedia";

const mockDeletedUris: string[] = [];

jest.mock("expo-audio", () => jest.requireActual("expo-audio/src/RecordingConstants"));
jest.mock("expo-file-system", () => ({
  Paths: { cache: "file:///cache" },
  Directory: jest.fn((...segments) => ({
    exists: true,
    delete: () => mockDeletedUris.push(segments.join("/")),
  })),
}));

it("deletes the recordings and picked media that an earlier process left", () => {
  createNativeChatMedia();

  expect(mockDeletedUris).toEqual([
    "file:///cache/ExpoAudio",
    "file:///cache/Audio",
    "file:///cache/ImagePicker",
  ]);
});
