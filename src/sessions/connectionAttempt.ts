import { createId } from "../common/createId";
import { APPROVAL_TIMEOUT_MS, REDIAL_INTERVAL_MS } from "../common/limits";
import type { IdentityService } from "../identity/identityService";
import type { DeviceClaim, Peer } from "../peers/peer";
import type { PeerService } from "../peers/peerService";
import { evaluateTrust } from "../peers/trust";
import type { Endpoint } from "../platform/sockets";
import { approvalFrame, sessionRejectFrame, type SessionRejectReason } from "../protocol/sessionFrames";
import type { ApprovalQueue } from "./approvalQueue";
import type { AuthenticatedResponder } from "./authentication";
import type { Dialer } from "./dialer";
import type { FrameConnection } from "./frameConnection";
import { parseFrame, type SecureChannel, type UnsealedFrame } from "./secureChannel";
import type { SessionRegistry } from "./sessionRegistry";
import type {
  AttemptFailure,
  AttemptState,
  ConnectResult,
  ConnectTarget,
  OutgoingAttempt,
} from "./sessionTypes";

export interface AttemptContext {
  identity: IdentityService;
  peers: PeerService;
  dialer: Dialer;
  registry: SessionRegistry;
  approvalQueue: ApprovalQueue;
}

const FAILURE_BY_REJECT_REASON: Record<Exclude<SessionRejectReason, "duplicate">, AttemptFailure> = {
  declined: "declined",
  busy: "busy",
  timeout: "approvalTimeout",
  closed: "connectionLost",
};

interface FingerprintChange {
  /** Holds the stored fingerprint. */
  peer: Peer;
  device: DeviceClaim;
}

/** After these, a known peer may still answer at another address or at a later time. */
const UNANSWERED_FAILURES: readonly AttemptFailure[] = [
  "refused",
  "timeout",
  "wrongDevice",
  "handshakeFailed",
  "nonLocalAddress",
  "ownAddress",
];

/** One outgoing connection, from dialling until it is approved, fails or is cancelled. */
export class ConnectionAttempt {
  snapshot: OutgoingAttempt;
  /** Null while the attempt runs. */
  result: ConnectResult | null = null;
  /** The latest connection, or null once it has become a session. */
  connection: FrameConnection | null = null;
  readonly completion: Promise<ConnectResult>;

  private readonly context: AttemptContext;
  private readonly onChange: () => void;
  private resolveCompletion: (result: ConnectResult) => void = () => {};
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(context: AttemptContext, target: ConnectTarget, onChange: () => void) {
    this.context = context;
    this.onChange = onChange;
    this.snapshot = { id: createId(), target, device: null, state: { status: "dialing" } };
    this.completion = new Promise((resolve) => {
      this.resolveCompletion = resolve;
    });
  }

  async dial(): Promise<void> {
    if (this.result) return;
    if (this.context.registry.isFull()) return this.fail("connectionLimit");
    let change: FingerprintChange | null = null;
    for (const endpoint of this.listEndpoints()) {
      const outcome = await this.dialEndpoint(endpoint);
      if (!outcome || this.result) return;
      // The stored key may still answer at another address, so a changed one is reported last.
      if (typeof outcome === "object") change ??= outcome;
      else if (this.snapshot.target.kind !== "peer" || !UNANSWERED_FAILURES.includes(outcome))
        return this.fail(outcome);
    }
    if (change) return this.setState({ status: "fingerprintChanged", peer: change.peer }, change.device);
    this.timer = setTimeout(() => void this.dial(), REDIAL_INTERVAL_MS);
    this.setState({ status: "redialing" }, null);
  }

  answerFingerprintChange(answer: "connectAnyway" | "block"): void {
    const { state, device } = this.snapshot;
    if (this.result || state.status !== "fingerprintChanged" || !device) return;
    const { peers, registry } = this.context;
    if (answer === "block") {
      peers.blockDevice(device);
      return this.finish({ status: "cancelled" });
    }
    // A session under the old key must not continue as the peer that now has the new one.
    registry.getSession(state.peer.id)?.close("disconnected");
    peers.updatePeer(state.peer.id, { fingerprint: device.fingerprint });
    this.setState({ status: "dialing" }, null);
    void this.dial();
  }

  /** The first result stands. Closes the connection unless it has become the session. */
  finish(result: ConnectResult): void {
    if (this.result) return;
    this.result = result;
    clearTimeout(this.timer);
    this.connection?.close();
    if (result.status === "failed") this.snapshot = { ...this.snapshot, state: result };
    this.onChange();
    this.resolveCompletion(result);
  }

  private fail(failure: AttemptFailure): void {
    this.finish({ status: "failed", failure });
  }

  private setState(state: AttemptState, device: DeviceClaim | null): void {
    this.snapshot = { ...this.snapshot, state, device };
    this.onChange();
  }

  private listEndpoints(): Endpoint[] {
    const { target } = this.snapshot;
    if (target.kind !== "peer") return [target.endpoint];
    const peer = this.context.peers.getPeer(target.peerId);
    return peer ? this.context.dialer.listEndpoints(peer) : [];
  }

  /** Resolves to null if the expected device answered and the attempt continues with it. */
  private async dialEndpoint(endpoint: Endpoint): Promise<AttemptFailure | FingerprintChange | null> {
    const responder = await this.context.dialer.dial(endpoint, "session", (connection) => {
      this.connection = connection;
      if (this.result) connection.close();
    });
    if ("failure" in responder) return responder.failure;
    if (this.result) return null;
    const objection = this.checkDevice(responder.channel.device);
    if (objection) responder.channel.connection.close();
    else this.requestApproval(responder);
    return objection;
  }

  private checkDevice(device: DeviceClaim): AttemptFailure | FingerprintChange | null {
    const { target } = this.snapshot;
    const { peers } = this.context;
    const trust = evaluateTrust(peers.all.get(), device);
    if (target.kind === "fingerprint" && device.fingerprint !== target.fingerprint) return "wrongDevice";
    if (target.kind === "peer" && (trust.status === "new" || trust.peer.id !== target.peerId))
      return "wrongDevice";
    if (!peers.isBlocked(device.fingerprint))
      return trust.status === "changed" ? { peer: trust.peer, device } : null;
    // A blocked impostor must not hide the real peer at its other addresses.
    return target.kind === "peer" && trust.status === "changed" ? "wrongDevice" : "blocked";
  }

  private requestApproval({ channel, sendProof }: AuthenticatedResponder): void {
    const { identity, registry, approvalQueue } = this.context;
    const { connection, device } = channel;
    if (connection.isClosed) return this.fail("connectionLost");
    const session = registry.findSession(device.fingerprint);
    if (session) return this.finish({ status: "connected", session });
    if (identity.fingerprint < device.fingerprint)
      approvalQueue.rejectRequestsFrom(device.fingerprint, "duplicate");

    this.timer = setTimeout(() => this.fail("approvalTimeout"), APPROVAL_TIMEOUT_MS);
    const stopWatchingClose = connection.onClose(() => this.fail("connectionLost"));
    connection.setFrameHandler((frame) => {
      if (frame.type !== "accept" && frame.type !== "reject") return;
      stopWatchingClose();
      clearTimeout(this.timer);
      this.handleAnswer(channel, channel.unseal(frame));
    });
    void sendProof();
    this.setState({ status: "awaitingApproval", expiresAt: Date.now() + APPROVAL_TIMEOUT_MS }, device);
  }

  private handleAnswer(channel: SecureChannel, frame: UnsealedFrame | null): void {
    if (parseFrame(approvalFrame, frame)) return this.openSession(channel);
    const reason = parseFrame(sessionRejectFrame, frame)?.reason;
    if (reason !== "duplicate")
      return this.fail(reason ? FAILURE_BY_REJECT_REASON[reason] : "handshakeFailed");
    channel.connection.close();
    this.deferToRequestFrom(channel.device.fingerprint);
    this.setState({ status: "dialing" }, channel.device);
  }

  /** Both devices dialled. Accepting the other's request completes this attempt; without one, it redials. */
  private deferToRequestFrom(fingerprint: string): void {
    this.timer = setTimeout(() => {
      if (this.context.approvalQueue.hasRequestFrom(fingerprint)) this.deferToRequestFrom(fingerprint);
      else void this.dial();
    }, REDIAL_INTERVAL_MS);
  }

  private openSession(channel: SecureChannel): void {
    const { peers, registry } = this.context;
    // Another session may have stored this device's id with a different key during the wait.
    const isTrustChanged = evaluateTrust(peers.all.get(), channel.device).status === "changed";
    if (isTrustChanged || !registry.hasRoomFor(channel.device)) {
      channel.reject("closed");
      return this.fail(isTrustChanged ? "wrongDevice" : "connectionLimit");
    }
    this.connection = null;
    const session = registry.openSession(channel, { isInitiator: true, shouldSave: false });
    this.finish(session ? { status: "connected", session } : { status: "failed", failure: "storageFailed" });
  }
}
