import type { ReactNode } from "react";
import { Ellipse, G, Path } from "react-native-svg";

import type { PetLifeStage, PetMood, PetSpecies } from "../../protocol/petFrames";
import { ElderBrows, Neckwear, Spectacles } from "./accessories";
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
  sleepy: { eyeShape: "closed", mouthShape: "small", earDroop: 0.55, headTiltDegrees: 9 },
};

const PROPORTIONS: Record<PetLifeStage, Proportions> = {
  baby: { centerY: 59, scale: 0.84, bodyWidthScale: 0.7, earScale: 0.76, eyeScale: 1.28 },
  young: { centerY: 54, scale: 0.93, bodyWidthScale: 0.84, earScale: 0.94, eyeScale: 1.12 },
  adult: { centerY: 49, scale: 1.03, bodyWidthScale: 1, earScale: 1, eyeScale: 1 },
  elder: { centerY: 51, scale: 1.02, bodyWidthScale: 1.15, earScale: 0.96, eyeScale: 0.84 },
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
  const isWorried = mood === "hungry";

  return (
    <G transform={`translate(50 ${centerY + offsetY}) scale(${scale})`}>
      <G transform={`scale(${bodyWidthScale} 1)`}>
        {species === "bird" && (
          <Mirrored>
            <Path
              transform={`rotate(${mood === "happy" ? -62 : -8} 21 26)`}
              d="M18 20C30 20 38 34 36 50C26 49 16 38 18 20Z"
              fill={coat.marking}
            />
          </Mirrored>
        )}
        <Path d="M-17 14H17C26 24 30 40 29 60H-29C-30 40 -26 24 -17 14Z" fill={coat.shade} />
        <Ellipse cy={46} rx={15} ry={19} fill={coat.highlight} />
      </G>
      <Neckwear lifeStage={lifeStage} color={appearance.accent} />
      <G transform={`rotate(${headTiltDegrees} 0 16)`}>
        <Head
          coat={coat}
          marking={appearance.marking}
          earScale={earScale}
          earDroop={isElder ? Math.max(earDroop, 0.35) : earDroop}
        />
        <Mirrored>
          <Ellipse cx={19.5} cy={10} rx={4.4} ry={2.9} fill={ART_COLORS.blush} opacity={0.65} />
        </Mirrored>
        <Eyes shape={eyeShape} scale={eyeScale} />
        {isWorried && !isElder && <Line d="M9 -11Q12 -8 17 -8M-9 -11Q-12 -8 -17 -8" width={1.6} />}
        {isElder && <Spectacles />}
        {isElder && <ElderBrows isWorried={isWorried} />}
        <Snout mouthShape={mouthShape} />
      </G>
    </G>
  );
}
