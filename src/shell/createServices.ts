import { createIdentityService } from "../identity/identityService";
import { createPeerService } from "../peers/peerService";
import type { ServicePlatform } from "../platform/platform";
import type { ServiceContext } from "../sessions/serviceContext";
import { createSessionService } from "../sessions/sessionService";
import { createSettingsService, type SettingsService } from "../settings/settingsService";
import { openStorage } from "../storage/openStorage";
import { loadPreferences } from "../storage/preferences";

export interface Services extends ServiceContext {
  settings: SettingsService;
  /** Starts listening and discovery. First launch comes before it, because it triggers system prompts. */
  start(): Promise<void>;
  /** Stops all activity and closes the database. The services cannot be used afterwards. */
  dispose(): Promise<void>;
}

export interface ServiceOptions {
  /** The preferred listening port. */
  port?: number;
}

/** The composition root. Rejects with a `StartupError` if the keys or the database cannot be read. */
export async function createServices(
  platform: ServicePlatform,
  options: ServiceOptions = {},
): Promise<Services> {
  const preferences = await loadPreferences(platform.preferenceStore);
  const { storage, secrets } = await openStorage(platform);
  const identity = createIdentityService(secrets, preferences);
  const peers = createPeerService(storage);
  const sessions = createSessionService({ platform, identity, peers }, options.port);
  const context: ServiceContext = { platform, storage, preferences, identity, peers, sessions };

  const settings = createSettingsService(context);

  return {
    ...context,
    settings,
    async start() {
      await sessions.start();
    },
    async dispose() {
      await sessions.stop();
      storage.database.close();
    },
  };
}
