import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { PET_FOODS, PET_SPECIES, type PetFood } from "../../protocol/petFrames";
import { FoodIcon } from "../../ui/petArt/FoodIcon";
import { PetPortrait } from "../../ui/petArt/PetPortrait";
import { Sheet } from "../../ui/Sheet";
import { Text } from "../../ui/Text";
import { SPACING } from "../../ui/theme";
import { useAction } from "../../ui/useAction";
import { useIsConnected, usePeer } from "../../ui/usePeer";
import { useServices } from "../../ui/useServices";
import { useStore, useStoreSelector } from "../../ui/useStore";
import { getVisiblePeerPet } from "../petRules";
import { PetCard } from "./PetCard";
import { PetOptionTile } from "./PetOptionTile";

const MAX_PORTRAIT_SIZE = 160;
const PORTRAIT_WIDTH_RATIO = 0.36;

export interface PetSheetProps {
  /** Null shows only the user's own pet. */
  peerId: string | null;
  isOpen: boolean;
  onClose(): void;
}

export function PetSheet({ peerId, isOpen, onClose }: PetSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t("pets.title")}>
      <PetPanel peerId={peerId} />
    </Sheet>
  );
}

function PetPanel({ peerId }: Pick<PetSheetProps, "peerId">): ReactNode {
  const { t } = useTranslation();
  const { pets, identity, platform } = useServices();
  const runAction = useAction();
  const ownPet = useStore(pets.ownPet);
  const [mealCount, setMealCount] = useState(0);
  const portraitSize = Math.min(
    MAX_PORTRAIT_SIZE,
    Math.round(useWindowDimensions().width * PORTRAIT_WIDTH_RATIO),
  );

  function giveFood(food: PetFood): void {
    pets.giveFood(food);
    setMealCount((count) => count + 1);
    platform.haptics.play("impact");
  }

  return (
    <>
      <View style={styles.cards}>
        {peerId !== null && <PeerPetCard peerId={peerId} portraitSize={portraitSize} />}
        <PetCard
          title={t("pets.ownPet")}
          pet={ownPet}
          fingerprint={identity.fingerprint}
          portraitSize={portraitSize}
          mealCount={mealCount}
        />
      </View>
      <OptionGroup role="group" title={t("pets.giveFood")} hint={t("pets.careHint")}>
        {PET_FOODS.map((food) => (
          <PetOptionTile
            key={food}
            label={t(`pets.foods.${food}`)}
            onPress={() => runAction(() => giveFood(food), t("pets.saveFailed"))}
          >
            <FoodIcon food={food} size={40} />
          </PetOptionTile>
        ))}
      </OptionGroup>
      <OptionGroup role="radiogroup" title={t("pets.chooseSpecies")} hint={t("pets.speciesHint")}>
        {PET_SPECIES.map((species) => (
          <PetOptionTile
            key={species}
            label={t(`pets.species.${species}`)}
            isSelected={species === ownPet.species}
            onPress={() => runAction(() => pets.setSpecies(species), t("pets.saveFailed"))}
          >
            <PetPortrait
              species={species}
              mood="calm"
              lifeStage="adult"
              seed={identity.fingerprint}
              size={40}
            />
          </PetOptionTile>
        ))}
      </OptionGroup>
    </>
  );
}

function PeerPetCard({ peerId, portraitSize }: { peerId: string; portraitSize: number }): ReactNode {
  const { t } = useTranslation();
  const peer = usePeer(peerId);
  const isConnected = useIsConnected(peerId);
  const pet = useStoreSelector(useServices().pets.peerPets, (peerPets) => peerPets.get(peerId));
  if (!peer) return null;
  return (
    <PetCard
      title={t("pets.peerPet", { name: peer.displayName })}
      pet={pet ? getVisiblePeerPet(pet, isConnected) : null}
      fingerprint={peer.fingerprint}
      portraitSize={portraitSize}
    />
  );
}

interface OptionGroupProps {
  role: "group" | "radiogroup";
  title: string;
  hint: string;
  children: ReactNode;
}

function OptionGroup({ role, title, hint, children }: OptionGroupProps): ReactNode {
  return (
    <View style={styles.group}>
      <Text variant="secondaryStrong" role="heading">
        {title}
      </Text>
      <View role={role} aria-label={title} style={styles.tiles}>
        {children}
      </View>
      <Text variant="caption" color="muted">
        {hint}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.md },
  group: { gap: SPACING.sm },
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
});
