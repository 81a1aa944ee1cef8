import type { FileUri } from "./fileSystem";

export interface ExportedFile {
  uri: FileUri;
  /** The directories to create below the chosen one, outermost first. Each is a legal file name. */
  directoryNames: readonly string[];
  name: string;
}

/** Hands the app's own files to the user's other apps and storage. */
export interface FileActions {
  /** Shows the file in a viewer, or the share sheet if no app can show it. */
  open(uri: FileUri): Promise<void>;
  share(uri: FileUri): Promise<void>;
  /**
   * Asks for a directory and copies `files` into it, numbering any name that is taken. Resolves to false if
   * the user cancels. On a failure it rejects, and leaves no incomplete file.
   */
  saveToDirectory(
    files: readonly ExportedFile[],
    onProgress?: (savedCount: number) => void,
  ): Promise<boolean>;
}
