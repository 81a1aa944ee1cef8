import { createStore, type Store } from "../src/common/store";
import type { FileSystem } from "../src/platform/fileSystem";
import type { ServicePlatform } from "../src/platform/platform";
import {
  createFakeForegroundService,
  createFakeKeepAwake,
  type FakeBackgroundTask,
  type FakeForegroundService,
} from "./fakeBackgroundExecution";
import { createFakeCallTones } from "./fakeCallTones";
import { createFakeGallery, type FakeGallery } from "./fakeGallery";
import { createFakeIncomingShares, type FakeIncomingShares } from "./fakeIncomingShares";
import { createFakeNotifications, type FakeNotifications } from "./fakeNotifications";
import { createFakePermissions, type FakePermissions } from "./fakePermissions";
import { createFakeSystemCalls, type FakeSystemCalls } from "./fakeSystemCalls";

/** The system services that neither a browser nor Node has, with the controls that drive them. */
export interface FakeAdapters extends Pick<ServicePlatform, "callTones" | "keepAwake"> {
  appState: Store<"foreground" | "background">;
  permissions: FakePermissions;
  gallery: FakeGallery;
  incomingShares: FakeIncomingShares;
  notifications: FakeNotifications;
  systemCalls: FakeSystemCalls;
  backgroundExecution: FakeForegroundService | FakeBackgroundTask;
}

export function createFakeAdapters(fileSystem: FileSystem): FakeAdapters {
  return {
    appState: createStore<"foreground" | "background">("foreground"),
    permissions: createFakePermissions("granted"),
    gallery: createFakeGallery(fileSystem),
    incomingShares: createFakeIncomingShares(),
    notifications: createFakeNotifications(),
    systemCalls: createFakeSystemCalls("unavailable"),
    callTones: createFakeCallTones(),
    backgroundExecution: createFakeForegroundService(),
    keepAwake: createFakeKeepAwake(),
  };
}
