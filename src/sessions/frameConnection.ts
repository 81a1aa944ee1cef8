import { createEmitter } from "../common/emitter";
import { MAX_FRAME_PAYLOAD_BYTES, MAX_HANDSHAKE_PAYLOAD_BYTES } from "../common/limits";
import { getErrorCode, type Logger } from "../common/logger";
import type { TlsSocket } from "../platform/sockets";
import { FrameDecoder } from "../protocol/frameDecoder";
import type { Frame } from "../protocol/frameTypes";

/** A handshake has at most two frames in flight: the proof, and the cancellation that follows it. */
const MAX_UNREAD_FRAMES = 2;

/**
 * Frames over one socket. The handshake pulls them with `readFrame`; afterwards `setFrameHandler` pushes
 * them. Until `markApproved`, anything but a small valid frame closes the connection.
 */
export class FrameConnection {
  readonly socket: TlsSocket;
  isClosed = false;
  /** Set by every read, and cleared by the idle check. */
  hasReceivedData = false;

  private readonly logger: Logger;
  private readonly closeEvents = createEmitter();
  private isApproved = false;
  private unreadFrames: Frame[] = [];
  private resolveRead: ((frame: Frame | null) => void) | null = null;
  private frameHandler: ((frame: Frame) => void) | null = null;

  readonly onClose = this.closeEvents.subscribe;

  constructor(socket: TlsSocket, logger: Logger) {
    this.socket = socket;
    this.logger = logger;
    const decoder = new FrameDecoder({
      getMaxPayloadBytes: () => (this.isApproved ? MAX_FRAME_PAYLOAD_BYTES : MAX_HANDSHAKE_PAYLOAD_BYTES),
      onFrame: (frame) => this.receiveFrame(frame),
      onDiscard: (reason) => {
        logger.warn(`Discarded bytes from ${socket.remoteAddress}: ${reason}`);
        if (!this.isApproved) this.close();
      },
    });
    socket.setHandlers({
      onData: (bytes) => {
        if (this.isClosed) return;
        this.hasReceivedData = true;
        decoder.push(bytes);
      },
      onClose: () => this.close(),
    });
  }

  /** Resolves to null once the connection has closed and every received frame has been read. */
  readFrame(): Promise<Frame | null> {
    const frame = this.unreadFrames.shift();
    if (frame || this.isClosed) return Promise.resolve(frame ?? null);
    return new Promise((resolve) => {
      this.resolveRead = resolve;
    });
  }

  markApproved(): void {
    this.isApproved = true;
  }

  setFrameHandler(handler: (frame: Frame) => void): void {
    this.frameHandler = handler;
    for (const frame of this.unreadFrames.splice(0)) this.receiveFrame(frame);
  }

  write(parts: readonly Uint8Array[]): Promise<void> {
    return this.isClosed ? Promise.resolve() : this.socket.write(parts);
  }

  close(): void {
    if (this.isClosed) return;
    this.isClosed = true;
    this.socket.close();
    this.resolveRead?.(null);
    this.closeEvents.emit();
  }

  private receiveFrame(frame: Frame): void {
    if (this.isClosed) return;
    if (this.frameHandler) {
      try {
        this.frameHandler(frame);
      } catch (error) {
        this.logger.warn(`Handling ${frame.type} frame ${frame.id} failed: ${getErrorCode(error)}`);
      }
    } else if (this.resolveRead) {
      this.resolveRead(frame);
      this.resolveRead = null;
    } else if (this.unreadFrames.push(frame) > MAX_UNREAD_FRAMES) {
      this.close();
    }
  }
}
