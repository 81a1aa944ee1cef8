import type { PreferenceStore, SecureStore } from "../../../src/platform/keyValueStores";

export function createMemoryStore(
  initialEntries: Record<string, string> = {},
): SecureStore & PreferenceStore {
  const entries = new Map(Object.entries(initialEntries));
  return {
    readAll: async () => Object.fromEntries(entries),
    read: async (key) => entries.get(key) ?? null,
    write: async (key, value) => void entries.set(key, value),
    delete: async (key) => void entries.delete(key),
  };
}
