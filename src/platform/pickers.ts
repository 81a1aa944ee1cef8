import type { FileUri } from "./fileSystem";

export interface PickedFile {
  uri: FileUri;
  /** As the source gave it: not sanitised. */
  name: string;
  mimeType: string | null;
  /** True if `uri` is a copy made for this app, which the caller deletes after use. */
  isTemporary: boolean;
}

export interface PickedDirectory {
  uri: FileUri;
  name: string;
}

/** The system's pickers. None needs a permission. Cancelling resolves to an empty array or null. */
export interface Pickers {
  pickDocuments(): Promise<PickedFile[]>;
  /** Photos and videos in their original format and quality. */
  pickOriginalMedia(): Promise<PickedFile[]>;
  pickDirectory(): Promise<PickedDirectory | null>;
}
