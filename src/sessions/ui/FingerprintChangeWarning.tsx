import { ShieldWarningIcon } from "phosphor-react-native/src/icons/ShieldWarning";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Peer } from "../../peers/peer";
import { Button } from "../../ui/Button";
import { ButtonStack } from "../../ui/ButtonStack";
import { FingerprintBlock } from "../../ui/FingerprintBlock";
import { IconDisc } from "../../ui/IconDisc";
import { SPACING } from "../../ui/theme";
import { SheetHeading } from "./SheetHeading";

export interface FingerprintChangeWarningProps {
  /** Holds the stored fingerprint. */
  peer: Peer;
  newFingerprint: string;
  isDisabled: boolean;
  onBlock(): void;
  onConnectAnyway(): void;
  onDismiss(): void;
}

/** The fingerprint-changed sheet's content, for the initiator and for the responder. */
export function FingerprintChangeWarning({
  peer,
  newFingerprint,
  isDisabled,
  onBlock,
  onConnectAnyway,
  onDismiss,
}: FingerprintChangeWarningProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <SheetHeading
        illustration={<IconDisc icon={ShieldWarningIcon} tone="danger" diameter={72} />}
        title={t("sessions.trust.changed")}
        message={t("sessions.changed.message", { name: peer.displayName })}
      />
      <View style={styles.fingerprints}>
        <FingerprintBlock label={t("sessions.changed.savedFingerprint")} fingerprint={peer.fingerprint} />
        <FingerprintBlock
          label={t("sessions.changed.newFingerprint")}
          fingerprint={newFingerprint}
          tone="danger"
        />
      </View>
      <ButtonStack>
        <Button label={t("sessions.block")} variant="danger" isDisabled={isDisabled} onPress={onBlock} />
        <Button
          label={t("sessions.changed.connectAnyway")}
          variant="neutral"
          isDisabled={isDisabled}
          onPress={onConnectAnyway}
        />
        <Button
          label={t("sessions.changed.notNow")}
          variant="ghost"
          isDisabled={isDisabled}
          onPress={onDismiss}
        />
      </ButtonStack>
    </>
  );
}

const styles = StyleSheet.create({ fingerprints: { gap: SPACING.sm } });
