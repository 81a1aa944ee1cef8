import { useSyncExternalStore } from "react";

import type { ReadableStore } from "../common/store";

export function useStore<Value>(store: ReadableStore<Value>): Value {
  return useSyncExternalStore(store.subscribe, store.get);
}

/** Re-renders only when the selection changes, so `select` must return a primitive or a stored object. */
export function useStoreSelector<Value, Selection>(
  store: ReadableStore<Value>,
  select: (value: Value) => Selection,
): Selection {
  return useSyncExternalStore(store.subscribe, () => select(store.get()));
}
