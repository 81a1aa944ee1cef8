import { getErrorMessage } from "../common/logger";
import { createStore, type ReadableStore, type Store } from "../common/store";
import type { ServiceContext } from "../sessions/serviceContext";
import { createCallRepository, MAX_RECENT_CALLS_PER_PEER } from "./callRepository";
import type { CallRecord } from "./callTypes";

export interface CallHistory {
  getRecentCalls(peerId: string): ReadableStore<readonly CallRecord[]>;
  /** Never throws: a full disk must not keep a call from ending. */
  addCall(call: CallRecord): void;
}

export function createCallHistory({ storage, platform }: ServiceContext): CallHistory {
  const repository = createCallRepository(storage);
  const storesByPeerId = new Map<string, Store<readonly CallRecord[]>>();

  return {
    getRecentCalls(peerId) {
      const store =
        storesByPeerId.get(peerId) ?? createStore<readonly CallRecord[]>(repository.listCalls(peerId));
      storesByPeerId.set(peerId, store);
      return store;
    },
    addCall(call) {
      try {
        repository.addCall(call);
      } catch (error) {
        platform.logger.warn(`Storing call ${call.id} failed: ${getErrorMessage(error)}`);
      }
      const store = storesByPeerId.get(call.peerId);
      store?.set([call, ...store.get()].slice(0, MAX_RECENT_CALLS_PER_PEER));
    },
  };
}
