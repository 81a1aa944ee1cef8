import { createTestDirectory, simulatePhone } from "./doubles/nativeModules";

import { beforeEach, describe, expect, it } from "@jest/globals";

import { createNodeFileSystem } from "../../dev/peer/adapters/nodeFileSystem";
import { createMemoryFileSystem } from "../../dev/preview/adapters/memoryFileSystem";
import { createNativeFileSystem } from "../../src/native/nativeFileSystem";
import type { FileSystem } from "../../src/platform/fileSystem";
import { createLoopbackAddress } from "../support/loopbackAddress";

const ADAPTERS = {
  Node: () =>
    createNodeFileSystem({
      dataDirectory: createTestDirectory(),
      outputDirectory: createTestDirectory(),
      cacheDirectory: createTestDirectory(),
    }),
  preview() {
    Object.assign(globalThis, { location: { origin: "http://localhost" } });
    return createMemoryFileSystem(createLoopbackAddress());
  },
  iOS() {
    simulatePhone("ios");
    return createNativeFileSystem();
  },
  Android() {
    simulatePhone("android");
    return createNativeFileSystem();
  },
};

describe.each(Object.entries(ADAPTERS))("FileSystem contract: %s", (_name, createFileSystem) => {
  let fileSystem: FileSystem;

  beforeEach(() => {
    fileSystem = createFileSystem();
  });

  const getUri = (...segments: string[]) => fileSystem.joinPath(fileSystem.dataDirectory, ...segments);

  async function writeText(uri: string, text: string, offset = 0) {
    const handle = fileSystem.openFile(uri, "write");
    await handle.write(offset, new TextEncoder().encode(text));
    handle.close();
  }

  async function createTextFile(name: string, text: string) {
    fileSystem.createFile(getUri(name));
    await writeText(getUri(name), text);
    return getUri(name);
  }

  async function readText(uri: string, offset = 0, length = 100) {
    const handle = fileSystem.openFile(uri, "read");
    const bytes = await handle.read(offset, length);
    handle.close();
    return Buffer.from(bytes).toString();
  }

  it("starts with its three directories", () => {
    const { dataDirectory, outputDirectory, cacheDirectory } = fileSystem;

    expect([dataDirectory, outputDirectory, cacheDirectory].map(fileSystem.exists)).toEqual([
      true,
      true,
      true,
    ]);
  });

  it.each([
    [2, 3, "cde"],
    [4, 10, "ef"],
    [6, 10, ""],
  ])("reads at offset %i with length %i", async (offset, length, expectedText) => {
    const uri = await createTextFile("a", "abcdef");

    expect(await readText(uri, offset, length)).toBe(expectedText);
  });

  it("writes at an offset without truncating", async () => {
    const uri = await createTextFile("a", "abcdef");

    await writeText(uri, "XY", 1);

    expect(await readText(uri)).toBe("aXYdef");
  });

  it.each(["100% a#b?.txt", "%41.txt", "[1]|^{x}.txt", "ñ🙂.png", "a+b&c;d'.txt"])(
    "treats the segment %s as a literal name",
    async (name) => {
      const uri = await createTextFile(name, "text");

      expect(fileSystem.listDirectory(fileSystem.dataDirectory)).toEqual([{ name, uri, isDirectory: false }]);
    },
  );

  it("lists a subdirectory without its contents", () => {
    fileSystem.createDirectory(getUri("a", "b"));

    expect(fileSystem.listDirectory(fileSystem.dataDirectory)).toEqual([
      { name: "a", uri: getUri("a"), isDirectory: true },
    ]);
  });

  it("throws when listing a missing directory", () => {
    expect(() => fileSystem.listDirectory(getUri("missing"))).toThrow();
  });

  it("reports a file's size and modification time", async () => {
    const uri = await createTextFile("a", "abc");

    expect(fileSystem.getFileInfo(uri)).toEqual({ sizeBytes: 3, modifiedAt: expect.any(Number) });
  });

  it("has no file info for a directory or a missing file", () => {
    expect([fileSystem.dataDirectory, getUri("missing")].map(fileSystem.getFileInfo)).toEqual([null, null]);
  });

  it("keeps the contents when a directory is created again", async () => {
    const uri = await createTextFile("a", "abc");

    fileSystem.createDirectory(fileSystem.dataDirectory);

    expect(await readText(uri)).toBe("abc");
  });

  it("throws when a directory would replace a file", async () => {
    const uri = await createTextFile("a", "abc");

    expect(() => fileSystem.createDirectory(uri)).toThrow();
  });

  it("throws when creating a file that exists", async () => {
    const uri = await createTextFile("a", "abc");

    expect(() => fileSystem.createFile(uri)).toThrow();
    expect(await readText(uri)).toBe("abc");
  });

  it("throws when creating a file in a missing directory", () => {
    expect(() => fileSystem.createFile(getUri("missing", "a"))).toThrow();
  });

  it.each(["read", "write"] as const)("throws when opening a missing file to %s", (mode) => {
    expect(() => fileSystem.openFile(getUri("missing"), mode)).toThrow();
  });

  it("moves a file to the output directory", async () => {
    const source = await createTextFile("a", "abc");
    const destination = fileSystem.joinPath(fileSystem.outputDirectory, "b");

    fileSystem.moveFile(source, destination);

    expect([fileSystem.exists(source), await readText(destination)]).toEqual([false, "abc"]);
  });

  it("copies a file", async () => {
    const source = await createTextFile("a", "abc");

    await fileSystem.copyFile(source, getUri("b"));

    expect([await readText(source), await readText(getUri("b"))]).toEqual(["abc", "abc"]);
  });

  it("never overwrites the destination of a move", async () => {
    const [source, destination] = [await createTextFile("a", "new"), await createTextFile("b", "old")];

    expect(() => fileSystem.moveFile(source, destination)).toThrow();
    expect([await readText(source), await readText(destination)]).toEqual(["new", "old"]);
  });

  it("never overwrites the destination of a copy", async () => {
    const [source, destination] = [await createTextFile("a", "new"), await createTextFile("b", "old")];

    await expect(fileSystem.copyFile(source, destination)).rejects.toBeDefined();
    expect(await readText(destination)).toBe("old");
  });

  it("deletes a directory tree but not a sibling with the same prefix", async () => {
    fileSystem.createDirectory(getUri("a", "b"));
    fileSystem.createFile(getUri("a", "b", "c"));
    await createTextFile("ab", "abc");

    fileSystem.delete(getUri("a"));

    expect(fileSystem.listDirectory(fileSystem.dataDirectory).map((entry) => entry.name)).toEqual(["ab"]);
  });

  it("succeeds in deleting a missing file", () => {
    expect(() => fileSystem.delete(getUri("missing"))).not.toThrow();
  });

  it("hashes the FIPS 180-2 test vector", async () => {
    const uri = await createTextFile("a", "abc");

    expect(await fileSystem.hashFile(uri)).toBe(
      "ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad",
    );
  });

  it("rejects hashing a missing file", async () => {
    await expect(fileSystem.hashFile(getUri("missing"))).rejects.toBeDefined();
  });

  it("reports free space", () => {
    expect(fileSystem.getFreeBytes()).toBeGreaterThan(0);
  });
});
