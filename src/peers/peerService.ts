import { createId } from "../common/createId";
import { createStore, setMapEntry, type ReadableStore } from "../common/store";
import type { Storage } from "../storage/openStorage";
import { createRecordTable } from "../storage/recordTable";
import {
  blockedDeviceSchema,
  peerRecordSchema,
  savedDeviceSchema,
  type BlockedDevice,
  type Peer,
  type PeerRecord,
  type SavedDevice,
} from "./peer";

/** Every change is stored before it is published, and throws if it cannot be stored. */
export interface PeerService {
  /** By peer id. */
  readonly all: ReadableStore<ReadonlyMap<string, Peer>>;
  readonly blockedDevices: ReadableStore<readonly BlockedDevice[]>;
  getPeer(peerId: string): Peer | undefined;
  addPeer(peerId: string, record: PeerRecord): void;
  updatePeer(peerId: string, changes: Partial<PeerRecord>): void;
  /** Adds the peer to the Library, or edits its entry. */
  saveDevice(peerId: string, changes?: Partial<Pick<SavedDevice, "nickname" | "groupId">>): void;
  /** Removes the peer from the Library. Its fingerprint and history stay. */
  deleteSavedDevice(peerId: string): void;
  isBlocked(fingerprint: string): boolean;
  blockDevice(device: Pick<BlockedDevice, "name" | "fingerprint">): void;
  unblockDevice(fingerprint: string): void;
}

function buildPeer(id: string, record: PeerRecord, savedDevice: SavedDevice | null): Peer {
  return { ...record, id, savedDevice, displayName: savedDevice?.nickname ?? record.name };
}

export function createPeerService(storage: Storage): PeerService {
  const peerTable = createRecordTable(storage, "peers", peerRecordSchema);
  const savedDeviceTable = createRecordTable(storage, "saved_devices", savedDeviceSchema);
  const blockedDeviceTable = createRecordTable(storage, "blocked_devices", blockedDeviceSchema);

  const savedDevices = savedDeviceTable.getAll();
  const all = createStore<ReadonlyMap<string, Peer>>(
    new Map(
      [...peerTable.getAll()].map(([id, record]) => [
        id,
        buildPeer(id, record, savedDevices.get(id) ?? null),
      ]),
    ),
  );
  const blockedDevices = createStore<readonly BlockedDevice[]>(
    [...blockedDeviceTable.getAll()].map(([id, device]) => ({ ...device, id })),
  );

  function requirePeer(peerId: string): Peer {
    const peer = all.get().get(peerId);
    if (!peer) throw new RangeError(`peerId ${peerId} is not a known peer`);
    return peer;
  }

  function publishPeer(id: string, record: PeerRecord, savedDevice: SavedDevice | null): void {
    setMapEntry(all, id, buildPeer(id, record, savedDevice));
  }

  function findBlockedDevice(fingerprint: string): BlockedDevice | undefined {
    return blockedDevices.get().find((device) => device.fingerprint === fingerprint);
  }

  return {
    all,
    blockedDevices,
    getPeer: (peerId) => all.get().get(peerId),
    addPeer(peerId, record) {
      peerTable.put(peerId, record);
      publishPeer(peerId, record, null);
    },
    updatePeer(peerId, changes) {
      const peer = requirePeer(peerId);
      const record = peerRecordSchema.parse({ ...peer, ...changes });
      peerTable.put(peerId, record);
      publishPeer(peerId, record, peer.savedDevice);
    },
    saveDevice(peerId, changes) {
      const peer = requirePeer(peerId);
      const savedDevice = {
        nickname: null,
        groupId: null,
        createdAt: Date.now(),
        ...peer.savedDevice,
        ...changes,
      };
      savedDeviceTable.put(peerId, savedDevice);
      publishPeer(peerId, peer, savedDevice);
    },
    deleteSavedDevice(peerId) {
      savedDeviceTable.delete(peerId);
      publishPeer(peerId, requirePeer(peerId), null);
    },
    isBlocked: (fingerprint) => findBlockedDevice(fingerprint) !== undefined,
    blockDevice({ name, fingerprint }) {
      if (findBlockedDevice(fingerprint)) return;
      const id = createId();
      const record = { name, fingerprint, blockedAt: Date.now() };
      blockedDeviceTable.put(id, record);
      blockedDevices.set([...blockedDevices.get(), { ...record, id }]);
    },
    unblockDevice(fingerprint) {
      const blockedDevice = findBlockedDevice(fingerprint);
      if (!blockedDevice) return;
      blockedDeviceTable.delete(blockedDevice.id);
      blockedDevices.set(blockedDevices.get().filter((device) => device !== blockedDevice));
    },
  };
}
