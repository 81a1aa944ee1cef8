import type { Subscribe } from "../common/emitter";
import type { PickedFile } from "./pickers";

export interface SharedContent {
  /** Temporary copies, which the caller owns. */
  files: PickedFile[];
  /** Shared text and links. */
  texts: string[];
  /** The number of shared files that could not be read. */
  unreadableCount: number;
}

/** What other apps send with their Share button. The system holds only the newest share. */
export interface IncomingShares {
  /** Emitted when a share arrives while the app is running. A share that launches it emits nothing. */
  onShare: Subscribe<void>;
  hasShare(): boolean;
  /** Removes the waiting share from the system, also when it rejects. Await each call before the next. */
  takeShare(): Promise<SharedContent>;
}
