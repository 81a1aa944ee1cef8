import { ChecksIcon } from "phosphor-react-native/src/icons/Checks";
import { ImagesIcon } from "phosphor-react-native/src/icons/Images";
import { useEffect, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";

import { formatBytes } from "../../i18n/format";
import { useTapGuard } from "../../sessions/ui/useTapGuard";
import { Avatar } from "../../ui/Avatar";
import { Button } from "../../ui/Button";
import { openSession } from "../../ui/navigation";
import { SettingsGroup } from "../../ui/SettingsGroup";
import { SettingsRow } from "../../ui/SettingsRow";
import { Sheet } from "../../ui/Sheet";
import { Text } from "../../ui/Text";
import { DURATIONS_MS, SPACING } from "../../ui/theme";
import { useAction } from "../../ui/useAction";
import { usePeer } from "../../ui/usePeer";
import { useServices } from "../../ui/useServices";
import { useStore, useStoreSelector } from "../../ui/useStore";
import type { Offer } from "../transferTypes";
import { ButtonRow } from "./ButtonRow";
import { FileNameList } from "./FileNameList";
import { joinFacts } from "./transferText";
import { useBatchAnnouncements } from "./useBatchAnnouncements";
import { useFileCommands } from "./useFileCommands";

/** Shows offers one at a time, over any screen. Connection sheets and calls go first, because they expire. */
export function TransferOfferHost(): ReactNode {
  const { transfers, sessions, calls } = useServices();
  const runAction = useAction();
  const offers = useStore(transfers.offers);
  const hasRequest = useStoreSelector(sessions.requests, (requests) => requests.length > 0);
  const hasAttempt = useStoreSelector(sessions.attempts, (attempts) => attempts.length > 0);
  const isRinging = useStoreSelector(
    calls.current,
    (call) => call?.state === "ringing" && call.direction === "incoming",
  );
  const nextOfferId = hasRequest || hasAttempt || isRinging ? undefined : offers[0]?.id;
  const [shownOfferId, setShownOfferId] = useState<string>();
  useBatchAnnouncements();

  // The previous sheet closes first, so that each offer is seen to arrive.
  useEffect(() => {
    const timer = setTimeout(() => {
      if (nextOfferId !== undefined) Keyboard.dismiss();
      setShownOfferId(nextOfferId);
    }, DURATIONS_MS.sheet);
    return () => clearTimeout(timer);
  }, [nextOfferId]);

  const offer = offers.find(({ id }) => id === nextOfferId && id === shownOfferId);
  const isGuarded = useTapGuard(offer?.id ?? null);

  function declineOffer(): void {
    if (offer && !isGuarded) void runAction(() => transfers.declineOffer(offer.id));
  }

  return (
    <Sheet isOpen={offer !== undefined} isDismissible={false} onClose={declineOffer}>
      {offer && (
        <OfferForm
          key={offer.id}
          offer={offer}
          offerCount={offers.length}
          isGuarded={isGuarded}
          onDecline={declineOffer}
        />
      )}
    </Sheet>
  );
}

interface OfferFormProps {
  offer: Offer;
  offerCount: number;
  /** True while a tap may be meant for the screen that the sheet has just covered. */
  isGuarded: boolean;
  onDecline(): void;
}

function OfferForm({ offer, offerCount, isGuarded, onDecline }: OfferFormProps): ReactNode {
  const { t } = useTranslation();
  const { transfers, platform } = useServices();
  const runAction = useAction();
  const { requestGalleryPermission } = useFileCommands();
  const peer = usePeer(offer.peerId);
  const shouldSaveToGallery = useStore(transfers.shouldSaveToGallery);
  const [shouldAcceptAll, setShouldAcceptAll] = useState(false);
  const { fileCount, firstNames, directoryName, isAllMedia } = offer;
  const isSavedDevice = Boolean(peer?.savedDevice);

  async function toggleSaveToGallery(): Promise<void> {
    await transfers.shouldSaveToGallery.set(!shouldSaveToGallery && (await requestGalleryPermission()));
  }

  async function acceptOffer(): Promise<void> {
    // The permission can have been withdrawn since the switch was turned on.
    if (isAllMedia && shouldSaveToGallery && !(await requestGalleryPermission())) {
      await transfers.shouldSaveToGallery.set(false);
    }
    transfers.acceptOffer(offer.id, { shouldAcceptAll });
    platform.haptics.play("impact");
    openSession(offer.peerId, "files");
  }

  return (
    <>
      <View style={styles.header}>
        {peer && <Avatar fingerprint={peer.fingerprint} size={48} />}
        <View style={styles.headerText}>
          <Text variant="sheetTitle" role="heading">
            {t("files.offer.title", { name: peer?.displayName ?? "", count: fileCount })}
          </Text>
          <Text variant="secondary" color="muted" numberOfLines={3}>
            {joinFacts(
              formatBytes(offer.totalBytes),
              offerCount > 1 && t("files.offer.position", { total: offerCount }),
              directoryName !== null && t("files.details.directory", { path: directoryName }),
            )}
          </Text>
        </View>
      </View>
      <FileNameList firstFiles={firstNames.map((name) => ({ name }))} fileCount={fileCount} />
      {(isAllMedia || isSavedDevice) && (
        <SettingsGroup>
          {isAllMedia && (
            <SettingsRow
              icon={ImagesIcon}
              label={t("files.actions.saveToGallery")}
              hint={t("files.offer.saveToGalleryHint")}
              isOn={shouldSaveToGallery}
              onPress={() => void runAction(toggleSaveToGallery)}
            />
          )}
          {isSavedDevice && (
            <SettingsRow
              icon={ChecksIcon}
              label={t("files.offer.acceptAll")}
              hint={t("files.offer.acceptAllHint")}
              isOn={shouldAcceptAll}
              onPress={() => setShouldAcceptAll(!shouldAcceptAll)}
            />
          )}
        </SettingsGroup>
      )}
      <ButtonRow>
        <Button label={t("common.decline")} variant="neutral" isDisabled={isGuarded} onPress={onDecline} />
        <Button
          label={t("common.accept")}
          isDisabled={isGuarded}
          onPress={() => void runAction(acceptOffer)}
        />
      </ButtonRow>
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  headerText: { flex: 1 },
});
