import { describe, expect, onTestFinished, test, vi } from "vitest";

import { connectDevices, disconnectDevices, type TestDevice } from "../../../test/support/testDevice";
import {
  acceptNextOffer,
  completeTransfer,
  createSource,
  createTransferPair,
  getBatch,
  killAndRestart,
  retryWithReconnect,
  startTransfer,
  waitForBoth,
  waitForOffer,
  waitForState,
} from "../../../test/support/transferHelpers";
import { BatchTable } from "./batchTable";

/** More than one step of saving or loading. */
const LARGE_FILE_COUNT = 300;

function createLargeSelection() {
  return Array(LARGE_FILE_COUNT).fill(createSource("a.txt", 1));
}

function countRows(device: TestDevice, tableName: string) {
  return device.storage.database.query(`SELECT id FROM ${tableName}`).length;
}

function spyOnTable(method: "readBatch" | "readPage") {
  const spy = vi.spyOn(BatchTable.prototype, method);
  onTestFinished(() => spy.mockRestore());
  return spy;
}

describe("finished batches", () => {
  async function receiveThreeBatches() {
    const pair = await createTransferPair();
    for (const name of ["a.txt", "b.txt", "c.txt"]) {
      await completeTransfer(pair.sender, pair.receiver, [createSource(name, 10)]);
    }
    return pair;
  }

  test("are not decrypted at start-up, to list them or to sum their files", async () => {
    const { sender, receiver } = await receiveThreeBatches();
    const batchIds = receiver.transfers.getBatchIds(sender.id).get();
    const readBatch = spyOnTable("readBatch");

    const { transfers } = await receiver.restart();

    expect(transfers.getBatchIds(sender.id).get()).toEqual(batchIds);
    expect(transfers.storageUsage.get()).toEqual({ fileCount: 3, totalBytes: 30 });
    expect(readBatch).not.toHaveBeenCalled();
  });

  test("leave the storage used when their files are deleted after a restart", async () => {
    const pair = await receiveThreeBatches();
    const { transfers } = await pair.receiver.restart();
    const [file] = await transfers.findReceivedFiles();

    await transfers.deleteReceivedFiles([file.id]);
    transfers.removeBatch(file.batchId);

    expect(transfers.storageUsage.get()).toEqual({ fileCount: 2, totalBytes: 20 });
  });

  test("stay removed while a full database keeps their rows", async () => {
    const { sender, receiver } = await receiveThreeBatches();
    const [batchId] = sender.transfers.getBatchIds(receiver.id).get();
    vi.spyOn(sender.storage.database, "run").mockImplementation(() => {
      throw new Error("database or disk is full");
    });

    sender.transfers.removeBatch(batchId);

    expect(sender.transfers.getBatch(batchId).get()).toBeNull();
  });
});

describe("a large selection", () => {
  test("is sent whole by Retry after a kill that follows its offer", async () => {
    const { sender, receiver } = await createTransferPair();
    sender.transfers.send([receiver.id], createLargeSelection());
    await waitForOffer(receiver);
    const restartedSender = await killAndRestart(sender);

    await retryWithReconnect(restartedSender, receiver);
    await acceptNextOffer(receiver);

    const { doneCount } = await waitForState(restartedSender, receiver, "done");
    expect(doneCount).toBe(LARGE_FILE_COUNT);
  });

  test("leaves no part of itself after a kill while it is being stored", async () => {
    const { sender, receiver } = await createTransferPair();
    sender.transfers.send([receiver.id], createLargeSelection());

    const restartedSender = await killAndRestart(sender);

    expect(getBatch(restartedSender, receiver)).toBeUndefined();
    expect(countRows(restartedSender, "transfer_pages")).toBe(0);
  });
});

describe("a large failed batch after a restart", () => {
  async function restartWithFailedBatch() {
    const { sender, receiver } = await createTransferPair();
    await disconnectDevices(sender, receiver);
    const [batchId] = sender.transfers.send([receiver.id], createLargeSelection());
    return { sender: await sender.restart(), receiver, batchId };
  }

  test("is cancelled without decrypting its files in one go", async () => {
    const { sender, receiver, batchId } = await restartWithFailedBatch();
    const readPage = spyOnTable("readPage");

    sender.transfers.cancelBatch(batchId);

    expect(readPage.mock.calls.length).toBeLessThanOrEqual(1);
    expect((await waitForState(sender, receiver, "cancelled")).cancelledCount).toBe(LARGE_FILE_COUNT);
  });

  test("is removed without decrypting its files", async () => {
    const { sender, batchId } = await restartWithFailedBatch();
    const readPage = spyOnTable("readPage");

    sender.transfers.removeBatch(batchId);

    expect(readPage).not.toHaveBeenCalled();
    expect(countRows(sender, "transfer_pages")).toBe(0);
  });

  test("resumes on the receiver's Retry", async () => {
    const pair = await createTransferPair();
    pair.getSenderSocket().interceptFrames((frame) => (frame.type === "chunk" ? null : frame));
    await startTransfer(pair.sender, pair.receiver, createLargeSelection());
    const sender = await pair.sender.restart();
    await waitForState(pair.receiver, sender, "failed");
    await connectDevices(sender, pair.receiver);

    await pair.receiver.transfers.retryInterrupted(sender.id);

    const { received } = await waitForBoth(sender, pair.receiver, "done");
    expect(received.doneCount).toBe(LARGE_FILE_COUNT);
  });
});
