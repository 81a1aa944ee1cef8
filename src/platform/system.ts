import type { ReadableStore } from "../common/store";

export type AppStateMonitor = ReadableStore<"foreground" | "background">;

export interface DeviceLocale {
  languageTag: string;
  languageCode: string | null;
  scriptCode: string | null;
  regionCode: string | null;
}

export interface SystemInfo {
  readonly appVersion: string;
  /** In the user's order of preference. */
  getLocales(): readonly DeviceLocale[];
}

export interface Haptics {
  play(feedback: "success" | "impact"): void;
}
