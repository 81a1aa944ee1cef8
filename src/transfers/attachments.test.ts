import { existsSync } from "node:fs";
import path from "node:path";

import { expect, test, vi } from "vitest";

import { connectDevices, disconnectDevices, type TestDevice } from "../../test/support/testDevice";
import {
  CHUNK,
  createSource,
  createTransferPair,
  hashFile,
  listPartialFiles,
} from "../../test/support/transferHelpers";
import { waitUntil } from "../../test/support/waitUntil";
import type { AttachmentResult } from "./transferTypes";

const attachmentId = "attachment-1";
const SIZE_BYTES = 20 * CHUNK;

function waitForResult(device: TestDevice) {
  return new Promise<AttachmentResult>((resolve) => device.transfers.attachments.onSettled(resolve));
}

function expectAttachment(receiver: TestDevice, sender: TestDevice, sizeBytes = SIZE_BYTES) {
  const destination = path.join(receiver.platform.fileSystem.dataDirectory, "ciphertext");
  receiver.transfers.attachments.expect({ peerId: sender.id, attachmentId, sizeBytes, destination });
  return destination;
}

function sendAttachment(sender: TestDevice, receiver: TestDevice, uri = createSource("", SIZE_BYTES).uri) {
  const result = waitForResult(sender);
  sender.transfers.attachments.send({ peerId: receiver.id, attachmentId, uri });
  return result;
}

async function pauseAttachment() {
  const pair = await createTransferPair();
  const { sender, receiver } = pair;
  const { uri } = createSource("", SIZE_BYTES);
  let chunkCount = 0;
  pair
    .getSenderSocket()
    .interceptFrames((frame) => (frame.type === "chunk" && ++chunkCount > 6 ? null : frame));
  expectAttachment(receiver, sender);
  const result = sendAttachment(sender, receiver, uri);
  const progress = receiver.transfers.attachments.getProgress({
    peerId: sender.id,
    attachmentId,
    direction: "in",
  });
  await waitUntil(() => progress.get()?.transferredBytes === 6 * CHUNK);
  return { ...pair, uri, result };
}

test("a registered attachment reaches its destination without a prompt and stays out of Files", async () => {
  const { sender, receiver } = await createTransferPair();
  const { uri } = createSource("", SIZE_BYTES);
  const destination = expectAttachment(receiver, sender);

  const results = await Promise.all([sendAttachment(sender, receiver, uri), waitForResult(receiver)]);

  expect(results).toMatchObject([
    { direction: "out", stopReason: null },
    { direction: "in", stopReason: null },
  ]);
  expect(hashFile(destination)).toBe(hashFile(uri));
  expect(receiver.transfers.getBatchIds(sender.id).get()).toEqual([]);
  expect(await receiver.transfers.findReceivedFiles()).toEqual([]);
});

test("an unregistered attachment is refused without a prompt", async () => {
  const { sender, receiver } = await createTransferPair();

  expect(await sendAttachment(sender, receiver)).toMatchObject({ stopReason: "refused" });
  expect(receiver.transfers.offers.get()).toEqual([]);
});

test("an attachment of another size than the registered one is refused", async () => {
  const { sender, receiver } = await createTransferPair();
  expectAttachment(receiver, sender, SIZE_BYTES - 1);

  expect(await sendAttachment(sender, receiver)).toMatchObject({ stopReason: "refused" });
});

test("an attachment that would leave less than 500 MB free is refused", async () => {
  const { sender, receiver } = await createTransferPair({
    receiver: () => ({ getFreeBytes: () => 500_000_000 + SIZE_BYTES - 1 }),
  });
  const destination = expectAttachment(receiver, sender);

  expect(await sendAttachment(sender, receiver)).toMatchObject({ stopReason: "notEnoughStorage" });
  expect(existsSync(destination)).toBe(false);
});

test("an attachment without a session settles as connectionLost", async () => {
  const { sender, receiver } = await createTransferPair();
  await disconnectDevices(sender, receiver);

  expect(await sendAttachment(sender, receiver)).toMatchObject({ stopReason: "connectionLost" });
});

test("an attachment resumes after both apps restart", async () => {
  const pair = await pauseAttachment();
  const [sender, receiver] = [await pair.sender.restart(), await pair.receiver.restart()];
  await connectDevices(sender, receiver);
  const destination = expectAttachment(receiver, sender);

  await sendAttachment(sender, receiver, pair.uri);

  expect(pair.countSentChunks()).toBe(14);
  expect(hashFile(destination)).toBe(hashFile(pair.uri));
});

test("an attachment that is already at its destination is not sent again", async () => {
  const { sender, receiver, countSentChunks } = await createTransferPair();
  const { uri } = createSource("", SIZE_BYTES);
  expectAttachment(receiver, sender);
  await sendAttachment(sender, receiver, uri);

  expect(await sendAttachment(sender, receiver, uri)).toMatchObject({ stopReason: null });
  expect(countSentChunks()).toBe(20);
});

test("a drop settles an attachment on both sides although the database is full", async () => {
  const { sender, receiver, result, getSenderSocket } = await pauseAttachment();
  const results = Promise.all([result, waitForResult(receiver)]);
  for (const { storage } of [sender, receiver]) {
    vi.spyOn(storage.database, "run").mockImplementation(() => {
      throw new Error("database or disk is full");
    });
  }

  getSenderSocket().drop();

  expect(await results).toMatchObject([{ stopReason: "connectionLost" }, { stopReason: "connectionLost" }]);
});

test("cancelling an incoming attachment tells the sender and deletes the partial file", async () => {
  const { sender, receiver, result } = await pauseAttachment();

  receiver.transfers.attachments.cancel({ peerId: sender.id, attachmentId, direction: "in" });

  expect(await result).toMatchObject({ stopReason: "cancelledByPeer" });
  expect(listPartialFiles(receiver)).toEqual([]);
});
