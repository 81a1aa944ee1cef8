import { useEffect, useState } from "react";

import { getErrorMessage } from "../../common/logger";
import { useServices } from "../../ui/useServices";
import type { ReceivedFile, ReceivedFileQuery } from "../transferTypes";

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
  const [files, setFiles] = useState<readonly ReceivedFile[] | null>(null);
  const [hasFailed, setHasFailed] = useState(false);
  const [reloadCount, setReloadCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    let isQuerying = false;
    let isStale = false;

    // A running batch changes the usage faster than a large query ends, so queries never overlap.
    async function runQuery(): Promise<void> {
      isStale = isQuerying;
      if (isQuerying) return;
      isQuerying = true;
      const foundFiles = await transfers.findReceivedFiles({ search, sort }).catch((error: unknown) => {
        platform.logger.warn(`findReceivedFiles failed: ${getErrorMessage(error)}`);
        return null;
      });
      isQuerying = false;
      if (!isCurrent) return;
      setFiles(foundFiles);
      setHasFailed(foundFiles === null);
      if (isStale) await runQuery();
    }

    void runQuery();
    const unsubscribe = transfers.storageUsage.subscribe(() => void runQuery());
    return () => {
      isCurrent = false;
      unsubscribe();
    };
  }, [transfers, platform, search, sort, reloadCount]);

  return { files, hasFailed, reload: () => setReloadCount(reloadCount + 1) };
}
