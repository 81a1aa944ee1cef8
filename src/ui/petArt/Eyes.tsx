import type { ReactNode } from "react";
import { Circle, Ellipse, G, Path } from "react-native-svg";

import { ART_COLORS } from "./petAppearance";
import { Line } from "./primitives";

export type EyeShape = "round" | "bright" | "pleading" | "smiling" | "closed";

export const EYE_OFFSET_X = 13;

const { ink, white } = ART_COLORS;

const EYES: Record<EyeShape, ReactNode> = {
  round: (
    <>
      <Ellipse rx={3.9} ry={4.7} fill={ink} />
      <Circle cx={1.2} cy={-1.8} r={1.5} fill={white} />
    </>
  ),
  bright: (
    <>
      <Path d="M-4.2 3C-6.4 -8.2 6.4 -8.2 4.2 3Q3.8 4.5 2.6 4.1Q0 3.3 -2.6 4.1Q-3.8 4.5 -4.2 3Z" fill={ink} />
      <Circle cx={1.2} cy={-1.9} r={1.8} fill={white} />
      <Circle cx={-1.7} cy={1.2} r={0.8} fill={white} />
    </>
  ),
  pleading: (
    <>
      <Ellipse rx={4.9} ry={5.3} fill={ink} />
      <Circle cx={1.3} cy={-1.8} r={2.1} fill={white} />
      <Circle cx={-1.8} cy={2} r={1} fill={white} />
    </>
  ),
  smiling: <Line d="M-4.2 1.8Q0 -5 4.2 1.8" width={2.3} />,
  closed: <Line d="M-4.4 0.5Q0 5 4.4 0.5" width={2.1} />,
};

/** The eyes are translated and not mirrored, so that both highlights face the same light. */
export function Eyes({ shape, scale }: { shape: EyeShape; scale: number }): ReactNode {
  return [-EYE_OFFSET_X, EYE_OFFSET_X].map((x) => (
    <G key={x} transform={`translate(${x} 0.5) scale(${scale})`}>
      {EYES[shape]}
    </G>
  ));
}
