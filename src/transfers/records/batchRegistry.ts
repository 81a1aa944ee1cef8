import { createId } from "../../common/createId";
import { createEmitter } from "../../common/emitter";
import { getErrorMessage, type Logger } from "../../common/logger";
import { formatTransferId, parseTransferId } from "../../protocol/transferFrames";
import type { Storage } from "../../storage/openStorage";
import { createRecordTable, type RecordTable } from "../../storage/recordTable";
import type { Direction } from "../transferTypes";
import { BatchModel, type BatchOwner, type Page } from "./batchModel";
import {
  batchRecordSchema,
  createTotals,
  pageSchema,
  replaceTotals,
  sumFiles,
  type BatchRecord,
  type FileRecord,
} from "./transferRecords";

const SAVE_DELAY_MS = 1000;
/** A large change is saved in steps, so that encryption never blocks the JavaScript thread for long. */
const MAX_PAGES_PER_SAVE = 16;
const BACKLOG_SAVE_DELAY_MS = 100;
const RETRY_SAVE_DELAY_MS = 5000;

type NewBatch = Pick<BatchRecord, "peerId" | "direction" | "wireId" | "isAttachment" | "summary">;

function getWireKey(peerId: string, direction: Direction, wireId: string): string {
  return `${peerId}:${direction}:${wireId}`;
}

/** Chat keeps its own record of an outgoing attachment. */
function isStored({ record }: BatchModel): boolean {
  return !record.isAttachment || record.direction === "in";
}

/** Every batch. Changes are saved in the background; `saveFiles` saves at once. */
export class BatchRegistry {
  readonly changeEvents = createEmitter();
  readonly settleEvents = createEmitter<BatchModel>();
  readonly startEvents = createEmitter<BatchModel>();

  private readonly storage: Storage;
  private readonly logger: Logger;
  private readonly batchTable: RecordTable<BatchRecord>;
  private readonly pageTable: RecordTable<FileRecord[]>;
  private readonly batchesById = new Map<string, BatchModel>();
  private readonly batchesByWireKey = new Map<string, BatchModel>();
  private readonly dirtyBatches = new Set<BatchModel>();
  /** Writes that have failed so far, oldest first. */
  private readonly pendingWrites = new Set<() => void>();
  private saveTimer: ReturnType<typeof setTimeout> | null = null;
  private isDisposed = false;

  private readonly owner: BatchOwner = {
    readPage: (batch, pageIndex) =>
      (this.isDisposed ? null : this.pageTable.get(formatTransferId(batch.id, pageIndex))) ?? [],
    onChanged: (batch) => this.markChanged(batch),
    onStarted: this.startEvents.emit,
    onSettled: this.settleEvents.emit,
  };

  constructor(storage: Storage, logger: Logger) {
    this.storage = storage;
    this.logger = logger;
    this.batchTable = createRecordTable(storage, "transfer_batches", batchRecordSchema);
    this.pageTable = createRecordTable(storage, "transfer_pages", pageSchema);
    const records = [...this.batchTable.getAll()].sort(([, a], [, b]) => a.createdAt - b.createdAt);
    for (const [id, record] of records) this.register(id, record);
  }

  /** Oldest first. */
  listBatches(): BatchModel[] {
    return [...this.batchesById.values()];
  }

  getBatch(batchId: string): BatchModel | undefined {
    return this.batchesById.get(batchId);
  }

  findBatch(peerId: string, direction: Direction, wireId: string): BatchModel | undefined {
    return this.batchesByWireKey.get(getWireKey(peerId, direction, wireId));
  }

  findTransfer(transferId: string): { batch: BatchModel; file: FileRecord } | undefined {
    const parsedId = parseTransferId(transferId);
    const batch = parsedId && this.getBatch(parsedId.batchId);
    const file = parsedId && batch?.getFile(parsedId.fileIndex);
    return batch && file ? { batch, file } : undefined;
  }

  createBatch(newBatch: NewBatch): BatchModel {
    const batch = this.register(createId(), {
      ...newBatch,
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

  /** If the rows cannot be deleted now, as on a full disk, a later save deletes them. */
  deleteBatch(batch: BatchModel): void {
    if (this.isDisposed || !this.batchesById.has(batch.id)) return;
    const { peerId, direction, wireId } = batch.record;
    this.batchesById.delete(batch.id);
    this.batchesByWireKey.delete(getWireKey(peerId, direction, wireId));
    this.dirtyBatches.delete(batch);
    if (isStored(batch)) this.addPendingWrite(() => this.deleteRows(batch));
    this.changeEvents.emit();
  }

  /** Throws if the records cannot be stored. */
  saveFiles(batch: BatchModel, files: readonly FileRecord[]): void {
    this.savePages(batch, batch.listPagesOf(files));
  }

  /** Calls `onSaved` once the records are stored: at once, or after a full disk has room again. */
  saveFilesOrDefer(batch: BatchModel, files: readonly FileRecord[], onSaved?: () => void): void {
    this.addPendingWrite(() => {
      if (!this.batchesById.has(batch.id)) return;
      this.saveFiles(batch, files);
      onSaved?.();
    });
  }

  dispose(): void {
    this.saveChanges(Infinity);
    if (this.saveTimer) clearTimeout(this.saveTimer);
    this.isDisposed = true;
  }

  private register(id: string, record: BatchRecord): BatchModel {
    const batch = new BatchModel(id, record, this.owner);
    this.batchesById.set(id, batch);
    this.batchesByWireKey.set(getWireKey(record.peerId, record.direction, record.wireId), batch);
    return batch;
  }

  private markChanged(batch: BatchModel): void {
    if (this.isDisposed || !this.batchesById.has(batch.id)) return;
    this.changeEvents.emit();
    if (!isStored(batch)) return;
    this.dirtyBatches.add(batch);
    this.scheduleSave(SAVE_DELAY_MS);
  }

  private scheduleSave(delayMs: number): void {
    this.saveTimer ??= setTimeout(() => {
      this.saveTimer = null;
      const isSaved = this.saveChanges(MAX_PAGES_PER_SAVE);
      if (!isSaved) this.scheduleSave(RETRY_SAVE_DELAY_MS);
      else if (this.dirtyBatches.size > 0) this.scheduleSave(BACKLOG_SAVE_DELAY_MS);
    }, delayMs);
  }

  private saveChanges(maxPagesPerBatch: number): boolean {
    return this.trySaving(() => {
      this.runPendingWrites();
      for (const batch of this.dirtyBatches) {
        this.savePages(batch, [...batch.dirtyPages].slice(0, maxPagesPerBatch));
      }
    });
  }

  private addPendingWrite(write: () => void): void {
    this.pendingWrites.add(write);
    if (!this.trySaving(() => this.runPendingWrites())) this.scheduleSave(RETRY_SAVE_DELAY_MS);
  }

  private runPendingWrites(): void {
    for (const write of this.pendingWrites) {
      write();
      this.pendingWrites.delete(write);
    }
  }

  private deleteRows(batch: BatchModel): void {
    this.storage.runInTransaction(() => {
      this.batchTable.delete(batch.id);
      for (let index = 0; index < batch.pageCount; index++) {
        this.pageTable.delete(formatTransferId(batch.id, index));
      }
    });
  }

  private trySaving(save: () => void): boolean {
    try {
      save();
      return true;
    } catch (error) {
      this.logger.warn(`Saving transfer records failed: ${getErrorMessage(error)}`);
      return false;
    }
  }

  private savePages(batch: BatchModel, pages: readonly Page[]): void {
    const storedTotals = { ...batch.record.storedTotals };
    const pageTotals = new Map(pages.map((page) => [page, sumFiles(page.files.values())]));
    for (const [page, totals] of pageTotals) replaceTotals(storedTotals, page.storedTotals, totals);
    const changes = { storedTotals, updatedAt: batch.isRunning ? Date.now() : batch.record.updatedAt };

    this.storage.runInTransaction(() => {
      for (const page of pages) {
        this.pageTable.put(formatTransferId(batch.id, page.index), [...page.files.values()]);
      }
      this.batchTable.put(batch.id, { ...batch.record, ...changes });
    });

    Object.assign(batch.record, changes);
    for (const [page, totals] of pageTotals) {
      page.storedTotals = totals;
      batch.dirtyPages.delete(page);
    }
    if (batch.dirtyPages.size === 0) this.dirtyBatches.delete(batch);
  }
}
