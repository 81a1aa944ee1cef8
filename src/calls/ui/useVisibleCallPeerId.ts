import { useGlobalSearchParams, usePathname } from "expo-router";

export function useIsSessionScreenVisible(): boolean {
  return usePathname() === "/session";
}

/** Returns the peer whose Call segment is on screen, if one is. */
export function useVisibleCallPeerId(): string | undefined {
  const { peerId, segment } = useGlobalSearchParams<{ peerId?: string; segment?: string }>();
  return useIsSessionScreenVisible() && segment === "call" ? peerId : undefined;
}
