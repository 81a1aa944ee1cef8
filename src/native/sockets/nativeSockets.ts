import { File, Paths } from "expo-file-system";
import TcpSocket from "react-native-tcp-socket";

import { createId } from "../../common/createId";
import type {
  ConnectFailure,
  ConnectOptions,
  ConnectOutcome,
  ListenOptions,
  Sockets,
  TlsServer,
} from "../../platform/sockets";
import { encodePkcs12 } from "./pkcs12";
import { readServerPublicKey } from "./serverPublicKey";
import { wrapSocket } from "./wrapSocket";

const ALL_INTERFACES = "0.0.0.0";

function startServer(keystoreUri: string, { port, onSocket, onError }: ListenOptions): Promise<TlsServer> {
  return new Promise((resolve, reject) => {
    const server = TcpSocket.createTLSServer({ keystore: { uri: keystoreUri } }, (socket) =>
      onSocket(wrapSocket(socket)),
    );
    server.once("error", reject);
    server.listen({ port, host: ALL_INTERFACES }, () => {
      server.once("error", onError);
      resolve({
        port: server.address()?.port ?? port,
        async close() {
          // The library closes a failed server itself, and a second native close throws on Android.
          if (server.listening) server.close();
        },
      });
    });
  });
}

/** The library reads a server's key only from a file, which exists until the server has loaded it. */
async function listen(options: ListenOptions): Promise<TlsServer> {
  const keystoreFile = new File(Paths.cache, `${createId()}.p12`);
  try {
    keystoreFile.writeSync(encodePkcs12(options.credentials));
    return await startServer(keystoreFile.uri, options);
  } finally {
    if (keystoreFile.exists) keystoreFile.delete();
  }
}

/** The library reports only the system's message, and no event between the TCP and TLS handshakes. */
function classifyConnectError({ message }: Error): ConnectFailure {
  if (/ECONNREFUSED|Connection refused/.test(message)) return "refused";
  return /SSL|TLS|SecureTransport|closed|reset|disconnected/i.test(message) ? "tlsFailed" : "timeout";
}

function connect({ host, port, lanInterface, timeoutMs }: ConnectOptions): Promise<ConnectOutcome> {
  return new Promise((resolve) => {
    const options = {
      host,
      port,
      // On Android, the patched library also binds the socket to the network that owns this address.
      localAddress: lanInterface.address,
      // This covers only the TCP handshake, and iOS truncates it to whole seconds.
      connectTimeout: Math.ceil(timeoutMs / 1000) * 1000,
      // The signed handshake authenticates the server's key.
      rejectUnauthorized: false,
    };
    const socket = TcpSocket.connectTLS(options, () => {
      if (socket.destroyed) return;
      const tlsSocket = wrapSocket(socket);
      readServerPublicKey(socket).then(
        (serverPublicKey) => settle({ socket: { ...tlsSocket, serverPublicKey } }),
        () => {
          tlsSocket.close();
          settle({ failure: "tlsFailed" });
        },
      );
    });
    const timer = setTimeout(() => {
      socket.destroy();
      settle({ failure: "timeout" });
    }, timeoutMs);

    function settle(outcome: ConnectOutcome): void {
      clearTimeout(timer);
      resolve(outcome);
    }

    socket.once("error", (error) => settle({ failure: classifyConnectError(error) }));
    // iOS reports a server that closes during the TLS handshake without an error.
    socket.once("close", () => {
      if (socket.pending) settle({ failure: "tlsFailed" });
    });
  });
}

export const nativeSockets: Sockets = { listen, connect };
