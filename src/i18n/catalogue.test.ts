import { globSync, readFileSync } from "node:fs";

import { describe, expect, test } from "vitest";

import { en } from "./en";
import { i18n } from "./i18n";

const TRANSLATED_LANGUAGES = ["ja", "ko", "zh-Hans", "zh-Hant"];
const PLACEHOLDER = /\{\{.*?\}\}/g;
const PLURAL_SUFFIX = /_(one|other)$/;
const UNTRANSLATED_TERM = /Lanyard|Wi-Fi|Android|iOS|App|IPv[46]|IP|QR|VPN|SHA-256|\b[KMGT]?B\b/g;

function flattenCatalogue(node: object, prefix = ""): [string, string][] {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === "string" ? [[prefix + key, value]] : flattenCatalogue(value, `${prefix}${key}.`),
  );
}

const getTexts = (language: string) =>
  new Map(flattenCatalogue(i18n.getResourceBundle(language, "translation")));
const findKeys = (texts: Map<string, string>, isMatch: (text: string, key: string) => boolean) =>
  [...texts].filter(([key, text]) => isMatch(text, key)).map(([key]) => key);
const listPlaceholders = (text = "") => (text.match(PLACEHOLDER) ?? []).sort().join();
const getOtherKey = (key: string) => key.replace(PLURAL_SUFFIX, "_other");
const readJson = (filePath: string) => JSON.parse(readFileSync(filePath, "utf8"));

const englishTexts = getTexts("en");

describe.each(TRANSLATED_LANGUAGES)("the %s catalogue", (language) => {
  const texts = getTexts(language);

  test("has exactly the English keys", () => {
    expect([...texts.keys()].sort()).toEqual([...englishTexts.keys()].sort());
  });

  test("has exactly the English placeholders", () => {
    const hasOtherPlaceholders = (text, key) =>
      listPlaceholders(text) !== listPlaceholders(englishTexts.get(getOtherKey(key)));

    expect(findKeys(texts, hasOtherPlaceholders)).toEqual([]);
  });

  test("has the same text for _one and _other", () => {
    expect(findKeys(texts, (text, key) => text !== texts.get(getOtherKey(key)))).toEqual([]);
  });

  test("has no English word", () => {
    const hasEnglishWord = (text) =>
      /[a-z]/i.test(text.replace(PLACEHOLDER, "").replace(UNTRANSLATED_TERM, ""));

    expect(findKeys(texts, hasEnglishWord)).toEqual([]);
  });
});

test("no Korean particle depends on the last letter of a placeholder", () => {
  expect(findKeys(getTexts("ko"), (text) => /\}\}’?([이가은는을를과와]|으?로)/.test(text))).toEqual([]);
});

describe("the English catalogue", () => {
  test("has both forms of each plural", () => {
    const lacksForm = (_text, key) =>
      ["_one", "_other"].some((suffix) => !englishTexts.has(key.replace(PLURAL_SUFFIX, suffix)));

    expect(findKeys(englishTexts, lacksForm)).toEqual([]);
  });

  test("formats each count as a number", () => {
    expect(findKeys(englishTexts, (text) => text.includes("{{count}}"))).toEqual([]);
  });

  test("has no unused key", () => {
    const source = globSync("{app,src}/**/*.{ts,tsx}")
      .filter((filePath) => !/\.(test|jest)\.|i18n[\\/].+[\\/]/.test(filePath))
      .map((filePath) => readFileSync(filePath, "utf8"))
      .join("\n");
    const templatePatterns = (
      source.match(new RegExp(`(?<=\`)(${Object.keys(en).join("|")})\\.[^\`]+`, "g")) ?? []
    ).map((template) => new RegExp(`^${template.replaceAll(".", "\\.").replace(/\$\{.*?\}/g, "(.+)")}$`));
    // A computed key counts as used if each of its variable parts is a literal or a property in the source.
    const isDeclared = (value) => source.includes(`"${value}"`) || source.includes(` ${value}:`);
    const isUsed = (key) =>
      source.includes(`"${key}"`) ||
      templatePatterns.some((pattern) => pattern.exec(key)?.slice(1).every(isDeclared));

    expect(findKeys(englishTexts, (_text, key) => !isUsed(key.replace(PLURAL_SUFFIX, "")))).toEqual([]);
  });

  test.each([
    ["background.settings.label", "Background invitations"],
    ["calls.call", "Call"],
    ["common.accept", "Accept"],
    ["common.cancel", "Cancel"],
    ["common.decline", "Decline"],
    ["common.open", "Open"],
    ["common.share", "Share"],
    ["connections.disconnect", "Disconnect"],
    ["discovery.connectByIp", "Connect by IP"],
    ["discovery.empty.message", "No devices found. Make sure both phones are on the same Wi-Fi."],
    ["files.stopReasons.integrityFailed", "Integrity check failed"],
    ["files.stopReasons.notEnoughStorage", "Not enough storage"],
    ["library.empty.message", "Save devices you connect to often."],
    ["library.ungrouped", "Ungrouped"],
    ["sessions.block", "Block"],
    ["sessions.changed.connectAnyway", "Connect anyway"],
    ["sessions.failure.connectionLimit.title", "Maximum 5 connections"],
    ["sessions.failure.declined.title", "Declined"],
    ["sessions.failure.localUpdateRequired.title", "Update required"],
    ["sessions.failure.remoteUpdateRequired.title", "Update required"],
    ["sessions.request.trustAndSave", "Trust & save"],
    ["sessions.trust.firstTime", "First time"],
    ["sessions.waiting.awaitingApproval", "Waiting for approval…"],
    ["settings.clearHistory.label", "Clear all chat history"],
  ])("keeps the specified text of %s", (key, expectedText) => {
    expect(englishTexts.get(key)).toBe(expectedText);
  });
});

describe("the iOS permission texts", () => {
  const englishPermissionTexts = readJson("assets/locales/en.json").ios;

  test("in English equal those of app.json", () => {
    const usageEntries = Object.entries(readJson("app.json").expo.ios.infoPlist).filter(([key]) =>
      key.endsWith("UsageDescription"),
    );

    expect(englishPermissionTexts).toEqual(Object.fromEntries(usageEntries));
  });

  test.each(TRANSLATED_LANGUAGES)("in %s have the English keys", (language) => {
    expect(Object.keys(readJson(`assets/locales/${language}.json`).ios)).toEqual(
      Object.keys(englishPermissionTexts),
    );
  });
});
