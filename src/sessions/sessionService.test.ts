import { once } from "node:events";
import net from "node:net";

import { expect, onTestFinished, test, vi } from "vitest";

import { installFakeClock } from "../../test/support/fakeClock";
import { createFakeNetwork } from "../../test/support/fakeNetwork";
import { createLoopbackAddress } from "../../test/support/loopbackAddress";
import {
  connectDevices,
  createConnectedDevices,
  createTestDevice,
  waitForRequest,
  type TestDevice,
} from "../../test/support/testDevice";
import { waitUntil } from "../../test/support/waitUntil";
import { heartbeatFrame, profileFrame } from "../protocol/sessionFrames";

async function createFakeSession() {
  const network = createFakeNetwork();
  const [first, second] = await createConnectedDevices(network.deviceOptions, network.deviceOptions);
  return { first, second, network, socket: network.getSocket(first, second) };
}

function waitForClose(device: TestDevice) {
  return new Promise((resolve) => device.sessions.onSessionClosed(({ reason }) => resolve(reason)));
}

test("listens on another port when 47474 is taken", async () => {
  const address = createLoopbackAddress();
  const otherServer = net.createServer().listen(47474, address);
  onTestFinished(() => void otherServer.close());
  await once(otherServer, "listening");
  const responder = await createTestDevice({ address });

  expect(responder.endpoint.port).not.toBe(47474);
  expect((await connectDevices(await createTestDevice(), responder)).status).toBe("connected");
});

test("dialling a closed port fails as refused", async () => {
  const endpoint = { host: createLoopbackAddress(), port: 47474 };

  expect(await (await createTestDevice()).sessions.connect({ kind: "address", endpoint })).toMatchObject({
    failure: "refused",
  });
});

test("dialling the device's own address fails as ownAddress", async () => {
  const phone = await createTestDevice();

  expect(await phone.sessions.connect({ kind: "address", endpoint: phone.endpoint })).toMatchObject({
    failure: "ownAddress",
  });
});

test("a public address is refused without opening a socket", async () => {
  const phone = await createTestDevice(createFakeNetwork().deviceOptions);
  const connect = vi.spyOn(phone.platform.sockets, "connect");

  const result = await phone.sessions.connect({
    kind: "address",
    endpoint: { host: "203.0.113.9", port: 47474 },
  });

  expect(result).toMatchObject({ failure: "nonLocalAddress" });
  expect(connect).not.toHaveBeenCalled();
});

test("a known peer is redialled until it answers", async () => {
  installFakeClock();
  const [phone, peer] = await createConnectedDevices();
  await Promise.all([waitForClose(phone), peer.sessions.stop()]);
  const result = phone.sessions.connect({ kind: "peer", peerId: peer.id });
  await waitUntil(() => phone.sessions.attempts.get()[0].state.status === "redialing");

  await peer.sessions.start();
  await vi.advanceTimersByTimeAsync(2000);
  peer.sessions.answerRequest((await waitForRequest(phone, peer)).id, "accept");

  expect((await result).status).toBe("connected");
});

test("an approved connection from a connected peer replaces its old session", async () => {
  const { first, second, socket } = await createFakeSession();
  socket.silence();
  const closeReason = waitForClose(second);

  const result = await connectDevices(await first.restart(), second);

  expect(await closeReason).toBe("replaced");
  expect(result).toMatchObject({ session: { id: second.sessions.getSession(first.id)?.id } });
});

test("a connected peer sees a changed display name", async () => {
  const [first, second] = await createConnectedDevices();

  await first.identity.setDisplayName("Kitchen tablet");

  await expect.poll(() => second.peers.getPeer(first.id)?.name).toBe("Kitchen tablet");
});

test("a name of 10,000 characters sent in a session is cut to 30", async () => {
  const [first, second] = await createConnectedDevices();

  first.sessions.getSession(second.id)?.send(profileFrame, "a", { name: `\u202e${"x".repeat(10_000)}` });

  await expect.poll(() => second.peers.getPeer(first.id)?.name).toBe("x".repeat(30));
});

test("a nickname stays the displayed name when the peer is renamed", async () => {
  const [first, second] = await createConnectedDevices();
  second.peers.saveDevice(first.id, { nickname: "Upstairs" });

  await first.identity.setDisplayName("Renamed");
  await waitUntil(() => second.peers.getPeer(first.id)?.name === "Renamed");

  expect(second.peers.getPeer(first.id)?.displayName).toBe("Upstairs");
});

test("Disconnect reaches the peer as a deliberate close", async () => {
  const [first, second] = await createConnectedDevices();
  const closeReason = waitForClose(second);

  first.sessions.disconnect(second.id);

  expect(await closeReason).toBe("peerDisconnected");
});

test("a dropped socket closes the session on both devices as lost", async () => {
  const { first, second, socket } = await createFakeSession();
  const closeReasons = Promise.all([waitForClose(first), waitForClose(second)]);

  socket.drop();

  expect(await closeReasons).toEqual(["connectionLost", "connectionLost"]);
});

test("heartbeats keep an idle session open", async () => {
  installFakeClock();
  const { first, second } = await createFakeSession();

  await vi.advanceTimersByTimeAsync(120_000);

  expect([first.sessions.active.get().size, second.sessions.active.get().size]).toEqual([1, 1]);
});

test("a device whose timers are not running answers a heartbeat once its own is overdue", async () => {
  installFakeClock();
  const { first, second, network } = await createFakeSession();
  const countHeartbeats = () =>
    network.getSocket(second, first).sentFrames.filter(({ type }) => type === "ack").length;
  const session = first.sessions.getSession(second.id);

  vi.setSystemTime(Date.now() + 5001);
  session?.send(heartbeatFrame, session.id, {});
  session?.send(heartbeatFrame, session.id, {});
  await first.identity.setDisplayName("Renamed");
  await waitUntil(() => second.peers.getPeer(first.id)?.name === "Renamed");

  expect(countHeartbeats()).toBe(1);
});

test("a silent peer is dropped after the 20 s idle timeout", async () => {
  installFakeClock();
  const { second, socket } = await createFakeSession();
  socket.silence();

  await vi.advanceTimersByTimeAsync(19_999);
  expect(second.sessions.active.get().size).toBe(1);
  await vi.advanceTimersByTimeAsync(5001);

  expect(second.sessions.active.get().size).toBe(0);
});

test("a control frame is written before queued chunks", async () => {
  const { first, second, socket } = await createFakeSession();
  const session = first.sessions.getSession(second.id);

  const writes = Array.from({ length: 8 }, (_, index) =>
    session?.sendChunk("order", index, Uint8Array.of(0)),
  );
  session?.send(profileFrame, "order", {});
  await Promise.all(writes);

  expect(socket.sentFrames.filter(({ id }) => id === "order").findIndex(({ type }) => type === "hello")).toBe(
    2,
  );
});

test("a frame handler that throws is logged and the session stays up", async () => {
  const [first, second] = await createConnectedDevices();
  second.sessions.subscribeToFrames(profileFrame, () => {
    throw Object.assign(new Error("handler failure"), { code: "EHANDLER" });
  });

  await first.identity.setDisplayName("Renamed");
  await waitUntil(() => second.logLines.some((line) => line.endsWith("failed: EHANDLER")));

  expect(second.sessions.getSession(first.id)).toBeDefined();
});
