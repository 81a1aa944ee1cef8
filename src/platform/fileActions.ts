import type { FileUri } from "./fileSystem";

export interface ExportedFile {
  uri: FileUri;
  /** The directories to create below the chosen one, outermost first. Each is a legal file name. */
  directoryNames: readonly string[];
  name: string;
}

export interface SaveOptions {
  signal: AbortSignal;
  /** Called once the directory is chosen, and after each write. `savedCount` counts complete files. */
  onProgress(progress: { savedCount: number; savedBytes: number }): void;
}

/** Exports the app's own files to the user's other apps and storage. */
export interface FileActions {
  /** Shows the file in a viewer, or the share sheet if no app can show it. */
  open(uri: FileUri): Promise<void>;
  share(uri: FileUri): Promise<void>;
  /**
   * Asks for a directory and copies `files` into it, numbering any name that is taken. Resolves to false if
   * the user chooses none. On a failure or an abort it rejects, and leaves no incomplete file.
   */
  saveToDirectory(files: readonly ExportedFile[], options: SaveOptions): Promise<boolean>;
}
