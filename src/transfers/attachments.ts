import { createEmitter } from "../common/emitter";
import { MIN_FREE_BYTES_AFTER_ATTACHMENT } from "../common/limits";
import { getErrorCode } from "../common/logger";
import type { FileUri } from "../platform/fileSystem";
import { BATCH_ID_PATTERN, type FileMeta } from "../protocol/transferFrames";
import type { Session } from "../sessions/sessionTypes";
import { getWriteFailure } from "./fileErrors";
import { UNKNOWN_MIME_TYPE } from "./mimeTypes";
import type { IncomingRuns } from "./receiving/incomingRuns";
import type { ReceiverParts } from "./receiving/receiverParts";
import type { BatchModel } from "./records/batchModel";
import type { FileRecord } from "./records/transferRecords";
import type { Sender } from "./sending/sender";
import type { AttachmentKey, AttachmentResult, Direction, StopReason } from "./transferTypes";

interface Registration {
  sizeBytes: number;
  destination: FileUri;
}

function getRegistrationKey({ peerId, attachmentId }: AttachmentKey): string {
  return `${peerId}:${attachmentId}`;
}

/** Each attachment is a hidden batch of one file, whose id in frames is the attachment id. */
export class Attachments {
  readonly settleEvents = createEmitter<AttachmentResult>();

  private readonly parts: ReceiverParts;
  private readonly sender: Sender;
  private readonly runs: IncomingRuns;
  private readonly registrations = new Map<string, Registration>();

  constructor(parts: ReceiverParts, sender: Sender, runs: IncomingRuns) {
    this.parts = parts;
    this.sender = sender;
    this.runs = runs;
  }

  findBatch({
    peerId,
    attachmentId,
    direction,
  }: AttachmentKey & { direction: Direction }): BatchModel | undefined {
    const batch = this.parts.registry.findLoadedBatch(peerId, direction, attachmentId);
    return batch?.record.isAttachment ? batch : undefined;
  }

  send({ peerId, attachmentId, uri }: AttachmentKey & { uri: FileUri }): void {
    if (!BATCH_ID_PATTERN.test(attachmentId)) throw new RangeError(`attachmentId ${attachmentId} is invalid`);
    if (this.findBatch({ peerId, attachmentId, direction: "out" })?.isRunning) return;
    // A missing file fails as sourceMissing when it is hashed.
    const sizeBytes = this.parts.platform.fileSystem.getFileInfo(uri)?.sizeBytes ?? 0;
    const file = { uri, sizeBytes, name: attachmentId, directoryPath: [], mimeType: UNKNOWN_MIME_TYPE };
    this.sender.sendFiles(peerId, [{ ...file, isTemporary: false }], attachmentId);
  }

  expect(attachment: AttachmentKey & Registration): void {
    this.registrations.set(getRegistrationKey(attachment), attachment);
  }

  cancel(attachment: AttachmentKey & { direction: Direction }): void {
    const batch = this.findBatch(attachment);
    if (attachment.direction === "out") {
      if (batch) this.sender.cancelBatch(batch);
      return;
    }
    this.registrations.delete(getRegistrationKey(attachment));
    if (batch) this.discardIncomingBatch(batch);
  }

  handleFileMeta(session: Session, attachmentId: string, { attempt, summary, files }: FileMeta): void {
    const { registry, platform } = this.parts;
    const { peerId } = session;
    const replies = this.runs.getReplies(session);
    if (replies.repeatReject(attachmentId, attempt) || replies.repeatReject(attachmentId, attempt, 0)) return;

    const registration = this.registrations.get(getRegistrationKey({ peerId, attachmentId }));
    const existingBatch = registry.findBatch(peerId, "in", attachmentId);
    const isExpected =
      registration?.sizeBytes === summary.totalBytes &&
      summary.fileCount === 1 &&
      files.every((file) => file.sizeBytes === summary.totalBytes) &&
      existingBatch?.record.isAttachment !== false;
    if (!registration || !isExpected) return replies.sendReject(attachmentId, { attempt, reason: "refused" });

    if (platform.fileSystem.exists(registration.destination)) {
      if (existingBatch) this.discardIncomingBatch(existingBatch);
      this.settleEvents.emit({ peerId, attachmentId, direction: "in", stopReason: null });
      return replies.sendVerified(attachmentId, [0]);
    }
    if (existingBatch && existingBatch.record.summary.totalBytes !== summary.totalBytes) {
      this.discardIncomingBatch(existingBatch);
    }
    const batch =
      this.findBatch({ peerId, attachmentId, direction: "in" }) ??
      registry.createBatch({ peerId, direction: "in", wireId: attachmentId, isAttachment: true, summary });
    const run = this.runs.startRun({
      replies,
      batch,
      attempt,
      reserveBytes: MIN_FREE_BYTES_AFTER_ATTACHMENT,
      saveFiles: (verifiedFiles) => this.saveFiles(batch, verifiedFiles, registration.destination),
    });
    run?.acceptFiles(attempt, files);
  }

  handleBatchSettled(batch: BatchModel): void {
    const { peerId, wireId: attachmentId, direction, stopReason } = batch.record;
    const canResume = direction === "in" && !batch.isComplete && batch.totals.transferredBytes > 0;
    if (!canResume) this.parts.registry.deleteBatch(batch);
    this.settleEvents.emit({ peerId, attachmentId, direction, stopReason });
  }

  private discardIncomingBatch(batch: BatchModel): void {
    this.runs.cancelBatch(batch);
    this.parts.registry.deleteBatch(batch);
  }

  private saveFiles(
    batch: BatchModel,
    files: readonly FileRecord[],
    destination: FileUri,
  ): Map<FileRecord, StopReason> {
    const { platform, partialFiles } = this.parts;
    const failures = new Map<FileRecord, StopReason>();
    for (const file of files) {
      try {
        platform.fileSystem.moveFile(partialFiles.getUri(batch, file), destination);
        batch.completeFile(file);
      } catch (error) {
        platform.logger.warn(`Saving attachment ${batch.record.wireId} failed: ${getErrorCode(error)}`);
        failures.set(file, getWriteFailure(platform.fileSystem, error));
      }
    }
    return failures;
  }
}
