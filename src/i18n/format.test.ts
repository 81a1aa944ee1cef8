import { afterEach, expect, test, vi } from "vitest";

import {
  countCalendarDays,
  formatBytes,
  formatDay,
  formatDuration,
  formatNumber,
  formatTime,
  formatTimeOrDay,
} from "./format";
import { i18n } from "./i18n";

const getTimestamp = (localTime: string) => new Date(localTime).getTime();
const NOW = getTimestamp("2026-03-20T15:04");

afterEach(async () => {
  vi.unstubAllEnvs();
  await i18n.changeLanguage("en");
});

test.each([
  [0, "0\u00a0B"],
  [999, "999\u00a0B"],
  [1000, "1\u00a0KB"],
  [1540, "1.5\u00a0KB"],
  [123_456, "123\u00a0KB"],
  [999_499, "999\u00a0KB"],
  [999_500, "1\u00a0MB"],
  [4.2e9, "4.2\u00a0GB"],
  [2e15, "2,000\u00a0TB"],
])("%d bytes read as %s", (byteCount, expectedText) => {
  expect(formatBytes(byteCount)).toBe(expectedText);
});

test.each([
  ["en-DE", "12.345,6"],
  ["ja-JP", "12,345.6"],
  ["ko-KR", "12,345.6"],
  ["zh-Hans-CN", "12,345.6"],
  ["zh-Hant-TW", "12,345.6"],
])("a number in %s reads as %s", async (locale, expectedText) => {
  await i18n.changeLanguage(locale);

  expect(formatNumber(12_345.6)).toBe(expectedText);
});

test.each([
  [-1, "0:00"],
  [59.9, "0:59"],
  [3599, "59:59"],
  [3600, "1:00:00"],
])("%d seconds read as %s", (seconds, expectedText) => {
  expect(formatDuration(seconds)).toBe(expectedText);
});

test.each([
  ["en-US", /^3:04\sPM$/],
  ["en-GB", /^15:04$/],
  ["ja-US", /^15:04$/],
  ["ko-KR", /^오후 3:04$/],
  ["zh-Hans-CN", /^15:04$/],
  ["zh-Hant-TW", /^下午3:04$/],
])("a time in %s matches %s", async (locale, expectedPattern) => {
  await i18n.changeLanguage(locale);

  expect(formatTime(NOW)).toMatch(expectedPattern);
});

test.each([
  ["en-US", ["Today", "Yesterday", "Mar 5", "Dec 31, 2025"]],
  ["en-GB", ["Today", "Yesterday", "5 Mar", "31 Dec 2025"]],
  ["ja-JP", ["今日", "昨日", "3月5日", "2025年12月31日"]],
  ["ko-KR", ["오늘", "어제", "3월 5일", "2025년 12월 31일"]],
  ["zh-Hans-CN", ["今天", "昨天", "3月5日", "2025年12月31日"]],
  ["zh-Hant-HK", ["今天", "昨天", "3月5日", "2025年12月31日"]],
])("days in %s read as %j", async (locale, expectedTexts) => {
  await i18n.changeLanguage(locale);
  const localTimes = ["2026-03-20T00:00", "2026-03-19T23:59", "2026-03-05T12:00", "2025-12-31T12:00"];

  expect(localTimes.map((localTime) => formatDay(getTimestamp(localTime), NOW))).toEqual(expectedTexts);
});

test.each([
  ["2026-03-20T10:30", "10:30"],
  ["2026-03-19T10:30", "Yesterday"],
])("the time or day of %s reads as %s", async (localTime, expectedText) => {
  await i18n.changeLanguage("en-GB");

  expect(formatTimeOrDay(getTimestamp(localTime), NOW)).toBe(expectedText);
});

test("a day of 23 hours counts as one calendar day", () => {
  vi.stubEnv("TZ", "Europe/Berlin");

  expect(countCalendarDays(getTimestamp("2026-03-29T12:00"), getTimestamp("2026-03-30T12:00"))).toBe(1);
});

test("times follow a change of time zone", async () => {
  await i18n.changeLanguage("en-GB");
  const timestamp = Date.UTC(2026, 2, 20, 12);
  vi.stubEnv("TZ", "UTC");
  formatTime(timestamp);

  vi.stubEnv("TZ", "Asia/Tokyo");

  expect(formatTime(timestamp)).toBe("21:00");
});
