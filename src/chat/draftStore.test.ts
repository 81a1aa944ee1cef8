import { existsSync, truncateSync } from "node:fs";

import { describe, expect, it } from "vitest";

import {
  createPickedPhoto,
  findFilesContaining,
  listAttachmentFiles,
  listCacheFiles,
  listTexts,
} from "../../test/support/chatHelpers";
import { createConnectedDevices } from "../../test/support/testDevice";

async function createDeviceWithDraft(text = "Unsent words") {
  const [device, peer] = await createConnectedDevices();
  device.chat.saveDraftText(peer.id, text);
  await device.chat.stageMedia(peer.id, [createPickedPhoto(device, "Unsent photo")]);
  return { device, peer };
}

describe("drafts", () => {
  it("survives a restart with its text and attachments", async () => {
    const { device, peer } = await createDeviceWithDraft();

    const { chat } = await device.restart();

    expect(chat.drafts.get().get(peer.id)).toMatchObject({
      text: "Unsent words",
      attachments: [{ content: { kind: "photo" } }],
    });
  });

  it("leaves no plaintext on the disk", async () => {
    const { device } = await createDeviceWithDraft();

    expect(findFilesContaining(device, "Unsent")).toEqual([]);
  });

  it("is empty after sending", async () => {
    const { device, peer } = await createDeviceWithDraft();

    device.chat.sendDraft(peer.id);

    expect((await device.restart()).chat.drafts.get().size).toBe(0);
  });

  it("sends nothing and keeps the draft if its text is too long", async () => {
    const { device, peer } = await createDeviceWithDraft("a".repeat(4001));

    expect(() => device.chat.sendDraft(peer.id)).toThrow(RangeError);

    expect(listTexts(device, peer)).toEqual([]);
    expect((await device.restart()).chat.drafts.get().get(peer.id)?.attachments).toHaveLength(1);
  });

  it("deletes the ciphertext of a removed attachment", async () => {
    const { device, peer } = await createDeviceWithDraft();

    device.chat.unstageAttachment(peer.id, device.chat.drafts.get().get(peer.id)?.attachments[0].id ?? "");

    expect(listAttachmentFiles(device)).toEqual([]);
  });

  it("refuses a file above 200 MB", async () => {
    const [device, peer] = await createConnectedDevices();
    const photo = createPickedPhoto(device);
    truncateSync(photo.uri, 200_000_001);

    const [refusal] = await device.chat.stageMedia(peer.id, [photo]);

    expect(refusal).toMatchObject({ reason: "tooLarge", sizeBytes: 200_000_001 });
    expect(existsSync(refusal.media.uri)).toBe(true);
  });

  it("refuses a format that one of the phone systems cannot display, and stages the rest", async () => {
    const [device, peer] = await createConnectedDevices();
    const media = [{ ...createPickedPhoto(device), mimeType: "image/heic" }, createPickedPhoto(device)];

    const refusals = await device.chat.stageMedia(peer.id, media);

    expect(refusals).toMatchObject([{ reason: "unsupportedFormat" }]);
    expect(device.chat.drafts.get().get(peer.id)?.attachments).toHaveLength(1);
  });

  it("leaves no file behind if the draft cannot be stored", async () => {
    const [device, peer] = await createConnectedDevices();
    device.storage.database.execute("PRAGMA query_only = ON");

    const staging = device.chat.stageMedia(peer.id, [createPickedPhoto(device), createPickedPhoto(device)]);

    await expect(staging).rejects.toThrow();
    expect([...listCacheFiles(device), ...listAttachmentFiles(device)]).toEqual([]);
  });
});
