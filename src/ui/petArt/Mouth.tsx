import type { ReactNode } from "react";
import { Ellipse, G, Path } from "react-native-svg";

import { ART_COLORS } from "./petAppearance";
import { Drool, Line } from "./primitives";
import type { MouthShape } from "./speciesParts";

const MOUTHS: Record<MouthShape, ReactNode> = {
  smile: <Line d="M0 0V1.8M-6 2.4C-5 5.8 -0.6 5.6 0 1.8C0.6 5.6 5 5.8 6 2.4" width={1.6} />,
  open: (
    <>
      <Path d="M-5.2 4Q-2 5 0 2.2Q2 5 5.2 4C5.2 13.5 -5.2 13.5 -5.2 4Z" fill={ART_COLORS.ink} />
      <Path d="M-3.6 9C-2.5 6 2.5 6 3.6 9C2 11.9 -2 11.9 -3.6 9Z" fill={ART_COLORS.tongue} />
      <Line d="M0 0V1.6M-7 1.6C-5.5 5.2 -1 5 0 1.6C1 5 5.5 5.2 7 1.6" width={1.6} />
    </>
  ),
  frown: (
    <>
      <Drool transform="translate(4.2 5.5)" />
      <Line d="M0 0V3.2M-4.4 6Q0 0.8 4.4 6" width={1.6} />
    </>
  ),
  small: (
    <>
      <Line d="M0 0V2.5" width={1.6} />
      <Ellipse cy={5} rx={2.2} ry={2.6} fill={ART_COLORS.ink} />
    </>
  ),
};

/** A mammal's mouth. `y` is the lower edge of the nose. */
export function Mouth({ shape, y }: { shape: MouthShape; y: number }): ReactNode {
  return <G transform={`translate(0 ${y})`}>{MOUTHS[shape]}</G>;
}
