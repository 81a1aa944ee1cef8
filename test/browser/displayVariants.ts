import type { Page } from "playwright-core";

export interface DisplayVariant {
  colorScheme?: "light" | "dark";
  viewport?: { width: number; height: number };
  fontScale?: number;
  language?: string;
}

const SMALL_VIEWPORT = { width: 320, height: 568 };

export const DISPLAY_VARIANTS = {
  dark: { colorScheme: "dark" },
  light: { colorScheme: "light" },
  small: { viewport: SMALL_VIEWPORT },
  tablet: { viewport: { width: 820, height: 1180 } },
  "large-text": { fontScale: 2 },
  "small-large-text": { viewport: SMALL_VIEWPORT, fontScale: 2 },
  ja: { language: "ja" },
  ko: { language: "ko" },
  "zh-Hans": { language: "zh-Hans" },
  "zh-Hant": { language: "zh-Hant" },
  "small-ja": { viewport: SMALL_VIEWPORT, language: "ja" },
} satisfies Record<string, DisplayVariant>;

export type VariantName = keyof typeof DISPLAY_VARIANTS;

async function applyVariant(page: Page, { colorScheme, viewport, fontScale, language }: DisplayVariant) {
  if (colorScheme) await page.emulateMedia({ colorScheme });
  if (viewport) await page.setViewportSize(viewport);
  if (fontScale) await page.evaluate((scale) => preview.setFontScale(scale), fontScale);
  if (language) await page.evaluate((code) => void preview.i18n.changeLanguage(code), language);
}

/** Runs `action` under a variant, then restores an English page in the light scheme at its previous size. */
export async function runWithVariant<Result>(page: Page, name: VariantName, action: () => Promise<Result>) {
  const variant: DisplayVariant = DISPLAY_VARIANTS[name];
  const previousViewport = page.viewportSize() ?? undefined;
  await applyVariant(page, variant);
  const result = await action();
  await applyVariant(page, {
    colorScheme: variant.colorScheme && "light",
    viewport: variant.viewport && previousViewport,
    fontScale: variant.fontScale && 1,
    language: variant.language && "en",
  });
  return result;
}
