import { createEmitter, type Unsubscribe } from "../common/emitter";
import { DEFAULT_PORT, MAX_ACTIVE_SESSIONS } from "../common/limits";
import { getErrorCode, type Logger } from "../common/logger";
import { createStore, setMapEntry } from "../common/store";
import type { DeviceClaim } from "../peers/peer";
import type { PeerService } from "../peers/peerService";
import { evaluateTrust } from "../peers/trust";
import { approvalFrame } from "../protocol/sessionFrames";
import { ActiveSession } from "./activeSession";
import type { FrameRouter } from "./frameRouter";
import type { SecureChannel } from "./secureChannel";
import type { CloseReason, Session } from "./sessionTypes";

/** The active sessions: at most one for each peer, and MAX_ACTIVE_SESSIONS in all. */
export class SessionRegistry {
  readonly sessions = createStore<ReadonlyMap<string, ActiveSession>>(new Map());
  readonly openEvents = createEmitter<Session>();
  readonly closeEvents = createEmitter<{ session: Session; reason: CloseReason }>();

  private readonly peers: PeerService;
  private readonly router: FrameRouter;
  private readonly logger: Logger;

  constructor(peers: PeerService, router: FrameRouter, logger: Logger) {
    this.peers = peers;
    this.router = router;
    this.logger = logger;
  }

  /** Skips a session that an earlier listener has closed, so that no open event follows its close event. */
  subscribeToOpenedSessions(listener: (session: Session) => void): Unsubscribe {
    return this.openEvents.subscribe((session) => {
      if (this.getSession(session.peerId) === session) listener(session);
    });
  }

  getSession(peerId: string): ActiveSession | undefined {
    return this.sessions.get().get(peerId);
  }

  findSession(fingerprint: string): ActiveSession | undefined {
    return this.listSessions().find(
      (session) => this.peers.getPeer(session.peerId)?.fingerprint === fingerprint,
    );
  }

  listSessions(): ActiveSession[] {
    return [...this.sessions.get().values()];
  }

  isFull(): boolean {
    return this.sessions.get().size >= MAX_ACTIVE_SESSIONS;
  }

  /** A connected peer is never over the limit, because its new session replaces the old one. */
  hasRoomFor(device: DeviceClaim): boolean {
    const trust = evaluateTrust(this.peers.all.get(), device);
    return !this.isFull() || (trust.status !== "new" && this.getSession(trust.peer.id) !== undefined);
  }

  /** Stores the peer and starts its session. Closes the channel and returns null if it cannot. */
  openSession(
    channel: SecureChannel,
    options: { isInitiator: boolean; shouldSave: boolean },
  ): Session | null {
    const trust = evaluateTrust(this.peers.all.get(), channel.device);
    const isFirstConnection = trust.status === "new";
    const peerId = isFirstConnection ? channel.device.deviceId : trust.peer.id;
    this.getSession(peerId)?.close("replaced");
    if (!this.storePeer(peerId, channel, options.shouldSave)) {
      channel.reject("closed");
      return null;
    }
    // The listeners that ran since the caller's check may have taken the last slot or closed the connection.
    if (this.isFull() || channel.connection.isClosed) {
      channel.reject("busy");
      return null;
    }
    if (!options.isInitiator) void channel.send(approvalFrame, channel.sessionId, {});

    const session: ActiveSession = new ActiveSession({
      channel,
      peerId,
      isInitiator: options.isInitiator,
      isFirstConnection,
      router: this.router,
      onClosed: (reason) => this.removeSession(session, reason),
    });
    session.startReceiving();
    setMapEntry(this.sessions, peerId, session);
    this.openEvents.emit(session);
    return session;
  }

  private storePeer(
    peerId: string,
    { device, remotePort, connection }: SecureChannel,
    shouldSave: boolean,
  ): boolean {
    const record = {
      name: device.name,
      fingerprint: device.fingerprint,
      lastHost: connection.socket.remoteAddress,
      lastPort: remotePort === 0 ? DEFAULT_PORT : remotePort,
      lastSeenAt: Date.now(),
    };
    return this.tryStoring(peerId, () => {
      if (this.peers.getPeer(peerId)) this.peers.updatePeer(peerId, record);
      else this.peers.addPeer(peerId, record);
      if (shouldSave) this.peers.saveDevice(peerId);
    });
  }

  private removeSession(session: ActiveSession, reason: CloseReason): void {
    setMapEntry(this.sessions, session.peerId, undefined);
    this.tryStoring(session.peerId, () => this.peers.updatePeer(session.peerId, { lastSeenAt: Date.now() }));
    this.closeEvents.emit({ session, reason });
  }

  private tryStoring(peerId: string, store: () => void): boolean {
    try {
      store();
      return true;
    } catch (error) {
      this.logger.warn(`Storing peer ${peerId} failed: ${getErrorCode(error)}`);
      return false;
    }
  }
}
