import { randomBytes, randomUUID } from "node:crypto";
import { readFileSync, rmSync } from "node:fs";

import { describe, expect, it, vi } from "vitest";

import {
  createFaultyPair,
  deliverText,
  listAttachmentFiles,
  listCacheFiles,
  listMessages,
  readAttachment,
  sendPhoto,
  waitForStatus,
  writeCacheFile,
} from "../../test/support/chatHelpers";
import { installFakeClock } from "../../test/support/fakeClock";
import { connectDevices, createConnectedDevices, disconnectDevices } from "../../test/support/testDevice";
import { waitUntil } from "../../test/support/waitUntil";
import { messageFrame } from "../protocol/chatFrames";

const PHOTO_BYTES = randomBytes(2_500_000);

/** Starts sending a photo whose chunks never arrive. */
async function startStalledTransfer() {
  const pair = await createFaultyPair();
  pair.senderSocket.interceptFrames((frame) => (frame.type === "chunk" ? null : frame));
  const message = await sendPhoto(pair.sender, pair.receiver, PHOTO_BYTES);
  await waitUntil(() => pair.senderSocket.sentFrames.some(({ type }) => type === "chunk"));
  return { ...pair, message };
}

describe("attachments", () => {
  it("delivers a photo that decrypts to the picked bytes", async () => {
    const [sender, receiver] = await createConnectedDevices();

    await sendPhoto(sender, receiver, PHOTO_BYTES);
    await waitForStatus(sender, receiver, "delivered");

    const [message] = listMessages(receiver, sender);
    expect((await readAttachment(receiver, message)).equals(PHOTO_BYTES)).toBe(true);
  });

  it("stores the same ciphertext on both devices", async () => {
    const [sender, receiver] = await createConnectedDevices();

    await sendPhoto(sender, receiver);
    await waitForStatus(sender, receiver, "delivered");

    expect(readFileSync(listAttachmentFiles(receiver)[0])).toEqual(
      readFileSync(listAttachmentFiles(sender)[0]),
    );
  });

  it("lists no batch in Files", async () => {
    const [sender, receiver] = await createConnectedDevices();

    await sendPhoto(sender, receiver);
    await waitForStatus(sender, receiver, "delivered");

    expect(receiver.transfers.getBatchIds(sender.id).get()).toEqual([]);
  });

  it("delivers a voice note with its duration and waveform, and deletes the recording", async () => {
    const [sender, receiver] = await createConnectedDevices();
    const metadata = { durationMs: 2300, waveform: Array.from({ length: 40 }, (_, index) => index) };

    await sender.chat.sendVoiceNote(receiver.id, { uri: writeCacheFile(sender, "audio"), ...metadata });

    expect((await waitForStatus(receiver, sender, "delivered")).content).toMatchObject(metadata);
    expect(listCacheFiles(sender)).toEqual([]);
  });

  it("keeps the order of a photo and the text after it", async () => {
    const [sender, receiver] = await createConnectedDevices();
    sender.chat.saveDraftText(receiver.id, "Look");

    await sendPhoto(sender, receiver, PHOTO_BYTES);
    await waitForStatus(sender, receiver, "delivered");

    expect(listMessages(receiver, sender).map(({ content }) => content.kind)).toEqual(["photo", "text"]);
  });

  it("is not delivered while the attachment is in transit", async () => {
    const { sender, receiver } = await startStalledTransfer();

    expect(listMessages(sender, receiver)).toMatchObject([{ status: "sending" }]);
    expect(listMessages(receiver, sender)).toMatchObject([{ status: "receiving" }]);
  });

  it("reports the progress of an attachment in transit", async () => {
    const { sender, message } = await startStalledTransfer();

    const progress = await waitUntil(() => sender.chat.getAttachmentProgress(message).get());

    expect(progress?.totalBytes).toBe(PHOTO_BYTES.length + 3 * 28);
  });
});

describe("attachment faults", () => {
  it("fails on both devices when the connection drops", async () => {
    const { sender, receiver, senderSocket } = await startStalledTransfer();

    senderSocket.drop();

    expect(await waitForStatus(sender, receiver, "failed")).toMatchObject({ failure: "connectionLost" });
    expect(await waitForStatus(receiver, sender, "failed")).toMatchObject({ failure: "connectionLost" });
  });

  it("completes an interrupted attachment after both devices restart", async () => {
    const pair = await startStalledTransfer();
    pair.senderSocket.drop();
    const [sender, receiver] = [await pair.sender.restart(), await pair.receiver.restart()];

    await connectDevices(sender, receiver);
    const message = await waitForStatus(receiver, sender, "delivered");

    expect((await readAttachment(receiver, message)).equals(PHOTO_BYTES)).toBe(true);
  });

  it("fails on a corrupt chunk, and delivers on Retry", async () => {
    const { sender, receiver, senderSocket } = await createFaultyPair();
    senderSocket.flipNextChunkByte();
    const { key } = await sendPhoto(sender, receiver, PHOTO_BYTES);
    expect(await waitForStatus(sender, receiver, "failed")).toMatchObject({ failure: "transferFailed" });

    sender.chat.retryMessage(key);
    const message = await waitForStatus(receiver, sender, "delivered");

    expect((await readAttachment(receiver, message)).equals(PHOTO_BYTES)).toBe(true);
  });

  it("fails with reason storageFull unless 500 MB would stay free", async () => {
    const [sender, receiver] = await createConnectedDevices(undefined, {
      override: ({ fileSystem }) => ({ fileSystem: { ...fileSystem, getFreeBytes: () => 501_000_000 } }),
    });

    await sendPhoto(sender, receiver, PHOTO_BYTES);

    expect(await waitForStatus(sender, receiver, "failed")).toMatchObject({ failure: "storageFull" });
    expect(await waitForStatus(receiver, sender, "failed")).toMatchObject({ failure: "storageFull" });
  });

  it("fails for the sender when the receiver deletes the message in transit", async () => {
    const { sender, receiver } = await startStalledTransfer();

    receiver.chat.deleteMessage(listMessages(receiver, sender)[0].key);

    expect(await waitForStatus(sender, receiver, "failed")).toMatchObject({ failure: "refused" });
  });

  it("fails for the receiver when the sender clears the history in transit", async () => {
    const { sender, receiver } = await startStalledTransfer();

    sender.chat.clearAllHistory();

    expect(await waitForStatus(receiver, sender, "failed")).toMatchObject({ failure: "refused" });
  });

  it("fails for the receiver if the transfer has not started after 60 s", async () => {
    installFakeClock();
    const [sender, receiver] = await createConnectedDevices();
    const attachment = { key: "ab".repeat(32), sizeBytes: 10, width: 4, height: 3 };
    const content = { kind: "photo", mimeType: "image/png", ...attachment } as const;
    sender.sessions.getSession(receiver.id)?.send(messageFrame, randomUUID(), content);
    await waitForStatus(receiver, sender, "receiving");

    for (let elapsedMs = 0; elapsedMs < 60_000; elapsedMs += 10_000) {
      vi.advanceTimersByTime(10_000);
      await deliverText(sender, receiver, "Keeps the session from being idle");
    }

    expect(listMessages(receiver, sender)[0]).toMatchObject({ status: "failed", failure: "timeout" });
  });

  it("refuses the attachment of a message that the receiver has cleared", async () => {
    const [sender, receiver] = await createConnectedDevices();
    const { attachments } = sender.transfers;
    const waitForResult = () => new Promise((resolve) => attachments.onSettled(resolve));
    const [{ id }] = await Promise.all([sendPhoto(sender, receiver), waitForResult()]);
    receiver.chat.clearAllHistory();

    attachments.send({ peerId: receiver.id, attachmentId: id, uri: listAttachmentFiles(sender)[0] });

    expect(await waitForResult()).toMatchObject({ stopReason: "refused" });
  });

  it("fails with reason unreadable if the ciphertext is missing", async () => {
    const [sender, receiver] = await createConnectedDevices();
    await disconnectDevices(sender, receiver);
    await sendPhoto(sender, receiver);
    rmSync(listAttachmentFiles(sender)[0]);

    await connectDevices(sender, receiver);

    expect(await waitForStatus(sender, receiver, "failed")).toMatchObject({ failure: "unreadable" });
  });
});
