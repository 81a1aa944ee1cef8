import type { FileUri } from "./fileSystem";

/** The system's photo library, with add-only access. */
export interface Gallery {
  /** Shows the system prompt if the user has not answered it yet. Resolves to false if adding is denied. */
  requestPermission(): Promise<boolean>;
  /**
   * Copies a photo or video into the library unchanged; `uri` stays. Its extension determines the type.
   * Never prompts. Rejects without the permission, and for a format that the library does not take.
   */
  addFile(uri: FileUri): Promise<void>;
}
