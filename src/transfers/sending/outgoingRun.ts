import { CHUNK_SIZE_BYTES } from "../../common/limits";
import {
  fileMetaFrame,
  getChunkCount,
  MAX_OUTSTANDING_FILES,
  transferRejectFrame,
  type FilePosition,
  type TransferAck,
  type TransferReject,
} from "../../protocol/transferFrames";
import type { Session } from "../../sessions/sessionTypes";
import type { FilePlatform } from "../fileErrors";
import { sanitizeFilePath } from "../fileNames";
import type { BatchModel } from "../records/batchModel";
import type { BatchRegistry } from "../records/batchRegistry";
import { FILES_PER_PAGE, type FileRecord } from "../records/transferRecords";
import { StallTimer } from "../stallTimer";
import { decodeStopReason, encodeStopReason, isActiveState } from "../stopReasons";
import type { StopReason } from "../transferTypes";
import type { ChunkScheduler } from "./chunkScheduler";
import { ChunkSender } from "./chunkSender";
import type { Sources } from "./sources";

/** Small files are hashed together and share one `fileMeta`. */
const MAX_FILES_PER_FILE_META = 2 * FILES_PER_PAGE;
const MAX_BYTES_PER_FILE_META = 32 * CHUNK_SIZE_BYTES;

export interface OutgoingRunOptions {
  platform: FilePlatform;
  registry: BatchRegistry;
  sources: Sources;
  scheduler: ChunkScheduler;
  session: Session;
  batch: BatchModel;
  /** Called before the batch settles. */
  onEnded(): void;
}

/** One outgoing batch on one session, from its first file until none is active. */
export class OutgoingRun {
  readonly session: Session;

  private readonly options: OutgoingRunOptions;
  private readonly batch: BatchModel;
  private readonly chunkSender: ChunkSender;
  private readonly stallTimer = new StallTimer(() => this.repeatAnnouncements());
  /** Not hashed yet. */
  private readonly pendingFiles = new Set<FileRecord>();
  /** Announced, and neither verified nor stopped. By index. */
  private readonly outstandingFiles = new Map<number, FileRecord>();
  private attempt = 0;
  private isPreparing = false;
  private isEnded = false;

  constructor(options: OutgoingRunOptions) {
    this.options = options;
    this.session = options.session;
    this.batch = options.batch;
    this.chunkSender = new ChunkSender({
      ...options,
      onChunkWritten: () => {
        this.stallTimer.markActivity();
        void options.scheduler.fillWindow();
      },
      onSourceFailed: (file, failure) => this.rejectFile(file, failure),
    });
    options.scheduler.addSource(this.chunkSender);
    this.batch.updateRecord({ isAccepted: false });
    this.batch.start();
  }

  /** `attempt` exceeds every earlier one on the session, which tells a retry from a repeated frame. */
  queueFiles(files: readonly FileRecord[], attempt: number): void {
    this.attempt = attempt;
    for (const file of files) {
      this.batch.queueFile(file);
      this.pendingFiles.add(file);
    }
    void this.prepareFiles();
  }

  handlePositions(positions: readonly FilePosition[]): void {
    if (positions.length > 0) this.batch.updateRecord({ isAccepted: true });
    for (const [index, chunksDone] of positions) {
      const file = this.batch.getFile(index);
      if (file?.stopReason) {
        this.sendReject(file.stopReason, [index]);
      } else if (file && this.outstandingFiles.has(index) && chunksDone <= getChunkCount(file.sizeBytes)) {
        this.stallTimer.markActivity();
        this.chunkSender.seekFile(file, chunksDone);
      }
    }
    this.advance();
  }

  handleAck({ positions, verified }: TransferAck): void {
    this.stallTimer.markActivity();
    for (const [index, chunksDone] of positions) {
      const file = this.outstandingFiles.get(index);
      if (file) this.chunkSender.acknowledgeChunks(file, chunksDone);
    }
    const verifiedFiles = this.findOutstandingFiles(verified);
    for (const file of verifiedFiles) {
      this.chunkSender.acknowledgeChunks(file, getChunkCount(file.sizeBytes));
      this.removeFile(file);
      this.batch.completeFile(file);
    }
    this.releaseTemporarySources(verifiedFiles.filter((file) => file.source?.isTemporary));
    this.advance();
  }

  handleReject({ attempt, reason, indexes }: TransferReject): void {
    if (!indexes) {
      if (attempt >= this.attempt) this.end(decodeStopReason(reason));
      return;
    }
    for (const index of indexes) {
      const file = this.batch.getFile(index);
      if (!file || !isActiveState(file.state)) continue;
      const sourceFailure = reason === "integrityFailed" ? this.options.sources.detectChange(file) : null;
      this.stopFile(file, sourceFailure ?? decodeStopReason(reason));
      // A source can change without a new size or modification time, so Retry hashes it again.
      if (reason === "integrityFailed") this.batch.updateFile(file, { modifiedAt: undefined, chunksDone: 0 });
    }
    this.advance();
  }

  /** Stops one file and tells the receiver. */
  rejectFile(file: FileRecord, reason: StopReason): void {
    this.stopFile(file, reason);
    this.sendReject(reason, [file.index]);
    this.advance();
  }

  /** Stops the batch and tells the receiver. */
  rejectBatch(reason: StopReason): void {
    this.sendReject(reason);
    this.end(reason);
  }

  end(reason: StopReason): void {
    if (this.isEnded) return;
    this.isEnded = true;
    this.stallTimer.stop();
    this.chunkSender.close();
    this.options.scheduler.removeSource(this.chunkSender);
    this.options.onEnded();
    this.batch.settle(reason);
  }

  /** Saves first: after a kill, a file that is not recorded as done needs its source for Retry. */
  private releaseTemporarySources(files: readonly FileRecord[]): void {
    const { registry, sources } = this.options;
    if (files.length === 0) return;
    registry.writer.saveFilesOrDefer(this.batch, files, () => {
      for (const file of files) sources.releaseFile(this.batch, file);
      if (this.batch.isComplete) this.batch.updateRecord({ hasTemporarySources: false });
    });
  }

  private advance(): void {
    if (this.isEnded) return;
    if (this.batch.countActiveFiles() > 0) {
      void this.options.scheduler.fillWindow();
      void this.prepareFiles();
    } else if (this.batch.isComplete) {
      this.end("connectionLost");
    } else {
      // The receiver cannot tell that the remaining files will not come.
      const files = this.batch.listFiles();
      const stoppedFile =
        files.find((file) => file.state === "failed") ?? files.find((file) => file.stopReason);
      this.rejectBatch(stoppedFile?.stopReason ?? "sourceMissing");
    }
  }

  /** Hashes and announces the next files while earlier ones are being sent. */
  private async prepareFiles(): Promise<void> {
    if (this.isPreparing) return;
    this.isPreparing = true;
    for (let files = this.takePendingFiles(); files.length > 0; files = this.takePendingFiles()) {
      await Promise.all([this.batch.selectionSaved, ...files.map((file) => this.hashFile(file))]);
      this.announceFiles(files.filter((file) => file.state === "preparing"));
    }
    this.isPreparing = false;
  }

  private takePendingFiles(): FileRecord[] {
    const files: FileRecord[] = [];
    if (this.isEnded || this.outstandingFiles.size + MAX_FILES_PER_FILE_META > MAX_OUTSTANDING_FILES)
      return files;
    let totalBytes = 0;
    for (const file of this.pendingFiles) {
      totalBytes += file.sizeBytes;
      const isFull = files.length === MAX_FILES_PER_FILE_META || totalBytes > MAX_BYTES_PER_FILE_META;
      if (isFull && files.length > 0) break;
      this.pendingFiles.delete(file);
      this.batch.updateFile(file, { state: "preparing" });
      files.push(file);
    }
    return files;
  }

  private async hashFile(file: FileRecord): Promise<void> {
    const result = await this.options.sources.hashSource(file);
    if (this.isEnded || file.state !== "preparing") return;
    if (typeof result === "string") this.rejectFile(file, result);
    else this.batch.updateFile(file, result);
  }

  private announceFiles(files: readonly FileRecord[]): void {
    if (this.isEnded || files.length === 0) return;
    for (const file of files) {
      this.outstandingFiles.set(file.index, file);
      this.batch.updateFile(file, { state: "waiting" });
    }
    this.sendFileMeta(files);
  }

  /** The receiver answers with its state of each file, which makes up for any lost frame. */
  private repeatAnnouncements(): void {
    const files = [...this.outstandingFiles.values()];
    for (let start = 0; start < files.length; start += MAX_FILES_PER_FILE_META) {
      this.sendFileMeta(files.slice(start, start + MAX_FILES_PER_FILE_META));
    }
  }

  private sendFileMeta(files: readonly FileRecord[]): void {
    const { wireId, isAttachment, summary } = this.batch.record;
    this.session.send(fileMetaFrame, wireId, {
      attempt: this.attempt,
      isAttachment,
      summary,
      files: files.flatMap((file) => {
        const { index, mimeType, sizeBytes, sha256 } = file;
        return sha256 ? { index, ...sanitizeFilePath(file), mimeType, sizeBytes, sha256 } : [];
      }),
    });
  }

  private sendReject(reason: StopReason, indexes?: number[]): void {
    this.session.send(transferRejectFrame, this.batch.record.wireId, {
      from: "sender",
      attempt: this.attempt,
      reason: encodeStopReason(reason),
      indexes,
    });
  }

  private findOutstandingFiles(indexes: readonly number[]): FileRecord[] {
    return [...new Set(indexes)].flatMap((index) => this.outstandingFiles.get(index) ?? []);
  }

  private stopFile(file: FileRecord, reason: StopReason): void {
    this.removeFile(file);
    this.batch.stopFile(file, reason);
  }

  private removeFile(file: FileRecord): void {
    this.pendingFiles.delete(file);
    this.outstandingFiles.delete(file.index);
    this.chunkSender.removeFile(file);
  }
}
