import type { Logger } from "../common/logger";
import type { AesGcm } from "./aesGcm";
import type { BackgroundExecution, KeepAwake } from "./backgroundExecution";
import type { CallMedia } from "./callMedia";
import type { CallTones } from "./callTones";
import type { ChatMedia } from "./chatMedia";
import type { DatabaseFile } from "./database";
import type { FileActions } from "./fileActions";
import type { FileSystem } from "./fileSystem";
import type { Gallery } from "./gallery";
import type { IncomingShares } from "./incomingShares";
import type { PreferenceStore, SecureStore } from "./keyValueStores";
import type { LanMonitor } from "./lanMonitor";
import type { Notifications } from "./notifications";
import type { Permissions } from "./permissions";
import type { Pickers } from "./pickers";
import type { ServiceDiscovery } from "./serviceDiscovery";
import type { Sockets } from "./sockets";
import type { AppStateMonitor, Haptics, SystemInfo } from "./system";
import type { SystemCalls } from "./systemCalls";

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
  gallery: Gallery;
  incomingShares: IncomingShares;
  notifications: Notifications;
  aesGcm: AesGcm;
  callMedia: CallMedia;
  systemCalls: SystemCalls;
  callTones: CallTones;
  backgroundExecution: BackgroundExecution;
  keepAwake: KeepAwake;
}

/** Adds the capabilities that only screens use. */
export interface Platform extends ServicePlatform {
  systemInfo: SystemInfo;
  haptics: Haptics;
  pickers: Pickers;
  chatMedia: ChatMedia;
  fileActions: FileActions;
}
