import { createId } from "../../common/createId";
import { createEmitter } from "../../common/emitter";
import { getErrorCode, type Logger } from "../../common/logger";
import { parseTransferId } from "../../protocol/transferFrames";
import type { Storage } from "../../storage/openStorage";
import type { Direction } from "../transferTypes";
import { BatchModel, type BatchOwner } from "./batchModel";
import { BatchTable, hasUnsavedFiles, type StoredUsage } from "./batchTable";
import { BatchWriter } from "./batchWriter";
import { createTotals, type BatchRecord, type FileRecord } from "./transferRecords";

type NewBatch = Pick<BatchRecord, "peerId" | "direction" | "wireId" | "isAttachment" | "summary">;

function getWireKey(peerId: string, direction: Direction, wireId: string): string {
  return `${peerId}:${direction}:${wireId}`;
}

/** Chat keeps its own record of an outgoing attachment. */
function isStored({ record }: BatchModel): boolean {
  return !record.isAttachment || record.direction === "in";
}

/** Every batch. A finished one is decrypted on first use, so that start-up does not grow with the history. */
export class BatchRegistry {
  readonly changeEvents = createEmitter();
  readonly settleEvents = createEmitter<BatchModel>();
  readonly startEvents = createEmitter<BatchModel>();
  readonly writer: BatchWriter;

  private readonly table: BatchTable;
  private readonly logger: Logger;
  private readonly batchesById = new Map<string, BatchModel>();
  private readonly batchesByWireKey = new Map<string, BatchModel>();
  /** Rows that are unreadable, or whose deletion has not been stored yet. */
  private readonly ignoredIds = new Set<string>();
  /** Oldest first. Each set is read on first use. */
  private readonly visibleIdsByPeerId = new Map<string, Set<string>>();
  /** Read on first use. */
  private storedUsageById: Map<string, StoredUsage> | null = null;
  private lastSortOrder: number;
  private isDisposed = false;

  private readonly owner: BatchOwner = {
    readPage: (batch, pageIndex) => (this.isDisposed ? [] : this.table.readPage(batch.id, pageIndex)),
    onChanged: (batch) => this.markChanged(batch),
    onStarted: this.startEvents.emit,
    onSettled: this.settleEvents.emit,
  };

  constructor(storage: Storage, logger: Logger) {
    this.table = new BatchTable(storage);
    this.writer = new BatchWriter(this.table, logger);
    this.logger = logger;
    this.lastSortOrder = this.table.getLastSortOrder();
    for (const batchId of this.table.listIdsToRecover()) {
      const batch = this.getBatch(batchId);
      // The app was killed while it stored this selection, which is before any of it was offered.
      if (batch && hasUnsavedFiles(batch.record)) this.deleteBatch(batch);
    }
  }

  /** Includes every attachment, and every batch that is running, is interrupted or has temporary sources. */
  listLoadedBatches(): BatchModel[] {
    return [...this.batchesById.values()];
  }

  /** Newest first. */
  listVisibleIds(peerId: string): string[] {
    return [...this.getVisibleIds(peerId)].reverse();
  }

  /** By batch id, for the batches that hold received files. */
  getUsage(): Map<string, StoredUsage> {
    if (!this.isDisposed) this.storedUsageById ??= this.table.readUsage();
    const usageById = new Map(this.storedUsageById);
    for (const { id, totals } of this.batchesById.values()) {
      if (totals.storedCount > 0) usageById.set(id, totals);
      else usageById.delete(id);
    }
    for (const batchId of this.ignoredIds) usageById.delete(batchId);
    return usageById;
  }

  getBatch(batchId: string): BatchModel | undefined {
    return this.batchesById.get(batchId) ?? this.loadBatch(batchId);
  }

  findLoadedBatch(peerId: string, direction: Direction, wireId: string): BatchModel | undefined {
    return this.batchesByWireKey.get(getWireKey(peerId, direction, wireId));
  }

  findBatch(peerId: string, direction: Direction, wireId: string): BatchModel | undefined {
    const loadedBatch = this.findLoadedBatch(peerId, direction, wireId);
    if (loadedBatch || this.isDisposed) return loadedBatch;
    return this.table.findIds(peerId, direction, wireId).flatMap((id) => this.loadBatch(id) ?? [])[0];
  }

  findTransfer(transferId: string): { batch: BatchModel; file: FileRecord } | undefined {
    const parsedId = parseTransferId(transferId);
    const batch = parsedId && this.getBatch(parsedId.batchId);
    const file = parsedId && batch?.getFile(parsedId.fileIndex);
    return batch && file ? { batch, file } : undefined;
  }

  /** For an action that may list the files of `batch`. Actions on one batch run in the order of the calls. */
  runWhenLoaded(batch: BatchModel | undefined, action: () => void): void {
    if (!batch?.needsLoading) return action();
    batch
      .loadFiles()
      .then(() => {
        if (!this.isDisposed) action();
      })
      .catch((error) => this.logger.warn(`An action on batch ${batch.id} failed: ${getErrorCode(error)}`));
  }

  createBatch(newBatch: NewBatch): BatchModel {
    const batch = this.register(createId(), {
      ...newBatch,
      sortOrder: ++this.lastSortOrder,
      createdAt: Date.now(),
      updatedAt: Date.now(),
      isAccepted: false,
      isHidden: newBatch.isAttachment,
      shouldSaveToGallery: false,
      hasTemporarySources: false,
      indexCount: 0,
      stopReason: "connectionLost",
      unlistedStopReason: "connectionLost",
      storedTotals: createTotals(),
    });
    this.markChanged(batch);
    return batch;
  }

  deleteBatch(batch: BatchModel): void {
    if (this.isDisposed || !this.batchesById.has(batch.id)) return;
    const { peerId, direction, wireId } = batch.record;
    this.batchesById.delete(batch.id);
    this.batchesByWireKey.delete(getWireKey(peerId, direction, wireId));
    if (isStored(batch)) {
      this.getVisibleIds(peerId).delete(batch.id);
      this.ignoredIds.add(batch.id);
      this.writer.deleteBatch(batch, () => {
        this.storedUsageById?.delete(batch.id);
        this.ignoredIds.delete(batch.id);
      });
    }
    this.changeEvents.emit();
  }

  dispose(): void {
    this.writer.dispose();
    this.isDisposed = true;
  }

  private loadBatch(batchId: string): BatchModel | undefined {
    if (this.isDisposed || this.ignoredIds.has(batchId)) return undefined;
    const record = this.table.readBatch(batchId);
    if (record === "unreadable") this.ignoredIds.add(batchId);
    return typeof record === "object" ? this.register(batchId, record) : undefined;
  }

  private register(id: string, record: BatchRecord): BatchModel {
    const batch = new BatchModel(id, record, this.owner);
    this.batchesById.set(id, batch);
    this.batchesByWireKey.set(getWireKey(record.peerId, record.direction, record.wireId), batch);
    return batch;
  }

  private getVisibleIds(peerId: string): Set<string> {
    const visibleIds =
      this.visibleIdsByPeerId.get(peerId) ??
      new Set(this.isDisposed ? [] : this.table.listVisibleIds(peerId));
    this.visibleIdsByPeerId.set(peerId, visibleIds);
    return visibleIds;
  }

  private markChanged(batch: BatchModel): void {
    if (this.isDisposed || !this.batchesById.has(batch.id)) return;
    if (isStored(batch)) {
      const visibleIds = this.getVisibleIds(batch.record.peerId);
      if (batch.record.isHidden) visibleIds.delete(batch.id);
      else visibleIds.add(batch.id);
      this.writer.markDirty(batch);
    }
    this.changeEvents.emit();
  }
}
