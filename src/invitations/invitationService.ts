import { INVITATION_ALERT_INTERVAL_MS } from "../common/limits";
import { i18n } from "../i18n/i18n";
import type { ServiceContext } from "../sessions/serviceContext";
import type { ConnectResult } from "../sessions/sessionTypes";
import type { IncomingInvitation, InvitationChannel } from "./invitationChannel";
import { sendInvitations } from "./invitationSender";
import { createInvitationSetting, type InvitationSetting } from "./invitationSetting";
import { InvitationTokens } from "./invitationTokens";
import { createLanInvitationChannel } from "./lanInvitationChannel";

export interface InvitationService extends InvitationSetting {
  /**
   * Acts on a tapped invitation by connecting back to its sender. Resolves to null instead if the
   * sender's request is still waiting for an answer, or if the sender may no longer invite.
   */
  openInvitation(peerId: string): Promise<ConnectResult | null>;
  start(): Promise<void>;
  dispose(): void;
}

export function createInvitationService(
  context: ServiceContext,
  customChannel?: InvitationChannel,
): InvitationService {
  const { platform, peers, sessions } = context;
  const { appState, notifications } = platform;
  const channel = customChannel ?? createLanInvitationChannel(context, (token) => tokens.findIssuerId(token));
  const tokens: InvitationTokens = new InvitationTokens(context, () => channel.register());
  const setting = createInvitationSetting(context);
  const alertTimesByPeerId = new Map<string, number>();

  function hasPendingRequest(peerId: string): boolean {
    return sessions.requests
      .get()
      .some(({ trust }) => trust.status === "trusted" && trust.peer.id === peerId);
  }

  function showInvitation(invitation: IncomingInvitation): void {
    // In the foreground, the request sheet already shows the connection that came with the invitation.
    if (appState.get() === "foreground" || !setting.isEnabled.get()) return;
    const sender = tokens.findSender(invitation);
    if (!sender) return;
    const lastAlertAt = alertTimesByPeerId.get(sender.id) ?? -Infinity;
    if (Math.abs(Date.now() - lastAlertAt) < INVITATION_ALERT_INTERVAL_MS) return;
    alertTimesByPeerId.set(sender.id, Date.now());
    notifications.show({
      kind: "invitation",
      peerId: sender.id,
      title: sender.displayName,
      body: i18n.t("background.notification.invitation"),
    });
  }

  function dismissInvitation(peerId: string): void {
    alertTimesByPeerId.delete(peerId);
    notifications.dismiss({ kind: "invitation", peerId });
  }

  function dismissInvitations(isObsolete: (peerId: string) => boolean): void {
    [...alertTimesByPeerId.keys()].filter(isObsolete).forEach(dismissInvitation);
  }

  const dismissRevokedInvitations = (): void =>
    dismissInvitations((peerId) => tokens.getIssuedToken(peerId) === null);

  const subscriptions = [
    sendInvitations(context, channel, tokens),
    channel.onInvitation(showInvitation),
    setting.notificationStatus.subscribe(() => tokens.synchronizeTokens()),
    appState.subscribe((state) => state === "foreground" && dismissInvitations(hasPendingRequest)),
    sessions.onSessionOpened((session) => dismissInvitation(session.peerId)),
    peers.all.subscribe(dismissRevokedInvitations),
    peers.blockedDevices.subscribe(dismissRevokedInvitations),
  ];

  return {
    ...setting,
    async openInvitation(peerId) {
      alertTimesByPeerId.delete(peerId);
      if (hasPendingRequest(peerId) || tokens.getIssuedToken(peerId) === null) return null;
      return sessions.connect({ kind: "peer", peerId });
    },
    dispose() {
      for (const unsubscribe of subscriptions) unsubscribe();
      tokens.dispose();
      setting.dispose();
    },
  };
}
