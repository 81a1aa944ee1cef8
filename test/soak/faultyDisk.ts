import type { Database } from "../../src/platform/database";
import type { FileHandle, FileSystem } from "../../src/platform/fileSystem";
import type { ServicePlatform } from "../../src/platform/platform";

const FREE_BYTES = 10_000_000_000;
const WRITING_SQL = /^\s*(INSERT|UPDATE|DELETE)/;

export class DiskFullError extends Error {}

/** Wraps the file system and the database, so that they fail as on a full disk or stop at a chosen write. */
export function createFaultyDisk({ fileSystem, databaseFile }: ServicePlatform) {
  const state = {
    fullUntil: 0,
    /** The disk fills after the free-space check, so only the write reveals it. */
    isFreeSpaceStale: false,
    writesUntilKill: Infinity,
    openHandleCount: 0,
  };
  const isFull = () => performance.now() < state.fullUntil;

  function countWrite() {
    if (--state.writesUntilKill === 0) process.kill(process.pid, "SIGKILL");
  }

  function requireSpace(message: string) {
    countWrite();
    if (isFull()) throw new DiskFullError(message);
  }

  const requireFileSpace = (uri: string) => requireSpace(`ENOSPC: no space left on device, write '${uri}'`);

  function openFile(uri: string, mode: "read" | "write"): FileHandle {
    const handle = fileSystem.openFile(uri, mode);
    state.openHandleCount += 1;
    return {
      read: handle.read,
      async write(offset, bytes) {
        // A full disk or a kill leaves part of the block written.
        const splitIndex = Math.floor(bytes.length / 2);
        await handle.write(offset, bytes.subarray(0, splitIndex));
        requireFileSpace(uri);
        await handle.write(offset + splitIndex, bytes.subarray(splitIndex));
      },
      close() {
        state.openHandleCount -= 1;
        handle.close();
      },
    };
  }

  const faultyFileSystem: FileSystem = {
    ...fileSystem,
    openFile,
    getFreeBytes: () => (isFull() && !state.isFreeSpaceStale ? 0 : FREE_BYTES),
    createDirectory(uri) {
      if (!fileSystem.exists(uri)) requireFileSpace(uri);
      fileSystem.createDirectory(uri);
    },
    createFile(uri) {
      requireFileSpace(uri);
      fileSystem.createFile(uri);
    },
    async copyFile(source, destination) {
      requireFileSpace(destination);
      await fileSystem.copyFile(source, destination);
    },
    moveFile(source, destination) {
      countWrite();
      fileSystem.moveFile(source, destination);
      countWrite();
    },
  };

  async function openDatabase(): Promise<Database> {
    const database = await databaseFile.open();
    return {
      ...database,
      run(sql, parameters) {
        // In WAL mode a DELETE also needs space.
        if (WRITING_SQL.test(sql)) requireSpace("database or disk is full");
        database.run(sql, parameters);
      },
    };
  }

  return {
    state,
    adapters: { fileSystem: faultyFileSystem, databaseFile: { ...databaseFile, open: openDatabase } },
  };
}
