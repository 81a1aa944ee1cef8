import { existsSync, readdirSync } from "node:fs";
import path from "node:path";

import type { Message } from "../../src/chat/chatTypes";
import { hasAttachment } from "../../src/chat/message";
import type { Services } from "../../src/shell/createServices";

export type DeviceSnapshot = Awaited<ReturnType<typeof takeSnapshot>>;

export function listBatches({ transfers }: Services, peerId: string) {
  const batchIds = transfers.getBatchIds(peerId).get();
  return batchIds.flatMap((batchId) => transfers.getBatch(batchId).get() ?? []);
}

/** The whole conversation, as its screen shows it. */
export function listMessages({ chat }: Services, peerId: string) {
  const conversation = chat.openConversation(peerId);
  let messages;
  do {
    messages = conversation.messages.get();
    conversation.loadOlderMessages();
  } while (messages !== conversation.messages.get());
  conversation.close();
  return messages;
}

/** Paths are relative to `directory`. */
export function listFiles(directory: string) {
  if (!existsSync(directory)) return [];
  return readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => path.relative(directory, path.join(entry.parentPath, entry.name)));
}

/** Describes each message and batch that is not at rest or, with `isFailureIncluded`, needs a Retry. */
export function listUnfinishedItems(services: Services, isFailureIncluded: boolean) {
  return [...services.peers.all.get().keys()].flatMap((peerId) => [
    ...listMessages(services, peerId)
      .filter(({ status }) => status !== "delivered" && (isFailureIncluded || status !== "failed"))
      .map(({ id, direction, status, failure }) => `message ${id} (${direction}) is ${status}, ${failure}`),
    ...listBatches(services, peerId)
      .filter(({ state }) => state !== "done" && state !== "cancelled")
      .filter(({ state, direction }) => state !== "failed" || (isFailureIncluded && direction === "out"))
      .map(
        ({ firstNames, direction, state, stopReason }) =>
          `batch of ${firstNames[0]} (${direction}) is ${state}, ${stopReason}`,
      ),
  ]);
}

/** Returns the text, or the SHA-256 of the decrypted attachment of a delivered message. */
async function readBody({ chat, platform }: Services, { peerId, key, content, status }: Message) {
  if (content.kind === "text") return content.text;
  if (!hasAttachment(content) || status !== "delivered") return null;
  const conversation = chat.openConversation(peerId);
  try {
    return await platform.fileSystem.hashFile(await conversation.decryptAttachment(key, content));
  } catch {
    return "undecryptable";
  } finally {
    conversation.close();
  }
}

/** What the device shows, and what its output directory holds. */
export async function takeSnapshot(services: Services) {
  const { transfers, platform } = services;
  const { outputDirectory, hashFile } = platform.fileSystem;
  const peerIds = [...services.peers.all.get().keys()];

  const messages = [];
  for (const message of peerIds.flatMap((peerId) => listMessages(services, peerId))) {
    const { id, key, peerId, direction, status, content } = message;
    const body = await readBody(services, message);
    messages.push({ id, key, peerId, direction, status, kind: content.kind, body });
  }

  const outputHashes: Record<string, string> = {};
  for (const filePath of listFiles(outputDirectory)) {
    outputHashes[filePath] = await hashFile(path.join(outputDirectory, filePath));
  }

  const batches = peerIds.flatMap((peerId) => listBatches(services, peerId));
  const sentFiles = batches
    .filter(({ direction }) => direction === "out")
    .flatMap(({ id }) => transfers.getTransferIds(id).get())
    .flatMap((transferId) => transfers.getTransfer(transferId).get() ?? [])
    .filter(({ state }) => state === "done")
    .map(({ peerId, directoryPath, name }) => ({ peerId, path: path.join(...directoryPath, name) }));
  const receivedPaths = (await transfers.findReceivedFiles()).map(({ uri }) =>
    path.relative(outputDirectory, uri),
  );

  return { deviceId: services.identity.deviceId, messages, sentFiles, receivedPaths, outputHashes };
}
