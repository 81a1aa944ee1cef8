import { afterEach, beforeEach, expect, it, vi } from "vitest";

import { createStore } from "../../common/store";
import { watchReceivedFiles } from "./watchReceivedFiles";

const QUERY_DURATION_MS = 500;

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function startWatching() {
  const storageUsage = createStore({ fileCount: 0, totalBytes: 0 });
  const queriedFileCounts: number[] = [];
  function findReceivedFiles() {
    queriedFileCounts.push(storageUsage.get().fileCount);
    return new Promise<never[]>((resolve) => setTimeout(resolve, QUERY_DURATION_MS, []));
  }
  const onFiles = vi.fn();
  const stop = watchReceivedFiles({ storageUsage, findReceivedFiles }, {}, { onFiles, onError() {} });
  return { storageUsage, queriedFileCounts, onFiles, stop };
}

it("spends a fifth of the time on queries while files keep arriving", async () => {
  const { storageUsage, onFiles } = startWatching();
  for (let fileCount = 1; fileCount <= 40; fileCount++) {
    storageUsage.set({ fileCount, totalBytes: 0 });
    await vi.advanceTimersByTimeAsync(250);
  }
  expect(onFiles.mock.calls.length * QUERY_DURATION_MS).toBe(10_000 / 5);
});

it("queries once more after changes that happened during a query", async () => {
  const { storageUsage, queriedFileCounts } = startWatching();
  storageUsage.set({ fileCount: 1, totalBytes: 0 });
  storageUsage.set({ fileCount: 2, totalBytes: 0 });
  await vi.runAllTimersAsync();
  expect(queriedFileCounts).toEqual([0, 2]);
});

it("reports no result after it has stopped", async () => {
  const { onFiles, stop } = startWatching();
  stop();
  await vi.runAllTimersAsync();
  expect(onFiles).not.toHaveBeenCalled();
});
