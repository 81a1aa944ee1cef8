import type { ReadableStore } from "../../common/store";
import type { FileSystem, FileUri } from "../../platform/fileSystem";
import { formatTransferId } from "../../protocol/transferFrames";
import { getOutputUri } from "../receiving/outputDirectory";
import type { BatchModel } from "../records/batchModel";
import type { BatchRegistry } from "../records/batchRegistry";
import { getTransferredBytes, type FileRecord } from "../records/transferRecords";
import type { Sources } from "../sending/sources";
import { canRetry, getStoppedState } from "../stopReasons";
import type { Batch, Offer, Progress, Transfer, TransferActivity, TransferState } from "../transferTypes";
import { DerivedStores } from "./derivedStores";
import { SpeedMeter } from "./speedMeter";

export interface TransferViewOptions {
  fileSystem: FileSystem;
  registry: BatchRegistry;
  sources: Sources;
  offers: ReadableStore<readonly Offer[]>;
}

function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

function estimateTime(
  remainingBytes: number,
  bytesPerSecond: number | null,
): Pick<Progress, "bytesPerSecond" | "remainingMs"> {
  return { bytesPerSecond, remainingMs: bytesPerSecond ? (remainingBytes * 1000) / bytesPerSecond : null };
}

export function isInterrupted(batch: BatchModel): boolean {
  const { isHidden, stopReason } = batch.record;
  return !batch.isRunning && !batch.isComplete && !isHidden && stopReason === "connectionLost";
}

function getBatchState(batch: BatchModel): TransferState {
  const { stopReason, isAccepted } = batch.record;
  if (batch.isComplete) return "done";
  if (!batch.isRunning) return getStoppedState(stopReason ?? "connectionLost");
  if (!isAccepted) return batch.countActiveFiles("waiting") > 0 ? "waiting" : "preparing";
  const activeCount = batch.countActiveFiles();
  if (activeCount > 0 && batch.countActiveFiles("preparing") === activeCount) return "preparing";
  const isAllSent = batch.totals.listedCount === batch.record.summary.fileCount;
  return isAllSent && activeCount > 0 && batch.countActiveFiles("verifying") === activeCount
    ? "verifying"
    : "transferring";
}

/** Turns the mutable batches into the snapshots that screens read. */
export class TransferViews {
  private readonly options: TransferViewOptions;
  private readonly stores = new DerivedStores(() => this.measureSpeeds());
  private readonly speedMeters = new Map<BatchModel, SpeedMeter>();
  private readonly transferIdLists = new WeakMap<BatchModel, readonly string[]>();

  readonly createFamily = this.stores.createFamily.bind(this.stores);

  readonly getBatchIds = this.createFamily((peerId) => this.options.registry.listVisibleIds(peerId));

  readonly getBatch = this.createFamily((batchId) => {
    const batch = this.options.registry.getBatch(batchId);
    return batch && !batch.record.isHidden ? this.describeBatch(batch) : null;
  });

  readonly getTransferIds = this.createFamily((batchId) => {
    const batch = this.options.registry.getBatch(batchId);
    return batch ? this.listTransferIds(batch) : [];
  });

  readonly getTransfer = this.createFamily((transferId) => {
    const transfer = this.options.registry.findTransfer(transferId);
    return transfer ? this.describeTransfer(transfer.batch, transfer.file) : null;
  });

  readonly getPeerActivity = this.createFamily((peerId) => this.describeActivity(peerId));
  readonly activity = this.stores.createStore(() => this.describeActivity(null));

  readonly storageUsage = this.stores.createStore(() => {
    const usages = [...this.options.registry.getUsage().values()];
    return {
      fileCount: sumBy(usages, ({ storedCount }) => storedCount),
      totalBytes: sumBy(usages, ({ storedBytes }) => storedBytes),
    };
  });

  constructor(options: TransferViewOptions) {
    this.options = options;
    options.registry.changeEvents.subscribe(() => this.stores.markChanged());
    options.registry.startEvents.subscribe((batch) => {
      const meter = new SpeedMeter();
      meter.addSample(Date.now(), batch.movedBytes);
      this.speedMeters.set(batch, meter);
    });
    options.registry.settleEvents.subscribe((batch) => this.speedMeters.delete(batch));
    options.offers.subscribe(() => this.stores.markChanged());
  }

  describeProgress(batch: BatchModel): Progress {
    return {
      transferredBytes: batch.totals.transferredBytes,
      totalBytes: batch.record.summary.totalBytes,
      ...estimateTime(batch.remainingBytes, this.getSpeed(batch)),
    };
  }

  describeBatch(batch: BatchModel): Batch {
    const { peerId, direction, createdAt, summary } = batch.record;
    const stopReason =
      batch.isRunning || batch.isComplete ? null : (batch.record.stopReason ?? "connectionLost");
    const stoppedCounts = batch.countStoppedFiles();
    return {
      ...summary,
      ...this.describeProgress(batch),
      id: batch.id,
      peerId,
      direction,
      createdAt,
      state: getBatchState(batch),
      stopReason,
      canRetry: canRetry(direction, stopReason),
      doneCount: batch.totals.doneCount,
      failedCount: stoppedCounts.failed,
      cancelledCount: stoppedCounts.cancelled,
    };
  }

  dispose(): void {
    this.stores.dispose();
  }

  private describeTransfer(batch: BatchModel, file: FileRecord): Transfer {
    const { peerId, direction, isAccepted } = batch.record;
    const { name, directoryPath, mimeType, state, sizeBytes, stopReason = null } = file;
    const transferredBytes = getTransferredBytes(file);
    return {
      id: formatTransferId(batch.id, file.index),
      batchId: batch.id,
      peerId,
      direction,
      name,
      directoryPath,
      mimeType,
      sha256: file.sha256 ?? null,
      state: state === "waiting" && isAccepted ? "queued" : state,
      stopReason,
      canRetry:
        canRetry(direction, stopReason) &&
        (direction === "in" || file.source !== undefined || state === "failed"),
      uri: this.getFileUri(file),
      location: file.location ?? null,
      completedAt: file.completedAt ?? null,
      transferredBytes,
      totalBytes: sizeBytes,
      ...estimateTime(sizeBytes - transferredBytes, state === "transferring" ? this.getSpeed(batch) : null),
    };
  }

  private getFileUri(file: FileRecord): FileUri | null {
    if (file.source) return this.options.sources.getUri(file.source);
    return file.location === "app" ? getOutputUri(this.options.fileSystem, file) : null;
  }

  private listTransferIds(batch: BatchModel): readonly string[] {
    const knownIds = this.transferIdLists.get(batch) ?? [];
    const newCount = batch.record.indexCount - knownIds.length;
    if (newCount === 0) return knownIds;
    const newIds = Array.from({ length: newCount }, (_, index) =>
      formatTransferId(batch.id, knownIds.length + index),
    );
    const transferIds = knownIds.concat(newIds);
    this.transferIdLists.set(batch, transferIds);
    return transferIds;
  }

  /** `peerId` is null for all peers. */
  private describeActivity(peerId: string | null): TransferActivity {
    const isIncluded = (item: { peerId: string }): boolean => peerId === null || item.peerId === peerId;
    const batches = this.options.registry.listLoadedBatches().filter(({ record }) => isIncluded(record));
    const runningBatches = batches.filter((batch) => batch.isRunning && !batch.record.isAttachment);
    const countUnfinishedFiles = (direction: Batch["direction"]): number =>
      sumBy(
        runningBatches.filter(({ record }) => record.direction === direction),
        (batch) => batch.record.summary.fileCount - batch.totals.listedCount + batch.countActiveFiles(),
      );
    const transferredBytes = sumBy(runningBatches, ({ totals }) => totals.transferredBytes);
    const remainingBytes = sumBy(runningBatches, (batch) => batch.remainingBytes);
    return {
      isBusy: batches.some((batch) => batch.isRunning),
      sendingCount: countUnfinishedFiles("out"),
      receivingCount: countUnfinishedFiles("in"),
      offerCount: this.options.offers.get().filter(isIncluded).length,
      interruptedCount: batches.filter(isInterrupted).length,
      transferredBytes,
      totalBytes: transferredBytes + remainingBytes,
      ...estimateTime(remainingBytes, sumBy(runningBatches, (batch) => this.getSpeed(batch) ?? 0) || null),
    };
  }

  private getSpeed(batch: BatchModel): number | null {
    return this.speedMeters.get(batch)?.bytesPerSecond ?? null;
  }

  /** Returns true while a speed is shown, so that it falls to null when the bytes stop. */
  private measureSpeeds(): boolean {
    for (const [batch, meter] of this.speedMeters) meter.addSample(Date.now(), batch.movedBytes);
    return [...this.speedMeters.values()].some((meter) => meter.bytesPerSecond !== null);
  }
}
