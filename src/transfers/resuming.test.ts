import { randomBytes } from "node:crypto";
import {
  appendFileSync,
  copyFileSync,
  readFileSync,
  rmSync,
  truncateSync,
  utimesSync,
  writeFileSync,
} from "node:fs";

import { describe, expect, test, vi } from "vitest";

import { installFakeClock } from "../../test/support/fakeClock";
import { connectDevices, waitForRequest } from "../../test/support/testDevice";
import {
  acceptNextOffer,
  CHUNK,
  createSource,
  createTransferPair,
  dropAtSixtyPercent,
  getBatch,
  hashOutputFiles,
  hashSources,
  listPartialFiles,
  listTransfers,
  retryWithReconnect,
  startTransfer,
  waitForBoth,
  waitForOffer,
} from "../../test/support/transferHelpers";
import { waitUntil } from "../../test/support/waitUntil";

const DAY_MS = 24 * 60 * 60 * 1000;

function overwriteFile(uri: string, sizeBytes: number) {
  writeFileSync(uri, randomBytes(sizeBytes));
  utimesSync(uri, 1, 1);
}

describe("after a drop", () => {
  test("both sides fail as connectionLost and count one interrupted batch", async () => {
    const { sender, receiver } = await dropAtSixtyPercent();

    const expected = { state: "failed", stopReason: "connectionLost", canRetry: true, failedCount: 1 };
    expect([getBatch(sender, receiver), getBatch(receiver, sender)]).toMatchObject([expected, expected]);
    expect(receiver.transfers.activity.get()).toMatchObject({ isBusy: false, interruptedCount: 1 });
  });

  test.each(["sender", "receiver"])(
    "a restart and Retry on the %s sends only the 8 remaining chunks of 20",
    async (side) => {
      const pair = await dropAtSixtyPercent();
      const [sender, receiver] = [await pair.sender.restart(), await pair.receiver.restart()];

      await (side === "sender" ? retryWithReconnect(sender, receiver) : retryWithReconnect(receiver, sender));
      await waitForBoth(sender, receiver, "done");

      expect(pair.countSentChunks()).toBe(8);
      expect(hashOutputFiles(receiver)).toEqual(hashSources([pair.source]));
    },
  );

  test("a restart keeps the receiver's progress on display", async () => {
    const pair = await dropAtSixtyPercent();

    const receiver = await pair.receiver.restart();

    expect(getBatch(receiver, pair.sender)).toMatchObject({ state: "failed", transferredBytes: 12 * CHUNK });
  });

  test("retrying a batch sends only the missing files", async () => {
    const { sender, receiver, pauseAfterChunks, getSenderSocket, countSentChunks } =
      await createTransferPair();
    const sources = ["a", "b", "c"].map((name) => createSource(name, 8 * CHUNK));
    await pauseAfterChunks(sources, 20);
    getSenderSocket().drop();

    await retryWithReconnect(sender, receiver);
    await waitForBoth(sender, receiver, "done");

    expect(countSentChunks()).toBe(4);
    expect(hashOutputFiles(receiver)).toEqual(hashSources(sources));
  });

  test("both sides may retry everything that was interrupted at the same time", async () => {
    const { sender, receiver, source, countSentChunks } = await dropAtSixtyPercent();
    await connectDevices(sender, receiver);

    await Promise.all([
      sender.transfers.retryInterrupted(receiver.id),
      receiver.transfers.retryInterrupted(sender.id),
    ]);
    await waitForBoth(sender, receiver, "done");

    expect(countSentChunks()).toBe(8);
    expect(hashOutputFiles(receiver)).toEqual(hashSources([source]));
  });

  test("Retry resolves to false if the connection is declined", async () => {
    const { sender, receiver, batchId } = await dropAtSixtyPercent();

    const retry = sender.transfers.retryBatch(batchId);
    receiver.sessions.answerRequest((await waitForRequest(sender, receiver)).id, "decline");

    expect(await retry).toBe(false);
  });

  test("a flipped byte in the resumed prefix fails the check, leaves no file, and Retry starts from zero", async () => {
    const { sender, receiver, source, batchId, countSentChunks } = await dropAtSixtyPercent();
    const [partialPath = ""] = listPartialFiles(receiver);
    writeFileSync(
      partialPath,
      readFileSync(partialPath).map((byte, index) => (index === 7 ? ~byte : byte)),
    );

    await retryWithReconnect(sender, receiver);
    await waitUntil(() => getBatch(receiver, sender)?.stopReason === "integrityFailed");
    expect(getBatch(sender, receiver)).toMatchObject({ stopReason: "integrityFailed", transferredBytes: 0 });
    expect([listPartialFiles(receiver), hashOutputFiles(receiver)]).toEqual([[], {}]);

    await sender.transfers.retryBatch(batchId);
    await waitForBoth(sender, receiver, "done");
    expect(countSentChunks()).toBe(8 + 20);
    expect(hashOutputFiles(receiver)).toEqual(hashSources([source]));
  });

  test("a truncated partial file resumes from its last whole chunk", async () => {
    const { sender, receiver, source, countSentChunks } = await dropAtSixtyPercent();
    truncateSync(listPartialFiles(receiver)[0] ?? "", 5 * CHUNK + 10);

    await retryWithReconnect(sender, receiver);
    await waitForBoth(sender, receiver, "done");

    expect(countSentChunks()).toBe(15);
    expect(hashOutputFiles(receiver)).toEqual(hashSources([source]));
  });

  test.each([
    [6, 1],
    [7, 0],
  ])("after %i days, %i partial files remain", async (dayCount, expectedCount) => {
    const pair = await dropAtSixtyPercent();
    installFakeClock();
    vi.setSystemTime(Date.now() + dayCount * DAY_MS);

    const receiver = await pair.receiver.restart();

    expect(listPartialFiles(receiver)).toHaveLength(expectedCount);
  });
});

describe("a source that changes", () => {
  test("is sent from the start if it has new content of the same size", async () => {
    const { sender, receiver, source, countSentChunks } = await dropAtSixtyPercent();
    overwriteFile(source.uri, 20 * CHUNK);

    await retryWithReconnect(sender, receiver);
    await waitForBoth(sender, receiver, "done");

    expect(countSentChunks()).toBe(20);
    expect(hashOutputFiles(receiver)).toEqual(hashSources([source]));
  });

  test.each([
    ["is overwritten", "sourceChanged", (uri: string) => overwriteFile(uri, 4 * CHUNK)],
    ["shrinks", "sourceChanged", (uri: string) => truncateSync(uri, 2 * CHUNK)],
    ["vanishes", "sourceMissing", (uri: string) => rmSync(uri)],
  ])("fails and leaves no file if it %s after hashing", async (_change, stopReason, changeSource) => {
    const { sender, receiver } = await createTransferPair();
    const source = createSource("a.bin", 4 * CHUNK);
    sender.transfers.send([receiver.id], [source]);
    await waitForOffer(receiver);

    changeSource(source.uri);
    await acceptNextOffer(receiver);
    const { sent } = await waitForBoth(sender, receiver, "failed");

    expect(sent.stopReason).toBe(stopReason);
    expect([listPartialFiles(receiver), hashOutputFiles(receiver)]).toEqual([[], {}]);
  });

  test("becomes a new offer on Retry if its size differs", async () => {
    const { sender, receiver, source, batchId } = await dropAtSixtyPercent();
    appendFileSync(source.uri, "more");
    await retryWithReconnect(sender, receiver);
    await waitUntil(() => getBatch(sender, receiver)?.stopReason === "sourceChanged");

    await sender.transfers.retryBatch(batchId);
    await acceptNextOffer(receiver);
    await waitForBoth(sender, receiver, "done");

    expect(hashOutputFiles(receiver)).toEqual(hashSources([source]));
  });

  test("does not hold up the other files if it is missing", async () => {
    const { sender, receiver } = await createTransferPair();
    const source = createSource("b.txt", 5);

    await startTransfer(sender, receiver, [{ uri: "/missing/file", name: "a.txt", sizeBytes: 5 }, source]);
    const { sent, received } = await waitForBoth(sender, receiver, "failed");

    const expected = { stopReason: "sourceMissing", doneCount: 1, failedCount: 1 };
    expect([sent, received]).toMatchObject([expected, expected]);
    expect(hashOutputFiles(receiver)).toEqual(hashSources([source]));
  });

  test("resumes from a replacement with the same content", async () => {
    const { sender, receiver, source, batchId, countSentChunks } = await dropAtSixtyPercent();
    const replacement = createSource("video.mp4", 0);
    copyFileSync(source.uri, replacement.uri);
    rmSync(source.uri);
    await retryWithReconnect(sender, receiver);
    await waitUntil(() => getBatch(sender, receiver)?.stopReason === "sourceMissing");

    await sender.transfers.replaceSource(listTransfers(sender, batchId)[0]?.id ?? "", replacement);
    await waitForBoth(sender, receiver, "done");

    expect(countSentChunks()).toBe(8);
    expect(hashOutputFiles(receiver)).toEqual(hashSources([replacement]));
  });
});
