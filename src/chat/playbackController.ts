import { createEmitter } from "../common/emitter";
import { createStore } from "../common/store";
import type { AudioPlayback, AudioPlayer, PlaybackStatus } from "../platform/chatMedia";
import type { FileUri } from "../platform/fileSystem";

export interface PlaybackState {
  messageKey: string;
  isPlaying: boolean;
  positionMs: number;
}

/** Lets one message of a conversation play at a time. It plays voice notes itself; videos only claim it. */
export class PlaybackController {
  /** Null while no message is selected. */
  readonly state = createStore<PlaybackState | null>(null);
  readonly failures = createEmitter();
  private readonly player: AudioPlayer;
  private playback: AudioPlayback | null = null;
  private hasStarted = false;

  constructor(player: AudioPlayer) {
    this.player = player;
  }

  /** Stops any other message and marks this one as playing. */
  claim(messageKey: string): void {
    this.selectMessage(messageKey);
    this.updateState({ isPlaying: true });
  }

  async play(messageKey: string, plaintextUri: Promise<FileUri>): Promise<void> {
    this.claim(messageKey);
    // Another note may be selected, or this one paused, during each wait.
    const shouldPlay = (): boolean =>
      this.state.get()?.messageKey === messageKey && this.state.get()?.isPlaying === true;
    try {
      const uri = await plaintextUri;
      if (!shouldPlay()) return;
      if (!this.playback) {
        const positionMs = this.state.get()?.positionMs ?? 0;
        this.playback = this.player.loadFile(uri, (status) => this.handleStatus(status));
        if (positionMs > 0) await this.playback.seek(positionMs);
      }
      if (shouldPlay()) await this.playback?.play();
    } catch (error) {
      if (shouldPlay()) this.stop();
      throw error;
    }
  }

  pause(): void {
    this.playback?.pause();
    this.updateState({ isPlaying: false });
  }

  async seek(messageKey: string, positionMs: number): Promise<void> {
    this.selectMessage(messageKey);
    this.updateState({ positionMs });
    await this.playback?.seek(positionMs);
  }

  stop(): void {
    this.playback?.release();
    this.playback = null;
    this.hasStarted = false;
    this.state.set(null);
  }

  private selectMessage(messageKey: string): void {
    if (this.state.get()?.messageKey === messageKey) return;
    this.stop();
    this.state.set({ messageKey, isPlaying: false, positionMs: 0 });
  }

  private updateState(changes: Partial<PlaybackState>): void {
    const state = this.state.get();
    if (state) this.state.set({ ...state, ...changes });
  }

  private handleStatus({ state, positionMs }: PlaybackStatus): void {
    if (state === "ended" || state === "failed") this.stop();
    if (state === "failed") this.failures.emit();
    if (state === "playing") {
      this.hasStarted = true;
      this.updateState({ isPlaying: true, positionMs });
    }
    // A loading player also reports "paused"; only a pause after playing comes from the system.
    if (state === "paused" && this.hasStarted) {
      this.hasStarted = false;
      this.updateState({ isPlaying: false });
    }
  }
}
