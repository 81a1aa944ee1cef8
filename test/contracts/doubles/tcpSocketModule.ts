import { readFileSync } from "node:fs";
import net from "node:net";
import tls from "node:tls";
import { fileURLToPath } from "node:url";

import { DeviceEventEmitter, Platform } from "react-native";

const ANDROID_READ_BYTES = 16_384;

const CONNECT_ERROR_MESSAGES = {
  android: {
    refused: "failed to connect to /host (port 1): isConnected failed: ECONNREFUSED (Connection refused)",
    tls: "SSL handshake aborted: Failure in SSL library, usually a protocol error",
  },
  ios: {
    refused: "Connection refused",
    tls: "Error code definition can be found in Apple's SecureTransport.h",
  },
};

const sockets = new Map<number, tls.TLSSocket>();
const servers = new Map<number, net.Server>();
const clientTlsOptions = new Map<number, { rejectUnauthorized?: boolean }>();
let lastAcceptedId = 0;
let pendingEventCount = 0;

const isAndroid = () => Platform.OS === "android";

function emitEvent(name: string, body: object) {
  pendingEventCount += 1;
  setImmediate(() => {
    pendingEventCount -= 1;
    DeviceEventEmitter.emit(name, body);
  });
}

function describeConnection({ localAddress, localPort, remoteAddress, remotePort }: net.Socket) {
  return { localAddress, localPort, remoteAddress, remotePort, remoteFamily: "IPv4" };
}

/** Android throws for an unknown id, which ends the process; iOS emits an error event. */
function findEntry<Entry>(entries: Map<number, Entry>, id: number) {
  const entry = entries.get(id);
  if (entry) return entry;
  if (isAndroid()) tcpSocketModule.crashes.push(`No socket with id ${id}`);
  else emitEvent("error", { id, error: `no client found with id ${id}` });
}

function releaseSocket(id: number) {
  sockets.get(id)?.destroy();
  if (sockets.delete(id)) emitEvent("close", { id, hadError: false });
}

function forwardEvents(id: number, socket: tls.TLSSocket) {
  sockets.set(id, socket);
  socket.on("data", (bytes: Buffer) => {
    const eventBytes = isAndroid() ? ANDROID_READ_BYTES : bytes.length;
    for (let offset = 0; offset < bytes.length; offset += eventBytes) {
      emitEvent("data", { id, data: bytes.toString("base64", offset, offset + eventBytes) });
    }
  });
  // Android keeps the socket until JavaScript ends it; iOS disconnects by itself.
  socket.on("end", () => (isAndroid() ? emitEvent("end", { id }) : releaseSocket(id)));
  socket.on("error", (error) => {
    emitEvent("error", { id, error: error.message });
    if (!isAndroid()) releaseSocket(id);
  });
}

function acceptSocket(serverId: number, tcpSocket: net.Socket, secureContext: tls.SecureContext) {
  const id = --lastAcceptedId;
  const event = { id: serverId, info: { id, connection: describeConnection(tcpSocket) } };
  const socket = new tls.TLSSocket(tcpSocket, { isServer: true, secureContext });
  if (isAndroid()) emitEvent("secureConnection", event);
  else socket.once("secure", () => emitEvent("secureConnection", event));
  forwardEvents(id, socket);
}

/** The patched native module of react-native-tcp-socket on node:tls, for the current `Platform.OS`. */
export const tcpSocketModule = {
  /** Replaces the wildcard address, so that tests stay on loopback. */
  listenAddress: "127.0.0.1",
  crashes: [] as string[],
  isIdle: () => sockets.size + servers.size + pendingEventCount === 0,
  failServers: () => servers.forEach((_server, id) => emitEvent("error", { id, error: "accept failed" })),

  addListener() {},
  removeListeners() {},

  listen(id: number, options: { port: number; tls: { keystore: string } }) {
    const secureContext = tls.createSecureContext({
      pfx: readFileSync(fileURLToPath(options.tls.keystore)),
      passphrase: "",
      maxVersion: isAndroid() ? "TLSv1.3" : "TLSv1.2",
    });
    const server = net.createServer({ allowHalfOpen: true }, (socket) =>
      acceptSocket(id, socket, secureContext),
    );
    server.on("error", (error) => emitEvent("error", { id, error: error.message }));
    server.listen(options.port, tcpSocketModule.listenAddress, () => {
      servers.set(id, server);
      const localPort = (server.address() as net.AddressInfo).port;
      emitEvent("listening", { id, connection: { localAddress: "0.0.0.0", localPort, localFamily: "IPv4" } });
    });
  },

  close(id: number) {
    findEntry(servers, id)?.close();
    if (servers.delete(id)) emitEvent("close", { id, hadError: false });
  },

  startTLS: (id: number, options: object) => void clientTlsOptions.set(id, options),

  connect(id: number, host: string, port: number, { localAddress }: { localAddress: string }) {
    const rejectUnauthorized = clientTlsOptions.get(id)?.rejectUnauthorized ?? true;
    const maxVersion = isAndroid() ? "TLSv1.3" : "TLSv1.2";
    const socket = tls.connect({
      host,
      port,
      localAddress,
      rejectUnauthorized,
      maxVersion,
      allowHalfOpen: true,
    });
    sockets.set(id, socket);

    function handleConnectError({ code }: NodeJS.ErrnoException) {
      const messages = CONNECT_ERROR_MESSAGES[Platform.OS];
      socket.destroy();
      sockets.delete(id);
      // iOS reports a peer that closes as a close event without an error.
      if (isAndroid() || code !== "ECONNRESET") {
        emitEvent("error", { id, error: code === "ECONNREFUSED" ? messages.refused : messages.tls });
      }
      if (!isAndroid()) emitEvent("close", { id });
    }

    socket.on("error", handleConnectError);
    socket.once("secureConnect", () => {
      socket.off("error", handleConnectError);
      emitEvent("connect", { id, connection: describeConnection(socket) });
      forwardEvents(id, socket);
    });
  },

  async getPeerCertificate(id: number) {
    const publicKey = sockets.get(id)?.getPeerX509Certificate()?.publicKey;
    // Data events can overtake the answer.
    await new Promise((resolve) => setTimeout(resolve, 5));
    if (!publicKey) throw new Error(`No socket with id ${id}`);
    const spki = publicKey.export({ format: "der", type: "spki" });
    const { x = "", y = "" } = publicKey.export({ format: "jwk" });
    const point = Buffer.concat([Buffer.of(4), Buffer.from(x, "base64url"), Buffer.from(y, "base64url")]);
    return { pubkey: (isAndroid() ? spki : point).toString("base64") };
  },

  setNoDelay: (id: number, noDelay: boolean) => void findEntry(sockets, id)?.setNoDelay(noDelay),

  write(id: number, base64: string, msgId: number) {
    const socket = findEntry(sockets, id);
    if (base64 === "" && !isAndroid()) return;
    socket?.write(Buffer.from(base64, "base64"), (error) => {
      // iOS drops the pending writes of a closed socket without an event.
      if (!error || isAndroid()) emitEvent("written", { id, msgId, err: error?.message });
    });
  },

  /** Discards pending writes, as Android does. */
  end: releaseSocket,
  destroy: releaseSocket,
};
