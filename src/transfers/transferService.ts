import { createEmitter } from "../common/emitter";
import { getErrorCode } from "../common/logger";
import {
  BATCH_ID_PATTERN,
  fileDoneFrame,
  fileMetaFrame,
  transferAcceptFrame,
  transferAckFrame,
  transferRejectFrame,
  type RetryScope,
} from "../protocol/transferFrames";
import type { ServiceContext } from "../sessions/serviceContext";
import type { Session } from "../sessions/sessionTypes";
import { Attachments } from "./attachments";
import { IncomingRuns } from "./receiving/incomingRuns";
import { OutputDirectory } from "./receiving/outputDirectory";
import { PartialFiles } from "./receiving/partialFiles";
import { ReceivedFiles } from "./receiving/receivedFiles";
import { Receiver } from "./receiving/receiver";
import { recoverPartialFiles } from "./receiving/recoverPartialFiles";
import type { BatchModel } from "./records/batchModel";
import { BatchRegistry } from "./records/batchRegistry";
import { describeSelection, listDirectoryFiles, type SelectedFile } from "./selection";
import { Sender } from "./sending/sender";
import { Sources } from "./sending/sources";
import { WaitingSelections } from "./sending/waitingSelections";
import type { Batch, Direction, SourceFile, TransferService } from "./transferTypes";
import { isInterrupted, TransferViews } from "./views/transferViews";

export function createTransferService(context: ServiceContext): TransferService {
  const { platform, peers, sessions } = context;
  const { fileSystem, logger } = platform;
  const registry = new BatchRegistry(context.storage, logger);

  const sources = new Sources(platform);
  const sender = new Sender(context, registry, sources);
  const waitingSelections = new WaitingSelections(context, sender, sources);

  const partialFiles = new PartialFiles(platform);
  const outputDirectory = new OutputDirectory(platform, registry, partialFiles);
  const receiverParts = { platform, registry, partialFiles, outputDirectory };
  const incomingRuns = new IncomingRuns(receiverParts);
  const receivedFiles = new ReceivedFiles(context, receiverParts);
  const receiver = new Receiver(receiverParts, incomingRuns, receivedFiles);
  const { offerList } = receiver;

  const attachments = new Attachments(receiverParts, sender, incomingRuns);
  const views = new TransferViews({ fileSystem, registry, sources, offers: offerList.offers });
  const batchSettleEvents = createEmitter<Batch>();

  /** Clean-up must not stop the app from starting or a session from opening. */
  function runCleanUp(cleanUp: () => void): void {
    try {
      cleanUp();
    } catch (error) {
      logger.warn(`Cleaning up temporary files failed: ${getErrorCode(error)}`);
    }
  }

  function takeFiles(files: readonly SourceFile[]): SelectedFile[] {
    return sources.adoptFiles(describeSelection(fileSystem, files));
  }

  async function retryBatches(
    peerId: string,
    batches: readonly BatchModel[],
    scope?: RetryScope,
  ): Promise<boolean> {
    if (batches.length === 0) return true;
    if ((await sessions.connect({ kind: "peer", peerId })).status !== "connected") return false;
    for (const batch of batches) {
      await batch.loadFiles();
      const session = sessions.getSession(peerId);
      if (!session) return false;
      // The batch may have been removed while the connection was awaiting approval.
      if (!registry.getBatch(batch.id) || batch.record.isHidden) continue;
      const batchScope = scope ?? (batch.countStoppedFiles().failed > 0 ? "failed" : "cancelled");
      (batch.record.direction === "out" ? sender : receiver).retry(session, batch, batchScope);
    }
    return true;
  }

  async function retryTransfer(transferId: string): Promise<boolean> {
    const transfer = registry.findTransfer(transferId);
    if (!transfer?.file.stopReason) return true;
    return retryBatches(transfer.batch.record.peerId, [transfer.batch], transfer.file.index);
  }

  function getSide(batch: BatchModel): Pick<Sender, "cancelFile" | "cancelBatch"> {
    return batch.record.direction === "out" ? sender : incomingRuns;
  }

  /** A frame can resume or stop a large stored batch, so it waits until that has been decrypted. */
  function handleWhenLoaded(
    session: Session,
    direction: Direction,
    wireId: string,
    handle: () => void,
  ): void {
    registry.runWhenLoaded(registry.findBatch(session.peerId, direction, wireId), () => {
      if (sessions.getSession(session.peerId) === session) handle();
    });
  }

  const getAttachmentProgress = views.createFamily((key) => {
    const [peerId = "", attachmentId = "", direction] = key.split(":");
    const batch = attachments.findBatch({
      peerId,
      attachmentId,
      direction: direction === "out" ? "out" : "in",
    });
    return batch?.isRunning ? views.describeProgress(batch) : null;
  });

  const subscriptions = [
    sessions.subscribeToFrames(fileMetaFrame, (session, wireId, meta) => {
      if (!BATCH_ID_PATTERN.test(wireId))
        return logger.warn(`Dropped fileMeta frame ${wireId}: id is invalid`);
      const handler = meta.isAttachment ? attachments : receiver;
      handleWhenLoaded(session, "in", wireId, () => handler.handleFileMeta(session, wireId, meta));
    }),
    sessions.subscribeToChunks((...chunk) => incomingRuns.handleChunk(...chunk)),
    sessions.subscribeToFrames(fileDoneFrame, (session, wireId, { indexes }) =>
      incomingRuns.findRun(session, wireId)?.finishFiles(indexes),
    ),
    sessions.subscribeToFrames(transferAcceptFrame, (session, wireId, accept) =>
      handleWhenLoaded(session, "out", wireId, () => sender.handleAccept(session, wireId, accept)),
    ),
    sessions.subscribeToFrames(transferAckFrame, (...frame) => sender.handleAck(...frame)),
    sessions.subscribeToFrames(transferRejectFrame, (session, wireId, reject) =>
      reject.from === "receiver"
        ? handleWhenLoaded(session, "out", wireId, () => sender.handleReject(session, wireId, reject))
        : handleWhenLoaded(session, "in", wireId, () => receiver.handleReject(session, wireId, reject)),
    ),
    sessions.onSessionOpened((session) => {
      runCleanUp(() => recoverPartialFiles(receiverParts));
      waitingSelections.handleSessionOpened(session);
    }),
    sessions.onSessionClosed(({ session }) => {
      sender.handleSessionClosed(session);
      incomingRuns.handleSessionClosed(session);
      receiver.handleSessionClosed(session);
    }),
    registry.settleEvents.subscribe((batch) => {
      if (batch.record.isAttachment) attachments.handleBatchSettled(batch);
      else batchSettleEvents.emit(views.describeBatch(batch));
    }),
  ];

  runCleanUp(() => recoverPartialFiles(receiverParts));
  runCleanUp(() => sender.restoreTemporarySources());

  return {
    send(peerIds, files) {
      const selectedFiles = takeFiles(files);
      return [...new Set(peerIds)].map((peerId) => sender.sendFiles(peerId, selectedFiles).id);
    },
    sendWhenConnected: (target, files) => waitingSelections.addSelection(target, takeFiles(files)),
    waitingSelections: waitingSelections.selections,
    discardWaitingSelection: (selectionId) => waitingSelections.discardSelection(selectionId),
    listDirectory: (directory) => listDirectoryFiles(fileSystem, directory),

    offers: offerList.offers,
    acceptOffer(offerId, { shouldAcceptAll = false } = {}) {
      const pendingOffer = offerList.getOffer(offerId);
      if (!pendingOffer) return;
      const isSavedDevice = Boolean(peers.getPeer(pendingOffer.offer.peerId)?.savedDevice);
      receiver.acceptOffer(pendingOffer, shouldAcceptAll && isSavedDevice);
    },
    declineOffer(offerId) {
      const pendingOffer = offerList.getOffer(offerId);
      if (pendingOffer) receiver.declineOffer(pendingOffer);
    },
    shouldSaveToGallery: receivedFiles.shouldSaveToGallery,

    getBatchIds: views.getBatchIds,
    getBatch: views.getBatch,
    getTransferIds: views.getTransferIds,
    getTransfer: views.getTransfer,
    onBatchSettled: batchSettleEvents.subscribe,

    cancelTransfer(transferId) {
      const transfer = registry.findTransfer(transferId);
      if (transfer) getSide(transfer.batch).cancelFile(transfer.batch, transfer.file);
    },
    cancelBatch(batchId) {
      const batch = registry.getBatch(batchId);
      if (batch) registry.runWhenLoaded(batch, () => getSide(batch).cancelBatch(batch));
    },
    retryTransfer,
    async retryBatch(batchId) {
      const batch = registry.getBatch(batchId);
      return !batch || batch.isComplete || retryBatches(batch.record.peerId, [batch]);
    },
    retryInterrupted(peerId) {
      const batches = registry
        .listLoadedBatches()
        .filter((batch) => batch.record.peerId === peerId && isInterrupted(batch));
      return retryBatches(peerId, batches, "failed");
    },
    replaceSource(transferId, file) {
      const transfer = registry.findTransfer(transferId);
      if (transfer?.batch.record.direction === "out" && transfer.file.stopReason) {
        const [replacement] = takeFiles([file]);
        if (replacement) sender.replaceSource(transfer.batch, transfer.file, replacement);
      }
      return retryTransfer(transferId);
    },
    removeBatch(batchId) {
      const batch = registry.getBatch(batchId);
      if (!batch) return;
      if (batch.record.direction === "out") return sender.removeBatch(batch);
      registry.runWhenLoaded(batch, () => {
        incomingRuns.cancelBatch(batch);
        batch.updateRecord({ isHidden: true });
        receivedFiles.deleteBatchIfUnused(batch);
      });
    },

    activity: views.activity,
    getPeerActivity: views.getPeerActivity,

    storageUsage: views.storageUsage,
    findReceivedFiles: (query = {}) => receivedFiles.findFiles(query),
    deleteReceivedFiles: (transferIds) => receivedFiles.deleteFiles(transferIds),

    attachments: {
      send: (attachment) => attachments.send(attachment),
      expect: (attachment) => attachments.expect(attachment),
      cancel: (attachment) => attachments.cancel(attachment),
      getProgress: ({ peerId, attachmentId, direction }) =>
        getAttachmentProgress(`${peerId}:${attachmentId}:${direction}`),
      onSettled: attachments.settleEvents.subscribe,
    },

    dispose() {
      for (const unsubscribe of subscriptions) unsubscribe();
      waitingSelections.dispose();
      receivedFiles.dispose();
      views.dispose();
      registry.dispose();
    },
  };
}
