import { MAX_WAVEFORM_LEVEL, WAVEFORM_BAR_COUNT } from "../protocol/chatFrames";

/** Anything quieter is drawn as silence. */
const NOISE_FLOOR_DB = -50;

/** Maps dBFS to a level from 0 to MAX_WAVEFORM_LEVEL. */
export function convertDbToLevel(levelDb: number): number {
  const fraction = 1 - levelDb / NOISE_FLOOR_DB;
  return fraction > 0 ? Math.round(Math.min(1, fraction) * MAX_WAVEFORM_LEVEL) : 0;
}

/** Resamples `levels` to WAVEFORM_BAR_COUNT means, scaled so that the loudest is MAX_WAVEFORM_LEVEL. */
export function buildWaveform(levels: readonly number[]): number[] {
  const levelsPerBar = levels.length / WAVEFORM_BAR_COUNT;
  const means = Array.from({ length: WAVEFORM_BAR_COUNT }, (_, barIndex) => {
    const bucket = levels.slice(
      Math.floor(barIndex * levelsPerBar),
      Math.ceil((barIndex + 1) * levelsPerBar),
    );
    return bucket.reduce((sum, level) => sum + level, 0) / Math.max(1, bucket.length);
  });
  const peak = Math.max(1, ...means);
  return means.map((mean) => Math.round((mean / peak) * MAX_WAVEFORM_LEVEL));
}
