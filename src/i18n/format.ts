import { i18n } from "./i18n";
import { getDateFormat, getFullDateFormat, getNumberFormat, getTimeFormat } from "./intlFormats";

const BYTE_UNITS = ["byte", "kilobyte", "megabyte", "gigabyte", "terabyte"] as const;
const DAY_MS = 24 * 60 * 60 * 1000;

export function formatNumber(value: number): string {
  return getNumberFormat(i18n.language).format(value);
}

/** Uses decimal units, as both phone systems do. */
export function formatBytes(byteCount: number): string {
  let value = byteCount;
  let unitIndex = 0;
  while (Math.round(value) >= 1000 && unitIndex < BYTE_UNITS.length - 1) {
    value /= 1000;
    unitIndex += 1;
  }
  const unit = BYTE_UNITS[unitIndex] ?? "byte";
  return i18n.t(`common.units.${unit}`, { value: formatNumber(value >= 100 ? Math.round(value) : value) });
}

/** Returns "m:ss", or "h:mm:ss" from one hour. */
export function formatDuration(totalSeconds: number): string {
  const seconds = Math.max(0, Math.floor(totalSeconds));
  const padDigits = (value: number): string => String(value).padStart(2, "0");
  const hours = Math.floor(seconds / 3600);
  const minutes = Math.floor(seconds / 60) % 60;
  return `${hours > 0 ? `${hours}:${padDigits(minutes)}` : minutes}:${padDigits(seconds % 60)}`;
}

export function formatTime(timestamp: number): string {
  return getTimeFormat(i18n.language).format(timestamp);
}

/** Counts local midnights between the two times. */
export function countCalendarDays(from: number, to: number): number {
  return Math.round((new Date(to).setHours(0, 0, 0, 0) - new Date(from).setHours(0, 0, 0, 0)) / DAY_MS);
}

/** Returns "Today", "Yesterday" or the date. */
export function formatDay(timestamp: number, now: number): string {
  const dayCount = countCalendarDays(timestamp, now);
  if (dayCount === 0) return i18n.t("common.today");
  if (dayCount === 1) return i18n.t("common.yesterday");
  const isSameYear = new Date(timestamp).getFullYear() === new Date(now).getFullYear();
  return (isSameYear ? getDateFormat : getFullDateFormat)(i18n.language).format(timestamp);
}

/** Returns the time for today, and otherwise the day. */
export function formatTimeOrDay(timestamp: number, now: number): string {
  return countCalendarDays(timestamp, now) === 0 ? formatTime(timestamp) : formatDay(timestamp, now);
}
