import { readFileSync, statSync } from "node:fs";

import { expect, test } from "vitest";

import { THEMES } from "../../src/ui/theme";
import type { VariantName } from "../browser/displayVariants";
import { MAIN_SCREEN_NAMES, visitMainScreens, type MainScreenName } from "../browser/mainScreens";
import { launchBrowser } from "../browser/previewBrowser";
import { captureScreen } from "./captureScreen";

/** Copy it to docs/screens.png to update the README. */
const README_PICTURE_PATH = "screenshots/contact-sheets/screens.png";
const MAX_README_PICTURE_BYTES = 400_000;

function renderImage(variantName: VariantName, screenName: MainScreenName, style: string) {
  const data = readFileSync(`screenshots/${variantName}/main-${screenName}.png`, "base64");
  return `<img src="data:image/png;base64,${data}" style="${style}">`;
}

async function writePicture(outputPath: string, html: string) {
  const page = await (await launchBrowser()).newPage();
  await page.setContent(`<body style="margin: 0"><main style="width: max-content">${html}</main></body>`);
  await page.getByRole("main").screenshot({ path: outputPath, scale: "css", omitBackground: true });
}

/** One row for each variant, and one column for each main screen. */
async function writeContactSheet(sheetName: string, variantNames: VariantName[]) {
  await visitMainScreens("Kitchen tablet", (page, screenName) =>
    captureScreen(page, `main-${screenName}`, variantNames),
  );
  const rows = variantNames.map((variantName) => {
    const images = MAIN_SCREEN_NAMES.map((screenName) =>
      renderImage(variantName, screenName, "width: 390px"),
    );
    return `<h2>${variantName}</h2><div style="display: flex; gap: 16px; align-items: start">${images.join("")}</div>`;
  });
  const { background, text } = THEMES.dark.colors;
  await writePicture(
    `screenshots/contact-sheets/${sheetName}.png`,
    `<div style="padding: 16px; font-family: sans-serif; background: ${background}; color: ${text}">${rows.join("")}</div>`,
  );
}

test("the main screens in each language", () =>
  writeContactSheet("languages", ["ja", "ko", "zh-Hans", "zh-Hant"]));

test("the main screens at each size", () =>
  writeContactSheet("sizes", ["small", "tablet", "large-text", "small-large-text"]));

test("the README's picture", async () => {
  const screens: [VariantName, MainScreenName][] = [
    ["dark", "nearby"],
    ["light", "files"],
    ["dark", "chat"],
    ["light", "pets"],
  ];
  await visitMainScreens("Kitchen tablet", async (page, screenName) => {
    const variantNames = screens
      .filter(([, name]) => name === screenName)
      .map(([variantName]) => variantName);
    await captureScreen(page, `main-${screenName}`, variantNames);
  });
  const { border, surface } = THEMES.dark.colors;
  const frameStyle = `width: 360px; padding: 6px; border-radius: 30px; background: ${border}; outline: 1px solid ${surface}`;
  const images = screens.map(([variantName, screenName]) => renderImage(variantName, screenName, frameStyle));

  await writePicture(
    README_PICTURE_PATH,
    `<div style="display: flex; gap: 24px; padding: 2px">${images.join("")}</div>`,
  );

  expect(statSync(README_PICTURE_PATH).size).toBeLessThan(MAX_README_PICTURE_BYTES);
});
