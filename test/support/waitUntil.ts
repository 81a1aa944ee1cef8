import { setTimeout as sleep } from "node:timers/promises";

const POLL_INTERVAL_MS = 5;

// Captured before any test installs fake timers, so that waiting for I/O works under them.
const getRealTime = performance.now.bind(performance);

/** Resolves to the first truthy result of `condition`. */
export async function waitUntil<Value>(condition: () => Value | Promise<Value>, timeoutMs = 30_000) {
  const deadline = getRealTime() + timeoutMs;
  for (;;) {
    const value = await condition();
    if (value) return value;
    if (getRealTime() > deadline)
      throw new Error(`Condition ${condition} is still false after ${timeoutMs} ms`);
    await sleep(POLL_INTERVAL_MS);
  }
}
