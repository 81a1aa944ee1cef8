import { createTestDirectory, secureStoreModule } from "./doubles/nativeModules";

import path from "node:path";

import { beforeEach, describe, expect, it, jest } from "@jest/globals";
import AsyncStorage from "@react-native-async-storage/async-storage";

import { createJsonFileStore } from "../../dev/peer/adapters/jsonFileStore";
import { createMemoryStore } from "../../dev/preview/adapters/memoryStore";
import { nativePreferenceStore, nativeSecureStore } from "../../src/native/nativeKeyValueStores";
import { DEVICE_SECRETS_KEY } from "../../src/storage/deviceSecrets";

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);

const createNodeStore = () => createJsonFileStore(path.join(createTestDirectory(), "store.json"));

beforeEach(async () => {
  secureStoreModule.items.clear();
  await AsyncStorage.clear();
});

describe.each([
  ["Node", createNodeStore],
  ["preview", () => createMemoryStore()],
  ["phone", () => nativeSecureStore],
])("SecureStore contract: %s", (_name, createSecureStore) => {
  it("reads null for an absent key", async () => {
    expect(await createSecureStore().read(DEVICE_SECRETS_KEY)).toBeNull();
  });

  it("reads the last written value", async () => {
    const store = createSecureStore();

    await store.write(DEVICE_SECRETS_KEY, "old");
    await store.write(DEVICE_SECRETS_KEY, "new 🙂");

    expect(await store.read(DEVICE_SECRETS_KEY)).toBe("new 🙂");
  });

  it("deletes only the given key", async () => {
    const store = createSecureStore();
    await store.write("a", "1");
    await store.write("b", "2");

    await store.delete("a");

    expect([await store.read("a"), await store.read("b")]).toEqual([null, "2"]);
  });

  it("succeeds in deleting an absent key", async () => {
    await expect(createSecureStore().delete("a")).resolves.toBeUndefined();
  });
});

describe.each([
  ["Node", createNodeStore],
  ["preview", () => createMemoryStore()],
  ["phone", () => nativePreferenceStore],
])("PreferenceStore contract: %s", (_name, createPreferenceStore) => {
  it("starts empty", async () => {
    expect(await createPreferenceStore().readAll()).toEqual({});
  });

  it("reads the last value of every key", async () => {
    const store = createPreferenceStore();

    await store.write("a", "old");
    await store.write("b", '"🙂"');
    await store.write("a", "new");

    expect(await store.readAll()).toEqual({ a: "new", b: '"🙂"' });
  });
});

describe("the phone's secure store", () => {
  it("writes items that are readable while locked and bound to the device", async () => {
    await nativeSecureStore.write("a", "1");

    expect(secureStoreModule.items.get("a")?.keychainAccessible).toBe("afterFirstUnlockThisDeviceOnly");
  });

  it("rejects instead of reading null when the keychain fails", async () => {
    secureStoreModule.getValueWithKeyAsync.mockRejectedValueOnce(
      new Error("User interaction is not allowed"),
    );

    await expect(nativeSecureStore.read("a")).rejects.toThrow("User interaction is not allowed");
  });
});
