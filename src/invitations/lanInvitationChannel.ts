import { bytesToHex, randomBytes } from "@noble/hashes/utils.js";

import type { ServiceContext } from "../sessions/serviceContext";
import type { InvitationChannel } from "./invitationChannel";

const TOKEN_BYTES = 32;

/** Delivers invitations straight to the other device's listener. No push service is involved. */
export function createLanInvitationChannel(
  { platform, sessions }: Pick<ServiceContext, "platform" | "sessions">,
  findIssuerId: (token: string) => string | undefined,
): InvitationChannel {
  return {
    async register() {
      const status = await platform.permissions.getStatus("notifications");
      return status === "granted" ? bytesToHex(randomBytes(TOKEN_BYTES)) : null;
    },
    // The signed handshake carries this device's fingerprint and name, so neither can be forged.
    async send(token) {
      const peerId = findIssuerId(token);
      return peerId !== undefined && sessions.sendInvitation(peerId, token);
    },
    onInvitation: (listener) =>
      sessions.onInvitation(({ device: { fingerprint, name }, token }) =>
        listener({ fingerprint, name, token }),
      ),
  };
}
