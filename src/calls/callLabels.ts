import { isAwaitingAnswer } from "./callStateMachine";
import type { Call, CallRecord } from "./callTypes";

// Each function returns a key of the `calls` catalogue.

export type CallStatusKey =
  "incoming" | `status.${"calling" | "connecting" | "reconnecting" | "onHold" | "onCall"}`;

export function getStatusKey(call: Call): CallStatusKey {
  if (call.state === "ringing") return isAwaitingAnswer(call) ? "incoming" : "status.calling";
  if (call.isHeld) return "status.onHold";
  if (call.state === "connecting") return "status.connecting";
  return call.isInterrupted ? "status.reconnecting" : "status.onCall";
}

export type CallOutcome =
  | "declined"
  | "busy"
  | "unanswered"
  | "mediaFailed"
  | "mediaLost"
  | "sessionLost"
  | "microphoneUnavailable"
  | "peerMicrophoneUnavailable";

/** Returns null for a finished call that needs no explanation. */
export function getOutcome({ direction, state, endReason, connectedAt }: CallRecord): CallOutcome | null {
  switch (endReason) {
    case null:
    case "hangUp":
      return null;
    case "peerHangUp":
      return state === "declined" ? "declined" : null;
    case "busy":
    case "unanswered":
      return direction === "outgoing" ? endReason : null;
    case "mediaFailed":
      return connectedAt === null ? "mediaFailed" : "mediaLost";
    default:
      return endReason;
  }
}

export type RecentCallKind =
  "incoming" | "outgoing" | "missed" | "unanswered" | "declined" | "busy" | "cancelled" | "failed";

export function getRecentCallKind({ direction, state, endReason, connectedAt }: CallRecord): RecentCallKind {
  if (connectedAt !== null) return direction;
  if (state === "missed") return direction === "incoming" ? "missed" : "unanswered";
  if (state === "declined") return endReason === "busy" ? "busy" : "declined";
  return endReason === "hangUp" || endReason === "peerHangUp" ? "cancelled" : "failed";
}
