import { DeviceMobileIcon } from "phosphor-react-native/src/icons/DeviceMobile";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { Avatar } from "../../ui/Avatar";
import { Button } from "../../ui/Button";
import { ButtonStack } from "../../ui/ButtonStack";
import { FingerprintBlock } from "../../ui/FingerprintBlock";
import { IconDisc } from "../../ui/IconDisc";
import { SPACING } from "../../ui/theme";
import { useServices } from "../../ui/useServices";
import type { AttemptState, OutgoingAttempt } from "../sessionTypes";
import { ConnectionHelp } from "./ConnectionHelp";
import { Countdown } from "./Countdown";
import { Pulse } from "./Pulse";
import { SheetHeading } from "./SheetHeading";
import { useAttemptSubject } from "./useAttemptSubject";

/** In a shorter window the avatar would push Cancel off the screen. */
const MIN_WINDOW_HEIGHT_FOR_AVATAR = 700;

export interface AttemptProgressProps {
  attempt: OutgoingAttempt;
  state: Extract<AttemptState, { status: "dialing" | "redialing" | "awaitingApproval" }>;
  /** Shown above Cancel. */
  waitingAction: ReactNode;
  isDisabled: boolean;
  onCancel(): void;
}

export function AttemptProgress({
  attempt,
  state,
  waitingAction,
  isDisabled,
  onCancel,
}: AttemptProgressProps): ReactNode {
  const { t } = useTranslation();
  const { identity } = useServices();
  const { name, fingerprint } = useAttemptSubject(attempt);
  const [isHelpShown, setIsHelpShown] = useState(false);
  const hasRoomForAvatar = useWindowDimensions().height >= MIN_WINDOW_HEIGHT_FOR_AVATAR;
  return (
    <>
      <SheetHeading
        illustration={
          hasRoomForAvatar && (
            <Pulse diameter={112}>
              {fingerprint ? (
                <Avatar fingerprint={fingerprint} size={72} />
              ) : (
                <IconDisc icon={DeviceMobileIcon} diameter={72} />
              )}
            </Pulse>
          )
        }
        title={t(`sessions.waiting.${state.status}`)}
        message={t(`sessions.waiting.${state.status}Message`, { name })}
      />
      {state.status === "awaitingApproval" && fingerprint && (
        <View style={styles.fingerprints}>
          <FingerprintBlock
            label={t("sessions.waiting.ownFingerprint")}
            fingerprint={identity.fingerprint}
            tone="accent"
          />
          <FingerprintBlock label={t("sessions.waiting.remoteFingerprint")} fingerprint={fingerprint} />
          <Countdown expiresAt={state.expiresAt} />
        </View>
      )}
      {state.status === "redialing" && isHelpShown && <ConnectionHelp />}
      <ButtonStack>
        {state.status === "redialing" && !isHelpShown && (
          <Button
            label={t("sessions.waiting.showHelp")}
            variant="ghost"
            size="medium"
            onPress={() => setIsHelpShown(true)}
          />
        )}
        {waitingAction}
        <Button label={t("common.cancel")} variant="neutral" isDisabled={isDisabled} onPress={onCancel} />
      </ButtonStack>
    </>
  );
}

const styles = StyleSheet.create({ fingerprints: { gap: SPACING.sm } });
