import { CHUNK_SIZE_BYTES } from "../../common/limits";
import { getErrorCode } from "../../common/logger";
import {
  fileDoneFrame,
  formatTransferId,
  getChunkCount,
  getChunkLength,
  getChunkOffset,
} from "../../protocol/transferFrames";
import type { Session } from "../../sessions/sessionTypes";
import { type FilePlatform } from "../fileErrors";
import { FileHandleQueue } from "../fileHandleQueue";
import type { BatchModel } from "../records/batchModel";
import { FILES_PER_PAGE, getTransferredBytes, type FileRecord } from "../records/transferRecords";
import type { ChunkSource } from "./chunkScheduler";
import type { SourceFailure, Sources } from "./sources";

/** Small files share one `fileDone`, and so one transaction and one `ack` on the receiver. */
const MAX_FILES_PER_FILE_DONE = 2 * FILES_PER_PAGE;
const MAX_BYTES_PER_FILE_DONE = 4 * CHUNK_SIZE_BYTES;

/** Replaced by every `accept`, so that a read in progress can tell that it is stale. */
interface Cursor {
  readonly file: FileRecord;
  nextChunkIndex: number;
  unacknowledgedBytes: number;
}

export interface ChunkSenderOptions {
  platform: FilePlatform;
  sources: Sources;
  session: Session;
  batch: BatchModel;
  onChunkWritten(): void;
  onSourceFailed(file: FileRecord, failure: SourceFailure): void;
}

/** Reads and sends the chunks of one batch's accepted files, then their `fileDone`. */
export class ChunkSender implements ChunkSource {
  readonly isUrgent: boolean;

  private readonly options: ChunkSenderOptions;
  private readonly handles: FileHandleQueue;
  private readonly cursors = new Map<FileRecord, Cursor>();
  /** The cursors that have chunks or a `fileDone` left to send, in sending order. */
  private readonly readyCursors = new Set<Cursor>();
  private unacknowledgedBytes = 0;
  private unwrittenBytes = 0;
  private sentCursors: Cursor[] = [];
  private sentBytes = 0;
  private lastWrite: Promise<void> = Promise.resolve();

  constructor(options: ChunkSenderOptions) {
    this.options = options;
    this.isUrgent = options.batch.record.isAttachment;
    this.handles = new FileHandleQueue(options.platform.logger);
  }

  /** A rewind resets the unacknowledged bytes, but the chunks that wait for the socket still take memory. */
  get bytesInFlight(): number {
    return Math.max(this.unacknowledgedBytes, this.unwrittenBytes);
  }

  /** Starts or rewinds `file` at the receiver's position. */
  seekFile(file: FileRecord, chunksDone: number): void {
    this.deleteCursor(file);
    const cursor = { file, nextChunkIndex: chunksDone, unacknowledgedBytes: 0 };
    this.cursors.set(file, cursor);
    this.readyCursors.add(cursor);
    this.options.batch.queueFile(file, { chunksDone });
  }

  acknowledgeChunks(file: FileRecord, chunksDone: number): void {
    const cursor = this.cursors.get(file);
    if (!cursor || chunksDone <= file.chunksDone || chunksDone > getChunkCount(file.sizeBytes)) return;
    const { batch } = this.options;
    batch.movedBytes += getChunkOffset(file.sizeBytes, chunksDone) - getTransferredBytes(file);
    batch.updateFile(file, { chunksDone });
    // After a needless rewind the receiver is ahead of the cursor.
    this.moveCursor(cursor, Math.max(cursor.nextChunkIndex, chunksDone));
  }

  removeFile(file: FileRecord): void {
    // The group may have been waiting for this file.
    if (this.deleteCursor(file)) this.sendFileDone();
  }

  close(): void {
    this.cursors.clear();
    this.readyCursors.clear();
    void this.handles.closeHandle();
  }

  hasChunk(): boolean {
    return this.readyCursors.size > 0;
  }

  async sendChunk(): Promise<void> {
    const [cursor] = this.readyCursors;
    if (!cursor) return;
    const { batch, session, sources, onChunkWritten, onSourceFailed } = this.options;
    const { file, nextChunkIndex: chunkIndex } = cursor;
    const chunkCount = getChunkCount(file.sizeBytes);

    if (chunkIndex < chunkCount) {
      const bytes = await this.readChunk(file, chunkIndex);
      if (!this.readyCursors.has(cursor) || cursor.nextChunkIndex !== chunkIndex) return;
      if (!bytes) return onSourceFailed(file, sources.detectChange(file) ?? "sourceMissing");
      if (file.state !== "transferring") batch.updateFile(file, { state: "transferring" });
      this.moveCursor(cursor, chunkIndex + 1);
      const transferId = formatTransferId(batch.record.wireId, file.index);
      this.unwrittenBytes += bytes.length;
      this.lastWrite = session.sendChunk(transferId, chunkIndex, bytes).then(() => {
        this.unwrittenBytes -= bytes.length;
        onChunkWritten();
      });
    }
    if (cursor.nextChunkIndex === chunkCount) this.finishCursor(cursor);
  }

  /** Resolves to null if the source cannot supply the whole chunk. */
  private async readChunk(file: FileRecord, chunkIndex: number): Promise<Uint8Array | null> {
    const { platform, sources, batch } = this.options;
    const { source, sizeBytes } = file;
    if (!source) return null;
    const length = getChunkLength(sizeBytes, chunkIndex);
    try {
      const bytes = await this.handles.enqueue(() =>
        this.handles
          .getHandle(source, () => platform.fileSystem.openFile(sources.getUri(source), "read"))
          .read(getChunkOffset(sizeBytes, chunkIndex), length),
      );
      return bytes.length === length ? bytes : null;
    } catch (error) {
      platform.logger.warn(
        `Reading chunk ${chunkIndex} of file ${file.index} failed: ${getErrorCode(error)}`,
      );
      return (await sources.replaceWithCopy(batch, file)) ? this.readChunk(file, chunkIndex) : null;
    }
  }

  private moveCursor(cursor: Cursor, nextChunkIndex: number): void {
    const { file } = cursor;
    const unacknowledgedBytes = getChunkOffset(file.sizeBytes, nextChunkIndex) - getTransferredBytes(file);
    this.unacknowledgedBytes += unacknowledgedBytes - cursor.unacknowledgedBytes;
    Object.assign(cursor, { nextChunkIndex, unacknowledgedBytes });
  }

  /** Returns true if the cursor had something left to send. */
  private deleteCursor(file: FileRecord): boolean {
    const cursor = this.cursors.get(file);
    if (!cursor) return false;
    this.cursors.delete(file);
    this.unacknowledgedBytes -= cursor.unacknowledgedBytes;
    const wasReady = this.readyCursors.delete(cursor);
    // The path may name another file by the time that it is read again.
    if (wasReady) void this.handles.closeHandle();
    return wasReady;
  }

  private finishCursor(cursor: Cursor): void {
    this.readyCursors.delete(cursor);
    this.sentCursors.push(cursor);
    this.sentBytes += cursor.file.sizeBytes;
    // A finished file never waits behind a large one.
    const [nextCursor] = this.readyCursors;
    const canAddNextFile =
      nextCursor !== undefined &&
      this.sentCursors.length < MAX_FILES_PER_FILE_DONE &&
      this.sentBytes + nextCursor.file.sizeBytes <= MAX_BYTES_PER_FILE_DONE;
    if (!canAddNextFile) this.sendFileDone();
  }

  private sendFileDone(): void {
    const { batch, session } = this.options;
    const { sentCursors } = this;
    this.sentCursors = [];
    this.sentBytes = 0;
    void this.handles.closeHandle();
    // A control frame overtakes queued chunks, so it waits for the last of them.
    void this.lastWrite.then(() => {
      const files = sentCursors
        .filter((cursor) => this.cursors.get(cursor.file) === cursor)
        .map((cursor) => cursor.file);
      if (files.length === 0) return;
      for (const file of files) batch.updateFile(file, { state: "verifying" });
      session.send(fileDoneFrame, batch.record.wireId, { indexes: files.map((file) => file.index) });
    });
  }
}
