import { getChunkCount, type RetryScope } from "../../protocol/transferFrames";
import { createYielder } from "../createYielder";
import { getStoppedState, isActiveState } from "../stopReasons";
import type { StopReason, TransferState } from "../transferTypes";
import {
  addToTotals,
  FILES_PER_PAGE,
  sumFiles,
  type BatchRecord,
  type FileRecord,
  type Totals,
} from "./transferRecords";

/** The most pages that one action may decrypt without yielding. */
const MAX_BLOCKING_PAGE_COUNT = 16;

export interface Page {
  readonly index: number;
  readonly files: Map<number, FileRecord>;
  /** This page's part of the batch's `storedTotals`. */
  storedTotals: Totals;
}

export interface BatchOwner {
  readPage(batch: BatchModel, pageIndex: number): FileRecord[];
  onChanged(batch: BatchModel): void;
  onStarted(batch: BatchModel): void;
  onSettled(batch: BatchModel): void;
}

/** The state of one batch and its files, in either direction. Pages are decrypted on first use. */
export class BatchModel {
  readonly id: string;
  readonly record: BatchRecord;
  readonly totals: Totals;
  readonly dirtyPages = new Set<Page>();
  isRunning = false;
  /** Bytes that crossed the network in this process. Unlike `transferredBytes`, a resume does not raise it. */
  movedBytes = 0;
  /** Outgoing only. No file is offered before it resolves, so that a kill never splits a selection. */
  selectionSaved: Promise<void> = Promise.resolve();

  private readonly owner: BatchOwner;
  private readonly pages = new Map<number, Page>();
  private readonly storedPageCount: number;
  private readonly activeCounts = new Map<TransferState, number>();
  private loading: Promise<void> | null = null;

  constructor(id: string, record: BatchRecord, owner: BatchOwner) {
    this.id = id;
    this.record = record;
    this.owner = owner;
    this.totals = { ...record.storedTotals };
    this.storedPageCount = Math.ceil(record.indexCount / FILES_PER_PAGE);
  }

  get isComplete(): boolean {
    return this.totals.doneCount === this.record.summary.fileCount;
  }

  /** True if listing the stopped files could block the JavaScript thread. */
  get needsLoading(): boolean {
    if (this.isComplete) return false;
    return this.loading !== null || this.storedPageCount - this.pages.size > MAX_BLOCKING_PAGE_COUNT;
  }

  get remainingBytes(): number {
    return this.record.summary.totalBytes - this.totals.transferredBytes - this.totals.cancelledBytes;
  }

  /** Counts the files in one active state, or in all of them. */
  countActiveFiles(state?: TransferState): number {
    if (state) return this.activeCounts.get(state) ?? 0;
    return [...this.activeCounts.values()].reduce((sum, count) => sum + count, 0);
  }

  countStoppedFiles(): { failed: number; cancelled: number } {
    const { listedCount, doneCount, cancelledCount } = this.totals;
    const failed = listedCount - doneCount - cancelledCount - this.countActiveFiles();
    const counts = { failed, cancelled: cancelledCount };
    if (!this.isRunning) {
      counts[getStoppedState(this.record.unlistedStopReason)] += this.record.summary.fileCount - listedCount;
    }
    return counts;
  }

  getFile(index: number): FileRecord | undefined {
    return index < this.record.indexCount ? this.getPage(index).files.get(index) : undefined;
  }

  /** Decrypts every page that is not in memory. For a large batch, await `loadFiles` first. */
  listFiles(): FileRecord[] {
    const files: FileRecord[] = [];
    for (let index = 0; index < this.record.indexCount; index += FILES_PER_PAGE) {
      files.push(...this.getPage(index).files.values());
    }
    return files;
  }

  listActiveFiles(): FileRecord[] {
    return this.listLoadedFiles().filter((file) => isActiveState(file.state));
  }

  /** Lists one stopped file, or all files in one stopped state. */
  listStoppedFiles(scope: RetryScope): FileRecord[] {
    if (typeof scope !== "number") {
      return this.countStoppedFiles()[scope] > 0
        ? this.listFiles().filter((file) => file.state === scope)
        : [];
    }
    const file = this.getFile(scope);
    return file?.stopReason ? [file] : [];
  }

  listPagesOf(files: readonly FileRecord[]): Page[] {
    return [...new Set(files.map((file) => this.getPage(file.index)))];
  }

  loadFiles(): Promise<void> {
    this.loading ??= this.loadPages().finally(() => (this.loading = null));
    return this.loading;
  }

  addFile(file: FileRecord): void {
    this.record.indexCount = Math.max(this.record.indexCount, file.index + 1);
    this.getPage(file.index).files.set(file.index, file);
    this.countFile(file, 1);
    this.markFileChanged(file);
  }

  updateFile(file: FileRecord, changes: Partial<FileRecord>): void {
    this.countFile(file, -1);
    Object.assign(file, changes);
    this.countFile(file, 1);
    this.markFileChanged(file);
  }

  queueFile(file: FileRecord, changes?: Partial<FileRecord>): void {
    this.updateFile(file, { ...changes, state: "queued", stopReason: undefined });
  }

  completeFile(file: FileRecord, changes?: Partial<FileRecord>): void {
    const chunksDone = getChunkCount(file.sizeBytes);
    this.updateFile(file, {
      ...changes,
      state: "done",
      stopReason: undefined,
      chunksDone,
      completedAt: Date.now(),
    });
  }

  /** Resets `chunksDone` unless the reason leaves the receiver's partial file usable. */
  stopFile(file: FileRecord, stopReason: StopReason): void {
    const state = getStoppedState(stopReason);
    const canResume =
      state === "failed" && stopReason !== "integrityFailed" && stopReason !== "sourceChanged";
    this.updateFile(file, { state, stopReason, chunksDone: canResume ? file.chunksDone : 0 });
  }

  updateRecord(changes: Partial<BatchRecord>): void {
    Object.assign(this.record, changes);
    this.owner.onChanged(this);
  }

  start(): void {
    this.isRunning = true;
    this.updateRecord({ stopReason: "connectionLost", unlistedStopReason: "connectionLost" });
    this.owner.onStarted(this);
  }

  /** Stops every active or unlisted file with `reason`. */
  settle(reason: StopReason): void {
    const wasRunning = this.isRunning;
    const activeFiles = this.listActiveFiles();
    for (const file of activeFiles) this.stopFile(file, reason);
    this.isRunning = false;
    this.updateRecord({ unlistedStopReason: reason, updatedAt: Date.now() });
    this.refreshStopReason(activeFiles.length > 0 ? reason : undefined);
    if (wasRunning) this.owner.onSettled(this);
  }

  /** Sets the reason that a stopped batch shows, from those of its files. */
  refreshStopReason(preferredReason?: StopReason): void {
    const reasons = this.listLoadedFiles().flatMap((file) => file.stopReason ?? []);
    if (this.totals.listedCount < this.record.summary.fileCount)
      reasons.unshift(this.record.unlistedStopReason);
    if (preferredReason) reasons.unshift(preferredReason);
    this.updateRecord({ stopReason: this.chooseStopReason(reasons) });
  }

  /** A failure outranks a cancellation. The fallbacks stand for files whose pages are not in memory. */
  private chooseStopReason(reasons: StopReason[]): StopReason | null {
    if (this.isComplete) return null;
    if (this.countStoppedFiles().failed === 0) return reasons[0] ?? "cancelledLocally";
    return reasons.find((reason) => getStoppedState(reason) === "failed") ?? "connectionLost";
  }

  private async loadPages(): Promise<void> {
    const yieldIfDue = createYielder();
    for (let pageIndex = 0; pageIndex < this.storedPageCount; pageIndex++) {
      this.getPage(pageIndex * FILES_PER_PAGE);
      await yieldIfDue();
    }
  }

  private listLoadedFiles(): FileRecord[] {
    return [...this.pages.values()].flatMap((page) => [...page.files.values()]);
  }

  private getPage(fileIndex: number): Page {
    const index = Math.floor(fileIndex / FILES_PER_PAGE);
    const loadedPage = this.pages.get(index);
    if (loadedPage) return loadedPage;

    const files = index < this.storedPageCount ? this.owner.readPage(this, index) : [];
    for (const file of files) {
      // The app stopped while this file was active.
      if (isActiveState(file.state)) Object.assign(file, { state: "failed", stopReason: "connectionLost" });
    }
    const page = {
      index,
      files: new Map(files.map((file) => [file.index, file])),
      storedTotals: sumFiles(files),
    };
    this.pages.set(index, page);
    return page;
  }

  private countFile(file: FileRecord, sign: 1 | -1): void {
    addToTotals(this.totals, file, sign);
    if (isActiveState(file.state))
      this.activeCounts.set(file.state, this.countActiveFiles(file.state) + sign);
  }

  private markFileChanged(file: FileRecord): void {
    this.dirtyPages.add(this.getPage(file.index));
    this.owner.onChanged(this);
  }
}
