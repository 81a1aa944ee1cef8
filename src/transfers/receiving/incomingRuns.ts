import { getErrorCode } from "../../common/logger";
import { parseTransferId } from "../../protocol/transferFrames";
import type { Session } from "../../sessions/sessionTypes";
import { getWriteFailure } from "../fileErrors";
import type { BatchModel } from "../records/batchModel";
import type { FileRecord } from "../records/transferRecords";
import { isActiveState } from "../stopReasons";
import type { StopReason } from "../transferTypes";
import { IncomingRun, type IncomingRunOptions } from "./incomingRun";
import type { ReceiverParts } from "./receiverParts";
import { ReplyChannel, type Rejection } from "./replyChannel";

interface RunRequest extends Pick<IncomingRunOptions, "replies" | "batch" | "saveFiles"> {
  /** The sender's attempt, for the `reject` if the run cannot start. */
  attempt: number;
  /** The space that must stay free once every running batch is complete. */
  reserveBytes: number;
}

/** The incoming batches and attachments that are running. */
export class IncomingRuns {
  private readonly parts: ReceiverParts;
  private readonly runs = new Map<BatchModel, IncomingRun>();
  private readonly replyChannels = new WeakMap<Session, ReplyChannel>();
  private wasLastChunkRefused = false;

  constructor(parts: ReceiverParts) {
    this.parts = parts;
  }

  getReplies(session: Session): ReplyChannel {
    const replies = this.replyChannels.get(session) ?? new ReplyChannel(session);
    this.replyChannels.set(session, replies);
    return replies;
  }

  getRun(batch: BatchModel | undefined): IncomingRun | undefined {
    return batch && this.runs.get(batch);
  }

  findRun(session: Session, wireId: string): IncomingRun | undefined {
    return this.getRun(this.parts.registry.findLoadedBatch(session.peerId, "in", wireId));
  }

  /** Counts the bytes that running batches have yet to write. */
  hasSpaceFor(byteCount: number): boolean {
    const promisedBytes = [...this.runs.keys()].reduce((sum, batch) => sum + batch.remainingBytes, 0);
    return this.parts.platform.fileSystem.getFreeBytes() - promisedBytes >= byteCount;
  }

  /** Returns the batch's run, starting it if needed. Returns null after rejecting a batch that does not fit. */
  startRun({ attempt, reserveBytes, ...options }: RunRequest): IncomingRun | null {
    const { batch, replies } = options;
    const existingRun = this.runs.get(batch);
    if (existingRun) return existingRun;

    const reason = this.prepareStorage(batch.remainingBytes + reserveBytes);
    if (reason) {
      this.refuseBatch(replies, batch, { attempt, reason });
      return null;
    }
    const run = new IncomingRun({ ...this.parts, ...options, onEnded: () => this.runs.delete(batch) });
    this.runs.set(batch, run);
    return run;
  }

  /** Fails a batch that has no run, on both sides. */
  refuseBatch(replies: ReplyChannel, batch: BatchModel, rejection: Rejection): void {
    replies.sendReject(batch.record.wireId, rejection);
    batch.start();
    for (const file of batch.listStoppedFiles("failed")) batch.queueFile(file);
    batch.updateRecord({ isHidden: batch.record.isAttachment });
    batch.settle(rejection.reason);
  }

  cancelFile(batch: BatchModel, file: FileRecord): void {
    const run = this.runs.get(batch);
    if (file.state === "failed") {
      this.parts.partialFiles.stopFile(batch, file, "cancelledLocally");
      if (!run) batch.refreshStopReason();
    } else if (isActiveState(file.state)) {
      run?.rejectFile(file, "cancelledLocally");
    }
  }

  /** The sender's Retry is a new offer afterwards. */
  cancelBatch(batch: BatchModel): void {
    if (batch.isComplete) return;
    batch.updateRecord({ isAccepted: false });
    for (const file of batch.listStoppedFiles("failed")) {
      this.parts.partialFiles.stopFile(batch, file, "cancelledLocally");
    }
    const run = this.runs.get(batch);
    if (run) run.rejectBatch("cancelledLocally");
    else batch.settle("cancelledLocally");
  }

  handleChunk(session: Session, transferId: string, chunkIndex: number, bytes: Uint8Array): void {
    const parsedId = parseTransferId(transferId);
    const run = parsedId && this.findRun(session, parsedId.batchId);
    const refusal = run
      ? run.receiveChunk(parsedId.fileIndex, chunkIndex, bytes)
      : "its batch is not accepted";
    // A cancellation or a gap is followed by a window of refused chunks, so only the first is logged.
    if (refusal && !this.wasLastChunkRefused) {
      this.parts.platform.logger.warn(`Dropped chunk frame ${transferId}: ${refusal}`);
    }
    this.wasLastChunkRefused = refusal !== null;
  }

  handleSessionClosed(session: Session): void {
    for (const run of [...this.runs.values()]) {
      if (run.replies.session === session) run.end("connectionLost");
    }
  }

  private prepareStorage(requiredBytes: number): StopReason | null {
    const { platform, partialFiles } = this.parts;
    try {
      partialFiles.createDirectory();
      return this.hasSpaceFor(requiredBytes) ? null : "notEnoughStorage";
    } catch (error) {
      platform.logger.warn(`Creating the directory for partial files failed: ${getErrorCode(error)}`);
      return getWriteFailure(platform.fileSystem, error);
    }
  }
}
