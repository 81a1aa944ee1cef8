import * as z from "zod";

import { compareNames } from "../common/compareNames";
import type { PeerService } from "../peers/peerService";
import { evaluateTrust, type Trust } from "../peers/trust";
import type { Endpoint } from "../platform/sockets";
import type { ConnectTarget } from "../sessions/sessionTypes";
import type { AnnouncementEntry } from "./announcementTable";

export const sortOrderSchema = z.enum(["name", "mostRecent", "savedFirst"]);

export type SortOrder = z.infer<typeof sortOrderSchema>;

/** A device that announces itself. Nothing here is proved until a connection to `target` succeeds. */
export interface NearbyDevice {
  /** Unique in the list. */
  fingerprint: string;
  /** The stored nickname or name of a known peer, which no announcement can change. */
  displayName: string;
  announcedName: string;
  trust: Trust;
  /** Null unless the fingerprint is a known peer's. */
  peerId: string | null;
  isSaved: boolean;
  endpoint: Endpoint;
  /** Pass it to `sessions.connect`. Only the holder of the fingerprint's key satisfies it. */
  target: ConnectTarget;
  discoveredAt: number;
}

function createNearbyDevice(entry: AnnouncementEntry, peers: PeerService): NearbyDevice {
  const { claim, endpoint, discoveredAt } = entry;
  const { fingerprint, name } = claim;
  const trust = evaluateTrust(peers.all.get(), claim);
  const peer = trust.status === "trusted" ? trust.peer : null;
  const displayName = trust.status === "new" ? name : trust.peer.displayName;
  return {
    fingerprint,
    displayName,
    announcedName: name,
    trust,
    peerId: peer?.id ?? null,
    isSaved: Boolean(peer?.savedDevice),
    endpoint,
    target: peer
      ? { kind: "peer", peerId: peer.id }
      : { kind: "fingerprint", endpoint, fingerprint, name: displayName },
    discoveredAt,
  };
}

function getLastConnectedAt({ trust }: NearbyDevice): number {
  return trust.status === "trusted" ? trust.peer.lastSeenAt : 0;
}

type Comparator = (first: NearbyDevice, second: NearbyDevice) => number;

/** Devices that compare as equal stay in order of name. */
const COMPARATORS: Record<SortOrder, Comparator> = {
  name: () => 0,
  mostRecent: (first, second) =>
    getLastConnectedAt(second) - getLastConnectedAt(first) || second.discoveredAt - first.discoveredAt,
  savedFirst: (first, second) =>
    Number(second.isSaved) - Number(first.isSaved) ||
    Number(second.peerId !== null) - Number(first.peerId !== null),
};

/** Returns one device for each fingerprint that is not blocked, from its newest entry. */
export function listNearbyDevices(
  entries: readonly AnnouncementEntry[],
  peers: PeerService,
  sortOrder: SortOrder,
): NearbyDevice[] {
  const newestEntries = new Map(entries.map((entry) => [entry.claim.fingerprint, entry]));
  return [...newestEntries.values()]
    .filter((entry) => !peers.isBlocked(entry.claim.fingerprint))
    .map((entry) => createNearbyDevice(entry, peers))
    .sort(
      (first, second) =>
        COMPARATORS[sortOrder](first, second) || compareNames(first.displayName, second.displayName),
    );
}
