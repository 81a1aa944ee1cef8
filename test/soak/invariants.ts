import { existsSync, readFileSync } from "node:fs";
import path from "node:path";

import { listFiles, type DeviceSnapshot } from "./deviceSnapshot";
import type { Ledger } from "./workload";

// Each function returns one line for each violation.

function findSnapshot(snapshots: DeviceSnapshot[], peerId: string) {
  return snapshots.find(({ deviceId }) => deviceId === peerId);
}

/** The output directories hold exactly the files shown as received, once each, with their source's content. */
export function checkFiles(snapshots: DeviceSnapshot[], { hashesByPath }: Ledger) {
  return snapshots.flatMap(({ sentFiles, receivedPaths, outputHashes }) => [
    ...sentFiles
      .filter((file) => !findSnapshot(snapshots, file.peerId)?.receivedPaths.includes(file.path))
      .map((file) => `${file.path} is done on the sender and not on the receiver`),
    ...receivedPaths
      .filter((filePath) => !outputHashes[filePath] || outputHashes[filePath] !== hashesByPath.get(filePath))
      .map((filePath) => `${filePath} is done and does not match a source`),
    ...receivedPaths
      .filter((filePath, index) => receivedPaths.indexOf(filePath) !== index)
      .map((filePath) => `${filePath} is shown more than once`),
    ...Object.keys(outputHashes)
      .filter((filePath) => !receivedPaths.includes(filePath))
      .map((filePath) => `${filePath} is in the output directory and is not shown`),
  ]);
}

/** No stored message is lost, and each delivered one is on the peer once, with the same text or attachment. */
export function checkMessages(snapshots: DeviceSnapshot[], { textsById, sourceHashes }: Ledger) {
  const violations = [];
  const sentIds = new Set<string>();
  for (const { deviceId, messages } of snapshots) {
    for (const { id, peerId, direction, status, kind, body } of messages) {
      if (direction === "in") continue;
      sentIds.add(id);
      if (status !== "delivered") continue;
      const copies = (findSnapshot(snapshots, peerId)?.messages ?? []).filter(
        (copy) =>
          copy.direction === "in" &&
          copy.peerId === deviceId &&
          (copy.id === id || (kind === "text" && copy.body === body)),
      );
      const isIntact = kind === "text" ? (textsById.get(id) ?? body) === body : sourceHashes.has(body ?? "");
      if (copies.length !== 1)
        violations.push(`delivered message ${id} has ${copies.length} copies on the peer`);
      else if (!isIntact || copies[0].body !== body)
        violations.push(`delivered message ${id} has another body`);
    }
  }
  const lostIds = [...textsById.keys()].filter((id) => !sentIds.has(id));
  return [...violations, ...lostIds.map((id) => `message ${id} was stored and is lost`)];
}

/** Applies once every transfer is done or removed, and every conversation is closed. */
export function checkTemporaryFiles(directory: string, { messages }: DeviceSnapshot) {
  const messageKeys = new Set(messages.map(({ key }) => key));
  return ["data/partial", "data/outgoing", "data/cache", "data/attachments", "picker"].flatMap(
    (subdirectory) =>
      listFiles(path.join(directory, subdirectory))
        .filter((name) => !messageKeys.has(name))
        .map((name) => `${subdirectory}/${name} is left over`),
  );
}

export function listUncaughtErrors(directory: string): string[] {
  const filePath = path.join(directory, "errors.jsonl");
  if (!existsSync(filePath)) return [];
  return readFileSync(filePath, "utf8")
    .trim()
    .split("\n")
    .map((line) => JSON.parse(line));
}
