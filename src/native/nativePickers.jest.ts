import { afterEach, describe, expect, it, jest } from "@jest/globals";
import { getDocumentAsync } from "expo-document-picker";
import { launchImageLibraryAsync } from "expo-image-picker";
import { Platform } from "react-native";

import { FileStorage } from "../../modules/file-storage";
import { createCodedError, Directory } from "../../test/support/expoFileSystemDouble";
import { nativePickers } from "./nativePickers";

jest.mock("expo-file-system", () => jest.requireActual("../../test/support/expoFileSystemDouble"));
jest.mock("../../modules/file-storage", () => ({
  FileStorage: { getDirectoryName: jest.fn(), persistReadAccess: jest.fn() },
}));
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-image-picker", () => ({
  launchImageLibraryAsync: jest.fn(),
  UIImagePickerPreferredAssetRepresentationMode: { Current: "current" },
}));

const CANCELLED = { canceled: true, assets: null } as const;

afterEach(() => void jest.restoreAllMocks());

describe("pickDocuments", () => {
  it.each([
    ["ios", true],
    ["android", false],
  ] as const)("reports on %s that isTemporary is %s", async (system, isTemporary) => {
    jest.replaceProperty(Platform, "OS", system);
    const assets = [{ uri: "content://documents/7", name: "a.pdf", lastModified: 0 }];
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });
    expect(await nativePickers.pickDocuments()).toEqual([
      { uri: "content://documents/7", name: "a.pdf", mimeType: null, isTemporary },
    ]);
  });

  it("keeps an Android document readable after a restart", async () => {
    jest.replaceProperty(Platform, "OS", "android");
    const assets = [{ uri: "content://documents/8", name: "a.pdf", lastModified: 0 }];
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });
    await nativePickers.pickDocuments();
    expect(FileStorage.persistReadAccess).toHaveBeenLastCalledWith(["content://documents/8"]);
  });

  it("resolves to no files on cancellation", async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue(CANCELLED);
    expect(await nativePickers.pickDocuments()).toEqual([]);
  });
});

describe("pickOriginalMedia", () => {
  it("asks for the current representation at full quality", async () => {
    jest.mocked(launchImageLibraryAsync).mockResolvedValue(CANCELLED);
    await nativePickers.pickOriginalMedia();
    expect(launchImageLibraryAsync).toHaveBeenLastCalledWith(
      expect.objectContaining({ quality: 1, preferredAssetRepresentationMode: "current" }),
    );
  });

  it("names a file after its URI when the library gives no name", async () => {
    const assets = [{ uri: "file:///cache/1.heic", fileName: null, width: 1, height: 1 }];
    jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets });
    expect(await nativePickers.pickOriginalMedia()).toMatchObject([{ name: "1.heic", isTemporary: true }]);
  });
});

describe("pickDirectory", () => {
  it("uses the display name of an Android directory whose id is opaque", async () => {
    jest.replaceProperty(Platform, "OS", "android");
    Directory.pickDirectoryAsync.mockResolvedValue(new Directory("content://downloads/tree/msd%3A12"));
    jest.mocked(FileStorage.getDirectoryName).mockReturnValue("Trip");
    expect(await nativePickers.pickDirectory()).toMatchObject({ name: "Trip" });
  });

  it("rejects on a failure other than cancellation", async () => {
    Directory.pickDirectoryAsync.mockRejectedValue(createCodedError("ERR_PICKING_IN_PROGRESS"));
    await expect(nativePickers.pickDirectory()).rejects.toThrow("ERR_PICKING_IN_PROGRESS");
  });
});
