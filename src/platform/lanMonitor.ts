import type { ReadableStore } from "../common/store";

export interface LanInterface {
  kind: "wifi" | "hotspot" | "ethernet";
  /** A dotted-decimal IPv4 address. */
  address: string;
  prefixLength: number;
}

/** The interfaces that may carry traffic, never cellular or VPN. Emits only when the list differs. */
export type LanMonitor = ReadableStore<readonly LanInterface[]>;
