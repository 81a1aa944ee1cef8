import { getErrorCode, type Logger } from "../../common/logger";
import { createYielder } from "../createYielder";
import type { BatchModel, Page } from "./batchModel";
import type { BatchTable } from "./batchTable";
import { replaceTotals, sumFiles, type FileRecord } from "./transferRecords";

const SAVE_DELAY_MS = 1000;
/** A large change is saved in steps, so that encryption never blocks the JavaScript thread for long. */
const MAX_PAGES_PER_SAVE = 16;
const BACKLOG_SAVE_DELAY_MS = 100;
const RETRY_SAVE_DELAY_MS = 5000;

/** Stores changed batches in the background, or at once on request. */
export class BatchWriter {
  private readonly table: BatchTable;
  private readonly logger: Logger;
  private readonly dirtyBatches = new Set<BatchModel>();
  private readonly deletedBatches = new WeakSet<BatchModel>();
  /** Writes that have failed so far, oldest first. */
  private readonly pendingWrites = new Set<() => void>();
  private saveTimer: ReturnType<typeof setTimeout> | null = null;
  private isDisposed = false;

  constructor(table: BatchTable, logger: Logger) {
    this.table = table;
    this.logger = logger;
  }

  markDirty(batch: BatchModel): void {
    this.dirtyBatches.add(batch);
    this.scheduleSave(SAVE_DELAY_MS);
  }

  /** Throws if the records cannot be stored. */
  saveFiles(batch: BatchModel, files: readonly FileRecord[]): void {
    this.savePages(batch, batch.listPagesOf(files));
  }

  /** Calls `onSaved` once the records are stored: at once, or after a full disk has free space again. */
  saveFilesOrDefer(batch: BatchModel, files: readonly FileRecord[], onSaved?: () => void): void {
    this.addPendingWrite(() => {
      if (this.deletedBatches.has(batch)) return;
      this.saveFiles(batch, files);
      onSaved?.();
    });
  }

  /** Saves the changed pages without blocking. After a failure it leaves the rest to the background save. */
  async saveInSteps(batch: BatchModel): Promise<void> {
    const pages = [...batch.dirtyPages];
    const yieldIfDue = createYielder();
    for (let start = 0; start < pages.length; start += MAX_PAGES_PER_SAVE) {
      if (this.isDisposed || this.deletedBatches.has(batch)) return;
      if (!this.trySaving(() => this.savePages(batch, pages.slice(start, start + MAX_PAGES_PER_SAVE))))
        return;
      await yieldIfDue();
    }
  }

  /** If the rows cannot be deleted now, as on a full disk, a later save deletes them. */
  deleteBatch(batch: BatchModel, onDeleted: () => void): void {
    this.deletedBatches.add(batch);
    this.dirtyBatches.delete(batch);
    this.addPendingWrite(() => {
      this.table.deleteBatch(batch.id);
      onDeleted();
    });
  }

  dispose(): void {
    this.saveChanges(Infinity);
    if (this.saveTimer) clearTimeout(this.saveTimer);
    this.isDisposed = true;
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

  private trySaving(save: () => void): boolean {
    try {
      save();
      return true;
    } catch (error) {
      this.logger.warn(`Saving transfer records failed: ${getErrorCode(error)}`);
      return false;
    }
  }

  private savePages(batch: BatchModel, pages: readonly Page[]): void {
    const storedTotals = { ...batch.record.storedTotals };
    const pageTotals = new Map(pages.map((page) => [page, sumFiles(page.files.values())]));
    for (const [page, totals] of pageTotals) replaceTotals(storedTotals, page.storedTotals, totals);
    const changes = { storedTotals, updatedAt: batch.isRunning ? Date.now() : batch.record.updatedAt };

    const filesByPageIndex = new Map(pages.map((page) => [page.index, [...page.files.values()]]));
    this.table.writeBatch(batch.id, { ...batch.record, ...changes }, filesByPageIndex);

    Object.assign(batch.record, changes);
    for (const [page, totals] of pageTotals) {
      page.storedTotals = totals;
      batch.dirtyPages.delete(page);
    }
    if (batch.dirtyPages.size === 0) this.dirtyBatches.delete(batch);
  }
}
