import { z } from "zod";

import { DEFAULT_PORT } from "../common/limits";
import type { Endpoint } from "../platform/sockets";
import { parseIpv4 } from "../sessions/lanAddresses";

export const portSchema = z.number().int().min(1).max(65_535);

export type AddressError = "empty" | "ipv6" | "invalidCharacters" | "octetCount" | "octetRange";

export type EndpointInput =
  | { endpoint: Endpoint }
  | { field: "address"; error: AddressError | "invalidPort" }
  | { field: "port"; error: "invalidPort" };

/** Converts full-width characters, and removes white space and the invisible marks that pasting brings. */
function normalizeInput(text: string): string {
  return text.normalize("NFKC").replace(/[\s\p{Cf}]/gu, "");
}

/** Returns null unless `text` is a decimal port number. */
export function parsePort(text: string): number | null {
  return /^\d+$/.test(text) ? (portSchema.safeParse(Number(text)).data ?? null) : null;
}

function parseHost(text: string): { host: string } | { error: AddressError } {
  // CJK keyboards type an ideographic full stop, and many locales' decimal keypads have only a comma.
  const octets = text.split(/[.,。]/).filter((octet, index, all) => octet !== "" || index < all.length - 1);
  if (text === "") return { error: "empty" };
  if (!octets.every((octet) => /^\d*$/.test(octet))) return { error: "invalidCharacters" };
  if (octets.length !== 4 || octets.includes("")) return { error: "octetCount" };
  const host = octets.map(Number).join(".");
  return parseIpv4(host) === null ? { error: "octetRange" } : { host };
}

/** Reads the Connect by IP fields. A port in `addressText` takes precedence over `portText`. */
export function parseEndpointInput(addressText: string, portText: string): EndpointInput {
  const spacedOctets = addressText.normalize("NFKC").replace(/(\d)\s+(?=\d)/g, "$1.");
  const [hostText = "", addressPortText, ...remainder] = normalizeInput(spacedOctets).split(":");
  if (remainder.length > 0) return { field: "address", error: "ipv6" };
  const parsedHost = parseHost(hostText);
  if ("error" in parsedHost) return { field: "address", error: parsedHost.error };

  const port = parsePort(addressPortText || normalizeInput(portText) || String(DEFAULT_PORT));
  if (port !== null) return { endpoint: { host: parsedHost.host, port } };
  return addressPortText
    ? { field: "address", error: "invalidPort" }
    : { field: "port", error: "invalidPort" };
}
