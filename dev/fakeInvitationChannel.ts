import { bytesToHex, randomBytes } from "@noble/hashes/utils.js";

import { createEmitter, type Emitter } from "../src/common/emitter";
import type { IncomingInvitation, Invitation, InvitationChannel } from "../src/invitations/invitationChannel";

export interface FakeInvitationChannel extends InvitationChannel {
  areNotificationsAllowed: boolean;
  /** A "slow" send never settles. An "unreachable" one fails at once. */
  condition: "working" | "slow" | "unreachable";
  /** Every `send` call, delivered or not. */
  readonly sentInvitations: { token: string; invitation: Invitation }[];
}

/** Channels of one network deliver invitations to each other in memory. */
export function createFakeInvitationNetwork(): { createChannel(): FakeInvitationChannel } {
  const recipientsByToken = new Map<string, Emitter<IncomingInvitation>>();

  return {
    createChannel() {
      const invitations = createEmitter<IncomingInvitation>();
      const channel: FakeInvitationChannel = {
        areNotificationsAllowed: true,
        condition: "working",
        sentInvitations: [],
        async register() {
          if (!channel.areNotificationsAllowed) return null;
          const token = bytesToHex(randomBytes(32));
          recipientsByToken.set(token, invitations);
          return token;
        },
        async send(token, invitation) {
          channel.sentInvitations.push({ token, invitation });
          if (channel.condition === "slow") return new Promise(() => {});
          const recipient = recipientsByToken.get(token);
          if (channel.condition === "unreachable" || !recipient) return false;
          recipient.emit({ ...invitation, token });
          return true;
        },
        onInvitation: invitations.subscribe,
      };
      return channel;
    },
  };
}
