import { expect, test } from "vitest";

import { createDeviceWithSecrets } from "../../test/support/deviceWithSecrets";
import {
  connectDevices,
  createConnectedDevices,
  createTestDevice,
  requestConnection,
  waitForRequest,
  type TestDevice,
} from "../../test/support/testDevice";
import { waitUntil } from "../../test/support/waitUntil";
import { createId } from "../common/createId";

/** `phone` knows `original`, whose id and address `changed` now uses with another key. */
async function createChangedDevice() {
  const [phone, original] = await createConnectedDevices();
  await original.dispose();
  await waitUntil(() => !phone.sessions.getSession(original.id));
  const changed = await createDeviceWithSecrets({ deviceId: original.id }, { address: original.address });
  return { phone, original, changed };
}

function waitForChangedAttempt(device: TestDevice) {
  return waitUntil(() =>
    device.sessions.attempts.get().find(({ state }) => state.status === "fingerprintChanged"),
  );
}

test("both devices store the other's fingerprint on acceptance", async () => {
  const [first, second] = await createConnectedDevices();

  expect(first.peers.getPeer(second.id)?.fingerprint).toBe(second.identity.fingerprint);
  expect(second.peers.getPeer(first.id)?.fingerprint).toBe(first.identity.fingerprint);
});

test("trust survives a restart", async () => {
  const [first, second] = await createConnectedDevices();

  const { request } = await requestConnection(await first.restart(), await second.restart());

  expect(request.trust.status).toBe("trusted");
});

test("a known key is the same peer whatever id it claims", async () => {
  const [phone, original] = await createConnectedDevices();
  await original.dispose();
  const renumbered = await createDeviceWithSecrets({
    deviceId: createId(),
    identityPublicKey: Buffer.from(original.identity.publicKey).toString("hex"),
    identityPrivateKey: Buffer.from(original.identity.privateKey).toString("hex"),
  });

  await connectDevices(renumbered, phone);

  expect([...phone.peers.all.get().keys()]).toEqual([original.id]);
});

test("an unknown device that uses a known name is flagged", async () => {
  const [phone] = await createConnectedDevices();

  const { request } = await requestConnection(await createTestDevice({ name: "phone b" }), phone);

  expect(request.trust).toEqual({ status: "new", hasKnownName: true });
});

test("an incoming request with a known id and another key is a changed fingerprint", async () => {
  const { phone, original, changed } = await createChangedDevice();

  const { request } = await requestConnection(changed, phone);

  expect(request.trust).toMatchObject({
    status: "changed",
    peer: { fingerprint: original.identity.fingerprint },
  });
});

test("accepting a changed fingerprint replaces the stored one", async () => {
  const { phone, original, changed } = await createChangedDevice();

  await connectDevices(changed, phone);

  expect(phone.peers.getPeer(original.id)?.fingerprint).toBe(changed.identity.fingerprint);
});

test("blocking a changed fingerprint leaves the stored one trusted", async () => {
  const { phone, original, changed } = await createChangedDevice();
  await connectDevices(changed, phone, "block");
  await changed.dispose();

  const { request } = await requestConnection(await original.restart(), phone);

  expect(request.trust.status).toBe("trusted");
});

test("a queued request becomes a changed fingerprint once another device takes its id", async () => {
  const [phone, first] = await Promise.all([createTestDevice(), createTestDevice()]);
  await requestConnection(await createDeviceWithSecrets({ deviceId: first.id }), phone);

  await connectDevices(first, phone);

  expect(phone.sessions.requests.get()).toMatchObject([{ trust: { status: "changed" } }]);
});

test("an initiator stops at a changed fingerprint before the other device sees a request", async () => {
  const { phone, original, changed } = await createChangedDevice();

  void phone.sessions.connect({ kind: "peer", peerId: original.id });
  await waitForChangedAttempt(phone);

  expect(changed.sessions.requests.get()).toEqual([]);
  expect(phone.peers.getPeer(original.id)?.fingerprint).toBe(original.identity.fingerprint);
});

test("Connect anyway replaces the stored fingerprint and redials", async () => {
  const { phone, original, changed } = await createChangedDevice();
  const result = phone.sessions.connect({ kind: "peer", peerId: original.id });

  phone.sessions.answerFingerprintChange((await waitForChangedAttempt(phone)).id, "connectAnyway");
  changed.sessions.answerRequest((await waitForRequest(phone, changed)).id, "accept");

  expect((await result).status).toBe("connected");
  expect(phone.peers.getPeer(original.id)?.fingerprint).toBe(changed.identity.fingerprint);
});

test("an initiator that blocks a changed fingerprint cannot dial it again", async () => {
  const { phone, original, changed } = await createChangedDevice();
  void phone.sessions.connect({ kind: "peer", peerId: original.id });

  phone.sessions.answerFingerprintChange((await waitForChangedAttempt(phone)).id, "block");

  expect(await phone.sessions.connect({ kind: "address", endpoint: changed.endpoint })).toEqual({
    status: "failed",
    failure: "blocked",
  });
});

test("a device other than the required fingerprint fails as the wrong device", async () => {
  const [phone, other] = await Promise.all([createTestDevice(), createTestDevice()]);

  const result = await phone.sessions.connect({
    kind: "fingerprint",
    endpoint: other.endpoint,
    fingerprint: "0".repeat(64),
    name: null,
  });

  expect(result).toEqual({ status: "failed", failure: "wrongDevice" });
});
