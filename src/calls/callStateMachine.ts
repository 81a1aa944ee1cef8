import { MEDIA_CONNECT_TIMEOUT_MS, RING_TIMEOUT_MS } from "../common/limits";
import type { MediaState } from "../platform/callMedia";
import type { Call, CallRecord, EndReason } from "./callTypes";

type CallControl = "isMuted" | "isPeerMuted" | "isSpeakerOn" | "isHeld";

export type CallEvent =
  | { type: "accept" }
  | { type: "media"; state: MediaState }
  | { type: "control"; control: CallControl; value: boolean }
  | { type: "end"; reason: EndReason };

export interface CallTimeout {
  delayMs: number;
  reason: "unanswered" | "mediaFailed";
}

const RING_TIMEOUT: CallTimeout = { delayMs: RING_TIMEOUT_MS, reason: "unanswered" };
const MEDIA_TIMEOUT: CallTimeout = { delayMs: MEDIA_CONNECT_TIMEOUT_MS, reason: "mediaFailed" };

const DEFAULT_CONTROLS = {
  isMuted: false,
  isPeerMuted: false,
  isSpeakerOn: false,
  isHeld: false,
  isInterrupted: false,
};

export function createCall(details: Pick<Call, "id" | "peerId" | "direction" | "startedAt">): Call {
  return {
    ...details,
    ...DEFAULT_CONTROLS,
    state: "ringing",
    connectedAt: null,
    durationSec: 0,
    endReason: null,
  };
}

export function isAwaitingAnswer({ state, direction }: CallRecord): boolean {
  return state === "ringing" && direction === "incoming";
}

export function isMissedIncomingCall({ state, direction }: CallRecord): boolean {
  return state === "missed" && direction === "incoming";
}

/** Returns the timeout that runs in the call's state. It is the same object until the timer must restart. */
export function getCallTimeout({ state, isInterrupted }: Call): CallTimeout | null {
  if (state === "ringing") return RING_TIMEOUT;
  return state === "connecting" || isInterrupted ? MEDIA_TIMEOUT : null;
}

function getFinalState({ state, direction }: Call, reason: EndReason): Call["state"] {
  if (state !== "ringing") return "ended";
  if (direction === "incoming") return reason === "hangUp" ? "declined" : "missed";
  if (reason === "peerHangUp" || reason === "busy") return "declined";
  return reason === "unanswered" ? "missed" : "ended";
}

function finishCall(call: Call, reason: EndReason, now: number): Call {
  return {
    ...call,
    ...DEFAULT_CONTROLS,
    state: getFinalState(call, reason),
    endReason: reason,
    durationSec: Math.max(0, Math.floor((now - (call.connectedAt ?? now)) / 1000)),
  };
}

function applyMediaState(call: Call, mediaState: MediaState, now: number): Call {
  if (call.state === "ringing") return call;
  if (mediaState === "failed") return finishCall(call, "mediaFailed", now);
  if (call.state === "connecting") {
    return mediaState === "connected" ? { ...call, state: "active", connectedAt: now } : call;
  }
  const isInterrupted = mediaState === "interrupted";
  return isInterrupted === call.isInterrupted ? call : { ...call, isInterrupted };
}

/** Returns `call` itself if `event` does not apply in its state. */
export function applyCallEvent(call: Call, event: CallEvent, now: number): Call {
  if (call.endReason !== null) return call;
  switch (event.type) {
    case "accept":
      return call.state === "ringing" ? { ...call, state: "connecting" } : call;
    case "media":
      return applyMediaState(call, event.state, now);
    case "control":
      return call[event.control] === event.value ? call : { ...call, [event.control]: event.value };
    case "end":
      return finishCall(call, event.reason, now);
  }
}
