import { randomBytes, randomUUID } from "node:crypto";

import { createMemoryDiscoveryNetwork } from "../../dev/memoryDiscovery";
import { createLoopbackAddress } from "./loopbackAddress";
import { createTestDevice, type TestDevice, type TestDeviceOptions } from "./testDevice";
import { waitUntil } from "./waitUntil";

interface RecordOptions {
  host?: string | null;
  port?: number;
  txt?: Record<string, string | undefined>;
}

/** Test devices that discover each other through the in-memory stand-in for mDNS. */
export function createDiscoveryNetwork(sharedOptions: TestDeviceOptions = {}) {
  const network = createMemoryDiscoveryNetwork();
  const deviceOptions: TestDeviceOptions = {
    override: (platform, address) => ({
      ...sharedOptions.override?.(platform, address),
      serviceDiscovery: network.createAdapter(() => address),
    }),
  };

  return {
    addDevice: (name: string, options?: TestDeviceOptions) =>
      createTestDevice({ name, ...deviceOptions, ...options }),
    /** Publishes a record that no device stands behind. Returns the function that withdraws it. */
    announce({ host = createLoopbackAddress(), port = 47474, txt }: RecordOptions = {}) {
      const defaults = { v: "1", id: randomUUID(), fp: randomBytes(32).toString("hex"), name: "Announced" };
      const record = { instanceName: randomUUID(), port, txt: { ...defaults, ...txt } };
      return network.createAdapter(() => host).publish(record);
    },
    listRecords() {
      const records = [];
      network.createAdapter(() => null).browse({ onResolved: (record) => records.push(record) })();
      return records;
    },
  };
}

export function listNearbyNames(device: TestDevice) {
  return device.discovery.devices.get().map(({ displayName }) => displayName);
}

export function waitForNearbyDevice(device: TestDevice, name: string) {
  return waitUntil(() => device.discovery.devices.get().find(({ displayName }) => displayName === name));
}
