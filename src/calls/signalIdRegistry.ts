import type { Session } from "../sessions/sessionTypes";

const MAX_SIGNAL_IDS_PER_SESSION = 256;

/** The ids of each session's latest calls, so that a repeated invite cannot ring again. */
export interface SignalIdRegistry {
  /** Returns false if `signalId` has been used in `session`. */
  register(session: Session, signalId: string): boolean;
}

export function createSignalIdRegistry(): SignalIdRegistry {
  const idsBySession = new WeakMap<Session, readonly string[]>();
  return {
    register(session, signalId) {
      const ids = idsBySession.get(session) ?? [];
      if (ids.includes(signalId)) return false;
      idsBySession.set(session, [...ids, signalId].slice(-MAX_SIGNAL_IDS_PER_SESSION));
      return true;
    },
  };
}
