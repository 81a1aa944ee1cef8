import type { Platform } from "../platform/platform";
import { createNativeDatabaseFile } from "./nativeDatabase";
import { createNativeFileSystem } from "./nativeFileSystem";
import { nativePreferenceStore, nativeSecureStore } from "./nativeKeyValueStores";
import { createNativeLanMonitor } from "./nativeLanMonitor";
import { createNativePermissions } from "./nativePermissions";
import { createNativeServiceDiscovery } from "./nativeServiceDiscovery";
import { createNativeAppState, nativeHaptics, nativeLogger, nativeSystemInfo } from "./nativeSystem";
import { nativeSockets } from "./sockets/nativeSockets";

type CoreAdapters = Pick<
  Platform,
  | "sockets"
  | "lanMonitor"
  | "serviceDiscovery"
  | "databaseFile"
  | "secureStore"
  | "preferenceStore"
  | "fileSystem"
  | "permissions"
  | "appState"
  | "logger"
  | "systemInfo"
  | "haptics"
>;

/** Creates the adapters that no single feature owns. Their subscriptions last as long as the process. */
export function createCoreAdapters(): CoreAdapters {
  const appState = createNativeAppState();
  const fileSystem = createNativeFileSystem();
  const serviceDiscovery = createNativeServiceDiscovery(nativeLogger);
  return {
    sockets: nativeSockets,
    lanMonitor: createNativeLanMonitor(appState),
    serviceDiscovery,
    databaseFile: createNativeDatabaseFile(fileSystem),
    secureStore: nativeSecureStore,
    preferenceStore: nativePreferenceStore,
    fileSystem,
    permissions: createNativePermissions(nativePreferenceStore, serviceDiscovery),
    appState,
    logger: nativeLogger,
    systemInfo: nativeSystemInfo,
    haptics: nativeHaptics,
  };
}
