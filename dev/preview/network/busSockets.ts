import { concatBytes } from "@noble/hashes/utils.js";

import type {
  ConnectOutcome,
  ListenOptions,
  SocketHandlers,
  Sockets,
  TlsSocket,
} from "../../../src/platform/sockets";
import { createMessageBus } from "./messageBus";

type Packet = { source: string; destination: string; connectionId: string } & PacketBody;

type PacketBody =
  | { kind: "connect"; port: number }
  | { kind: "accept"; serverPublicKey: Uint8Array }
  | { kind: "refuse" }
  | { kind: "data"; bytes: Uint8Array }
  | { kind: "close" };

export interface BusSockets extends Sockets {
  /** Paces this device's writes, so that a transfer's progress can be watched. */
  bytesPerSecond: number;
}

const EPHEMERAL_PORT = 50_123;

const bus = createMessageBus<Packet>("lanyard-sockets");

/** Carries the real frames between tabs, without TLS. */
export function createBusSockets(address: string): BusSockets {
  const listeners = new Map<number, ListenOptions>();
  const packetHandlers = new Map<string, (packet: Packet) => void>();

  function sendPacket(destination: string, connectionId: string, body: PacketBody): void {
    bus.send({ ...body, source: address, destination, connectionId });
  }

  function createSocket(remoteAddress: string, connectionId: string): TlsSocket {
    let handlers: SocketHandlers | undefined;
    let lastWrite = Promise.resolve();
    packetHandlers.set(connectionId, (packet) => {
      if (packet.kind === "data") handlers?.onData(packet.bytes);
      if (packet.kind === "close" && packetHandlers.delete(connectionId)) handlers?.onClose();
    });

    function enqueuePacket(body: PacketBody, delayMs: number): Promise<void> {
      lastWrite = lastWrite.then(async () => {
        if (delayMs >= 1) await new Promise((resolve) => setTimeout(resolve, delayMs));
        sendPacket(remoteAddress, connectionId, body);
      });
      return lastWrite;
    }

    return {
      localAddress: address,
      remoteAddress,
      setHandlers: (socketHandlers) => (handlers = socketHandlers),
      write(parts) {
        const bytes = concatBytes(...parts);
        return enqueuePacket({ kind: "data", bytes }, (bytes.length / sockets.bytesPerSecond) * 1000);
      },
      close() {
        if (packetHandlers.delete(connectionId)) void enqueuePacket({ kind: "close" }, 0);
      },
    };
  }

  bus.subscribe((packet) => {
    if (packet.destination !== address) return;
    const { source, connectionId } = packet;
    if (packet.kind !== "connect") return packetHandlers.get(connectionId)?.(packet);
    const listener = listeners.get(packet.port);
    if (!listener) return sendPacket(source, connectionId, { kind: "refuse" });
    sendPacket(source, connectionId, { kind: "accept", serverPublicKey: listener.credentials.publicKey });
    listener.onSocket(createSocket(source, connectionId));
  });

  const sockets: BusSockets = {
    bytesPerSecond: Infinity,
    async listen(options) {
      const port = options.port || EPHEMERAL_PORT;
      if (listeners.has(port)) throw new Error(`port ${port} is in use`);
      listeners.set(port, options);
      return { port, close: async () => void listeners.delete(port) };
    },
    connect: ({ host, port, timeoutMs }) =>
      new Promise<ConnectOutcome>((resolve) => {
        const connectionId = crypto.randomUUID();
        const timer = setTimeout(() => {
          packetHandlers.delete(connectionId);
          resolve({ failure: "timeout" });
        }, timeoutMs);
        packetHandlers.set(connectionId, (packet) => {
          clearTimeout(timer);
          packetHandlers.delete(connectionId);
          if (packet.kind !== "accept") return resolve({ failure: "refused" });
          resolve({
            socket: { ...createSocket(host, connectionId), serverPublicKey: packet.serverPublicKey },
          });
        });
        sendPacket(host, connectionId, { kind: "connect", port });
      }),
  };
  return sockets;
}
