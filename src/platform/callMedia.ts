/** "interrupted" can recover; "failed" cannot. */
export type MediaState = "connected" | "interrupted" | "failed";

export interface MediaOptions {
  /** The addresses of the session's socket. */
  localAddress: string;
  remoteAddress: string;
  /** Receives each gathered `candidate:` attribute, unfiltered. */
  onCandidate(candidate: string): void;
  onStateChange(state: MediaState): void;
}

/** One audio-only WebRTC connection, with no STUN or TURN server. Descriptions are SDP text. */
export interface MediaConnection {
  createOffer(): Promise<string>;
  createAnswer(offer: string): Promise<string>;
  applyAnswer(answer: string): Promise<void>;
  /** Valid only after `createAnswer` or `applyAnswer` has resolved. */
  addCandidate(candidate: string): Promise<void>;
  setMicrophoneEnabled(isEnabled: boolean): void;
  setPlaybackEnabled(isEnabled: boolean): void;
  /** Resolves to a linear level from 0 to 1. */
  getRemoteAudioLevel(): Promise<number>;
  /** Releases the microphone. */
  close(): void;
}

export interface CallMedia {
  /** Opens the microphone. */
  open(options: MediaOptions): Promise<MediaConnection>;
}
