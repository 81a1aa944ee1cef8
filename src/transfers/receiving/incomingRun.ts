import { MAX_OUTSTANDING_FILES, type AnnouncedFile, type RetryScope } from "../../protocol/transferFrames";
import { sanitizeFilePath } from "../fileNames";
import { resolveMimeType } from "../mimeTypes";
import type { BatchModel } from "../records/batchModel";
import type { FileRecord } from "../records/transferRecords";
import { StallTimer } from "../stallTimer";
import { isActiveState } from "../stopReasons";
import type { StopReason } from "../transferTypes";
import { ChunkReceiver } from "./chunkReceiver";
import type { ReceiverParts } from "./receiverParts";
import type { ReplyChannel } from "./replyChannel";

export interface IncomingRunOptions extends ReceiverParts {
  replies: ReplyChannel;
  batch: BatchModel;
  /** Marks verified files as done and moves them. Returns those that it could not save, with the reason. */
  saveFiles(files: readonly FileRecord[]): ReadonlyMap<FileRecord, StopReason>;
  /** Called before the batch settles. */
  onEnded(): void;
}

/** One accepted batch on one session, until it is complete or either side stops it. */
export class IncomingRun {
  readonly replies: ReplyChannel;

  private readonly options: IncomingRunOptions;
  private readonly batch: BatchModel;
  private readonly wireId: string;
  private readonly chunkReceiver: ChunkReceiver;
  private readonly stallTimer = new StallTimer(() => this.pollSender());
  /** The sender's latest attempt. */
  private attempt = 0;
  private unansweredRetry: RetryScope | undefined;
  private isEnded = false;

  constructor(options: IncomingRunOptions) {
    this.options = options;
    this.replies = options.replies;
    this.batch = options.batch;
    this.wireId = options.batch.record.wireId;
    this.chunkReceiver = new ChunkReceiver({
      ...options,
      onFileFailed: (file, reason) => this.rejectFile(file, reason),
      onFilesVerified: (files) => this.saveFiles(files),
    });
    this.batch.start();
  }

  acceptFiles(attempt: number, announcedFiles: readonly AnnouncedFile[]): void {
    this.attempt = Math.max(this.attempt, attempt);
    this.unansweredRetry = undefined;
    this.stallTimer.markActivity();
    for (const announcedFile of announcedFiles) {
      if (this.isWithinBatch(announcedFile)) this.acceptFile(announcedFile);
      else this.replies.sendReject(this.wireId, { attempt, reason: "refused" }, announcedFile.index);
    }
    const positions = this.chunkReceiver.listPositions(announcedFiles.map((file) => file.index));
    this.replies.sendAccept(this.wireId, { positions });
  }

  requestRetry(scope: RetryScope): void {
    this.unansweredRetry = scope;
    this.replies.sendAccept(this.wireId, { positions: [], retry: scope });
  }

  /** Returns why the chunk was refused, or null. */
  receiveChunk(index: number, chunkIndex: number, bytes: Uint8Array): string | null {
    // On a slow link a window of repeated chunks outlasts the timeout, and polling would repeat them again.
    this.stallTimer.markActivity();
    return this.chunkReceiver.receiveChunk(index, chunkIndex, bytes);
  }

  finishFiles(indexes: readonly number[]): void {
    this.stallTimer.markActivity();
    void this.chunkReceiver.finishFiles(indexes);
  }

  stopFile(file: FileRecord, reason: StopReason): void {
    if (!isActiveState(file.state)) return;
    this.chunkReceiver.removeFile(file);
    this.options.partialFiles.stopFile(this.batch, file, reason);
  }

  /** Stops one file and tells the sender. A full disk stops the whole batch. */
  rejectFile(file: FileRecord, reason: StopReason): void {
    if (reason === "notEnoughStorage") return this.rejectBatch(reason);
    this.stopFile(file, reason);
    this.replies.sendReject(this.wireId, { attempt: this.attempt, reason }, file.index);
  }

  /** Stops the batch and tells the sender. */
  rejectBatch(reason: StopReason): void {
    if (this.isEnded) return;
    this.replies.sendReject(this.wireId, { attempt: this.attempt, reason });
    this.end(reason);
  }

  end(reason: StopReason): void {
    if (this.isEnded) return;
    this.isEnded = true;
    this.stallTimer.stop();
    for (const file of this.batch.listActiveFiles()) this.stopFile(file, reason);
    this.chunkReceiver.close();
    this.options.onEnded();
    this.batch.settle(reason);
  }

  private isWithinBatch({ index, sizeBytes }: AnnouncedFile): boolean {
    const { fileCount, totalBytes } = this.batch.record.summary;
    const listedFile = this.batch.getFile(index);
    if (listedFile) return listedFile.sizeBytes === sizeBytes;
    return index < fileCount && this.batch.totals.listedBytes + sizeBytes <= totalBytes;
  }

  private acceptFile(announcedFile: AnnouncedFile): void {
    const { batch, chunkReceiver } = this;
    const { partialFiles } = this.options;
    const { index, sha256 } = announcedFile;
    const listedFile = batch.getFile(index);
    if (listedFile?.state === "done") return;
    const isSameContent = listedFile?.sha256 === sha256;
    if (listedFile && !isSameContent) {
      chunkReceiver.removeFile(listedFile);
      partialFiles.deleteFile(batch, listedFile);
    }
    // A file beyond the limit gets no answer, and the sender announces it again after its timeout.
    if (chunkReceiver.hasFile(index) || chunkReceiver.fileCount >= MAX_OUTSTANDING_FILES) return;

    const file = listedFile ?? createFileRecord(announcedFile);
    const chunksDone = listedFile && isSameContent ? partialFiles.readChunksDone(batch, file) : null;
    if (listedFile)
      batch.queueFile(file, { ...createFileRecord(announcedFile), chunksDone: chunksDone ?? 0 });
    else batch.addFile(file);
    chunkReceiver.addFile(file, chunksDone);
  }

  private saveFiles(files: readonly FileRecord[]): void {
    for (const file of files) this.chunkReceiver.removeFile(file);
    const failures = this.options.saveFiles(files);
    const savedIndexes = files.filter((file) => !failures.has(file)).map((file) => file.index);
    // Settling first lets chat record an attachment before the sender hears of it.
    if (this.batch.isComplete) this.end("connectionLost");
    this.replies.sendVerified(this.wireId, savedIndexes);
    for (const [file, reason] of failures) this.rejectFile(file, reason);
  }

  /** The sender answers with chunks or with the `reject` that was lost. */
  private pollSender(): void {
    const positions = this.chunkReceiver.listPositions();
    this.replies.sendAccept(this.wireId, { positions, retry: this.unansweredRetry });
  }
}

function createFileRecord(announcedFile: AnnouncedFile): FileRecord {
  const { index, sizeBytes, sha256 } = announcedFile;
  const path = sanitizeFilePath(announcedFile);
  const mimeType = resolveMimeType(path.name, announcedFile.mimeType);
  return { index, ...path, mimeType, sizeBytes, sha256, chunksDone: 0, state: "queued" };
}
