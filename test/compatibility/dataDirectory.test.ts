import { cpSync, readFileSync } from "node:fs";
import path from "node:path";

import { beforeEach, describe, expect, it } from "vitest";
import * as z from "zod";

import { createNodePlatform } from "../../dev/peer/createNodePlatform";
import { InvitationTokens } from "../../src/invitations/invitationTokens";
import { createServices, type Services } from "../../src/shell/createServices";
import type { EncryptedRow } from "../../src/storage/recordCipher";
import { listFiles } from "../support/chatHelpers";
import { createTemporaryDirectory } from "../support/temporaryDirectory";
import { setFixtureTime } from "./fixtureDevices";
import { DEVICE_FIXTURE_DIRECTORY } from "./fixturePaths";

const TABLET_ID = "00000000-0000-4000-8000-000000000002";
const NOON = 1_798_804_800_000;

let phone: Services;
let logLines: string[];

beforeEach(async () => {
  setFixtureTime();
  const directory = createTemporaryDirectory();
  cpSync(DEVICE_FIXTURE_DIRECTORY, directory, { recursive: true });
  const platform = createNodePlatform({
    dataDirectory: path.join(directory, "data"),
    outputDirectory: path.join(directory, "output"),
    address: "127.0.0.1",
  });
  logLines = [];
  phone = await createServices({ ...platform, logger: { warn: (line) => logLines.push(line) } });
  return () => phone.dispose();
});

/** Returns the decrypted records of every encrypted table, by table name. */
function decryptTables() {
  const { database, cipher } = phone.storage;
  const tables = database.query<{ name: string }>(
    "SELECT name FROM sqlite_schema WHERE type = 'table' AND sql LIKE '%nonce%'",
  );
  return tables.map(({ name }) => ({
    name,
    records: database
      .query<EncryptedRow>(`SELECT id, nonce, body FROM ${name}`)
      .map((row) => cipher.decrypt(name, row, z.unknown())),
  }));
}

function listTransfers() {
  const { transfers } = phone;
  return transfers
    .getBatchIds(TABLET_ID)
    .get()
    .flatMap((batchId) => transfers.getTransferIds(batchId).get())
    .map((transferId) => transfers.getTransfer(transferId).get());
}

describe("the version 1 data directory", () => {
  it("has a record in each of its 12 encrypted tables, and all of them are readable", () => {
    const records = decryptTables().map((table) => table.records);
    expect(records.filter(({ length }) => length > 0)).toHaveLength(12);
    expect(records.flat()).not.toContain(null);
    expect(logLines).toEqual([]);
  });

  it("holds no absolute path", () => {
    const contents = listFiles(DEVICE_FIXTURE_DIRECTORY).map((filePath) => readFileSync(filePath, "latin1"));
    expect(JSON.stringify(decryptTables())).not.toContain('"/');
    expect(contents.filter((content) => content.includes("lanyard-test-"))).toEqual([]);
  });

  it("has the identity", () => {
    expect(phone.identity.displayName.get()).toBe("Fixture phone");
    expect(phone.identity).toMatchObject({
      deviceId: "00000000-0000-4000-8000-000000000001",
      fingerprint: "f857ae4ed6e34e33761aea25caaee3fe54a15960fb92dcd63a375ab121deb2a9",
    });
  });

  it("has the preferences", async () => {
    await phone.invitations.start();
    expect(phone.settings.appearance.get()).toBe("dark");
    expect(phone.settings.isOnboardingComplete.get()).toBe(true);
    expect(phone.discovery.isEnabled.get()).toBe(false);
    expect(phone.discovery.sortOrder.get()).toBe("name");
    expect(phone.transfers.shouldSaveToGallery.get()).toBe(true);
    expect(phone.invitations.isEnabled.get()).toBe(true);
  });

  it("has the groups in order", () => {
    expect(phone.library.groups.get()).toMatchObject([{ name: "Home" }, { name: "Work" }]);
  });

  it("has a saved and an unsaved peer", () => {
    expect(Object.fromEntries(phone.peers.all.get())).toMatchObject({
      [TABLET_ID]: {
        name: "Kitchen tablet",
        fingerprint: "5a07a723c7956830ae2e6be0ef71b3991162f5ea42d2d54b869cf216734d78d3",
        lastHost: "192.168.1.2",
        lastPort: 47474,
        lastSeenAt: NOON + 44_000,
        savedDevice: { nickname: "Tablet", groupId: phone.library.groups.get()[0].id, createdAt: NOON },
      },
      "00000000-0000-4000-8000-000000000003": {
        name: "Studio laptop",
        fingerprint: "df82ce6080b0efd08d4ae63a2244ff6cbea9a5475268cdade337122ecc67f2a6",
        savedDevice: null,
      },
    });
  });

  it("has the blocked device", () => {
    expect(phone.peers.blockedDevices.get()).toMatchObject([
      { name: "Blocked phone", fingerprint: "cd".repeat(32), blockedAt: NOON },
    ]);
  });

  it("has the invitation tokens of both directions", () => {
    const tokens = new InvitationTokens(phone, async () => null);
    expect(tokens.getIssuedToken(TABLET_ID)).toBe("b1".repeat(32));
    expect(tokens.findIssuerId("b2".repeat(32))).toBe(TABLET_ID);
  });

  it("has the unread count", () => {
    expect([...phone.chat.unreadCounts.get()]).toEqual([[TABLET_ID, 3]]);
  });

  it("has a message of each kind", () => {
    const delivered = { status: "delivered", createdAt: NOON };
    expect(phone.chat.openConversation(TABLET_ID).messages.get()).toMatchObject([
      { ...delivered, direction: "out", content: { kind: "text", text: "Hello 👋" } },
      {
        ...delivered,
        direction: "out",
        content: { kind: "photo", mimeType: "image/jpeg", width: 4, height: 3 },
      },
      { ...delivered, direction: "in", content: { kind: "video", mimeType: "video/mp4", durationMs: 2500 } },
      {
        ...delivered,
        direction: "in",
        content: { kind: "voice", durationMs: 1500, waveform: Array(40).fill(50) },
      },
      { ...delivered, direction: "in", content: { kind: "text", text: "こんにちは" } },
      { status: "sending", direction: "out", content: { kind: "text", text: "Waits for a session" } },
    ]);
  });

  it.each([
    ["photo", "photo bytes"],
    ["video", "video bytes"],
    ["voice", "voice bytes"],
  ])("has a %s attachment that decrypts", async (kind, expectedContent) => {
    const conversation = phone.chat.openConversation(TABLET_ID);
    const { key, content } = conversation.messages.get().find((message) => message.content.kind === kind);
    expect(readFileSync(await conversation.decryptAttachment(key, content), "utf8")).toBe(expectedContent);
  });

  it("has a draft with a text and a photo", async () => {
    const [photo, text] = phone.chat.sendDraft(TABLET_ID);
    const uri = await phone.chat.openConversation(TABLET_ID).decryptAttachment(photo.key, photo.content);
    expect(readFileSync(uri, "utf8")).toBe("draft photo bytes");
    expect(text.content).toEqual({ kind: "text", text: "Unsent draft" });
  });

  it("has a partial, a received and a sent transfer", () => {
    expect(listTransfers()).toMatchObject([
      {
        name: "partial.bin",
        direction: "in",
        state: "failed",
        stopReason: "connectionLost",
        canRetry: true,
        transferredBytes: 262_144,
        totalBytes: 262_244,
        sha256: "fb9cf9fc88d5c8bcdc28a327f5de65e147f7d4247035dae19bb9f62269cd10b4",
      },
      {
        name: "notes.txt",
        directoryPath: ["Trip"],
        direction: "in",
        state: "done",
        completedAt: NOON + 43_000,
        sha256: "75883cb1f59b65af3262488293b7dd6d566ac6a57969037909bc49d460b309d0",
      },
      {
        name: "sent.txt",
        direction: "out",
        state: "done",
        sha256: "a391f8fafe47bafcd1a995010dc99f3945e5a0a975821ed8e198fd2f315439fb",
      },
    ]);
  });

  it("keeps the partial file for a resume", () => {
    const partialPaths = listFiles(path.join(phone.platform.fileSystem.dataDirectory, "partial"));
    expect(partialPaths.map((filePath) => path.basename(filePath))).toEqual([listTransfers()[0].id]);
  });

  it("finds the received file at its new location", async () => {
    const files = await phone.transfers.findReceivedFiles();
    expect(files.map(({ uri }) => readFileSync(uri, "utf8"))).toEqual(["received bytes"]);
  });

  it("has a missed and an ended call", () => {
    expect(phone.calls.getRecentCalls(TABLET_ID).get()).toMatchObject([
      { direction: "incoming", state: "missed", startedAt: NOON + 42_000, connectedAt: null },
      { direction: "outgoing", state: "ended", connectedAt: NOON, durationSec: 42, endReason: "hangUp" },
    ]);
  });

  it("has this device's pet and the peer's", () => {
    expect(phone.pets.ownPet.get()).toMatchObject({ species: "rabbit", food: "carrot", createdAt: NOON });
    expect(phone.pets.peerPets.get().get(TABLET_ID)).toMatchObject({ species: "cat", food: "fish" });
  });
});
