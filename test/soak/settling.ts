import { setTimeout as sleep } from "node:timers/promises";

import { LONG_LIVED_DEVICE_COUNT } from "./faultSchedule";
import { checkFiles, checkMessages, checkTemporaryFiles } from "./invariants";
import { listContacts, type SoakDevice } from "./soakDevice";
import type { Ledger } from "./workload";

/** Exceeds the longest protocol timeout, which is 60 s. */
const SETTLE_TIMEOUT_MS = 75_000;
const POLL_INTERVAL_MS = 500;
/** Room for compiled code and caches, which a new process has not built yet. */
const MAX_MEMORY_EXCESS_BYTES = 16_000_000;

type DeviceCheck = (device: SoakDevice) => Promise<string[]>;

/** Runs `check` on every device until it returns no violation, and returns those left at the timeout. */
async function pollDevices(devices: SoakDevice[], phase: string, check: DeviceCheck) {
  const deadline = performance.now() + SETTLE_TIMEOUT_MS;
  for (;;) {
    const violations = [];
    for (const device of devices) {
      violations.push(...(await check(device)).map((line) => `${phase}: ${device.address}: ${line}`));
    }
    if (violations.length === 0 || performance.now() > deadline) return violations;
    await sleep(POLL_INTERVAL_MS);
  }
}

export function connectAll(devices: SoakDevice[]) {
  return pollDevices(devices, "connecting", async (device) => {
    // Only the earlier device of a pair dials.
    const contacts = listContacts(devices.slice(devices.indexOf(device)), device);
    const missingCount = await device.call("connect", contacts);
    return missingCount > 0 ? [`${missingCount} sessions are missing`] : [];
  });
}

async function callForEachPeer(
  devices: SoakDevice[],
  device: SoakDevice,
  name: "retryFailures" | "removeUnfinishedBatches",
) {
  for (const { peerId } of listContacts(devices, device)) await device.call(name, peerId);
}

async function checkSnapshots(devices: SoakDevice[], ledger: Ledger, phase: string) {
  const snapshots = await Promise.all(devices.map((device) => device.call("takeSnapshot")));
  const violations = [...checkFiles(snapshots, ledger), ...checkMessages(snapshots, ledger)];
  return { snapshots, violations: violations.map((line) => `${phase}: ${line}`) };
}

async function checkResources(device: SoakDevice, limits: Record<string, number>) {
  const { counts } = await device.call("measureResources");
  return Object.entries(counts)
    .filter(([name, count]) => count > (limits[name] ?? 0))
    .map(([name, count]) => `${count} ${name} remain, expected at most ${limits[name] ?? 0}`);
}

function measureMemory(devices: SoakDevice[]) {
  const longLivedDevices = devices.slice(0, LONG_LIVED_DEVICE_COUNT);
  return Promise.all(
    longLivedDevices.map(async (device) => (await device.call("measureResources")).memoryBytes),
  );
}

/** Runs after the last fault. `idleCounts` are the resources of a device that has never connected. */
export async function settleAndCheck(
  devices: SoakDevice[],
  ledger: Ledger,
  idleCounts: Record<string, number>,
) {
  const violations = await connectAll(devices);

  // With no help from the user, every item must come to rest.
  violations.push(
    ...(await pollDevices(devices, "without Retry", (device) => device.call("listUnfinishedItems", false))),
    ...(await checkSnapshots(devices, ledger, "without Retry")).violations,
  );

  // With Retry, every item that was not cancelled must arrive.
  violations.push(
    ...(await pollDevices(devices, "after Retry", async (device) => {
      await callForEachPeer(devices, device, "retryFailures");
      return device.call("listUnfinishedItems", true);
    })),
  );
  for (const device of devices) await callForEachPeer(devices, device, "removeUnfinishedBatches");
  const settled = await checkSnapshots(devices, ledger, "after Retry");
  violations.push(
    ...settled.violations,
    ...(await pollDevices(devices, "after Retry", async (device) =>
      checkTemporaryFiles(device.directory, settled.snapshots[devices.indexOf(device)]),
    )),
  );

  for (const device of devices) await device.call("disconnect");
  violations.push(
    ...(await pollDevices(devices, "disconnected", (device) => checkResources(device, idleCounts))),
  );
  const finalBytes = await measureMemory(devices);

  for (const device of devices) await device.call("dispose");
  violations.push(...(await pollDevices(devices, "disposed", (device) => checkResources(device, {}))));

  // New processes show that the state was stored, and how much memory the same data needs.
  await Promise.all(devices.map((device) => device.kill().then(() => device.start())));
  const restarted = await checkSnapshots(devices, ledger, "restarted");
  violations.push(...restarted.violations);
  const baselineBytes = await measureMemory(devices);
  const memoryExcessBytes = Math.max(...finalBytes.map((bytes, index) => bytes - baselineBytes[index]));
  if (memoryExcessBytes > MAX_MEMORY_EXCESS_BYTES) {
    violations.push(`memoryExcessBytes ${memoryExcessBytes} exceeds ${MAX_MEMORY_EXCESS_BYTES}`);
  }

  return { violations, snapshots: restarted.snapshots, memoryExcessBytes };
}
