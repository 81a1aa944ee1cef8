import { formatTransferId } from "../../protocol/transferFrames";
import type { Storage } from "../../storage/openStorage";
import type { EncryptedRow } from "../../storage/recordCipher";
import { createRecordTable, type RecordTable } from "../../storage/recordTable";
import type { Direction } from "../transferTypes";
import {
  batchRecordSchema,
  pageSchema,
  type BatchRecord,
  type FileRecord,
  type Totals,
} from "./transferRecords";

const TABLE_NAME = "transfer_batches";

export type StoredUsage = Pick<Totals, "storedCount" | "storedBytes">;

/** True if start-up must clean up after the batch, or count it as interrupted. */
function needsRecovery(record: BatchRecord): boolean {
  const { isAttachment, hasTemporarySources, stopReason, isHidden } = record;
  const isInterrupted = stopReason === "connectionLost" && !isHidden;
  const isIncomplete = record.storedTotals.doneCount < record.summary.fileCount;
  return isAttachment || hasTemporarySources || hasUnsavedFiles(record) || (isInterrupted && isIncomplete);
}

/** True for an outgoing batch until every file of its selection has been stored. */
export function hasUnsavedFiles({ direction, storedTotals, summary }: BatchRecord): boolean {
  return direction === "out" && storedTotals.listedCount < summary.fileCount;
}

/** The stored batches and their pages. Only `readBatch` and `readPage` decrypt. */
export class BatchTable {
  private readonly storage: Storage;
  private readonly pageTable: RecordTable<FileRecord[]>;

  constructor(storage: Storage) {
    this.storage = storage;
    this.pageTable = createRecordTable(storage, "transfer_pages", pageSchema);
  }

  getLastSortOrder(): number {
    const sql = `SELECT MAX(sort_order) AS sortOrder FROM ${TABLE_NAME}`;
    return this.storage.database.query<{ sortOrder: number | null }>(sql)[0]?.sortOrder ?? 0;
  }

  listIdsToRecover(): string[] {
    return this.listIds("needs_recovery = 1", []);
  }

  listVisibleIds(peerId: string): string[] {
    return this.listIds("peer_id = ? AND is_hidden = 0", [peerId]);
  }

  findIds(peerId: string, direction: Direction, wireId: string): string[] {
    return this.listIds("peer_id = ? AND wire_key = ?", [peerId, `${direction}:${wireId}`]);
  }

  /** By batch id, for the batches that hold received files. */
  readUsage(): Map<string, StoredUsage> {
    const rows = this.storage.database.query<StoredUsage & { id: string }>(
      `SELECT id, stored_count AS storedCount, stored_bytes AS storedBytes
       FROM ${TABLE_NAME} WHERE stored_count > 0`,
    );
    return new Map(rows.map((row) => [row.id, row]));
  }

  readBatch(batchId: string): BatchRecord | "absent" | "unreadable" {
    const { database, cipher } = this.storage;
    const sql = `SELECT id, nonce, body FROM ${TABLE_NAME} WHERE id = ?`;
    const [row] = database.query<EncryptedRow>(sql, [batchId]);
    return row ? (cipher.decrypt(TABLE_NAME, row, batchRecordSchema) ?? "unreadable") : "absent";
  }

  readPage(batchId: string, pageIndex: number): FileRecord[] {
    return this.pageTable.get(formatTransferId(batchId, pageIndex)) ?? [];
  }

  /** Writes the record and the pages, which are keyed by page index, in one transaction. */
  writeBatch(batchId: string, record: BatchRecord, pages: ReadonlyMap<number, FileRecord[]>): void {
    const { database, cipher, runInTransaction } = this.storage;
    const { nonce, body } = cipher.encrypt(TABLE_NAME, batchId, record);
    runInTransaction(() => {
      for (const [index, files] of pages) this.pageTable.put(formatTransferId(batchId, index), files);
      database.run(
        `INSERT OR REPLACE INTO ${TABLE_NAME}
         (sort_order, id, peer_id, wire_key, is_hidden, needs_recovery, stored_count, stored_bytes, nonce, body)
         VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
        [
          record.sortOrder,
          batchId,
          record.peerId,
          `${record.direction}:${record.wireId}`,
          Number(record.isHidden),
          Number(needsRecovery(record)),
          record.storedTotals.storedCount,
          record.storedTotals.storedBytes,
          nonce,
          body,
        ],
      );
    });
  }

  deleteBatch(batchId: string): void {
    const { database, runInTransaction } = this.storage;
    runInTransaction(() => {
      database.run(`DELETE FROM ${TABLE_NAME} WHERE id = ?`, [batchId]);
      // A page id is the batch id, "_" and digits, and ":" follows "9" in ASCII.
      database.run("DELETE FROM transfer_pages WHERE id > ? AND id < ?", [`${batchId}_`, `${batchId}_:`]);
    });
  }

  /** Oldest first. */
  private listIds(condition: string, parameters: readonly string[]): string[] {
    const sql = `SELECT id FROM ${TABLE_NAME} WHERE ${condition} ORDER BY sort_order`;
    return this.storage.database.query<{ id: string }>(sql, parameters).map(({ id }) => id);
  }
}
