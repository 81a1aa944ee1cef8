import type { CallService } from "../calls/callTypes";
import type { ChatService } from "../chat/chatTypes";
import type { InvitationService } from "../invitations/invitationService";
import type { ServiceContext } from "../sessions/serviceContext";
import type { TransferService } from "../transfers/transferTypes";

/** The services whose activity decides what happens in the background. */
export interface BackgroundContext extends ServiceContext {
  transfers: TransferService;
  chat: ChatService;
  calls: CallService;
  invitations: InvitationService;
}
