import { createId } from "../common/createId";
import { APPROVAL_TIMEOUT_MS, REDIAL_INTERVAL_MS } from "../common/limits";
import type { IdentityService } from "../identity/identityService";
import type { DeviceClaim } from "../peers/peer";
import type { PeerService } from "../peers/peerService";
import { evaluateTrust } from "../peers/trust";
import type { Endpoint } from "../platform/sockets";
import { approvalFrame, sessionRejectFrame, type SessionRejectReason } from "../protocol/sessionFrames";
import type { ApprovalQueue } from "./approvalQueue";
import type { AuthenticatedResponder } from "./authentication";
import type { Dialer } from "./dialer";
import type { FrameConnection } from "./frameConnection";
import { parseFrame, type SecureChannel } from "./secureChannel";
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

const RESULT_BY_REJECT_REASON: Record<SessionRejectReason, ConnectResult> = {
  declined: { status: "failed", failure: "declined" },
  busy: { status: "failed", failure: "busy" },
  timeout: { status: "failed", failure: "approvalTimeout" },
  closed: { status: "failed", failure: "connectionLost" },
  duplicate: { status: "cancelled" },
};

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
  readonly completion: Promise<ConnectResult>;

  private readonly context: AttemptContext;
  private readonly onChange: () => void;
  private resolveCompletion: (result: ConnectResult) => void = () => {};
  private connection: FrameConnection | null = null;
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
    if (this.context.registry.isFull()) return this.fail("connectionLimit");
    for (const endpoint of this.listEndpoints()) {
      const failure = await this.dialEndpoint(endpoint);
      if (!failure || this.result) return;
      const shouldContinue = this.snapshot.target.kind === "peer" && UNANSWERED_FAILURES.includes(failure);
      if (!shouldContinue) return this.fail(failure);
    }
    this.setState({ status: "redialing" }, null);
    this.timer = setTimeout(() => void this.dial(), REDIAL_INTERVAL_MS);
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

  /** Resolves to null if the expected device answered. */
  private async dialEndpoint(endpoint: Endpoint): Promise<AttemptFailure | null> {
    const responder = await this.context.dialer.dial(endpoint, "session", (connection) => {
      this.connection = connection;
      if (this.result) connection.close();
    });
    if ("failure" in responder) return responder.failure;
    if (this.result) return null;
    const failure = this.checkDevice(responder.channel.device);
    if (failure) responder.channel.connection.close();
    else this.continueWith(responder);
    return failure;
  }

  private checkDevice(device: DeviceClaim): AttemptFailure | null {
    const { target } = this.snapshot;
    const { peers } = this.context;
    const trust = evaluateTrust(peers.all.get(), device);
    if (target.kind === "fingerprint" && device.fingerprint !== target.fingerprint) return "wrongDevice";
    if (target.kind === "peer" && (trust.status === "new" || trust.peer.id !== target.peerId))
      return "wrongDevice";
    if (!peers.isBlocked(device.fingerprint)) return null;
    // A blocked impostor must not hide the real peer at its other addresses.
    return target.kind === "peer" && trust.status === "changed" ? "wrongDevice" : "blocked";
  }

  private continueWith({ channel, sendProof }: AuthenticatedResponder): void {
    const { identity, peers, registry, approvalQueue } = this.context;
    const { connection, device } = channel;
    if (connection.isClosed) return this.fail("connectionLost");

    const trust = evaluateTrust(peers.all.get(), device);
    if (trust.status === "changed") {
      connection.close();
      return this.setState({ status: "fingerprintChanged", peer: trust.peer }, device);
    }
    const session = registry.findSession(device.fingerprint);
    if (session) return this.finish({ status: "connected", session });
    if (identity.fingerprint < device.fingerprint)
      approvalQueue.rejectRequestsFrom(device.fingerprint, "duplicate");

    this.timer = setTimeout(() => this.fail("approvalTimeout"), APPROVAL_TIMEOUT_MS);
    const stopWatchingClose = connection.onClose(() => this.fail("connectionLost"));
    connection.setFrameHandler((frame) => {
      const unsealedFrame = frame.type === "chunk" ? null : channel.unseal(frame);
      const rejection = parseFrame(sessionRejectFrame, unsealedFrame);
      if (rejection) return this.finish(RESULT_BY_REJECT_REASON[rejection.reason]);
      if (!parseFrame(approvalFrame, unsealedFrame)) return;
      stopWatchingClose();
      this.openSession(channel);
    });
    void sendProof();
    this.setState({ status: "awaitingApproval", expiresAt: Date.now() + APPROVAL_TIMEOUT_MS }, device);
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
