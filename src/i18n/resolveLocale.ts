import type { DeviceLocale } from "../platform/system";

export type Language = "en" | "ja" | "ko" | "zh-Hans" | "zh-Hant";

const TRADITIONAL_CHINESE_TAG = /^zh-(TW|HK|MO)\b/;

function getLanguage({ languageTag, languageCode, scriptCode }: DeviceLocale): Language | null {
  if (languageCode === "en" || languageCode === "ja" || languageCode === "ko") return languageCode;
  if (languageCode !== "zh") return null;
  // Android can report no script, and on MIUI `regionCode` is a setting apart from the language.
  const isTraditional = scriptCode ? scriptCode === "Hant" : TRADITIONAL_CHINESE_TAG.test(languageTag);
  return isTraditional ? "zh-Hant" : "zh-Hans";
}

/** Returns the first supported language, with its region so that dates and numbers follow it: "zh-Hant-HK". */
export function resolveLocale(deviceLocales: readonly DeviceLocale[]): string {
  for (const locale of deviceLocales) {
    const language = getLanguage(locale);
    if (language) return locale.regionCode ? `${language}-${locale.regionCode}` : language;
  }
  return "en";
}
