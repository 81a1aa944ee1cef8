import type { Unsubscribe } from "../common/emitter";

/** A `_lanyard._tcp` DNS-SD instance. */
export interface ServiceRecord {
  instanceName: string;
  port: number;
  txt: Readonly<Record<string, string>>;
}

export interface ResolvedService extends ServiceRecord {
  /** Null where the system resolved no IPv4 address. */
  host: string | null;
}

export interface BrowseHandlers {
  /** May repeat for one instance, and includes this device's own record. */
  onResolved(service: ResolvedService): void;
  /** Never called for a device that vanishes without a goodbye packet. */
  onRemoved(instanceName: string): void;
  onError(error: Error): void;
}

export interface ServiceDiscovery {
  /** Returns the function that withdraws the record. */
  publish(record: ServiceRecord): Unsubscribe;
  /** One browse at a time. Each new browse reports every present instance again. */
  browse(handlers: BrowseHandlers): Unsubscribe;
}
