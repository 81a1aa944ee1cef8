import { BookmarkSimpleIcon } from "phosphor-react-native/src/icons/BookmarkSimple";
import { XIcon } from "phosphor-react-native/src/icons/X";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Banner } from "../../ui/Banner";
import { Button } from "../../ui/Button";
import { IconButton } from "../../ui/IconButton";
import { SPACING } from "../../ui/theme";
import { showToast } from "../../ui/toastStore";
import { useAction } from "../../ui/useAction";
import { usePeer } from "../../ui/usePeer";
import { useServices } from "../../ui/useServices";
import { useStoreSelector } from "../../ui/useStore";

/** Offers the initiator of a first connection to save the device. Otherwise renders nothing. */
export function SaveDeviceBanner({ peerId }: { peerId: string }): ReactNode {
  const { t } = useTranslation();
  const { library, peers } = useServices();
  const runAction = useAction();
  const peer = usePeer(peerId);
  const isOffered = useStoreSelector(library.saveOffers, (peerIds) => peerIds.has(peerId));
  if (!peer || !isOffered) return null;

  async function saveDevice(name: string): Promise<void> {
    // Shown first, so that a notice that saving itself raises, or the failure, replaces it.
    showToast({ message: t("library.offer.saved", { name }), tone: "success" });
    await runAction(() => peers.saveDevice(peerId));
  }

  return (
    <Banner
      tone="accent"
      icon={BookmarkSimpleIcon}
      title={t("library.offer.title")}
      message={t("library.offer.message")}
      style={styles.banner}
      actions={
        <>
          <Button label={t("common.save")} size="small" onPress={() => void saveDevice(peer.displayName)} />
          <IconButton
            icon={XIcon}
            label={t("common.dismiss")}
            variant="ghost"
            onPress={() => library.dismissSaveOffer(peerId)}
          />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({ banner: { marginHorizontal: SPACING.lg, marginBottom: SPACING.sm } });
