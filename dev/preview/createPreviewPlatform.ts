import { getLocales } from "expo-localization";

import { version } from "../../package.json";
import { createStore, type Store } from "../../src/common/store";
import type { LanInterface } from "../../src/platform/lanMonitor";
import type { Platform } from "../../src/platform/platform";
import { createFakeAdapters, type FakeAdapters } from "../createFakeAdapters";
import { createFakeBackgroundTask } from "../fakeBackgroundExecution";
import { createFakePermissions } from "../fakePermissions";
import { webCryptoAesGcm } from "../webCryptoAesGcm";
import { createBrowserCallMedia, type BrowserCallMedia } from "./adapters/browserCallMedia";
import { createBrowserChatMedia, type BrowserChatMedia } from "./adapters/browserChatMedia";
import { browserFileActions } from "./adapters/browserFileActions";
import { createBrowserPickers } from "./adapters/browserPickers";
import { createMemoryFileSystem, type MemoryFileSystem } from "./adapters/memoryFileSystem";
import { createMemoryStore } from "./adapters/memoryStore";
import { createSqlJsDatabaseFile } from "./adapters/sqlJsDatabase";
import { createBusDiscovery } from "./network/busDiscovery";
import { createBusSockets, type BusSockets } from "./network/busSockets";

/** The stand-ins, with the controls that the developer panel and the browser tests use. */
export interface PreviewPlatform extends Omit<Platform, keyof FakeAdapters>, FakeAdapters {
  address: string;
  sockets: BusSockets;
  fileSystem: MemoryFileSystem;
  callMedia: BrowserCallMedia;
  chatMedia: BrowserChatMedia;
  lanMonitor: Store<readonly LanInterface[]>;
}

export interface PreviewPlatformOptions {
  /** Skips first launch. */
  name: string | null;
  isDemoDevice: boolean;
  /** Follows the background rules of iOS instead of Android's. */
  isIos?: boolean;
}

function createAddress(): string {
  const createOctet = (): number => 2 + Math.floor(Math.random() * 250);
  return `192.168.${createOctet()}.${createOctet()}`;
}

export function createPreviewPlatform({
  name,
  isDemoDevice,
  isIos,
}: PreviewPlatformOptions): PreviewPlatform {
  const address = createAddress();
  const isOnboarded = name !== null;
  const fileSystem = createMemoryFileSystem(address);
  return {
    ...createFakeAdapters(fileSystem),
    ...(isIos && { backgroundExecution: createFakeBackgroundTask() }),
    address,
    sockets: createBusSockets(address),
    lanMonitor: createStore<readonly LanInterface[]>([{ kind: "wifi", address, prefixLength: 16 }]),
    serviceDiscovery: createBusDiscovery(address, isDemoDevice),
    databaseFile: createSqlJsDatabaseFile(),
    secureStore: createMemoryStore(),
    preferenceStore: createMemoryStore(
      isOnboarded ? { displayName: JSON.stringify(name), isOnboardingComplete: "true" } : {},
    ),
    fileSystem,
    permissions: createFakePermissions(isOnboarded ? "granted" : "undetermined"),
    aesGcm: webCryptoAesGcm,
    callMedia: createBrowserCallMedia(isDemoDevice),
    chatMedia: createBrowserChatMedia(fileSystem),
    pickers: createBrowserPickers(fileSystem),
    fileActions: browserFileActions,
    logger: console,
    systemInfo: {
      appVersion: version,
      getLocales: () => getLocales().map((locale) => ({ ...locale, scriptCode: locale.languageScriptCode })),
    },
    haptics: { play() {} },
  };
}
