import type { IdentityService } from "../identity/identityService";
import type { PeerService } from "../peers/peerService";
import type { ServicePlatform } from "../platform/platform";
import type { Storage } from "../storage/openStorage";
import type { Preferences } from "../storage/preferences";
import type { SessionService } from "./sessionTypes";

/** What every feature service is built on. */
export interface ServiceContext {
  platform: ServicePlatform;
  storage: Storage;
  preferences: Preferences;
  identity: IdentityService;
  peers: PeerService;
  sessions: SessionService;
}
