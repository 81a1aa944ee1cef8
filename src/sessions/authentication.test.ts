import { expect, onTestFinished, test, vi } from "vitest";

import { createNodeSockets } from "../../dev/peer/adapters/nodeSockets";
import { createDeviceWithSecrets } from "../../test/support/deviceWithSecrets";
import { installFakeClock } from "../../test/support/fakeClock";
import { createFakeNetwork } from "../../test/support/fakeNetwork";
import { createLoopbackAddress } from "../../test/support/loopbackAddress";
import { openRawConnection } from "../../test/support/rawConnection";
import {
  connectDevices,
  createTestDevice,
  disconnectDevices,
  type TestDevice,
} from "../../test/support/testDevice";
import { waitUntil } from "../../test/support/waitUntil";
import type { TlsSocket } from "../platform/sockets";
import { encodeFrame } from "../protocol/frameEncoder";
import { createTlsCredentials } from "../protocol/tlsCredentials";

const HANDSHAKE_FAILED = { status: "failed", failure: "handshakeFailed" };

function recordRequests(device: TestDevice) {
  const requests: unknown[] = [];
  device.sessions.requests.subscribe((queue) => requests.push(...queue));
  return requests;
}

async function startTlsServer(onSocket: (socket: TlsSocket) => void) {
  const host = createLoopbackAddress();
  const server = await createNodeSockets(host).listen({
    port: 0,
    credentials: createTlsCredentials(),
    onSocket,
    onError() {},
  });
  onTestFinished(server.close);
  return { host, port: server.port };
}

const getPublicKeyHex = (device: TestDevice) => Buffer.from(device.identity.publicKey).toString("hex");

test("a relay that terminates TLS fails the handshake and no request appears", async () => {
  const [initiator, responder] = await Promise.all([createTestDevice(), createTestDevice()]);
  const requests = recordRequests(responder);
  const upstream = await openRawConnection(responder.endpoint);
  const relayEndpoint = await startTlsServer((socket) => {
    socket.setHandlers({
      onData: (bytes) => upstream.socket.write(bytes),
      onClose: () => upstream.socket.end(),
    });
    upstream.socket.on("data", (bytes: Buffer) => socket.write([bytes]));
  });

  const result = await initiator.sessions.connect({ kind: "address", endpoint: relayEndpoint });
  await waitUntil(() => upstream.socket.closed);

  expect(upstream.getReceivedText()).toContain('"signature"');
  expect(result).toEqual(HANDSHAKE_FAILED);
  expect(requests).toEqual([]);
});

test("a replayed handshake is closed and no request appears", async () => {
  const network = createFakeNetwork();
  const initiator = await createTestDevice(network.deviceOptions);
  const responder = await createTestDevice(network.deviceOptions);
  await connectDevices(initiator, responder);
  const recordedFrames = network.getSocket(initiator, responder).sentFrames.slice(0, 2);
  await disconnectDevices(initiator, responder);
  const requests = recordRequests(responder);

  const lanInterface = initiator.lanInterfaces.get()[0];
  await network
    .createSockets(initiator.address)
    .connect({ ...responder.endpoint, lanInterface, timeoutMs: 0 });
  const replaySocket = network.getSocket(initiator, responder);
  const onClose = vi.fn();
  replaySocket.setHandlers({ onData() {}, onClose });
  for (const { type, id, payload } of recordedFrames)
    await replaySocket.write(encodeFrame(type, id, [payload]));
  await waitUntil(() => onClose.mock.calls.length > 0);

  expect(recordedFrames.map(({ type }) => type)).toEqual(["hello", "accept"]);
  expect(requests).toEqual([]);
});

test("an initiator with another device's identity key raises no request", async () => {
  const [victim, responder] = await Promise.all([createTestDevice(), createTestDevice()]);
  const impostor = await createDeviceWithSecrets({
    deviceId: victim.id,
    identityPublicKey: getPublicKeyHex(victim),
  });
  const requests = recordRequests(responder);

  const result = await impostor.sessions.connect({ kind: "address", endpoint: responder.endpoint });

  expect(result.status).toBe("failed");
  expect(requests).toEqual([]);
});

test("a responder with another device's identity key fails the handshake", async () => {
  const [victim, initiator] = await Promise.all([createTestDevice(), createTestDevice()]);
  const impostor = await createDeviceWithSecrets({
    deviceId: victim.id,
    identityPublicKey: getPublicKeyHex(victim),
  });

  expect(await initiator.sessions.connect({ kind: "address", endpoint: impostor.endpoint })).toEqual(
    HANDSHAKE_FAILED,
  );
});

test.each([
  [2, "localUpdateRequired"],
  [0, "remoteUpdateRequired"],
])("a responder reports a hello of version %i as %s before validating it", async (version, failure) => {
  const responder = await createTestDevice();
  const onMismatch = vi.fn();
  responder.sessions.onVersionMismatch(onMismatch);
  const connection = await openRawConnection(responder.endpoint);

  connection.socket.write(`{"v":${version},"type":"hello","id":"a","len":1}\n?`);
  await waitUntil(() => connection.socket.closed);

  expect(onMismatch).toHaveBeenCalledExactlyOnceWith(expect.objectContaining({ failure }));
  expect(connection.getReceivedText()).toBe(
    '{"v":1,"type":"reject","id":"a","len":38}\n{"scope":"session","reason":"version"}',
  );
});

test.each([
  [2, "localUpdateRequired"],
  [0, "remoteUpdateRequired"],
])("an initiator reports an answer of version %i as %s", async (version, failure) => {
  const initiator = await createTestDevice();
  const endpoint = await startTlsServer((socket) =>
    socket.setHandlers({
      onData: () => socket.write([Buffer.from(`{"v":${version},"type":"reject","id":"a","len":0}\n`)]),
      onClose() {},
    }),
  );

  expect(await initiator.sessions.connect({ kind: "address", endpoint })).toEqual({
    status: "failed",
    failure,
  });
});

test.each([
  ["garbage", "GET / HTTP/1.1\r\n\r\n"],
  ["a payload above 4 KiB", '{"v":1,"type":"hello","id":"a","len":4097}\n'],
  ["a frame other than hello", '{"v":1,"type":"msg","id":"a","len":0}\n'],
  ["an invalid hello", '{"v":1,"type":"hello","id":"a","len":2}\n{}'],
])("%s in place of hello closes the connection without an answer", async (_description, bytes) => {
  const connection = await openRawConnection((await createTestDevice()).endpoint);

  connection.socket.write(bytes);
  await waitUntil(() => connection.socket.closed);

  expect(connection.getReceivedText()).toBe("");
});

test("a responder that never answers hello fails the handshake after 10 s", async () => {
  installFakeClock();
  const initiator = await createTestDevice();
  const onData = vi.fn();
  const endpoint = await startTlsServer((socket) => socket.setHandlers({ onData, onClose() {} }));
  const result = initiator.sessions.connect({ kind: "address", endpoint });
  await waitUntil(() => onData.mock.calls.length > 0);

  await vi.advanceTimersByTimeAsync(10_000);

  expect(await result).toEqual(HANDSHAKE_FAILED);
});
