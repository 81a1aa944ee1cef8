import type { ResolvedService, ServiceDiscovery } from "../../../src/platform/serviceDiscovery";
import { createMessageBus } from "./messageBus";

type DiscoveryMessage =
  | { kind: "query" }
  | { kind: "announcement"; service: ResolvedService }
  | { kind: "goodbye"; instanceName: string };

const bus = createMessageBus<DiscoveryMessage>("lanyard-discovery");

/** Stands in for mDNS between tabs. A device that `isTabLocal` is announced only in its own tab. */
export function createBusDiscovery(address: string, isTabLocal: boolean): ServiceDiscovery {
  return {
    publish(record) {
      const announce = (): void =>
        bus.send({ kind: "announcement", service: { ...record, host: address } }, isTabLocal);
      const unsubscribe = bus.subscribe((message) => message.kind === "query" && announce());
      announce();
      return () => {
        unsubscribe();
        bus.send({ kind: "goodbye", instanceName: record.instanceName }, isTabLocal);
      };
    },
    browse({ onResolved, onRemoved }) {
      bus.send({ kind: "query" }, isTabLocal);
      return bus.subscribe((message) => {
        if (message.kind === "announcement") onResolved(message.service);
        if (message.kind === "goodbye") onRemoved(message.instanceName);
      });
    },
  };
}
