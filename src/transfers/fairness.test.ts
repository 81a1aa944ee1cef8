import { expect, test } from "vitest";

import { createFakeNetwork } from "../../test/support/fakeNetwork";
import { connectDevices, createTestDevice } from "../../test/support/testDevice";
import {
  CHUNK,
  createSource,
  createTransferPair,
  getBatch,
  startTransfer,
} from "../../test/support/transferHelpers";
import { waitUntil } from "../../test/support/waitUntil";
import { MAX_UNACKNOWLEDGED_CHUNKS } from "../common/limits";

const CHUNK_COUNT = 36;

/** Returns how many chunks the slowest stream had sent when the fastest one sent its last. */
function countSlowestStream(streamOrder: readonly string[]) {
  const counts = new Map(streamOrder.map((stream) => [stream, 0]));
  for (const stream of streamOrder) {
    counts.set(stream, (counts.get(stream) ?? 0) + 1);
    if (counts.get(stream) === CHUNK_COUNT) break;
  }
  return Math.min(...counts.values());
}

test("five sessions progress evenly in both directions at once", async () => {
  const network = createFakeNetwork();
  const phone = await createTestDevice(network.deviceOptions);
  const peers = await Promise.all(Array.from({ length: 5 }, () => createTestDevice(network.deviceOptions)));
  const source = createSource("a.bin", CHUNK_COUNT * CHUNK);
  const streamOrder: string[] = [];
  for (const peer of peers) {
    await connectDevices(phone, peer);
    for (const [sender, receiver] of [
      [phone, peer],
      [peer, phone],
    ] as const) {
      network.getSocket(sender, receiver).interceptFrames((frame) => {
        if (frame.type === "chunk") streamOrder.push(frame.id);
        return frame;
      });
      sender.transfers.send([receiver.id], [source]);
    }
  }
  const devices = [phone, ...peers];
  await waitUntil(() => devices.flatMap(({ transfers }) => transfers.offers.get()).length === 10);

  for (const { transfers } of devices) {
    for (const offer of transfers.offers.get()) transfers.acceptOffer(offer.id);
  }
  await waitUntil(() => devices.every(({ transfers }) => !transfers.activity.get().isBusy));

  expect(streamOrder).toHaveLength(10 * CHUNK_COUNT);
  expect(countSlowestStream(streamOrder)).toBeGreaterThanOrEqual(CHUNK_COUNT - MAX_UNACKNOWLEDGED_CHUNKS);
});

test("two batches on one session take turns", async () => {
  const { sender, receiver, getSenderSocket } = await createTransferPair();
  const source = createSource("a.bin", CHUNK_COUNT * CHUNK);
  sender.transfers.send([receiver.id], [source]);
  sender.transfers.send([receiver.id], [source]);
  await waitUntil(() => receiver.transfers.offers.get().length === 2);

  for (const offer of receiver.transfers.offers.get()) receiver.transfers.acceptOffer(offer.id);
  await waitUntil(() => !sender.transfers.activity.get().isBusy);

  const chunks = getSenderSocket().sentFrames.filter(({ type }) => type === "chunk");
  expect(countSlowestStream(chunks.map(({ id }) => id))).toBeGreaterThanOrEqual(
    CHUNK_COUNT - MAX_UNACKNOWLEDGED_CHUNKS - 1,
  );
});

test("a sender without acknowledgements stops at the window", async () => {
  const { sender, receiver, getReceiverSocket, countSentChunks } = await createTransferPair();
  getReceiverSocket().interceptFrames((frame) => (frame.type === "ack" ? null : frame));

  await startTransfer(sender, receiver, [createSource("a.bin", CHUNK_COUNT * CHUNK)]);
  await waitUntil(
    () => receiver.transfers.activity.get().transferredBytes >= MAX_UNACKNOWLEDGED_CHUNKS * CHUNK,
  );

  expect(countSentChunks()).toBe(MAX_UNACKNOWLEDGED_CHUNKS);
});

test("a small file is verified while the large one after it is still being sent", async () => {
  const { sender, receiver, getSenderSocket } = await createTransferPair();
  getSenderSocket().interceptFrames((frame) => (frame.id.endsWith("_1") ? null : frame));

  await startTransfer(sender, receiver, [createSource("small", 100), createSource("large", 20 * CHUNK)]);
  await waitUntil(() => getBatch(sender, receiver)?.doneCount);

  expect(getBatch(sender, receiver)).toMatchObject({ state: "transferring", doneCount: 1 });
});
