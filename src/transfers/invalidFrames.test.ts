import { randomBytes } from "node:crypto";
import { readdirSync } from "node:fs";

import { expect, test } from "vitest";

import { createScriptedSender, describeContent } from "../../test/support/scriptedSender";
import {
  acceptNextOffer,
  CHUNK,
  hashOutputFiles,
  listPartialFiles,
  waitForOffer,
  waitForState,
} from "../../test/support/transferHelpers";
import { waitUntil } from "../../test/support/waitUntil";
import { MAX_PENDING_OFFERS_PER_PEER } from "../common/limits";

const CONTENT = randomBytes(CHUNK + 10);
const CHUNKS = [CONTENT.subarray(0, CHUNK), CONTENT.subarray(CHUNK)] as const;
const FILE = describeContent(0, CONTENT);

type ScriptedSender = Awaited<ReturnType<typeof createScriptedSender>>;

async function startAcceptedFile(file = FILE, summary = {}) {
  const peer = await createScriptedSender();
  peer.sendFileMeta([file], summary);
  await acceptNextOffer(peer.receiver);
  await waitUntil(() => peer.accepts.length > 0);
  return peer;
}

async function finishFile(peer: ScriptedSender) {
  await peer.sendChunk(0, 0, CHUNKS[0]);
  await peer.sendChunk(0, 1, CHUNKS[1]);
  peer.sendFileDone(0);
  await waitUntil(() => peer.verifiedIndexes.includes(0));
}

test.each([
  [{ name: "../x" }, ".._x"],
  [{ name: "/x" }, "_x"],
  [{ name: "..\\x" }, ".._x"],
  [{ name: "x\0.txt" }, "x_.txt"],
  [{ name: ".." }, "_"],
  [{ name: "x", directoryPath: ["..", "..", "."] }, "_/_/_/x"],
  [{ name: "x", directoryPath: ["../..", "", "a\0"] }, ".._/_/a_/x"],
])("keeps the announced path %j inside the output directory", async (path, expectedPath) => {
  const peer = await startAcceptedFile({ ...FILE, ...path });

  await finishFile(peer);

  expect(hashOutputFiles(peer.receiver)).toEqual({ [expectedPath]: FILE.sha256 });
  expect(readdirSync(peer.receiver.directory).sort()).toEqual(["data", "output"]);
});

test.each(["../x", "/x", "..\\x", "x\0", "x_0"])("drops a fileMeta with the id %j", async (id) => {
  const { receiver, sendFileMeta, getSenderSocket } = await createScriptedSender();

  if (id === "x_0") sendFileMeta([FILE], {}, id);
  else getSenderSocket().sendGarbage(`${JSON.stringify({ v: 1, type: "fileMeta", id, len: 0 })}\n`);
  sendFileMeta([FILE], { firstNames: ["valid"] });

  expect(await waitForOffer(receiver)).toMatchObject({ firstNames: ["valid"] });
  expect(receiver.logLines).toHaveLength(1);
});

test("writes no chunk that arrives before the offer is accepted", async () => {
  const { receiver, sendFileMeta, sendChunk } = await createScriptedSender();
  sendFileMeta([FILE]);

  await sendChunk(0, 0, CHUNKS[0]);
  await waitUntil(() => receiver.logLines.length > 0);

  expect(receiver.logLines).toEqual(["Dropped chunk frame batch_0: its batch is not accepted"]);
  expect(listPartialFiles(receiver)).toEqual([]);
});

test.each([
  ["for another file", 1, 0, CHUNK],
  ["out of range", 0, 2, 10],
  ["at the largest chunkIndex", 0, 2 ** 32 - 1, 10],
  ["too short", 0, 0, CHUNK - 1],
  ["too long", 0, 0, CHUNK + 1],
  ["after a gap", 0, 1, 10],
])("refuses a chunk that is %s, and still receives the file", async (_kind, index, chunkIndex, length) => {
  const peer = await startAcceptedFile();

  await peer.sendChunk(index, chunkIndex, randomBytes(length));
  await finishFile(peer);

  expect(hashOutputFiles(peer.receiver)).toEqual({ "0.bin": FILE.sha256 });
  expect(peer.receiver.logLines).toHaveLength(1);
});

test("keeps the first of two chunks with one chunkIndex", async () => {
  const peer = await startAcceptedFile();

  await peer.sendChunk(0, 0, CHUNKS[0]);
  await peer.sendChunk(0, 0, randomBytes(CHUNK));
  await peer.sendChunk(0, 1, CHUNKS[1]);
  peer.sendFileDone(0);
  await waitForState(peer.receiver, peer.sender, "done");

  expect(hashOutputFiles(peer.receiver)).toEqual({ "0.bin": FILE.sha256 });
});

test.each([
  ["more files", { fileCount: 1, totalBytes: 2 * CONTENT.length }],
  ["more bytes", { fileCount: 2, totalBytes: CONTENT.length + 1 }],
])("refuses %s than the accepted batch, and still receives the first file", async (_excess, summary) => {
  const peer = await startAcceptedFile(FILE, summary);

  peer.sendFileMeta([describeContent(1, CONTENT)], summary);
  await peer.sendChunk(1, 0, CHUNKS[0]);
  await finishFile(peer);

  expect(peer.rejects).toMatchObject([{ reason: "refused", indexes: [1] }]);
  expect([listPartialFiles(peer.receiver), hashOutputFiles(peer.receiver)]).toEqual([
    [],
    { "0.bin": FILE.sha256 },
  ]);
});

test("refuses larger totals under the id of an accepted batch", async () => {
  const peer = await startAcceptedFile();

  peer.sendFileMeta([FILE, describeContent(1, CONTENT)]);

  expect(await waitUntil(() => peer.rejects[0])).toMatchObject({ reason: "refused" });
  expect(peer.accepts).toHaveLength(1);
});

test("answers an early fileDone with its position", async () => {
  const peer = await startAcceptedFile();

  await peer.sendChunk(0, 0, CHUNKS[0]);
  peer.sendFileDone(0);

  expect(await waitUntil(() => peer.accepts[1])).toEqual({ positions: [[0, 1]] });
});

test("refuses offers beyond the limit for one peer", async () => {
  const { receiver, rejects, sendFileMeta } = await createScriptedSender();

  for (let index = 0; index <= MAX_PENDING_OFFERS_PER_PEER; index++)
    sendFileMeta([FILE], {}, `batch-${index}`);

  expect(await waitUntil(() => rejects[0])).toMatchObject({ reason: "refused" });
  expect(receiver.transfers.offers.get()).toHaveLength(MAX_PENDING_OFFERS_PER_PEER);
});

test("shows an offer's names without bidirectional controls", async () => {
  const { receiver, sendFileMeta } = await createScriptedSender();

  sendFileMeta([FILE], { firstNames: ["photo\u202egpj.exe"] });

  expect((await waitForOffer(receiver)).firstNames).toEqual(["photogpj.exe"]);
});
