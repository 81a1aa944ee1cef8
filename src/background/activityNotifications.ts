import type { Unsubscribe } from "../common/emitter";
import { MESSAGE_ALERT_INTERVAL_MS } from "../common/limits";
import { i18n } from "../i18n/i18n";
import type { BackgroundContext } from "./backgroundContext";

/** Notifies of the messages and file offers that arrive in the background, with only the sender's name. */
export function notifyOfActivity({ platform, peers, chat, transfers }: BackgroundContext): Unsubscribe {
  const { appState, notifications } = platform;
  const messageAlertTimesByPeerId = new Map<string, number>();
  let unreadPeerIds = [...chat.unreadCounts.get().keys()];
  let offeringPeerIds = new Set<string>();

  function showNotification(kind: "message" | "fileOffer", peerId: string): void {
    const title = peers.getPeer(peerId)?.displayName;
    if (title) notifications.show({ kind, peerId, title, body: i18n.t(`background.notification.${kind}`) });
  }

  const subscriptions = [
    chat.onMessageReceived(({ peerId }) => {
      if (appState.get() === "foreground") return;
      const lastAlertAt = messageAlertTimesByPeerId.get(peerId) ?? -Infinity;
      if (Math.abs(Date.now() - lastAlertAt) < MESSAGE_ALERT_INTERVAL_MS) return;
      messageAlertTimesByPeerId.set(peerId, Date.now());
      showNotification("message", peerId);
    }),
    chat.unreadCounts.subscribe((unreadCounts) => {
      for (const peerId of unreadPeerIds.filter((id) => !unreadCounts.has(id))) {
        messageAlertTimesByPeerId.delete(peerId);
        notifications.dismiss({ kind: "message", peerId });
      }
      unreadPeerIds = [...unreadCounts.keys()];
    }),
    transfers.offers.subscribe((offers) => {
      const previousPeerIds = offeringPeerIds;
      offeringPeerIds = new Set(offers.map(({ peerId }) => peerId));
      for (const peerId of previousPeerIds) {
        if (!offeringPeerIds.has(peerId)) notifications.dismiss({ kind: "fileOffer", peerId });
      }
      if (appState.get() === "foreground") return;
      for (const peerId of offeringPeerIds) {
        if (!previousPeerIds.has(peerId)) showNotification("fileOffer", peerId);
      }
    }),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
