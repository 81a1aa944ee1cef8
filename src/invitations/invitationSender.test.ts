import { beforeEach, expect, it, vi } from "vitest";

import { createFakeInvitationNetwork } from "../../dev/fakeInvitationChannel";
import { installFakeClock } from "../../test/support/fakeClock";
import { createFakeNetwork } from "../../test/support/fakeNetwork";
import { createSavedDevicePair } from "../../test/support/savedDevicePair";
import { requestConnection, waitForRequest } from "../../test/support/testDevice";
import { waitUntil } from "../../test/support/waitUntil";

async function createPair() {
  const { deviceOptions } = createFakeNetwork();
  const invitationNetwork = createFakeInvitationNetwork();
  const channel = invitationNetwork.createChannel();
  const pair = await createSavedDevicePair(
    { ...deviceOptions, invitationChannel: channel },
    { ...deviceOptions, invitationChannel: invitationNetwork.createChannel() },
  );
  const connect = () => void pair.sender.sessions.connect({ kind: "peer", peerId: pair.recipient.id });
  return { ...pair, channel, connect };
}

beforeEach(installFakeClock);

it("sends one invitation, holding only the fingerprint and the name, when connecting to a saved device", async () => {
  const { sender, recipient, token, channel, connect } = await createPair();

  connect();
  await waitForRequest(sender, recipient);
  await vi.advanceTimersByTimeAsync(10_000);

  const invitation = { fingerprint: sender.identity.fingerprint, name: "Phone A" };
  expect(channel.sentInvitations).toEqual([{ token, invitation }]);
});

it("invites a saved device that is dialled by address", async () => {
  const { sender, recipient, channel } = await createPair();

  await requestConnection(sender, recipient);

  expect(channel.sentInvitations).toHaveLength(1);
});

it("invites a saved device that is tapped on Nearby", async () => {
  const { sender, recipient, channel } = await createPair();
  const { endpoint, identity } = recipient;

  void sender.sessions.connect({
    kind: "fingerprint",
    endpoint,
    fingerprint: identity.fingerprint,
    name: null,
  });

  expect(channel.sentInvitations).toHaveLength(1);
});

it("does not invite a device that is no longer saved", async () => {
  const { sender, recipient, channel } = await createPair();
  sender.peers.deleteSavedDevice(recipient.id);

  await requestConnection(sender, recipient);

  expect(channel.sentInvitations).toEqual([]);
});

it("does not send the token of a replaced fingerprint", async () => {
  const { sender, recipient, channel, connect } = await createPair();
  sender.peers.updatePeer(recipient.id, { fingerprint: "f".repeat(64) });

  connect();

  expect(channel.sentInvitations).toEqual([]);
});

it.each(["slow", "unreachable"] as const)(
  "retries a send once after 5 s, silently, when the channel is %s",
  async (condition) => {
    const { sender, recipient, channel, connect } = await createPair();
    channel.condition = condition;
    connect();
    await waitForRequest(sender, recipient);

    await vi.advanceTimersByTimeAsync(4999);
    expect(channel.sentInvitations).toHaveLength(1);
    await vi.advanceTimersByTimeAsync(1);
    expect(channel.sentInvitations).toHaveLength(2);
    await vi.advanceTimersByTimeAsync(20_000);
    expect(channel.sentInvitations).toHaveLength(2);
    expect(sender.sessions.attempts.get()).toMatchObject([{ state: { status: "awaitingApproval" } }]);
  },
);

it("does not retry after the attempt is cancelled", async () => {
  const { sender, channel, connect } = await createPair();
  channel.condition = "slow";
  connect();

  for (const { id } of sender.sessions.attempts.get()) sender.sessions.dismissAttempt(id);

  await vi.advanceTimersByTimeAsync(5000);
  expect(channel.sentInvitations).toHaveLength(1);
});

it("invites again a device that answers only after redialling", async () => {
  const { sender, recipient, channel, connect } = await createPair();
  channel.condition = "unreachable";
  await recipient.sessions.stop();
  connect();
  await waitUntil(() => sender.sessions.attempts.get()[0]?.state.status === "redialing");
  await vi.advanceTimersByTimeAsync(9000);

  channel.condition = "working";
  await recipient.sessions.start();
  await vi.advanceTimersByTimeAsync(2000);

  await waitForRequest(sender, recipient);
  expect(recipient.notifications.alertCount).toBe(1);
});
