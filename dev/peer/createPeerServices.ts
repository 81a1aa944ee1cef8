import { hostname } from "node:os";

import { sanitizePeerName } from "../../src/common/names";
import { createServices, type Services } from "../../src/shell/createServices";
import { createNodePlatform } from "./createNodePlatform";

export interface PeerServiceOptions {
  dataDirectory: string;
  outputDirectory: string;
  port?: number;
  isLanEnabled: boolean;
}

export async function createPeerServices({
  isLanEnabled,
  port,
  ...directories
}: PeerServiceOptions): Promise<Services> {
  const loopbackPlatform = createNodePlatform({ ...directories, address: "127.0.0.1" });
  const logger = { warn: (message: string): void => console.error(`Warning: ${message}`) };
  const lanAdapters = isLanEnabled && (await import("./adapters/lanAdapters")).createLanAdapters(logger);
  const services = await createServices({ ...loopbackPlatform, ...lanAdapters, logger }, { port });
  const { identity, calls } = services;
  if (identity.displayName.get() === "") await identity.setDisplayName(sanitizePeerName(hostname()));
  // The laptop peer has no audio.
  calls.current.subscribe((call) => call && queueMicrotask(calls.hangUp));
  return services;
}
