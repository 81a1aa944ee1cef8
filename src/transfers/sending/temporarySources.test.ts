import { cpSync, existsSync } from "node:fs";

import { expect, test, vi } from "vitest";

import { installFakeClock } from "../../../test/support/fakeClock";
import { createTemporaryDirectory } from "../../../test/support/temporaryDirectory";
import {
  connectDevices,
  createConnectedDevices,
  createTestDevice,
  type TestDevice,
} from "../../../test/support/testDevice";
import {
  acceptNextOffer,
  CHUNK,
  completeTransfer,
  createSource,
  createTransferPair,
  getBatch,
  hashOutputFiles,
  hashSources,
  listTemporarySources,
  retryWithReconnect,
  waitForState,
} from "../../../test/support/transferHelpers";

function createPhoto(sizeBytes = 10) {
  return createSource("photo.jpg", sizeBytes, { isTemporary: true });
}

/** Restarts from a copy of the disk as it is now, without what a clean shutdown would save. */
function killAndRestart(device: TestDevice) {
  const directory = createTemporaryDirectory();
  cpSync(device.directory, directory, { recursive: true });
  return device.restart({ directory });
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

test("a kill before the batch is saved leaves no temporary source", async () => {
  const { sender, receiver } = await createTransferPair();
  const photo = createPhoto();
  sender.transfers.send([receiver.id], [photo]);

  const restartedSender = await killAndRestart(sender);

  expect([existsSync(photo.uri), listTemporarySources(restartedSender)]).toEqual([false, []]);
});

test("a source that a full database kept is deleted once the database has room", async () => {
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
