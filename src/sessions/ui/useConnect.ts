import { useCallback } from "react";

import { openSession, type SessionSegment } from "../../ui/navigation";
import { useServices } from "../../ui/useServices";
import type { ConnectTarget } from "../sessionTypes";

/** Returns a function that dials `target` and opens its Session screen. The connection sheets show the rest. */
export function useConnect(): (target: ConnectTarget, segment?: SessionSegment) => Promise<void> {
  const { sessions } = useServices();
  return useCallback(
    async (target, segment) => {
      const result = await sessions.connect(target);
      if (result.status === "connected") openSession(result.session.peerId, segment);
    },
    [sessions],
  );
}
