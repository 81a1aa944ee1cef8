import type { Logger } from "../common/logger";
import type { DatabaseFile } from "./database";
import type { FileSystem } from "./fileSystem";
import type { PreferenceStore, SecureStore } from "./keyValueStores";
import type { LanMonitor } from "./lanMonitor";
import type { Permissions } from "./permissions";
import type { ServiceDiscovery } from "./serviceDiscovery";
import type { Sockets } from "./sockets";
import type { AppStateMonitor, Haptics, SystemInfo } from "./system";

/** The capabilities that the services need. The laptop peer and the tests supply only these. */
export interface ServicePlatform {
  sockets: Sockets;
  lanMonitor: LanMonitor;
  serviceDiscovery: ServiceDiscovery;
  databaseFile: DatabaseFile;
  secureStore: SecureStore;
  preferenceStore: PreferenceStore;
  fileSystem: FileSystem;
  permissions: Permissions;
  appState: AppStateMonitor;
  logger: Logger;
}

/** Adds the capabilities that only screens use. */
export interface Platform extends ServicePlatform {
  systemInfo: SystemInfo;
  haptics: Haptics;
}
