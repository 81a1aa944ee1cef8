import { rm, writeFile } from "node:fs/promises";

import type { Page } from "playwright-core";

import { DISPLAY_VARIANTS, runWithVariant, type VariantName } from "../browser/displayVariants";

const ANIMATION_SETTLE_MS = 500;
const THEME_SETTLE_MS = 200;
/** A sheet animates once for the new window size, and again for its new content height. */
const LAYOUT_SETTLE_MS = 1200;

function parseVariantName(name: string) {
  if (name in DISPLAY_VARIANTS) return name as VariantName;
  throw new Error(
    `SCREENSHOT_VARIANTS has "${name}"; expected one of ${Object.keys(DISPLAY_VARIANTS).join(", ")}`,
  );
}

const SELECTED_VARIANTS = (process.env.SCREENSHOT_VARIANTS ?? "dark,light").split(",").map(parseVariantName);

/** Writes `screenshots/VARIANT/NAME.png`, and the audit's findings to `NAME.txt` beside it. */
export async function captureScreen(
  page: Page,
  name: string,
  variantNames: readonly VariantName[] = SELECTED_VARIANTS,
) {
  await page.waitForTimeout(ANIMATION_SETTLE_MS);
  for (const variantName of variantNames) {
    const isColorScheme = "colorScheme" in DISPLAY_VARIANTS[variantName];
    const basePath = `screenshots/${variantName}/${name}`;
    await runWithVariant(page, variantName, async () => {
      await page.waitForTimeout(isColorScheme ? THEME_SETTLE_MS : LAYOUT_SETTLE_MS);
      await page.screenshot({ path: `${basePath}.png`, scale: isColorScheme ? "device" : "css" });
      const findings = await page.evaluate(() => preview.auditScreen());
      await (findings.length > 0
        ? writeFile(`${basePath}.txt`, `${findings.join("\n")}\n`)
        : rm(`${basePath}.txt`, { force: true }));
    });
  }
}
