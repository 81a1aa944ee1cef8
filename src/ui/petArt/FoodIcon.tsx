import type { ReactNode } from "react";
import Svg, { Circle, G, Path } from "react-native-svg";

import type { PetFood } from "../../protocol/petFrames";
import { ART_COLORS } from "./petAppearance";
import { Line } from "./primitives";

const SEED_TRANSFORMS = [
  "translate(14 14) rotate(-28) scale(0.82)",
  "translate(35 17) rotate(42) scale(0.86)",
  "translate(22 36) rotate(-105) scale(0.92)",
];

const FOODS: Record<PetFood, ReactNode> = {
  fish: (
    <G transform="rotate(-14 24 24)">
      <Path
        d="M31 24L42 14.5Q45.5 13 44.5 17Q42 24 44.5 31Q45.5 35 42 33.5ZM16 15Q22 5 29 10L27 18Z"
        fill="#3b86dd"
      />
      <Path d="M3 24C8 9 28 9 37 24C28 39 8 39 3 24Z" fill="#5db9f6" />
      <Path d="M4 26.5Q20 31 35.5 26.3C26 38 10 38 4 26.5Z" fill="#bfe5ff" />
      <Line d="M17 18.5Q20 23 17 27.5M24 20.5Q25.5 23 24 25.5" color="#3b86dd" />
      <Circle cx={11} cy={22} r={2} fill={ART_COLORS.ink} />
    </G>
  ),
  meat: (
    <G transform="rotate(45 24 24)">
      <Path d="M21 28H27V39A4.2 4.2 0 1 1 24 45.5A4.2 4.2 0 1 1 21 39Z" fill="#f0d9b8" />
      <Path
        d="M24 1C33 1 37.5 8 37 15C36.5 23 31 27 29 32Q24 34.5 19 32C17 27 11.5 23 11 15C10.5 8 15 1 24 1Z"
        fill="#d9733f"
      />
      <Path
        d="M33 4.5C36 7.5 37.3 11 37 15C36.5 23 31 27 29 32Q26.5 33.3 24 33.3C26 25 36 18 33 4.5Z"
        fill="#b8552d"
      />
      <Line d="M16 15Q16 8.5 21.5 6.5" color="#f7ae7c" width={2.6} />
    </G>
  ),
  carrot: (
    <G transform="rotate(40 24 24)">
      <Line d="M24 13V1M23 13L17 4M25 13L31 4" color="#45b86f" width={5} />
      <Path
        d="M24 12C30 12 33 15 32.5 20C32 29 28.5 41 26 47Q24 50 22 47C19.5 41 16 29 15.5 20C15 15 18 12 24 12Z"
        fill="#ff9433"
      />
      <Line d="M17 22H22M25.5 29H30M20 36H23.5" color="#d9671c" />
    </G>
  ),
  seed: SEED_TRANSFORMS.map((transform) => (
    <G key={transform} transform={transform}>
      <Path
        d="M0 -13C4 -9 7.5 -2 7.5 4C7.5 14 -7.5 14 -7.5 4C-7.5 -2 -4 -9 0 -13Z"
        fill="#6f6686"
        stroke="#d9b787"
        strokeWidth={1.8}
        strokeLinejoin="round"
      />
      <Line d="M-1.5 -6Q-4.5 2 -2.6 7.5M1.5 -6Q4.5 2 2.6 7.5" color="#fff2d9" width={1.5} />
    </G>
  )),
};

export function FoodIcon({ food, size }: { food: PetFood; size: number }): ReactNode {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 48 48">
      {FOODS[food]}
    </Svg>
  );
}
