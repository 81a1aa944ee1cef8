export const ART_COLORS = {
  ink: "#2b2340",
  white: "#ffffff",
  blush: "#ff8fa3",
  tongue: "#ff7a90",
  gold: "#ffd166",
  beak: "#ffa22e",
  beakShade: "#e56f1f",
} as const;

export interface Coat {
  base: string;
  /** The body, which lies in the shadow of the head. */
  shade: string;
  marking: string;
  /** The muzzle and the chest. */
  highlight: string;
}

const FUR_COATS = {
  cream: { base: "#ffefd9", shade: "#f3d7b5", marking: "#d49a68", highlight: "#ffffff" },
  snow: { base: "#f8f7ff", shade: "#dcdbf0", marking: "#8d8fb0", highlight: "#ffffff" },
  ginger: { base: "#ffb562", shade: "#f29a45", marking: "#d9732b", highlight: "#fff5e6" },
  slate: { base: "#a7aecb", shade: "#8d95b8", marking: "#686f96", highlight: "#f6f6fd" },
  cocoa: { base: "#c99368", shade: "#b37b52", marking: "#8a5638", highlight: "#fdeedc" },
} satisfies Record<string, Coat>;

type CoatName = keyof typeof FUR_COATS;

const FEATHER_COATS: Record<CoatName, Coat> = {
  cream: { base: "#fff2b8", shade: "#fadf8c", marking: "#f5b342", highlight: "#fffdf2" },
  snow: { base: "#f3f6ff", shade: "#d7dff5", marking: "#7a93dd", highlight: "#ffffff" },
  ginger: { base: "#ffd84f", shade: "#f9c233", marking: "#f09a26", highlight: "#fff6d1" },
  slate: { base: "#6fb1f7", shade: "#569aea", marking: "#3b73cf", highlight: "#f0f7ff" },
  cocoa: { base: "#f9706b", shade: "#e85c5c", marking: "#bf3d4a", highlight: "#ffeee3" },
};

type NonEmptyArray<Item> = readonly [Item, ...Item[]];

interface Palette {
  background: string;
  /** Clothing and mood symbols. */
  accent: string;
  /** The coats that stand out from `background`. */
  coatNames: NonEmptyArray<CoatName>;
}

const PALETTES: NonEmptyArray<Palette> = [
  { background: "#968ff8", accent: "#4f43b8", coatNames: ["ginger", "cream", "snow"] },
  { background: "#5db9f6", accent: "#1f5fb5", coatNames: ["cream", "ginger", "snow", "cocoa"] },
  { background: "#56d3a1", accent: "#12795c", coatNames: ["snow", "cream", "ginger", "cocoa"] },
  { background: "#ffd15c", accent: "#d9483b", coatNames: ["slate", "cocoa"] },
  { background: "#ff8a7a", accent: "#b5323f", coatNames: ["cream", "snow"] },
  { background: "#f792c4", accent: "#b02f78", coatNames: ["snow", "cream"] },
  { background: "#35bcc9", accent: "#0d6580", coatNames: ["ginger", "cream", "snow"] },
  { background: "#b3de6b", accent: "#37802f", coatNames: ["cocoa", "slate"] },
  { background: "#c58cf2", accent: "#7133b0", coatNames: ["cream", "snow", "ginger"] },
  { background: "#ffa85e", accent: "#b8461b", coatNames: ["snow"] },
];

const MARKINGS = ["forehead", "patch", "blaze"] as const;

export type Marking = (typeof MARKINGS)[number];

export interface PetAppearance {
  background: string;
  accent: string;
  fur: Coat;
  feathers: Coat;
  marking: Marking;
}

function selectByByte<Item>(items: NonEmptyArray<Item>, seed: string, byteIndex: number): Item {
  const byte = parseInt(seed.slice(2 * byteIndex, 2 * byteIndex + 2), 16);
  return items[byte % items.length] ?? items[0];
}

/** `seed` is hexadecimal, usually a fingerprint. Byte 0 is reserved for the default species. */
export function getPetAppearance(seed: string): PetAppearance {
  const { background, accent, coatNames } = selectByByte(PALETTES, seed, 1);
  const coatName = selectByByte(coatNames, seed, 2);
  return {
    background,
    accent,
    fur: FUR_COATS[coatName],
    feathers: FEATHER_COATS[coatName],
    marking: selectByByte(MARKINGS, seed, 3),
  };
}
