import { HEARTBEAT_INTERVAL_MS, IDLE_TIMEOUT_MS } from "../common/limits";
import { encodeChunkFrame } from "../protocol/frameEncoder";
import type { Frame, FrameDefinition } from "../protocol/frameTypes";
import { heartbeatFrame, sessionRejectFrame } from "../protocol/sessionFrames";
import { ChunkQueue } from "./chunkQueue";
import type { FrameRouter } from "./frameRouter";
import { parseFrame, type SecureChannel } from "./secureChannel";
import type { CloseReason, Session } from "./sessionTypes";

export interface ActiveSessionOptions {
  channel: SecureChannel;
  peerId: string;
  isInitiator: boolean;
  isFirstConnection: boolean;
  router: FrameRouter;
  onClosed(reason: CloseReason): void;
}

export class ActiveSession implements Session {
  readonly id: string;
  readonly peerId: string;
  readonly isInitiator: boolean;
  readonly isFirstConnection: boolean;
  readonly startedAt = Date.now();
  readonly localAddress: string;
  readonly remoteAddress: string;

  private readonly channel: SecureChannel;
  private readonly router: FrameRouter;
  private readonly chunkQueue: ChunkQueue;
  private closeReason: CloseReason = "connectionLost";
  private idleMs = 0;
  private lastHeartbeatAt = Date.now();

  constructor({ channel, peerId, isInitiator, isFirstConnection, router, onClosed }: ActiveSessionOptions) {
    const { connection } = channel;
    this.id = channel.sessionId;
    this.peerId = peerId;
    this.isInitiator = isInitiator;
    this.isFirstConnection = isFirstConnection;
    this.localAddress = connection.socket.localAddress;
    this.remoteAddress = connection.socket.remoteAddress;
    this.channel = channel;
    this.router = router;
    this.chunkQueue = new ChunkQueue(connection);

    const heartbeatTimer = setInterval(() => this.runHeartbeat(), HEARTBEAT_INTERVAL_MS);
    connection.onClose(() => {
      clearInterval(heartbeatTimer);
      onClosed(this.closeReason);
    });
  }

  startReceiving(): void {
    this.channel.connection.markApproved();
    this.channel.connection.setFrameHandler((frame) => this.receiveFrame(frame));
  }

  send<Payload>(definition: FrameDefinition<Payload>, id: string, payload: Payload): void {
    void this.channel.send(definition, id, payload);
  }

  sendChunk(transferId: string, chunkIndex: number, bytes: Uint8Array): Promise<void> {
    return this.chunkQueue.enqueue(encodeChunkFrame(transferId, chunkIndex, bytes));
  }

  close(reason: CloseReason): void {
    this.closeReason = reason;
    // Only a deliberate disconnection is announced; the peer reports anything else as a lost connection.
    if (reason === "disconnected") this.channel.reject("closed");
    else this.channel.connection.close();
  }

  private receiveFrame(frame: Frame): void {
    if (frame.type === "chunk") return this.router.routeChunk(this, frame);
    const unsealedFrame = this.channel.unseal(frame);
    if (!unsealedFrame) return;
    if (parseFrame(heartbeatFrame, unsealedFrame)) this.sendOverdueHeartbeat();
    else if (parseFrame(sessionRejectFrame, unsealedFrame)) this.close("peerDisconnected");
    else this.router.routeFrame(this, unsealedFrame);
  }

  // Idle time is counted in intervals, so that a clock change cannot close a session.
  private runHeartbeat(): void {
    const { connection } = this.channel;
    this.idleMs = connection.hasReceivedData ? 0 : this.idleMs + HEARTBEAT_INTERVAL_MS;
    connection.hasReceivedData = false;
    if (this.idleMs >= IDLE_TIMEOUT_MS) this.close("connectionLost");
    else this.sendHeartbeat();
  }

  // A sleeping Android phone runs no timers, but an arriving packet wakes it.
  private sendOverdueHeartbeat(): void {
    if (Math.abs(Date.now() - this.lastHeartbeatAt) > HEARTBEAT_INTERVAL_MS) this.sendHeartbeat();
  }

  private sendHeartbeat(): void {
    this.lastHeartbeatAt = Date.now();
    this.send(heartbeatFrame, this.id, {});
  }
}
