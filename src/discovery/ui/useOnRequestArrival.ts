import { useEffect, useEffectEvent } from "react";

import { useServices } from "../../ui/useServices";

/** While `isActive`, calls `onArrival` when an incoming request is waiting. */
export function useOnRequestArrival(isActive: boolean, onArrival: () => void): void {
  const { sessions } = useServices();
  const handleArrival = useEffectEvent(onArrival);
  useEffect(() => {
    if (!isActive) return;
    return sessions.requests.subscribe((requests) => requests.length > 0 && handleArrival());
  }, [isActive, sessions]);
}
