import { compareNames } from "../common/compareNames";
import type { Peer } from "../peers/peer";
import type { DeviceGroup } from "./libraryService";

export interface LibrarySection {
  /** Null for Ungrouped. */
  group: DeviceGroup | null;
  /** In order of display name. */
  devices: Peer[];
}

/** Returns every group in order, then Ungrouped if it has a device. A device whose group is missing is ungrouped. */
export function listLibrarySections(
  groups: readonly DeviceGroup[],
  peers: ReadonlyMap<string, Peer>,
): LibrarySection[] {
  const ungrouped: LibrarySection = { group: null, devices: [] };
  const sections = new Map<string | null, LibrarySection>(
    groups.map((group) => [group.id, { group, devices: [] }]),
  );
  const sortedPeers = [...peers.values()].sort((first, second) =>
    compareNames(first.displayName, second.displayName),
  );
  for (const peer of sortedPeers) {
    if (peer.savedDevice) (sections.get(peer.savedDevice.groupId) ?? ungrouped).devices.push(peer);
  }
  return [...sections.values(), ...(ungrouped.devices.length > 0 ? [ungrouped] : [])];
}
