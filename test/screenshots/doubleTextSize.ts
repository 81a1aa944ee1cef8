import type { Page } from "playwright-core";

/** Imitates a system text size of 200%, which react-native-web lacks. It ignores `maxFontSizeMultiplier`. */
export async function doubleTextSize(page: Page) {
  await page.addStyleTag({ content: '[dir="auto"]:not([dir="auto"] *) { zoom: 2; }' });
}
