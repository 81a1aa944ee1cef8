import { afterEach, beforeEach, describe, expect, it, vi } from "vitest";

import { VoiceRecorder } from "./voiceRecorder";

function createRecorder() {
  const recording = { getLevelDb: vi.fn(() => -25), stop: vi.fn(async () => "note.m4a") };
  const startRecording = vi.fn(async () => recording);
  const fileSystem = { delete: vi.fn() };
  return {
    recorder: new VoiceRecorder({ startRecording }, fileSystem),
    startRecording,
    recording,
    fileSystem,
  };
}

async function recordFor(durationMs: number) {
  const fixture = createRecorder();
  await fixture.recorder.start();
  await vi.advanceTimersByTimeAsync(durationMs);
  return fixture;
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

describe("VoiceRecorder", () => {
  it("publishes the elapsed time and the live levels", async () => {
    const { recorder } = await recordFor(300);

    expect(recorder.state.get()).toEqual({ isStopped: false, elapsedMs: 300, levels: [50, 50, 50] });
  });

  it("keeps a note of 1 s", async () => {
    const { recorder } = await recordFor(1000);

    expect(await recorder.finish()).toMatchObject({ uri: "note.m4a", durationMs: 1000 });
  });

  it("deletes a note of 999 ms", async () => {
    const { recorder, fileSystem } = await recordFor(999);

    expect(await recorder.finish()).toBeNull();
    expect(fileSystem.delete).toHaveBeenCalledWith("note.m4a");
  });

  it("draws speech and then silence in the waveform", async () => {
    const { recorder, recording } = await recordFor(4000);
    recording.getLevelDb.mockReturnValue(-160);
    await vi.advanceTimersByTimeAsync(4000);

    const voiceNote = await recorder.finish();

    expect(voiceNote?.waveform).toEqual([...Array(20).fill(100), ...Array(20).fill(0)]);
  });

  it("stops at 5 minutes and keeps the note", async () => {
    const { recorder, recording } = await recordFor(310_000);

    expect(recording.stop).toHaveBeenCalledOnce();
    expect(await recorder.finish()).toMatchObject({ durationMs: 300_000 });
  });

  it("does not count the time after an interruption", async () => {
    const { recorder } = await recordFor(2000);

    recorder.stop();
    await vi.advanceTimersByTimeAsync(9000);

    expect(await recorder.finish()).toMatchObject({ durationMs: 2000 });
  });

  it("deletes a discarded note", async () => {
    const { recorder, fileSystem } = await recordFor(2000);

    await recorder.discard();

    expect(fileSystem.delete).toHaveBeenCalledWith("note.m4a");
  });

  it("turns the microphone off if the touch ends before it has started", async () => {
    const { recorder, recording } = createRecorder();

    await Promise.all([recorder.start(), recorder.finish()]);

    expect(recording.stop).toHaveBeenCalledOnce();
    expect(vi.getTimerCount()).toBe(0);
  });

  it("returns to idle if the microphone does not start", async () => {
    const { recorder, startRecording } = createRecorder();
    startRecording.mockRejectedValue(new Error("Microphone is busy"));

    await expect(recorder.start()).rejects.toThrow("Microphone is busy");

    expect(recorder.state.get()).toBeNull();
  });
});
