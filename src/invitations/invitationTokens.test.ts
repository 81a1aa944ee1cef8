import { describe, expect, it } from "vitest";

import {
  createSavedDevicePair,
  deliverInvitation,
  recordReceivedTokens,
  saveEachOther,
} from "../../test/support/savedDevicePair";
import {
  connectDevices,
  createConnectedDevices,
  createTestDevice,
  type TestDevice,
} from "../../test/support/testDevice";
import { waitUntil } from "../../test/support/waitUntil";

/** Frames arrive in order, so once a new name has arrived, every earlier frame has too. */
async function flushFrames(sender: TestDevice, receiver: TestDevice) {
  await sender.identity.setDisplayName("Renamed");
  await waitUntil(() => receiver.peers.getPeer(sender.id)?.name === "Renamed");
}

describe("issuing", () => {
  it("gives no token to an unsaved device", async () => {
    const first = await createTestDevice();
    const second = await createTestDevice();
    const tokens = recordReceivedTokens(first);

    await connectDevices(first, second);

    await flushFrames(second, first);
    expect(tokens).toEqual([]);
  });

  it("gives one token to a device that is saved during the session", async () => {
    const [first, second] = await createConnectedDevices();
    const tokens = recordReceivedTokens(first);

    second.peers.saveDevice(first.id);
    second.peers.saveDevice(first.id, { nickname: "Work phone" });

    await flushFrames(second, first);
    expect(tokens).toEqual([expect.stringMatching(/^[0-9a-f]{64}$/)]);
  });

  it("gives the token again in each session, also after a restart", async () => {
    const { sender, recipient, token } = await createSavedDevicePair();
    const tokens = recordReceivedTokens(sender);

    await connectDevices(sender, await recipient.restart());

    expect(await waitUntil(() => tokens[0])).toBe(token);
  });

  it("gives each saved device its own token", async () => {
    const { recipient, token } = await createSavedDevicePair();

    expect(await saveEachOther(await createTestDevice(), recipient)).not.toBe(token);
  });

  it("gives a token only once notifications are allowed", async () => {
    const [first, second] = await createConnectedDevices();
    const tokens = recordReceivedTokens(first);
    second.permissions.statuses.notifications = "denied";
    second.peers.saveDevice(first.id);
    await flushFrames(second, first);
    expect(tokens).toEqual([]);

    second.appState.set("background");
    second.permissions.statuses.notifications = "granted";
    second.appState.set("foreground");

    expect(await waitUntil(() => tokens[0])).toHaveLength(64);
  });
});

describe("checking", () => {
  it("notifies of the issued token", async () => {
    const { sender, recipient, token } = await createSavedDevicePair();

    await deliverInvitation(sender, recipient, token);

    expect(recipient.notifications.alertCount).toBe(1);
  });

  it("raises no notification and no request for a wrong token", async () => {
    const { sender, recipient } = await createSavedDevicePair();

    await deliverInvitation(sender, recipient, "0".repeat(64));

    expect(recipient.notifications.alertCount).toBe(0);
    expect(recipient.sessions.requests.get()).toEqual([]);
    expect(recipient.sessions.attempts.get()).toEqual([]);
  });

  it("ignores a token that was issued to another saved device", async () => {
    const { recipient, token } = await createSavedDevicePair();
    const otherSender = await createTestDevice();
    await saveEachOther(otherSender, recipient);

    await deliverInvitation(otherSender, recipient, token);

    expect(recipient.notifications.alertCount).toBe(0);
  });
});

describe("revoking", () => {
  it("ignores the token of a deleted device", async () => {
    const { sender, recipient, token } = await createSavedDevicePair();
    recipient.peers.deleteSavedDevice(sender.id);

    await deliverInvitation(sender, recipient, token);

    expect(recipient.notifications.alertCount).toBe(0);
  });

  it("keeps the token revoked when the device is saved again", async () => {
    const { sender, recipient, token } = await createSavedDevicePair();
    recipient.peers.deleteSavedDevice(sender.id);
    recipient.peers.saveDevice(sender.id);

    await deliverInvitation(sender, recipient, token);

    expect(recipient.notifications.alertCount).toBe(0);
  });

  it("delivers nothing from a blocked device", async () => {
    const { sender, recipient, token } = await createSavedDevicePair();
    recipient.peers.blockDevice({ name: "Phone A", fingerprint: sender.identity.fingerprint });

    expect(await sender.sessions.sendInvitation(recipient.id, token)).toBe(false);
    expect(recipient.notifications.alertCount).toBe(0);
  });

  it("keeps the token revoked when the device is unblocked", async () => {
    const { sender, recipient, token } = await createSavedDevicePair();
    recipient.peers.blockDevice({ name: "Phone A", fingerprint: sender.identity.fingerprint });
    recipient.peers.unblockDevice(sender.identity.fingerprint);

    await deliverInvitation(sender, recipient, token);

    expect(recipient.notifications.alertCount).toBe(0);
  });

  it("ignores the old key's token once the fingerprint is replaced", async () => {
    const { sender, recipient, token } = await createSavedDevicePair();
    recipient.peers.updatePeer(sender.id, { fingerprint: "f".repeat(64) });

    await deliverInvitation(sender, recipient, token);

    expect(recipient.notifications.alertCount).toBe(0);
  });

  it("tells a connected device that its token is revoked", async () => {
    const { sender, recipient, token } = await createSavedDevicePair();
    const tokens = recordReceivedTokens(sender);
    await connectDevices(sender, recipient);

    recipient.peers.deleteSavedDevice(sender.id);

    await flushFrames(recipient, sender);
    expect(tokens).toEqual([token, null]);
  });

  it("dismisses the notification of a device that is then deleted", async () => {
    const { sender, recipient, token } = await createSavedDevicePair();
    await deliverInvitation(sender, recipient, token);

    recipient.peers.deleteSavedDevice(sender.id);

    expect(recipient.notifications.visible.get()).toEqual([]);
  });
});
