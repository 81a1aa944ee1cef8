import { expect, test, vi } from "vitest";

import { installFakeClock } from "../../test/support/fakeClock";
import { createFakeNetwork } from "../../test/support/fakeNetwork";
import {
  connectDevices,
  createConnectedDevices,
  createTestDevice,
  disconnectDevices,
  requestConnection,
  type TestDevice,
} from "../../test/support/testDevice";
import { waitUntil } from "../../test/support/waitUntil";

const listQueuedNames = (device: TestDevice) =>
  device.sessions.requests.get().map((request) => request.device.name);
const dialDevice = (initiator: TestDevice, responder: TestDevice) =>
  initiator.sessions.connect({ kind: "address", endpoint: responder.endpoint });

async function createPendingRequest(options = {}) {
  const initiator = await createTestDevice({ name: "Phone A", ...options });
  const responder = await createTestDevice({ name: "Phone B", ...options });
  return { initiator, responder, ...(await requestConnection(initiator, responder)) };
}

async function createDeviceWithSessions(sessionCount: number) {
  const device = await createTestDevice();
  for (let index = 0; index < sessionCount; index++) await connectDevices(device, await createTestDevice());
  return device;
}

test("requests queue in order of arrival", async () => {
  const responder = await createTestDevice();

  for (const name of ["C", "A", "B"]) await requestConnection(await createTestDevice({ name }), responder);

  expect(listQueuedNames(responder)).toEqual(["C", "A", "B"]);
});

test("a request shows a sanitised name", async () => {
  const initiator = await createTestDevice();
  vi.spyOn(initiator.identity.displayName, "get").mockReturnValue(`\u202e\n${"x".repeat(1000)}`);

  const { request } = await requestConnection(initiator, await createTestDevice());

  expect(request.device.name).toBe("x".repeat(30));
});

test("a cancelled request leaves the queue", async () => {
  const { initiator, responder, result } = await createPendingRequest();

  initiator.sessions.dismissAttempt(initiator.sessions.attempts.get()[0].id);

  expect(await result).toEqual({ status: "cancelled" });
  await waitUntil(() => listQueuedNames(responder).length === 0);
});

test("an answer to a request that has left the queue does not reach the next one", async () => {
  const { responder, request } = await createPendingRequest();
  await requestConnection(await createTestDevice({ name: "Next" }), responder);
  responder.sessions.answerRequest(request.id, "decline");

  expect(responder.sessions.answerRequest(request.id, "accept")).toBeNull();
  expect(listQueuedNames(responder)).toEqual(["Next"]);
});

test("an unanswered request expires on both devices at 30 s", async () => {
  installFakeClock();
  const { responder, result } = await createPendingRequest();

  await vi.advanceTimersByTimeAsync(29_999);
  expect(listQueuedNames(responder)).toEqual(["Phone A"]);
  await vi.advanceTimersByTimeAsync(1);

  expect(listQueuedNames(responder)).toEqual([]);
  expect(await result).toEqual({ status: "failed", failure: "approvalTimeout" });
});

test("30 s of silence from the responder fails the attempt", async () => {
  installFakeClock();
  const network = createFakeNetwork();
  const { initiator, responder, result } = await createPendingRequest(network.deviceOptions);
  network.getSocket(responder, initiator).silence();

  await vi.advanceTimersByTimeAsync(30_000);

  expect(await result).toEqual({ status: "failed", failure: "approvalTimeout" });
});

test("a declined request stores no peer on either device", async () => {
  const { initiator, responder, request, result } = await createPendingRequest();

  responder.sessions.answerRequest(request.id, "decline");
  await result;

  expect([initiator.peers.all.get().size, responder.peers.all.get().size]).toEqual([0, 0]);
});

test.each([
  ["accept", false],
  ["acceptAndSave", true],
] as const)("after %s, the initiator's presence in the Library is %s", async (answer, isSaved) => {
  const { initiator, responder, request } = await createPendingRequest();

  responder.sessions.answerRequest(request.id, answer);

  expect(responder.peers.getPeer(initiator.id)?.savedDevice !== null).toBe(isSaved);
});

test("a declined device that redials is declined without a request", async () => {
  const { initiator, responder, request, result } = await createPendingRequest();
  responder.sessions.answerRequest(request.id, "decline");
  await result;

  expect(await dialDevice(initiator, responder)).toEqual({ status: "failed", failure: "declined" });
});

test("a declined address that redials with a new key is declined without a request", async () => {
  const { initiator, responder, request } = await createPendingRequest();
  responder.sessions.answerRequest(request.id, "decline");
  await initiator.dispose();

  const result = await dialDevice(await createTestDevice({ address: initiator.address }), responder);

  expect(result).toEqual({ status: "failed", failure: "declined" });
});

test("a declined device may ask again after 30 s", async () => {
  installFakeClock();
  const { initiator, responder, request, result } = await createPendingRequest();
  responder.sessions.answerRequest(request.id, "decline");
  await result;
  await vi.advanceTimersByTimeAsync(30_000);

  expect((await connectDevices(initiator, responder)).status).toBe("connected");
});

test("a device that withdraws 5 requests is then declined without a request", async () => {
  const [initiator, responder] = await Promise.all([createTestDevice(), createTestDevice()]);
  for (let index = 0; index < 5; index++) {
    await requestConnection(initiator, responder);
    initiator.sessions.dismissAttempt(initiator.sessions.attempts.get()[0].id);
    await waitUntil(() => listQueuedNames(responder).length === 0);
  }

  expect(await dialDevice(initiator, responder)).toEqual({ status: "failed", failure: "declined" });
});

test("a payload above 4 KiB before approval ends the request", async () => {
  const network = createFakeNetwork();
  const { initiator, responder, result } = await createPendingRequest(network.deviceOptions);

  network.getSocket(initiator, responder).sendGarbage('{"v":1,"type":"reject","id":"a","len":4097}\n');

  expect(await result).toEqual({ status: "failed", failure: "connectionLost" });
});

test("an approval that fails authentication ends the attempt", async () => {
  const network = createFakeNetwork();
  const { initiator, responder, result } = await createPendingRequest(network.deviceOptions);

  network.getSocket(responder, initiator).sendGarbage('{"v":1,"type":"accept","id":"a","len":2}\n{}');

  expect(await result).toEqual({ status: "failed", failure: "handshakeFailed" });
});

test("a blocked device is sent no frame", async () => {
  const network = createFakeNetwork();
  const { initiator, responder, request, result } = await createPendingRequest(network.deviceOptions);
  responder.sessions.answerRequest(request.id, "block");
  await result;

  expect(await dialDevice(initiator, responder)).toEqual({ status: "failed", failure: "handshakeFailed" });
  expect(network.getSocket(responder, initiator).sentFrames).toEqual([]);
});

test("an unblocked device may connect again", async () => {
  const { initiator, responder, request, result } = await createPendingRequest();
  responder.sessions.answerRequest(request.id, "block");
  await result;

  responder.peers.unblockDevice(initiator.identity.fingerprint);

  expect((await connectDevices(initiator, responder)).status).toBe("connected");
});

test("blocking a connected device ends its session", async () => {
  const [first, second] = await createConnectedDevices();

  first.peers.blockDevice({ name: "Phone B", fingerprint: second.identity.fingerprint });

  expect(first.sessions.active.get().size).toBe(0);
});

test("a trusted device still needs approval", async () => {
  const [first, second] = await createConnectedDevices();
  await disconnectDevices(first, second);

  await requestConnection(first, second);

  expect(second.sessions.active.get().size).toBe(0);
});

test("rejects an incoming request with reason busy at 5 active sessions", async () => {
  const responder = await createDeviceWithSessions(5);

  expect(await dialDevice(await createTestDevice(), responder)).toEqual({
    status: "failed",
    failure: "busy",
  });
});

test("racing incoming approvals stop at 5 sessions", async () => {
  const responder = await createDeviceWithSessions(4);
  const pendingRequests = [];
  for (let index = 0; index < 3; index++)
    pendingRequests.push(await requestConnection(await createTestDevice(), responder));

  for (const { request } of pendingRequests) responder.sessions.answerRequest(request.id, "accept");

  expect(await Promise.all(pendingRequests.map(({ result }) => result))).toMatchObject([
    { status: "connected" },
    { failure: "busy" },
    { failure: "busy" },
  ]);
  expect(responder.sessions.active.get().size).toBe(5);
});

test("racing outgoing approvals stop at 5 sessions", async () => {
  const initiator = await createDeviceWithSessions(4);
  const responders = await Promise.all([createTestDevice(), createTestDevice()]);
  const pendingRequests = await Promise.all(
    responders.map((responder) => requestConnection(initiator, responder)),
  );

  responders.forEach((responder, index) =>
    responder.sessions.answerRequest(pendingRequests[index].request.id, "accept"),
  );

  expect(await Promise.all(pendingRequests.map(({ result }) => result))).toContainEqual({
    status: "failed",
    failure: "connectionLimit",
  });
  expect(initiator.sessions.active.get().size).toBe(5);
  await waitUntil(
    () => responders.filter((responder) => responder.sessions.getSession(initiator.id)).length === 1,
  );
});
