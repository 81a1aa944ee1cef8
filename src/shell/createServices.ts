import { createBackgroundService, type BackgroundService } from "../background/backgroundService";
import { createCallService } from "../calls/callService";
import type { CallService } from "../calls/callTypes";
import { createChatService } from "../chat/chatService";
import type { ChatService } from "../chat/chatTypes";
import { createDiscoveryService, type DiscoveryService } from "../discovery/discoveryService";
import { createIdentityService } from "../identity/identityService";
import type { InvitationChannel } from "../invitations/invitationChannel";
import { createInvitationService, type InvitationService } from "../invitations/invitationService";
import { createPeerService } from "../peers/peerService";
import { createPetService, type PetService } from "../pets/petService";
import type { ServicePlatform } from "../platform/platform";
import { createLibraryService, type LibraryService } from "../savedDevices/libraryService";
import type { ServiceContext } from "../sessions/serviceContext";
import { createSessionService } from "../sessions/sessionService";
import { createSettingsService, type SettingsService } from "../settings/settingsService";
import { createShareService, type ShareService } from "../sharing/shareService";
import { openStorage } from "../storage/openStorage";
import { loadPreferences } from "../storage/preferences";
import { createTransferService } from "../transfers/transferService";
import type { TransferService } from "../transfers/transferTypes";

export interface Services extends ServiceContext {
  settings: SettingsService;
  discovery: DiscoveryService;
  library: LibraryService;
  pets: PetService;
  transfers: TransferService;
  chat: ChatService;
  calls: CallService;
  invitations: InvitationService;
  background: BackgroundService;
  sharing: ShareService;
  /** Starts listening and discovery. First launch comes before it, because it triggers system prompts. */
  start(): Promise<void>;
  /** Stops all activity and closes the database. The services cannot be used afterwards. */
  dispose(): Promise<void>;
}

export interface ServiceOptions {
  /** The preferred listening port. */
  port?: number;
  /** Replaces the LAN channel. */
  invitationChannel?: InvitationChannel;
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
  const discovery = createDiscoveryService(context);
  const library = createLibraryService(context);
  const pets = createPetService(context);
  const transfers = createTransferService(context);
  const chat = createChatService(context, transfers.attachments);
  const calls = createCallService(context);
  const invitations = createInvitationService(context, options.invitationChannel);
  const background = createBackgroundService({ ...context, transfers, chat, calls, invitations });
  const sharing = createShareService(context, transfers);

  return {
    ...context,
    settings,
    discovery,
    library,
    pets,
    transfers,
    chat,
    calls,
    invitations,
    background,
    sharing,
    async start() {
      sharing.start();
      pets.start();
      await invitations.start();
      await sessions.start();
      discovery.start();
      background.start();
    },
    async dispose() {
      sharing.dispose();
      background.dispose();
      discovery.stop();
      invitations.dispose();
      calls.dispose();
      pets.dispose();
      await sessions.stop();
      chat.dispose();
      transfers.dispose();
      storage.database.close();
    },
  };
}
