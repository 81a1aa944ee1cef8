import type { ZodType } from "zod";

import { createStore, type ReadableStore } from "../common/store";
import type { PreferenceStore } from "../platform/keyValueStores";

export interface Preference<Value> extends ReadableStore<Value> {
  /** Applies `value` at once. If it cannot be stored, restores the previous value and rejects. */
  set(value: Value): Promise<void>;
}

export interface Preferences {
  /** Call once for each `key`, in the service that owns the setting. */
  define<Value>(key: string, schema: ZodType<Value>, defaultValue: Value): Preference<Value>;
}

export async function loadPreferences(preferenceStore: PreferenceStore): Promise<Preferences> {
  const storedValues = await preferenceStore.readAll();
  return {
    define(key, schema, defaultValue) {
      const json = storedValues[key];
      const store = createStore(
        json === undefined ? defaultValue : schema.catch(defaultValue).parse(JSON.parse(json)),
      );
      return {
        get: store.get,
        subscribe: store.subscribe,
        async set(value) {
          const previousValue = store.get();
          store.set(value);
          try {
            await preferenceStore.write(key, JSON.stringify(value));
          } catch (error) {
            store.set(previousValue);
            throw error;
          }
        },
      };
    },
  };
}
