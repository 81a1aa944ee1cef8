import { MAX_DISCOVERED_PEERS } from "../common/limits";
import { formatEndpoint } from "../sessions/formatEndpoint";
import type { Announcement } from "./discoveryRecord";

/** Bounds the addresses that are dialled for one device, and the share of the table that one claim can take. */
const MAX_ENTRIES_PER_FINGERPRINT = 3;
const FAILED_PROBES_TO_HIDE = 2;
/** A hidden entry is still probed, because mDNS does not report a cached record again when it recovers. */
const FAILED_PROBES_TO_REMOVE = 20;

export interface AnnouncementEntry extends Announcement {
  discoveredAt: number;
  /** The time of the announcement or of the last probe. */
  checkedAt: number;
  failedProbeCount: number;
}

export function isReachable(entry: AnnouncementEntry): boolean {
  return entry.failedProbeCount < FAILED_PROBES_TO_HIDE;
}

function hasSameTarget(first: Announcement, second: Announcement): boolean {
  return (
    first.claim.fingerprint === second.claim.fingerprint &&
    formatEndpoint(first.endpoint) === formatEndpoint(second.endpoint)
  );
}

/** The newest entry is evicted, so a flood replaces its own records and not the ones that preceded it. */
function selectEvictedEntry(candidates: AnnouncementEntry[]): AnnouncementEntry | undefined {
  return candidates.find((entry) => entry.failedProbeCount > 0) ?? candidates.at(-1);
}

/** At most MAX_DISCOVERED_PEERS announcements, in order of arrival. */
export class AnnouncementTable {
  private readonly entries = new Map<string, AnnouncementEntry>();

  listEntries(): AnnouncementEntry[] {
    return [...this.entries.values()];
  }

  /** An entry with one of `knownFingerprints` is never evicted for another device. */
  add(announcement: Announcement, knownFingerprints: ReadonlySet<string>, now: number): void {
    const { instanceName, claim } = announcement;
    const previousEntry = this.entries.get(instanceName);
    if (previousEntry && hasSameTarget(previousEntry, announcement)) {
      previousEntry.claim = claim;
      return;
    }
    this.remove(instanceName);

    const siblings = this.listEntries().filter((entry) => entry.claim.fingerprint === claim.fingerprint);
    const supersededEntry = siblings.find((entry) => hasSameTarget(entry, announcement));
    if (supersededEntry) this.remove(supersededEntry.instanceName);
    else if (siblings.length >= MAX_ENTRIES_PER_FINGERPRINT) this.evictOne(siblings);
    else if (this.entries.size >= MAX_DISCOVERED_PEERS)
      this.evictOne(this.listEntries().filter((entry) => !knownFingerprints.has(entry.claim.fingerprint)));

    if (this.entries.size >= MAX_DISCOVERED_PEERS) return;
    this.entries.set(instanceName, {
      ...announcement,
      discoveredAt: supersededEntry?.discoveredAt ?? now,
      checkedAt: now,
      failedProbeCount: 0,
    });
  }

  recordProbe(entry: AnnouncementEntry, hasAnswered: boolean, now: number): void {
    if (this.entries.get(entry.instanceName) !== entry) return;
    entry.checkedAt = now;
    entry.failedProbeCount = hasAnswered ? 0 : entry.failedProbeCount + 1;
    if (entry.failedProbeCount >= FAILED_PROBES_TO_REMOVE) this.remove(entry.instanceName);
  }

  remove(instanceName: string): void {
    this.entries.delete(instanceName);
  }

  clear(): void {
    this.entries.clear();
  }

  private evictOne(candidates: AnnouncementEntry[]): void {
    const entry = selectEvictedEntry(candidates);
    if (entry) this.remove(entry.instanceName);
  }
}
