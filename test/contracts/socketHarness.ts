import { afterEach } from "@jest/globals";

import type { ListenOptions, Sockets, TlsSocket } from "../../src/platform/sockets";
import { createTlsCredentials } from "../../src/protocol/tlsCredentials";
import { waitUntil } from "../support/waitUntil";
import { tcpSocketModule } from "./doubles/tcpSocketModule";

export interface Host {
  address: string;
  sockets: Sockets;
}

export const credentials = createTlsCredentials();

const resources: { close(): unknown }[] = [];

afterEach(async () => {
  await Promise.all(resources.splice(0).map((resource) => resource.close()));
  // This times out if the production adapter leaks a native socket.
  await waitUntil(tcpSocketModule.isIdle);
});

export function closeAfterTest<Resource extends { close(): unknown }>(resource: Resource) {
  resources.push(resource);
  return resource;
}

export function observeSocket<Socket extends TlsSocket>(socket: Socket) {
  const parts: Uint8Array[] = [];
  const observer = {
    socket: closeAfterTest(socket),
    parts,
    closeCount: 0,
    getText: () => Buffer.concat(parts).toString(),
    async waitForBytes(byteCount: number) {
      await waitUntil(() => parts.reduce((total, part) => total + part.length, 0) >= byteCount);
      return Buffer.concat(parts);
    },
  };
  socket.setHandlers({ onData: (bytes) => parts.push(bytes), onClose: () => (observer.closeCount += 1) });
  return observer;
}

export async function startServer({ sockets }: Host, options: Partial<ListenOptions> = {}) {
  const acceptedSockets: ReturnType<typeof observeSocket>[] = [];
  const server = await sockets.listen({
    port: 0,
    credentials,
    onSocket: (socket) => acceptedSockets.push(observeSocket(socket)),
    onError() {},
    ...options,
  });
  return { ...closeAfterTest(server), acceptedSockets };
}

export function dialServer({ sockets, address }: Host, host: string, port: number, timeoutMs = 30_000) {
  return sockets.connect({ host, port, timeoutMs, lanInterface: { kind: "wifi", address, prefixLength: 8 } });
}

export async function connectClient(clientHost: Host, host: string, port: number) {
  const outcome = await dialServer(clientHost, host, port);
  if ("failure" in outcome) throw new Error(`connect failed with ${outcome.failure}`);
  return observeSocket(outcome.socket);
}

export async function connectHosts(clientHost: Host, serverHost: Host) {
  const listener = await startServer(serverHost);
  const client = await connectClient(clientHost, serverHost.address, listener.port);
  return { listener, client, server: await waitUntil(() => listener.acceptedSockets[0]) };
}
