import { expect, test, vi } from "vitest";

import {
  connectDevices,
  createConnectedDevices,
  createTestDevice,
  disconnectDevices,
  type TestDevice,
} from "../../test/support/testDevice";
import { listLibrarySections } from "./librarySections";

const listGroupNames = (device: TestDevice) => device.library.groups.get().map(({ name }) => name);

async function createDeviceWithGroups(names: string[]) {
  const device = await createTestDevice();
  return { device, library: device.library, groups: names.map((name) => device.library.createGroup(name)) };
}

test.each([
  ["  ", "empty"],
  ["x".repeat(41), "tooLong"],
  ["x".repeat(40), null],
  ["👨‍👩‍👧".repeat(40), null],
  [" hOME ", "duplicate"],
  ["Ｈｏｍｅ", "duplicate"],
])("beside a group named Home, the error for name %j is %s", async (name, expected) => {
  const { library } = await createDeviceWithGroups(["Home"]);

  expect(library.validateGroupName(name)).toBe(expected);
});

test("a group's name is stored trimmed", async () => {
  const { device } = await createDeviceWithGroups(["  Home "]);

  expect(listGroupNames(device)).toEqual(["Home"]);
});

test("a group cannot be created or renamed with another group's name", async () => {
  const { library, groups } = await createDeviceWithGroups(["Home", "Work"]);

  expect(() => library.createGroup("home")).toThrow("duplicate");
  expect(() => library.renameGroup(groups[1].id, "home")).toThrow("duplicate");
});

test("a group can change the case of its own name", async () => {
  const { device, library, groups } = await createDeviceWithGroups(["home"]);

  library.renameGroup(groups[0].id, "Home");

  expect(listGroupNames(await device.restart())).toEqual(["Home"]);
});

test.each([
  [2, 0, ["C", "A", "B"]],
  [0, 1, ["B", "A", "C"]],
  [1, -1, ["B", "A", "C"]],
  [0, 9, ["B", "C", "A"]],
])("moving group %d to index %d stores the order %j", async (index, targetIndex, expectedNames) => {
  const { device, library, groups } = await createDeviceWithGroups(["A", "B", "C"]);

  library.moveGroup(groups[index].id, targetIndex);

  expect(listGroupNames(await device.restart())).toEqual(expectedNames);
});

test("a group created after a deletion comes last", async () => {
  const { device, library, groups } = await createDeviceWithGroups(["A", "B", "C"]);
  library.deleteGroup(groups[0].id);
  library.deleteGroup(groups[1].id);

  library.createGroup("D");

  expect(listGroupNames(await device.restart())).toEqual(["C", "D"]);
});

test("a group that cannot be stored is not listed", async () => {
  const { device, library } = await createDeviceWithGroups([]);
  vi.spyOn(device.storage.database, "run").mockImplementationOnce(() => {
    throw new Error("SQLITE_FULL");
  });

  expect(() => library.createGroup("Home")).toThrow("SQLITE_FULL");
  expect(listGroupNames(device)).toEqual([]);
});

test.each([
  [" Kitchen ", "Kitchen"],
  ["  ", "Phone B"],
])("with nickname %j, the device is shown as %j", async (nickname, expectedName) => {
  const [first, second] = await createConnectedDevices();

  first.library.editDevice(second.id, { nickname, groupId: null });

  expect((await first.restart()).peers.getPeer(second.id)?.displayName).toBe(expectedName);
});

test.each([
  { nickname: "x".repeat(31), groupId: null },
  { nickname: "", groupId: "unknown" },
])("editing a device with %j is refused", async (changes) => {
  const [first, second] = await createConnectedDevices();

  expect(() => first.library.editDevice(second.id, changes)).toThrow(RangeError);
});

test("sections hold only saved devices, by name, with Ungrouped last", async () => {
  const { device, library, groups } = await createDeviceWithGroups(["Home", "Work"]);
  const groupIds = { Loose: null, Tablet: groups[0].id, Laptop: groups[0].id, Unsaved: undefined };
  for (const [name, groupId] of Object.entries(groupIds)) {
    const other = await createTestDevice({ name });
    await connectDevices(device, other);
    if (groupId !== undefined) library.editDevice(other.id, { nickname: "", groupId });
  }

  expect(listLibrarySections(library.groups.get(), device.peers.all.get())).toMatchObject([
    { group: { name: "Home" }, devices: [{ name: "Laptop" }, { name: "Tablet" }] },
    { group: { name: "Work" }, devices: [] },
    { group: null, devices: [{ name: "Loose" }] },
  ]);
});

test("only the initiator of a first connection is offered Save", async () => {
  const [first, second] = await createConnectedDevices();

  expect([[...first.library.saveOffers.get()], [...second.library.saveOffers.get()]]).toEqual([
    [second.id],
    [],
  ]);
});

test("a dismissed offer does not return with the next connection", async () => {
  const [first, second] = await createConnectedDevices();
  first.library.dismissSaveOffer(second.id);
  await disconnectDevices(first, second);

  await connectDevices(first, second);

  expect(first.library.saveOffers.get().size).toBe(0);
});

test("saving the device ends the offer", async () => {
  const [first, second] = await createConnectedDevices();

  first.peers.saveDevice(second.id);

  expect(first.library.saveOffers.get().size).toBe(0);
});
