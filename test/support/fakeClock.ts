import { onTestFinished, vi } from "vitest";

/** Fakes timers and Date for the current test. Sockets, files and `waitUntil` keep running in real time. */
export function installFakeClock() {
  vi.useFakeTimers({ toFake: ["setTimeout", "clearTimeout", "setInterval", "clearInterval", "Date"] });
  onTestFinished(() => void vi.useRealTimers());
}
