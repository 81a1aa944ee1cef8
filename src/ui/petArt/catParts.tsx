import { Ellipse, Path } from "react-native-svg";

import { Mouth } from "./Mouth";
import { ART_COLORS } from "./petAppearance";
import { Line } from "./primitives";
import { getEarTransform, type SpeciesParts } from "./speciesParts";
import { UprightEars } from "./UprightEars";

export const catParts: SpeciesParts = {
  offsetY: 1,
  Head: ({ coat, marking, earScale, earDroop }) => (
    <>
      <UprightEars
        outerPath="M5 -18C10 -27 18 -34 25 -36.5Q29 -37.5 29.5 -33C31 -23 29 -12 25 -4Z"
        innerPath="M13 -19C16 -24 20 -28 24.5 -30.5C26 -24 25.5 -17 23 -11Z"
        transform={getEarTransform(17, -15, earScale, earDroop * 24)}
        color={marking === "forehead" ? coat.base : coat.marking}
      />
      <Path
        d="M0 -23C18 -23 30 -12 31 3C32 17 18 25 0 25C-18 25 -32 17 -31 3C-30 -12 -18 -23 0 -23Z"
        fill={coat.base}
      />
      {marking === "forehead" && (
        <Line d="M0 -21.2V-13M-7 -20.6L-6 -15M7 -20.6L6 -15" color={coat.marking} width={3.4} />
      )}
      {marking === "patch" && (
        <Path d="M3 -22.9C19 -22 30 -11.5 31 3C24 10 10 10 6 2C2 -5 1 -15 3 -22.9Z" fill={coat.marking} />
      )}
      {marking === "blaze" ? (
        <Path
          d="M0 -13C3 -5 5 6 15 9C21 11 24 14 23.5 18.5C18 22.7 9.5 25 0 25C-9.5 25 -18 22.7 -23.5 18.5C-24 14 -21 11 -15 9C-5 6 -3 -5 0 -13Z"
          fill={coat.highlight}
        />
      ) : (
        <Ellipse cy={14} rx={11.5} ry={9} fill={coat.highlight} />
      )}
      <Line d="M26 8L37 6M26 12.5L36 14.5M-26 8L-37 6M-26 12.5L-36 14.5" width={1.1} />
    </>
  ),
  Snout: ({ mouthShape }) => (
    <>
      <Mouth shape={mouthShape} y={10} />
      <Path
        d="M-2.4 6.2H2.4Q4.4 6.6 3 8.4L1 10.4Q0 11.2 -1 10.4L-3 8.4Q-4.4 6.6 -2.4 6.2Z"
        fill={ART_COLORS.tongue}
      />
    </>
  ),
};
