import { DEFAULT_PORT } from "../common/limits";
import type { Endpoint } from "../platform/sockets";

/** Returns the address as a user types it in Connect by IP: with its port, unless that is the default. */
export function formatEndpoint({ host, port }: Endpoint): string {
  return port === DEFAULT_PORT ? host : `${host}:${port}`;
}
