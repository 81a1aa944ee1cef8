import type { Subscribe, Unsubscribe } from "../common/emitter";
import type { ReadableStore } from "../common/store";
import type { DeviceClaim, Peer } from "../peers/peer";
import type { Trust } from "../peers/trust";
import type { Endpoint } from "../platform/sockets";
import type { FrameDefinition } from "../protocol/frameTypes";

/** An approved connection. Sending on a closed session does nothing. */
export interface Session {
  readonly id: string;
  readonly peerId: string;
  readonly isInitiator: boolean;
  /** True if this session stored the peer's fingerprint for the first time. */
  readonly isFirstConnection: boolean;
  readonly startedAt: number;
  readonly localAddress: string;
  readonly remoteAddress: string;
  /** Seals and writes the frame at once, ahead of any queued chunk. */
  send<Payload>(definition: FrameDefinition<Payload>, id: string, payload: Payload): void;
  /** Queues a chunk, in order. Resolves once the OS has taken it or the session has closed. */
  sendChunk(transferId: string, chunkIndex: number, bytes: Uint8Array): Promise<void>;
}

export type CloseReason =
  | "disconnected"
  | "peerDisconnected"
  | "connectionLost"
  | "networkLost"
  | "suspended"
  /** A new session with the same peer opens directly afterwards. */
  | "replaced";

export type FrameHandler<Payload> = (session: Session, id: string, payload: Payload) => void;

export type ChunkHandler = (
  session: Session,
  transferId: string,
  chunkIndex: number,
  bytes: Uint8Array,
) => void;

/** A device that has proved its key and is waiting for the user's answer. */
export interface IncomingRequest {
  id: string;
  device: DeviceClaim;
  trust: Trust;
  expiresAt: number;
}

/** For a changed fingerprint, "accept" is "Connect anyway". */
export type RequestAnswer = "accept" | "acceptAndSave" | "decline" | "block";

export type ConnectTarget =
  /** Connect by IP: whichever device answers. */
  | { kind: "address"; endpoint: Endpoint }
  /** A discovery record or a connect link: only the device that proves `fingerprint`. */
  | { kind: "fingerprint"; endpoint: Endpoint; fingerprint: string; name: string | null }
  /** A known peer, at its discovered and then its stored address. Redials until cancelled. */
  | { kind: "peer"; peerId: string };

export type AttemptFailure =
  | "declined"
  | "approvalTimeout"
  /** The other device has 5 sessions. */
  | "busy"
  /** This device has 5 sessions. */
  | "connectionLimit"
  | "localUpdateRequired"
  | "remoteUpdateRequired"
  | "noNetwork"
  | "nonLocalAddress"
  | "ownAddress"
  /** Nothing listens on the port. */
  | "refused"
  /** The address did not answer. */
  | "timeout"
  /** The device that answered is not the expected one. */
  | "wrongDevice"
  /** This device has blocked the one that answered. */
  | "blocked"
  /** The connection closed or a signature did not verify. A device that blocks this one looks the same. */
  | "handshakeFailed"
  | "connectionLost"
  | "storageFailed";

export type AttemptState =
  | { status: "dialing" }
  /** A known peer has not answered yet; dialling continues. */
  | { status: "redialing" }
  | { status: "awaitingApproval"; expiresAt: number }
  /** Waits for `answerFingerprintChange`. `peer` holds the stored fingerprint. */
  | { status: "fingerprintChanged"; peer: Peer }
  | { status: "failed"; failure: AttemptFailure };

export interface OutgoingAttempt {
  id: string;
  target: ConnectTarget;
  /** Null until the other device has proved its key. */
  device: DeviceClaim | null;
  state: AttemptState;
}

export type ConnectResult =
  | { status: "connected"; session: Session }
  | { status: "failed"; failure: AttemptFailure }
  /** By `dismissAttempt` or `stop`, or because the user declined or blocked that device. */
  | { status: "cancelled" };

export interface ReceivedInvitation {
  device: DeviceClaim;
  token: string;
}

export interface VersionMismatch {
  remoteAddress: string;
  failure: "localUpdateRequired" | "remoteUpdateRequired";
}

/** A listener of its stores and events that throws is logged, and affects no other listener. */
export interface SessionService {
  /** By peer id. */
  readonly active: ReadableStore<ReadonlyMap<string, Session>>;
  /** In order of arrival. */
  readonly requests: ReadableStore<readonly IncomingRequest[]>;
  /** Oldest first. A failed attempt stays until it is dismissed or another one starts. */
  readonly attempts: ReadableStore<readonly OutgoingAttempt[]>;
  /** Null while stopped or without a LAN interface. */
  readonly listeningPort: ReadableStore<number | null>;

  /** Listens whenever a LAN interface exists, until `stop`. */
  start(): Promise<void>;
  /** Closes the listener, every pending connection and every session. `start` may follow. */
  stop(reason?: "disconnected" | "suspended"): Promise<void>;

  /** Never rejects. Resolves at once if the target is connected, and joins an attempt with the same target. */
  connect(target: ConnectTarget): Promise<ConnectResult>;
  /** Cancels a running attempt, or removes a failed one. */
  dismissAttempt(attemptId: string): void;
  answerFingerprintChange(attemptId: string, answer: "connectAnyway" | "block"): void;
  /** Returns the new session, or null. Does nothing if the request has left the queue. */
  answerRequest(requestId: string, answer: RequestAnswer): Session | null;
  disconnect(peerId: string): void;
  getSession(peerId: string): Session | undefined;

  /** Emitted before any frame of the session is handled. */
  onSessionOpened: Subscribe<Session>;
  onSessionClosed: Subscribe<{ session: Session; reason: CloseReason }>;
  /** A device with another protocol version dialled this one. Unauthenticated, so emitted once a minute at most. */
  onVersionMismatch: Subscribe<VersionMismatch>;
  /** Handlers run synchronously in wire order. One that throws is logged, and the session stays up. */
  subscribeToFrames<Payload>(
    definition: FrameDefinition<Payload>,
    handler: FrameHandler<Payload>,
  ): Unsubscribe;
  subscribeToChunks(handler: ChunkHandler): Unsubscribe;

  /** Supplies the discovered addresses of a peer, which are tried before its stored one. */
  setEndpointSource(getEndpoints: (peer: Peer) => Endpoint[]): void;
  /** Resolves to true if a TLS listener answers at `endpoint`. Sends no frame. */
  probeEndpoint(endpoint: Endpoint): Promise<boolean>;
  /** Resolves to true once `token` is written to a listener that has proved the peer's fingerprint. */
  sendInvitation(peerId: string, token: string): Promise<boolean>;
  /** The sender has proved its key and is not blocked. The subscriber checks the token. */
  onInvitation: Subscribe<ReceivedInvitation>;
}
