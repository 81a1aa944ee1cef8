import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";

import { getDefaultSpecies, type Pet } from "../../protocol/petFrames";
import { getPetAppearance } from "../../ui/petArt/petAppearance";
import { PetPortrait } from "../../ui/petArt/PetPortrait";
import { Text } from "../../ui/Text";
import { RADII, SPACING } from "../../ui/theme";
import { createThemedStyles } from "../../ui/useTheme";
import { AnimatedPet } from "./AnimatedPet";

/** At a font scale of 1. With larger text, two cards wrap onto separate rows. */
const MIN_CARD_WIDTH = 128;

interface PetCardProps {
  title: string;
  /** Null if the owner has not shared it yet. */
  pet: Pet | null;
  fingerprint: string;
  portraitSize: number;
  /** Each increase plays the feeding animation. */
  mealCount?: number;
}

/** Drawn as the badge on a lanyard. */
export function PetCard({ title, pet, fingerprint, portraitSize, mealCount = 0 }: PetCardProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const { background, accent } = getPetAppearance(fingerprint);
  return (
    <View role="group" aria-label={title} style={[styles.card, { flexBasis: MIN_CARD_WIDTH * fontScale }]}>
      <View style={[styles.picture, { backgroundColor: background }]}>
        <View style={styles.strapSlot} />
        <View style={[styles.strap, { backgroundColor: accent }]} />
        {pet ? (
          <AnimatedPet
            key={mealCount}
            pet={pet}
            seed={fingerprint}
            size={portraitSize}
            isFeeding={mealCount > 0}
          />
        ) : (
          <PetPortrait
            species={getDefaultSpecies(fingerprint)}
            mood="sleepy"
            lifeStage="adult"
            seed={fingerprint}
            size={portraitSize}
            shape="square"
          />
        )}
      </View>
      <View style={styles.details}>
        <Text variant="row" role="heading" style={pet && styles.title}>
          {title}
        </Text>
        {pet ? (
          <PetFields pet={pet} />
        ) : (
          <Text variant="secondary" color="muted">
            {t("pets.notShared")}
          </Text>
        )}
      </View>
    </View>
  );
}

function PetFields({ pet }: { pet: Pet }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const rows = [
    { field: t("pets.fields.species"), value: t(`pets.species.${pet.species}`) },
    { field: t("pets.fields.lifeStage"), value: t(`pets.lifeStages.${pet.lifeStage}`) },
    { field: t("pets.fields.mood"), value: t(`pets.moods.${pet.mood}`) },
    { field: t("pets.fields.food"), value: t(`pets.foods.${pet.food ?? "none"}`) },
  ];
  return rows.map((row) => (
    <View key={row.field} accessible aria-label={t("pets.fieldValue", row)} style={styles.field}>
      <Text variant="secondary" color="muted">
        {row.field}
      </Text>
      <Text variant="secondaryStrong" style={styles.value}>
        {row.value}
      </Text>
    </View>
  ));
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    flexGrow: 1,
    flexShrink: 1,
    borderRadius: RADII.card,
    backgroundColor: colors.raised,
    overflow: "hidden",
  },
  picture: { alignItems: "center", paddingTop: SPACING.md, overflow: "hidden" },
  strapSlot: { width: 32, height: 6, borderRadius: RADII.pill, backgroundColor: colors.surface },
  strap: { position: "absolute", top: 0, alignSelf: "center", width: 18, height: 16 },
  details: {
    flexGrow: 1,
    gap: SPACING.xs,
    padding: SPACING.md,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
  // Takes the spare height, so that the fields of two cards line up.
  title: { marginBottom: "auto" },
  field: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.sm },
  value: { marginLeft: "auto" },
}));
