import { createEmitter, type Subscribe } from "./emitter";

/** An immutable snapshot that a service replaces and a screen reads with `useStore`. */
export interface ReadableStore<Value> {
  get(): Value;
  subscribe: Subscribe<Value>;
}

export interface Store<Value> extends ReadableStore<Value> {
  set(value: Value): void;
}

export function createStore<Value>(initialValue: Value): Store<Value> {
  const changes = createEmitter();
  let currentValue = initialValue;
  return {
    get: () => currentValue,
    // A listener may call set, so each one reads the value when its turn comes.
    subscribe: (listener) => changes.subscribe(() => listener(currentValue)),
    set(value) {
      if (Object.is(value, currentValue)) return;
      currentValue = value;
      changes.emit();
    },
  };
}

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
