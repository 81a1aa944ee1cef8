import { expect, test } from "vitest";

import { createDeviceWithSecrets } from "../../test/support/deviceWithSecrets";
import {
  createDiscoveryNetwork,
  listNearbyNames,
  waitForNearbyDevice,
} from "../../test/support/discoveryNetwork";
import { createFakeNetwork } from "../../test/support/fakeNetwork";
import { createLoopbackAddress } from "../../test/support/loopbackAddress";
import { openRawConnection } from "../../test/support/rawConnection";
import {
  connectDevices,
  disconnectDevices,
  waitForRequest,
  type TestDevice,
  type TestDeviceOptions,
} from "../../test/support/testDevice";
import { waitUntil } from "../../test/support/waitUntil";

async function createPhoneWithSavedTablet(options?: TestDeviceOptions) {
  const network = createDiscoveryNetwork(options);
  const phone = await network.addDevice("Phone");
  const tablet = await network.addDevice("Tablet");
  await connectDevices(phone, tablet, "acceptAndSave");
  phone.peers.saveDevice(tablet.id);
  await disconnectDevices(phone, tablet);
  return { network, phone, tablet };
}

async function reconnectDevices(initiator: TestDevice, responder: TestDevice) {
  const result = initiator.sessions.connect({ kind: "peer", peerId: responder.id });
  responder.sessions.answerRequest((await waitForRequest(initiator, responder)).id, "accept");
  return result;
}

const waitForRedialing = (device: TestDevice) =>
  waitUntil(() => device.sessions.attempts.get()[0]?.state.status === "redialing");

test("a saved device that changes its address and name keeps one Library entry", async () => {
  const { network, phone, tablet } = await createPhoneWithSavedTablet();
  const movedTablet = await tablet.restart({ address: createLoopbackAddress(), name: "Renamed" });
  await network.addDevice("Tablet", { address: tablet.address });

  await reconnectDevices(phone, movedTablet);

  expect([...phone.peers.all.get().values()]).toMatchObject([
    { id: tablet.id, name: "Renamed", lastHost: movedTablet.address, savedDevice: {} },
  ]);
});

test("the device that takes a saved device's address gets nothing after hello", async () => {
  const sockets = createFakeNetwork();
  const { network, phone, tablet } = await createPhoneWithSavedTablet(sockets.deviceOptions);
  await tablet.dispose();
  const successor = await network.addDevice("Tablet", { address: tablet.address });

  void phone.sessions.connect({ kind: "peer", peerId: tablet.id });
  await waitForRedialing(phone);

  expect(sockets.getSocket(phone, successor).sentFrames.map(({ type }) => type)).toEqual(["hello"]);
});

test("a saved device that does not announce itself is reached at its stored address", async () => {
  const { phone, tablet } = await createPhoneWithSavedTablet();
  await tablet.discovery.isEnabled.set(false);

  expect((await reconnectDevices(phone, tablet)).status).toBe("connected");
});

test("an impostor that advertises a trusted device gets no session and changes no record", async () => {
  const { network, phone, tablet } = await createPhoneWithSavedTablet();
  await tablet.dispose();
  const storedPeers = structuredClone(phone.peers.all.get());
  const impostor = await network.addDevice("Impostor");
  network.announce({
    ...impostor.endpoint,
    txt: { id: tablet.id, fp: tablet.identity.fingerprint, name: "Tablet" },
  });
  await waitForNearbyDevice(phone, "Impostor");

  void phone.sessions.connect((await waitForNearbyDevice(phone, "Tablet")).target);
  await waitForRedialing(phone);

  expect([phone.sessions.active.get().size, impostor.sessions.requests.get()]).toEqual([0, []]);
  expect(phone.peers.all.get()).toEqual(storedPeers);
});

test("an impostor's record does not rename or displace the real device", async () => {
  const { network, phone, tablet } = await createPhoneWithSavedTablet();
  const impostor = await network.addDevice("Impostor");

  network.announce({ ...impostor.endpoint, txt: { fp: tablet.identity.fingerprint, name: "Bank" } });

  await waitForNearbyDevice(phone, "Impostor");
  expect(listNearbyNames(phone)).toEqual(["Tablet", "Impostor"]);
  expect(await reconnectDevices(phone, tablet)).toMatchObject({ session: { remoteAddress: tablet.address } });
});

test("an impostor that also claims the device id does not displace the real device", async () => {
  const { network, phone, tablet } = await createPhoneWithSavedTablet();
  const impostor = await createDeviceWithSecrets({ deviceId: tablet.id });
  network.announce({ ...impostor.endpoint, txt: { id: tablet.id, fp: tablet.identity.fingerprint } });

  expect(await reconnectDevices(phone, tablet)).toMatchObject({ session: { remoteAddress: tablet.address } });
});

test("a new device's record leads only to the holder of its fingerprint", async () => {
  const { network, phone, tablet } = await createPhoneWithSavedTablet();
  network.announce(tablet.endpoint);

  const result = await phone.sessions.connect((await waitForNearbyDevice(phone, "Announced")).target);

  expect(result).toEqual({ status: "failed", failure: "wrongDevice" });
});

test("after 200 idle or garbage connections and 1,000 announcements, state is bounded and a saved device connects", async () => {
  const { network, phone, tablet } = await createPhoneWithSavedTablet();
  const announceFlood = () => {
    for (let index = 0; index < 500; index++) network.announce(phone.endpoint);
  };
  const sockets = [];
  for (let index = 0; index < 200; index++) {
    const { socket } = await openRawConnection(phone.endpoint, `127.0.0.${2 + index}`);
    if (index % 2 === 0) socket.write(Buffer.alloc(2000, index));
    sockets.push(socket);
  }
  announceFlood();
  const movedTablet = await tablet.restart({ address: createLoopbackAddress() });
  announceFlood();

  await waitUntil(() => sockets.filter((socket) => !socket.closed).length <= 16);
  await waitForNearbyDevice(phone, "Tablet");
  expect((await reconnectDevices(movedTablet, phone)).status).toBe("connected");
  expect(listNearbyNames(phone)).toHaveLength(256);
});

test("a saved device that moves during a flood of announcements is dialled at its new address", async () => {
  const { network, phone, tablet } = await createPhoneWithSavedTablet(createFakeNetwork().deviceOptions);
  for (let index = 0; index < 500; index++) network.announce();
  const movedTablet = await tablet.restart({ address: createLoopbackAddress() });
  for (let index = 0; index < 500; index++) network.announce({ txt: { fp: tablet.identity.fingerprint } });

  expect((await reconnectDevices(phone, movedTablet)).status).toBe("connected");
});
