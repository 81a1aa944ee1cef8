import { createPrivateKey, X509Certificate } from "node:crypto";
import { once } from "node:events";
import type { AddressInfo } from "node:net";
import tls from "node:tls";

import { HANDSHAKE_TIMEOUT_MS } from "../../../src/common/limits";
import type {
  ConnectFailure,
  ConnectOptions,
  ConnectOutcome,
  ListenOptions,
  Sockets,
  TlsServer,
  TlsSocket,
} from "../../../src/platform/sockets";

const FLUSH_TIMEOUT_MS = 1000;

function wrapSocket(socket: tls.TLSSocket): TlsSocket {
  let isClosedLocally = false;
  socket.setNoDelay(true);
  // Every error is followed by a close event.
  socket.on("error", () => {});
  return {
    localAddress: socket.localAddress ?? "",
    remoteAddress: socket.remoteAddress ?? "",
    setHandlers({ onData, onClose }) {
      socket.on("data", onData);
      socket.on("close", () => {
        if (!isClosedLocally) onClose();
      });
    },
    write: (parts) =>
      new Promise((resolve) => {
        socket.cork();
        parts.forEach((part, index) =>
          socket.write(part, index === parts.length - 1 ? () => resolve() : undefined),
        );
        socket.uncork();
      }),
    close() {
      if (isClosedLocally) return;
      isClosedLocally = true;
      if (socket.destroyed) return;
      const timer = setTimeout(() => socket.destroy(), FLUSH_TIMEOUT_MS);
      socket.once("close", () => clearTimeout(timer));
      socket.end().resume();
    },
  };
}

async function listen(
  host: string,
  { port, credentials, onSocket, onError }: ListenOptions,
): Promise<TlsServer> {
  const privateKey = createPrivateKey({
    key: Buffer.from(credentials.privateKeyDer),
    format: "der",
    type: "pkcs8",
  });
  const server = tls.createServer({
    key: privateKey.export({ format: "pem", type: "pkcs8" }),
    cert: new X509Certificate(credentials.certificateDer).toString(),
    minVersion: "TLSv1.2",
    handshakeTimeout: HANDSHAKE_TIMEOUT_MS,
  });
  server.on("secureConnection", (socket) => onSocket(wrapSocket(socket)));
  server.on("tlsClientError", (_error, socket) => socket.destroy());
  await once(server.listen(port, host), "listening");
  server.on("error", onError);
  return {
    port: (server.address() as AddressInfo).port,
    // The port is released at once; the callback of close would also wait for established sockets.
    close: async () => void server.close(),
  };
}

function connect({ host, port, lanInterface, timeoutMs }: ConnectOptions): Promise<ConnectOutcome> {
  return new Promise((resolve) => {
    const options = { host, port, localAddress: lanInterface.address, rejectUnauthorized: false };
    const socket = tls.connect({ ...options, minVersion: "TLSv1.2" });
    const timer = setTimeout(() => fail("timeout"), timeoutMs);
    let isTcpConnected = false;

    function fail(failure: ConnectFailure): void {
      clearTimeout(timer);
      socket.destroy();
      resolve({ failure });
    }
    function handleError(error: NodeJS.ErrnoException): void {
      if (isTcpConnected) fail("tlsFailed");
      else fail(error.code === "ECONNREFUSED" ? "refused" : "timeout");
    }

    socket.once("connect", () => (isTcpConnected = true));
    socket.on("error", handleError);
    socket.once("secureConnect", () => {
      const { nistCurve, pubkey } = socket.getPeerCertificate();
      if (nistCurve !== "P-256" || pubkey?.length !== 65) return fail("tlsFailed");
      clearTimeout(timer);
      socket.off("error", handleError);
      resolve({ socket: { ...wrapSocket(socket), serverPublicKey: pubkey } });
    });
  });
}

export function createNodeSockets(listenHost: string): Sockets {
  return { listen: (options) => listen(listenHost, options), connect };
}
