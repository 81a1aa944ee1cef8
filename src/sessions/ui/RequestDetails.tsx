import { WarningIcon } from "phosphor-react-native/src/icons/Warning";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Avatar } from "../../ui/Avatar";
import { Banner } from "../../ui/Banner";
import { Button } from "../../ui/Button";
import { ButtonStack } from "../../ui/ButtonStack";
import { FingerprintBlock } from "../../ui/FingerprintBlock";
import { Text } from "../../ui/Text";
import { SPACING } from "../../ui/theme";
import type { IncomingRequest, RequestAnswer } from "../sessionTypes";
import { SheetHeading } from "./SheetHeading";
import { TrustChip } from "./TrustChip";

export interface RequestDetailsProps {
  /** From a new or a trusted device. */
  request: IncomingRequest;
  isDisabled: boolean;
  onAnswer(answer: RequestAnswer): void;
}

export function RequestDetails({
  request: { device, trust },
  isDisabled,
  onAnswer,
}: RequestDetailsProps): ReactNode {
  const { t } = useTranslation();
  const savedDevice = trust.status === "new" ? null : trust.peer.savedDevice;
  return (
    <>
      <SheetHeading
        illustration={<Avatar fingerprint={device.fingerprint} size={72} />}
        title={savedDevice?.nickname ?? device.name}
        message={t("sessions.request.wantsToConnect")}
      >
        <TrustChip status={trust.status === "new" ? "firstTime" : "trusted"} />
      </SheetHeading>
      {trust.status === "new" && trust.hasKnownName && (
        <Banner
          tone="warning"
          icon={WarningIcon}
          title={t("sessions.request.knownNameTitle")}
          message={t("sessions.request.knownNameMessage")}
        />
      )}
      <View style={styles.fingerprint}>
        <FingerprintBlock label={t("sessions.fingerprint")} fingerprint={device.fingerprint} />
        {trust.status === "new" && (
          <Text variant="caption" color="muted" isCentered>
            {t("sessions.request.compare")}
          </Text>
        )}
      </View>
      <ButtonStack>
        {!savedDevice && (
          <Button
            label={t("sessions.request.trustAndSave")}
            isDisabled={isDisabled}
            onPress={() => onAnswer("acceptAndSave")}
          />
        )}
        <View style={styles.answers}>
          <Button
            label={t("common.decline")}
            variant="neutral"
            isDisabled={isDisabled}
            onPress={() => onAnswer("decline")}
            style={styles.answer}
          />
          <Button
            label={t("common.accept")}
            variant={savedDevice ? "primary" : "neutral"}
            isDisabled={isDisabled}
            onPress={() => onAnswer("accept")}
            style={styles.answer}
          />
        </View>
      </ButtonStack>
    </>
  );
}

const styles = StyleSheet.create({
  fingerprint: { gap: SPACING.sm },
  answers: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  answer: { flexGrow: 1, minWidth: "45%" },
});
