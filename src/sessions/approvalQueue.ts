import { createId } from "../common/createId";
import { APPROVAL_TIMEOUT_MS } from "../common/limits";
import { createStore } from "../common/store";
import type { PeerService } from "../peers/peerService";
import { evaluateTrust } from "../peers/trust";
import type { SessionRejectReason } from "../protocol/sessionFrames";
import { DeclineCooldown } from "./declineCooldown";
import type { SecureChannel } from "./secureChannel";
import type { SessionRegistry } from "./sessionRegistry";
import type { IncomingRequest, RequestAnswer, Session } from "./sessionTypes";

interface QueuedRequest {
  id: string;
  channel: SecureChannel;
  expiresAt: number;
  timer: ReturnType<typeof setTimeout>;
  onDequeued(): void;
}

/** Authenticated connections that wait for the user's answer, in order of arrival. */
export class ApprovalQueue {
  readonly requests = createStore<readonly IncomingRequest[]>([]);

  private readonly queuedRequests = new Map<string, QueuedRequest>();
  private readonly declineCooldown = new DeclineCooldown();
  private readonly peers: PeerService;
  private readonly registry: SessionRegistry;

  constructor(peers: PeerService, registry: SessionRegistry) {
    this.peers = peers;
    this.registry = registry;
    // An earlier answer can change the trust of a later request, for example if both claim one id.
    peers.all.subscribe(() => this.publishRequests());
    peers.blockedDevices.subscribe(() => {
      for (const { connection, device } of this.listChannels()) {
        if (peers.isBlocked(device.fingerprint)) connection.close();
      }
    });
    registry.openEvents.subscribe((session) => this.rejectObsoleteRequests(session));
  }

  add(channel: SecureChannel, onDequeued: () => void): void {
    const { connection, device } = channel;
    if (connection.isClosed) return;
    if (this.peers.isBlocked(device.fingerprint)) return connection.close();
    if (this.isCoolingDown(channel)) return channel.reject("declined");
    if (!this.registry.hasRoomFor(device)) return channel.reject("busy");
    this.rejectRequestsFrom(device.fingerprint, "closed");

    const id = createId();
    const timer = setTimeout(() => channel.reject("timeout"), APPROVAL_TIMEOUT_MS);
    this.queuedRequests.set(id, {
      id,
      channel,
      expiresAt: Date.now() + APPROVAL_TIMEOUT_MS,
      timer,
      onDequeued,
    });
    connection.onClose(() => {
      if (!this.queuedRequests.has(id)) return;
      this.declineCooldown.addUnanswered(device.fingerprint, connection.socket.remoteAddress, Date.now());
      this.dequeue(id);
    });
    // Nothing is decrypted before approval, so a waiting device cannot keep the JavaScript thread busy.
    connection.setFrameHandler((frame) => frame.type === "reject" && connection.close());
    this.publishRequests();
  }

  answer(requestId: string, answer: RequestAnswer): Session | null {
    const channel = this.queuedRequests.get(requestId)?.channel;
    if (!channel) return null;
    const { connection, device } = channel;

    if (answer === "block") {
      this.peers.blockDevice(device);
      return null;
    }
    if (answer === "decline") {
      this.declineCooldown.addDeclined(device.fingerprint, connection.socket.remoteAddress, Date.now());
      channel.reject("declined");
      return null;
    }
    this.dequeue(requestId);
    return this.registry.openSession(channel, { isInitiator: false, shouldSave: answer === "acceptAndSave" });
  }

  hasRequestFrom(fingerprint: string): boolean {
    return this.listChannels().some((channel) => channel.device.fingerprint === fingerprint);
  }

  rejectRequestsFrom(fingerprint: string, reason: SessionRejectReason): void {
    for (const channel of this.listChannels()) {
      if (channel.device.fingerprint === fingerprint) channel.reject(reason);
    }
  }

  private listChannels(): SecureChannel[] {
    return [...this.queuedRequests.values()].map((request) => request.channel);
  }

  private isCoolingDown({ device, connection }: SecureChannel): boolean {
    return this.declineCooldown.includes(device.fingerprint, connection.socket.remoteAddress, Date.now());
  }

  /** Runs whenever a session opens, so a request that stays in the queue can always be accepted. */
  private rejectObsoleteRequests(session: Session): void {
    const fingerprint = this.peers.getPeer(session.peerId)?.fingerprint;
    if (fingerprint) {
      this.declineCooldown.remove(fingerprint);
      this.rejectRequestsFrom(fingerprint, "duplicate");
    }
    for (const channel of this.listChannels()) {
      if (!this.registry.hasRoomFor(channel.device)) channel.reject("busy");
    }
  }

  private dequeue(requestId: string): void {
    const request = this.queuedRequests.get(requestId);
    if (!request) return;
    clearTimeout(request.timer);
    this.queuedRequests.delete(requestId);
    request.onDequeued();
    this.publishRequests();
  }

  private publishRequests(): void {
    this.requests.set(
      [...this.queuedRequests.values()].map(({ id, channel: { device }, expiresAt }) => ({
        id,
        device,
        expiresAt,
        trust: evaluateTrust(this.peers.all.get(), device),
      })),
    );
  }
}
