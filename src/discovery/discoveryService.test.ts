import { expect, test, vi } from "vitest";

import {
  createDiscoveryNetwork,
  listNearbyNames,
  waitForNearbyDevice,
} from "../../test/support/discoveryNetwork";
import { installFakeClock } from "../../test/support/fakeClock";
import { createFakeNetwork } from "../../test/support/fakeNetwork";
import { createLoopbackAddress } from "../../test/support/loopbackAddress";
import { connectDevices, type TestDevice } from "../../test/support/testDevice";
import { waitUntil } from "../../test/support/waitUntil";

async function createPhone() {
  const network = createDiscoveryNetwork(createFakeNetwork().deviceOptions);
  return { network, phone: await network.addDevice("Phone") };
}

function returnToForeground(device: TestDevice) {
  device.appState.set("background");
  device.appState.set("foreground");
}

test("the status changes from searching to browsing", async () => {
  installFakeClock();
  const { phone } = await createPhone();
  expect(phone.discovery.status.get()).toBe("searching");

  await vi.advanceTimersByTimeAsync(6000);

  expect(phone.discovery.status.get()).toBe("browsing");
});

test("the record follows the display name", async () => {
  const { network, phone } = await createPhone();

  await phone.identity.setDisplayName("Renamed");

  expect(network.listRecords()).toMatchObject([{ txt: { name: "Renamed" } }]);
});

test("the record follows the address", async () => {
  const { network, phone } = await createPhone();
  const address = createLoopbackAddress();

  phone.lanInterfaces.set([{ kind: "wifi", address, prefixLength: 8 }]);
  await phone.sessions.start();

  expect(network.listRecords()).toMatchObject([{ txt: { ip: address } }]);
});

test("a device whose default port is taken announces and shows the other port", async () => {
  const { network, phone } = await createPhone();

  const second = await network.addDevice("Second", { address: phone.address });

  expect(second.endpoint.port).not.toBe(47474);
  expect(second.discovery.ownEndpoint.get()).toEqual(second.endpoint);
  expect((await waitForNearbyDevice(phone, "Second")).endpoint).toEqual(second.endpoint);
});

test("a device that is not listening has no record", async () => {
  const { network, phone } = await createPhone();

  await phone.sessions.stop("suspended");

  expect(network.listRecords()).toEqual([]);
});

test("turning discovery off withdraws the record and empties the list", async () => {
  const { network, phone } = await createPhone();
  const tablet = await network.addDevice("Tablet");
  await Promise.all([waitForNearbyDevice(phone, "Tablet"), waitForNearbyDevice(tablet, "Phone")]);

  await phone.discovery.isEnabled.set(false);

  expect([phone.discovery.status.get(), listNearbyNames(phone)]).toEqual(["off", []]);
  await waitUntil(() => listNearbyNames(tablet).length === 0);
});

test("the switch and the sort order survive a restart", async () => {
  const { network, phone } = await createPhone();
  await phone.discovery.isEnabled.set(false);
  await phone.discovery.sortOrder.set("mostRecent");

  const { discovery } = await phone.restart();

  expect([discovery.status.get(), discovery.sortOrder.get(), network.listRecords()]).toEqual([
    "off",
    "mostRecent",
    [],
  ]);
});

test("leaving Wi-Fi empties the list, and rejoining restores it", async () => {
  const { network, phone } = await createPhone();
  const lanInterfaces = phone.lanInterfaces.get();
  await network.addDevice("Tablet");
  await waitForNearbyDevice(phone, "Tablet");

  phone.lanInterfaces.set([]);
  expect([phone.discovery.status.get(), listNearbyNames(phone)]).toEqual(["noNetwork", []]);
  phone.lanInterfaces.set(lanInterfaces);

  await waitForNearbyDevice(phone, "Tablet");
});

test("a permission denied in system settings stops discovery on foreground", async () => {
  const { network, phone } = await createPhone();

  phone.permissions.statuses.localNetwork = "denied";
  returnToForeground(phone);

  await waitUntil(() => phone.discovery.status.get() === "permissionDenied");
  expect(network.listRecords()).toEqual([]);
});

test("a permission granted in system settings restarts discovery on foreground", async () => {
  const { network, phone } = await createPhone();
  phone.permissions.statuses.localNetwork = "denied";
  await phone.discovery.refresh();
  await network.addDevice("Tablet");

  phone.permissions.statuses.localNetwork = "granted";
  returnToForeground(phone);

  await waitForNearbyDevice(phone, "Tablet");
});

test("a failed browse starts again", async () => {
  installFakeClock();
  const { network, phone } = await createPhone();
  vi.spyOn(phone.platform.serviceDiscovery, "browse").mockImplementationOnce(({ onError }) => {
    onError(new Error("FAILURE_INTERNAL_ERROR"));
    return () => {};
  });
  await phone.discovery.refresh();
  await network.addDevice("Tablet");

  await vi.advanceTimersByTimeAsync(6000);

  expect(listNearbyNames(phone)).toEqual(["Tablet"]);
});

test("an unreachable device expires, and one that answers stays", async () => {
  installFakeClock();
  const { network, phone } = await createPhone();
  await network.addDevice("Tablet");
  network.announce({ txt: { name: "Vanished" } });
  await vi.advanceTimersByTimeAsync(1000);
  expect(listNearbyNames(phone)).toEqual(["Tablet", "Vanished"]);

  await vi.advanceTimersByTimeAsync(30_000);

  expect(listNearbyNames(phone)).toEqual(["Tablet"]);
});

test("an expired device returns when it answers again, without a new announcement", async () => {
  installFakeClock();
  const { network, phone } = await createPhone();
  network.announce({ txt: { name: "Tablet" } });
  await vi.advanceTimersByTimeAsync(30_000);

  vi.spyOn(phone.sessions, "probeEndpoint").mockResolvedValue(true);
  await vi.advanceTimersByTimeAsync(30_000);

  expect(listNearbyNames(phone)).toEqual(["Tablet"]);
});

test.each([
  ["foreground", 4],
  ["background", 0],
] as const)("in the %s, 100 silent addresses get %d concurrent probes", async (appState, expectedCount) => {
  installFakeClock();
  const { network, phone } = await createPhone();
  const probeEndpoint = vi.spyOn(phone.sessions, "probeEndpoint").mockReturnValue(new Promise(() => {}));
  phone.appState.set(appState);
  for (let index = 0; index < 100; index++) network.announce();

  await vi.advanceTimersByTimeAsync(60_000);

  expect(probeEndpoint).toHaveBeenCalledTimes(expectedCount);
});

test("dispose leaves no timer", async () => {
  installFakeClock();
  const { network, phone } = await createPhone();
  network.announce();

  await phone.dispose();

  expect(vi.getTimerCount()).toBe(0);
});

test("a blocked device is not listed", async () => {
  const { network, phone } = await createPhone();
  await network.addDevice("Tablet");
  const { fingerprint } = await waitForNearbyDevice(phone, "Tablet");

  phone.peers.blockDevice({ name: "Tablet", fingerprint });

  expect(listNearbyNames(phone)).toEqual([]);
});

test("each device has its trust status", async () => {
  const { network, phone } = await createPhone();
  const tablet = await network.addDevice("Tablet");
  await connectDevices(phone, tablet);

  network.announce({ txt: { id: tablet.id } });
  network.announce({ txt: { name: "Unknown" } });

  await waitForNearbyDevice(phone, "Unknown");
  expect(phone.discovery.devices.get().map(({ trust }) => trust.status)).toEqual([
    "trusted",
    "changed",
    "new",
  ]);
});

test("a device is listed under its nickname", async () => {
  const { network, phone } = await createPhone();
  const tablet = await network.addDevice("Tablet");
  await connectDevices(phone, tablet);

  phone.library.editDevice(tablet.id, { nickname: "Kitchen", groupId: null });

  expect(listNearbyNames(phone)).toEqual(["Kitchen"]);
});

test.each([
  ["name", ["early 9", "Early 10", "Late", "Saved", "Used last"]],
  ["mostRecent", ["Used last", "Saved", "Late", "early 9", "Early 10"]],
  ["savedFirst", ["Saved", "Used last", "early 9", "Early 10", "Late"]],
] as const)("sort order %s gives %j", async (sortOrder, expectedNames) => {
  installFakeClock();
  const { network, phone } = await createPhone();
  for (const name of ["Early 10", "early 9"]) network.announce({ txt: { name } });
  const saved = await network.addDevice("Saved");
  await connectDevices(phone, saved);
  phone.peers.saveDevice(saved.id);
  await vi.advanceTimersByTimeAsync(1000);
  await connectDevices(phone, await network.addDevice("Used last"));
  network.announce({ txt: { name: "Late" } });

  await phone.discovery.sortOrder.set(sortOrder);
  await vi.advanceTimersByTimeAsync(1000);

  expect(listNearbyNames(phone)).toEqual(expectedNames);
});
