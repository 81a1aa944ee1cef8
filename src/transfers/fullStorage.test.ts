import { describe, expect, test } from "vitest";

import {
  CHUNK,
  createSource,
  createTransferPair,
  hashOutputFiles,
  hashSources,
  startTransfer,
  waitForBoth,
} from "../../test/support/transferHelpers";

describe("storage", () => {
  test("refuses an offer that does not fit beside another accepted transfer, without a prompt", async () => {
    const { sender, receiver, pauseAfterChunks } = await createTransferPair({
      receiver: () => ({ getFreeBytes: () => 30 * CHUNK }),
    });
    await pauseAfterChunks([createSource("first", 20 * CHUNK)], 1);

    sender.transfers.send([receiver.id], [createSource("second", 12 * CHUNK)]);
    const { sent, received } = await waitForBoth(sender, receiver, "failed");

    expect([sent.stopReason, received.stopReason]).toEqual(["notEnoughStorage", "notEnoughStorage"]);
    expect(receiver.transfers.offers.get()).toEqual([]);
  });

  test("receives a refused offer on the receiver's Retry once space is freed", async () => {
    let freeBytes = 0;
    const { sender, receiver } = await createTransferPair({
      receiver: () => ({ getFreeBytes: () => freeBytes }),
    });
    const source = createSource("a.bin", CHUNK);
    sender.transfers.send([receiver.id], [source]);
    const { received } = await waitForBoth(sender, receiver, "failed");

    freeBytes = CHUNK;
    await receiver.transfers.retryBatch(received.id);
    await waitForBoth(sender, receiver, "done");

    expect(hashOutputFiles(receiver)).toEqual(hashSources([source]));
  });

  test("fails on both sides when the disk fills midway, and Retry resumes once space is freed", async () => {
    let capacityBytes = 12 * CHUNK;
    const writeOffsets: number[] = [];
    const { sender, receiver } = await createTransferPair({
      receiver: (fileSystem) => ({
        openFile(uri, mode) {
          const handle = fileSystem.openFile(uri, mode);
          return {
            ...handle,
            async write(offset, bytes) {
              if (offset >= capacityBytes) throw new Error("ENOSPC: no space left on device");
              writeOffsets.push(offset);
              return handle.write(offset, bytes);
            },
          };
        },
      }),
    });
    const source = createSource("a.bin", 20 * CHUNK);
    const batchId = await startTransfer(sender, receiver, [source]);
    const { sent, received } = await waitForBoth(sender, receiver, "failed");

    capacityBytes = Infinity;
    await sender.transfers.retryBatch(batchId);
    await waitForBoth(sender, receiver, "done");

    expect([sent.stopReason, received.stopReason]).toEqual(["notEnoughStorage", "notEnoughStorage"]);
    expect(writeOffsets).toHaveLength(20);
    expect(hashOutputFiles(receiver)).toEqual(hashSources([source]));
  });
});
