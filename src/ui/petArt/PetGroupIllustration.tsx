import type { ReactNode } from "react";
import Svg, { Circle, Ellipse, G, Path, Rect } from "react-native-svg";

import { useTheme } from "../useTheme";
import { ART_COLORS, getPetAppearance } from "./petAppearance";
import { PetFigure } from "./PetFigure";
import { Line, Mirrored } from "./primitives";

const VIEW_BOX = { width: 280, height: 170 };
const STRAP_Y = 152;
const STRAP_COLOR = "#4f43b8";

/** Back to front. Each body ends behind the strap. */
const GROUP = [
  { species: "dog", mood: "happy", lifeStage: "adult", seed: "00020101", x: 178, scale: 1.14 },
  { species: "cat", mood: "calm", lifeStage: "adult", seed: "00000000", x: 102, scale: 1.1 },
  { species: "rabbit", mood: "calm", lifeStage: "young", seed: "00050000", x: 47, scale: 0.86 },
  { species: "bird", mood: "happy", lifeStage: "baby", seed: "00020200", x: 230, scale: 0.84 },
] as const;

/** The four pets behind a lanyard strap, under a Wi-Fi signal. The height is 0.61 × `width`. */
export function PetGroupIllustration({ width = 240 }: { width?: number }): ReactNode {
  const { accent } = useTheme().tones;
  const height = (width * VIEW_BOX.height) / VIEW_BOX.width;
  return (
    <Svg aria-hidden width={width} height={height} viewBox={`0 0 ${VIEW_BOX.width} ${VIEW_BOX.height}`}>
      <Path d="M8 160V132A132 132 0 0 1 272 132V160Z" fill={accent.solid} />
      <Line d="M123 26Q140 12 157 26M130 34Q140 26 150 34" color={ART_COLORS.white} width={4.5} />
      <Circle cx={140} cy={41.5} r={3.3} fill={ART_COLORS.white} />
      {GROUP.map(({ seed, x, scale, ...figure }) => (
        <G key={figure.species} transform={`translate(${x} ${STRAP_Y}) scale(${scale}) translate(-50 -95)`}>
          <PetFigure {...figure} appearance={getPetAppearance(seed)} />
        </G>
      ))}
      <Rect y={STRAP_Y} width={VIEW_BOX.width} height={18} rx={9} fill={STRAP_COLOR} />
      <Path
        d="M12 163H268"
        stroke={accent.solid}
        strokeWidth={1.5}
        strokeLinecap="round"
        strokeDasharray="5 6"
      />
      {GROUP.filter(({ species }) => species !== "bird").map(({ species, seed, x, scale }) => (
        <G key={species} transform={`translate(${x} ${STRAP_Y}) scale(${scale})`}>
          <Mirrored>
            <Ellipse cx={17} rx={7} ry={5.5} fill={getPetAppearance(seed).fur.base} />
          </Mirrored>
        </G>
      ))}
    </Svg>
  );
}
