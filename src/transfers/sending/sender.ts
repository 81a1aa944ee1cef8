import { createId } from "../../common/createId";
import { PARTIAL_FILE_EXPIRY_MS } from "../../common/limits";
import {
  transferRejectFrame,
  type RetryScope,
  type TransferAccept,
  type TransferAck,
  type TransferReject,
} from "../../protocol/transferFrames";
import type { ServiceContext } from "../../sessions/serviceContext";
import type { Session } from "../../sessions/sessionTypes";
import type { BatchModel } from "../records/batchModel";
import type { BatchRegistry } from "../records/batchRegistry";
import type { FileRecord } from "../records/transferRecords";
import { describeSource, summarizeFiles, type SelectedFile } from "../selection";
import { encodeStopReason, isActiveState } from "../stopReasons";
import { ChunkScheduler } from "./chunkScheduler";
import { OutgoingRun } from "./outgoingRun";
import type { Sources } from "./sources";

/** Creates outgoing batches, and runs them on request of either user. */
export class Sender {
  private readonly context: ServiceContext;
  private readonly registry: BatchRegistry;
  private readonly sources: Sources;
  private readonly runs = new Map<BatchModel, OutgoingRun>();
  private readonly schedulers = new WeakMap<Session, ChunkScheduler>();
  private lastAttempt = 0;

  constructor(context: ServiceContext, registry: BatchRegistry, sources: Sources) {
    this.context = context;
    this.registry = registry;
    this.sources = sources;
  }

  /** Counts the references of unfinished files, and deletes every other temporary source. */
  restoreTemporarySources(): void {
    const batches = this.registry.listLoadedBatches().filter((batch) => batch.record.hasTemporarySources);
    for (const batch of batches) {
      for (const file of batch.listFiles()) this.sources.retain(file.source);
    }
    for (const batch of batches) {
      const isExpired = Date.now() - batch.record.updatedAt >= PARTIAL_FILE_EXPIRY_MS;
      if (isExpired || batch.isComplete) {
        this.releaseSources(batch);
        continue;
      }
      for (const file of batch.listFiles()) {
        if (file.state === "done") this.sources.releaseFile(batch, file);
      }
    }
    this.sources.deleteUnreferencedFiles();
  }

  sendFiles(peerId: string, files: readonly SelectedFile[], attachmentId?: string): BatchModel {
    const batch = this.registry.createBatch({
      peerId,
      direction: "out",
      wireId: attachmentId ?? createId(),
      isAttachment: attachmentId !== undefined,
      summary: summarizeFiles(files),
    });
    batch.updateRecord({ hasTemporarySources: files.some((file) => file.isTemporary) });
    files.forEach((file, index) => {
      const { name, directoryPath, mimeType, sizeBytes } = file;
      const source = this.sources.createSource(file);
      this.sources.retain(source);
      batch.addFile({
        index,
        name,
        directoryPath,
        mimeType,
        sizeBytes,
        source,
        chunksDone: 0,
        state: "queued",
      });
    });

    const { writer } = this.registry;
    // A temporary source may be the only copy, and start-up deletes those that have no record.
    if (batch.record.hasTemporarySources) writer.saveFilesOrDefer(batch, batch.listFiles());
    else if (!batch.record.isAttachment) batch.selectionSaved = writer.saveInSteps(batch);

    const session = this.context.sessions.getSession(peerId);
    if (session) {
      this.runFiles(session, batch, batch.listFiles());
    } else {
      batch.start();
      batch.settle("connectionLost");
    }
    return batch;
  }

  retry(session: Session, batch: BatchModel, scope: RetryScope): void {
    const files = batch.listStoppedFiles(scope);
    const changedFiles = files.filter((file) => file.stopReason === "sourceChanged");
    this.runFiles(
      session,
      batch,
      files.filter((file) => file.stopReason !== "sourceChanged"),
    );
    this.sendChangedFiles(batch, changedFiles);
  }

  /** The caller retries the file afterwards. */
  replaceSource(batch: BatchModel, file: FileRecord, replacement: SelectedFile): void {
    const { name, mimeType, sizeBytes, isTemporary } = replacement;
    const source = this.sources.createSource(replacement);
    this.sources.retain(source);
    this.sources.releaseFile(batch, file);
    batch.updateFile(file, { name, mimeType, source, sha256: undefined });
    if (isTemporary) batch.updateRecord({ hasTemporarySources: true });
    if (sizeBytes !== file.sizeBytes) batch.stopFile(file, "sourceChanged");
  }

  cancelFile(batch: BatchModel, file: FileRecord): void {
    const run = this.runs.get(batch);
    if (run && isActiveState(file.state)) return run.rejectFile(file, "cancelledLocally");
    if (file.state !== "failed") return;
    batch.stopFile(file, "cancelledLocally");
    if (!run) batch.refreshStopReason();
  }

  cancelBatch(batch: BatchModel): void {
    for (const file of batch.listStoppedFiles("failed")) batch.stopFile(file, "cancelledLocally");
    const run = this.runs.get(batch);
    if (run) run.rejectBatch("cancelledLocally");
    else batch.settle("cancelledLocally");
  }

  removeBatch(batch: BatchModel): void {
    this.runs.get(batch)?.rejectBatch("cancelledLocally");
    this.releaseSources(batch);
    this.registry.deleteBatch(batch);
  }

  handleAccept(session: Session, wireId: string, { positions, retry }: TransferAccept): void {
    const batch = this.registry.findBatch(session.peerId, "out", wireId);
    if (batch && retry !== undefined) {
      const files = batch
        .listStoppedFiles(retry)
        .filter(({ stopReason }) => stopReason !== "cancelledLocally" && stopReason !== "sourceChanged");
      this.runFiles(session, batch, files);
    }
    const run = batch && this.runs.get(batch);
    if (run) return run.handlePositions(positions);
    session.send(transferRejectFrame, wireId, {
      from: "sender",
      attempt: this.lastAttempt,
      reason: encodeStopReason(batch?.record.stopReason ?? "refused"),
    });
  }

  handleAck(session: Session, wireId: string, ack: TransferAck): void {
    this.findRun(session, wireId)?.handleAck(ack);
  }

  handleReject(session: Session, wireId: string, reject: TransferReject): void {
    this.findRun(session, wireId)?.handleReject(reject);
  }

  handleSessionClosed(session: Session): void {
    for (const run of [...this.runs.values()]) {
      if (run.session === session) run.end("connectionLost");
    }
  }

  private findRun(session: Session, wireId: string): OutgoingRun | undefined {
    const batch = this.registry.findLoadedBatch(session.peerId, "out", wireId);
    return batch && this.runs.get(batch);
  }

  private runFiles(session: Session, batch: BatchModel, files: readonly FileRecord[]): void {
    if (files.length === 0) return;
    const scheduler = this.schedulers.get(session) ?? new ChunkScheduler();
    this.schedulers.set(session, scheduler);
    const { platform } = this.context;
    const onEnded = (): void => void this.runs.delete(batch);
    const run =
      this.runs.get(batch) ??
      new OutgoingRun({
        platform,
        registry: this.registry,
        sources: this.sources,
        scheduler,
        session,
        batch,
        onEnded,
      });
    this.runs.set(batch, run);
    run.queueFiles(files, ++this.lastAttempt);
  }

  /** The receiver accepted other content and other totals, so changed files become a new offer. */
  private sendChangedFiles(batch: BatchModel, files: readonly FileRecord[]): void {
    const selectedFiles = new Map<FileRecord, SelectedFile>();
    for (const file of files) {
      const { source } = file;
      if (!source || this.sources.detectChange(file) === "sourceMissing") {
        batch.stopFile(file, "sourceMissing");
        continue;
      }
      const sourceFile = { ...file, ...source, uri: this.sources.getUri(source), sizeBytes: null };
      selectedFiles.set(file, describeSource(this.context.platform.fileSystem, sourceFile));
    }
    if (selectedFiles.size > 0) this.sendFiles(batch.record.peerId, [...selectedFiles.values()]);
    for (const file of selectedFiles.keys()) {
      batch.stopFile(file, "cancelledLocally");
      this.sources.releaseFile(batch, file);
    }
    if (files.length > 0 && !batch.isRunning) batch.refreshStopReason();
  }

  private releaseSources(batch: BatchModel): void {
    if (!batch.record.hasTemporarySources) return;
    for (const file of batch.listFiles()) this.sources.releaseFile(batch, file);
    batch.updateRecord({ hasTemporarySources: false });
  }
}
