import { createHash } from "node:crypto";
import { mkdirSync, writeFileSync } from "node:fs";
import path from "node:path";

import { CHUNK_SIZE_BYTES as CHUNK } from "../../src/common/limits";
import type { Random } from "./random";
import type { SoakDevice } from "./soakDevice";

const SOURCE_SIZES = [1, 700, 5000, 40_000, CHUNK, CHUNK + 1, 3 * CHUNK - 1, 6 * CHUNK, 12 * CHUNK + 5];
const SMALL_SOURCE_COUNT = 4;
const ACTION_WEIGHTS = {
  sendText: 8,
  sendPhoto: 3,
  sendFiles: 4,
  sendDirectory: 1,
  cancelBatch: 1,
  retry: 3,
};

/** What the devices were asked to send: the reference that their state is checked against. */
export interface Ledger {
  /** The SHA-256 of the source, by the path under which the file must arrive. */
  hashesByPath: Map<string, string>;
  sourceHashes: Set<string>;
  /** The messages that a sender has confirmed as stored, by message id. */
  textsById: Map<string, string>;
}

function createSources(directory: string, random: Random) {
  mkdirSync(directory);
  return SOURCE_SIZES.map((sizeBytes) => {
    const uri = path.join(directory, String(sizeBytes));
    const bytes = random.drawBytes(sizeBytes);
    writeFileSync(uri, bytes);
    return { uri, sha256: createHash("sha256").update(bytes).digest("hex") };
  });
}

export function createWorkload(sourceDirectory: string, random: Random) {
  const sources = createSources(sourceDirectory, random);
  const ledger: Ledger = {
    hashesByPath: new Map(),
    sourceHashes: new Set(sources.map(({ sha256 }) => sha256)),
    textsById: new Map(),
  };

  function selectFiles(fileCount: number, candidates: typeof sources, directoryPath: string[]) {
    const isTemporary = random.drawInteger(3) === 0;
    return Array.from({ length: fileCount }, () => {
      const { uri, sha256 } = random.drawItem(candidates);
      const name = `file-${ledger.hashesByPath.size}.bin`;
      ledger.hashesByPath.set(path.join(...directoryPath, name), sha256);
      return { uri, name, directoryPath, isTemporary };
    });
  }

  const actions = {
    async sendText(device: SoakDevice, peerId: string) {
      const text = `Message ${random.drawBytes(8 + random.drawInteger(200)).toString("hex")}`;
      const id = await device.tryCall("sendText", peerId, text);
      if (id) ledger.textsById.set(id, text);
    },
    sendPhoto: (device: SoakDevice, peerId: string) =>
      device.tryCall("sendPhoto", peerId, random.drawItem(sources).uri),
    sendFiles: (device: SoakDevice, peerId: string) =>
      device.tryCall("sendFiles", peerId, selectFiles(1 + random.drawInteger(3), sources, [])),
    sendDirectory: (device: SoakDevice, peerId: string) =>
      device.tryCall(
        "sendFiles",
        peerId,
        selectFiles(10 + random.drawInteger(60), sources.slice(0, SMALL_SOURCE_COUNT), ["directory"]),
      ),
    cancelBatch: (device: SoakDevice, peerId: string) => device.tryCall("cancelNewestBatch", peerId),
    retry: (device: SoakDevice, peerId: string) => device.tryCall("retryFailures", peerId),
  };

  return {
    ledger,
    /** Draws all of its random values before it returns, so timing cannot change the sequence. */
    runAction: (device: SoakDevice, peer: SoakDevice) =>
      actions[random.drawWeightedKey(ACTION_WEIGHTS)](device, peer.contact.peerId),
  };
}

export type Workload = ReturnType<typeof createWorkload>;
