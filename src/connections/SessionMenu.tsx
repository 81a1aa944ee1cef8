import { BookmarkSimpleIcon } from "phosphor-react-native/src/icons/BookmarkSimple";
import { FingerprintIcon } from "phosphor-react-native/src/icons/Fingerprint";
import { PencilSimpleIcon } from "phosphor-react-native/src/icons/PencilSimple";
import { PlugsIcon } from "phosphor-react-native/src/icons/Plugs";
import { ProhibitIcon } from "phosphor-react-native/src/icons/Prohibit";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { Peer } from "../peers/peer";
import { EditDeviceSheet } from "../savedDevices/ui/EditDeviceSheet";
import { Button } from "../ui/Button";
import { ConfirmSheet } from "../ui/ConfirmSheet";
import { FingerprintBlock } from "../ui/FingerprintBlock";
import { MenuSheet, type MenuItem } from "../ui/MenuSheet";
import { Sheet } from "../ui/Sheet";
import { Text } from "../ui/Text";
import { showToast } from "../ui/toastStore";
import { useAction } from "../ui/useAction";
import { useIsConnected } from "../ui/usePeer";
import { useServices } from "../ui/useServices";
import { useDisconnect } from "./useDisconnect";

export interface SessionMenuProps {
  peer: Peer;
  isOpen: boolean;
  onClose(): void;
}

export function SessionMenu({ peer, isOpen, onClose }: SessionMenuProps): ReactNode {
  const { t } = useTranslation();
  const { identity, peers } = useServices();
  const runAction = useAction();
  const isConnected = useIsConnected(peer.id);
  const { disconnect, confirmationSheet } = useDisconnect(peer);
  const [openSheet, setOpenSheet] = useState<"edit" | "fingerprints" | "block" | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const name = peer.displayName;

  function saveDevice(): void {
    showToast({ message: t("connections.session.saved", { name }), tone: "success" });
    void runAction(() => peers.saveDevice(peer.id));
  }

  const items: MenuItem[] = [
    peer.savedDevice
      ? {
          label: t("connections.session.editDevice"),
          icon: PencilSimpleIcon,
          onPress: () => setOpenSheet("edit"),
        }
      : { label: t("connections.session.saveDevice"), icon: BookmarkSimpleIcon, onPress: saveDevice },
    {
      label: t("connections.session.showFingerprints"),
      icon: FingerprintIcon,
      onPress: () => setOpenSheet("fingerprints"),
    },
  ];
  if (isConnected) items.push({ label: t("connections.disconnect"), icon: PlugsIcon, onPress: disconnect });
  if (!peers.isBlocked(peer.fingerprint)) {
    items.push({
      label: t("connections.session.block"),
      icon: ProhibitIcon,
      isDestructive: true,
      onPress: () => setOpenSheet("block"),
    });
  }

  return (
    <>
      <MenuSheet isOpen={isOpen} title={name} items={items} onClose={onClose} />
      <Sheet
        isOpen={openSheet === "fingerprints"}
        title={t("connections.session.showFingerprints")}
        onClose={closeSheet}
      >
        <Text color="muted">{t("connections.session.fingerprintsMessage")}</Text>
        <FingerprintBlock label={name} fingerprint={peer.fingerprint} />
        <FingerprintBlock
          label={t("connections.session.ownFingerprint")}
          fingerprint={identity.fingerprint}
        />
        <Button label={t("common.done")} variant="neutral" onPress={closeSheet} />
      </Sheet>
      {confirmationSheet}
      <EditDeviceSheet peerId={openSheet === "edit" ? peer.id : null} onClose={closeSheet} />
      <ConfirmSheet
        isOpen={openSheet === "block"}
        title={t("connections.session.blockTitle", { name })}
        message={t("connections.session.blockMessage")}
        confirmLabel={t("connections.session.block")}
        isDestructive
        onConfirm={() => void runAction(() => peers.blockDevice({ name, fingerprint: peer.fingerprint }))}
        onClose={closeSheet}
      />
    </>
  );
}
