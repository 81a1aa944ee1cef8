import * as fc from "fast-check";
import { expect, test, vi } from "vitest";

import { installFakeClock } from "../../test/support/fakeClock";
import type { FakeSocket } from "../../test/support/fakeNetwork";
import { connectDevices, type TestDevice } from "../../test/support/testDevice";
import {
  CHUNK,
  completeTransfer,
  createSource,
  createTransferPair,
  getBatch,
  hashOutputFiles,
  hashSources,
  listPartialFiles,
  listTransfers,
  startTransfer,
} from "../../test/support/transferHelpers";
import { waitUntil } from "../../test/support/waitUntil";
import type { Frame, FrameType } from "../protocol/frameTypes";

/** Loses the `ordinal`-th frame of `type`, and reports whether that has happened. */
function loseFrame(socket: FakeSocket, type: FrameType, ordinal = 1) {
  let count = 0;
  socket.interceptFrames((frame) =>
    isTransferFrame(socket, frame) && frame.type === type && ++count === ordinal ? null : frame,
  );
  return () => count >= ordinal;
}

/** Heartbeats carry the session id, as the first frame does. */
function isTransferFrame(socket: FakeSocket, frame: Frame) {
  return frame.id !== socket.sentFrames[0]?.id;
}

function acceptOffers(receiver: TestDevice) {
  for (const offer of receiver.transfers.offers.get()) receiver.transfers.acceptOffer(offer.id);
}

/** Lets timeouts expire, in steps that keep the heartbeat alive, until `condition` holds. */
function advanceUntil(condition: () => unknown) {
  return waitUntil(async () => {
    if (condition()) return true;
    await vi.advanceTimersByTimeAsync(2000);
    return false;
  });
}

test.each([1, 10, 20])("recovers chunk %i of 20 without a timeout", async (ordinal) => {
  const { sender, receiver, getSenderSocket } = await createTransferPair();
  installFakeClock();
  const source = createSource("a.bin", 20 * CHUNK);
  const isLost = loseFrame(getSenderSocket(), "chunk", ordinal);

  await completeTransfer(sender, receiver, [source]);

  expect(isLost()).toBe(true);
  expect(hashOutputFiles(receiver)).toEqual(hashSources([source]));
});

test.each([
  ["sender", "fileMeta"],
  ["sender", "fileDone"],
  ["receiver", "accept"],
  ["receiver", "ack"],
] as const)("recovers from losing the %s's %s", async (side, type) => {
  installFakeClock();
  const { sender, receiver, getSenderSocket, getReceiverSocket } = await createTransferPair();
  const source = createSource("a.bin", 100);
  const isLost = loseFrame(side === "sender" ? getSenderSocket() : getReceiverSocket(), type);

  sender.transfers.send([receiver.id], [source]);
  await advanceUntil(() => {
    acceptOffers(receiver);
    return getBatch(sender, receiver)?.state === "done";
  });

  expect(isLost()).toBe(true);
  expect(hashOutputFiles(receiver)).toEqual(hashSources([source]));
});

test.each(["sender", "receiver"])("stops both sides although the %s's cancellation is lost", async (side) => {
  installFakeClock();
  const pair = await createTransferPair();
  await pair.pauseAfterChunks([createSource("a.bin", 20 * CHUNK)], 4);
  const [device, peer] = side === "sender" ? [pair.sender, pair.receiver] : [pair.receiver, pair.sender];
  const isLost = loseFrame(pair.network.getSocket(device, peer), "reject");

  device.transfers.cancelBatch(getBatch(device, peer)?.id ?? "");
  await advanceUntil(() => getBatch(peer, device)?.state === "cancelled");

  expect(isLost()).toBe(true);
  expect(pair.receiver.transfers.offers.get()).toEqual([]);
});

test("completes although garbage and an oversized frame arrive between chunks", async () => {
  const { sender, receiver, getSenderSocket } = await createTransferPair();
  const source = createSource("a.bin", 4 * CHUNK);
  const socket = getSenderSocket();
  socket.interceptFrames((frame) => {
    socket.sendGarbage("garbage {");
    socket.sendOversizedFrame({ hasPayload: false });
    return frame;
  });

  await completeTransfer(sender, receiver, [source]);

  expect(hashOutputFiles(receiver)).toEqual(hashSources([source]));
});

test("fails as connectionLost when the receiver falls silent", async () => {
  installFakeClock();
  const { sender, receiver, pauseAfterChunks, getReceiverSocket } = await createTransferPair();
  await pauseAfterChunks([createSource("a.bin", 20 * CHUNK)], 4);

  getReceiverSocket().silence();
  await advanceUntil(() => getBatch(sender, receiver)?.state === "failed");

  expect(getBatch(sender, receiver)?.stopReason).toBe("connectionLost");
});

test("timeouts on a congested link queue no more than one window of chunks", async () => {
  installFakeClock();
  const { sender, receiver } = await createTransferPair();
  const session = await waitUntil(() => sender.sessions.getSession(receiver.id));
  const sendChunk = vi.spyOn(session, "sendChunk").mockReturnValue(new Promise(() => {}));
  await startTransfer(sender, receiver, [createSource("a.bin", 20 * CHUNK)]);

  const endTime = Date.now() + 60_000;
  await advanceUntil(() => Date.now() >= endTime);

  expect(sendChunk).toHaveBeenCalledTimes(12);
});

const eventArbitrary = fc.record({
  action: fc.constantFrom(
    ...(["accept", "accept", "decline", "cancelFile", "cancelBatch", "retryFile", "retryBatch"] as const),
    ...(["loseFrame", "loseFrame", "flipByte", "drop", "timeout"] as const),
  ),
  isSender: fc.boolean(),
  fileIndex: fc.nat(4),
  /** The number of event loop turns before the next event. */
  turnCount: fc.nat(12),
});

const schedules = await fc.sample(fc.array(eventArbitrary, { minLength: 10, maxLength: 40 }), {
  seed: 4,
  numRuns: 20,
});

test.each(schedules.map((events, index) => [index, events] as const))(
  "random event order %i settles on both sides, and Retry then delivers each file exactly once",
  async (_index, events) => {
    installFakeClock();
    const { network, sender, receiver } = await createTransferPair();
    const sources = [12 * CHUNK, 0, 100, CHUNK + 1, 3 * CHUNK].map((size) =>
      createSource(`${size}.bin`, size),
    );
    const [batchId = ""] = sender.transfers.send([receiver.id], sources);
    const reconnect = () => sender.sessions.getSession(receiver.id) ?? connectDevices(sender, receiver);

    for (const { action, isSender, fileIndex, turnCount } of events) {
      const [device, peer] = isSender ? [sender, receiver] : [receiver, sender];
      const { transfers } = device;
      const socket = network.getSocket(device, peer);
      const id = getBatch(device, peer)?.id ?? "";
      const transferId = listTransfers(device, id)[fileIndex]?.id ?? "";
      const actions = {
        accept: () => acceptOffers(receiver),
        decline: () => receiver.transfers.declineOffer(receiver.transfers.offers.get()[0]?.id ?? ""),
        cancelFile: () => transfers.cancelTransfer(transferId),
        cancelBatch: () => transfers.cancelBatch(id),
        retryFile: () => transfers.retryTransfer(transferId),
        retryBatch: () => transfers.retryBatch(id),
        loseFrame() {
          let count = 0;
          socket.interceptFrames((frame) =>
            isTransferFrame(socket, frame) && count++ === fileIndex ? null : frame,
          );
        },
        flipByte: () => socket.flipNextChunkByte(),
        async drop() {
          socket.drop();
          await vi.advanceTimersByTimeAsync(1000);
          await reconnect();
        },
        timeout: () => vi.advanceTimersByTimeAsync(5000),
      };
      await actions[action]();
      for (let turn = 0; turn < turnCount; turn++) await new Promise((resolve) => setImmediate(resolve));
    }

    await advanceUntil(() => {
      acceptOffers(receiver);
      return [sender, receiver].every((device) => !device.transfers.activity.get().isBusy);
    });
    await advanceUntil(() => {
      acceptOffers(receiver);
      if (!sender.transfers.activity.get().isBusy) void sender.transfers.retryBatch(batchId);
      return getBatch(sender, receiver)?.state === "done";
    });

    expect(getBatch(receiver, sender)).toMatchObject({ state: "done", doneCount: sources.length });
    expect([listPartialFiles(receiver), hashOutputFiles(receiver)]).toEqual([[], hashSources(sources)]);
    expect(
      [...sender.logLines, ...receiver.logLines].filter((line) => !line.startsWith("Dropped chunk")),
    ).toEqual([]);
  },
);
