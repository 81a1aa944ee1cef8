/** Creating an Intl formatter is slow on Hermes, so each is created once for each locale. */
function cacheByLocale<Formatter>(
  createFormatter: (locales: string[]) => Formatter,
): (locale: string) => Formatter {
  const formatters = new Map<string, Formatter>();
  return (locale) => {
    // A date formatter keeps the time zone in which it was created.
    const cacheKey = `${locale} ${new Date().getTimezoneOffset()}`;
    // For a pair that ICU lacks, such as "ja-US", Hermes on Android would use the system's locale.
    const formatter =
      formatters.get(cacheKey) ?? createFormatter([locale, locale.replace(/-([A-Z]{2}|\d{3})$/, "")]);
    formatters.set(cacheKey, formatter);
    return formatter;
  };
}

export const getNumberFormat = cacheByLocale(
  (locales) => new Intl.NumberFormat(locales, { maximumFractionDigits: 1 }),
);
export const getTimeFormat = cacheByLocale(
  (locales) => new Intl.DateTimeFormat(locales, { hour: "numeric", minute: "2-digit" }),
);
export const getDateFormat = cacheByLocale(
  (locales) => new Intl.DateTimeFormat(locales, { month: "short", day: "numeric" }),
);
export const getFullDateFormat = cacheByLocale(
  (locales) => new Intl.DateTimeFormat(locales, { year: "numeric", month: "short", day: "numeric" }),
);
