export type CallTone = "ringback" | "ringtone";

export interface CallTones {
  /** Loops `tone` in place of the current one. Null stops it. */
  setTone(tone: CallTone | null): void;
  /** Frees the players. On iOS that deactivates the audio session, so it must wait until the call has ended. */
  release(): void;
}
