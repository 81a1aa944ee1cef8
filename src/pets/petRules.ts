import * as z from "zod";

import { PET_HUNGER_MS, PET_LIFE_STAGE_MS } from "../common/limits";
import {
  PET_LIFE_STAGES,
  petSchema,
  type Pet,
  type PetFood,
  type PetLifeStage,
  type PetSpecies,
} from "../protocol/petFrames";

export const ownPetSchema = petSchema.extend({ createdAt: z.number(), hungryAt: z.number() });

export type OwnPet = z.infer<typeof ownPetSchema>;

export function createPet(species: PetSpecies, now: number): OwnPet {
  return {
    species,
    food: null,
    mood: "calm",
    lifeStage: "baby",
    createdAt: now,
    hungryAt: now + PET_HUNGER_MS,
  };
}

export function feedPet(pet: OwnPet, food: PetFood, now: number): OwnPet {
  return { ...pet, food, mood: "happy", hungryAt: now + PET_HUNGER_MS };
}

function getLifeStageEnd(pet: OwnPet, lifeStage: PetLifeStage): number {
  if (lifeStage === "elder") return Infinity;
  return pet.createdAt + (PET_LIFE_STAGES.indexOf(lifeStage) + 1) * PET_LIFE_STAGE_MS;
}

/**
 * Applies the passage of time, and returns `pet` itself if nothing changed. A clock set back reverts
 * neither `mood` nor `lifeStage`, and leaves `hungryAt` at most 24 hours ahead.
 */
export function advancePet(pet: OwnPet, now: number): OwnPet {
  const hungryAt = Math.min(pet.hungryAt, now + PET_HUNGER_MS);
  const mood = now >= hungryAt ? "hungry" : pet.mood;
  const remainingStages = PET_LIFE_STAGES.slice(PET_LIFE_STAGES.indexOf(pet.lifeStage));
  const lifeStage = remainingStages.find((stage) => now < getLifeStageEnd(pet, stage)) ?? "elder";
  const isUnchanged = hungryAt === pet.hungryAt && mood === pet.mood && lifeStage === pet.lifeStage;
  return isUnchanged ? pet : { ...pet, hungryAt, mood, lifeStage };
}

/** Returns the time at which `advancePet` next changes `mood` or `lifeStage`, or Infinity. */
export function getNextChangeTime(pet: OwnPet): number {
  return Math.min(pet.mood === "hungry" ? Infinity : pet.hungryAt, getLifeStageEnd(pet, pet.lifeStage));
}

export function getVisiblePeerPet(pet: Pet, isConnected: boolean): Pet {
  return isConnected ? pet : { ...pet, mood: "sleepy" };
}

export function isSamePet(first: Pet, second: Pet): boolean {
  return petSchema.keyof().options.every((field) => first[field] === second[field]);
}
