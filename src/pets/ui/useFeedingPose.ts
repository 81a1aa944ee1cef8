import { useEffect, useState } from "react";

import type { PetPose } from "../../ui/petArt/PetFigure";

export const FOOD_FLIGHT_MS = 600;
const CHEW_MS = 220;

const FEEDING_FRAMES: readonly { pose: PetPose; durationMs: number }[] = [
  { pose: "bite", durationMs: FOOD_FLIGHT_MS },
  { pose: "chew", durationMs: CHEW_MS },
  { pose: "blink", durationMs: CHEW_MS },
  { pose: "chew", durationMs: CHEW_MS },
  { pose: "blink", durationMs: 3 * CHEW_MS },
];

/** Plays the frames once after mounting if `isFeeding`, and returns null afterwards. */
export function useFeedingPose(isFeeding: boolean): PetPose | null {
  const [frameIndex, setFrameIndex] = useState(0);
  const frame = isFeeding ? FEEDING_FRAMES[frameIndex] : undefined;
  useEffect(() => {
    if (!frame) return;
    const timer = setTimeout(() => setFrameIndex((index) => index + 1), frame.durationMs);
    return () => clearTimeout(timer);
  }, [frame]);
  return frame?.pose ?? null;
}
