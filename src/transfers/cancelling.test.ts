import { describe, expect, test } from "vitest";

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
  waitForState,
} from "../../test/support/transferHelpers";

describe("cancelling", () => {
  async function cancelMidway(side: "sender" | "receiver") {
    const pair = await createTransferPair();
    const { sender, receiver } = pair;
    const source = createSource("a.bin", 20 * CHUNK);
    await pair.pauseAfterChunks([source], 4);
    const [device, peer] = side === "sender" ? [sender, receiver] : [receiver, sender];
    device.transfers.cancelBatch(getBatch(device, peer)?.id ?? "");
    return { ...pair, source, ...(await waitForBoth(sender, receiver, "cancelled")) };
  }

  test.each([
    ["sender", ["cancelledLocally", "cancelledByPeer"]],
    ["receiver", ["cancelledByPeer", "cancelledLocally"]],
  ] as const)("on the %s stops both sides and deletes the partial file", async (side, expectedReasons) => {
    const { receiver, sent, received } = await cancelMidway(side);

    expect([sent.stopReason, received.stopReason]).toEqual(expectedReasons);
    expect(listPartialFiles(receiver)).toEqual([]);
  });

  test.each(["sender", "receiver"] as const)("on the %s is undone by its own Retry", async (side) => {
    const { sender, receiver, source, sent, received } = await cancelMidway(side);

    await (side === "sender"
      ? sender.transfers.retryBatch(sent.id)
      : receiver.transfers.retryBatch(received.id));
    await waitForBoth(sender, receiver, "done");

    expect(hashOutputFiles(receiver)).toEqual(hashSources([source]));
  });

  test("on the receiver makes the sender's Retry a new offer", async () => {
    const { sender, receiver, source, sent } = await cancelMidway("receiver");

    await sender.transfers.retryBatch(sent.id);
    await acceptNextOffer(receiver);
    await waitForBoth(sender, receiver, "done");

    expect(hashOutputFiles(receiver)).toEqual(hashSources([source]));
  });

  test("on the sender while disconnected cannot be undone by the receiver", async () => {
    const { sender, receiver, batchId, countSentChunks } = await dropAtSixtyPercent();
    sender.transfers.cancelBatch(batchId);

    await retryWithReconnect(receiver, sender);

    expect(await waitForState(receiver, sender, "cancelled")).toMatchObject({ canRetry: false });
    expect(countSentChunks()).toBe(0);
  });

  test.each(["sender", "receiver"] as const)("one file on the %s lets the others finish", async (side) => {
    const { sender, receiver } = await createTransferPair();
    const remainingSource = createSource("kept", CHUNK);
    await startTransfer(sender, receiver, [createSource("cancelled", 20 * CHUNK), remainingSource]);

    const [device, peer] = side === "sender" ? [sender, receiver] : [receiver, sender];
    device.transfers.cancelTransfer(listTransfers(device, getBatch(device, peer)?.id ?? "")[0]?.id ?? "");
    const { sent, received } = await waitForBoth(sender, receiver, "cancelled");

    const expected = { doneCount: 1, cancelledCount: 1 };
    expect([sent, received]).toMatchObject([expected, expected]);
    expect([listPartialFiles(receiver), hashOutputFiles(receiver)]).toEqual([
      [],
      hashSources([remainingSource]),
    ]);
  });
});
