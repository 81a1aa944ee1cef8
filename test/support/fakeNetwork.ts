import { FrameDecoder } from "../../src/protocol/frameDecoder";
import { encodeFrame } from "../../src/protocol/frameEncoder";
import type { Frame } from "../../src/protocol/frameTypes";
import type { ListenOptions, SocketHandlers, Sockets, TlsSocket } from "../../src/platform/sockets";

/** Returns the frame to deliver, or null to lose it. */
export type FrameInterceptor = (frame: Frame) => Frame | null;

/** One end of an in-memory connection. Each fault applies to what this end sends. */
export class FakeSocket implements TlsSocket {
  remoteSocket: FakeSocket | null = null;
  /** Every frame written to this end, before interception. */
  readonly sentFrames: Frame[] = [];

  private handlers: SocketHandlers | null = null;
  private isClosed = false;
  private isSilent = false;
  private interceptor: FrameInterceptor = (frame) => frame;
  private readonly decoder = new FrameDecoder({
    getMaxPayloadBytes: () => Infinity,
    onFrame: (frame) => this.forwardFrame(frame),
    onDiscard: (reason) => {
      throw new Error(`The services wrote an invalid frame: ${reason}`);
    },
  });

  constructor(
    readonly localAddress: string,
    readonly remoteAddress: string,
  ) {}

  setHandlers(handlers: SocketHandlers) {
    this.handlers = handlers;
  }

  async write(parts: readonly Uint8Array[]) {
    if (!this.isClosed) this.decoder.push(Buffer.concat(parts));
    await new Promise((resolve) => setImmediate(resolve));
  }

  close() {
    this.isClosed = true;
    if (!this.isSilent) setImmediate(() => this.remoteSocket?.reportClose());
  }

  /** Breaks the connection: both ends see it close, and frames in flight are lost. */
  drop() {
    this.isSilent = true;
    this.reportClose();
    this.remoteSocket?.reportClose();
  }

  /** Delivers raw bytes between two frames, as one read. */
  sendGarbage(bytes: Uint8Array | string) {
    this.deliver(Buffer.from(bytes));
  }

  /** Inverts one byte of file data in the next chunk frame. */
  flipNextChunkByte() {
    let isFlipped = false;
    this.interceptFrames((frame) => {
      if (isFlipped || frame.type !== "chunk") return frame;
      isFlipped = true;
      const payload = Buffer.from(frame.payload);
      payload[payload.length - 1] ^= 0xff;
      return { ...frame, payload };
    });
  }

  /** Delivers nothing more, not even a close, like a phone that has left the network. */
  silence() {
    this.isSilent = true;
  }

  sendOversizedFrame({ hasPayload }: { hasPayload: boolean }) {
    const len = 1024 * 1024 + 1;
    this.sendGarbage(`${JSON.stringify({ v: 1, type: "msg", id: "oversized", len })}\n`);
    if (hasPayload) this.sendGarbage(Buffer.alloc(len, "x"));
  }

  interceptFrames(interceptor: FrameInterceptor) {
    this.interceptor = interceptor;
  }

  private forwardFrame(frame: Frame) {
    this.sentFrames.push(frame);
    const forwardedFrame = this.interceptor(frame);
    if (!forwardedFrame) return;
    this.deliver(
      Buffer.concat(encodeFrame(forwardedFrame.type, forwardedFrame.id, [forwardedFrame.payload])),
    );
  }

  private deliver(bytes: Uint8Array) {
    if (this.isSilent) return;
    setImmediate(() => {
      if (!this.remoteSocket?.isClosed) this.remoteSocket?.handlers?.onData(bytes);
    });
  }

  private reportClose() {
    if (this.isClosed) return;
    this.isClosed = true;
    this.handlers?.onClose();
  }
}

function createFakeSocketPair(firstAddress: string, secondAddress: string) {
  const first = new FakeSocket(firstAddress, secondAddress);
  const second = new FakeSocket(secondAddress, firstAddress);
  first.remoteSocket = second;
  second.remoteSocket = first;
  return [first, second] as const;
}

const FIRST_EPHEMERAL_PORT = 50_000;

/** Connects test devices through fake socket pairs: pass `network.deviceOptions` to `createTestDevice`. */
export function createFakeNetwork() {
  const listeners = new Map<string, ListenOptions>();
  const sockets: FakeSocket[] = [];
  let nextEphemeralPort = FIRST_EPHEMERAL_PORT;

  const createSockets = (address: string): Sockets => ({
    async listen(options) {
      const port = options.port || nextEphemeralPort++;
      const key = `${address}:${port}`;
      if (listeners.has(key)) throw new Error(`Address ${key} is in use`);
      listeners.set(key, options);
      return { port, close: async () => void listeners.delete(key) };
    },
    async connect({ host, port, lanInterface }) {
      const listener = listeners.get(`${host}:${port}`);
      if (!listener) return { failure: "refused" };
      const [client, server] = createFakeSocketPair(lanInterface.address, host);
      sockets.push(client, server);
      listener.onSocket(server);
      return { socket: Object.assign(client, { serverPublicKey: listener.credentials.publicKey }) };
    },
  });

  return {
    createSockets,
    deviceOptions: {
      override: (_platform: unknown, address: string) => ({ sockets: createSockets(address) }),
    },
    /** Returns the end at `sender` of its newest connection with `receiver`. */
    getSocket(sender: { address: string }, receiver: { address: string }) {
      const socket = sockets.findLast(
        ({ localAddress, remoteAddress }) =>
          localAddress === sender.address && remoteAddress === receiver.address,
      );
      if (!socket) throw new Error(`No connection exists between ${sender.address} and ${receiver.address}`);
      return socket;
    },
  };
}
