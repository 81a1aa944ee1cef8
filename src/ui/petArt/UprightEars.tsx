import type { ReactNode } from "react";
import { G, Path } from "react-native-svg";

import { ART_COLORS } from "./petAppearance";
import { Mirrored } from "./primitives";

interface UprightEarsProps {
  /** The paths and `transform` describe the ear at positive x. */
  outerPath: string;
  innerPath: string;
  transform: string;
  color: string;
}

export function UprightEars({ outerPath, innerPath, transform, color }: UprightEarsProps): ReactNode {
  return (
    <Mirrored>
      <G transform={transform}>
        <Path d={outerPath} fill={color} />
        <Path d={innerPath} fill={ART_COLORS.blush} />
      </G>
    </Mirrored>
  );
}
