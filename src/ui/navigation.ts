import { router } from "expo-router";

export type SessionSegment = "chat" | "files" | "call";

/** Shows the Session screen. If it is already open, it changes in place instead of stacking. */
export function openSession(peerId: string, segment?: SessionSegment): void {
  router.navigate({ pathname: "/session", params: { peerId, segment } });
}

/** Goes to Nearby if the current screen was opened by a link and has nothing beneath it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}
