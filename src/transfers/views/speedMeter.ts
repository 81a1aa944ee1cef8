const WINDOW_MS = 3000;
const MIN_WINDOW_MS = 200;

/** The average rate of a byte counter over the last three seconds. */
export class SpeedMeter {
  /** Null while the counter has not moved within the window. */
  bytesPerSecond: number | null = null;

  private samples: { time: number; byteCount: number }[] = [];

  addSample(time: number, byteCount: number): void {
    // While nothing moves only the newest sample is kept, so that a wait does not lower the first reading.
    const isIdle = this.samples.every((sample) => sample.byteCount === byteCount);
    this.samples = isIdle ? [] : this.samples.filter((sample) => Math.abs(time - sample.time) <= WINDOW_MS);
    const [oldest] = this.samples;
    this.samples.push({ time, byteCount });
    const isMoving = oldest && time - oldest.time >= MIN_WINDOW_MS && byteCount > oldest.byteCount;
    this.bytesPerSecond = isMoving ? ((byteCount - oldest.byteCount) * 1000) / (time - oldest.time) : null;
  }
}
