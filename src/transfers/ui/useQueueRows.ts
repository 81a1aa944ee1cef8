import { useIsFocused } from "expo-router";
import { useMemo, useState } from "react";

import { createStore } from "../../common/store";
import { useServices } from "../../ui/useServices";
import { useStore } from "../../ui/useStore";
import { isSingleFile } from "./BatchRow";

const MAX_AUTO_EXPANDED_FILE_COUNT = 50;
const NO_IDS = createStore<readonly string[]>([]);

export interface QueueRows {
  /** The batch ids, with the transfer ids of the expanded batch after its own. */
  rowIds: readonly string[];
  isTransferRow(index: number): boolean;
  expandedBatchId: string | null;
  expandBatch(batchId: string | null): void;
}

/** One batch is expanded at a time. Until the user chooses one, it is the newest, unless that is long. */
export function useQueueRows(peerId: string): QueueRows {
  const { transfers } = useServices();
  const batchIds = useStore(transfers.getBatchIds(peerId));
  const [chosenBatchId, expandBatch] = useState<string | null>();

  function getDefaultBatchId(): string | null {
    const batch = batchIds[0] === undefined ? null : transfers.getBatch(batchIds[0]).get();
    return batch && !isSingleFile(batch) && batch.fileCount <= MAX_AUTO_EXPANDED_FILE_COUNT ? batch.id : null;
  }

  const expandedBatchId = chosenBatchId === undefined ? getDefaultBatchId() : chosenBatchId;
  const startIndex = expandedBatchId === null ? 0 : batchIds.indexOf(expandedBatchId) + 1;
  const allTransferIds = useStore(
    expandedBatchId !== null && startIndex > 0 ? transfers.getTransferIds(expandedBatchId) : NO_IDS,
  );
  // If a covered screen is hidden, its rows measure zero and FlashList mounts every one of them.
  const isFocused = useIsFocused();
  const transferIds = useMemo(
    () => (isFocused ? allTransferIds : allTransferIds.slice(0, MAX_AUTO_EXPANDED_FILE_COUNT)),
    [isFocused, allTransferIds],
  );
  const rowIds = useMemo(
    () => batchIds.slice(0, startIndex).concat(transferIds, batchIds.slice(startIndex)),
    [batchIds, startIndex, transferIds],
  );
  const isTransferRow = (index: number): boolean =>
    index >= startIndex && index < startIndex + transferIds.length;
  return { rowIds, isTransferRow, expandedBatchId, expandBatch };
}
