import * as z from "zod";

import { getErrorCode } from "../common/logger";
import { createStore, type ReadableStore } from "../common/store";
import {
  getDefaultSpecies,
  petFrame,
  petSchema,
  type Pet,
  type PetFood,
  type PetSpecies,
} from "../protocol/petFrames";
import type { ServiceContext } from "../sessions/serviceContext";
import type { Session } from "../sessions/sessionTypes";
import { createRecordTable } from "../storage/recordTable";
import {
  advancePet,
  createPet,
  feedPet,
  getNextChangeTime,
  isSamePet,
  ownPetSchema,
  type OwnPet,
} from "./petRules";

/** Timers ignore clock changes, so the wall clock is read again at least this often. */
const MAX_REFRESH_INTERVAL_MS = 60 * 60 * 1000;
/** The other rows of the table have a peer id, which is a UUID. */
const OWN_PET_ID = "own";

const peerPetSchema = petSchema.extend({ updatedAt: z.number() });

/** `updatedAt` is this device's time when the pet last changed. */
type PeerPet = z.infer<typeof peerPetSchema>;

export interface PetService {
  readonly ownPet: ReadableStore<OwnPet>;
  /** The last pet that each peer shared, by peer id. */
  readonly peerPets: ReadableStore<ReadonlyMap<string, PeerPet>>;
  /** The species of this device and of each peer that has shared its pet. */
  readonly speciesByFingerprint: ReadableStore<ReadonlyMap<string, PetSpecies>>;
  /** Throws, and changes nothing, if the pet cannot be stored. */
  giveFood(food: PetFood): void;
  /** Throws, and changes nothing, if the pet cannot be stored. */
  setSpecies(species: PetSpecies): void;
  start(): void;
  dispose(): void;
}

export function createPetService({
  platform,
  storage,
  identity,
  peers,
  sessions,
}: ServiceContext): PetService {
  const ownPetTable = createRecordTable(storage, "pets", ownPetSchema);
  const peerPetTable = createRecordTable(storage, "pets", peerPetSchema);

  const ownPet = createStore(loadOwnPet());
  const peerPets = createStore<ReadonlyMap<string, PeerPet>>(loadPeerPets());
  const speciesByFingerprint = createStore<ReadonlyMap<string, PetSpecies>>(indexSpecies());
  let refreshTimer: ReturnType<typeof setTimeout> | undefined;

  function loadOwnPet(): OwnPet {
    const storedPet = ownPetTable.get(OWN_PET_ID);
    if (storedPet) return storedPet;
    const pet = createPet(getDefaultSpecies(identity.fingerprint), Date.now());
    ownPetTable.put(OWN_PET_ID, pet);
    return pet;
  }

  function loadPeerPets(): Map<string, PeerPet> {
    const pets = new Map<string, PeerPet>();
    for (const peerId of peers.all.get().keys()) {
      const pet = peerPetTable.get(peerId);
      if (pet) pets.set(peerId, pet);
    }
    return pets;
  }

  function indexSpecies(): Map<string, PetSpecies> {
    const index = new Map([[identity.fingerprint, ownPet.get().species]]);
    for (const [peerId, { species }] of peerPets.get()) {
      const peer = peers.getPeer(peerId);
      if (peer) index.set(peer.fingerprint, species);
    }
    return index;
  }

  function sendPet(session: Session): void {
    // Parsing strips `createdAt` and `hungryAt`.
    session.send(petFrame, session.id, petSchema.parse(ownPet.get()));
  }

  function publishOwnPet(pet: OwnPet): void {
    const previousPet = ownPet.get();
    ownPet.set(pet);
    if (!isSamePet(pet, previousPet)) sessions.active.get().forEach(sendPet);
    clearTimeout(refreshTimer);
    const delayMs = Math.min(getNextChangeTime(pet) - Date.now(), MAX_REFRESH_INTERVAL_MS);
    refreshTimer = setTimeout(refreshOwnPet, delayMs);
  }

  function refreshOwnPet(): void {
    const pet = advancePet(ownPet.get(), Date.now());
    try {
      if (pet !== ownPet.get()) ownPetTable.put(OWN_PET_ID, pet);
    } catch (error) {
      // The next start derives the same values from the stored timestamps.
      platform.logger.warn(`Storing the advanced pet failed: ${getErrorCode(error)}`);
    }
    publishOwnPet(pet);
  }

  function changeOwnPet(changedPet: OwnPet): void {
    const pet = advancePet(changedPet, Date.now());
    ownPetTable.put(OWN_PET_ID, pet);
    publishOwnPet(pet);
  }

  function receivePet({ peerId }: Session, _id: string, pet: Pet): void {
    const previousPet = peerPets.get().get(peerId);
    if (previousPet && isSamePet(pet, previousPet)) return;
    const peerPet = { ...pet, updatedAt: Date.now() };
    peerPetTable.put(peerId, peerPet);
    peerPets.set(new Map(peerPets.get()).set(peerId, peerPet));
  }

  const subscriptions = [
    ...[ownPet, peerPets, peers.all].map((store) =>
      store.subscribe(() => speciesByFingerprint.set(indexSpecies())),
    ),
    sessions.subscribeToFrames(petFrame, receivePet),
    // Timers can stop in the background, so both events read the clock again.
    platform.appState.subscribe(refreshOwnPet),
    sessions.onSessionOpened((session) => {
      refreshOwnPet();
      sendPet(session);
    }),
  ];

  return {
    ownPet,
    peerPets,
    speciesByFingerprint,
    giveFood: (food) => changeOwnPet(feedPet(ownPet.get(), food, Date.now())),
    setSpecies: (species) => changeOwnPet({ ...ownPet.get(), species }),
    start: refreshOwnPet,
    dispose() {
      clearTimeout(refreshTimer);
      for (const unsubscribe of subscriptions) unsubscribe();
    },
  };
}
