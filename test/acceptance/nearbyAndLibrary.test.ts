import { expect, test, vi } from "vitest";

import { parseEndpointInput } from "../../src/discovery/endpointInput";
import { listLibrarySections } from "../../src/savedDevices/librarySections";
import { createDiscoveryNetwork, listNearbyNames } from "../support/discoveryNetwork";
import { installFakeClock } from "../support/fakeClock";
import { createConnectedDevices, createTestDevice, waitForRequest } from "../support/testDevice";

test("acceptance check 1: a fresh install has an empty Library", async () => {
  const { library, peers } = await createTestDevice();

  expect(listLibrarySections(library.groups.get(), peers.all.get())).toEqual([]);
});

test("acceptance check 2: two phones list each other within 5 seconds, on the discovery stand-in", async () => {
  installFakeClock();
  const network = createDiscoveryNetwork();
  const first = await network.addDevice("Phone A");
  const second = await network.addDevice("Phone B");

  await vi.advanceTimersByTimeAsync(5000);

  expect([listNearbyNames(first), listNearbyNames(second)]).toEqual([["Phone B"], ["Phone A"]]);
});

test("acceptance check 5: with discovery off, a typed address and port deliver the request", async () => {
  const network = createDiscoveryNetwork();
  const first = await network.addDevice("Phone A");
  const second = await network.addDevice("Phone B");
  await Promise.all([first, second].map((device) => device.discovery.isEnabled.set(false)));
  const { endpoint } = parseEndpointInput(second.address, String(second.endpoint.port));

  void first.sessions.connect({ kind: "address", endpoint });

  expect((await waitForRequest(first, second)).device.name).toBe("Phone A");
});

test("acceptance check 11: deleting a group moves its device to Ungrouped", async () => {
  const [{ library, peers }, second] = await createConnectedDevices();
  const group = library.createGroup("Home");
  library.editDevice(second.id, { nickname: "", groupId: group.id });

  library.deleteGroup(group.id);

  expect(listLibrarySections(library.groups.get(), peers.all.get())).toMatchObject([
    { group: null, devices: [{ displayName: "Phone B", savedDevice: { groupId: null } }] },
  ]);
});
