import { useEffect, useState } from "react";

/** Longer than a sheet's entrance and than the interval of a double tap. */
const TAP_GUARD_MS = 600;

/** Returns true for a moment after `contentKey` changes, while a tap may be meant for the previous content. */
export function useTapGuard(contentKey: string | null): boolean {
  const [settledKey, setSettledKey] = useState<string | null>(null);
  if (settledKey !== null && settledKey !== contentKey) setSettledKey(null);
  useEffect(() => {
    const timer = setTimeout(() => setSettledKey(contentKey), TAP_GUARD_MS);
    return () => clearTimeout(timer);
  }, [contentKey]);
  return settledKey !== contentKey;
}
