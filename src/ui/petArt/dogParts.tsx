import { Ellipse, Path } from "react-native-svg";

import { Mouth } from "./Mouth";
import { ART_COLORS } from "./petAppearance";
import { Mirrored } from "./primitives";
import { getEarTransform, type SpeciesParts } from "./speciesParts";

export const dogParts: SpeciesParts = {
  offsetY: -2,
  Head: ({ coat, marking, earScale, earDroop }) => (
    <>
      <Path
        d="M0 -26C17 -26 27 -16 28 0C30 17 18 26 0 26C-18 26 -30 17 -28 0C-27 -16 -17 -26 0 -26Z"
        fill={coat.base}
      />
      {marking === "forehead" && (
        <Mirrored>
          <Ellipse cx={11} cy={-11.5} rx={3.6} ry={2.5} fill={coat.marking} />
        </Mirrored>
      )}
      {marking === "patch" && (
        <Ellipse cx={13.5} cy={-1} rx={9.5} ry={10.5} fill={coat.marking} opacity={0.8} />
      )}
      {marking === "blaze" && (
        <Path d="M-5 -25.7Q0 -26.3 5 -25.7C2 -14 3 -2 9 7H-9C-3 -2 -2 -14 -5 -25.7Z" fill={coat.highlight} />
      )}
      <Path
        d="M0 2C9 2 15 9 15 16C15 23 8 26 0 26C-8 26 -15 23 -15 16C-15 9 -9 2 0 2Z"
        fill={coat.highlight}
      />
      <Mirrored>
        <Path
          transform={getEarTransform(19, -21, earScale, earDroop * 10 - 5)}
          d="M14 -24C22 -29 32 -24 36 -13C40 -3 41 9 34 12C28 14 24.5 7 24 -1C23.5 -10 20 -18 14 -24Z"
          fill={coat.marking}
        />
      </Mirrored>
    </>
  ),
  Snout: ({ mouthShape }) => (
    <>
      <Mouth shape={mouthShape} y={12.5} />
      <Path
        d="M0 5.5C4 5.5 5.8 6.6 5.8 8.4C5.8 11 2.5 13 0 13C-2.5 13 -5.8 11 -5.8 8.4C-5.8 6.6 -4 5.5 0 5.5Z"
        fill={ART_COLORS.ink}
      />
      <Ellipse cx={-1.6} cy={7.6} rx={1.8} ry={0.8} fill={ART_COLORS.white} opacity={0.6} />
    </>
  ),
};
