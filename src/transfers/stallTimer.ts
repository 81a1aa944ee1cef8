import { TRANSFER_STALL_TIMEOUT_MS } from "../common/limits";

/** Calls `onStall` after each full interval without `markActivity`. */
export class StallTimer {
  private hasActivity = false;
  private readonly timer: ReturnType<typeof setInterval>;

  constructor(onStall: () => void) {
    this.timer = setInterval(() => {
      if (!this.hasActivity) onStall();
      this.hasActivity = false;
    }, TRANSFER_STALL_TIMEOUT_MS);
  }

  markActivity(): void {
    this.hasActivity = true;
  }

  stop(): void {
    clearInterval(this.timer);
  }
}
