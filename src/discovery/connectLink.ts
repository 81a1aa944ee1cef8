import * as z from "zod";

import type { Endpoint } from "../platform/sockets";
import { fingerprintSchema } from "../protocol/fingerprint";
import { parseIpv4 } from "../sessions/lanAddresses";
import { parsePort } from "./endpointInput";

export interface ConnectLink {
  endpoint: Endpoint;
  fingerprint: string;
}

// The router passes a repeated parameter as an array, which fails here.
const parametersSchema = z.object({
  host: z.string().refine((host) => parseIpv4(host) !== null),
  port: z.string().transform(parsePort).pipe(z.number()),
  fingerprint: z.string().toLowerCase().pipe(fingerprintSchema),
});

export function formatConnectLink({ endpoint, fingerprint }: ConnectLink): string {
  return `lanyard://connect?host=${endpoint.host}&port=${endpoint.port}&fingerprint=${fingerprint}`;
}

/** Takes the link's query parameters. Returns null if one is missing, repeated or malformed. */
export function parseConnectLink(parameters: unknown): ConnectLink | null {
  const link = parametersSchema.safeParse(parameters).data;
  return link ? { endpoint: { host: link.host, port: link.port }, fingerprint: link.fingerprint } : null;
}
