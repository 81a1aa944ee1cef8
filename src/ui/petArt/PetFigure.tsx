import type { ReactNode } from "react";
import { Ellipse, G, Path } from "react-native-svg";

import type { PetLifeStage, PetMood, PetSpecies } from "../../protocol/petFrames";
import { ElderBrows, EmptyBowl, Neckwear, Spectacles } from "./accessories";
import { birdParts } from "./birdParts";
import { catParts } from "./catParts";
import { dogParts } from "./dogParts";
import { Eyes, type EyeShape } from "./Eyes";
import { ART_COLORS, type PetAppearance } from "./petAppearance";
import { Line, Mirrored } from "./primitives";
import { rabbitParts } from "./rabbitParts";
import type { MouthShape, SpeciesParts } from "./speciesParts";

/** One frame of an animation, which replaces part of the mood's face. */
export type PetPose = "rest" | "blink" | "bite" | "chew";

interface Expression {
  eyeShape: EyeShape;
  mouthShape: MouthShape;
  earDroop: number;
  headTiltDegrees: number;
}

interface Proportions {
  centerY: number;
  scale: number;
  bodyWidthScale: number;
  earScale: number;
  eyeScale: number;
}

const RAISED_WING_TRANSFORM = "translate(21 34) rotate(-66) scale(0.78) translate(-21 -26)";

const SPECIES_PARTS: Record<PetSpecies, SpeciesParts> = {
  cat: catParts,
  dog: dogParts,
  rabbit: rabbitParts,
  bird: birdParts,
};

const EXPRESSIONS: Record<PetMood, Expression> = {
  happy: { eyeShape: "bright", mouthShape: "open", earDroop: 0, headTiltDegrees: -5 },
  calm: { eyeShape: "round", mouthShape: "smile", earDroop: 0.1, headTiltDegrees: 0 },
  hungry: { eyeShape: "pleading", mouthShape: "frown", earDroop: 1, headTiltDegrees: 0 },
  sleepy: { eyeShape: "closed", mouthShape: "small", earDroop: 0.55, headTiltDegrees: 7 },
};

const PROPORTIONS: Record<PetLifeStage, Proportions> = {
  baby: { centerY: 58, scale: 0.9, bodyWidthScale: 0.72, earScale: 0.76, eyeScale: 1.3 },
  young: { centerY: 54, scale: 0.95, bodyWidthScale: 0.86, earScale: 0.9, eyeScale: 1.17 },
  adult: { centerY: 50, scale: 1.02, bodyWidthScale: 1, earScale: 0.96, eyeScale: 1.08 },
  elder: { centerY: 52, scale: 1.01, bodyWidthScale: 1.15, earScale: 0.93, eyeScale: 0.88 },
};

function getExpression(mood: PetMood, pose: PetPose): Expression {
  const expression = EXPRESSIONS[mood];
  switch (pose) {
    case "rest":
      return expression;
    case "blink":
      return { ...expression, eyeShape: mood === "happy" ? "smiling" : "closed" };
    case "bite":
      return { ...expression, mouthShape: "open" };
    case "chew":
      return { ...expression, eyeShape: "smiling", mouthShape: "smile" };
  }
}

export interface PetFigureProps {
  species: PetSpecies;
  mood: PetMood;
  lifeStage: PetLifeStage;
  appearance: PetAppearance;
  pose?: PetPose;
}

/** A pet from the chest up, in a 100 × 100 box. The body extends past the lower edge. */
export function PetFigure({
  species,
  mood,
  lifeStage,
  appearance,
  pose = "rest",
}: PetFigureProps): ReactNode {
  const { Head, Snout, offsetY } = SPECIES_PARTS[species];
  const { centerY, scale, bodyWidthScale, earScale, eyeScale } = PROPORTIONS[lifeStage];
  const { eyeShape, mouthShape, earDroop, headTiltDegrees } = getExpression(mood, pose);
  const coat = species === "bird" ? appearance.feathers : appearance.fur;
  const isElder = lifeStage === "elder";
  const isHungry = mood === "hungry";

  return (
    <>
      <G transform={`translate(50 ${centerY + offsetY}) scale(${scale})`}>
        <G transform={`scale(${bodyWidthScale} 1)`}>
          {species === "bird" && (
            <Mirrored>
              <Path
                transform={mood === "happy" ? RAISED_WING_TRANSFORM : undefined}
                d="M18 20C30 20 38 34 36 50C26 49 16 38 18 20Z"
                fill={coat.marking}
              />
            </Mirrored>
          )}
          <Path d="M-17 14H17C26 24 30 40 29 58H-29C-30 40 -26 24 -17 14Z" fill={coat.shade} />
          <Ellipse cy={44} rx={15} ry={14} fill={coat.highlight} />
        </G>
        <Neckwear lifeStage={lifeStage} color={appearance.accent} />
        <G transform={`rotate(${headTiltDegrees} 0 16)`}>
          <Ellipse cy={19} rx={17} ry={9.5} fill={ART_COLORS.ink} opacity={0.13} />
          <Head
            coat={coat}
            marking={appearance.marking}
            earScale={earScale}
            earDroop={isElder ? Math.max(earDroop, 0.35) : earDroop}
          />
          <Mirrored>
            <Ellipse cx={19.5} cy={10} rx={4.4} ry={2.9} fill={ART_COLORS.blush} opacity={0.65} />
          </Mirrored>
          {isElder && <Spectacles />}
          <Eyes shape={eyeShape} scale={eyeScale} />
          {isHungry && !isElder && <Line d="M9 -11Q12 -8 17 -8M-9 -11Q-12 -8 -17 -8" width={1.6} />}
          {isElder && <ElderBrows isWorried={isHungry} />}
          <Snout mouthShape={mouthShape} />
        </G>
      </G>
      {isHungry && <EmptyBowl pawColor={coat.base} />}
    </>
  );
}
