import { simulatePhone } from "./doubles/nativeModules";

import { generateKeyPairSync, randomBytes } from "node:crypto";
import { once } from "node:events";
import net from "node:net";

import { beforeEach, describe, expect, it, jest } from "@jest/globals";
import { asn1 } from "node-forge";

import { createNodeSockets } from "../../dev/peer/adapters/nodeSockets";
import { createBusSockets } from "../../dev/preview/network/busSockets";
import { nativeSockets } from "../../src/native/sockets/nativeSockets";
import { createLoopbackAddress } from "../support/loopbackAddress";
import { waitUntil } from "../support/waitUntil";
import { tcpSocketModule } from "./doubles/tcpSocketModule";
import {
  closeAfterTest,
  connectClient,
  connectHosts,
  credentials,
  dialServer,
  observeSocket,
  startServer,
  type Host,
} from "./socketHarness";

// The real bus opens a BroadcastChannel, which would keep the test process alive.
jest.mock("../../dev/preview/network/messageBus", () => ({
  createMessageBus() {
    const messages = jest.requireActual("../../src/common/emitter").createEmitter();
    return { subscribe: messages.subscribe, send: (message) => setImmediate(messages.emit, message) };
  },
}));

function createPhoneSockets(system, address: string) {
  simulatePhone(system);
  tcpSocketModule.listenAddress = address;
  return nativeSockets;
}

const ADAPTERS = {
  Node: createNodeSockets,
  preview: createBusSockets,
  iOS: (address: string) => createPhoneSockets("ios", address),
  Android: (address: string) => createPhoneSockets("android", address),
};

function createHost(adapterName: string): Host {
  const address = createLoopbackAddress();
  return { address, sockets: ADAPTERS[adapterName](address) };
}

describe.each([
  ["Node", "Node"],
  ["preview", "preview"],
  ["iOS", "iOS"],
  ["Android", "Android"],
  ["iOS", "Node"],
  ["Node", "iOS"],
  ["Android", "Node"],
  ["Node", "Android"],
])("Sockets contract: %s client, %s server", (clientName, serverName) => {
  let clientHost: Host;
  let serverHost: Host;

  beforeEach(() => {
    clientHost = createHost(clientName);
    serverHost = createHost(serverName);
  });

  it("gives the client the server's public key as a 65-byte point", async () => {
    const { client } = await connectHosts(clientHost, serverHost);

    expect([...client.socket.serverPublicKey]).toEqual([...credentials.publicKey]);
  });

  it("reports both addresses on both sockets", async () => {
    const { client, server } = await connectHosts(clientHost, serverHost);

    expect(client.socket).toMatchObject({
      localAddress: clientHost.address,
      remoteAddress: serverHost.address,
    });
    expect(server.socket).toMatchObject({
      localAddress: serverHost.address,
      remoteAddress: clientHost.address,
    });
  });

  it("delivers concurrent writes of several parts once and in order", async () => {
    const { client, server } = await connectHosts(clientHost, serverHost);
    const bytes = randomBytes(1_000_003);

    await Promise.all([
      client.socket.write([bytes.subarray(0, 1), bytes.subarray(1, 262_145)]),
      client.socket.write([bytes.subarray(262_145)]),
    ]);

    expect((await server.waitForBytes(bytes.length)).equals(bytes)).toBe(true);
  });

  it("delivers data that the server writes as soon as it accepts", async () => {
    const { port } = await startServer(serverHost, {
      onSocket: (socket) => void observeSocket(socket).socket.write([Buffer.from("first")]),
    });

    const client = await connectClient(clientHost, serverHost.address, port);

    expect((await client.waitForBytes(5)).toString()).toBe("first");
  });

  it("resolves a write of zero bytes", async () => {
    const { client } = await connectHosts(clientHost, serverHost);

    await expect(client.socket.write([new Uint8Array(0)])).resolves.toBeUndefined();
  });

  it.each([
    ["client", "server"],
    ["server", "client"],
  ])("flushes the %s's pending write on close, then calls the %s's onClose", async (closerName, peerName) => {
    const { [closerName]: closer, [peerName]: peer } = await connectHosts(clientHost, serverHost);

    void closer.socket.write([Buffer.from("last")]);
    closer.socket.close();

    await waitUntil(() => peer.closeCount > 0);
    expect(peer.getText()).toBe("last");
    expect([closer.closeCount, peer.closeCount]).toEqual([0, 1]);
  });

  it("resolves writes after either end has closed", async () => {
    const { client, server } = await connectHosts(clientHost, serverHost);
    client.socket.close();
    await waitUntil(() => server.closeCount > 0);

    const writes = [client, server].map(({ socket }) => socket.write([Buffer.from("late")]));

    await expect(Promise.all(writes)).resolves.toEqual([undefined, undefined]);
  });

  it("resolves pending writes when the remote end closes", async () => {
    const { client, server } = await connectHosts(clientHost, serverHost);

    const write = client.socket.write([new Uint8Array(4_000_000)]);
    server.socket.close();

    await expect(write).resolves.toBeUndefined();
  });

  it("keeps established sockets open after the server closes", async () => {
    const { listener, client, server } = await connectHosts(clientHost, serverHost);

    await listener.close();
    await client.socket.write([Buffer.from("open")]);

    expect((await server.waitForBytes(4)).toString()).toBe("open");
  });

  it("fails with refused after the server closes", async () => {
    const listener = await startServer(serverHost);

    await listener.close();

    expect(await dialServer(clientHost, serverHost.address, listener.port)).toEqual({ failure: "refused" });
  });

  it("rejects listen on a port that is in use", async () => {
    const { port } = await startServer(serverHost);

    await expect(startServer(serverHost, { port })).rejects.toBeDefined();
  });

  it("listens on the same port again after close", async () => {
    const { listener } = await connectHosts(clientHost, serverHost);

    await listener.close();

    expect((await startServer(serverHost, { port: listener.port })).port).toBe(listener.port);
  });
});

describe.each(["Node", "iOS", "Android"])("Sockets contract: %s client, faulty server", (clientName) => {
  async function dialTcpServer(onConnection: (socket: net.Socket) => void, timeoutMs?: number) {
    const address = createLoopbackAddress();
    const server = net.createServer((socket) => onConnection(socket.on("error", () => {}).resume()));
    await once(closeAfterTest(server).listen(0, address), "listening");
    return dialServer(createHost(clientName), address, (server.address() as net.AddressInfo).port, timeoutMs);
  }

  it("fails with timeout if the TLS handshake stalls", async () => {
    expect(await dialTcpServer(() => {}, 100)).toEqual({ failure: "timeout" });
  });

  it("fails with tlsFailed if the server speaks another protocol", async () => {
    const outcome = await dialTcpServer((socket) => socket.write("HTTP/1.1 400 Bad Request\r\n\r\n"));

    expect(outcome).toEqual({ failure: "tlsFailed" });
  });

  it("fails with tlsFailed if the server closes during the TLS handshake", async () => {
    expect(await dialTcpServer((socket) => socket.end())).toEqual({ failure: "tlsFailed" });
  });

  it("fails with tlsFailed if the server's key is P-384", async () => {
    const serverHost = createHost("Node");
    const { port } = await startServer(serverHost, { credentials: createP384Credentials() });

    expect(await dialServer(createHost(clientName), serverHost.address, port)).toEqual({
      failure: "tlsFailed",
    });
  });
});

/** Replaces the key in the P-256 certificate. No client checks the certificate's signature. */
function createP384Credentials() {
  const { publicKey, privateKey } = generateKeyPairSync("ec", { namedCurve: "P-384" });
  const certificate = asn1.fromDer(Buffer.from(credentials.certificateDer).toString("binary"));
  const spkiIndex = 6;
  certificate.value[0].value[spkiIndex] = asn1.fromDer(
    publicKey.export({ format: "der", type: "spki" }).toString("binary"),
  );
  return {
    ...credentials,
    certificateDer: Buffer.from(asn1.toDer(certificate).getBytes(), "binary"),
    privateKeyDer: privateKey.export({ format: "der", type: "pkcs8" }),
  };
}
