import { bytesToHex } from "@noble/hashes/utils.js";

import type { DirectoryEntry, FileHandle, FileSystem, FileUri } from "../../../src/platform/fileSystem";

interface MemoryFile {
  blob: Blob;
  modifiedAt: number;
}

export interface MemoryFileSystem extends FileSystem {
  freeBytes: number;
  /** Stores `blob` in a new cache directory, as a picker or a recorder would. */
  importBlob(name: string, blob: Blob): FileUri;
}

const DIRECTORY = "directory";

/** The files and directories of every device in this tab. */
const entries = new Map<FileUri, MemoryFile | typeof DIRECTORY>();

function getFile(uri: FileUri): MemoryFile {
  const entry = entries.get(uri);
  if (!entry || entry === DIRECTORY) throw new Error(`uri ${uri} is not a file`);
  return entry;
}

export function getBlob(uri: FileUri): Blob {
  return getFile(uri).blob;
}

function getParentUri(uri: FileUri): FileUri {
  return uri.slice(0, uri.lastIndexOf("/"));
}

function joinPath(directory: FileUri, ...segments: string[]): FileUri {
  return [directory, ...segments.map(encodeURIComponent)].join("/");
}

function createDirectory(uri: FileUri): void {
  for (let directory = uri; directory.includes("/"); directory = getParentUri(directory)) {
    if ((entries.get(directory) ?? DIRECTORY) !== DIRECTORY) throw new Error(`uri ${directory} is a file`);
    entries.set(directory, DIRECTORY);
  }
}

function listDirectory(directory: FileUri): DirectoryEntry[] {
  if (entries.get(directory) !== DIRECTORY) throw new Error(`uri ${directory} is not a directory`);
  return [...entries]
    .filter(([uri]) => getParentUri(uri) === directory)
    .map(([uri, entry]) => ({
      uri,
      name: decodeURIComponent(uri.slice(directory.length + 1)),
      isDirectory: entry === DIRECTORY,
    }));
}

function addFile(uri: FileUri, blob: Blob): void {
  if (entries.has(uri)) throw new Error(`uri ${uri} already exists`);
  if (entries.get(getParentUri(uri)) !== DIRECTORY) throw new Error(`uri ${uri} has no parent directory`);
  entries.set(uri, { blob, modifiedAt: Date.now() });
}

function openFile(uri: FileUri): FileHandle {
  const file = getFile(uri);
  return {
    read: async (offset, length) =>
      new Uint8Array(await file.blob.slice(offset, offset + length).arrayBuffer()),
    async write(offset, bytes) {
      file.blob = new Blob([
        file.blob.slice(0, offset),
        bytes.slice(),
        file.blob.slice(offset + bytes.length),
      ]);
      file.modifiedAt = Date.now();
    },
    close() {},
  };
}

/** Each URI is also a URL that `fileServer.js` serves, so image and video views load it as on a phone. */
export function createMemoryFileSystem(address: string): MemoryFileSystem {
  const rootDirectory = `${location.origin}/device-files/${address}`;
  const directories = {
    dataDirectory: `${rootDirectory}/data`,
    outputDirectory: `${rootDirectory}/received`,
    cacheDirectory: `${rootDirectory}/cache`,
  };
  Object.values(directories).forEach(createDirectory);

  const fileSystem: MemoryFileSystem = {
    ...directories,
    freeBytes: 32e9,
    importBlob(name, blob) {
      const uri = joinPath(directories.cacheDirectory, crypto.randomUUID(), name);
      createDirectory(getParentUri(uri));
      addFile(uri, blob);
      return uri;
    },
    joinPath,
    exists: (uri) => entries.has(uri),
    getFileInfo(uri) {
      const entry = entries.get(uri);
      return entry && entry !== DIRECTORY
        ? { sizeBytes: entry.blob.size, modifiedAt: entry.modifiedAt }
        : null;
    },
    listDirectory,
    createDirectory,
    createFile: (uri) => addFile(uri, new Blob()),
    openFile,
    moveFile(source, destination) {
      addFile(destination, getBlob(source));
      entries.delete(source);
    },
    copyFile: async (source, destination) => addFile(destination, getBlob(source)),
    delete(deletedUri) {
      for (const uri of entries.keys()) {
        if (uri === deletedUri || uri.startsWith(`${deletedUri}/`)) entries.delete(uri);
      }
    },
    hashFile: async (uri) =>
      bytesToHex(new Uint8Array(await crypto.subtle.digest("SHA-256", await getBlob(uri).arrayBuffer()))),
    getFreeBytes: () => fileSystem.freeBytes,
  };
  return fileSystem;
}

export function startFileServer(): void {
  navigator.serviceWorker.onmessage = ({ data: uri, ports }: MessageEvent<FileUri>) => {
    const entry = entries.get(uri);
    ports[0]?.postMessage(entry && entry !== DIRECTORY ? entry.blob : null);
  };
  void navigator.serviceWorker.register("/fileServer.js");
}
