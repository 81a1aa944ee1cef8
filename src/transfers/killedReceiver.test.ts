import { cpSync } from "node:fs";
import path from "node:path";

import { expect, test, vi } from "vitest";

import { installFakeClock } from "../../test/support/fakeClock";
import { createTemporaryDirectory } from "../../test/support/temporaryDirectory";
import { connectDevices } from "../../test/support/testDevice";
import {
  CHUNK,
  createSource,
  createTransferPair,
  getBatch,
  hashOutputFiles,
  hashSources,
  listPartialFiles,
  startTransfer,
  waitForBoth,
} from "../../test/support/transferHelpers";
import { waitUntil } from "../../test/support/waitUntil";

type Step = "beforeSaving" | "writing" | "verifying" | "verified" | "recorded" | "renamed";

/** Restarts the receiver from a copy of its disk at `killStep`, which is what a kill there leaves behind. */
async function killReceiverAt(killStep: Step) {
  installFakeClock();
  const directory = createTemporaryDirectory();
  let isKilled = false;

  function reachStep(step: Step, outputDirectory: string) {
    if (step !== killStep || isKilled) return;
    isKilled = true;
    cpSync(path.dirname(outputDirectory), directory, { recursive: true });
    pair.getReceiverSocket().silence();
  }

  const pair = await createTransferPair({
    receiver: ({ outputDirectory, ...fileSystem }) => ({
      openFile(uri, mode) {
        const handle = fileSystem.openFile(uri, mode);
        return {
          ...handle,
          async write(offset, bytes) {
            await handle.write(offset, bytes);
            reachStep("beforeSaving", outputDirectory);
            // Lets the background save of the records run.
            if (offset === 0) vi.advanceTimersByTime(1000);
            else reachStep("writing", outputDirectory);
          },
        };
      },
      async hashFile(uri) {
        reachStep("verifying", outputDirectory);
        const sha256 = await fileSystem.hashFile(uri);
        reachStep("verified", outputDirectory);
        return sha256;
      },
      moveFile(source, destination) {
        reachStep("recorded", outputDirectory);
        fileSystem.moveFile(source, destination);
        reachStep("renamed", outputDirectory);
      },
    }),
  });
  const source = createSource("a.bin", 4 * CHUNK);
  const batchId = await startTransfer(pair.sender, pair.receiver, [source]);
  await waitUntil(() => isKilled);
  pair.getSenderSocket().drop();
  return { ...pair, source, batchId, receiver: await pair.receiver.restart({ directory }) };
}

test.each([
  ["beforeSaving", undefined, 0],
  ["writing", "failed", 1],
  ["verifying", "failed", 1],
  ["verified", "failed", 1],
  ["recorded", "done", 0],
  ["renamed", "done", 0],
] as const)(
  "a kill at step %s restarts with the batch %s and %i partial files",
  async (step, state, partialCount) => {
    const { sender, receiver, source } = await killReceiverAt(step);

    expect(getBatch(receiver, sender)?.state).toBe(state);
    expect(listPartialFiles(receiver)).toHaveLength(partialCount);
    expect(hashOutputFiles(receiver)).toEqual(state === "done" ? hashSources([source]) : {});
  },
);

test.each([
  ["beforeSaving", 4],
  ["writing", 2],
  ["verifying", 0],
  ["verified", 0],
  ["recorded", 0],
  ["renamed", 0],
] as const)("Retry after a kill at step %s sends %i chunks and leaves one copy", async (step, chunkCount) => {
  const { sender, receiver, source, batchId, countSentChunks } = await killReceiverAt(step);
  receiver.transfers.offers.subscribe(([offer]) => offer && receiver.transfers.acceptOffer(offer.id));
  await connectDevices(sender, receiver);

  await sender.transfers.retryBatch(batchId);
  await waitForBoth(sender, receiver, "done");

  expect(countSentChunks()).toBe(chunkCount);
  expect([listPartialFiles(receiver), hashOutputFiles(receiver)]).toEqual([[], hashSources([source])]);
});
