import { setImmediate } from "node:timers/promises";

import { expect, it, vi } from "vitest";

import { createConnectedDevices, type TestDevice } from "../../test/support/testDevice";
import { waitUntil } from "../../test/support/waitUntil";
import type { PermissionStatus } from "../platform/permissions";

/** Changes the permission as the user does, in the system's settings. */
async function setNotificationStatus(device: TestDevice, status: PermissionStatus) {
  device.appState.set("background");
  device.permissions.statuses.notifications = status;
  device.appState.set("foreground");
  await waitUntil(() => device.invitations.notificationStatus.get() === status);
}

it("is off until a device is saved", async () => {
  const [device] = await createConnectedDevices();

  expect(device.invitations.isEnabled.get()).toBe(false);
});

it("turns on, and says so once, when the first device is saved", async () => {
  const [device, other] = await createConnectedDevices();
  const onEnabled = vi.fn();
  device.invitations.onAutomaticallyEnabled(onEnabled);

  device.peers.saveDevice(other.id);
  await waitUntil(() => onEnabled.mock.calls.length > 0);
  device.peers.deleteSavedDevice(other.id);
  device.peers.saveDevice(other.id);
  await setImmediate();

  expect(device.invitations.isEnabled.get()).toBe(true);
  expect(onEnabled).toHaveBeenCalledOnce();
});

it("stays off when a device is saved while notifications are denied", async () => {
  const [device, other] = await createConnectedDevices();
  await setNotificationStatus(device, "denied");

  device.peers.saveDevice(other.id);
  await setImmediate();
  await setNotificationStatus(device, "granted");

  expect(device.invitations.isEnabled.get()).toBe(false);
});

it("stays off when a device is saved after the user has turned it off", async () => {
  const [device, other] = await createConnectedDevices();
  await device.invitations.setEnabled(false);

  device.peers.saveDevice(other.id);
  await setImmediate();

  expect(device.invitations.isEnabled.get()).toBe(false);
});

it.each([
  ["granted", true],
  ["denied", false],
] as const)(
  "asks for the permission when turned on, and follows the answer %s",
  async (answer, isEnabled) => {
    const [device] = await createConnectedDevices();
    await setNotificationStatus(device, "undetermined");
    device.permissions.promptAnswer = answer;

    await device.invitations.setEnabled(true);

    expect(device.invitations.notificationStatus.get()).toBe(answer);
    expect(device.invitations.isEnabled.get()).toBe(isEnabled);
  },
);

it("is off while the permission is withdrawn, and on again once it is restored", async () => {
  const [device] = await createConnectedDevices();
  await device.invitations.setEnabled(true);

  await setNotificationStatus(device, "denied");
  expect(device.invitations.isEnabled.get()).toBe(false);
  await setNotificationStatus(device, "granted");
  expect(device.invitations.isEnabled.get()).toBe(true);
});

it("stays on after a restart", async () => {
  const [device] = await createConnectedDevices();
  await device.invitations.setEnabled(true);

  const restartedDevice = await device.restart();

  expect(restartedDevice.invitations.isEnabled.get()).toBe(true);
});
