import { setTimeout as sleep } from "node:timers/promises";

import type { SocketHandlers, Sockets, TlsSocket } from "../../src/platform/sockets";

/** At the speed of loopback, a file would be complete before a fault could interrupt it. */
const BYTES_PER_MS = 3000;

/** A real socket that can be dropped. */
class FaultySocket implements TlsSocket {
  readonly localAddress: string;
  readonly remoteAddress: string;
  private handlers: SocketHandlers | null = null;
  private isMuted = false;

  constructor(
    private readonly socket: TlsSocket,
    private readonly openSockets: Set<FaultySocket>,
  ) {
    this.localAddress = socket.localAddress;
    this.remoteAddress = socket.remoteAddress;
    openSockets.add(this);
  }

  setHandlers(handlers: SocketHandlers) {
    this.handlers = handlers;
    this.socket.setHandlers({
      onData: (bytes) => {
        if (!this.isMuted) handlers.onData(bytes);
      },
      onClose: () => this.reportClose(),
    });
  }

  async write(parts: readonly Uint8Array[]) {
    if (!this.isMuted) await this.socket.write(parts);
    await sleep(parts.reduce((sum, part) => sum + part.length, 0) / BYTES_PER_MS);
  }

  close() {
    this.openSockets.delete(this);
    this.socket.close();
  }

  /** Loses the traffic of both directions for `muteMs`, then closes both ends. */
  async drop(muteMs: number) {
    this.isMuted = true;
    await sleep(muteMs);
    this.socket.close();
    this.reportClose();
  }

  private reportClose() {
    if (this.openSockets.delete(this)) this.handlers?.onClose();
  }
}

export function createFaultySockets(sockets: Sockets) {
  const openSockets = new Set<FaultySocket>();
  const references: WeakRef<FaultySocket>[] = [];

  function wrapSocket(socket: TlsSocket) {
    const faultySocket = new FaultySocket(socket, openSockets);
    references.push(new WeakRef(faultySocket));
    return faultySocket;
  }

  const adapter: Sockets = {
    listen: (options) =>
      sockets.listen({ ...options, onSocket: (socket) => options.onSocket(wrapSocket(socket)) }),
    async connect(options) {
      const outcome = await sockets.connect(options);
      if ("failure" in outcome) return outcome;
      const { serverPublicKey } = outcome.socket;
      return { socket: Object.assign(wrapSocket(outcome.socket), { serverPublicKey }) };
    },
  };

  return {
    adapter,
    findSocket: (remoteAddress: string) =>
      [...openSockets].find((socket) => socket.remoteAddress === remoteAddress),
    /** A socket is reachable for as long as its connection, session or any handler of theirs is. */
    countReachableSockets: () => references.filter((reference) => reference.deref()).length,
  };
}
