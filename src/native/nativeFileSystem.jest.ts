import { fileStorageModule, simulatePhone } from "../../test/contracts/doubles/nativeModules";

import { describe, expect, it } from "@jest/globals";

import { fileSystemModule } from "../../test/contracts/doubles/fileSystemModule";
import { createNativeFileSystem } from "./nativeFileSystem";

function createPhoneWithFile(system: "ios" | "android") {
  simulatePhone(system);
  const fileSystem = createNativeFileSystem();
  const uri = fileSystem.joinPath(fileSystem.dataDirectory, "file");
  fileSystem.createFile(uri);
  return { fileSystem, uri };
}

describe("nativeFileSystem", () => {
  it("excludes the data and output directories from iOS backups", () => {
    const { fileSystem } = createPhoneWithFile("ios");

    expect(fileStorageModule.excludeFromBackup.mock.calls).toEqual([
      [fileSystem.dataDirectory],
      [fileSystem.outputDirectory],
    ]);
  });

  it("never hashes on the shared asynchronous queue of iOS", async () => {
    const { fileSystem, uri } = createPhoneWithFile("ios");

    await fileSystem.hashFile(uri);

    expect(fileSystemModule.digestCount).toBe(0);
  });

  it.each([-1, NaN, 0.5, Infinity])("rejects the offset %p before it reaches native code", async (offset) => {
    const { fileSystem, uri } = createPhoneWithFile("ios");
    const handle = fileSystem.openFile(uri, "write");

    await expect(handle.write(offset, Uint8Array.of(1))).rejects.toThrow(RangeError);
    handle.close();
  });

  it.each(["", ".", "..", "../a", "a/b", "a\0"])("throws for the path segment %j", (segment) => {
    const { fileSystem } = createPhoneWithFile("android");

    expect(() => fileSystem.joinPath(fileSystem.outputDirectory, segment)).toThrow("not a single file name");
  });

  it("lists a document tree by display name", () => {
    const { fileSystem } = createPhoneWithFile("android");
    const tree = "content://com.android.providers.downloads.documents/tree/msd%3A1";
    const entries = [{ name: "Report.pdf", uri: `${tree}/document/msf%3A2`, isDirectory: false }];
    fileStorageModule.listDocuments.mockReturnValueOnce(entries);

    expect(fileSystem.listDirectory(tree)).toEqual(entries);
  });
});
