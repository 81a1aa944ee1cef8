import type { Subscribe } from "../common/emitter";
import type { ReadableStore } from "../common/store";
import type { FileUri } from "../platform/fileSystem";
import type { ConnectResult } from "../sessions/sessionTypes";
import type { Preference } from "../storage/preferences";

export type Direction = "out" | "in";

/** A file that the user picked. */
export interface SourceFile {
  uri: FileUri;
  name: string;
  /** Derived from `name` if absent. */
  mimeType?: string | null;
  /** Read from the file if absent. Omit it unless it is exact: another size fails as `sourceChanged`. */
  sizeBytes?: number | null;
  /** The directories that the receiver creates above the file, outermost first. */
  directoryPath?: readonly string[];
  /** True for a copy that the service takes over: it moves it at once, and deletes it once no transfer needs it. */
  isTemporary?: boolean;
}

export type SelectionFailure = "empty" | "tooManyFiles" | "pathTooDeep" | "unreadable";

/** Thrown before anything is sent. Temporary sources stay, so that the caller can offer them again. */
export class SelectionError extends Error {
  readonly failure: SelectionFailure;

  constructor(failure: SelectionFailure, cause?: unknown) {
    super(`Selection is invalid: ${failure}`, { cause });
    this.failure = failure;
  }
}

export type TransferState =
  /** Outgoing only: the source is being hashed. */
  | "preparing"
  /** Outgoing only: offered, and not yet accepted. */
  | "waiting"
  | "queued"
  | "transferring"
  | "verifying"
  | "done"
  | "failed"
  | "cancelled";

/** Why a transfer is `failed`, or (the last three) `cancelled`. */
export type StopReason =
  /** The session closed or an app stopped. Retry resumes. */
  | "connectionLost"
  | "integrityFailed"
  /** On the receiver. Both sides report it. */
  | "notEnoughStorage"
  /** The receiver could not write the file for another reason. */
  | "writeFailed"
  /** The source is gone or its grant has expired. The sender can call `replaceSource`. */
  | "sourceMissing"
  | "sourceChanged"
  /** The other device does not know this transfer any more, or it exceeds what was accepted. */
  | "refused"
  | "declined"
  | "cancelledLocally"
  | "cancelledByPeer";

export interface Progress {
  transferredBytes: number;
  totalBytes: number;
  /** Smoothed over a few seconds. Null unless bytes are moving. */
  bytesPerSecond: number | null;
  remainingMs: number | null;
}

/** One file of a batch. */
export interface Transfer extends Progress {
  id: string;
  batchId: string;
  peerId: string;
  direction: Direction;
  /** For a received file, the name under which it was saved. */
  name: string;
  directoryPath: readonly string[];
  mimeType: string;
  /** Null until the sender has hashed the source. */
  sha256: string | null;
  state: TransferState;
  /** Non-null exactly when `state` is `failed` or `cancelled`. */
  stopReason: StopReason | null;
  /** False for a receiver after the sender has cancelled: only the sender can undo that. */
  canRetry: boolean;
  /** Incoming: the verified file while `location` is "app". Outgoing: the source, unless it was deleted. */
  uri: FileUri | null;
  /** Where a received file is now. Null unless it is incoming and `done`. */
  location: "app" | "gallery" | "deleted" | null;
  completedAt: number | null;
}

/** What both users see of a selection before its files are listed. */
export interface SelectionSummary {
  fileCount: number;
  totalBytes: number;
  /** The names of the first three files. */
  firstNames: readonly string[];
  /** Set if every file is inside one top-level directory. */
  directoryName: string | null;
  /** True if every file is a photo or a video. */
  isAllMedia: boolean;
}

/** One selection, sent to or received from one peer. Cancelled files count as no progress. */
export interface Batch extends SelectionSummary, Progress {
  id: string;
  peerId: string;
  direction: Direction;
  createdAt: number;
  /** Once stopped: `failed` if any file failed, `cancelled` if any was cancelled, and otherwise `done`. */
  state: TransferState;
  stopReason: StopReason | null;
  canRetry: boolean;
  doneCount: number;
  failedCount: number;
  cancelledCount: number;
}

/** An incoming batch that waits for the user's answer. It leaves when cancelled or when its session closes. */
export interface Offer extends SelectionSummary {
  id: string;
  peerId: string;
}

export type WaitTarget =
  /** Whichever session proves this fingerprint, whoever dials, and however much later. */
  | { fingerprint: string }
  /** The result of `sessions.connect`, called just before. After a timeout it waits for the device that answered. */
  | { connection: Promise<ConnectResult> };

/** A selection that is sent when a session opens. Kept in memory only. */
export interface WaitingSelection extends SelectionSummary {
  id: string;
  /** Null while a connection by address has not proved a key. */
  fingerprint: string | null;
}

/** Running batches, and those that a drop interrupted. Chat attachments count only in `isBusy`. */
export interface TransferActivity extends Progress {
  /** True while any batch or attachment is running. */
  isBusy: boolean;
  /** Files that are not finished yet in running batches. */
  sendingCount: number;
  receivingCount: number;
  offerCount: number;
  /** Batches that `retryInterrupted` would resume. */
  interruptedCount: number;
}

export interface ReceivedFile {
  /** The id of its `Transfer`. */
  id: string;
  batchId: string;
  peerId: string;
  name: string;
  directoryPath: readonly string[];
  mimeType: string;
  sizeBytes: number;
  sha256: string;
  uri: FileUri;
  receivedAt: number;
}

export type ReceivedFileSort = "newest" | "name" | "largest";

export interface ReceivedFileQuery {
  /** Matches part of a name or a directory, whatever its case or width. */
  search?: string;
  sort?: ReceivedFileSort;
  batchId?: string;
}

export interface AttachmentKey {
  peerId: string;
  /** Matches /^[0-9A-Za-z-]{1,48}$/, as a UUID does. */
  attachmentId: string;
}

export interface AttachmentResult extends AttachmentKey {
  direction: Direction;
  /** Null if the receiver has verified the file and moved it to its destination. */
  stopReason: StopReason | null;
}

/** Transfers of chat ciphertext. They need no prompt and appear in no batch list. */
export interface AttachmentTransfers {
  /**
   * Starts or resumes, also after a restart, and does nothing while it is running. Without a session it
   * settles as `connectionLost`. Send the `msg` first: an unregistered id settles as `refused`.
   */
  send(attachment: AttachmentKey & { uri: FileUri }): void;
  /**
   * Allows the peer to send exactly `sizeBytes` under this id. Kept in memory only, so call it for every `msg`
   * that names the attachment, resent ones too. If `destination` exists, the transfer counts as verified.
   */
  expect(attachment: AttachmentKey & { sizeBytes: number; destination: FileUri }): void;
  /** Stops the transfer and removes its record, with its registration and partial file. Never deletes `uri`. */
  cancel(attachment: AttachmentKey & { direction: Direction }): void;
  /** Null unless the transfer is running. */
  getProgress(attachment: AttachmentKey & { direction: Direction }): ReadableStore<Progress | null>;
  /** Emitted each time that a transfer stops running, on both sides. */
  onSettled: Subscribe<AttachmentResult>;
}

/**
 * Stores publish at most four times a second, and only if their own value changed. A `get…` method may be
 * called during rendering: the same arguments return the same store.
 */
export interface TransferService {
  /**
   * Starts one batch for each peer and returns their ids. A peer without a session gets a failed batch that
   * Retry connects. Throws a `SelectionError`.
   */
  send(peerIds: readonly string[], files: readonly SourceFile[]): string[];
  /** Sends at once if the target is connected. Throws a `SelectionError`. */
  sendWhenConnected(target: WaitTarget, files: readonly SourceFile[]): void;
  /** A selection leaves when it is sent or discarded, or when its `connection` is declined or cancelled. */
  readonly waitingSelections: ReadableStore<readonly WaitingSelection[]>;
  discardWaitingSelection(selectionId: string): void;
  /** Lists every file below `uri`, with `name` as the top-level directory. Rejects with a `SelectionError`. */
  listDirectory(directory: { uri: FileUri; name: string }): Promise<SourceFile[]>;

  /** In order of arrival. An offer that does not fit is not listed: its batch fails as `notEnoughStorage`. */
  readonly offers: ReadableStore<readonly Offer[]>;
  /** `shouldAcceptAll` also accepts every later offer of this session, and applies only to a saved device. */
  acceptOffer(offerId: string, options?: { shouldAcceptAll?: boolean }): void;
  declineOffer(offerId: string): void;
  /** Read when a batch of only media is accepted. Ask for the gallery permission before setting it. */
  readonly shouldSaveToGallery: Preference<boolean>;

  /** Newest first. */
  getBatchIds(peerId: string): ReadableStore<readonly string[]>;
  /** Null after the batch has been removed. */
  getBatch(batchId: string): ReadableStore<Batch | null>;
  /** In sending order. An incoming list grows as the sender announces files. */
  getTransferIds(batchId: string): ReadableStore<readonly string[]>;
  /** Null after removal, and for an incoming file that the sender skipped: render nothing. */
  getTransfer(transferId: string): ReadableStore<Transfer | null>;
  /** Emitted each time that a batch stops running, and when an offer is refused for lack of space. */
  onBatchSettled: Subscribe<Batch>;

  cancelTransfer(transferId: string): void;
  cancelBatch(batchId: string): void;
  /** Connects first if needed; the connection sheets show that. Resolves to false if no session opened. */
  retryTransfer(transferId: string): Promise<boolean>;
  /** Retries the failed files or, if none failed, the cancelled ones. */
  retryBatch(batchId: string): Promise<boolean>;
  /** Retries every batch with this peer, in both directions, that stopped as `connectionLost`. */
  retryInterrupted(peerId: string): Promise<boolean>;
  /** Retries with a newly picked file, resuming if its content is the same. Throws a `SelectionError`. */
  replaceSource(transferId: string, file: SourceFile): Promise<boolean>;
  /** Cancels the batch and takes it off the list. Its received files stay. */
  removeBatch(batchId: string): void;

  readonly activity: ReadableStore<TransferActivity>;
  getPeerActivity(peerId: string): ReadableStore<TransferActivity>;

  /** The received files that the app holds. Query again when it changes. */
  readonly storageUsage: ReadableStore<{ fileCount: number; totalBytes: number }>;
  /** Yields to the event loop while it decrypts records. */
  findReceivedFiles(query?: ReceivedFileQuery): Promise<ReceivedFile[]>;
  /** Rejects after trying every file if one could not be deleted. */
  deleteReceivedFiles(transferIds: readonly string[]): Promise<void>;

  readonly attachments: AttachmentTransfers;

  /** Call it after `sessions.stop` and before the database closes. */
  dispose(): void;
}
