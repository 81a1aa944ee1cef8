import { getErrorCode } from "../common/logger";
import { createStore, type ReadableStore, type Store } from "../common/store";
import type { ServiceContext } from "../sessions/serviceContext";
import { createCallRepository, MAX_RECENT_CALLS_PER_PEER } from "./callRepository";
import { applyCallEvent } from "./callStateMachine";
import type { Call, CallRecord } from "./callTypes";

const CHECKPOINT_INTERVAL_MS = 10_000;

/** No method throws: a full disk must not keep a call from starting or ending. */
export interface CallHistory {
  getRecentCalls(peerId: string): ReadableStore<readonly CallRecord[]>;
  /** Until `addCall`, keeps `call` stored as cut off. That record remains if the process is killed. */
  trackOngoingCall(call: Call): void;
  addCall(finishedCall: CallRecord): void;
}

export function createCallHistory({ storage, platform }: ServiceContext): CallHistory {
  const repository = createCallRepository(storage);
  const storesByPeerId = new Map<string, Store<readonly CallRecord[]>>();
  let ongoingCallId: string | null = null;
  let checkpointTimer: ReturnType<typeof setInterval> | undefined;

  function saveCall(call: CallRecord): void {
    try {
      repository.saveCall(call);
    } catch (error) {
      platform.logger.warn(`Storing call ${call.id} failed: ${getErrorCode(error)}`);
    }
  }

  function saveCheckpoint(call: Call): void {
    saveCall(applyCallEvent(call, { type: "end", reason: "sessionLost" }, Date.now()));
  }

  function listFinishedCalls(peerId: string): readonly CallRecord[] {
    return repository.listCalls(peerId).filter(({ id }) => id !== ongoingCallId);
  }

  return {
    getRecentCalls(peerId) {
      const store = storesByPeerId.get(peerId) ?? createStore(listFinishedCalls(peerId));
      storesByPeerId.set(peerId, store);
      return store;
    },
    trackOngoingCall(call) {
      ongoingCallId = call.id;
      saveCheckpoint(call);
      clearInterval(checkpointTimer);
      checkpointTimer = setInterval(() => saveCheckpoint(call), CHECKPOINT_INTERVAL_MS);
    },
    addCall(finishedCall) {
      if (finishedCall.id === ongoingCallId) {
        ongoingCallId = null;
        clearInterval(checkpointTimer);
      }
      saveCall(finishedCall);
      const store = storesByPeerId.get(finishedCall.peerId);
      store?.set([finishedCall, ...store.get()].slice(0, MAX_RECENT_CALLS_PER_PEER));
    },
  };
}
