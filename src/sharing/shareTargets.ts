import { compareNames } from "../common/compareNames";
import type { NearbyDevice } from "../discovery/nearbyDevices";
import type { Peer } from "../peers/peer";
import type { Trust } from "../peers/trust";
import type { ShareRecipient } from "./shareService";

export interface ShareTarget extends ShareRecipient {
  displayName: string;
  section: "connected" | "nearby" | "saved";
  trustStatus: Trust["status"];
}

/** Lists each device once: connected ones, then nearby ones, then saved ones that are neither. */
export function listShareTargets(
  peers: Iterable<Peer>,
  isConnected: (peerId: string) => boolean,
  nearbyDevices: readonly NearbyDevice[],
): ShareTarget[] {
  const sortedPeers = [...peers].sort((first, second) => compareNames(first.displayName, second.displayName));
  const createPeerTarget = (
    { id, fingerprint, displayName }: Peer,
    section: ShareTarget["section"],
  ): ShareTarget => ({
    fingerprint,
    displayName,
    section,
    trustStatus: "trusted",
    target: { kind: "peer", peerId: id },
  });
  const targets: ShareTarget[] = [
    ...sortedPeers.filter(({ id }) => isConnected(id)).map((peer) => createPeerTarget(peer, "connected")),
    ...nearbyDevices.map(({ fingerprint, displayName, target, trust }): ShareTarget => ({
      fingerprint,
      displayName,
      target,
      section: "nearby",
      trustStatus: trust.status,
    })),
    ...sortedPeers.filter(({ savedDevice }) => savedDevice).map((peer) => createPeerTarget(peer, "saved")),
  ];
  const listedFingerprints = new Set<string>();
  return targets.filter(
    ({ fingerprint }) => !listedFingerprints.has(fingerprint) && listedFingerprints.add(fingerprint),
  );
}
