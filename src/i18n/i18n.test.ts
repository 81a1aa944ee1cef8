import { afterEach, describe, expect, test, vi } from "vitest";

import { i18n } from "./i18n";

afterEach(async () => {
  vi.restoreAllMocks();
  vi.unstubAllGlobals();
  await i18n.changeLanguage("en");
});

test.each([
  ["en-GB", "Save"],
  ["ja-US", "保存"],
  ["ko-KR", "저장"],
  ["zh-Hant", "儲存"],
  ["zh-Hant-CN", "儲存"],
  ["zh-Hant-HK", "儲存"],
  ["zh-Hans-TW", "保存"],
])("the locale %s finds its catalogue", async (locale, expectedText) => {
  await i18n.changeLanguage(locale);

  expect(i18n.t("common.save")).toBe(expectedText);
});

test.each(["{{count}} $t(common.back)", "{{count, number}}", "{{- count}}", "$& <b>&amp;"])(
  "the name %s stays plain text",
  (name) => {
    expect(i18n.t("files.offer.title", { name, count: 2 })).toBe(`${name} wants to send 2 files`);
  },
);

test("a count is grouped as the region groups it", async () => {
  await i18n.changeLanguage("en-DE");

  expect(i18n.t("files.fileCount", { count: 10_000 })).toBe("10.000 files");
});

test("a progress text reuses one Intl.NumberFormat", () => {
  i18n.t("files.status.filesOfTotal", { doneCount: 1, count: 3 });
  const createNumberFormat = vi.spyOn(Intl, "NumberFormat");

  i18n.t("files.status.filesOfTotal", { doneCount: 2, count: 3 });

  expect(createNumberFormat).not.toHaveBeenCalled();
});

describe("without Intl.PluralRules, as on Hermes", () => {
  test.each([
    ["en-US", ["0 files", "1 file", "2 files"]],
    ["ja-JP", ["0個のファイル", "1個のファイル", "2個のファイル"]],
    ["ko-KR", ["파일 0개", "파일 1개", "파일 2개"]],
    ["zh-Hans-CN", ["0 个文件", "1 个文件", "2 个文件"]],
    ["zh-Hant-TW", ["0 個檔案", "1 個檔案", "2 個檔案"]],
  ])("counts in %s read as %j", async (locale, expectedTexts) => {
    const { getCanonicalLocales, DateTimeFormat, NumberFormat } = Intl;
    vi.stubGlobal("Intl", { getCanonicalLocales, DateTimeFormat, NumberFormat });
    // A new instance has no cached plural rules.
    vi.resetModules();
    const { i18n: hermesI18n } = await import("./i18n");
    await hermesI18n.changeLanguage(locale);

    expect([0, 1, 2].map((count) => hermesI18n.t("files.fileCount", { count }))).toEqual(expectedTexts);
  });
});
