import { expect, test, vi } from "vitest";

import { installFakeClock } from "../../test/support/fakeClock";
import { createFakeNetwork } from "../../test/support/fakeNetwork";
import { createLoopbackAddress } from "../../test/support/loopbackAddress";
import {
  connectDevices,
  createConnectedDevices,
  createTestDevice,
  requestConnection,
  waitForRequest,
  type TestDevice,
} from "../../test/support/testDevice";
import { waitUntil } from "../../test/support/waitUntil";

const dialDevice = (initiator: TestDevice, responder: TestDevice) =>
  initiator.sessions.connect({ kind: "address", endpoint: responder.endpoint });

const cancelAttempt = (device: TestDevice) =>
  device.sessions.dismissAttempt(device.sessions.attempts.get()[0].id);

const blockDevice = (device: TestDevice, other: TestDevice) =>
  device.peers.blockDevice({ name: "Blocked", fingerprint: other.identity.fingerprint });

function throwError(): never {
  throw new Error("listener failure");
}

async function createDevicePair() {
  const network = createFakeNetwork();
  const initiator = await createTestDevice(network.deviceOptions);
  return { network, initiator, responder: await createTestDevice(network.deviceOptions) };
}

/** Resolves once the device with the lower fingerprint has rejected the other's connection as a duplicate. */
async function dialSimultaneously() {
  const { network, initiator, responder } = await createDevicePair();
  const [lower, higher] = [initiator, responder].sort((a, b) =>
    a.identity.fingerprint.localeCompare(b.identity.fingerprint),
  );
  const lowerResult = dialDevice(lower, higher);
  const higherResult = dialDevice(higher, lower);
  const request = await waitForRequest(lower, higher);
  await waitUntil(() => network.getSocket(lower, higher).sentFrames.some(({ type }) => type === "reject"));
  await new Promise(setImmediate);
  return { lower, higher, lowerResult, higherResult, request };
}

test("simultaneous dials both resolve to the connection from the lower fingerprint", async () => {
  const { higher, lowerResult, higherResult, request } = await dialSimultaneously();

  const session = higher.sessions.answerRequest(request.id, "accept");

  const expectedResult = { status: "connected", session: { id: session?.id } };
  expect(await Promise.all([lowerResult, higherResult])).toMatchObject([expectedResult, expectedResult]);
});

test("simultaneous dials raise no request on the device with the lower fingerprint", async () => {
  const { lower } = await dialSimultaneously();

  expect(lower.sessions.requests.get()).toEqual([]);
});

test("declining the request of a simultaneous dial cancels the own attempt", async () => {
  const { higher, higherResult, request } = await dialSimultaneously();

  higher.sessions.answerRequest(request.id, "decline");

  expect(await higherResult).toEqual({ status: "cancelled" });
});

test("a simultaneous dial is repeated when the other device cancels", async () => {
  installFakeClock();
  const { lower, higher, higherResult } = await dialSimultaneously();
  cancelAttempt(lower);
  await waitUntil(() => higher.sessions.requests.get().length === 0);

  await vi.advanceTimersByTimeAsync(2000);
  lower.sessions.answerRequest((await waitForRequest(higher, lower)).id, "accept");

  expect((await higherResult).status).toBe("connected");
});

test.each([
  ["cancelling", cancelAttempt],
  ["stopping", (device: TestDevice) => void device.sessions.stop()],
  ["leaving Wi-Fi", (device: TestDevice) => device.lanInterfaces.set([])],
])("%s while the socket connects closes it before hello", async (_description, interrupt) => {
  const { network, initiator, responder } = await createDevicePair();
  void dialDevice(initiator, responder);
  const socket = network.getSocket(initiator, responder);
  const close = vi.spyOn(socket, "close");

  interrupt(initiator);
  await waitUntil(() => close.mock.calls.length > 0);

  expect(socket.sentFrames).toEqual([]);
});

test("cancelling while the responder's hello is in flight sends no proof", async () => {
  const { network, initiator, responder } = await createDevicePair();
  const result = dialDevice(initiator, responder);
  network.getSocket(responder, initiator).interceptFrames((frame) => {
    cancelAttempt(initiator);
    return frame;
  });

  expect(await result).toEqual({ status: "cancelled" });
  await new Promise(setImmediate);

  expect(network.getSocket(initiator, responder).sentFrames.map(({ type }) => type)).toEqual(["hello"]);
});

test("cancelling while the approval is in flight leaves no session on either device", async () => {
  const { initiator, responder } = await createDevicePair();
  const { request } = await requestConnection(initiator, responder);

  responder.sessions.answerRequest(request.id, "accept");
  cancelAttempt(initiator);
  await waitUntil(() => responder.sessions.active.get().size === 0);

  expect(initiator.sessions.active.get().size).toBe(0);
});

test("an attempt fails as soon as its local address is lost", async () => {
  installFakeClock();
  const { initiator, responder } = await createDevicePair();
  const { result } = await requestConnection(initiator, responder);

  initiator.lanInterfaces.set([{ kind: "wifi", address: createLoopbackAddress(), prefixLength: 8 }]);
  await vi.advanceTimersByTimeAsync(30_000);

  expect(await result).toEqual({ status: "failed", failure: "connectionLost" });
});

test("a request stays queued when another interface appears", async () => {
  const { initiator, responder } = await createDevicePair();
  await requestConnection(initiator, responder);
  const hotspot = { kind: "hotspot", address: createLoopbackAddress(), prefixLength: 24 } as const;

  responder.lanInterfaces.set([...responder.lanInterfaces.get(), hotspot]);

  expect(responder.sessions.requests.get()).toHaveLength(1);
});

test("a request leaves the queue when its local address is lost", async () => {
  const { initiator, responder } = await createDevicePair();
  await requestConnection(initiator, responder);

  responder.lanInterfaces.set([{ kind: "wifi", address: createLoopbackAddress(), prefixLength: 8 }]);

  expect(responder.sessions.requests.get()).toEqual([]);
});

test("blocking a device removes its queued request", async () => {
  const { initiator, responder } = await createDevicePair();
  await requestConnection(initiator, responder);

  blockDevice(responder, initiator);

  expect(responder.sessions.requests.get()).toEqual([]);
});

test("blocking a device cancels the attempt that awaits its approval", async () => {
  const { initiator, responder } = await createDevicePair();
  const { request, result } = await requestConnection(initiator, responder);

  blockDevice(initiator, responder);
  responder.sessions.answerRequest(request.id, "accept");

  expect(await result).toEqual({ status: "cancelled" });
});

test("a close listener that throws does not keep the event from later listeners", async () => {
  const [first, second] = await createConnectedDevices();
  const onClosed = vi.fn();
  first.sessions.onSessionClosed(throwError);
  first.sessions.onSessionClosed(onClosed);

  first.sessions.disconnect(second.id);

  expect(onClosed).toHaveBeenCalledOnce();
});

test.each(["active", "requests", "attempts"] as const)(
  "a listener of %s that throws does not prevent a session",
  async (storeName) => {
    const { initiator, responder } = await createDevicePair();
    for (const device of [initiator, responder]) device.sessions[storeName].subscribe(throwError);

    expect((await connectDevices(initiator, responder)).status).toBe("connected");
  },
);

test("the listener starts again after closing its server has failed", async () => {
  const network = createFakeNetwork();
  const device = await createTestDevice({
    override(_platform, address) {
      const sockets = network.createSockets(address);
      const listen = async (options) => ({ ...(await sockets.listen(options)), close: throwError });
      return { sockets: { ...sockets, listen } };
    },
  });

  await device.sessions.stop();
  await device.sessions.start();

  expect(device.sessions.listeningPort.get()).not.toBeNull();
});

test("a listener that accepts the next request re-entrantly cannot exceed 5 sessions", async () => {
  const responder = await createTestDevice();
  for (let index = 0; index < 4; index++) await connectDevices(responder, await createTestDevice());
  const { request } = await requestConnection(await createTestDevice(), responder);
  const next = await requestConnection(await createTestDevice(), responder);
  responder.sessions.requests.subscribe(() => responder.sessions.answerRequest(next.request.id, "accept"));

  responder.sessions.answerRequest(request.id, "accept");

  expect(responder.sessions.active.get().size).toBe(5);
});

test("a session that an open listener disconnects is not reported as opened after its close", async () => {
  const { initiator, responder } = await createDevicePair();
  const eventNames: string[] = [];
  responder.sessions.onSessionOpened(({ peerId }) => responder.sessions.disconnect(peerId));
  responder.sessions.onSessionOpened(() => eventNames.push("opened"));
  responder.sessions.onSessionClosed(() => eventNames.push("closed"));

  await connectDevices(initiator, responder);

  expect(eventNames).toEqual(["closed"]);
});
