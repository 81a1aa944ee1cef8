import { globSync, readFileSync } from "node:fs";
import path from "node:path";

import { describe, expect, it } from "vitest";

import { createFakeIncomingShares } from "../../dev/fakeIncomingShares";
import type { FileSystem } from "../../src/platform/fileSystem";
import { openRawConnection } from "../support/rawConnection";
import { createConnectedDevices, createTestDevice, type TestDevice } from "../support/testDevice";
import { createSource, createTransferPair, startTransfer } from "../support/transferHelpers";
import { waitUntil } from "../support/waitUntil";
import { PRIVATE_WORD, runFullScenario } from "./runFullScenario";

/** Keys, tokens and fingerprints are long runs of hex. An id is a UUID, whose longest run is 12. */
const PRIVATE_DATA = new RegExp(`${PRIVATE_WORD}|[0-9a-f]{32}`, "i");

/** Like the errors of a file system, a picker or a share sheet, it quotes the path. */
function throwPathError(): never {
  throw Object.assign(new Error(`EIO: i/o error, open '/files/${PRIVATE_WORD}.pdf'`), { code: "EIO" });
}

/** Waits for the line that reports the failure, so that an empty log cannot pass. */
async function expectPrivateLog(devices: TestDevice[], expectedLine: RegExp) {
  const listLines = () => devices.flatMap(({ logLines }) => logLines);
  await waitUntil(() => listLines().some((line) => expectedLine.test(line)));
  expect(listLines().filter((line) => PRIVATE_DATA.test(line))).toEqual([]);
}

describe("logs hold no name, text, key or token", () => {
  it("after every feature has been used, and garbage has quoted a name", async () => {
    const { sender, receiver } = await runFullScenario();
    const { socket } = await openRawConnection(receiver.endpoint);
    socket.write(`{"v":1,"type":"${PRIVATE_WORD}"}\n`);
    await expectPrivateLog([sender, receiver], /Discarded bytes/);
  });

  it("when a message fails authentication", async () => {
    const { sender, receiver, getSenderSocket } = await createTransferPair();
    getSenderSocket().interceptFrames((frame) => ({
      ...frame,
      payload: Buffer.from(PRIVATE_WORD.repeat(4)),
    }));
    sender.chat.sendText(receiver.id, PRIVATE_WORD);
    await expectPrivateLog([sender, receiver], /Dropped msg frame/);
  });

  it.each<["sender" | "receiver", keyof FileSystem]>([
    ["sender", "hashFile"],
    ["sender", "openFile"],
    ["receiver", "createFile"],
    ["receiver", "openFile"],
    ["receiver", "hashFile"],
    ["receiver", "moveFile"],
    ["receiver", "getFreeBytes"],
  ])("when the %s's %s throws an error that quotes a path", async (side, method) => {
    const { sender, receiver } = await createTransferPair({ [side]: () => ({ [method]: throwPathError }) });
    receiver.transfers.offers.subscribe(([offer]) => {
      if (offer) setImmediate(() => receiver.transfers.acceptOffer(offer.id));
    });
    sender.transfers.send([receiver.id], [createSource(`${PRIVATE_WORD}.pdf`, 1000)]);
    await expectPrivateLog([sender, receiver], /failed: EIO/);
  });

  it("when the gallery refuses a received photo", async () => {
    const gallery = { requestPermission: async () => true, addFile: async () => throwPathError() };
    const [sender, receiver] = await createConnectedDevices({}, { override: () => ({ gallery }) });
    await receiver.transfers.shouldSaveToGallery.set(true);
    await startTransfer(sender, receiver, [createSource(`${PRIVATE_WORD}.jpg`, 1000)]);
    await expectPrivateLog([sender, receiver], /gallery failed: EIO/);
  });

  it("when a shared file cannot be read", async () => {
    const incomingShares = { ...createFakeIncomingShares(), takeShare: async () => throwPathError() };
    const device = await createTestDevice({ override: () => ({ incomingShares }) });
    incomingShares.share({ texts: [PRIVATE_WORD] });
    await expectPrivateLog([device], /share failed: EIO/);
  });

  it("when a stored record is damaged", async () => {
    const { sender } = await runFullScenario();
    sender.storage.database.run("UPDATE messages SET body = ?", [Buffer.from(PRIVATE_WORD.repeat(4))]);
    await expectPrivateLog([await sender.restart()], /is unreadable/);
  });
});

describe("the app's source", () => {
  const sourcePaths = globSync("{app,src}/**/*.{ts,tsx}", { exclude: ["**/*.{test,jest}.{ts,tsx}"] });
  const findFiles = (pattern: RegExp) =>
    sourcePaths
      .filter((filePath) => pattern.test(readFileSync(filePath, "utf8")))
      .map((filePath) => path.basename(filePath));

  it("writes to the console only in the logger adapter", () => {
    expect(findFiles(/\bconsole\./)).toEqual(["nativeSystem.ts"]);
  });

  it("reads an error's message only in the disk-full check", () => {
    expect(findFiles(/\berror\.(message|stack)\b|\$\{error\}|String\(error\)/)).toEqual(["fileErrors.ts"]);
  });
});
