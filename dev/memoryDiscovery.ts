import { createEmitter } from "../src/common/emitter";
import type { ResolvedService, ServiceDiscovery } from "../src/platform/serviceDiscovery";

/** Stands in for mDNS between devices in one process. Nothing is sent on a network. */
export interface MemoryDiscoveryNetwork {
  createAdapter(getHost: () => string | null): ServiceDiscovery;
}

export function createMemoryDiscoveryNetwork(): MemoryDiscoveryNetwork {
  const services = new Map<string, ResolvedService>();
  const announcements = createEmitter<ResolvedService>();
  const removals = createEmitter<string>();

  return {
    createAdapter: (getHost) => ({
      publish(record) {
        const service = { ...record, host: getHost() };
        services.set(service.instanceName, service);
        announcements.emit(service);
        return () => {
          services.delete(service.instanceName);
          removals.emit(service.instanceName);
        };
      },
      browse({ onResolved, onRemoved }) {
        const subscriptions = [announcements.subscribe(onResolved), removals.subscribe(onRemoved)];
        for (const service of services.values()) onResolved(service);
        return () => subscriptions.forEach((unsubscribe) => unsubscribe());
      },
    }),
  };
}
