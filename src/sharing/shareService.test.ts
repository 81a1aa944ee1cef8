import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";

import { describe, expect, it } from "vitest";

import { createFakeIncomingShares } from "../../dev/fakeIncomingShares";
import { createTemporaryDirectory } from "../../test/support/temporaryDirectory";
import {
  connectDevices,
  createTestDevice,
  disconnectDevices,
  waitForRequest,
  type TestDevice,
} from "../../test/support/testDevice";
import { waitUntil } from "../../test/support/waitUntil";
import type { PickedFile } from "../platform/pickers";

function createSharedFile(name: string): PickedFile {
  const uri = path.join(createTemporaryDirectory(), name);
  writeFileSync(uri, `content of ${name}`);
  return { uri, name, mimeType: null, isTemporary: true };
}

async function createSharingDevice(incomingShares = createFakeIncomingShares()) {
  return { ...(await createTestDevice({ override: () => ({ incomingShares }) })), incomingShares };
}

function waitForSharedNames(device: TestDevice) {
  return waitUntil(() => {
    const share = device.sharing.current.get();
    return share?.status === "ready" && share.files.map(({ name }) => name);
  });
}

/** Returns a sender that holds a share of one file, and a device that it has not met. */
async function createPendingShare() {
  const sender = await createSharingDevice();
  const receiver = await createTestDevice();
  const file = createSharedFile("a.txt");
  sender.incomingShares.share({ files: [file] });
  await waitForSharedNames(sender);
  return { sender, receiver, file };
}

function sendShare(sender: TestDevice, { identity: { fingerprint }, endpoint }: TestDevice) {
  return sender.sharing.sendTo({
    fingerprint,
    target: { kind: "fingerprint", fingerprint, endpoint, name: null },
  });
}

async function receiveFirstFile(receiver: TestDevice) {
  const offer = await waitUntil(() => receiver.transfers.offers.get()[0]);
  receiver.transfers.acceptOffer(offer.id);
  await waitUntil(() => receiver.transfers.storageUsage.get().fileCount === 1);
  const files = await receiver.transfers.findReceivedFiles();
  return files.map(({ name, uri }) => ({ name, content: readFileSync(uri, "utf8") }))[0];
}

describe("taking a share", () => {
  it("takes the share that launched the app", async () => {
    const incomingShares = createFakeIncomingShares();
    incomingShares.share({ files: [createSharedFile("a.txt")] });
    expect(await waitForSharedNames(await createSharingDevice(incomingShares))).toEqual(["a.txt"]);
  });

  it("takes an unannounced share when the app returns to the foreground", async () => {
    const device = await createSharingDevice({ ...createFakeIncomingShares(), onShare: () => () => {} });
    device.appState.set("background");
    device.incomingShares.share({ files: [createSharedFile("a.txt")] });
    device.appState.set("foreground");
    expect(await waitForSharedNames(device)).toEqual(["a.txt"]);
  });

  it("does not take the same share again after a restart", async () => {
    const { sender } = await createPendingShare();
    const restartedSender = await sender.restart();
    expect(restartedSender.sharing.current.get()).toBeNull();
    expect(sender.incomingShares.hasShare()).toBe(false);
  });

  it("replaces an unsent share with a newer one and deletes its copies", async () => {
    const { sender, file } = await createPendingShare();
    sender.incomingShares.share({ files: [createSharedFile("b.txt")] });
    await waitUntil(() => !sender.platform.fileSystem.exists(file.uri));
    expect(await waitForSharedNames(sender)).toEqual(["b.txt"]);
  });

  it("fails when no shared file can be read", async () => {
    const device = await createSharingDevice();
    device.incomingShares.share({ unreadableCount: 2 });
    await expect.poll(device.sharing.current.get).toEqual({ status: "failed" });
  });

  it("deletes the copies of a share that is discarded while it loads", async () => {
    const device = await createSharingDevice();
    const file = createSharedFile("a.txt");
    device.sharing.current.subscribe((share) => share?.status === "loading" && device.sharing.discard());
    device.incomingShares.share({ files: [file] });
    await expect.poll(() => readdirSync(path.dirname(file.uri))).toEqual([]);
    expect(device.sharing.current.get()).toBeNull();
  });
});

describe("sending a share", () => {
  it("sends to a nearby device once it accepts the connection", async () => {
    const { sender, receiver } = await createPendingShare();
    void sendShare(sender, receiver);
    receiver.sessions.answerRequest((await waitForRequest(sender, receiver)).id, "accept");
    expect(await receiveFirstFile(receiver)).toEqual({ name: "a.txt", content: "content of a.txt" });
  });

  it("sends to a saved device that is not connected", async () => {
    const { sender, receiver } = await createPendingShare();
    await connectDevices(sender, receiver);
    sender.peers.saveDevice(receiver.id);
    await disconnectDevices(sender, receiver);
    void sender.sharing.sendTo({
      fingerprint: receiver.identity.fingerprint,
      target: { kind: "peer", peerId: receiver.id },
    });
    receiver.sessions.answerRequest((await waitForRequest(sender, receiver)).id, "accept");
    expect(await receiveFirstFile(receiver)).toMatchObject({ name: "a.txt" });
  });

  it("starts one batch when a connected device is tapped twice", async () => {
    const { sender, receiver } = await createPendingShare();
    await connectDevices(sender, receiver);
    await Promise.all([sendShare(sender, receiver), sendShare(sender, receiver)]);
    await receiveFirstFile(receiver);
    expect(sender.transfers.getBatchIds(receiver.id).get()).toHaveLength(1);
  });

  it("keeps the share when the connection is declined", async () => {
    const { sender, receiver } = await createPendingShare();
    const sending = sendShare(sender, receiver);
    receiver.sessions.answerRequest((await waitForRequest(sender, receiver)).id, "decline");
    await sending;
    expect(await waitForSharedNames(sender)).toEqual(["a.txt"]);
  });

  it("sends when the chosen device connects back after a failed attempt", async () => {
    const { sender, receiver } = await createPendingShare();
    await receiver.sessions.stop();
    await sendShare(sender, receiver);
    await receiver.sessions.start();
    await connectDevices(receiver, sender);
    expect(await receiveFirstFile(receiver)).toMatchObject({ name: "a.txt" });
  });

  it("sends nothing to a device whose attempt the user cancelled", async () => {
    const { sender, receiver } = await createPendingShare();
    const sending = sendShare(sender, receiver);
    await waitForRequest(sender, receiver);
    for (const { id } of sender.sessions.attempts.get()) sender.sessions.dismissAttempt(id);
    await sending;
    await connectDevices(receiver, sender);
    expect(sender.sharing.current.get()).toMatchObject({ status: "ready" });
  });

  it("sends shared text as a text file", async () => {
    const sender = await createSharingDevice();
    const receiver = await createTestDevice();
    await connectDevices(sender, receiver);
    sender.incomingShares.share({ texts: ["Menu 🙂", "https://example.com/"] });
    await waitForSharedNames(sender);
    await sendShare(sender, receiver);
    expect(await receiveFirstFile(receiver)).toEqual({
      name: "Shared text.txt",
      content: "Menu 🙂\nhttps://example.com/",
    });
  });
});
