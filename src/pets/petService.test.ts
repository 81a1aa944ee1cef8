import { describe, expect, test, vi } from "vitest";
import * as z from "zod";

import { installFakeClock } from "../../test/support/fakeClock";
import {
  connectDevices,
  createConnectedDevices,
  createTestDevice,
  type TestDevice,
} from "../../test/support/testDevice";
import { waitUntil } from "../../test/support/waitUntil";
import { defineFrame } from "../protocol/frameTypes";
import { getDefaultSpecies } from "../protocol/petFrames";

const DAY_MS = 86_400_000;
const uncheckedPetFrame = defineFrame({ type: "pet", schema: z.looseObject({}) });

function getReceivedPet(receiver: TestDevice, owner: TestDevice) {
  return receiver.pets.peerPets.get().get(owner.id);
}

function selectOtherSpecies(device: TestDevice) {
  const species = device.pets.ownPet.get().species === "cat" ? "dog" : "cat";
  device.pets.setSpecies(species);
  return species;
}

function failDatabaseWrites(device: TestDevice) {
  device.storage.database.execute("PRAGMA query_only = ON");
}

describe("the user's pet", () => {
  test("starts as the species that the fingerprint selects", async () => {
    const { pets, identity } = await createTestDevice();

    expect(pets.ownPet.get().species).toBe(getDefaultSpecies(identity.fingerprint));
  });

  test("becomes hungry exactly 24 hours after a meal while the app runs", async () => {
    installFakeClock();
    const { pets } = await createTestDevice();
    pets.giveFood("fish");

    vi.advanceTimersByTime(DAY_MS - 1);
    expect(pets.ownPet.get().mood).toBe("happy");
    vi.advanceTimersByTime(1);
    expect(pets.ownPet.get().mood).toBe("hungry");
  });

  test("ages while the app is closed", async () => {
    installFakeClock();
    const device = await createTestDevice();
    device.pets.giveFood("seed");
    vi.setSystemTime(Date.now() + 7 * DAY_MS);

    const { pets } = await device.restart();

    expect(pets.ownPet.get()).toMatchObject({ lifeStage: "young", mood: "hungry", food: "seed" });
  });

  test("keeps its age when the species changes", async () => {
    installFakeClock();
    const device = await createTestDevice();
    vi.setSystemTime(Date.now() + 13 * DAY_MS);

    const species = selectOtherSpecies(device);
    vi.advanceTimersByTime(DAY_MS);

    expect(device.pets.ownPet.get()).toMatchObject({ species, lifeStage: "adult" });
  });

  test("keeps its life stage across a restart with the clock set back", async () => {
    installFakeClock();
    const device = await createTestDevice();
    vi.advanceTimersByTime(7 * DAY_MS);
    vi.setSystemTime(Date.now() - 365 * DAY_MS);

    const { pets } = await device.restart();

    expect(pets.ownPet.get().lifeStage).toBe("young");
  });

  test("is unchanged when a meal cannot be stored", async () => {
    const device = await createTestDevice();
    failDatabaseWrites(device);

    expect(() => device.pets.giveFood("meat")).toThrow();
    expect(device.pets.ownPet.get()).toMatchObject({ mood: "calm", food: null });
  });

  test("still becomes hungry when the database cannot be written", async () => {
    installFakeClock();
    const device = await createTestDevice();
    failDatabaseWrites(device);

    vi.advanceTimersByTime(DAY_MS);

    expect(device.pets.ownPet.get().mood).toBe("hungry");
  });
});

describe("sharing", () => {
  test("both devices receive the other's pet on connect", async () => {
    const first = await createTestDevice();
    const second = await createTestDevice();
    first.pets.giveFood("carrot");

    await connectDevices(first, second);

    expect(await waitUntil(() => getReceivedPet(second, first))).toMatchObject({
      food: "carrot",
      mood: "happy",
    });
    expect(await waitUntil(() => getReceivedPet(first, second))).toMatchObject({ food: null, mood: "calm" });
  });

  test("a meal is sent with no timestamp", async () => {
    const [first, second] = await createConnectedDevices();
    await waitUntil(() => getReceivedPet(second, first));
    const payloads: object[] = [];
    second.sessions.subscribeToFrames(uncheckedPetFrame, (_session, _id, payload) => payloads.push(payload));

    first.pets.giveFood("fish");

    const { species } = first.pets.ownPet.get();
    expect(await waitUntil(() => payloads[0])).toEqual({
      species,
      food: "fish",
      mood: "happy",
      lifeStage: "baby",
    });
  });

  test("a new species becomes the avatar on both devices", async () => {
    const [first, second] = await createConnectedDevices();

    const species = selectOtherSpecies(first);

    await waitUntil(() => getReceivedPet(second, first)?.species === species);
    for (const { pets } of [first, second])
      expect(pets.speciesByFingerprint.get().get(first.identity.fingerprint)).toBe(species);
  });

  test("growth during a suspension is shared on return to the foreground", async () => {
    installFakeClock();
    const [first, second] = await createConnectedDevices();
    first.appState.set("background");
    vi.setSystemTime(Date.now() + 7 * DAY_MS);

    first.appState.set("foreground");

    await waitUntil(() => getReceivedPet(second, first)?.lifeStage === "young");
    expect(getReceivedPet(second, first)?.mood).toBe("hungry");
  });

  test("a pet whose timer has not fired is up to date when it is shared on connect", async () => {
    installFakeClock();
    const first = await createTestDevice();
    const second = await createTestDevice();
    vi.setSystemTime(Date.now() + DAY_MS);

    await connectDevices(first, second);

    expect((await waitUntil(() => getReceivedPet(second, first))).mood).toBe("hungry");
  });

  test("the last pet received is available offline after a restart", async () => {
    const [first, second] = await createConnectedDevices();
    first.pets.giveFood("meat");
    await waitUntil(() => getReceivedPet(second, first)?.food === "meat");
    await first.dispose();

    const restartedDevice = await second.restart();

    expect(getReceivedPet(restartedDevice, first)).toMatchObject({ food: "meat", lifeStage: "baby" });
  });

  test("a frame with an unknown species is dropped and the last pet stays", async () => {
    const [first, second] = await createConnectedDevices();
    const pet = await waitUntil(() => getReceivedPet(second, first));

    first.sessions.getSession(second.id)?.send(uncheckedPetFrame, "invalid", { ...pet, species: "dragon" });

    await waitUntil(() => second.logLines.some((line) => line.includes("Dropped pet frame")));
    expect(getReceivedPet(second, first)).toEqual(pet);
  });
});
