import { randomBytes } from "node:crypto";

import { beforeEach, describe, expect, it, jest } from "@jest/globals";
import { shareAsync } from "expo-sharing";

import { createCodedError, Directory, entries, nativeCalls } from "../../test/support/expoFileSystemDouble";
import type { ExportedFile, SaveOptions } from "../platform/fileActions";
import { nativeFileActions } from "./nativeFileActions";

jest.mock("expo-file-system", () => jest.requireActual("../../test/support/expoFileSystemDouble"));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

function createSource(name: string, content = Buffer.from(name), directoryNames: string[] = []) {
  const uri = `file:///received/${entries.size}`;
  entries.set(uri, content);
  return { uri, name, directoryNames };
}

function saveFiles(files: ExportedFile[], options: Partial<SaveOptions> = {}) {
  return nativeFileActions.saveToDirectory(files, {
    signal: new AbortController().signal,
    onProgress() {},
    ...options,
  });
}

function readSavedFile(relativePath: string) {
  return entries.get(`file:///chosen/${relativePath}`)?.toString();
}

beforeEach(() => {
  jest.resetAllMocks();
  entries.clear();
  Directory.pickDirectoryAsync.mockResolvedValue(new Directory("file:///chosen"));
});

describe("open", () => {
  it("shows the file in the system's viewer", async () => {
    await nativeFileActions.open("file:///a.pdf");
    expect(nativeCalls.preview).toHaveBeenCalledWith("file:///a.pdf");
    expect(shareAsync).not.toHaveBeenCalled();
  });

  it("shows the share sheet when no app can view the file", async () => {
    nativeCalls.preview.mockRejectedValue(new Error("No activity found"));
    await nativeFileActions.open("file:///a.xyz");
    expect(shareAsync).toHaveBeenCalledWith("file:///a.xyz");
  });
});

describe("saveToDirectory", () => {
  it("copies a file that is larger than the buffer", async () => {
    const content = randomBytes(2_500_000);
    await saveFiles([createSource("a.bin", content)]);
    expect(entries.get("file:///chosen/a.bin")?.equals(content)).toBe(true);
  });

  it("reports progress within a large file", async () => {
    const savedByteCounts: number[] = [];
    await saveFiles([createSource("a.bin", Buffer.alloc(2_500_000))], {
      onProgress: ({ savedBytes }) => savedByteCounts.push(savedBytes),
    });
    expect(savedByteCounts).toEqual([0, 1_048_576, 2_097_152, 2_500_000]);
  });

  it("keeps only the complete files after an abort", async () => {
    const controller = new AbortController();
    const files = [createSource("a.txt"), createSource("b.bin", Buffer.alloc(2_500_000))];
    const saving = saveFiles(files, {
      signal: controller.signal,
      onProgress: ({ savedBytes }) => savedBytes > 1_000_000 && controller.abort(),
    });
    await expect(saving).rejects.toThrow("aborted");
    expect([readSavedFile("a.txt"), readSavedFile("b.bin")]).toEqual(["a.txt", undefined]);
  });

  it("keeps the directory structure", async () => {
    await saveFiles([
      createSource("a.txt", undefined, ["Trip"]),
      createSource("b.txt", undefined, ["Trip", "Day 1"]),
    ]);
    expect([readSavedFile("Trip/a.txt"), readSavedFile("Trip/Day 1/b.txt")]).toEqual(["a.txt", "b.txt"]);
  });

  it.each([
    ["a.txt", "a.txt", "a (2).txt"],
    ["A.TXT", "a.txt", "a (2).txt"],
    ["README", "README", "README (2)"],
    [".env", ".env", ".env (2)"],
  ])("keeps the existing %s and saves %s as %s", async (existingName, name, expectedName) => {
    entries.set(`file:///chosen/${existingName}`, Buffer.from("existing"));
    await saveFiles([createSource(name)]);
    expect([readSavedFile(existingName), readSavedFile(expectedName)]).toEqual(["existing", name]);
  });

  it("numbers a directory whose name is taken", async () => {
    entries.set("file:///chosen/Trip", null);
    await saveFiles([createSource("a.txt", undefined, ["Trip"])]);
    expect(readSavedFile("Trip (2)/a.txt")).toBe("a.txt");
  });

  it("leaves no incomplete file when a write fails", async () => {
    nativeCalls.beforeWrite.mockImplementation(() => {
      throw new Error("No space left on device");
    });
    await expect(saveFiles([createSource("a.txt")])).rejects.toThrow("No space");
    expect(readSavedFile("a.txt")).toBeUndefined();
  });

  it.each(["ERR_PICKER_CANCELLED", "ERR_FILE_PICKING_CANCELLED"])(
    "resolves to false for %s",
    async (code) => {
      Directory.pickDirectoryAsync.mockRejectedValue(createCodedError(code));
      expect(await saveFiles([createSource("a.txt")])).toBe(false);
    },
  );
});
