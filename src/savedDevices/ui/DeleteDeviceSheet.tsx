import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { Peer } from "../../peers/peer";
import { ConfirmSheet } from "../../ui/ConfirmSheet";
import { useAction } from "../../ui/useAction";
import { useServices } from "../../ui/useServices";

/** Closed while `peer` is null. */
export function DeleteDeviceSheet({ peer, onClose }: { peer: Peer | null; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { peers } = useServices();
  const runAction = useAction();
  return (
    <ConfirmSheet
      isOpen={peer !== null}
      title={t("library.device.deleteTitle", { name: peer?.displayName ?? "" })}
      message={t("library.device.deleteMessage")}
      confirmLabel={t("common.delete")}
      isDestructive
      onConfirm={() => peer && void runAction(() => peers.deleteSavedDevice(peer.id))}
      onClose={onClose}
    />
  );
}
