import { createHash } from "node:crypto";

export type Random = ReturnType<typeof createRandom>;

/** A deterministic generator: the same `seed` gives the same sequence. */
export function createRandom(seed: number | string) {
  let drawCount = 0;

  function drawBytes(outputLength: number) {
    return createHash("shake128", { outputLength }).update(`${seed}:${drawCount++}`).digest();
  }

  /** Returns an integer from 0 to `limit` - 1. */
  function drawInteger(limit: number) {
    return drawBytes(4).readUInt32BE() % limit;
  }

  function drawItem<Item>(items: readonly Item[]) {
    return items[drawInteger(items.length)];
  }

  function drawWeightedKey<Key extends string>(weights: Record<Key, number>) {
    return drawItem((Object.keys(weights) as Key[]).flatMap((key) => Array<Key>(weights[key]).fill(key)));
  }

  return { drawBytes, drawInteger, drawItem, drawWeightedKey };
}
