import { CHUNK_SIZE_BYTES, MAX_UNACKNOWLEDGED_CHUNKS } from "../../common/limits";
import {
  formatTransferId,
  MAX_OUTSTANDING_FILES,
  transferAcceptFrame,
  transferAckFrame,
  transferRejectFrame,
  type TransferAccept,
} from "../../protocol/transferFrames";
import type { Session } from "../../sessions/sessionTypes";
import { encodeStopReason } from "../stopReasons";
import type { StopReason } from "../transferTypes";

/** A quarter of the sender's window: it never drains, and few frames are sealed. */
const ACK_INTERVAL_BYTES = (MAX_UNACKNOWLEDGED_CHUNKS * CHUNK_SIZE_BYTES) / 4;

export interface Rejection {
  attempt: number;
  reason: StopReason;
}

/** The receiver's frames on one session. Each `wireId` is the sender's batch id. */
export class ReplyChannel {
  readonly session: Session;
  /** Every later offer of the session is accepted without a prompt. */
  shouldAcceptAll = false;

  /** By batch id, or by transfer id for one file. */
  private readonly rejections = new Map<string, Rejection>();
  private readonly positionsByWireId = new Map<string, Map<number, number>>();
  private unacknowledgedBytes = 0;

  constructor(session: Session) {
    this.session = session;
  }

  sendAccept(wireId: string, accept: TransferAccept): void {
    // An earlier position could belong to data that has since been deleted.
    for (const [index] of accept.positions) this.positionsByWireId.get(wireId)?.delete(index);
    this.session.send(transferAcceptFrame, wireId, accept);
  }

  acknowledgeChunk(wireId: string, index: number, chunksDone: number, byteCount: number): void {
    const positions = this.positionsByWireId.get(wireId) ?? new Map<number, number>();
    this.positionsByWireId.set(wireId, positions.set(index, chunksDone));
    this.unacknowledgedBytes += byteCount;
    if (this.unacknowledgedBytes >= ACK_INTERVAL_BYTES || positions.size >= MAX_OUTSTANDING_FILES)
      this.sendAcks();
  }

  /** Also carries the pending positions, so that small files need no `ack` of their own for them. */
  sendVerified(wireId: string, indexes: number[]): void {
    if (indexes.length === 0) return;
    const positions = this.positionsByWireId.get(wireId) ?? new Map<number, number>();
    for (const index of indexes) positions.delete(index);
    this.positionsByWireId.delete(wireId);
    this.session.send(transferAckFrame, wireId, { positions: [...positions], verified: indexes });
    this.sendAcks();
  }

  /** Rejects one file, or the whole batch if `index` is absent. */
  sendReject(wireId: string, rejection: Rejection, index?: number): void {
    this.rejections.set(getRejectionKey(wireId, index), rejection);
    this.session.send(transferRejectFrame, wireId, {
      from: "receiver",
      attempt: rejection.attempt,
      reason: encodeStopReason(rejection.reason),
      indexes: index === undefined ? undefined : [index],
    });
  }

  /** Returns true, and rejects again, if `attempt` has been rejected: its `fileMeta` was in flight or repeated. */
  repeatReject(wireId: string, attempt: number, index?: number): boolean {
    const rejection = this.rejections.get(getRejectionKey(wireId, index));
    if (!rejection || attempt > rejection.attempt) return false;
    this.sendReject(wireId, rejection, index);
    return true;
  }

  private sendAcks(): void {
    for (const [wireId, positions] of this.positionsByWireId) {
      if (positions.size === 0) continue;
      this.session.send(transferAckFrame, wireId, { positions: [...positions], verified: [] });
    }
    this.positionsByWireId.clear();
    this.unacknowledgedBytes = 0;
  }
}

function getRejectionKey(wireId: string, index: number | undefined): string {
  return index === undefined ? wireId : formatTransferId(wireId, index);
}
