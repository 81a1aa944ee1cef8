import { describe, expect, it, vi } from "vitest";

import { createFakeKeepAwake } from "../../dev/fakeBackgroundExecution";
import { createVideoFile, startStalledTransfer } from "../../test/support/backgroundActivity";
import { installFakeClock } from "../../test/support/fakeClock";
import { createFakeNetwork } from "../../test/support/fakeNetwork";
import { createSavedDevicePair } from "../../test/support/savedDevicePair";
import { createConnectedDevices, disconnectDevices, waitForRequest } from "../../test/support/testDevice";
import { acceptNextOffer } from "../../test/support/transferHelpers";
import { waitUntil } from "../../test/support/waitUntil";

async function createPhones() {
  const network = createFakeNetwork();
  const keepAwake = createFakeKeepAwake();
  const [phone, other] = await createConnectedDevices(
    { override: (_platform, address) => ({ sockets: network.createSockets(address), keepAwake }) },
    network.deviceOptions,
  );
  return { network, keepAwake, phone, other };
}

describe("keeping the screen awake", () => {
  it("lasts only as long as a transfer", async () => {
    const { network, keepAwake, phone, other } = await createPhones();
    expect(keepAwake.isEnabled).toBe(false);
    await startStalledTransfer(network, other, phone);
    await waitUntil(() => keepAwake.isEnabled);

    await disconnectDevices(phone, other);

    await waitUntil(() => !keepAwake.isEnabled);
  });

  it("is released in the background and requested again on return", async () => {
    const { network, keepAwake, phone, other } = await createPhones();
    await startStalledTransfer(network, other, phone);
    await waitUntil(() => keepAwake.isEnabled);

    phone.appState.set("background");
    expect(keepAwake.isEnabled).toBe(false);
    phone.appState.set("foreground");
    expect(keepAwake.isEnabled).toBe(true);
  });
});

describe("the offer to reconnect", () => {
  async function createInterruptedPhones() {
    const devices = await createPhones();
    devices.phone.appState.set("background");
    devices.network.getSocket(devices.phone, devices.other).drop();
    devices.phone.appState.set("foreground");
    return devices;
  }

  it("lists a peer whose connection dropped in the background, until it is dismissed", async () => {
    const { phone, other } = await createInterruptedPhones();
    expect(phone.background.interruptedPeerIds.get()).toEqual([other.id]);

    phone.background.dismissInterruptions();

    expect(phone.background.interruptedPeerIds.get()).toEqual([]);
  });

  it("omits a peer whose connection dropped in the foreground", async () => {
    const { network, phone, other } = await createPhones();

    network.getSocket(phone, other).drop();

    expect(phone.background.interruptedPeerIds.get()).toEqual([]);
  });

  it("omits a peer that disconnected on purpose", async () => {
    const { phone, other } = await createPhones();
    phone.appState.set("background");

    await disconnectDevices(other, phone);

    expect(phone.background.interruptedPeerIds.get()).toEqual([]);
  });

  it("remains when the reconnection is declined", async () => {
    const { phone, other } = await createInterruptedPhones();

    const reconnection = phone.background.reconnectAndResume([other.id]);
    other.sessions.answerRequest((await waitForRequest(phone, other)).id, "decline");
    await reconnection;

    expect(phone.background.interruptedPeerIds.get()).toEqual([other.id]);
  });
});

it("sends the files that were picked before an expired request when the invited device connects back", async () => {
  installFakeClock();
  const { sender, recipient } = await createSavedDevicePair();
  const connection = sender.sessions.connect({ kind: "peer", peerId: recipient.id });
  sender.transfers.sendWhenConnected({ connection }, [createVideoFile()]);
  await waitUntil(() => recipient.notifications.alertCount > 0);
  await waitForRequest(sender, recipient);
  await vi.advanceTimersByTimeAsync(30_000);
  expect(await connection).toEqual({ status: "failed", failure: "approvalTimeout" });
  vi.useRealTimers();

  void recipient.invitations.openInvitation(sender.id);
  sender.sessions.answerRequest((await waitForRequest(recipient, sender)).id, "accept");
  await acceptNextOffer(recipient);

  await waitUntil(() => recipient.transfers.storageUsage.get().fileCount === 1);
  expect(await recipient.transfers.findReceivedFiles()).toMatchObject([{ name: "Holiday.mp4" }]);
});
