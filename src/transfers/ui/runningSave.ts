import { createStore } from "../../common/store";
import type { SaveOptions } from "../../platform/fileActions";
import { DURATIONS_MS } from "../../ui/theme";

export interface RunningSave {
  fileCount: number;
  savedCount: number;
  /** From 0 to 1, by bytes. */
  fraction: number;
  cancel(): void;
}

/** Null until a save has run for longer than a sheet takes to open, so that a quick one shows no sheet. */
export const runningSave = createStore<RunningSave | null>(null);

/** Publishes the progress of `saveFiles` in `runningSave`. Resolves to null if the user cancels it. */
export async function trackSave<Result>(
  files: readonly { sizeBytes: number }[],
  saveFiles: (options: SaveOptions) => Promise<Result>,
): Promise<Result | null> {
  const totalBytes = files.reduce((total, { sizeBytes }) => total + sizeBytes, 0);
  const controller = new AbortController();
  const { signal } = controller;
  let progress = { savedCount: 0, savedBytes: 0 };
  let timer: ReturnType<typeof setInterval> | undefined;

  function stopPublishing(): void {
    clearInterval(timer);
    if (runningSave.get()?.cancel === cancel) runningSave.set(null);
  }

  function cancel(): void {
    controller.abort();
    stopPublishing();
  }

  function publishProgress(): void {
    const fraction = totalBytes === 0 ? 0 : progress.savedBytes / totalBytes;
    runningSave.set({ fileCount: files.length, savedCount: progress.savedCount, fraction, cancel });
  }

  try {
    const result = await saveFiles({
      signal,
      onProgress(latestProgress) {
        progress = latestProgress;
        timer ??= setInterval(publishProgress, DURATIONS_MS.sheet);
      },
    });
    return signal.aborted ? null : result;
  } catch (error) {
    if (signal.aborted) return null;
    throw error;
  } finally {
    stopPublishing();
  }
}
