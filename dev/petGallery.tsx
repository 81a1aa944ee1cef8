import { sha256 } from "@noble/hashes/sha2.js";
import { bytesToHex } from "@noble/hashes/utils.js";
import { registerRootComponent } from "expo";
import type { ReactNode } from "react";
import { StyleSheet, Text, View } from "react-native";

import {
  getDefaultSpecies,
  PET_FOODS,
  PET_LIFE_STAGES,
  PET_MOODS,
  PET_SPECIES,
} from "../src/protocol/petFrames";
import { FoodIcon } from "../src/ui/petArt/FoodIcon";
import { PetGroupIllustration } from "../src/ui/petArt/PetGroupIllustration";
import { PetPortrait } from "../src/ui/petArt/PetPortrait";
import { SPACING, THEMES } from "../src/ui/theme";

const SPECIES_SEEDS = { cat: "00000000", dog: "00010001", rabbit: "00050002", bird: "00030002" };
const FINGERPRINTS = Array.from({ length: 40 }, (_, index) => bytesToHex(sha256(Uint8Array.of(index))));

function Avatars({ size, count }: { size: number; count: number }): ReactNode {
  return (
    <View style={styles.row}>
      {FINGERPRINTS.slice(0, count).map((seed) => (
        <PetPortrait
          key={seed}
          species={getDefaultSpecies(seed)}
          mood="calm"
          lifeStage="adult"
          seed={seed}
          size={size}
        />
      ))}
    </View>
  );
}

function PetGallery(): ReactNode {
  return (
    <View testID="gallery" style={styles.gallery}>
      <View style={styles.row}>
        {PET_SPECIES.map((species) => (
          <View key={species} style={styles.species}>
            {PET_LIFE_STAGES.flatMap((lifeStage) =>
              PET_MOODS.map((mood) => (
                <View key={`${lifeStage} ${mood}`} testID="portrait">
                  <PetPortrait {...{ species, mood, lifeStage }} seed={SPECIES_SEEDS[species]} size={160} />
                  <Text style={styles.caption}>{`${mood} ${lifeStage} ${species}`}</Text>
                </View>
              )),
            )}
          </View>
        ))}
      </View>
      <Avatars size={58} count={40} />
      <Avatars size={28} count={34} />
      <View style={styles.row}>
        <PetGroupIllustration width={280} />
        {PET_FOODS.map((food) => (
          <FoodIcon key={food} food={food} size={96} />
        ))}
        {(["blink", "bite", "chew"] as const).map((pose) => (
          <PetPortrait
            key={pose}
            species="cat"
            mood="happy"
            lifeStage="adult"
            seed={SPECIES_SEEDS.cat}
            size={160}
            pose={pose}
          />
        ))}
      </View>
    </View>
  );
}

const { colors } = THEMES.dark;

const styles = StyleSheet.create({
  gallery: { width: 1436, gap: SPACING.xl, padding: SPACING.xl, backgroundColor: colors.background },
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: SPACING.md },
  species: { width: 688, flexDirection: "row", flexWrap: "wrap", gap: SPACING.md },
  caption: { color: colors.muted, textAlign: "center", paddingTop: SPACING.xs },
});

registerRootComponent(PetGallery);
