import { getErrorCode } from "../common/logger";
import { createStore, type ReadableStore } from "../common/store";
import { i18n } from "../i18n/i18n";
import { resolveLocale } from "../i18n/resolveLocale";
import type { Platform } from "../platform/platform";
import { eraseStorage } from "../storage/openStorage";
import { StartupError, type StartupFailure } from "../storage/startupError";
import type { AppServices } from "../ui/useServices";
import { createServices } from "./createServices";

export type StartupState =
  | { status: "loading" }
  | { status: "ready"; services: AppServices }
  | { status: "failed"; failure: StartupFailure };

export interface Startup {
  state: ReadableStore<StartupState>;
  retry(): Promise<void>;
  /** Deletes the keys and all data, then starts afresh. Call it only after the user has confirmed. */
  eraseAndRetry(): Promise<void>;
}

export function createStartup(platform: Platform): Startup {
  const state = createStore<StartupState>({ status: "loading" });

  async function loadServices(shouldErase: boolean): Promise<void> {
    try {
      if (shouldErase) await eraseStorage(platform);
      const services = await createServices(platform);
      const { isOnboardingComplete } = services.settings;
      const startIfOnboarded = (): void => {
        if (isOnboardingComplete.get()) void services.start();
      };
      isOnboardingComplete.subscribe(startIfOnboarded);
      state.set({ status: "ready", services: { ...services, platform } });
      // Creating the TLS key blocks the JavaScript thread, so it waits for the first render.
      setTimeout(startIfOnboarded, 0);
    } catch (error) {
      const failure = error instanceof StartupError ? error.failure : "databaseUnreadable";
      platform.logger.warn(`Start-up failed with ${failure}: ${getErrorCode(error)}`);
      state.set({ status: "failed", failure });
    }
  }

  // Android changes the language without restarting the app.
  const applyLocale = (): void => void i18n.changeLanguage(resolveLocale(platform.systemInfo.getLocales()));
  applyLocale();
  platform.appState.subscribe(applyLocale);

  void loadServices(false);
  return { state, retry: () => loadServices(false), eraseAndRetry: () => loadServices(true) };
}
