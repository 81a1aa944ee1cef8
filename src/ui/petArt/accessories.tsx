import type { ReactNode } from "react";
import { Circle, Ellipse, G, Path, Rect } from "react-native-svg";

import type { PetLifeStage, PetMood } from "../../protocol/petFrames";
import { EYE_OFFSET_X } from "./Eyes";
import { ART_COLORS } from "./petAppearance";
import { Heart, Line, Mirrored } from "./primitives";

const { gold, ink, white } = ART_COLORS;

/** A bib, a neckerchief, a lanyard or a scarf, relative to the centre of the head. */
export function Neckwear({ lifeStage, color }: { lifeStage: PetLifeStage; color: string }): ReactNode {
  switch (lifeStage) {
    case "baby":
      return (
        <>
          <Ellipse cy={25} rx={16} ry={15} fill={color} />
          <Ellipse cy={25} rx={16} ry={15} fill={white} fillOpacity={0.3} stroke={color} strokeWidth={2} />
          <Heart transform="translate(0 33) scale(0.7)" color={white} />
        </>
      );
    case "young":
      return (
        <>
          <Path d="M-19 19H19Q21 23 18 26L2.5 39Q0 41 -2.5 39L-18 26Q-21 23 -19 19Z" fill={color} />
          <Line d="M-7 29h0.01M7 29h0.01M0 33.5h0.01" color={white} width={2.6} />
        </>
      );
    case "adult":
      return (
        <>
          <Line d="M-16 21Q-10 30 0 34Q10 30 16 21" color={color} width={4} />
          <Circle cy={37} r={5.4} fill={gold} stroke={color} strokeWidth={1.6} />
        </>
      );
    case "elder":
      return (
        <>
          <Line d="M-20 21Q0 34 20 21" color={color} width={11} />
          <Rect x={6} y={27} width={11} height={19} rx={2.5} fill={color} />
          <Line d="M7.5 37H15.5M7.5 41H15.5" color={gold} width={1.6} />
        </>
      );
  }
}

export function Spectacles(): ReactNode {
  return (
    <>
      <Mirrored>
        <Circle
          cx={EYE_OFFSET_X}
          cy={0.5}
          r={8}
          fill={white}
          fillOpacity={0.3}
          stroke={ink}
          strokeWidth={1.3}
        />
      </Mirrored>
      <Line d="M-5 -0.5Q0 -3.5 5 -0.5" width={1.3} />
    </>
  );
}

export function ElderBrows({ isWorried }: { isWorried: boolean }): ReactNode {
  return (
    <Mirrored>
      <Path
        transform={isWorried ? "rotate(14 14 -11) translate(0 -1)" : undefined}
        d="M7 -11C6 -16 14 -17 18 -14C20 -12.5 22 -11 24 -10.5C20 -7.5 15 -10.5 11 -9.5Q7.5 -9 7 -11Z"
        fill={white}
        stroke="#b9b6cc"
        strokeWidth={0.8}
      />
    </Mirrored>
  );
}

/** In the coordinates of the whole portrait. */
export function EmptyBowl({ pawColor }: { pawColor: string }): ReactNode {
  return (
    <G transform="translate(50 86)">
      <Path d="M-17 0H17C17 8 11 13 0 13C-11 13 -17 8 -17 0Z" fill="#ff6f61" />
      <Ellipse rx={16.2} ry={4.2} fill="#cbc6e2" stroke="#ff9d8f" strokeWidth={1.8} />
      <Ellipse cy={1.1} rx={12} ry={2.2} fill={white} />
      <Mirrored>
        <Ellipse
          cx={17}
          cy={4}
          rx={5}
          ry={4.4}
          fill={pawColor}
          stroke={ink}
          strokeOpacity={0.15}
          strokeWidth={0.8}
        />
      </Mirrored>
    </G>
  );
}

/** Drawn beside the head, in the coordinates of the whole portrait. */
export function MoodSymbol({ mood, color }: { mood: PetMood; color: string }): ReactNode {
  switch (mood) {
    case "happy":
      return (
        <>
          <Heart transform="translate(89.5 36) rotate(16) scale(0.75)" color={white} />
          <Heart transform="translate(10.5 40) rotate(-18) scale(0.6)" color={white} />
        </>
      );
    case "sleepy":
      return <Line d="M13.5 24h6.5l-6.5 7.5h6.5M6.5 37h4l-4 4.6h4" color={color} />;
    case "hungry":
    case "calm":
      return null;
  }
}
