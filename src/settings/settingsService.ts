import * as z from "zod";

import type { ServiceContext } from "../sessions/serviceContext";
import type { Preference } from "../storage/preferences";

const appearanceSchema = z.enum(["system", "light", "dark"]);

export type Appearance = z.infer<typeof appearanceSchema>;

/** The settings that belong to no feature. */
export interface SettingsService {
  appearance: Preference<Appearance>;
  isOnboardingComplete: Preference<boolean>;
}

export function createSettingsService({ preferences }: ServiceContext): SettingsService {
  return {
    appearance: preferences.define("appearance", appearanceSchema, "system"),
    isOnboardingComplete: preferences.define("isOnboardingComplete", z.boolean(), false),
  };
}
