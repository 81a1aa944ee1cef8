export type CallTone = "ringback" | "ringtone";

export interface CallTones {
  /** Loops `tone` in place of the current one. Null stops it. */
  setTone(tone: CallTone | null): void;
}
