/** An opaque reference: a `file://` or `content://` URI on a phone. Build one only with `joinPath`. */
export type FileUri = string;

export interface FileInfo {
  sizeBytes: number;
  modifiedAt: number | null;
}

export interface DirectoryEntry {
  name: string;
  uri: FileUri;
  isDirectory: boolean;
}

/** Await each call before the next: a phone does not order calls on one handle. */
export interface FileHandle {
  /** Returns fewer than `length` bytes only at the end of the file. */
  read(offset: number, length: number): Promise<Uint8Array>;
  write(offset: number, bytes: Uint8Array): Promise<void>;
  close(): void;
}

/** Every method throws or rejects on an I/O failure. */
export interface FileSystem {
  /** Private, persistent and excluded from backups. */
  readonly dataDirectory: FileUri;
  /** Verified files. On the same volume as `dataDirectory` on a phone. */
  readonly outputDirectory: FileUri;
  /** The system may empty it while the app is not running. */
  readonly cacheDirectory: FileUri;
  /** Each segment is one literal file name; the adapter escapes it. */
  joinPath(directory: FileUri, ...segments: string[]): FileUri;
  /** True for a file or a directory. */
  exists(uri: FileUri): boolean;
  /** Null if `uri` is not a readable file. */
  getFileInfo(uri: FileUri): FileInfo | null;
  listDirectory(uri: FileUri): DirectoryEntry[];
  /** Creates missing parents, and succeeds if the directory exists. */
  createDirectory(uri: FileUri): void;
  /** Creates an empty file, and throws if `uri` exists. */
  createFile(uri: FileUri): void;
  /** The file must exist. Opening for writing does not truncate it. */
  openFile(uri: FileUri, mode: "read" | "write"): FileHandle;
  /** Throws if `destination` exists. */
  moveFile(source: FileUri, destination: FileUri): void;
  /** Rejects if `destination` exists. */
  copyFile(source: FileUri, destination: FileUri): Promise<void>;
  /** Deletes a file or a directory tree, and succeeds if `uri` is absent. */
  delete(uri: FileUri): void;
  /** SHA-256 of the whole file in lowercase hex, computed natively off the JavaScript thread. */
  hashFile(uri: FileUri): Promise<string>;
  getFreeBytes(): number;
}
