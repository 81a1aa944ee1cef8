import { useEffect } from "react";

import type { NotificationKey, NotificationKind } from "../../platform/notifications";
import { openSession, type SessionSegment } from "../../ui/navigation";
import { useServices } from "../../ui/useServices";

const SEGMENT_BY_KIND: Record<Exclude<NotificationKind, "invitation">, SessionSegment> = {
  message: "chat",
  fileOffer: "files",
  call: "call",
  missedCall: "call",
};

/** Opens what a tapped notification is about. A pending request needs no navigation: its sheet is showing. */
export function useNotificationTaps(): void {
  const { platform, peers, invitations } = useServices();
  useEffect(() => {
    async function openNotification({ kind, peerId }: NotificationKey): Promise<void> {
      if (!peers.getPeer(peerId)) return;
      if (kind !== "invitation") return openSession(peerId, SEGMENT_BY_KIND[kind]);
      const result = await invitations.openInvitation(peerId);
      if (result?.status === "connected") openSession(peerId);
    }
    return platform.notifications.onTap((key) => void openNotification(key));
  }, [platform, peers, invitations]);
}
