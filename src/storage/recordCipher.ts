import type { ZodType } from "zod";

import { decryptBytes, encryptBytes, type EncryptedBytes } from "../common/aesGcm";
import { decodeJson, encodeJson } from "../common/json";
import type { Logger } from "../common/logger";

export interface EncryptedRow extends EncryptedBytes {
  id: string;
}

/** Binds each record to its table and row id, so that a ciphertext cannot be moved to another row. */
export interface RecordCipher {
  encrypt(tableName: string, id: string, record: unknown): EncryptedBytes;
  /** Logs and returns null for a record that is corrupt or does not match `schema`. */
  decrypt<Value>(tableName: string, row: EncryptedRow, schema: ZodType<Value>): Value | null;
}

export function createRecordCipher(key: Uint8Array, logger: Logger): RecordCipher {
  return {
    encrypt: (tableName, id, record) => encryptBytes(key, encodeJson(record), `${tableName}:${id}`),
    decrypt(tableName, row, schema) {
      const plaintext = decryptBytes(key, row, `${tableName}:${row.id}`);
      const result = plaintext && schema.safeParse(decodeJson(plaintext));
      if (result?.success) return result.data;
      logger.warn(`Record ${row.id} in table ${tableName} is unreadable`);
      return null;
    },
  };
}
