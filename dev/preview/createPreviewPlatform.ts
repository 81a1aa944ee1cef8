import { getLocales } from "expo-localization";

import { version } from "../../package.json";
import { createStore, type Store } from "../../src/common/store";
import type { LanInterface } from "../../src/platform/lanMonitor";
import type { Platform } from "../../src/platform/platform";
import { createFakePermissions, type FakePermissions } from "../fakePermissions";
import { createMemoryFileSystem, type MemoryFileSystem } from "./adapters/memoryFileSystem";
import { createMemoryStore } from "./adapters/memoryStore";
import { createSqlJsDatabaseFile } from "./adapters/sqlJsDatabase";
import { createBusDiscovery } from "./network/busDiscovery";
import { createBusSockets, type BusSockets } from "./network/busSockets";

/** The stand-ins, with the controls that the developer panel and the browser tests use. */
export interface PreviewPlatform extends Platform {
  address: string;
  sockets: BusSockets;
  fileSystem: MemoryFileSystem;
  permissions: FakePermissions;
  lanMonitor: Store<readonly LanInterface[]>;
  appState: Store<"foreground" | "background">;
}

export interface PreviewPlatformOptions {
  /** Skips first launch. */
  name: string | null;
  isDemoDevice: boolean;
}

function createAddress(): string {
  const createOctet = (): number => 2 + Math.floor(Math.random() * 250);
  return `192.168.${createOctet()}.${createOctet()}`;
}

export function createPreviewPlatform({ name, isDemoDevice }: PreviewPlatformOptions): PreviewPlatform {
  const address = createAddress();
  const isOnboarded = name !== null;
  return {
    address,
    sockets: createBusSockets(address),
    lanMonitor: createStore<readonly LanInterface[]>([{ kind: "wifi", address, prefixLength: 16 }]),
    serviceDiscovery: createBusDiscovery(address, isDemoDevice),
    databaseFile: createSqlJsDatabaseFile(),
    secureStore: createMemoryStore(),
    preferenceStore: createMemoryStore(
      isOnboarded ? { displayName: JSON.stringify(name), isOnboardingComplete: "true" } : {},
    ),
    fileSystem: createMemoryFileSystem(address),
    permissions: createFakePermissions(isOnboarded ? "granted" : "undetermined"),
    appState: createStore<"foreground" | "background">("foreground"),
    logger: console,
    systemInfo: {
      appVersion: version,
      getLocales: () => getLocales().map((locale) => ({ ...locale, scriptCode: locale.languageScriptCode })),
    },
    haptics: { play() {} },
  };
}
