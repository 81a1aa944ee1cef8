import * as z from "zod";

import type { ReadableStore } from "../common/store";
import type { SystemCallAvailability } from "../platform/systemCalls";

const endReasonSchema = z.enum([
  "hangUp",
  "peerHangUp",
  "unanswered",
  /** One of the two devices was in another call. */
  "busy",
  "microphoneUnavailable",
  "peerMicrophoneUnavailable",
  "mediaFailed",
  "sessionLost",
]);

export type EndReason = z.infer<typeof endReasonSchema>;

export const callRecordSchema = z.object({
  id: z.string(),
  peerId: z.string(),
  direction: z.enum(["incoming", "outgoing"]),
  state: z.enum(["ringing", "connecting", "active", "ended", "missed", "declined"]),
  startedAt: z.number(),
  /** Null unless audio has connected. */
  connectedAt: z.number().nullable(),
  durationSec: z.number(),
  /** Null until the call has finished. */
  endReason: endReasonSchema.nullable(),
});

export type CallRecord = z.infer<typeof callRecordSchema>;

export interface Call extends CallRecord {
  isMuted: boolean;
  isPeerMuted: boolean;
  isSpeakerOn: boolean;
  /** The system has put the call on hold, for example for a cellular call. */
  isHeld: boolean;
  /** Audio had connected, and has stopped arriving. */
  isInterrupted: boolean;
}

export type CallPrompt = { kind: "microphone" } | { kind: "callingAccount"; peerId: string };

export interface CallService {
  /** The one call across all sessions, while it is ringing, connecting or active. */
  readonly current: ReadableStore<Call | null>;
  /** The call that finished last, until `dismissLastCall` or the next call. */
  readonly lastCall: ReadableStore<Call | null>;
  readonly isPeerSpeaking: ReadableStore<boolean>;
  /** What the user must see before a call can be placed or answered. */
  readonly prompt: ReadableStore<CallPrompt | null>;
  readonly systemAvailability: ReadableStore<SystemCallAvailability>;

  /** Finished calls, newest first. */
  getRecentCalls(peerId: string): ReadableStore<readonly CallRecord[]>;
  /** Does nothing during another call or without a session. Sets `prompt` instead where one is due. */
  placeCall(peerId: string): Promise<void>;
  answerCall(): Promise<void>;
  /** Declines, cancels or ends the current call. */
  hangUp(): void;
  setMuted(isMuted: boolean): void;
  setSpeakerOn(isSpeakerOn: boolean): void;
  /** Takes the call off hold. */
  resumeCall(): void;
  requestCallingAccount(): Promise<void>;
  dismissPrompt(): void;
  dismissLastCall(): void;
  /** Ends the current call. */
  dispose(): void;
}
