import * as z from "zod";

import type { Unsubscribe } from "../common/emitter";
import { getErrorCode } from "../common/logger";
import type { Peer } from "../peers/peer";
import { fingerprintSchema } from "../protocol/fingerprint";
import { invitationTokenSchema, profileFrame } from "../protocol/sessionFrames";
import type { ServiceContext } from "../sessions/serviceContext";
import type { Session } from "../sessions/sessionTypes";
import { createRecordTable, type RecordTable } from "../storage/recordTable";
import type { IncomingInvitation, InvitationChannel } from "./invitationChannel";

const tokenRecordSchema = z.object({
  /** The peer's fingerprint when the tokens were exchanged. */
  fingerprint: fingerprintSchema,
  /** Lets the peer invite this device. */
  issuedToken: invitationTokenSchema.nullable(),
  /** Lets this device invite the peer. */
  receivedToken: invitationTokenSchema.nullable(),
});

type TokenRecord = z.infer<typeof tokenRecordSchema>;

/** Exchanges, stores and revokes tokens. Each saved device gets its own, so revoking one affects no other. */
export class InvitationTokens {
  private readonly context: ServiceContext;
  private readonly table: RecordTable<TokenRecord>;
  private readonly recordsByPeerId: Map<string, TokenRecord>;
  private readonly register: InvitationChannel["register"];
  private readonly subscriptions: Unsubscribe[];
  private readonly sessionsWithToken = new WeakSet<Session>();

  constructor(context: ServiceContext, register: InvitationChannel["register"]) {
    const { storage, peers, sessions } = context;
    this.context = context;
    this.register = register;
    this.table = createRecordTable(storage, "invitation_tokens", tokenRecordSchema);
    this.recordsByPeerId = this.table.getAll();
    this.subscriptions = [
      peers.all.subscribe(() => this.synchronizeTokens()),
      peers.blockedDevices.subscribe(() => this.synchronizeTokens()),
      sessions.onSessionOpened(() => this.synchronizeTokens()),
      sessions.subscribeToFrames(profileFrame, ({ peerId }, _id, { invitationToken }) => {
        if (invitationToken !== undefined) this.updateRecord(peerId, { receivedToken: invitationToken });
      }),
    ];
  }

  /** Returns the token with which to invite `peer`, or null unless it is saved and has issued one. */
  getReceivedToken(peer: Peer): string | null {
    return this.isEligible(peer) ? (this.getRecord(peer)?.receivedToken ?? null) : null;
  }

  findIssuerId(token: string): string | undefined {
    return [...this.recordsByPeerId].find(([, record]) => record.receivedToken === token)?.[0];
  }

  /** Returns the saved device that has the invitation's fingerprint, if the token was issued to it. */
  findSender({ fingerprint, token }: IncomingInvitation): Peer | undefined {
    const peer = [...this.context.peers.all.get().values()].find(
      (known) => known.fingerprint === fingerprint,
    );
    return peer && this.getIssuedToken(peer.id) === token ? peer : undefined;
  }

  /** Returns null unless the peer may invite this device now. */
  getIssuedToken(peerId: string): string | null {
    const peer = this.context.peers.getPeer(peerId);
    return peer && this.isEligible(peer) ? (this.getRecord(peer)?.issuedToken ?? null) : null;
  }

  /** Revokes the tokens that are no longer valid, and sends one in each session with a saved device. */
  synchronizeTokens(): void {
    const { sessions, platform } = this.context;
    for (const [peerId, { issuedToken }] of [...this.recordsByPeerId]) {
      if (issuedToken !== null && this.getIssuedToken(peerId) === null) this.revokeToken(peerId);
    }
    for (const session of sessions.active.get().values()) {
      this.sendToken(session).catch((error: unknown) =>
        platform.logger.warn(`Issuing a token in session ${session.id} failed: ${getErrorCode(error)}`),
      );
    }
  }

  dispose(): void {
    for (const unsubscribe of this.subscriptions) unsubscribe();
  }

  private isEligible(peer: Peer | undefined): boolean {
    return !!peer?.savedDevice && !this.context.peers.isBlocked(peer.fingerprint);
  }

  private getRecord(peer: Peer): TokenRecord | undefined {
    const record = this.recordsByPeerId.get(peer.id);
    return record?.fingerprint === peer.fingerprint ? record : undefined;
  }

  /** Tokens that were exchanged under an earlier fingerprint are discarded. */
  private updateRecord(peerId: string, changes: Partial<TokenRecord>): void {
    const peer = this.context.peers.getPeer(peerId);
    if (!peer) return;
    const emptyRecord = { fingerprint: peer.fingerprint, issuedToken: null, receivedToken: null };
    const record = { ...(this.getRecord(peer) ?? emptyRecord), ...changes };
    this.table.put(peerId, record);
    this.recordsByPeerId.set(peerId, record);
  }

  private revokeToken(peerId: string): void {
    this.updateRecord(peerId, { issuedToken: null });
    const session = this.context.sessions.getSession(peerId);
    if (!session) return;
    this.sessionsWithToken.delete(session);
    session.send(profileFrame, session.id, { invitationToken: null });
  }

  private needsToken(session: Session): boolean {
    const { peers, sessions } = this.context;
    return (
      sessions.getSession(session.peerId) === session &&
      this.isEligible(peers.getPeer(session.peerId)) &&
      !this.sessionsWithToken.has(session)
    );
  }

  private async sendToken(session: Session): Promise<void> {
    if (!this.needsToken(session)) return;
    const invitationToken = this.getIssuedToken(session.peerId) ?? (await this.register());
    // The session may have closed, or the device may have been deleted, during the registration.
    if (invitationToken === null || !this.needsToken(session)) return;
    this.updateRecord(session.peerId, { issuedToken: invitationToken });
    this.sessionsWithToken.add(session);
    session.send(profileFrame, session.id, { invitationToken });
  }
}
