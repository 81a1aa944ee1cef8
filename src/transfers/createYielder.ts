const MAX_BLOCKING_MS = 30;

/** Returns a function to await in a long loop. It lets input and frames through every 30 ms. */
export function createYielder(): () => Promise<void> {
  let lastYieldAt = Date.now();
  return async () => {
    if (Math.abs(Date.now() - lastYieldAt) < MAX_BLOCKING_MS) return;
    await new Promise((resolve) => setTimeout(resolve, 0));
    lastYieldAt = Date.now();
  };
}
