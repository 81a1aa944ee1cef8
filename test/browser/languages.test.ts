import { expect, test } from "vitest";

import { launchBrowser, openTab } from "./previewBrowser";

test.each([
  ["ja-JP", "Lanyardへようこそ"],
  ["ko-KR", "Lanyard에 오신 것을 환영합니다"],
  ["zh-CN", "欢迎使用 Lanyard"],
  ["zh-TW", "歡迎使用 Lanyard"],
  ["de-DE", "Welcome to Lanyard"],
])("the device locale %s opens the app with %s", async (locale, expectedTitle) => {
  const page = await openTab(await launchBrowser(locale));

  expect(await page.getByRole("heading").first().textContent()).toBe(expectedTitle);
});
