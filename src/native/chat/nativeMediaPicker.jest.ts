import { beforeEach, expect, it, jest } from "@jest/globals";
import { launchCameraAsync, launchImageLibraryAsync, type ImagePickerAsset } from "expo-image-picker";

import { nativeMediaPicker } from "./nativeMediaPicker";

const mockTemporaryEntries = ["capture", "81234__AB.MOV", "app.lanyard-Inbox"].map((name) => ({
  name,
  delete: jest.fn(),
}));

jest.mock("expo-file-system", () => ({
  Paths: { ...jest.requireActual<object>("node:path/posix"), cache: { parentDirectory: {} } },
  Directory: jest.fn(() => ({ exists: true, list: () => mockTemporaryEntries })),
}));
jest.mock("expo-image-picker", () => ({
  ...jest.requireActual<object>("expo-image-picker"),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));

function pickAssets(...assets: Partial<ImagePickerAsset>[]) {
  jest
    .mocked(launchImageLibraryAsync)
    .mockResolvedValue({ canceled: false, assets: assets as ImagePickerAsset[] });
  return nativeMediaPicker.pickFromLibrary(10);
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(launchCameraAsync).mockResolvedValue({ canceled: true, assets: null });
});

it("asks the library for the compatible representation", async () => {
  await pickAssets();

  expect(launchImageLibraryAsync).toHaveBeenCalledWith(
    expect.objectContaining({ preferredAssetRepresentationMode: "compatible", selectionLimit: 10 }),
  );
});

it("reports the type of the copy when Android has re-encoded a HEIC photo", async () => {
  const [media] = await pickAssets({
    type: "image",
    uri: "file:///cache/ImagePicker/a.jpeg",
    fileName: "IMG_1.heic",
    mimeType: "image/heic",
  });

  expect(media).toMatchObject({ kind: "photo", name: "IMG_1.jpeg", mimeType: "image/jpeg" });
});

it("rounds the fractional duration that iOS reports", async () => {
  const [media] = await pickAssets({ type: "video", uri: "file:///cache/a.MOV", duration: 1533.3 });

  expect(media).toMatchObject({ kind: "video", mimeType: "video/quicktime", durationMs: 1533 });
});

it("never returns a provider's original", async () => {
  expect(await pickAssets({ type: null, uri: "content://provider/1" })).toEqual([]);
});

it("resolves to no media when the camera is cancelled", async () => {
  expect(await nativeMediaPicker.captureWithCamera("photo")).toEqual([]);
});

it("deletes only the camera's recordings from the iOS tmp directory", async () => {
  await nativeMediaPicker.captureWithCamera("video");

  expect(mockTemporaryEntries.map((entry) => entry.delete.mock.calls.length)).toEqual([1, 1, 0]);
});
