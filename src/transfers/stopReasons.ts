import type { TransferReject } from "../protocol/transferFrames";
import type { Direction, StopReason, TransferState } from "./transferTypes";

export function getStoppedState(reason: StopReason): "failed" | "cancelled" {
  const isCancellation =
    reason === "declined" || reason === "cancelledLocally" || reason === "cancelledByPeer";
  return isCancellation ? "cancelled" : "failed";
}

export function isActiveState(state: TransferState): boolean {
  return state !== "done" && state !== "failed" && state !== "cancelled";
}

/** A receiver cannot undo the sender's cancellation, or ask for content that was never offered. */
export function canRetry(direction: Direction, reason: StopReason | null): boolean {
  if (reason === null) return false;
  return direction === "out" || (reason !== "cancelledByPeer" && reason !== "sourceChanged");
}

export function encodeStopReason(reason: StopReason): TransferReject["reason"] {
  return reason === "cancelledLocally" || reason === "cancelledByPeer" ? "cancelled" : reason;
}

export function decodeStopReason(reason: TransferReject["reason"]): StopReason {
  return reason === "cancelled" ? "cancelledByPeer" : reason;
}
