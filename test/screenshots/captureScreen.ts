import type { Page } from "playwright-core";

const ANIMATION_SETTLE_MS = 500;
const THEME_SETTLE_MS = 200;

/** Writes `screenshots/light/NAME.png` and `screenshots/dark/NAME.png`. */
export async function captureScreen(page: Page, name: string) {
  await page.waitForTimeout(ANIMATION_SETTLE_MS);
  for (const colorScheme of ["dark", "light"] as const) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(THEME_SETTLE_MS);
    await page.screenshot({ path: `screenshots/${colorScheme}/${name}.png` });
  }
}
