import { useEffect, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";

import type { Pet, PetFood } from "../../protocol/petFrames";
import { FoodIcon } from "../../ui/petArt/FoodIcon";
import { PetPortrait } from "../../ui/petArt/PetPortrait";
import { FOOD_FLIGHT_MS, useFeedingPose } from "./useFeedingPose";
import { useIsBlinking } from "./useIsBlinking";

interface AnimatedPetProps {
  pet: Pet;
  seed: string;
  size: number;
  /** Plays the feeding animation on mount. Change the `key` to play it again. */
  isFeeding: boolean;
}

export function AnimatedPet({ pet, seed, size, isFeeding }: AnimatedPetProps): ReactNode {
  const isMotionAllowed = !useReducedMotion();
  const feedingPose = useFeedingPose(isMotionAllowed && isFeeding);
  const isBlinking = useIsBlinking(isMotionAllowed && pet.mood !== "sleepy");
  return (
    <View testID="animated-pet">
      <PetPortrait
        species={pet.species}
        mood={pet.mood}
        lifeStage={pet.lifeStage}
        pose={feedingPose ?? (isBlinking ? "blink" : "rest")}
        seed={seed}
        size={size}
        shape="square"
      />
      {feedingPose === "bite" && pet.food && <FlyingFood food={pet.food} portraitSize={size} />}
    </View>
  );
}

/** Moves in an arc from the lower right corner to the mouth, and shrinks into it. */
function FlyingFood({ food, portraitSize }: { food: PetFood; portraitSize: number }): ReactNode {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(1, { duration: FOOD_FLIGHT_MS, easing: Easing.inOut(Easing.quad) }));
  }, [progress]);
  const flightStyle = useAnimatedStyle(() => {
    const time = progress.get();
    return {
      transform: [
        { translateX: portraitSize * 0.5 * (1 - time) },
        { translateY: portraitSize * (0.6 - 0.36 * time - 0.28 * Math.sin(Math.PI * time)) },
        { rotate: `${60 * (1 - time)}deg` },
        { scale: interpolate(time, [0, 0.85, 1], [1, 1, 0.2]) },
      ],
    };
  });
  return (
    <Animated.View testID="flying-food" style={[StyleSheet.absoluteFill, styles.food, flightStyle]}>
      <FoodIcon food={food} size={portraitSize * 0.36} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({ food: { alignItems: "center", justifyContent: "center" } });
