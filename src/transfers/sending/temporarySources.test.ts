import { existsSync } from "node:fs";

import { expect, test, vi } from "vitest";

import { installFakeClock } from "../../../test/support/fakeClock";
import { connectDevices, createConnectedDevices, createTestDevice } from "../../../test/support/testDevice";
import {
  acceptNextOffer,
  CHUNK,
  completeTransfer,
  createSource,
  createTransferPair,
  getBatch,
  hashOutputFiles,
  hashSources,
  killAndRestart,
  listTemporarySources,
  retryWithReconnect,
  waitForState,
} from "../../../test/support/transferHelpers";

function createPhoto(sizeBytes = 10) {
  return createSource("photo.jpg", sizeBytes, { isTemporary: true });
}

test("a temporary source is deleted only after every peer has it", async () => {
  const [sender, first] = await createConnectedDevices();
  const second = await createTestDevice();
  await connectDevices(sender, second);
  sender.transfers.send([first.id, second.id], [createPhoto()]);

  await acceptNextOffer(first);
  await waitForState(sender, first, "done");
  const countAfterFirst = listTemporarySources(sender).length;
  await acceptNextOffer(second);
  await waitForState(sender, second, "done");

  expect([countAfterFirst, listTemporarySources(sender).length]).toEqual([1, 0]);
  expect(hashOutputFiles(second)).toEqual(hashOutputFiles(first));
});

test("a temporary source is deleted with its batch", async () => {
  const { sender, receiver } = await createTransferPair();
  const photo = createPhoto();
  const [batchId = ""] = sender.transfers.send([receiver.id], [photo]);

  sender.transfers.removeBatch(batchId);

  expect([existsSync(photo.uri), listTemporarySources(sender)]).toEqual([false, []]);
});

test("a temporary source survives a restart for Retry", async () => {
  const pair = await createTransferPair();
  const photo = createPhoto(20 * CHUNK);
  const expectedFiles = hashSources([photo]);
  await pair.pauseAfterChunks([photo], 4);
  const sender = await pair.sender.restart();

  await retryWithReconnect(sender, pair.receiver);
  await waitForState(sender, pair.receiver, "done");

  expect([hashOutputFiles(pair.receiver), listTemporarySources(sender)]).toEqual([expectedFiles, []]);
});

test("a kill right after a temporary source is deleted leaves its file done", async () => {
  installFakeClock();
  const { sender, receiver } = await createTransferPair();
  await completeTransfer(sender, receiver, [createPhoto()]);

  const restartedSender = await killAndRestart(sender);

  expect(getBatch(restartedSender, receiver)?.state).toBe("done");
});

test("a kill while a selection waits leaves no temporary source", async () => {
  const sender = await createTestDevice();
  const photo = createPhoto();
  sender.transfers.sendWhenConnected({ fingerprint: "0".repeat(64) }, [photo]);

  const restartedSender = await killAndRestart(sender);

  expect([existsSync(photo.uri), listTemporarySources(restartedSender)]).toEqual([false, []]);
});

test("a source that a full database kept is deleted once the database has free space", async () => {
  installFakeClock();
  const { sender, receiver } = await createTransferPair();
  const runSql = vi.spyOn(sender.storage.database, "run").mockImplementation(() => {
    throw new Error("database or disk is full");
  });
  await completeTransfer(sender, receiver, [createPhoto()]);
  await vi.advanceTimersByTimeAsync(1000);
  const countWhileFull = listTemporarySources(sender).length;

  runSql.mockRestore();
  await vi.advanceTimersByTimeAsync(5000);

  expect([countWhileFull, listTemporarySources(sender).length]).toEqual([1, 0]);
});

test("a kill right after sending keeps every temporary source for Retry", async () => {
  const { sender, receiver } = await createTransferPair();
  sender.transfers.send(
    [receiver.id],
    Array.from({ length: 40 }, () => createPhoto()),
  );
  const restartedSender = await killAndRestart(sender);

  await retryWithReconnect(restartedSender, receiver);
  await acceptNextOffer(receiver);

  expect(await waitForState(restartedSender, receiver, "done")).toMatchObject({ doneCount: 40 });
});
