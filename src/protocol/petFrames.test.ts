import * as fc from "fast-check";
import { expect, test } from "vitest";

import { getDefaultSpecies, petFrame } from "./petFrames";

const FIELD_VALUES: Record<string, unknown[]> = {
  species: ["cat", "dog", "rabbit", "bird"],
  food: ["fish", "meat", "carrot", "seed", null],
  mood: ["happy", "calm", "hungry", "sleepy"],
  lifeStage: ["baby", "young", "adult", "elder"],
};

const validPayloads = fc.record(
  Object.fromEntries(
    Object.entries(FIELD_VALUES).map(([field, values]) => [field, fc.constantFrom(...values)]),
  ),
);

test("accepts every valid payload and strips unknown fields", async () => {
  await fc.assert(
    fc.property(validPayloads, fc.jsonValue(), (payload, unknownField) => {
      expect(petFrame.schema.parse({ ...payload, unknownField })).toEqual({ ...payload });
    }),
    { seed: 1 },
  );
});

test("rejects a payload in which one field is absent or has another value", async () => {
  const fields = fc.constantFrom(...Object.keys(FIELD_VALUES));
  await fc.assert(
    fc.property(
      validPayloads,
      fields,
      fc.option(fc.jsonValue(), { nil: undefined }),
      (payload, field, value) => {
        fc.pre(!FIELD_VALUES[field].includes(value));
        expect(petFrame.schema.safeParse({ ...payload, [field]: value }).success).toBe(false);
      },
    ),
    { seed: 1 },
  );
});

test.each([
  ["00", "cat"],
  ["01", "dog"],
  ["a2", "rabbit"],
  ["ff", "bird"],
])("a fingerprint that starts with %s has the default species %s", (firstByte, species) => {
  expect(getDefaultSpecies(firstByte.padEnd(64, "7"))).toBe(species);
});
