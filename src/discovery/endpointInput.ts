import * as z from "zod";

import { DEFAULT_PORT } from "../common/limits";
import type { LanInterface } from "../platform/lanMonitor";
import type { Endpoint } from "../platform/sockets";
import { findLanInterface, parseIpv4 } from "../sessions/lanAddresses";

export const portSchema = z.number().int().min(1).max(65_535);

type HostError = "empty" | "ipv6" | "invalidCharacters" | "octetCount" | "octetRange";

type RouteError = "nonLocalAddress" | "ownAddress";

export interface EndpointInputError {
  field: "address" | "port";
  error: HostError | RouteError | "invalidPort";
}

/** Converts full-width characters, and removes white space and the invisible marks that pasting brings. */
function normalizeInput(text: string): string {
  return text.normalize("NFKC").replace(/[\s\p{Cf}]/gu, "");
}

/** Returns null unless `text` is a decimal port number. */
export function parsePort(text: string): number | null {
  return /^\d+$/.test(text) ? (portSchema.safeParse(Number(text)).data ?? null) : null;
}

function parseHost(text: string): { host: string } | { error: HostError } {
  // CJK keyboards type an ideographic full stop, and many locales' decimal keypads have only a comma.
  const octets = text.split(/[.,。]/);
  if (text === "") return { error: "empty" };
  if (!octets.every((octet) => /^\d*$/.test(octet))) return { error: "invalidCharacters" };
  if (octets.length !== 4 || octets.includes("")) return { error: "octetCount" };
  const host = octets.map(Number).join(".");
  return parseIpv4(host) === null ? { error: "octetRange" } : { host };
}

/** Reads the Connect by IP fields. A port in `addressText` takes precedence over `portText`. */
export function parseEndpointInput(
  addressText: string,
  portText: string,
): { endpoint: Endpoint } | EndpointInputError {
  // A space between two digits separates octets: removing it would give another valid address.
  const spacedOctets = addressText.normalize("NFKC").replace(/(\d)\s+(?=\d)/g, "$1.");
  const [hostText = "", addressPortText, ...remainder] = normalizeInput(spacedOctets).split(":");
  if (remainder.length > 0) return { field: "address", error: "ipv6" };
  const parsedHost = parseHost(hostText);
  if ("error" in parsedHost) return { field: "address", error: parsedHost.error };

  const port = parsePort(addressPortText || normalizeInput(portText) || String(DEFAULT_PORT));
  if (port !== null) return { endpoint: { host: parsedHost.host, port } };
  return { field: addressPortText ? "address" : "port", error: "invalidPort" };
}

/** Returns the reason that dialling `endpoint` cannot succeed. Without a network, the attempt reports that. */
export function findRouteError(
  { host, port }: Endpoint,
  lanInterfaces: readonly LanInterface[],
  listeningPort: number | null,
): RouteError | null {
  if (lanInterfaces.length === 0) return null;
  if (!findLanInterface(lanInterfaces, host)) return "nonLocalAddress";
  return port === listeningPort && lanInterfaces.some((lan) => lan.address === host) ? "ownAddress" : null;
}
