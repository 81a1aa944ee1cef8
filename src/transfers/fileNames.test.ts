import path from "node:path";

import * as fc from "fast-check";
import { expect, test } from "vitest";

import { numberFileName, sanitizeFileName, sanitizeFilePath } from "./fileNames";

const OPTIONS = { seed: 9, numRuns: 1000 };
const FRAGMENTS = [
  ".",
  "..",
  "/",
  "\\",
  "\0",
  " ",
  "\ud800",
  "\u202e",
  "\u0301",
  "con",
  ".txt",
  "👨‍👩‍👧",
  "漢".repeat(40),
];
const nameArbitrary = fc
  .array(fc.oneof(fc.constantFrom(...FRAGMENTS), fc.string({ unit: "binary" })), { maxLength: 12 })
  .map((parts) => parts.join(""));

test.each([
  [".gitignore", ".gitignore"],
  ["report. ", "report"],
  ["CON.txt", "_CON.txt"],
  ["", "_"],
  [`${"a".repeat(300)}.tar.gz`, `${"a".repeat(248)}.tar.gz`],
  [`${"👨‍👩‍👧".repeat(20)}.png`, `${"👨‍👩‍👧".repeat(13)}.png`],
])("sanitises %j as %j", (name, expectedName) => {
  expect(sanitizeFileName(name)).toBe(expectedName);
});

test.each([
  ["report.pdf", "report (2).pdf"],
  ["backup.tar.gz", "backup (2).tar.gz"],
  [".gitignore", ".gitignore (2)"],
  [`${"a".repeat(251)}.txt`, `${"a".repeat(247)} (2).txt`],
])("numbers %j as %j", (name, expectedName) => {
  expect(numberFileName(name, 2)).toBe(expectedName);
});

test("any name, numbered or not, becomes one legal NFC segment of at most 255 bytes", async () => {
  await fc.assert(
    fc.property(nameArbitrary, fc.integer({ min: 1, max: 100_000 }), (name, copyNumber) => {
      const result = numberFileName(sanitizeFileName(name), copyNumber);
      expect(result).toMatch(/^[^\p{Cc}\p{Cs}/\\:*?"<>|]*[^\p{Cc}\p{Cs}/\\:*?"<>|.\s]$/u);
      expect(result).toBe(result.normalize("NFC"));
      expect(Buffer.byteLength(result)).toBeLessThanOrEqual(255);
    }),
    OPTIONS,
  );
});

test("sanitising a name twice changes nothing more, so both devices agree on it", async () => {
  await fc.assert(
    fc.property(nameArbitrary, (name) => {
      expect(sanitizeFileName(sanitizeFileName(name))).toBe(sanitizeFileName(name));
    }),
    OPTIONS,
  );
});

test("any path stays below the output directory at its own depth", async () => {
  await fc.assert(
    fc.property(fc.array(nameArbitrary, { maxLength: 4 }), nameArbitrary, (directoryPath, name) => {
      const result = sanitizeFilePath({ directoryPath, name });
      const segments = [...result.directoryPath, result.name];
      expect(path.posix.resolve("/output", ...segments).split("/")).toEqual(["", "output", ...segments]);
    }),
    OPTIONS,
  );
});
