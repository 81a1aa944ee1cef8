import type { ReactNode } from "react";

import type { Coat, Marking } from "./petAppearance";

export type MouthShape = "smile" | "open" | "frown" | "small";

interface HeadProps {
  coat: Coat;
  marking: Marking;
  earScale: number;
  /** From 0 (upright) to 1 (fully lowered). */
  earDroop: number;
}

/** Parts are drawn around the centre of the head, which is about 60 wide and 50 high. */
export interface SpeciesParts {
  /** Everything behind the eyes. */
  Head(props: HeadProps): ReactNode;
  /** The nose and the mouth, or the beak. */
  Snout(props: { mouthShape: MouthShape }): ReactNode;
  /** Moves the whole figure down, to leave room for tall ears. */
  offsetY: number;
}

/** Scales and rotates an ear about the point at which it joins the head. */
export function getEarTransform(pivotX: number, pivotY: number, scale: number, degrees: number): string {
  return `translate(${pivotX} ${pivotY}) rotate(${degrees}) scale(${scale}) translate(${-pivotX} ${-pivotY})`;
}
