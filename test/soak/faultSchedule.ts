import { setTimeout as sleep } from "node:timers/promises";

import { MAX_FRAME_PAYLOAD_BYTES } from "../../src/common/limits";
import type { Random } from "./random";
import { listContacts, type SoakDevice } from "./soakDevice";
import type { Workload } from "./workload";

const FAULT_WEIGHTS = { dropSocket: 14, injectGarbage: 16, fillDisk: 6, kill: 1, killAfterWrites: 2 };
const MAX_FAULT_DELAY_MS = 160;
/** The first devices are never killed, so that a leak accumulates for the whole run. */
export const LONG_LIVED_DEVICE_COUNT = 2;

function createGarbage(random: Random) {
  const oversizedHeader = { v: 1, type: "msg", id: "garbage", len: MAX_FRAME_PAYLOAD_BYTES + 1 };
  const prefix = random.drawItem([
    "",
    '{"v":',
    '{"v":1,"type":"chunk","id":"',
    '{"v":1,"type":"unknown","id":"garbage","len":5}\n',
    `${JSON.stringify(oversizedHeader)}\n`,
  ]);
  const suffix = random.drawBytes(random.drawItem([1, 20, 300, 70_000]));
  return Buffer.concat([Buffer.from(prefix), suffix]);
}

interface ScheduleOptions {
  devices: SoakDevice[];
  workload: Workload;
  random: Random;
  faultCount: number;
  deadline: number;
}

/** Each step starts an action between two devices, and injects a fault into one of them while it runs. */
export async function runFaultSchedule({ devices, workload, random, faultCount, deadline }: ScheduleOptions) {
  const counts = { droppedSockets: 0, garbageInjections: 0, fullDisks: 0 };
  const getCounts = () => ({ ...counts, kills: devices.reduce((sum, device) => sum + device.killCount, 0) });
  const getTotal = () => Object.values(getCounts()).reduce((sum, count) => sum + count);
  const isKillable = (device: SoakDevice) => devices.indexOf(device) >= LONG_LIVED_DEVICE_COUNT;

  const faults = {
    async dropSocket(device: SoakDevice, peer: SoakDevice) {
      if (await device.tryCall("dropSocket", peer.address, random.drawInteger(50))) counts.droppedSockets++;
    },
    async injectGarbage(device: SoakDevice, peer: SoakDevice) {
      const base64 = createGarbage(random).toString("base64");
      if (await device.tryCall("injectGarbage", peer.address, base64)) counts.garbageInjections++;
    },
    async fillDisk(device: SoakDevice) {
      const durationMs = 50 + random.drawInteger(1200);
      if (await device.tryCall("fillDisk", durationMs, random.drawInteger(2) === 0)) counts.fullDisks++;
    },
    async kill(device: SoakDevice) {
      if (isKillable(device)) await device.kill();
    },
    async killAfterWrites(device: SoakDevice) {
      const writeCount = 1 + random.drawInteger(12);
      if (isKillable(device)) await device.tryCall("killAfterWrites", writeCount);
    },
  };

  async function restartKilledDevices(diskFullMs: number) {
    await Promise.all(
      devices.filter(({ isRunning }) => !isRunning).map((device) => device.start(diskFullMs)),
    );
  }

  while (getTotal() < faultCount && performance.now() < deadline) {
    const sender = random.drawItem(devices);
    const receiver = random.drawItem(devices.filter((device) => device !== sender));
    const [target, peer] = random.drawInteger(2) === 0 ? [sender, receiver] : [receiver, sender];

    const action = workload.runAction(sender, receiver);
    await sleep(random.drawInteger(MAX_FAULT_DELAY_MS));
    await Promise.all([action, faults[random.drawWeightedKey(FAULT_WEIGHTS)](target, peer)]);

    await restartKilledDevices(random.drawItem([0, 0, 0, 500]));
    const dialers = [random.drawItem(devices), random.drawItem(devices)];
    await Promise.all(dialers.map((dialer) => dialer.tryCall("connect", listContacts(devices, dialer))));
  }

  await Promise.all(devices.map((device) => device.tryCall("clearFaults")));
  await restartKilledDevices(0);
  return { ...getCounts(), total: getTotal() };
}
