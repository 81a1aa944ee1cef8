import type { ReactNode } from "react";
import { Ellipse, Path } from "react-native-svg";

import { ART_COLORS } from "./petAppearance";
import { Drool, Mirrored } from "./primitives";
import { getEarTransform, type MouthShape, type SpeciesParts } from "./speciesParts";

const CLOSED_BEAK = (
  <Path d="M-5.5 9H5.5C4.5 13 2 15.5 0 16C-2 15.5 -4.5 13 -5.5 9Z" fill={ART_COLORS.beakShade} />
);

const LOWER_BEAKS: Record<MouthShape, ReactNode> = {
  smile: CLOSED_BEAK,
  small: CLOSED_BEAK,
  open: (
    <>
      <Path d="M-7 8H7C7 15 3.5 20 0 20.5C-3.5 20 -7 15 -7 8Z" fill={ART_COLORS.beakShade} />
      <Path d="M-5.2 8H5.2C5 14 2.5 17.6 0 18C-2.5 17.6 -5 14 -5.2 8Z" fill={ART_COLORS.ink} />
      <Ellipse cy={15.8} rx={2.6} ry={2.1} fill={ART_COLORS.tongue} />
    </>
  ),
  frown: (
    <>
      {CLOSED_BEAK}
      <Drool transform="translate(4.5 12.5)" />
    </>
  ),
};

export const birdParts: SpeciesParts = {
  offsetY: 1,
  Head: ({ coat, marking, earScale, earDroop }) => (
    <>
      <Path
        transform={getEarTransform(0, -23, earScale, earDroop * 26)}
        d="M-3 -21C-10 -24 -15 -30 -12.5 -33.5C-10 -36 -6 -33 -3.5 -29C-5 -36 -3 -42 1 -42C5.5 -42 6 -35 4 -29C7 -33 11.5 -35 13.5 -32C15 -28 9 -23 3 -21Z"
        fill={coat.marking}
      />
      <Path
        d="M0 -26C17 -26 28 -13 29 3C30 18 17 26 0 26C-17 26 -30 18 -29 3C-28 -13 -17 -26 0 -26Z"
        fill={coat.base}
      />
      {marking === "forehead" && (
        <Path
          d="M0 -26C9 -26 16 -22.5 21 -17C14 -18 5 -16 0 -9C-5 -16 -14 -18 -21 -17C-16 -22.5 -9 -26 0 -26Z"
          fill={coat.marking}
        />
      )}
      {marking === "patch" && (
        <Mirrored>
          <Path d="M0 6C10 9 20 3 29 3C30 18 17 26 0 26H-1V6Z" fill={coat.highlight} />
        </Mirrored>
      )}
      {marking === "blaze" && (
        <Path
          d="M0 -3C5 -15 24 -13 24 5C24 19 13 26 0 26C-13 26 -24 19 -24 5C-24 -13 -5 -15 0 -3Z"
          fill={coat.highlight}
        />
      )}
    </>
  ),
  Snout: ({ mouthShape }) => (
    <>
      {LOWER_BEAKS[mouthShape]}
      <Path
        d="M0 3C3.5 3 6.5 5.5 7.6 8Q8 9.2 6.6 9.8L1.2 12.4Q0 13 -1.2 12.4L-6.6 9.8Q-8 9.2 -7.6 8C-6.5 5.5 -3.5 3 0 3Z"
        fill={ART_COLORS.beak}
      />
    </>
  ),
};
