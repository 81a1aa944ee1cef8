import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg from "react-native-svg";

import { RADII } from "../theme";
import { MoodSymbol } from "./accessories";
import { getPetAppearance } from "./petAppearance";
import { PetFigure, type PetFigureProps } from "./PetFigure";

export interface PetPortraitProps extends Omit<PetFigureProps, "appearance"> {
  /** Hexadecimal, usually a fingerprint. Selects the background colour, the coat and the markings. */
  seed: string;
  size: number;
  shape?: "circle" | "square";
}

/** Decorative: the text or the control beside it carries the accessibility label. */
export const PetPortrait = memo(function PetPortrait({
  seed,
  size,
  shape = "circle",
  ...figure
}: PetPortraitProps): ReactNode {
  const appearance = getPetAppearance(seed);
  return (
    <View
      aria-hidden
      style={[
        shape === "circle" && styles.circle,
        { width: size, height: size, backgroundColor: appearance.background },
      ]}
    >
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <PetFigure {...figure} appearance={appearance} />
        <MoodSymbol mood={figure.mood} color={appearance.accent} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({ circle: { borderRadius: RADII.pill, overflow: "hidden" } });
