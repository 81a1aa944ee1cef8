import { describe, expect, it, vi } from "vitest";

import { installFakeClock } from "../../test/support/fakeClock";
import { createSavedDevicePair, deliverInvitation } from "../../test/support/savedDevicePair";
import {
  connectDevices,
  createTestDevice,
  requestConnection,
  waitForRequest,
  type TestDevice,
} from "../../test/support/testDevice";
import { waitUntil } from "../../test/support/waitUntil";

async function connectAndInvite(sender: TestDevice, recipient: TestDevice) {
  void sender.sessions.connect({ kind: "peer", peerId: recipient.id });
  await waitUntil(() => recipient.notifications.alertCount > 0);
  return waitForRequest(sender, recipient);
}

describe("notifying", () => {
  it("shows a saved device's invitation in the background under its nickname", async () => {
    const { sender, recipient } = await createSavedDevicePair();
    recipient.peers.saveDevice(sender.id, { nickname: "Work phone" });

    await connectAndInvite(sender, recipient);

    expect(recipient.notifications.visible.get()).toEqual([
      {
        kind: "invitation",
        peerId: sender.id,
        title: "Work phone",
        body: "Wants to connect. Tap to answer.",
      },
    ]);
  });

  it("invites with the stored token after both apps have restarted", async () => {
    const pair = await createSavedDevicePair();
    const sender = await pair.sender.restart();
    const recipient = await pair.recipient.restart();
    recipient.appState.set("background");

    await connectAndInvite(sender, recipient);

    expect(recipient.notifications.visible.get()).toMatchObject([{ peerId: sender.id }]);
  });

  it("shows no notification in the foreground", async () => {
    const { sender, recipient, token } = await createSavedDevicePair();
    recipient.appState.set("foreground");

    await deliverInvitation(sender, recipient, token);

    expect(recipient.notifications.alertCount).toBe(0);
  });

  it("shows no notification while the switch is off", async () => {
    const { sender, recipient, token } = await createSavedDevicePair();
    await recipient.invitations.setEnabled(false);

    await deliverInvitation(sender, recipient, token);

    expect(recipient.notifications.alertCount).toBe(0);
  });

  it("shows no notification for the request of an unsaved device", async () => {
    const { recipient } = await createSavedDevicePair();

    await requestConnection(await createTestDevice(), recipient);

    expect(recipient.notifications.alertCount).toBe(0);
  });

  it("alerts once for a flood of invitations, and opens no connection", async () => {
    const { sender, recipient, token } = await createSavedDevicePair();

    for (let index = 0; index < 12; index += 1) await deliverInvitation(sender, recipient, token);

    expect(recipient.notifications.alertCount).toBe(1);
    expect(recipient.sessions.requests.get()).toEqual([]);
    expect(recipient.sessions.attempts.get()).toEqual([]);
  });

  it("alerts again after 30 s", async () => {
    installFakeClock();
    const { sender, recipient, token } = await createSavedDevicePair();
    await deliverInvitation(sender, recipient, token);
    await vi.advanceTimersByTimeAsync(30_000);

    await deliverInvitation(sender, recipient, token);

    expect(recipient.notifications.alertCount).toBe(2);
    expect(recipient.notifications.visible.get()).toHaveLength(1);
  });

  it("dismisses the notification when the user opens the app to the pending request", async () => {
    const { sender, recipient } = await createSavedDevicePair();
    await connectAndInvite(sender, recipient);

    recipient.appState.set("foreground");

    expect(recipient.notifications.visible.get()).toEqual([]);
  });

  it("dismisses the notification when a session opens", async () => {
    const { sender, recipient, token } = await createSavedDevicePair();
    await deliverInvitation(sender, recipient, token);

    await connectDevices(recipient, sender);

    expect(recipient.notifications.visible.get()).toEqual([]);
  });

  it("sends no token to another device that has taken the saved address", async () => {
    const { sender, recipient, token } = await createSavedDevicePair();
    await recipient.dispose();
    const otherDevice = await createTestDevice({ address: recipient.address });
    const onInvitation = vi.fn();
    otherDevice.sessions.onInvitation(onInvitation);

    expect(await sender.sessions.sendInvitation(recipient.id, token)).toBe(false);
    expect(onInvitation).not.toHaveBeenCalled();
  });
});

describe("opening an invitation", () => {
  it("leaves a pending request for the user to answer", async () => {
    const { sender, recipient } = await createSavedDevicePair();
    const request = await connectAndInvite(sender, recipient);

    expect(await recipient.invitations.openInvitation(sender.id)).toBeNull();
    expect(recipient.sessions.requests.get()).toMatchObject([{ id: request.id }]);
    expect(recipient.sessions.attempts.get()).toEqual([]);
  });

  it("connects back once the request has expired, with the sender's approval", async () => {
    installFakeClock();
    const { sender, recipient } = await createSavedDevicePair();
    await connectAndInvite(sender, recipient);
    await vi.advanceTimersByTimeAsync(30_000);

    const result = recipient.invitations.openInvitation(sender.id);
    sender.sessions.answerRequest((await waitForRequest(recipient, sender)).id, "accept");

    expect(await result).toMatchObject({ status: "connected", session: { peerId: sender.id } });
  });

  it("does not connect to a device that has been deleted since", async () => {
    const { sender, recipient, token } = await createSavedDevicePair();
    await deliverInvitation(sender, recipient, token);
    recipient.peers.deleteSavedDevice(sender.id);

    expect(await recipient.invitations.openInvitation(sender.id)).toBeNull();
    expect(recipient.sessions.attempts.get()).toEqual([]);
  });
});
