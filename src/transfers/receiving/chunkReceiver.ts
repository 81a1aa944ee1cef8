import { CHUNK_SIZE_BYTES, MAX_UNACKNOWLEDGED_CHUNKS } from "../../common/limits";
import { getErrorCode } from "../../common/logger";
import type { FileHandle, FileUri } from "../../platform/fileSystem";
import { releaseChunkBytes } from "../../protocol/chunkBufferPool";
import {
  getChunkCount,
  getChunkLength,
  getChunkOffset,
  type FilePosition,
} from "../../protocol/transferFrames";
import { getWriteFailure } from "../fileErrors";
import { FileHandleQueue } from "../fileHandleQueue";
import type { BatchModel } from "../records/batchModel";
import type { FileRecord } from "../records/transferRecords";
import type { StopReason } from "../transferTypes";
import type { ReceiverParts } from "./receiverParts";
import type { ReplyChannel } from "./replyChannel";

/** Twice the window, so that only a sender that ignores the window loses chunks. */
const MAX_UNWRITTEN_BYTES = 2 * MAX_UNACKNOWLEDGED_CHUNKS * CHUNK_SIZE_BYTES;

interface OpenTransfer {
  readonly file: FileRecord;
  readonly uri: FileUri;
  isCreated: boolean;
  /** Ahead of `file.chunksDone` by the chunks that wait to be written. */
  nextChunkIndex: number;
  /** Set after a gap, so that the chunks already in flight cause no further rewind. */
  isRewinding: boolean;
  isVerifying: boolean;
}

export interface ChunkReceiverOptions extends ReceiverParts {
  replies: ReplyChannel;
  batch: BatchModel;
  onFileFailed(file: FileRecord, reason: StopReason): void;
  onFilesVerified(files: FileRecord[]): void;
}

/** Writes the chunks of one batch's accepted files, and verifies the results. */
export class ChunkReceiver {
  private readonly options: ChunkReceiverOptions;
  private readonly handles: FileHandleQueue;
  /** By file index. */
  private readonly transfers = new Map<number, OpenTransfer>();
  private unwrittenBytes = 0;

  constructor(options: ChunkReceiverOptions) {
    this.options = options;
    this.handles = new FileHandleQueue(options.platform.logger);
  }

  get fileCount(): number {
    return this.transfers.size;
  }

  /** `chunksDone` is null if the partial file does not exist. */
  addFile(file: FileRecord, chunksDone: number | null): void {
    const { batch, partialFiles } = this.options;
    this.transfers.set(file.index, {
      file,
      uri: partialFiles.getUri(batch, file),
      isCreated: chunksDone !== null,
      nextChunkIndex: chunksDone ?? 0,
      isRewinding: false,
      isVerifying: false,
    });
  }

  hasFile(index: number): boolean {
    return this.transfers.has(index);
  }

  removeFile(file: FileRecord): void {
    this.transfers.delete(file.index);
  }

  /** Leaves out any index that is not being received. */
  listPositions(indexes: Iterable<number> = this.transfers.keys()): FilePosition[] {
    return this.findTransfers(indexes).map(({ file, nextChunkIndex }) => [file.index, nextChunkIndex]);
  }

  close(): void {
    this.transfers.clear();
    void this.handles.closeHandle();
  }

  /** Returns why the chunk was refused, or null. */
  receiveChunk(index: number, chunkIndex: number, bytes: Uint8Array): string | null {
    const transfer = this.transfers.get(index);
    if (!transfer) return "its file is not accepted";
    const { sizeBytes } = transfer.file;
    const chunkCount = getChunkCount(sizeBytes);
    if (chunkIndex >= chunkCount)
      return `chunkIndex ${chunkIndex} is out of range for chunkCount ${chunkCount}`;
    if (bytes.length !== getChunkLength(sizeBytes, chunkIndex)) return `length ${bytes.length} is wrong`;
    if (chunkIndex < transfer.nextChunkIndex) {
      const { batch, replies } = this.options;
      replies.acknowledgeChunk(batch.record.wireId, index, transfer.file.chunksDone, bytes.length);
      return `chunkIndex ${chunkIndex} is repeated`;
    }
    if (this.unwrittenBytes >= MAX_UNWRITTEN_BYTES) return "the window is exceeded";
    if (chunkIndex > transfer.nextChunkIndex) {
      if (!transfer.isRewinding) this.rewindSender([transfer]);
      return `chunkIndex ${chunkIndex} follows a gap at ${transfer.nextChunkIndex}`;
    }
    transfer.nextChunkIndex += 1;
    transfer.isRewinding = false;
    this.unwrittenBytes += bytes.length;
    void this.handles.enqueue(() => this.writeChunk(transfer, chunkIndex, bytes));
    return null;
  }

  async finishFiles(indexes: readonly number[]): Promise<void> {
    const transfers = this.findTransfers(indexes).filter((transfer) => !transfer.isVerifying);
    const isComplete = ({ file, nextChunkIndex }: OpenTransfer): boolean =>
      nextChunkIndex === getChunkCount(file.sizeBytes);
    this.rewindSender(transfers.filter((transfer) => !isComplete(transfer)));
    const completeTransfers = transfers.filter(isComplete);
    for (const transfer of completeTransfers) transfer.isVerifying = true;

    await this.handles.closeHandle();
    await Promise.all(completeTransfers.map((transfer) => this.verifyFile(transfer)));
    const files = completeTransfers.filter((transfer) => this.isOpen(transfer)).map(({ file }) => file);
    if (files.length > 0) this.options.onFilesVerified(files);
  }

  private findTransfers(indexes: Iterable<number>): OpenTransfer[] {
    return [...new Set(indexes)].flatMap((index) => this.transfers.get(index) ?? []);
  }

  private isOpen(transfer: OpenTransfer): boolean {
    return this.transfers.get(transfer.file.index) === transfer;
  }

  private rewindSender(transfers: readonly OpenTransfer[]): void {
    if (transfers.length === 0) return;
    for (const transfer of transfers) transfer.isRewinding = true;
    const positions = this.listPositions(transfers.map(({ file }) => file.index));
    this.options.replies.sendAccept(this.options.batch.record.wireId, { positions });
  }

  private createPartialFile(transfer: OpenTransfer): void {
    if (!transfer.isCreated) this.options.platform.fileSystem.createFile(transfer.uri);
    transfer.isCreated = true;
  }

  private openPartialFile(transfer: OpenTransfer): FileHandle {
    this.createPartialFile(transfer);
    return this.options.platform.fileSystem.openFile(transfer.uri, "write");
  }

  private async writeChunk(transfer: OpenTransfer, chunkIndex: number, bytes: Uint8Array): Promise<void> {
    const { batch, replies } = this.options;
    const { file } = transfer;
    try {
      if (!this.isOpen(transfer)) return;
      const handle = this.handles.getHandle(transfer, () => this.openPartialFile(transfer));
      await handle.write(getChunkOffset(file.sizeBytes, chunkIndex), bytes);
    } catch (error) {
      return this.failTransfer(transfer, error);
    } finally {
      this.unwrittenBytes -= bytes.length;
      releaseChunkBytes(bytes);
    }
    if (!this.isOpen(transfer)) return;
    batch.movedBytes += bytes.length;
    batch.updateFile(file, { state: "transferring", chunksDone: chunkIndex + 1 });
    replies.acknowledgeChunk(batch.record.wireId, file.index, chunkIndex + 1, bytes.length);
  }

  private async verifyFile(transfer: OpenTransfer): Promise<void> {
    if (!this.isOpen(transfer)) return;
    const { batch, platform, onFileFailed } = this.options;
    batch.updateFile(transfer.file, { state: "verifying" });
    try {
      // An empty file has no chunk that would have created it.
      this.createPartialFile(transfer);
      const sha256 = await platform.fileSystem.hashFile(transfer.uri);
      if (this.isOpen(transfer) && sha256 !== transfer.file.sha256)
        onFileFailed(transfer.file, "integrityFailed");
    } catch (error) {
      this.failTransfer(transfer, error);
    }
  }

  private failTransfer(transfer: OpenTransfer, error: unknown): void {
    if (!this.isOpen(transfer)) return;
    const { batch, platform, onFileFailed } = this.options;
    platform.logger.warn(`File ${transfer.file.index} of batch ${batch.id} failed: ${getErrorCode(error)}`);
    onFileFailed(transfer.file, getWriteFailure(platform.fileSystem, error));
  }
}
