import type { ReadableStore } from "../../common/store";

const PUBLISH_INTERVAL_MS = 250;

function isShallowEqual(first: object | null, second: object | null): boolean {
  if (first === second) return true;
  if (!first || !second) return false;
  if (Array.isArray(first) && Array.isArray(second)) {
    return first.length === second.length && first.every((item, index) => item === second[index]);
  }
  const entries = Object.entries(first);
  return (
    entries.length === Object.keys(second).length &&
    entries.every(([key, value]) => Object.is(value, Reflect.get(second, key)))
  );
}

/** Stores that compute their value from mutable state. Only those with a subscriber cost anything. */
export class DerivedStores {
  private readonly subscriptions = new Set<() => void>();
  private readonly onTick: () => boolean;
  private timer: ReturnType<typeof setTimeout> | null = null;
  private hasChanges = false;
  private isDisposed = false;

  /** `onTick` runs before each publication, and returns true if it needs another without a change. */
  constructor(onTick: () => boolean) {
    this.onTick = onTick;
  }

  /** The value keeps its identity while its fields are unchanged. */
  createStore<Value extends object | null>(computeValue: () => Value): ReadableStore<Value> {
    let snapshot: { value: Value } | undefined;
    const get = (): Value => {
      const value = computeValue();
      if (!snapshot || !isShallowEqual(snapshot.value, value)) snapshot = { value };
      return snapshot.value;
    };
    return {
      get,
      subscribe: (listener) => {
        let publishedValue = get();
        const publish = (): void => {
          const value = get();
          if (value === publishedValue) return;
          publishedValue = value;
          listener(value);
        };
        this.subscriptions.add(publish);
        return () => this.subscriptions.delete(publish);
      },
    };
  }

  /** Returns a function that creates one store for each key, on first use. */
  createFamily<Value extends object | null>(
    computeValue: (key: string) => Value,
  ): (key: string) => ReadableStore<Value> {
    const stores = new Map<string, ReadableStore<Value>>();
    return (key) => {
      const store = stores.get(key) ?? this.createStore(() => computeValue(key));
      stores.set(key, store);
      return store;
    };
  }

  /** The first change is published at once, and later ones at the next interval. */
  markChanged(): void {
    this.hasChanges = true;
    if (this.timer || this.isDisposed) return;
    this.startTimer();
    queueMicrotask(() => this.publish());
  }

  dispose(): void {
    this.isDisposed = true;
    if (this.timer) clearTimeout(this.timer);
  }

  private startTimer(): void {
    this.timer = setTimeout(() => {
      this.timer = null;
      if (!this.hasChanges) return;
      this.startTimer();
      this.publish();
    }, PUBLISH_INTERVAL_MS);
  }

  private publish(): void {
    if (this.isDisposed) return;
    this.hasChanges = this.onTick();
    for (const publishStore of [...this.subscriptions]) publishStore();
  }
}
