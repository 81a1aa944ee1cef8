import { randomUUID } from "node:crypto";
import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";

import type { Message } from "../../src/chat/chatTypes";
import { hasAttachment } from "../../src/chat/message";
import { MessageRepository } from "../../src/chat/messageRepository";
import type { PickedMedia } from "../../src/platform/chatMedia";
import { createFakeNetwork } from "./fakeNetwork";
import { createConnectedDevices, type TestDevice } from "./testDevice";
import { waitUntil } from "./waitUntil";

/** Two connected devices whose frames can be dropped or corrupted. */
export async function createFaultyPair() {
  const network = createFakeNetwork();
  const [sender, receiver] = await createConnectedDevices(network.deviceOptions, network.deviceOptions);
  return {
    sender,
    receiver,
    senderSocket: network.getSocket(sender, receiver),
    receiverSocket: network.getSocket(receiver, sender),
  };
}

/** Reads the stored history without marking it as read. */
export function listMessages(device: TestDevice, peer: TestDevice) {
  return new MessageRepository(device.storage).listMessages(peer.id, 1000);
}

export function listTexts(device: TestDevice, peer: TestDevice) {
  return listMessages(device, peer).map(({ content }) =>
    content.kind === "text" ? content.text : content.kind,
  );
}

/** Resolves to the newest message of the conversation once it has `status`. */
export function waitForStatus(device: TestDevice, peer: TestDevice, status: Message["status"]) {
  return waitUntil(() => {
    const message = device.chat.lastMessages.get().get(peer.id);
    return message?.status === status ? message : undefined;
  }) as Promise<Message>;
}

export function deliverText(sender: TestDevice, receiver: TestDevice, text: string) {
  sender.chat.sendText(receiver.id, text);
  return waitForStatus(sender, receiver, "delivered");
}

export function writeCacheFile(device: TestDevice, bytes: Uint8Array | string) {
  const uri = path.join(device.platform.fileSystem.cacheDirectory, randomUUID());
  writeFileSync(uri, bytes);
  return uri;
}

export function createPickedPhoto(
  device: TestDevice,
  bytes: Uint8Array | string = "photo bytes",
): PickedMedia {
  const uri = writeCacheFile(device, bytes);
  return {
    kind: "photo",
    uri,
    name: "photo.jpg",
    mimeType: "image/jpeg",
    width: 4,
    height: 3,
    durationMs: 0,
  };
}

export async function sendPhoto(sender: TestDevice, receiver: TestDevice, bytes?: Uint8Array | string) {
  await sender.chat.stageMedia(receiver.id, [createPickedPhoto(sender, bytes)]);
  return sender.chat.sendDraft(receiver.id)[0];
}

export async function readAttachment(device: TestDevice, { peerId, key, content }: Message) {
  if (!hasAttachment(content)) throw new Error(`A message of kind ${content.kind} has no attachment`);
  const conversation = device.chat.openConversation(peerId);
  try {
    return readFileSync(await conversation.decryptAttachment(key, content));
  } finally {
    conversation.close();
  }
}

export function listFiles(directory: string) {
  return readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name));
}

export function listCacheFiles(device: TestDevice) {
  return listFiles(device.platform.fileSystem.cacheDirectory);
}

export function listAttachmentFiles(device: TestDevice) {
  return listFiles(path.join(device.platform.fileSystem.dataDirectory, "attachments"));
}

/** Returns the files of the device, its database and WAL included, that contain `needle`. */
export function findFilesContaining(device: TestDevice, needle: Uint8Array | string) {
  return listFiles(device.directory).filter((file) => readFileSync(file).includes(Buffer.from(needle)));
}
