import { Ellipse, Path } from "react-native-svg";

import { Mouth } from "./Mouth";
import { ART_COLORS } from "./petAppearance";
import { Line } from "./primitives";
import { getEarTransform, type SpeciesParts } from "./speciesParts";
import { UprightEars } from "./UprightEars";

export const rabbitParts: SpeciesParts = {
  offsetY: 5,
  Head: ({ coat, marking, earScale, earDroop }) => (
    <>
      <UprightEars
        outerPath="M4 -14C0 -28 4 -48 13.5 -48C23 -48 23 -28 16 -12Z"
        innerPath="M8.5 -19C6.5 -28 8.5 -43 13 -43C17.5 -43 17 -28 13.5 -18Z"
        transform={getEarTransform(10, -15, earScale, earDroop * 48)}
        color={marking === "patch" ? coat.marking : coat.base}
      />
      <Path
        d="M0 -21C14 -21 23 -13 26 -1C33 15 19 24 0 24C-19 24 -33 15 -26 -1C-23 -13 -14 -21 0 -21Z"
        fill={coat.base}
      />
      {marking === "forehead" && (
        <Line d="M0 -15.5V-11M-5 -14.5V-13.5M5 -14.5V-13.5" color={coat.marking} width={3} />
      )}
      {marking === "patch" && (
        <Ellipse cx={13.5} cy={0} rx={8.5} ry={9.5} fill={coat.marking} opacity={0.8} />
      )}
      {marking === "blaze" && <Path d="M0 -19C4 -12 4 0 9 9H-9C-4 0 -4 -12 0 -19Z" fill={coat.highlight} />}
      <Ellipse cy={14} rx={11.5} ry={9} fill={coat.highlight} />
    </>
  ),
  Snout: ({ mouthShape }) => (
    <>
      {mouthShape === "smile" && (
        <Path
          d="M-2.8 14.2L0 12.5L2.8 14.2V17.4Q2.8 18.8 1.4 18.8H-1.4Q-2.8 18.8 -2.8 17.4Z"
          fill={ART_COLORS.white}
          stroke={ART_COLORS.ink}
          strokeWidth={0.8}
        />
      )}
      <Mouth shape={mouthShape} y={9.5} />
      <Ellipse cy={7.8} rx={3.1} ry={2.3} fill={ART_COLORS.tongue} />
    </>
  ),
};
