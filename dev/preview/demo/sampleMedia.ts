import type { VoiceNote } from "../../../src/chat/chatTypes";
import { buildWaveform } from "../../../src/chat/waveform";
import type { PickedMedia } from "../../../src/platform/chatMedia";
import { importMedia, recordClip } from "../adapters/browserChatMedia";
import type { MemoryFileSystem } from "../adapters/memoryFileSystem";

const CLIP_MS = 2000;
const FRAME_INTERVAL_MS = 40;
const RIDGE_COUNT = 4;

/** Draws hills under a sun whose height depends on `phase`, from 0 to 1. */
function drawLandscape(canvas: HTMLCanvasElement, hue: number, phase: number): void {
  const { width, height } = canvas;
  const context = canvas.getContext("2d");
  if (!context) throw new Error("The canvas has no 2d context");
  const sky = context.createLinearGradient(0, 0, 0, height * 0.7);
  sky.addColorStop(0, `hsl(${hue} 65% 52%)`);
  sky.addColorStop(1, "hsl(32 95% 76%)");
  context.fillStyle = sky;
  context.fillRect(0, 0, width, height);

  context.fillStyle = "hsl(48 100% 90%)";
  context.beginPath();
  context.arc(width * 0.68, height * (0.45 - phase * 0.25), Math.min(width, height) * 0.1, 0, 2 * Math.PI);
  context.fill();

  for (let ridge = 0; ridge < RIDGE_COUNT; ridge += 1) {
    context.fillStyle = `hsl(${hue + 20} 35% ${52 - ridge * 11}%)`;
    context.beginPath();
    for (let x = 0; x <= width; x += 4) {
      const angle = (x / width) * (5 + ridge) + ridge * 2 + hue;
      context.lineTo(
        x,
        height * (0.55 + ridge * 0.11 + 0.05 * Math.sin(angle) + 0.015 * Math.sin(angle * 3.3)),
      );
    }
    context.lineTo(width, height);
    context.lineTo(0, height);
    context.fill();
  }
}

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
