import { createHash, hash } from "node:crypto";
import fs from "node:fs";
import path from "node:path";
import { setImmediate } from "node:timers/promises";

import type { FileHandle, FileSystem } from "../../../src/platform/fileSystem";

const HASH_READ_BYTES = 1024 * 1024;
const smallFileBuffer = Buffer.allocUnsafeSlow(HASH_READ_BYTES);

function openFile(filePath: string, mode: "read" | "write"): FileHandle {
  const descriptor = fs.openSync(filePath, mode === "read" ? "r" : "r+");
  return {
    async read(offset, length) {
      const buffer = Buffer.allocUnsafeSlow(length);
      return buffer.subarray(0, fs.readSync(descriptor, buffer, 0, length, offset));
    },
    async write(offset, bytes) {
      for (let writtenBytes = 0; writtenBytes < bytes.length;) {
        writtenBytes += fs.writeSync(descriptor, bytes, writtenBytes, undefined, offset + writtenBytes);
      }
    },
    close: () => fs.closeSync(descriptor),
  };
}

/** Reads the next block on the thread pool while it hashes the current one. */
async function hashLargeFile(filePath: string): Promise<string> {
  const hasher = createHash("sha256");
  const file = await fs.promises.open(filePath);
  try {
    let block = await file.read(Buffer.allocUnsafeSlow(HASH_READ_BYTES));
    let spareBuffer = Buffer.allocUnsafeSlow(HASH_READ_BYTES);
    while (block.bytesRead > 0) {
      const nextBlock = file.read(spareBuffer);
      hasher.update(block.buffer.subarray(0, block.bytesRead));
      spareBuffer = block.buffer;
      block = await nextBlock;
    }
  } finally {
    await file.close();
  }
  return hasher.digest("hex");
}

async function hashFile(filePath: string): Promise<string> {
  // As on a phone, the result arrives in a later task.
  await setImmediate();
  const descriptor = fs.openSync(filePath, "r");
  try {
    const byteCount = fs.readSync(descriptor, smallFileBuffer);
    if (byteCount === smallFileBuffer.length) return await hashLargeFile(filePath);
    return hash("sha256", smallFileBuffer.subarray(0, byteCount));
  } finally {
    fs.closeSync(descriptor);
  }
}

export function createNodeFileSystem(
  directories: Pick<FileSystem, "dataDirectory" | "outputDirectory" | "cacheDirectory">,
): FileSystem {
  for (const directory of Object.values(directories)) fs.mkdirSync(directory, { recursive: true });
  return {
    ...directories,
    joinPath: path.join,
    exists: fs.existsSync,
    getFileInfo(filePath) {
      const stats = fs.statSync(filePath, { throwIfNoEntry: false });
      return stats?.isFile() ? { sizeBytes: stats.size, modifiedAt: stats.mtimeMs } : null;
    },
    listDirectory: (directory) =>
      fs.readdirSync(directory, { withFileTypes: true }).map((entry) => ({
        name: entry.name,
        uri: path.join(directory, entry.name),
        isDirectory: entry.isDirectory(),
      })),
    createDirectory: (directory) => void fs.mkdirSync(directory, { recursive: true }),
    createFile: (filePath) => fs.closeSync(fs.openSync(filePath, "wx")),
    openFile,
    moveFile(source, destination) {
      if (fs.existsSync(destination)) throw new Error("moveFile destination already exists");
      fs.renameSync(source, destination);
    },
    copyFile: (source, destination) => fs.promises.copyFile(source, destination, fs.constants.COPYFILE_EXCL),
    delete: (filePath) => fs.rmSync(filePath, { recursive: true, force: true }),
    hashFile,
    getFreeBytes() {
      const { bavail, bsize } = fs.statfsSync(directories.outputDirectory);
      return bavail * bsize;
    },
  };
}
