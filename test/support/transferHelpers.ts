import { createHash, randomBytes } from "node:crypto";
import { cpSync, existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";

import type { FileSystem } from "../../src/platform/fileSystem";
import type { Batch, SourceFile, TransferState } from "../../src/transfers/transferTypes";
import { createFakeNetwork } from "./fakeNetwork";
import { createTemporaryDirectory } from "./temporaryDirectory";
import {
  createConnectedDevices,
  waitForRequest,
  type TestDevice,
  type TestDeviceOptions,
} from "./testDevice";
import { waitUntil } from "./waitUntil";

export const CHUNK = 262_144;

/** Writes random bytes to a new path that does not depend on `name`. */
export function createSource(name: string, sizeBytes: number, extra?: Partial<SourceFile>): SourceFile {
  const uri = path.join(createTemporaryDirectory(), "source");
  writeFileSync(uri, randomBytes(sizeBytes));
  return { uri, name, ...extra };
}

export function createSourceDirectory(contentsByPath: Record<string, string | Uint8Array>) {
  const directory = createTemporaryDirectory();
  for (const [filePath, content] of Object.entries(contentsByPath)) {
    mkdirSync(path.dirname(path.join(directory, filePath)), { recursive: true });
    writeFileSync(path.join(directory, filePath), content);
  }
  return directory;
}

export function hashFile(filePath: string) {
  return createHash("sha256").update(readFileSync(filePath)).digest("hex");
}

function listFilePaths(directory: string) {
  if (!existsSync(directory)) return [];
  return readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name));
}

/** Maps each path in the output directory to the SHA-256 of its file. */
export function hashOutputFiles(device: TestDevice) {
  const { outputDirectory } = device.platform.fileSystem;
  return Object.fromEntries(
    listFilePaths(outputDirectory).map((filePath) => [
      path.relative(outputDirectory, filePath),
      hashFile(filePath),
    ]),
  );
}

/** What `hashOutputFiles` returns once `sources` have arrived under their own names. */
export function hashSources(sources: readonly SourceFile[]) {
  return Object.fromEntries(sources.map(({ name, uri }) => [name, hashFile(uri)]));
}

export function listPartialFiles(device: TestDevice) {
  return listFilePaths(path.join(device.platform.fileSystem.dataDirectory, "partial"));
}

export function listTemporarySources(device: TestDevice) {
  return listFilePaths(path.join(device.platform.fileSystem.dataDirectory, "outgoing"));
}

export function waitForOffer(receiver: TestDevice) {
  return waitUntil(() => receiver.transfers.offers.get()[0]);
}

export async function acceptNextOffer(receiver: TestDevice) {
  receiver.transfers.acceptOffer((await waitForOffer(receiver)).id);
}

/** Returns the newest batch that `device` has with `peer`. */
export function getBatch(device: TestDevice, peer: TestDevice) {
  const [batchId] = device.transfers.getBatchIds(peer.id).get();
  return (batchId && device.transfers.getBatch(batchId).get()) || undefined;
}

export function listTransfers(device: TestDevice, batchId: string) {
  const transferIds = device.transfers.getTransferIds(batchId).get();
  return transferIds.flatMap((transferId) => device.transfers.getTransfer(transferId).get() ?? []);
}

export async function waitForState(
  device: TestDevice,
  peer: TestDevice,
  state: TransferState,
): Promise<Batch> {
  await waitUntil(() => getBatch(device, peer)?.state === state);
  return getBatch(device, peer) as Batch;
}

/** Waits until the newest batch has `state` on both devices. */
export async function waitForBoth(sender: TestDevice, receiver: TestDevice, state: TransferState) {
  return {
    sent: await waitForState(sender, receiver, state),
    received: await waitForState(receiver, sender, state),
  };
}

export async function startTransfer(
  sender: TestDevice,
  receiver: TestDevice,
  sources: readonly SourceFile[],
) {
  const [batchId = ""] = sender.transfers.send([receiver.id], sources);
  await acceptNextOffer(receiver);
  return batchId;
}

export async function completeTransfer(
  sender: TestDevice,
  receiver: TestDevice,
  sources: readonly SourceFile[],
) {
  await startTransfer(sender, receiver, sources);
  return waitForBoth(sender, receiver, "done");
}

/** Retries the newest batch on `device`, and approves its connection request on `peer`. */
export async function retryWithReconnect(device: TestDevice, peer: TestDevice) {
  const retry = device.transfers.retryBatch(getBatch(device, peer)?.id ?? "");
  peer.sessions.answerRequest((await waitForRequest(device, peer)).id, "accept");
  return retry;
}

/** Restarts from a copy of the disk as it is now, without what a clean shutdown would save. */
export function killAndRestart(device: TestDevice) {
  const directory = createTemporaryDirectory();
  cpSync(device.directory, directory, { recursive: true });
  return device.restart({ directory });
}

type FileSystemOverride = (fileSystem: FileSystem) => Partial<FileSystem>;

/** A sender and a receiver on fake sockets, each with optional changes to its file system. */
export async function createTransferPair(
  overrides: { sender?: FileSystemOverride; receiver?: FileSystemOverride } = {},
) {
  const network = createFakeNetwork();
  const createOptions = (override?: FileSystemOverride): TestDeviceOptions => ({
    override: ({ fileSystem }, address) => ({
      sockets: network.createSockets(address),
      fileSystem: { ...fileSystem, ...override?.(fileSystem) },
    }),
  });
  const [sender, receiver] = await createConnectedDevices(
    createOptions(overrides.sender),
    createOptions(overrides.receiver),
  );

  const getSenderSocket = () => network.getSocket(sender, receiver);
  return {
    network,
    sender,
    receiver,
    getSenderSocket,
    getReceiverSocket: () => network.getSocket(receiver, sender),
    /** Counts the chunk frames written to the newest connection. */
    countSentChunks: () => getSenderSocket().sentFrames.filter(({ type }) => type === "chunk").length,
    /** Starts a transfer, and loses its data after `chunkCount` chunks, until the next fileMeta. */
    async pauseAfterChunks(sources: readonly SourceFile[], chunkCount: number) {
      let deliveredCount = 0;
      let deliveredBytes = 0;
      getSenderSocket().interceptFrames((frame) => {
        if (deliveredCount === chunkCount) {
          if (frame.type === "fileMeta") getSenderSocket().interceptFrames((laterFrame) => laterFrame);
          return frame.type === "chunk" || frame.type === "fileDone" ? null : frame;
        }
        if (frame.type !== "chunk") return frame;
        deliveredCount += 1;
        deliveredBytes += frame.payload.length - 4;
        return frame;
      });
      const batchId = await startTransfer(sender, receiver, sources);
      await waitUntil(
        () =>
          deliveredCount === chunkCount && getBatch(receiver, sender)?.transferredBytes === deliveredBytes,
      );
      return batchId;
    },
  };
}

/** Drops the connection after 12 of a file's 20 chunks. */
export async function dropAtSixtyPercent() {
  const pair = await createTransferPair();
  const source = createSource("video.mp4", 20 * CHUNK);
  const batchId = await pair.pauseAfterChunks([source], 12);
  pair.getSenderSocket().drop();
  return { ...pair, source, batchId };
}
