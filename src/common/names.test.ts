import { expect, test } from "vitest";

import { getNameKey, normalizeName, sanitizePeerName, validateName } from "./names";

const FAMILY_EMOJI = "👨‍👩‍👧‍👦";

test.each([
  ["Latin letters", "a"],
  ["CJK characters", "名"],
  ["emoji sequences", FAMILY_EMOJI],
  ["flags", "🇯🇵"],
  ["decomposed Hangul syllables", "한".normalize("NFD")],
])("30 %s are valid and 31 are too long", (_description, character) => {
  expect([30, 31].map((count) => validateName(character.repeat(count), 30))).toEqual([null, "tooLong"]);
});

test.each(["", "   ", "\u3000", "\u200b\u200d", "\u3164", "\u202e"])("the name %j is empty", (name) => {
  expect(validateName(name, 30)).toBe("empty");
});

test("a name is trimmed and put on one line", () => {
  expect(normalizeName("\u3000 Kitchen\n\ttablet ")).toBe("Kitchen tablet");
});

test("an emoji sequence keeps its joiners", () => {
  expect(normalizeName(FAMILY_EMOJI)).toBe(FAMILY_EMOJI);
});

test("a peer's name loses control and bidirectional characters", () => {
  expect(sanitizePeerName("\u202eKit\u0000chen\u2066\u001b")).toBe("Kitchen");
});

test("a peer's name of 10,000 characters is cut to 30", () => {
  expect(sanitizePeerName("x".repeat(10_000))).toBe("x".repeat(30));
});

test("a peer's name cannot stack combining marks over other rows", () => {
  expect(sanitizePeerName(`x${"\u0301".repeat(200)}`)).toBe(`x${"\u0301".repeat(4)}`);
});

test("a peer's invisible name is shown as a question mark", () => {
  expect(sanitizePeerName("\u200b\u2800")).toBe("?");
});

test.each(["KITCHEN", " kitchen ", "Ｋｉｔｃｈｅｎ", "Kit\u200dchen"])("%j looks like Kitchen", (name) => {
  expect(getNameKey(name)).toBe(getNameKey("Kitchen"));
});
