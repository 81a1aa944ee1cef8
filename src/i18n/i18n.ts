import { createInstance } from "i18next";

import { en } from "./en";
import { getNumberFormat } from "./intlFormats";
import { ja } from "./ja";
import { ko } from "./ko";
import { zhHans } from "./zh-Hans";
import { zhHant } from "./zh-Hant";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

void i18n.init({
  // i18next drops the region to find a catalogue: "zh-Hant-HK" reads "zh-Hant".
  resources: {
    en: { translation: en },
    ja: { translation: ja },
    ko: { translation: ko },
    "zh-Hans": { translation: zhHans },
    "zh-Hant": { translation: zhHant },
  },
  lng: "en",
  fallbackLng: "en",
  initAsync: false,
  // Text is never parsed as markup.
  interpolation: { escapeValue: false },
});

// The built-in format creates an Intl.NumberFormat for each combination of a text's other values.
i18n.services.formatter?.add("number", (value: number) => getNumberFormat(i18n.language).format(value));
