import * as fc from "fast-check";
import { describe, expect, test } from "vitest";

import { PET_LIFE_STAGES } from "../protocol/petFrames";
import { advancePet, createPet, feedPet, getNextChangeTime, getVisiblePeerPet } from "./petRules";

const DAY_MS = 86_400_000;
const CREATED_AT = Date.UTC(2027, 0, 1);
const newPet = createPet("cat", CREATED_AT);

describe("mood", () => {
  test("a new pet is a calm baby that has not eaten", () => {
    expect(newPet).toMatchObject({ species: "cat", mood: "calm", lifeStage: "baby", food: null });
  });

  test.each([
    [DAY_MS - 1, "calm"],
    [DAY_MS, "hungry"],
  ])("%i ms after creation, a pet that has not eaten is %s", (elapsedMs, mood) => {
    expect(advancePet(newPet, CREATED_AT + elapsedMs).mood).toBe(mood);
  });

  test("feeding makes a hungry pet happy and records the food", () => {
    const now = CREATED_AT + 2 * DAY_MS;

    expect(feedPet(advancePet(newPet, now), "carrot", now)).toMatchObject({ mood: "happy", food: "carrot" });
  });

  test.each([
    [DAY_MS - 1, "happy"],
    [DAY_MS, "hungry"],
  ])("%i ms after a meal, the pet is %s", (elapsedMs, mood) => {
    const fedAt = CREATED_AT + DAY_MS / 2;

    expect(advancePet(feedPet(newPet, "fish", fedAt), fedAt + elapsedMs).mood).toBe(mood);
  });

  test.each([
    [true, "calm"],
    [false, "sleepy"],
  ])("with isConnected %s, a peer's calm pet is shown as %s", (isConnected, mood) => {
    expect(getVisiblePeerPet(newPet, isConnected)).toEqual({ ...newPet, mood });
  });
});

test.each([
  [7 * DAY_MS - 1, "baby"],
  [7 * DAY_MS, "young"],
  [14 * DAY_MS - 1, "young"],
  [14 * DAY_MS, "adult"],
  [21 * DAY_MS - 1, "adult"],
  [21 * DAY_MS, "elder"],
  [3650 * DAY_MS, "elder"],
])("%i ms after creation, the life stage is %s", (elapsedMs, lifeStage) => {
  expect(advancePet(newPet, CREATED_AT + elapsedMs).lifeStage).toBe(lifeStage);
});

test.each([
  [0, CREATED_AT + DAY_MS],
  [1, CREATED_AT + 7 * DAY_MS],
  [21, Infinity],
])("%i days after creation, the next change of an unfed pet is at %d", (dayCount, expectedTime) => {
  expect(getNextChangeTime(advancePet(newPet, CREATED_AT + dayCount * DAY_MS))).toBe(expectedTime);
});

describe("a clock set back", () => {
  const yearEarlier = CREATED_AT - 365 * DAY_MS;

  test("keeps the life stage and the mood", () => {
    const adultPet = advancePet(newPet, CREATED_AT + 14 * DAY_MS);

    expect(advancePet(adultPet, yearEarlier)).toMatchObject({ lifeStage: "adult", mood: "hungry" });
  });

  test("delays hunger by at most 24 hours", () => {
    const pet = advancePet(feedPet(newPet, "seed", CREATED_AT), yearEarlier);

    expect(advancePet(pet, yearEarlier + DAY_MS).mood).toBe("hungry");
  });

  test("does not age the pet when it is corrected", () => {
    expect(advancePet(advancePet(newPet, yearEarlier), CREATED_AT + DAY_MS).lifeStage).toBe("baby");
  });

  test("never lowers the life stage or leaves the next change in the past", async () => {
    const clockOffsets = fc.array(fc.integer({ min: -30 * DAY_MS, max: 30 * DAY_MS }));
    await fc.assert(
      fc.property(clockOffsets, (offsets) => {
        let pet = newPet;
        for (const offset of offsets) {
          const previousIndex = PET_LIFE_STAGES.indexOf(pet.lifeStage);
          pet = advancePet(pet, CREATED_AT + offset);
          expect(PET_LIFE_STAGES.indexOf(pet.lifeStage)).toBeGreaterThanOrEqual(previousIndex);
          expect(getNextChangeTime(pet)).toBeGreaterThan(CREATED_AT + offset);
        }
      }),
      { seed: 1 },
    );
  });
});
