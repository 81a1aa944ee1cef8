import type { AnnouncedFile, FileMeta, RetryScope, TransferReject } from "../../protocol/transferFrames";
import type { Session } from "../../sessions/sessionTypes";
import type { BatchModel } from "../records/batchModel";
import { sanitizeSummary, summarizeFiles } from "../selection";
import { canRetry, decodeStopReason } from "../stopReasons";
import type { SelectionSummary } from "../transferTypes";
import type { IncomingRun } from "./incomingRun";
import type { IncomingRuns } from "./incomingRuns";
import { OfferList, type PendingOffer } from "./offerList";
import type { ReceivedFiles } from "./receivedFiles";
import type { ReceiverParts } from "./receiverParts";
import type { ReplyChannel } from "./replyChannel";

/** Decides which incoming files are accepted, prompting the user where that is needed. */
export class Receiver {
  readonly offerList = new OfferList();

  private readonly parts: ReceiverParts;
  private readonly runs: IncomingRuns;
  private readonly receivedFiles: ReceivedFiles;

  constructor(parts: ReceiverParts, runs: IncomingRuns, receivedFiles: ReceivedFiles) {
    this.parts = parts;
    this.runs = runs;
    this.receivedFiles = receivedFiles;
  }

  handleFileMeta(session: Session, wireId: string, meta: FileMeta): void {
    const { attempt } = meta;
    const replies = this.runs.getReplies(session);
    const batch = this.findBatch(replies, wireId);
    const acceptedSummary = batch?.record.summary ?? this.offerList.findOffer(replies, wireId)?.summary;
    if (batch?.record.isAttachment || (acceptedSummary && !hasSameTotals(acceptedSummary, meta.summary))) {
      return replies.sendReject(wireId, { attempt, reason: "refused" });
    }

    const unfinishedFiles = batch ? this.answerDoneFiles(replies, batch, meta) : meta.files;
    if (unfinishedFiles.length === 0 || replies.repeatReject(wireId, attempt)) return;
    const files = unfinishedFiles.filter(({ index }) => !replies.repeatReject(wireId, attempt, index));
    const needsApproval = ({ index }: AnnouncedFile): boolean =>
      !batch?.record.isAccepted || batch.getFile(index)?.stopReason === "cancelledLocally";

    const approvedFiles = files.filter((file) => !needsApproval(file));
    const unapprovedFiles = files.filter(needsApproval);
    if (batch && approvedFiles.length > 0)
      this.startRun(replies, batch, attempt)?.acceptFiles(attempt, approvedFiles);
    if (unapprovedFiles.length > 0) this.offerFiles(replies, wireId, { ...meta, files: unapprovedFiles });
  }

  handleReject(session: Session, wireId: string, { reason, indexes }: TransferReject): void {
    const replies = this.runs.getReplies(session);
    const batch = this.findBatch(replies, wireId);
    const run = this.runs.getRun(batch);
    const pendingOffer = this.offerList.findOffer(replies, wireId);
    if (!indexes) {
      this.offerList.removeOffer(pendingOffer);
      return run?.end(decodeStopReason(reason));
    }
    for (const index of indexes) {
      pendingOffer?.filesByIndex.delete(index);
      const file = batch?.getFile(index);
      if (file) run?.stopFile(file, decodeStopReason(reason));
    }
    if (run && pendingOffer?.filesByIndex.size === 0) this.offerList.removeOffer(pendingOffer);
  }

  handleSessionClosed(session: Session): void {
    for (const offer of this.offerList.listOffers(this.runs.getReplies(session)))
      this.offerList.removeOffer(offer);
  }

  acceptOffer(pendingOffer: PendingOffer, shouldAcceptAll: boolean): void {
    const { replies } = pendingOffer;
    replies.shouldAcceptAll ||= shouldAcceptAll;
    for (const acceptedOffer of shouldAcceptAll ? this.offerList.listOffers(replies) : [pendingOffer]) {
      this.startOffer(acceptedOffer);
      this.offerList.removeOffer(acceptedOffer);
    }
  }

  declineOffer(pendingOffer: PendingOffer): void {
    const { replies, wireId, attempt, filesByIndex } = pendingOffer;
    const rejection = { attempt, reason: "declined" } as const;
    if (this.runs.findRun(replies.session, wireId)) {
      for (const index of filesByIndex.keys()) replies.sendReject(wireId, rejection, index);
    } else {
      replies.sendReject(wireId, rejection);
    }
    this.offerList.removeOffer(pendingOffer);
  }

  /** The user's Retry also accepts the batch. */
  retry(session: Session, batch: BatchModel, scope: RetryScope): void {
    const replies = this.runs.getReplies(session);
    const pendingOffer = this.offerList.findOffer(replies, batch.record.wireId);
    if (pendingOffer) return this.acceptOffer(pendingOffer, false);
    if (batch.isComplete) return;
    this.markAccepted(batch);
    for (const file of batch.listStoppedFiles(scope)) {
      if (canRetry("in", file.stopReason ?? null)) batch.queueFile(file);
    }
    this.startRun(replies, batch, 0)?.requestRetry(scope);
  }

  private findBatch(replies: ReplyChannel, wireId: string): BatchModel | undefined {
    return this.parts.registry.findBatch(replies.session.peerId, "in", wireId);
  }

  /** Answers for files whose `ack` the sender missed, and returns the other files. */
  private answerDoneFiles(
    replies: ReplyChannel,
    batch: BatchModel,
    { attempt, files }: FileMeta,
  ): AnnouncedFile[] {
    const { wireId } = batch.record;
    const verifiedIndexes: number[] = [];
    const otherFiles: AnnouncedFile[] = [];
    for (const announcedFile of files) {
      const file = batch.getFile(announcedFile.index);
      if (file?.state !== "done") otherFiles.push(announcedFile);
      else if (file.sha256 === announcedFile.sha256) verifiedIndexes.push(file.index);
      else replies.sendReject(wireId, { attempt, reason: "sourceChanged" }, file.index);
    }
    replies.sendVerified(wireId, verifiedIndexes);
    return otherFiles;
  }

  private offerFiles(replies: ReplyChannel, wireId: string, meta: FileMeta): void {
    const { attempt, files } = meta;
    const existingOffer = this.offerList.findOffer(replies, wireId);
    if (existingOffer) return this.offerList.holdFiles(existingOffer, attempt, files);

    const batch = this.findBatch(replies, wireId);
    const summary = batch?.record.summary ?? sanitizeSummary(meta.summary);
    const requiredBytes = summary.totalBytes - (batch?.totals.transferredBytes ?? 0);
    if (!batch?.record.isAccepted && !this.runs.hasSpaceFor(requiredBytes)) {
      return this.runs.refuseBatch(replies, batch ?? this.createBatch(replies, wireId, summary), {
        attempt,
        reason: "notEnoughStorage",
      });
    }

    const shownSummary = batch?.record.isAccepted ? summarizeFiles(files) : summary;
    const pendingOffer = this.offerList.createOffer({ replies, wireId, summary }, shownSummary);
    if (!pendingOffer) return replies.sendReject(wireId, { attempt, reason: "refused" });
    if (!replies.shouldAcceptAll) return this.offerList.holdFiles(pendingOffer, attempt, files);
    this.startOffer({
      ...pendingOffer,
      attempt,
      filesByIndex: new Map(files.map((file) => [file.index, file])),
    });
  }

  private startOffer({ replies, wireId, summary, attempt, filesByIndex }: PendingOffer): void {
    const batch = this.findBatch(replies, wireId) ?? this.createBatch(replies, wireId, summary);
    this.markAccepted(batch);
    this.startRun(replies, batch, attempt)?.acceptFiles(attempt, [...filesByIndex.values()]);
  }

  private createBatch(replies: ReplyChannel, wireId: string, summary: SelectionSummary): BatchModel {
    const { peerId } = replies.session;
    return this.parts.registry.createBatch({ peerId, direction: "in", wireId, isAttachment: false, summary });
  }

  private markAccepted(batch: BatchModel): void {
    if (batch.record.isAccepted) return;
    const shouldSaveToGallery =
      batch.record.summary.isAllMedia && this.receivedFiles.shouldSaveToGallery.get();
    batch.updateRecord({ isAccepted: true, isHidden: false, shouldSaveToGallery });
    // The approval covers the files that were cancelled with the batch.
    for (const file of batch.listStoppedFiles("cancelled")) {
      if (file.stopReason === "cancelledLocally") batch.queueFile(file);
    }
  }

  private startRun(replies: ReplyChannel, batch: BatchModel, attempt: number): IncomingRun | null {
    return this.runs.startRun({
      replies,
      batch,
      attempt,
      reserveBytes: 0,
      saveFiles: (files) => this.receivedFiles.saveFiles(batch, files),
    });
  }
}

function hasSameTotals(first: SelectionSummary, second: SelectionSummary): boolean {
  return first.fileCount === second.fileCount && first.totalBytes === second.totalBytes;
}
