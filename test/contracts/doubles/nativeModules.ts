// Import this file before any adapter: the libraries look their native modules up when they load.
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { afterEach, expect, jest } from "@jest/globals";
import { NativeModules, Platform } from "react-native";

import { fileSystemModule, hashFile } from "./fileSystemModule";
import { sqliteModule } from "./sqliteModule";
import { tcpSocketModule } from "./tcpSocketModule";

export const PHONE_SYSTEMS = ["ios", "android"] as const;

export const fileStorageModule = {
  excludeFromBackup: jest.fn(),
  hashFile: async (uri: string) => hashFile(uri),
  listDocuments: jest.fn(),
  getDirectoryName: jest.fn(),
  persistReadAccess: jest.fn(),
};

export const quickBase64Module = {
  base64FromArrayBuffer: (buffer: ArrayBuffer) => Buffer.from(buffer).toString("base64"),
  base64ToArrayBuffer: jest.fn((base64: string) => new Uint8Array(Buffer.from(base64, "base64")).buffer),
};

const secureItems = new Map<string, { value: string; keychainAccessible?: string }>();

export const secureStoreModule = {
  items: secureItems,
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "afterFirstUnlockThisDeviceOnly",
  getValueWithKeyAsync: jest.fn(async (key: string) => secureItems.get(key)?.value ?? null),
  setValueWithKeyAsync: async (value: string, key: string, options: object) =>
    secureItems.set(key, { value, ...options }),
  deleteValueWithKeyAsync: async (key: string) => secureItems.delete(key),
};

const EXPO_MODULES = {
  ExpoSecureStore: secureStoreModule,
  FileSystem: fileSystemModule,
  FileStorage: fileStorageModule,
  ExpoSQLite: sqliteModule,
};

const expoModulesCore = jest.requireMock("expo-modules-core");
const { requireNativeModule } = expoModulesCore;
expoModulesCore.requireNativeModule = (name) => EXPO_MODULES[name] ?? requireNativeModule(name);
Object.assign(NativeModules, { TcpSockets: tcpSocketModule, QuickBase64: quickBase64Module });

const temporaryDirectories: string[] = [];

/** Returns a new directory that is deleted after the current test. Its name needs escaping in a URI. */
export function createTestDirectory() {
  const directory = mkdtempSync(path.join(tmpdir(), "lanyard test-"));
  temporaryDirectories.push(directory);
  return directory;
}

/** Makes the doubles behave as `system` does, in a new app container. */
export function simulatePhone(system: (typeof PHONE_SYSTEMS)[number]) {
  jest.replaceProperty(Platform, "OS", system);
  fileSystemModule.setContainerDirectory(createTestDirectory());
}

afterEach(() => {
  jest.clearAllMocks();
  for (const directory of temporaryDirectories.splice(0)) rmSync(directory, { recursive: true });
  expect([...tcpSocketModule.crashes.splice(0), ...fileSystemModule.crashes.splice(0)]).toEqual([]);
});
