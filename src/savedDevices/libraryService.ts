import * as z from "zod";

import { createId } from "../common/createId";
import { MAX_DISPLAY_NAME_LENGTH, MAX_GROUP_NAME_LENGTH } from "../common/limits";
import { getNameKey, normalizeName, validateName, type NameError } from "../common/names";
import { createStore, type ReadableStore } from "../common/store";
import type { ServiceContext } from "../sessions/serviceContext";
import { createRecordTable } from "../storage/recordTable";

const groupRecordSchema = z.object({ name: z.string(), sortOrder: z.number() });

export interface DeviceGroup extends z.infer<typeof groupRecordSchema> {
  id: string;
}

export type GroupNameError = NameError | "duplicate";

/** Every change is stored before it is published, and throws if it is invalid or cannot be stored. */
export interface LibraryService {
  /** In the user's order. */
  readonly groups: ReadableStore<readonly DeviceGroup[]>;
  /** The ids of unsaved peers that this device dialled for a first connection since the app started. */
  readonly saveOffers: ReadableStore<ReadonlySet<string>>;
  dismissSaveOffer(peerId: string): void;
  /** `groupId` is the group being renamed, which may keep its own name. */
  validateGroupName(name: string, groupId?: string): GroupNameError | null;
  createGroup(name: string): DeviceGroup;
  renameGroup(groupId: string, name: string): void;
  moveGroup(groupId: string, targetIndex: number): void;
  /** Its devices move to Ungrouped. */
  deleteGroup(groupId: string): void;
  /** Saves the peer if it is not saved yet. A blank `nickname` removes the nickname. */
  editDevice(peerId: string, changes: { nickname: string; groupId: string | null }): void;
}

export function isNicknameTooLong(nickname: string): boolean {
  return validateName(nickname, MAX_DISPLAY_NAME_LENGTH) === "tooLong";
}

export function createLibraryService({ storage, peers, sessions }: ServiceContext): LibraryService {
  const groupTable = createRecordTable(storage, "device_groups", groupRecordSchema);
  const groups = createStore<readonly DeviceGroup[]>(
    [...groupTable.getAll()]
      .map(([id, record]) => ({ ...record, id }))
      .sort((first, second) => first.sortOrder - second.sortOrder),
  );
  const saveOffers = createStore<ReadonlySet<string>>(new Set());

  function dismissSaveOffer(peerId: string): void {
    saveOffers.set(new Set([...saveOffers.get()].filter((offeredId) => offeredId !== peerId)));
  }

  function requireGroup(groupId: string): DeviceGroup {
    const group = groups.get().find(({ id }) => id === groupId);
    if (!group) throw new RangeError(`groupId ${groupId} is not a known group`);
    return group;
  }

  function validateGroupName(name: string, groupId?: string): GroupNameError | null {
    const nameKey = getNameKey(name);
    const isDuplicate = groups
      .get()
      .some((group) => group.id !== groupId && getNameKey(group.name) === nameKey);
    return validateName(name, MAX_GROUP_NAME_LENGTH) ?? (isDuplicate ? "duplicate" : null);
  }

  function requireValidName(name: string, groupId?: string): string {
    const nameError = validateGroupName(name, groupId);
    if (nameError)
      throw new RangeError(`name is ${nameError}; expected 1 to ${MAX_GROUP_NAME_LENGTH} characters, unique`);
    return normalizeName(name);
  }

  function storeGroup({ id, name, sortOrder }: DeviceGroup): void {
    groupTable.put(id, { name, sortOrder });
  }

  sessions.onSessionOpened(({ peerId, isInitiator, isFirstConnection }) => {
    if (isInitiator && isFirstConnection) saveOffers.set(new Set(saveOffers.get()).add(peerId));
  });
  peers.all.subscribe(() => {
    for (const peerId of saveOffers.get()) {
      if (peers.getPeer(peerId)?.savedDevice) dismissSaveOffer(peerId);
    }
  });

  return {
    groups,
    saveOffers,
    dismissSaveOffer,
    validateGroupName,
    createGroup(name) {
      const sortOrder = (groups.get().at(-1)?.sortOrder ?? -1) + 1;
      const group = { id: createId(), name: requireValidName(name), sortOrder };
      storeGroup(group);
      groups.set([...groups.get(), group]);
      return group;
    },
    renameGroup(groupId, name) {
      const renamedGroup = { ...requireGroup(groupId), name: requireValidName(name, groupId) };
      storeGroup(renamedGroup);
      groups.set(groups.get().map((group) => (group.id === groupId ? renamedGroup : group)));
    },
    moveGroup(groupId, targetIndex) {
      const reorderedGroups = groups.get().filter(({ id }) => id !== groupId);
      reorderedGroups.splice(Math.max(0, targetIndex), 0, requireGroup(groupId));
      const numberedGroups = reorderedGroups.map((group, sortOrder) => ({ ...group, sortOrder }));
      storage.runInTransaction(() => numberedGroups.forEach(storeGroup));
      groups.set(numberedGroups);
    },
    deleteGroup(groupId) {
      for (const peer of peers.all.get().values()) {
        if (peer.savedDevice?.groupId === groupId) peers.saveDevice(peer.id, { groupId: null });
      }
      groupTable.delete(groupId);
      groups.set(groups.get().filter(({ id }) => id !== groupId));
    },
    editDevice(peerId, { nickname, groupId }) {
      if (isNicknameTooLong(nickname))
        throw new RangeError(`nickname has more than ${MAX_DISPLAY_NAME_LENGTH} characters`);
      if (groupId !== null) requireGroup(groupId);
      peers.saveDevice(peerId, { nickname: normalizeName(nickname) || null, groupId });
    },
  };
}
