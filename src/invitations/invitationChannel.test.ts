import { describe, expect, it } from "vitest";

import { createFakeInvitationNetwork } from "../../dev/fakeInvitationChannel";
import { createConnectedDevices, disconnectDevices } from "../../test/support/testDevice";
import { waitUntil } from "../../test/support/waitUntil";
import type { IncomingInvitation, Invitation, InvitationChannel } from "./invitationChannel";
import { createLanInvitationChannel } from "./lanInvitationChannel";

interface ChannelPair {
  sender: InvitationChannel;
  recipient: InvitationChannel;
  invitation: Invitation;
  /** Registers a token at the recipient and makes it known to the sender. */
  exchangeToken(): Promise<string>;
  denyNotifications(): void;
  makeRecipientUnreachable(): Promise<void>;
}

async function createLanPair(): Promise<ChannelPair> {
  const [first, second] = await createConnectedDevices();
  await disconnectDevices(first, second);
  const issuerIdsByToken = new Map<string, string>();
  const recipient = createLanInvitationChannel(second, () => undefined);
  return {
    sender: createLanInvitationChannel(first, (token) => issuerIdsByToken.get(token)),
    recipient,
    invitation: { fingerprint: first.identity.fingerprint, name: "Phone A" },
    async exchangeToken() {
      const token = (await recipient.register()) ?? "";
      issuerIdsByToken.set(token, second.id);
      return token;
    },
    denyNotifications: () => void (second.permissions.statuses.notifications = "denied"),
    makeRecipientUnreachable: () => second.sessions.stop(),
  };
}

async function createFakePair(): Promise<ChannelPair> {
  const network = createFakeInvitationNetwork();
  const sender = network.createChannel();
  const recipient = network.createChannel();
  return {
    sender,
    recipient,
    invitation: { fingerprint: "a".repeat(64), name: "Phone A" },
    exchangeToken: async () => (await recipient.register()) ?? "",
    denyNotifications: () => void (recipient.areNotificationsAllowed = false),
    makeRecipientUnreachable: async () => void (sender.condition = "unreachable"),
  };
}

describe.each([
  ["the LAN channel", createLanPair],
  ["the fake channel", createFakePair],
])("%s", (_name, createPair) => {
  it("registers a new 256-bit token each time", async () => {
    const { recipient } = await createPair();

    const token = await recipient.register();

    expect(token).toMatch(/^[0-9a-f]{64}$/);
    expect(await recipient.register()).not.toBe(token);
  });

  it("registers null when notifications are denied", async () => {
    const { recipient, denyNotifications } = await createPair();
    denyNotifications();

    expect(await recipient.register()).toBeNull();
  });

  it("delivers only the token and the sender's fingerprint and name", async () => {
    const { sender, recipient, invitation, exchangeToken } = await createPair();
    const token = await exchangeToken();
    const receivedInvitations: IncomingInvitation[] = [];
    recipient.onInvitation((received) => receivedInvitations.push(received));

    expect(await sender.send(token, invitation)).toBe(true);

    await waitUntil(() => receivedInvitations.length > 0);
    expect(receivedInvitations).toEqual([{ ...invitation, token }]);
  });

  it("resolves to false for a token that no device registered", async () => {
    const { sender, invitation } = await createPair();

    expect(await sender.send("0".repeat(64), invitation)).toBe(false);
  });

  it("resolves to false for an unreachable device", async () => {
    const { sender, invitation, exchangeToken, makeRecipientUnreachable } = await createPair();
    const token = await exchangeToken();
    await makeRecipientUnreachable();

    expect(await sender.send(token, invitation)).toBe(false);
  });
});
