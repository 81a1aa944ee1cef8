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
  const changes = createEmitter<Value>();
  let currentValue = initialValue;
  return {
    get: () => currentValue,
    subscribe: changes.subscribe,
    set(value) {
      if (Object.is(value, currentValue)) return;
      currentValue = value;
      changes.emit(value);
    },
  };
}
