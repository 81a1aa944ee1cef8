import type { Storage } from "../storage/openStorage";
import type { EncryptedRow } from "../storage/recordCipher";
import { callRecordSchema, type CallRecord } from "./callTypes";

export const MAX_RECENT_CALLS_PER_PEER = 50;

export interface CallRepository {
  /** Newest first, by order of insertion, so that a clock change does not reorder them. */
  listCalls(peerId: string): CallRecord[];
  /** Also deletes the peer's calls beyond MAX_RECENT_CALLS_PER_PEER. */
  addCall(call: CallRecord): void;
}

export function createCallRepository({ database, cipher, runInTransaction }: Storage): CallRepository {
  return {
    listCalls: (peerId) =>
      database
        .query<EncryptedRow>("SELECT id, nonce, body FROM calls WHERE peer_id = ? ORDER BY sort_order DESC", [
          peerId,
        ])
        .flatMap((row) => cipher.decrypt("calls", row, callRecordSchema) ?? []),
    addCall(call) {
      const { nonce, body } = cipher.encrypt("calls", call.id, callRecordSchema.parse(call));
      runInTransaction(() => {
        const [newestRow] = database.query<{ sortOrder: number | null }>(
          "SELECT MAX(sort_order) AS sortOrder FROM calls WHERE peer_id = ?",
          [call.peerId],
        );
        const sortOrder = (newestRow?.sortOrder ?? 0) + 1;
        database.run("INSERT INTO calls (id, peer_id, sort_order, nonce, body) VALUES (?, ?, ?, ?, ?)", [
          call.id,
          call.peerId,
          sortOrder,
          nonce,
          body,
        ]);
        database.run("DELETE FROM calls WHERE peer_id = ? AND sort_order <= ?", [
          call.peerId,
          sortOrder - MAX_RECENT_CALLS_PER_PEER,
        ]);
      });
    },
  };
}
