import type { Subscribe } from "../common/emitter";
import { getErrorCode, type Logger } from "../common/logger";
import type { ReadableStore } from "../common/store";

/** A listener that throws is logged, and interrupts neither the emitting code nor the other listeners. */
export function isolateListeners<Event>(subscribe: Subscribe<Event>, logger: Logger): Subscribe<Event> {
  return (listener) =>
    subscribe((event) => {
      try {
        listener(event);
      } catch (error) {
        logger.warn(`A session listener failed: ${getErrorCode(error)}`);
      }
    });
}

export function isolateStoreListeners<Value>(
  store: ReadableStore<Value>,
  logger: Logger,
): ReadableStore<Value> {
  return { get: store.get, subscribe: isolateListeners(store.subscribe, logger) };
}
