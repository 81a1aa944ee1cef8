import type { MediaState } from "../platform/callMedia";

/** By `RTCPeerConnection.connectionState`. The other states change nothing for a call. */
export const MEDIA_STATES: Partial<Record<string, MediaState>> = {
  connected: "connected",
  disconnected: "interrupted",
  failed: "failed",
};

/** Takes the values of `RTCPeerConnection.getStats`. */
export function readRemoteAudioLevel(statistics: Iterable<{ type: string; audioLevel?: number }>): number {
  return [...statistics].find(({ type }) => type === "inbound-rtp")?.audioLevel ?? 0;
}
