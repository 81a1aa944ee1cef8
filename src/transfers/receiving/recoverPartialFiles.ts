import { PARTIAL_FILE_EXPIRY_MS } from "../../common/limits";
import { tryDelete } from "../fileErrors";
import type { BatchModel } from "../records/batchModel";
import type { ReceiverParts } from "./receiverParts";

function isExpired(batch: BatchModel): boolean {
  return !batch.isRunning && Date.now() - batch.record.updatedAt >= PARTIAL_FILE_EXPIRY_MS;
}

/** Finishes the moves that a kill interrupted, and deletes partial files that are unknown or abandoned. */
export function recoverPartialFiles({
  platform,
  registry,
  partialFiles,
  outputDirectory,
}: ReceiverParts): void {
  for (const { name, uri } of partialFiles.listEntries()) {
    const transfer = registry.findTransfer(name);
    if (!transfer) {
      tryDelete(platform, uri);
      continue;
    }
    const { batch, file } = transfer;
    if (batch.isRunning) continue;
    if (file.location === "app") {
      const failure = outputDirectory.saveFiles(batch, [file]).get(file);
      if (failure) batch.stopFile(file, failure);
    } else if (file.state !== "failed" || isExpired(batch)) {
      tryDelete(platform, uri);
      if (file.state === "failed") batch.updateFile(file, { chunksDone: 0 });
    } else {
      const chunksDone = partialFiles.readChunksDone(batch, file) ?? 0;
      if (chunksDone !== file.chunksDone) batch.updateFile(file, { chunksDone });
    }
  }
  for (const batch of registry.listLoadedBatches()) {
    if (batch.record.isAttachment && isExpired(batch)) registry.deleteBatch(batch);
  }
}
