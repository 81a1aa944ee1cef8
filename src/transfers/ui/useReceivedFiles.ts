import { useEffect, useState } from "react";

import type { Unsubscribe } from "../../common/emitter";
import { getErrorCode } from "../../common/logger";
import { useServices } from "../../ui/useServices";
import type { ReceivedFile, ReceivedFileQuery } from "../transferTypes";
import { watchReceivedFiles } from "./watchReceivedFiles";

/** Each query reads every record, so none starts between keystrokes. */
const SEARCH_DEBOUNCE_MS = 200;

export interface ReceivedFilesResult {
  /** Null until the first query has finished. The previous result stays while the next one runs. */
  files: readonly ReceivedFile[] | null;
  hasFailed: boolean;
  reload(): void;
}

/** Runs the query again whenever a file is received or deleted. */
export function useReceivedFiles({
  search,
  sort,
}: Pick<ReceivedFileQuery, "search" | "sort">): ReceivedFilesResult {
  const { transfers, platform } = useServices();
  const [result, setResult] = useState<Omit<ReceivedFilesResult, "reload">>({
    files: null,
    hasFailed: false,
  });
  const [reloadCount, setReloadCount] = useState(0);

  useEffect(() => {
    let stopWatching: Unsubscribe | undefined;
    function startWatching(): void {
      stopWatching = watchReceivedFiles(
        transfers,
        { search, sort },
        {
          onFiles: (files) => setResult({ files, hasFailed: false }),
          onError(error) {
            platform.logger.warn(`findReceivedFiles failed: ${getErrorCode(error)}`);
            setResult({ files: null, hasFailed: true });
          },
        },
      );
    }
    const timer = setTimeout(startWatching, search ? SEARCH_DEBOUNCE_MS : 0);
    return () => {
      clearTimeout(timer);
      stopWatching?.();
    };
  }, [transfers, platform, search, sort, reloadCount]);

  return { ...result, reload: () => setReloadCount(reloadCount + 1) };
}
