import AsyncStorage from "@react-native-async-storage/async-storage";
import * as ExpoSecureStore from "expo-secure-store";

import type { PreferenceStore, SecureStore } from "../platform/keyValueStores";

// Readable while the screen is locked, and never restored to another device.
const SECURE_STORE_OPTIONS = { keychainAccessible: ExpoSecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const nativeSecureStore: SecureStore = {
  read: (key) => ExpoSecureStore.getItemAsync(key, SECURE_STORE_OPTIONS),
  write: (key, value) => ExpoSecureStore.setItemAsync(key, value, SECURE_STORE_OPTIONS),
  delete: (key) => ExpoSecureStore.deleteItemAsync(key, SECURE_STORE_OPTIONS),
};

export const nativePreferenceStore: PreferenceStore = {
  async readAll() {
    const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    return Object.fromEntries(entries.filter((entry): entry is [string, string] => entry[1] !== null));
  },
  write: (key, value) => AsyncStorage.setItem(key, value),
};
