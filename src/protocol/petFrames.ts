import * as z from "zod";

import { defineFrame } from "./frameTypes";

export const PET_SPECIES = ["cat", "dog", "rabbit", "bird"] as const;
export const PET_FOODS = ["fish", "meat", "carrot", "seed"] as const;
export const PET_MOODS = ["happy", "calm", "hungry", "sleepy"] as const;
/** Youngest first. */
export const PET_LIFE_STAGES = ["baby", "young", "adult", "elder"] as const;

export type PetSpecies = (typeof PET_SPECIES)[number];
export type PetFood = (typeof PET_FOODS)[number];
export type PetMood = (typeof PET_MOODS)[number];
export type PetLifeStage = (typeof PET_LIFE_STAGES)[number];

/** The owner computes `mood` and `lifeStage`, so the payload holds no timestamp. */
export const petSchema = z.object({
  species: z.enum(PET_SPECIES),
  /** The last meal, or null before the first. */
  food: z.enum(PET_FOODS).nullable(),
  mood: z.enum(PET_MOODS),
  lifeStage: z.enum(PET_LIFE_STAGES),
});

export type Pet = z.infer<typeof petSchema>;

export const petFrame = defineFrame({ type: "pet", schema: petSchema });

/** Every device derives the same value, so an avatar is the same before and after the first `pet` frame. */
export function getDefaultSpecies(fingerprint: string): PetSpecies {
  return PET_SPECIES[parseInt(fingerprint.slice(0, 2), 16) % PET_SPECIES.length] ?? PET_SPECIES[0];
}
