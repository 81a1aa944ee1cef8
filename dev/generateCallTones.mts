// Writes the files in assets/sounds/. Run it with `node dev/generateCallTones.mts`.
import { writeFileSync } from "node:fs";

const SAMPLE_RATE = 16_000;
const WAV_HEADER_BYTES = 44;

function getSine(frequency: number, time: number): number {
  return Math.sin(2 * Math.PI * frequency * time);
}

/** One second of 425 Hz, with ramps that avoid clicks. */
function getRingbackSample(time: number): number {
  const envelope = Math.max(0, Math.min(1, time / 0.02, (1 - time) / 0.02));
  return 0.2 * envelope * getSine(425, time);
}

/** Two rising arpeggios of decaying notes. */
function getRingtoneSample(time: number): number {
  const frequencies = [659.26, 783.99, 1046.5, 0, 659.26, 783.99, 1174.66];
  return frequencies.reduce((sum, frequency, noteIndex) => {
    const age = time - noteIndex * 0.18;
    if (age < 0) return sum;
    const envelope = Math.min(1, age / 0.005) * Math.exp(-6 * age);
    return sum + 0.45 * envelope * (getSine(frequency, age) + 0.2 * getSine(frequency * 4, age));
  }, 0);
}

/** Mono 16-bit PCM. */
function writeWav(name: string, durationSec: number, getSample: (time: number) => number): void {
  const sampleCount = durationSec * SAMPLE_RATE;
  const wav = Buffer.alloc(WAV_HEADER_BYTES + sampleCount * 2);
  wav.write("RIFF", 0);
  wav.writeUInt32LE(wav.length - 8, 4);
  wav.write("WAVEfmt ", 8);
  wav.writeUInt32LE(16, 16);
  wav.writeUInt16LE(1, 20);
  wav.writeUInt16LE(1, 22);
  wav.writeUInt32LE(SAMPLE_RATE, 24);
  wav.writeUInt32LE(SAMPLE_RATE * 2, 28);
  wav.writeUInt16LE(2, 32);
  wav.writeUInt16LE(16, 34);
  wav.write("data", 36);
  wav.writeUInt32LE(sampleCount * 2, 40);
  for (let index = 0; index < sampleCount; index += 1) {
    wav.writeInt16LE(Math.round(getSample(index / SAMPLE_RATE) * 32_767), WAV_HEADER_BYTES + index * 2);
  }
  writeFileSync(new URL(`../assets/sounds/${name}.wav`, import.meta.url), wav);
}

writeWav("ringback", 4, getRingbackSample);
writeWav("ringtone", 3, getRingtoneSample);
