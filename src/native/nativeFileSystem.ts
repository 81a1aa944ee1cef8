import { Directory, File, FileMode, Paths } from "expo-file-system";
import { Platform } from "react-native";

import { FileStorage } from "../../modules/file-storage";
import type { DirectoryEntry, FileHandle, FileInfo, FileSystem, FileUri } from "../platform/fileSystem";

function isContentUri(uri: FileUri): boolean {
  return uri.startsWith("content://");
}

function removeTrailingSlash(uri: FileUri): FileUri {
  return uri.replace(/\/$/, "");
}

/** `Paths.join` leaves characters such as `[` and `|` unescaped, and Android's URI parser rejects them. */
function joinPath(directory: FileUri, ...segments: string[]): FileUri {
  const invalidIndex = segments.findIndex((segment) => /^\.{0,2}$|[/\0]/.test(segment));
  if (invalidIndex >= 0) throw new Error(`segments[${invalidIndex}] is not a single file name`);
  return [removeTrailingSlash(directory), ...segments.map(encodeURIComponent)].join("/");
}

function findEntry(uri: FileUri): File | Directory | null {
  const file = new File(uri);
  if (file.exists) return file;
  const directory = new Directory(uri);
  return directory.exists ? directory : null;
}

function getFileInfo(uri: FileUri): FileInfo | null {
  const file = new File(uri);
  // A document provider reports an unknown modification time as 0.
  return file.exists ? { sizeBytes: file.size, modifiedAt: file.lastModified || null } : null;
}

function listDirectory(uri: FileUri): DirectoryEntry[] {
  if (isContentUri(uri)) return FileStorage.listDocuments(uri);
  const directory = new Directory(uri);
  // Android lists a missing directory as empty.
  if (!directory.exists) throw new Error("listDirectory uri is not a directory");
  return directory.list().map((entry) => ({
    name: entry.name,
    uri: removeTrailingSlash(entry.uri),
    isDirectory: entry instanceof Directory,
  }));
}

function createDirectory(uri: FileUri): void {
  new Directory(uri).create({ intermediates: true, idempotent: true });
}

function createFile(uri: FileUri): void {
  const file = new File(uri);
  file.create();
  // iOS ignores a failure to create the file.
  if (!file.exists) throw new Error("createFile did not create uri");
}

function openFile(uri: FileUri, mode: "read" | "write"): FileHandle {
  const file = new File(uri);
  // Android would create a missing file.
  if (mode === "write" && !file.exists) throw new Error("openFile uri is not a file");
  const handle = file.open(mode === "read" ? FileMode.ReadOnly : FileMode.ReadWrite);

  function setOffset(offset: number): void {
    // A negative or NaN offset crashes iOS.
    if (!Number.isSafeInteger(offset) || offset < 0) throw new RangeError(`offset ${offset} is invalid`);
    handle.offset = offset;
  }

  return {
    async read(offset, length) {
      setOffset(offset);
      return handle.readBytes(length);
    },
    async write(offset, bytes) {
      setOffset(offset);
      await handle.writeBytes(bytes);
    },
    close: () => handle.close(),
  };
}

/** On iOS, `digest` would occupy the serial queue that reads, writes and other Expo modules wait on. */
async function hashFile(uri: FileUri): Promise<string> {
  return Platform.OS === "ios" ? FileStorage.hashFile(uri) : new File(uri).digest("SHA-256");
}

function createPrivateDirectory(name: string): FileUri {
  const uri = joinPath(Paths.document.uri, name);
  createDirectory(uri);
  // On Android, allowBackup and the data extraction rules exclude the whole app.
  if (Platform.OS === "ios") FileStorage.excludeFromBackup(uri);
  return uri;
}

export function createNativeFileSystem(): FileSystem {
  return {
    dataDirectory: createPrivateDirectory("data"),
    outputDirectory: createPrivateDirectory("received"),
    cacheDirectory: removeTrailingSlash(Paths.cache.uri),
    joinPath,
    exists: (uri) => findEntry(uri) !== null,
    getFileInfo,
    listDirectory,
    createDirectory,
    createFile,
    openFile,
    moveFile: (source, destination) => new File(source).moveSync(new File(destination)),
    copyFile: async (source, destination) => new File(source).copy(new File(destination)),
    delete: (uri) => findEntry(uri)?.delete(),
    hashFile,
    getFreeBytes: () => Paths.availableDiskSpace,
  };
}
