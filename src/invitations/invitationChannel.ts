import type { Subscribe } from "../common/emitter";

/** All that an invitation says about its sender. */
export interface Invitation {
  fingerprint: string;
  name: string;
}

export interface IncomingInvitation extends Invitation {
  /** The token that the sender presented. The subscriber checks it. */
  token: string;
}

export interface InvitationChannel {
  /** Resolves to a new random token that addresses this device, or to null unless notifications are allowed. */
  register(): Promise<string | null>;
  /** Resolves to false if the device that registered `token` is unknown or unreachable. Never rejects. */
  send(token: string, invitation: Invitation): Promise<boolean>;
  onInvitation: Subscribe<IncomingInvitation>;
}
