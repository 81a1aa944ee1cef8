import type { Unsubscribe } from "../../common/emitter";
import type { ReceivedFile, ReceivedFileQuery, TransferService } from "../transferTypes";

/** A running transfer changes the files continuously, and needs the JavaScript thread between queries. */
const PAUSE_TO_QUERY_DURATION_RATIO = 4;
const MAX_PAUSE_MS = 3000;

export interface ReceivedFilesObserver {
  onFiles(files: ReceivedFile[]): void;
  onError(error: unknown): void;
}

/** Runs `query` now, and again whenever a file is received or deleted. Queries never overlap. */
export function watchReceivedFiles(
  transfers: Pick<TransferService, "findReceivedFiles" | "storageUsage">,
  query: ReceivedFileQuery,
  { onFiles, onError }: ReceivedFilesObserver,
): Unsubscribe {
  let state: "idle" | "busy" | "stale" | "stopped" = "idle";
  let pauseTimer: ReturnType<typeof setTimeout> | undefined;

  async function runQuery(): Promise<void> {
    const startedAt = performance.now();
    try {
      const files = await transfers.findReceivedFiles(query);
      if (state !== "stopped") onFiles(files);
    } catch (error) {
      if (state !== "stopped") onError(error);
    }
    if (state === "stopped") return;
    const pauseMs = (performance.now() - startedAt) * PAUSE_TO_QUERY_DURATION_RATIO;
    pauseTimer = setTimeout(endPause, Math.min(pauseMs, MAX_PAUSE_MS));
  }

  function requestQuery(): void {
    const isIdle = state === "idle";
    state = isIdle ? "busy" : "stale";
    if (isIdle) void runQuery();
  }

  function endPause(): void {
    const isStale = state === "stale";
    state = "idle";
    if (isStale) requestQuery();
  }

  requestQuery();
  const unsubscribe = transfers.storageUsage.subscribe(requestQuery);
  return () => {
    state = "stopped";
    clearTimeout(pauseTimer);
    unsubscribe();
  };
}
