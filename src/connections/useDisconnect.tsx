import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { Peer } from "../peers/peer";
import { ConfirmSheet } from "../ui/ConfirmSheet";
import { useServices } from "../ui/useServices";

export interface DisconnectControl {
  /** Asks first if a call or a transfer would stop. */
  disconnect(): void;
  confirmationSheet: ReactNode;
}

export function useDisconnect(peer: Peer): DisconnectControl {
  const { t } = useTranslation();
  const { calls, sessions, transfers } = useServices();
  const [isConfirming, setIsConfirming] = useState(false);
  return {
    disconnect() {
      const isBusy =
        calls.current.get()?.peerId === peer.id || transfers.getPeerActivity(peer.id).get().isBusy;
      if (isBusy) setIsConfirming(true);
      else sessions.disconnect(peer.id);
    },
    confirmationSheet: (
      <ConfirmSheet
        isOpen={isConfirming}
        title={t("connections.disconnectPrompt.title", { name: peer.displayName })}
        message={t("connections.disconnectPrompt.message")}
        confirmLabel={t("connections.disconnect")}
        isDestructive
        onConfirm={() => sessions.disconnect(peer.id)}
        onClose={() => setIsConfirming(false)}
      />
    ),
  };
}
