import { expect, it, jest } from "@jest/globals";
import { Asset, requestPermissionsAsync, type PermissionResponse } from "expo-media-library";

import { nativeGallery } from "./nativeGallery";

jest.mock("expo-media-library", () => ({ Asset: { create: jest.fn() }, requestPermissionsAsync: jest.fn() }));

it.each([true, false])("asks for write-only access and reports granted %s", async (granted) => {
  jest.mocked(requestPermissionsAsync).mockResolvedValue({ granted } as PermissionResponse);
  expect(await nativeGallery.requestPermission()).toBe(granted);
  expect(requestPermissionsAsync).toHaveBeenLastCalledWith(true, []);
});

it("rejects when the library does not take the file", async () => {
  jest.mocked(Asset.create).mockRejectedValue(new Error("Unsupported asset type"));
  await expect(nativeGallery.addFile("file:///a.mkv")).rejects.toThrow("Unsupported asset type");
});
