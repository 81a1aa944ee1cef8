import { describe, expect, test } from "vitest";

import { getContrastRatio, MIN_TEXT_CONTRAST } from "../../dev/preview/audit/contrast";
import { THEMES } from "./theme";

function getHexContrast(first: string, second: string) {
  const parseHex = (color: string) => [...Buffer.from(color.slice(1), "hex")];
  return getContrastRatio(parseHex(first), parseHex(second));
}

function findLowContrastPairs(textColors: string[], backgrounds: string[]) {
  return textColors
    .flatMap((textColor) => backgrounds.map((background) => [textColor, background]))
    .filter(([textColor, background]) => getHexContrast(textColor, background) < MIN_TEXT_CONTRAST);
}

test("#767676 on white has the contrast that WCAG publishes", () => {
  expect(getHexContrast("#767676", "#ffffff")).toBeCloseTo(4.54);
});

describe.each(Object.values(THEMES))("the $scheme theme", ({ colors, tones }) => {
  test("every text colour is readable on every panel and fill", () => {
    const textColors = [colors.text, colors.muted, ...Object.values(tones).map(({ text }) => text)];
    const fills = Object.values(tones).map(({ fill }) => fill);
    const backgrounds = [colors.background, colors.surface, colors.raised, colors.track, ...fills];

    expect(findLowContrastPairs(textColors, backgrounds)).toEqual([]);
  });

  test.each(Object.entries(tones))("a %s button's label is readable", (_, { solid, onSolid }) => {
    expect(getHexContrast(onSolid, solid)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});
