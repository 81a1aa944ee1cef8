import { countGraphemes, splitGraphemes } from "unicode-segmenter/grapheme";

import { MAX_DISPLAY_NAME_LENGTH } from "./limits";

// Control, bidirectional and blank characters. Joiners, variation selectors and tags stay: emoji need them.
const INVISIBLE_CHARACTERS =
  /[\p{Cc}\p{Cs}\u00ad\u061c\u115f\u1160\u180e\u200b\u200e\u200f\u202a-\u202e\u2060-\u206f\u2800\u3164\ufeff\uffa0\ufff9-\ufffb]/gu;
const EXCESS_COMBINING_MARKS = /(\p{M}{4})\p{M}+/gu;
const VISIBLE_CHARACTER = /[\p{L}\p{N}\p{P}\p{S}]/u;
const NON_SPACING_CHARACTERS = /[\p{Cf}\u034f\ufe00-\ufe0f]/gu;

/** The longest emoji sequence has 15 UTF-16 code units. */
const MAX_CODE_UNITS_PER_CHARACTER = 16;

export type NameError = "empty" | "tooLong";

/** Returns `text` as one trimmed NFC line, or "" if nothing in it is visible. */
export function normalizeName(text: string): string {
  const name = text
    .replace(/[\t\n\r]/g, " ")
    .replace(INVISIBLE_CHARACTERS, "")
    .normalize("NFC")
    .replace(EXCESS_COMBINING_MARKS, "$1")
    .replace(/\s+/g, " ")
    .trim();
  return VISIBLE_CHARACTER.test(name) ? name : "";
}

/** Counts grapheme clusters, so that an emoji sequence or a Hangul syllable is one character. */
export function countCharacters(text: string): number {
  return countGraphemes(text);
}

export function validateName(text: string, maxLength: number): NameError | null {
  const name = normalizeName(text);
  if (name === "") return "empty";
  const isTooLong =
    name.length > maxLength * MAX_CODE_UNITS_PER_CHARACTER || countCharacters(name) > maxLength;
  return isTooLong ? "tooLong" : null;
}

/** Makes a name that another device supplied safe to display. The result is never empty. */
export function sanitizePeerName(text: string): string {
  const name = normalizeName(text.slice(0, MAX_DISPLAY_NAME_LENGTH * MAX_CODE_UNITS_PER_CHARACTER));
  return [...splitGraphemes(name)].slice(0, MAX_DISPLAY_NAME_LENGTH).join("").trim() || "?";
}

/** Two names with the same key look alike: they differ only in case, width or invisible characters. */
export function getNameKey(name: string): string {
  return normalizeName(name).normalize("NFKC").replace(NON_SPACING_CHARACTERS, "").toLowerCase();
}
