import type { Peer } from "../peers/peer";
import { useServices } from "./useServices";
import { useStoreSelector } from "./useStore";

export function usePeer(peerId: string): Peer | undefined {
  return useStoreSelector(useServices().peers.all, (peers) => peers.get(peerId));
}

export function useIsConnected(peerId: string): boolean {
  return useStoreSelector(useServices().sessions.active, (sessions) => sessions.has(peerId));
}
