import type { VoiceNote } from "../../../src/chat/chatTypes";
import { buildWaveform } from "../../../src/chat/waveform";
import type { PickedMedia } from "../../../src/platform/chatMedia";
import { importMedia, recordClip } from "../adapters/browserChatMedia";
import type { MemoryFileSystem } from "../adapters/memoryFileSystem";
import { drawLandscape } from "./drawLandscape";

const CLIP_MS = 2000;
const FRAME_INTERVAL_MS = 40;

export async function createSamplePhoto(
  fileSystem: MemoryFileSystem,
  { width = 1200, height = 900, hue = 225 } = {},
): Promise<PickedMedia> {
  const canvas = Object.assign(document.createElement("canvas"), { width, height });
  drawLandscape(canvas, hue, 0.5);
  return importMedia(fileSystem, await (await fetch(canvas.toDataURL("image/jpeg"))).blob());
}

export async function createSampleVideo(fileSystem: MemoryFileSystem): Promise<PickedMedia> {
  const canvas = Object.assign(document.createElement("canvas"), { width: 640, height: 360 });
  const startedAt = performance.now();
  const drawFrame = (): void => drawLandscape(canvas, 185, (performance.now() - startedAt) / CLIP_MS);
  drawFrame();
  const timer = setInterval(drawFrame, FRAME_INTERVAL_MS);
  const clip = await recordClip(canvas.captureStream(), "video/mp4", CLIP_MS);
  clearInterval(timer);
  return importMedia(fileSystem, clip);
}

/** A short rising melody. */
export async function createSampleVoiceNote(fileSystem: MemoryFileSystem): Promise<VoiceNote> {
  const audioContext = new AudioContext();
  const output = audioContext.createMediaStreamDestination();
  const oscillator = audioContext.createOscillator();
  [392, 494, 587, 784].forEach((frequency, index) =>
    oscillator.frequency.setValueAtTime(frequency, audioContext.currentTime + index * 0.4),
  );
  oscillator.connect(new GainNode(audioContext, { gain: 0.15 })).connect(output);
  oscillator.start();
  const clip = await recordClip(output.stream, "audio/mp4", CLIP_MS);
  await audioContext.close();
  const levels = Array.from(
    { length: 40 },
    (_, index) => Math.abs(Math.sin(index / 3) * Math.cos(index * 1.3)) + 0.1,
  );
  return {
    uri: fileSystem.importBlob("melody.m4a", clip),
    durationMs: CLIP_MS,
    waveform: buildWaveform(levels),
  };
}
