import type { Unsubscribe } from "../common/emitter";
import { getErrorCode } from "../common/logger";
import type { ResolvedService } from "../platform/serviceDiscovery";
import { formatEndpoint } from "../sessions/formatEndpoint";
import type { ServiceContext } from "../sessions/serviceContext";
import { AnnouncementTable, isReachable, type AnnouncementEntry } from "./announcementTable";
import { parseAnnouncement } from "./discoveryRecord";

const MAINTENANCE_INTERVAL_MS = 5000;
const PROBE_INTERVAL_MS = 20_000;
const MAX_CONCURRENT_PROBES = 4;

/** Collects the announcements of other devices, and expires those whose listener stops answering. */
export class DeviceBrowser {
  private readonly context: ServiceContext;
  private readonly onChange: () => void;
  private readonly table = new AnnouncementTable();
  private readonly probedAddresses = new Set<string>();
  private stopBrowsing: Unsubscribe | null = null;
  private maintenanceTimer: ReturnType<typeof setInterval> | undefined;
  private hasFailed = false;

  constructor(context: ServiceContext, onChange: () => void) {
    this.context = context;
    this.onChange = onChange;
  }

  /** In order of arrival. */
  listReachableEntries(): AnnouncementEntry[] {
    return this.table.listEntries().filter(isReachable);
  }

  /** Begins a new browse, and keeps the entries of the previous one. */
  start(): void {
    const { serviceDiscovery, logger } = this.context.platform;
    this.stopBrowsing?.();
    this.hasFailed = false;
    this.maintenanceTimer ??= setInterval(() => this.runMaintenance(), MAINTENANCE_INTERVAL_MS);
    this.stopBrowsing = serviceDiscovery.browse({
      onResolved: (service) => this.addService(service),
      onRemoved: (instanceName) => {
        this.table.remove(instanceName);
        this.onChange();
      },
      onError: (error) => {
        logger.warn(`Browsing failed: ${getErrorCode(error)}`);
        this.hasFailed = true;
      },
    });
  }

  stop(): void {
    this.stopBrowsing?.();
    this.stopBrowsing = null;
    clearInterval(this.maintenanceTimer);
    this.maintenanceTimer = undefined;
    this.table.clear();
  }

  private addService(service: ResolvedService): void {
    const { platform, identity, peers } = this.context;
    const announcement = parseAnnouncement(service, platform.lanMonitor.get());
    if (!announcement || announcement.claim.fingerprint === identity.fingerprint) return;
    const knownFingerprints = new Set([...peers.all.get().values()].map((peer) => peer.fingerprint));
    this.table.add(announcement, knownFingerprints, Date.now());
    this.onChange();
  }

  private runMaintenance(): void {
    if (this.context.platform.appState.get() === "background") return;
    if (this.hasFailed) this.start();
    const dueEntries = this.table
      .listEntries()
      .filter((entry) => this.isProbeDue(entry))
      .sort((first, second) => first.checkedAt - second.checkedAt);
    for (const entry of dueEntries) {
      if (this.probedAddresses.size >= MAX_CONCURRENT_PROBES) return;
      if (!this.probedAddresses.has(formatEndpoint(entry.endpoint))) void this.probeEntry(entry);
    }
  }

  private isProbeDue(entry: AnnouncementEntry): boolean {
    const isSuspect = entry.failedProbeCount > 0 && isReachable(entry);
    const isDue = isSuspect || Math.abs(Date.now() - entry.checkedAt) >= PROBE_INTERVAL_MS;
    return isDue && !this.context.peers.isBlocked(entry.claim.fingerprint);
  }

  /** One probe decides for every entry at the same address. */
  private async probeEntry({ endpoint }: AnnouncementEntry): Promise<void> {
    const address = formatEndpoint(endpoint);
    const entries = this.table.listEntries().filter((entry) => formatEndpoint(entry.endpoint) === address);
    this.probedAddresses.add(address);
    const hasAnswered = await this.context.sessions.probeEndpoint(endpoint);
    this.probedAddresses.delete(address);
    if (!this.stopBrowsing) return;
    for (const entry of entries) this.table.recordProbe(entry, hasAnswered, Date.now());
    this.onChange();
  }
}
