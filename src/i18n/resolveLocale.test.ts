import { expect, test } from "vitest";

import { resolveLocale } from "./resolveLocale";

function parseLocale(languageTag: string) {
  const { language, script, region } = new Intl.Locale(languageTag);
  return { languageTag, languageCode: language, scriptCode: script ?? null, regionCode: region ?? null };
}

test.each([
  ["en-GB", "en-GB"],
  ["ja-JP", "ja-JP"],
  ["ko", "ko"],
  ["zh", "zh-Hans"],
  ["zh-CN", "zh-Hans-CN"],
  ["zh-TW", "zh-Hant-TW"],
  ["zh-HK", "zh-Hant-HK"],
  ["zh-MO", "zh-Hant-MO"],
  ["zh-Hant-CN", "zh-Hant-CN"],
  ["zh-Hans-HK", "zh-Hans-HK"],
  ["de-DE", "en"],
])("the device locale %s resolves to %s", (languageTag, expectedLocale) => {
  expect(resolveLocale([parseLocale(languageTag)])).toBe(expectedLocale);
});

test("the first supported preference wins", () => {
  expect(resolveLocale(["fr-FR", "ko-KR", "en-US"].map(parseLocale))).toBe("ko-KR");
});

test("zh-TW stays Traditional when the region setting is another country", () => {
  expect(resolveLocale([{ ...parseLocale("zh-TW"), regionCode: "CN" }])).toBe("zh-Hant-CN");
});
