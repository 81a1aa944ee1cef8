import { splitGraphemes } from "unicode-segmenter/grapheme";

import { MAX_FILE_NAME_BYTES } from "../common/limits";

/** Illegal on FAT, exFAT or NTFS, where saved and shared files can end up. Includes unpaired surrogates. */
const ILLEGAL_CHARACTERS = /[\p{Cc}\p{Cs}\u2028\u2029/\\:*?"<>|]/gu;
/** These can disguise an extension. */
const BIDIRECTIONAL_CONTROLS = /[\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;
const RESERVED_DEVICE_NAME = /^(con|prn|aux|nul|com\d|lpt\d)(\.|$)/i;
const EXTENSION = /(\.tar)?\.[^.\s]{1,16}$/i;
const MAX_BYTES_PER_CODE_UNIT = 3;
const REPLACEMENT = "_";

const textEncoder = new TextEncoder();

function countBytes(text: string): number {
  return textEncoder.encode(text).length;
}

function truncateToBytes(text: string, maxBytes: number): string {
  let result = "";
  let byteCount = 0;
  for (const grapheme of splitGraphemes(text)) {
    byteCount += countBytes(grapheme);
    if (byteCount > maxBytes) break;
    result += grapheme;
  }
  return result.replace(/[.\s]+$/, "") || REPLACEMENT;
}

/** Inserts `suffix` before the extension, and shortens the stem until the name fits. */
function fitFileName(name: string, suffix: string): string {
  const stemLength = EXTENSION.exec(name)?.index || name.length;
  const stem = name.slice(0, stemLength);
  const ending = suffix + name.slice(stemLength);
  const fullName = stem + ending;
  const isShortEnough =
    fullName.length * MAX_BYTES_PER_CODE_UNIT <= MAX_FILE_NAME_BYTES ||
    countBytes(fullName) <= MAX_FILE_NAME_BYTES;
  return isShortEnough ? fullName : truncateToBytes(stem, MAX_FILE_NAME_BYTES - countBytes(ending)) + ending;
}

function avoidReservedName(name: string): string {
  return RESERVED_DEVICE_NAME.test(name) ? fitFileName(REPLACEMENT + name, "") : name;
}

/** Returns one legal NFC path segment of at most 255 bytes. It is never empty, "." or "..". */
export function sanitizeFileName(name: string): string {
  const legalName = name
    .replace(ILLEGAL_CHARACTERS, REPLACEMENT)
    .replace(BIDIRECTIONAL_CONTROLS, "")
    .normalize("NFC")
    .replace(/[.\s]+$/, "")
    .trim();
  return avoidReservedName(fitFileName(legalName || REPLACEMENT, ""));
}

/** Returns "report (2).pdf" for "report.pdf" and 2, and `name` itself for 1. */
export function numberFileName(name: string, copyNumber: number): string {
  return copyNumber === 1 ? name : fitFileName(name, ` (${copyNumber})`);
}

export function sanitizeFilePath(file: { name: string; directoryPath: readonly string[] }): {
  name: string;
  directoryPath: string[];
} {
  return { name: sanitizeFileName(file.name), directoryPath: file.directoryPath.map(sanitizeFileName) };
}
