import type { Store } from "../common/store";

/** Publishes a copy of the map with one entry changed. An undefined `value` removes the entry. */
export function setMapEntry<Value>(
  store: Store<ReadonlyMap<string, Value>>,
  key: string,
  value: Value | undefined,
): void {
  if (store.get().get(key) === value) return;
  const entries = new Map(store.get());
  if (value === undefined) entries.delete(key);
  else entries.set(key, value);
  store.set(entries);
}
