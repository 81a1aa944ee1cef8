import { MAX_VOICE_NOTE_MS, MIN_VOICE_NOTE_MS } from "../common/limits";
import { createStore } from "../common/store";
import type { AudioRecorder, AudioRecording } from "../platform/chatMedia";
import type { FileSystem } from "../platform/fileSystem";
import { WAVEFORM_BAR_COUNT } from "../protocol/chatFrames";
import type { VoiceNote } from "./chatTypes";
import { buildWaveform, convertDbToLevel } from "./waveform";

const SAMPLE_INTERVAL_MS = 100;

export interface RecordingState {
  /** True once the microphone is off. The note then waits to be sent or discarded. */
  isStopped: boolean;
  elapsedMs: number;
  /** The latest WAVEFORM_BAR_COUNT levels, or the whole note's waveform once it is stopped. */
  levels: readonly number[];
}

interface Take {
  /** Resolves to null if the microphone did not start. */
  recording: Promise<AudioRecording | null>;
  levels: number[];
  startedAt: number | null;
  timer?: ReturnType<typeof setInterval>;
  voiceNote?: Promise<VoiceNote | null>;
}

const INITIAL_STATE: RecordingState = { isStopped: false, elapsedMs: 0, levels: [] };

function getElapsedMs({ startedAt }: Take): number {
  return startedAt === null ? 0 : Math.min(MAX_VOICE_NOTE_MS, Math.round(performance.now() - startedAt));
}

/** Records one voice note at a time. `finish` and `discard` may be called while `start` is still pending. */
export class VoiceRecorder {
  /** Null while there is no recording. */
  readonly state = createStore<RecordingState | null>(null);
  private readonly recorder: AudioRecorder;
  private readonly fileSystem: Pick<FileSystem, "delete">;
  private take: Take | null = null;

  constructor(recorder: AudioRecorder, fileSystem: Pick<FileSystem, "delete">) {
    this.recorder = recorder;
    this.fileSystem = fileSystem;
  }

  async start(): Promise<void> {
    if (this.take) return;
    const starting = this.recorder.startRecording(MAX_VOICE_NOTE_MS);
    const take: Take = { recording: starting.catch(() => null), levels: [], startedAt: null };
    this.take = take;
    this.state.set(INITIAL_STATE);
    try {
      const recording = await starting;
      if (take.voiceNote) return;
      take.startedAt = performance.now();
      take.timer = setInterval(() => this.sampleLevel(take, recording), SAMPLE_INTERVAL_MS);
    } catch (error) {
      if (this.take === take) this.reset();
      throw error;
    }
  }

  /** Turns the microphone off and keeps the note for `finish` or `discard`. */
  stop(): void {
    const { take } = this;
    if (!take || take.voiceNote) return;
    const elapsedMs = getElapsedMs(take);
    // `finish` reports a failure to stop.
    this.stopTake(take).catch(() => {});
    if (elapsedMs < MIN_VOICE_NOTE_MS) this.reset();
    else this.state.set({ isStopped: true, elapsedMs, levels: buildWaveform(take.levels) });
  }

  /** Resolves to null, and deletes the file, if the note is shorter than MIN_VOICE_NOTE_MS. */
  async finish(): Promise<VoiceNote | null> {
    const { take } = this;
    this.reset();
    return take && this.stopTake(take);
  }

  async discard(): Promise<void> {
    const voiceNote = await this.finish();
    if (voiceNote) this.fileSystem.delete(voiceNote.uri);
  }

  private reset(): void {
    this.take = null;
    this.state.set(null);
  }

  private sampleLevel(take: Take, recording: AudioRecording): void {
    const elapsedMs = getElapsedMs(take);
    if (elapsedMs === MAX_VOICE_NOTE_MS) return this.stop();
    take.levels.push(convertDbToLevel(recording.getLevelDb()));
    this.state.set({ isStopped: false, elapsedMs, levels: take.levels.slice(-WAVEFORM_BAR_COUNT) });
  }

  private stopTake(take: Take): Promise<VoiceNote | null> {
    clearInterval(take.timer);
    const durationMs = getElapsedMs(take);
    take.voiceNote ??= take.recording.then(async (recording) => {
      if (!recording) return null;
      const uri = await recording.stop();
      if (durationMs >= MIN_VOICE_NOTE_MS) return { uri, durationMs, waveform: buildWaveform(take.levels) };
      this.fileSystem.delete(uri);
      return null;
    });
    return take.voiceNote;
  }
}
