import path from "node:path";

import { createStore } from "../../src/common/store";
import type { ServicePlatform } from "../../src/platform/platform";
import { createFakeAdapters, type FakeAdapters } from "../createFakeAdapters";
import { createFakeCallMedia } from "../fakeCallMedia";
import { createMemoryDiscoveryNetwork } from "../memoryDiscovery";
import { webCryptoAesGcm } from "../webCryptoAesGcm";
import { createJsonFileStore } from "./adapters/jsonFileStore";
import { createNodeDatabaseFile } from "./adapters/nodeDatabase";
import { createNodeFileSystem } from "./adapters/nodeFileSystem";
import { createNodeSockets } from "./adapters/nodeSockets";

export interface NodePlatformOptions {
  dataDirectory: string;
  outputDirectory: string;
  /** The loopback address that is this device's only LAN interface. */
  address: string;
}

/** Real TLS, files and SQLite, confined to loopback and without mDNS. */
export function createNodePlatform({
  dataDirectory,
  outputDirectory,
  address,
}: NodePlatformOptions): ServicePlatform & FakeAdapters {
  const fileSystem = createNodeFileSystem({
    dataDirectory,
    outputDirectory,
    cacheDirectory: path.join(dataDirectory, "cache"),
  });
  return {
    ...createFakeAdapters(fileSystem),
    fileSystem,
    sockets: createNodeSockets(address),
    lanMonitor: createStore([{ kind: "ethernet", address, prefixLength: 8 }] as const),
    serviceDiscovery: createMemoryDiscoveryNetwork().createAdapter(() => address),
    databaseFile: createNodeDatabaseFile(path.join(dataDirectory, "lanyard.db")),
    secureStore: createJsonFileStore(path.join(dataDirectory, "secrets.json")),
    preferenceStore: createJsonFileStore(path.join(dataDirectory, "preferences.json")),
    aesGcm: webCryptoAesGcm,
    callMedia: createFakeCallMedia(),
    logger: console,
  };
}
