import type { ReactNode } from "react";
import { G, Path } from "react-native-svg";

import { ART_COLORS } from "./petAppearance";

/** Draws `children` and their reflection across x = 0. */
export function Mirrored({ children }: { children: ReactNode }): ReactNode {
  return (
    <>
      {children}
      <G transform="scale(-1 1)">{children}</G>
    </>
  );
}

interface LineProps {
  d: string;
  color?: string;
  width?: number;
}

export function Line({ d, color = ART_COLORS.ink, width = 1.8 }: LineProps): ReactNode {
  return (
    <Path d={d} fill="none" stroke={color} strokeWidth={width} strokeLinecap="round" strokeLinejoin="round" />
  );
}

export function Heart({ transform, color }: { transform: string; color: string }): ReactNode {
  return <Path transform={transform} d="M0 5C-9 -1 -4 -8 0 -3.2C4 -8 9 -1 0 5Z" fill={color} />;
}

export function Drool({ transform }: { transform: string }): ReactNode {
  return (
    <Path transform={transform} d="M0 0C1 1.6 2 2.8 2 4A2 2 0 0 1 -2 4C-2 2.8 -1 1.6 0 0Z" fill="#7ccdfb" />
  );
}
