import type { Subscribe } from "../common/emitter";

/** "needsAccount" is Android until the user has enabled the calling account. */
export type SystemCallAvailability = "available" | "needsAccount" | "unavailable";

export type SystemCallEndCause = "local" | "remote" | "unanswered" | "failed";

export interface SystemCallDetails {
  /** A lowercase UUID. */
  callId: string;
  direction: "incoming" | "outgoing";
  peerName: string;
}

/** An action on the system's call screen. It can also be the echo of a `SystemCalls` method. */
export type SystemCallEvent = { callId: string } & (
  | { type: "answer" }
  | { type: "end" }
  | { type: "mute"; isMuted: boolean }
  | { type: "speaker"; isSpeakerOn: boolean }
  | { type: "hold"; isHeld: boolean }
  /** The system cannot show the incoming call, so the app must ring. */
  | { type: "displayFailed" }
);

/** The system's call screen and the audio route. Without the screen, the route still follows these methods. */
export interface SystemCalls {
  getAvailability(): Promise<SystemCallAvailability>;
  /** Requests Android's phone permissions, then opens the setting that enables the calling account. */
  requestAccount(): Promise<void>;
  /** Reports a ringing call. Resolves to false if the system's screen does not show it. */
  startCall(details: SystemCallDetails): Promise<boolean>;
  reportAnswered(callId: string): void;
  reportConnected(callId: string): void;
  setMuted(callId: string, isMuted: boolean): void;
  setSpeakerOn(callId: string, isSpeakerOn: boolean): void;
  /** While enabled, the screen is off and ignores touches whenever the phone is held to the ear. */
  setProximitySensorEnabled(isEnabled: boolean): void;
  resume(callId: string): void;
  endCall(callId: string, cause: SystemCallEndCause): void;
  onEvent: Subscribe<SystemCallEvent>;
}
