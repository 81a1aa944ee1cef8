import type { ZodType } from "zod";

import type { Storage } from "./openStorage";
import type { EncryptedRow } from "./recordCipher";

/** A table with only the columns `id`, `nonce` and `body`. */
export interface RecordTable<Value> {
  get(id: string): Value | null;
  /** Records by id. Unreadable ones are skipped and stay in the table. */
  getAll(): Map<string, Value>;
  put(id: string, record: Value): void;
  delete(id: string): void;
}

export function createRecordTable<Value>(
  { database, cipher }: Pick<Storage, "database" | "cipher">,
  tableName: string,
  schema: ZodType<Value>,
): RecordTable<Value> {
  return {
    get(id) {
      const [row] = database.query<EncryptedRow>(`SELECT id, nonce, body FROM ${tableName} WHERE id = ?`, [
        id,
      ]);
      return row ? cipher.decrypt(tableName, row, schema) : null;
    },
    getAll() {
      const records = new Map<string, Value>();
      for (const row of database.query<EncryptedRow>(`SELECT id, nonce, body FROM ${tableName}`)) {
        const record = cipher.decrypt(tableName, row, schema);
        if (record !== null) records.set(row.id, record);
      }
      return records;
    },
    put(id, record) {
      const { nonce, body } = cipher.encrypt(tableName, id, record);
      database.run(`INSERT OR REPLACE INTO ${tableName} (id, nonce, body) VALUES (?, ?, ?)`, [
        id,
        nonce,
        body,
      ]);
    },
    delete: (id) => database.run(`DELETE FROM ${tableName} WHERE id = ?`, [id]),
  };
}
