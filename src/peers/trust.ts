import { getNameKey } from "../common/names";
import type { DeviceClaim, Peer } from "./peer";

export type Trust =
  | { status: "trusted"; peer: Peer }
  | { status: "changed"; peer: Peer }
  | { status: "new"; hasKnownName: boolean };

/** A known key is that peer whatever id it claims. An unknown key with a known id has changed. */
export function evaluateTrust(peers: ReadonlyMap<string, Peer>, claim: DeviceClaim): Trust {
  const knownPeers = [...peers.values()];
  const peerWithKey = knownPeers.find((peer) => peer.fingerprint === claim.fingerprint);
  if (peerWithKey) return { status: "trusted", peer: peerWithKey };

  const peerWithId = peers.get(claim.deviceId);
  if (peerWithId) return { status: "changed", peer: peerWithId };

  const nameKey = getNameKey(claim.name);
  const hasKnownName = knownPeers.some((peer) =>
    [peer.name, peer.displayName].map(getNameKey).includes(nameKey),
  );
  return { status: "new", hasKnownName };
}
