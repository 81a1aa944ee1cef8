import { utf8ToBytes } from "@noble/hashes/utils.js";
import type { ZodType } from "zod";

import { decodeJson } from "../common/json";
import { createStore, type ReadableStore } from "../common/store";
import type { PreferenceStore } from "../platform/keyValueStores";

export interface Preference<Value> extends ReadableStore<Value> {
  /** Applies `value` at once. If it cannot be stored, restores the stored value and rejects. */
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
      let storedValue = schema.catch(defaultValue).parse(decodeJson(utf8ToBytes(storedValues[key] ?? "")));
      let writeCount = 0;
      const store = createStore(storedValue);
      return {
        get: store.get,
        subscribe: store.subscribe,
        async set(value) {
          const writeNumber = ++writeCount;
          store.set(value);
          try {
            await preferenceStore.write(key, JSON.stringify(value));
            storedValue = value;
          } catch (error) {
            if (writeNumber === writeCount) store.set(storedValue);
            throw error;
          }
        },
      };
    },
  };
}
