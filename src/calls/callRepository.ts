import type { Storage } from "../storage/openStorage";
import type { EncryptedRow } from "../storage/recordCipher";
import { callRecordSchema, type CallRecord } from "./callTypes";

export const MAX_RECENT_CALLS_PER_PEER = 50;

const NEWEST_SORT_ORDER = "(SELECT COALESCE(MAX(sort_order), 0) FROM calls WHERE peer_id = ?)";

export interface CallRepository {
  /** Newest first, by order of insertion, so that a clock change does not reorder them. */
  listCalls(peerId: string): CallRecord[];
  /** Inserts or replaces the call, and deletes the peer's calls beyond MAX_RECENT_CALLS_PER_PEER. */
  saveCall(call: CallRecord): void;
}

export function createCallRepository({ database, cipher, runInTransaction }: Storage): CallRepository {
  return {
    listCalls: (peerId) =>
      database
        .query<EncryptedRow>("SELECT id, nonce, body FROM calls WHERE peer_id = ? ORDER BY sort_order DESC", [
          peerId,
        ])
        .flatMap((row) => cipher.decrypt("calls", row, callRecordSchema) ?? []),
    saveCall(call) {
      const { nonce, body } = cipher.encrypt("calls", call.id, callRecordSchema.parse(call));
      runInTransaction(() => {
        database.run(
          `INSERT INTO calls (id, peer_id, sort_order, nonce, body) VALUES (?, ?, ${NEWEST_SORT_ORDER} + 1, ?, ?)
           ON CONFLICT (id) DO UPDATE SET nonce = excluded.nonce, body = excluded.body`,
          [call.id, call.peerId, call.peerId, nonce, body],
        );
        database.run(`DELETE FROM calls WHERE peer_id = ? AND sort_order <= ${NEWEST_SORT_ORDER} - ?`, [
          call.peerId,
          call.peerId,
          MAX_RECENT_CALLS_PER_PEER,
        ]);
      });
    },
  };
}
