import * as fc from "fast-check";
import { expect, test } from "vitest";

import {
  fileDoneFrame,
  fileMetaFrame,
  formatTransferId,
  getChunkCount,
  getChunkLength,
  getChunkOffset,
  parseTransferId,
  transferAcceptFrame,
  transferAckFrame,
  transferRejectFrame,
} from "./transferFrames";

const OPTIONS = { seed: 9, numRuns: 300 };

const FILE_META = {
  attempt: 1,
  isAttachment: false,
  summary: { fileCount: 1, totalBytes: 5, firstNames: ["a"], directoryName: null, isAllMedia: false },
  files: [
    {
      index: 0,
      name: "a",
      directoryPath: ["d"],
      mimeType: "text/plain",
      sizeBytes: 5,
      sha256: "0".repeat(64),
    },
  ],
};

const EXAMPLES = [
  ["fileMeta", fileMetaFrame.schema, FILE_META],
  ["fileDone", fileDoneFrame.schema, { indexes: [0] }],
  ["accept", transferAcceptFrame.schema, { positions: [[0, 3]], retry: 2 }],
  ["ack", transferAckFrame.schema, { positions: [[0, 3]], verified: [1] }],
  ["reject", transferRejectFrame.schema, { from: "sender", attempt: 1, reason: "cancelled", indexes: [0] }],
] as const;

/** Replaces the `ordinal`-th number in `payload`, counting cyclically. */
function replaceNumber(payload: unknown, ordinal: number, replacement: unknown) {
  const json = JSON.stringify(payload);
  let count = 0;
  JSON.parse(json, (_key, value) => (typeof value === "number" ? count++ : value));
  let index = 0;
  return JSON.parse(json, (_key, value) =>
    typeof value === "number" && index++ === ordinal % count ? replacement : value,
  );
}

test.each(EXAMPLES)("%s ignores unknown fields", async (_type, schema, payload) => {
  await fc.assert(
    fc.property(fc.jsonValue(), (futureField) => {
      expect(schema.parse({ ...payload, futureField })).toEqual(payload);
    }),
    OPTIONS,
  );
});

test.each(EXAMPLES)(
  "%s refuses any number that is negative, fractional, unsafe or of another type",
  async (_type, schema, payload) => {
    const invalidNumber = fc.oneof(
      fc.integer({ max: -1 }),
      fc.double({ noInteger: true }),
      fc.constantFrom(2 ** 53, "1", null, [], {}),
    );
    await fc.assert(
      fc.property(fc.nat(), invalidNumber, (ordinal, replacement) => {
        expect(schema.safeParse(replaceNumber(payload, ordinal, replacement)).success).toBe(false);
      }),
      OPTIONS,
    );
  },
);

test.each(EXAMPLES)("%s refuses arbitrary JSON without throwing", async (_type, schema) => {
  await fc.assert(
    fc.property(fc.jsonValue(), (value) => !schema.safeParse(value).success),
    OPTIONS,
  );
});

test("an unknown reject reason counts as refused", () => {
  expect(transferRejectFrame.schema.parse({ from: "sender", attempt: 1, reason: "new" }).reason).toBe(
    "refused",
  );
});

test("a transfer id round-trips", async () => {
  await fc.assert(
    fc.property(fc.uuid(), fc.nat(99_999), (batchId, fileIndex) => {
      expect(parseTransferId(formatTransferId(batchId, fileIndex))).toEqual({ batchId, fileIndex });
    }),
    OPTIONS,
  );
});

test("the last chunk of 2³²+1 bytes is one byte at offset 2³²", () => {
  const sizeBytes = 2 ** 32 + 1;

  const lastIndex = getChunkCount(sizeBytes) - 1;

  expect([getChunkOffset(sizeBytes, lastIndex), getChunkLength(sizeBytes, lastIndex)]).toEqual([2 ** 32, 1]);
});
