import type { FileUri } from "./fileSystem";

/** A plaintext copy in the cache directory. The caller deletes it. */
export interface PickedMedia {
  kind: "photo" | "video";
  uri: FileUri;
  /** Used only if it is sent as a file. */
  name: string;
  mimeType: string;
  /** In pixels as displayed, or 0 if unknown. */
  width: number;
  height: number;
  /** 0 for a photo. */
  durationMs: number;
}

/** Asks for formats that both phone systems display. Each method resolves to [] if the user cancels. */
export interface MediaPicker {
  /** The system picker runs outside the app and needs no permission. */
  pickFromLibrary(maxCount: number): Promise<PickedMedia[]>;
  /** Needs the camera permission, and for a video the microphone permission. */
  captureWithCamera(kind: PickedMedia["kind"]): Promise<PickedMedia[]>;
}

export interface AudioRecording {
  /** The current input level in dBFS, from -160 to 0. */
  getLevelDb(): number;
  /** Resolves to an MPEG-4 audio file in the cache directory. The caller deletes it. */
  stop(): Promise<FileUri>;
}

export interface AudioRecorder {
  /** Needs the microphone permission. The recording ends by itself after `maxDurationMs`. */
  startRecording(maxDurationMs: number): Promise<AudioRecording>;
}

export interface PlaybackStatus {
  state: "playing" | "paused" | "ended" | "failed";
  positionMs: number;
}

export interface AudioPlayback {
  play(): Promise<void>;
  pause(): void;
  seek(positionMs: number): Promise<void>;
  /** No status is reported afterwards. */
  release(): void;
}

export interface AudioPlayer {
  /** The playback starts paused. `onStatus` is called at each change, and periodically while playing. */
  loadFile(uri: FileUri, onStatus: (status: PlaybackStatus) => void): AudioPlayback;
}

export interface ChatMedia {
  picker: MediaPicker;
  recorder: AudioRecorder;
  player: AudioPlayer;
  /** Opens the system share sheet. */
  shareText(text: string): Promise<void>;
}
