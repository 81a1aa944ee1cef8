import { existsSync } from "node:fs";

import { describe, expect, it } from "vitest";

import {
  createPickedPhoto,
  deliverText,
  findFilesContaining,
  listAttachmentFiles,
  listCacheFiles,
  listTexts,
  sendPhoto,
  waitForStatus,
  writeCacheFile,
} from "../../test/support/chatHelpers";
import { createConnectedDevices, disconnectDevices } from "../../test/support/testDevice";
import type { AttachmentContent } from "../protocol/chatFrames";

async function openConversationWithPhoto() {
  const [sender, receiver] = await createConnectedDevices();
  await sendPhoto(sender, receiver);
  const { key, content } = await waitForStatus(receiver, sender, "delivered");
  const conversation = receiver.chat.openConversation(sender.id);
  const plaintextUri = await conversation.decryptAttachment(key, content as AttachmentContent);
  return { sender, receiver, conversation, key, plaintextUri };
}

describe("unread counts", () => {
  it("counts messages that arrive while the conversation is closed, also after a restart", async () => {
    const [sender, receiver] = await createConnectedDevices();
    await deliverText(sender, receiver, "One");
    await deliverText(sender, receiver, "Two");

    const restartedReceiver = await receiver.restart();

    expect([...restartedReceiver.chat.unreadCounts.get()]).toEqual([[sender.id, 2]]);
  });

  it("clears the count when the conversation opens", async () => {
    const [sender, receiver] = await createConnectedDevices();
    await deliverText(sender, receiver, "One");

    receiver.chat.openConversation(sender.id);

    expect(receiver.chat.unreadCounts.get().size).toBe(0);
  });

  it("does not count a message that arrives in the open conversation", async () => {
    const [sender, receiver] = await createConnectedDevices();
    receiver.chat.openConversation(sender.id);

    await deliverText(sender, receiver, "One");

    expect(receiver.chat.unreadCounts.get().size).toBe(0);
  });

  it("counts a message that arrives in the background until the app returns", async () => {
    const [sender, receiver] = await createConnectedDevices();
    receiver.chat.openConversation(sender.id);
    receiver.appState.set("background");
    await deliverText(sender, receiver, "One");
    expect(receiver.chat.unreadCounts.get().get(sender.id)).toBe(1);

    receiver.appState.set("foreground");

    expect(receiver.chat.unreadCounts.get().size).toBe(0);
  });
});

describe("an open conversation", () => {
  it("loads the newest 50 messages, and older pages on request", async () => {
    const [device, peer] = await createConnectedDevices();
    await disconnectDevices(device, peer);
    const keys = Array.from({ length: 120 }, (_, index) => device.chat.sendText(peer.id, `${index}`).key);
    const conversation = device.chat.openConversation(peer.id);
    const listLoadedKeys = () => conversation.messages.get().map(({ key }) => key);
    expect(listLoadedKeys()).toEqual(keys.slice(70));

    conversation.loadOlderMessages();
    conversation.loadOlderMessages();

    expect(listLoadedKeys()).toEqual(keys);
  });

  it("shows each change of status", async () => {
    const [sender, receiver] = await createConnectedDevices();
    const conversation = sender.chat.openConversation(receiver.id);
    const statuses: unknown[] = [];
    conversation.messages.subscribe(([message]) => statuses.push(message?.status));

    await deliverText(sender, receiver, "Hello");

    expect(statuses).toEqual(["sending", "sent", "delivered"]);
  });

  it("shows a corrupt record as one unreadable message", async () => {
    const [device, peer] = await createConnectedDevices();
    const [, corruptMessage] = ["One", "Two", "Three"].map((text) => device.chat.sendText(peer.id, text));

    device.storage.database.run("UPDATE messages SET body = zeroblob(40) WHERE id = ?", [corruptMessage.key]);

    expect(listTexts(device, peer)).toEqual(["One", "unreadable", "Three"]);
  });

  it("deletes decrypted copies when it closes", async () => {
    const { receiver, conversation } = await openConversationWithPhoto();

    conversation.close();

    expect(listCacheFiles(receiver)).toEqual([]);
  });

  it("leaves no decrypted copy if it closes during decryption", async () => {
    const [sender, receiver] = await createConnectedDevices();
    const { key, content } = await sendPhoto(sender, receiver);
    const conversation = sender.chat.openConversation(receiver.id);
    const decryption = conversation.decryptAttachment(key, content as AttachmentContent);

    conversation.close();

    await expect(decryption).rejects.toThrow();
    expect(listCacheFiles(sender)).toEqual([]);
  });

  it("deletes at start-up the copies that a killed process left", async () => {
    const [device, peer] = await createConnectedDevices();
    await device.chat.stageMedia(peer.id, [{ ...createPickedPhoto(device), mimeType: "image/tiff" }]);
    expect(listCacheFiles(device)).toHaveLength(1);

    expect(listCacheFiles(await device.restart())).toEqual([]);
  });
});

describe("deleting a message", () => {
  it("leaves the peer's copy", async () => {
    const [sender, receiver] = await createConnectedDevices();
    const { key } = await deliverText(sender, receiver, "Hello");

    sender.chat.deleteMessage(key);

    expect([listTexts(sender, receiver), listTexts(receiver, sender)]).toEqual([[], ["Hello"]]);
  });

  it("makes the previous message the last one", async () => {
    const [sender, receiver] = await createConnectedDevices();
    const firstMessage = await deliverText(sender, receiver, "One");

    sender.chat.deleteMessage((await deliverText(sender, receiver, "Two")).key);

    expect(sender.chat.lastMessages.get().get(receiver.id)).toEqual(firstMessage);
  });

  it("deletes its attachment and the decrypted copy", async () => {
    const { receiver, key, plaintextUri } = await openConversationWithPhoto();

    receiver.chat.deleteMessage(key);

    expect(listAttachmentFiles(receiver)).toEqual([]);
    expect(existsSync(plaintextUri)).toBe(false);
  });
});

describe("clearAllHistory", () => {
  it("removes messages, drafts, attachments and cached copies", async () => {
    const { sender, receiver, conversation } = await openConversationWithPhoto();
    receiver.chat.saveDraftText(sender.id, "Draft");

    receiver.chat.clearAllHistory();

    expect(conversation.messages.get()).toEqual([]);
    expect([...listAttachmentFiles(receiver), ...listCacheFiles(receiver)]).toEqual([]);
    const { chat } = await receiver.restart();
    expect([...chat.lastMessages.get(), ...chat.drafts.get()]).toEqual([]);
  });

  it("leaves no ciphertext of a record in the database or its WAL", async () => {
    const [sender, receiver] = await createConnectedDevices();
    await deliverText(sender, receiver, "Hello");
    const [{ body }] = sender.storage.database.query<{ body: Uint8Array }>("SELECT body FROM messages");
    expect(findFilesContaining(sender, body)).not.toEqual([]);

    sender.chat.clearAllHistory();

    expect(findFilesContaining(sender, body)).toEqual([]);
  });

  it("leaves the cache files of other features", async () => {
    const [device] = await createConnectedDevices();
    const uri = writeCacheFile(device, "A picked document");

    device.chat.clearAllHistory();

    expect(existsSync(uri)).toBe(true);
  });

  it("keeps the session usable for attachments", async () => {
    const [sender, receiver] = await createConnectedDevices();
    sender.chat.clearAllHistory();
    receiver.chat.clearAllHistory();

    await sendPhoto(sender, receiver);

    expect(await waitForStatus(receiver, sender, "delivered")).toMatchObject({ content: { kind: "photo" } });
  });
});
