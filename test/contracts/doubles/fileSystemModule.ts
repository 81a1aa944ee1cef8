import { createHash } from "node:crypto";
import fs from "node:fs";
import path from "node:path";
import { fileURLToPath } from "node:url";

import { Platform } from "react-native";

const isAndroid = () => Platform.OS === "android";

function convertUriToPath(uri: string) {
  // java.net.URI rejects these characters, which WHATWG URLs leave unescaped.
  if (isAndroid() && /[[\]|^ ]/.test(uri)) throw new Error(`Illegal character in path: ${uri}`);
  return path.resolve(fileURLToPath(uri));
}

function convertPathToUri(filePath: string) {
  return `file://${filePath.split("/").map(encodeURIComponent).join("/")}`;
}

function readStats(filePath: string) {
  return fs.existsSync(filePath) ? fs.statSync(filePath) : null;
}

export function hashFile(uri: string) {
  return createHash("sha256")
    .update(fs.readFileSync(convertUriToPath(uri)))
    .digest("hex");
}

class FileSystemFileHandle {
  private position = 0;
  private readonly descriptor: number;

  constructor(filePath: string, mode: string) {
    // RandomAccessFile creates a missing file.
    const writeFlags = fs.constants.O_RDWR | (isAndroid() ? fs.constants.O_CREAT : 0);
    this.descriptor = fs.openSync(filePath, mode === "r" ? "r" : writeFlags);
  }

  set offset(offset: number) {
    if (!(offset >= 0)) fileSystemModule.crashes.push(`offset ${offset} is not a UInt64`);
    this.position = offset;
  }

  async readBytes(length: number) {
    const bytes = new Uint8Array(length);
    return bytes.slice(0, fs.readSync(this.descriptor, bytes, 0, length, this.position));
  }

  async writeBytes(bytes: Uint8Array) {
    fs.writeSync(this.descriptor, bytes, 0, bytes.length, this.position);
  }

  close() {
    fs.closeSync(this.descriptor);
  }
}

class FileSystemPath {
  readonly path: string;

  constructor(uri: string) {
    this.path = convertUriToPath(uri);
  }

  validatePath() {}

  delete() {
    fs.rmSync(this.path, { recursive: true });
  }
}

class FileSystemFile extends FileSystemPath {
  get uri() {
    return convertPathToUri(this.path);
  }

  get exists() {
    return readStats(this.path)?.isFile() ?? false;
  }

  get size() {
    return readStats(this.path)?.size ?? 0;
  }

  get lastModified() {
    return Math.floor(fs.statSync(this.path).mtimeMs);
  }

  create() {
    // iOS ignores the result of FileManager.createFile.
    if (!isAndroid() && !fs.existsSync(path.dirname(this.path))) return;
    fs.writeFileSync(this.path, "", { flag: "wx" });
  }

  writeSync(content: Uint8Array) {
    fs.writeFileSync(this.path, content);
  }

  open(mode: string) {
    return new FileSystemFileHandle(this.path, mode);
  }

  moveSync(destination: FileSystemFile) {
    if (fs.existsSync(destination.path)) throw new Error("Destination already exists");
    fs.renameSync(this.path, destination.path);
  }

  async copy(destination: FileSystemFile) {
    fs.copyFileSync(this.path, destination.path, fs.constants.COPYFILE_EXCL);
  }

  async digest(algorithm: string) {
    if (algorithm !== "SHA-256") throw new Error(`Unsupported digest algorithm: ${algorithm}`);
    fileSystemModule.digestCount += 1;
    return hashFile(this.uri);
  }
}

class FileSystemDirectory extends FileSystemPath {
  get uri() {
    return `${convertPathToUri(this.path)}/`;
  }

  get exists() {
    return readStats(this.path)?.isDirectory() ?? false;
  }

  create({ intermediates = false, idempotent = false } = {}) {
    if (this.exists && !idempotent) throw new Error("The directory already exists");
    if (!this.exists) fs.mkdirSync(this.path, { recursive: intermediates });
  }

  listAsRecords() {
    if (isAndroid() && !this.exists) return [];
    return fs.readdirSync(this.path, { withFileTypes: true }).map((entry) => ({
      isDirectory: entry.isDirectory(),
      uri: convertPathToUri(path.join(this.path, entry.name)) + (entry.isDirectory() ? "/" : ""),
    }));
  }
}

/** The native module of expo-file-system on node:fs, for the current `Platform.OS`. */
export const fileSystemModule = {
  crashes: [] as string[],
  digestCount: 0,
  setContainerDirectory(directory: string) {
    for (const name of ["Documents", "Caches"]) fs.mkdirSync(path.join(directory, name));
    fileSystemModule.documentDirectory = `${convertPathToUri(directory)}/Documents/`;
    fileSystemModule.cacheDirectory = `${convertPathToUri(directory)}/Caches/`;
  },

  documentDirectory: "",
  cacheDirectory: "",
  availableDiskSpace: 32e9,
  FileSystemFile,
  FileSystemDirectory,
};
