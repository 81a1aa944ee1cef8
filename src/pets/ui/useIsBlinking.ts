import { useEffect, useState } from "react";

const BLINK_DURATION_MS = 140;
const MIN_BLINK_INTERVAL_MS = 2500;
/** A random share of this is added to each interval, so that two pets do not blink together. */
const BLINK_JITTER_MS = 2500;

export function useIsBlinking(isEnabled: boolean): boolean {
  const [isBlinking, setIsBlinking] = useState(false);
  useEffect(() => {
    if (!isEnabled) return;
    const delayMs = isBlinking ? BLINK_DURATION_MS : MIN_BLINK_INTERVAL_MS + Math.random() * BLINK_JITTER_MS;
    const timer = setTimeout(() => setIsBlinking(!isBlinking), delayMs);
    return () => clearTimeout(timer);
  }, [isEnabled, isBlinking]);
  return isEnabled && isBlinking;
}
