import { MicrophoneIcon } from "phosphor-react-native/src/icons/Microphone";
import { PhoneIcon } from "phosphor-react-native/src/icons/Phone";
import { PhoneXIcon } from "phosphor-react-native/src/icons/PhoneX";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Peer } from "../../peers/peer";
import { Avatar } from "../../ui/Avatar";
import { Button } from "../../ui/Button";
import { ButtonStack } from "../../ui/ButtonStack";
import { EmptyState } from "../../ui/EmptyState";
import { IconDisc } from "../../ui/IconDisc";
import { RADII } from "../../ui/theme";
import { useAction } from "../../ui/useAction";
import { useIsConnected } from "../../ui/usePeer";
import { useServices } from "../../ui/useServices";
import { useStoreSelector } from "../../ui/useStore";
import { createThemedStyles } from "../../ui/useTheme";
import { getOutcome } from "../callLabels";

const ILLUSTRATION_SIZE = 88;

export interface CallCardProps {
  peer: Peer;
  onSendVoiceNote(): void;
}

/** The Call button, under the reason why the last call failed if it did. */
export function CallCard({ peer, onSendVoiceNote }: CallCardProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { calls } = useServices();
  const runAction = useAction();
  const isConnected = useIsConnected(peer.id);
  const isInOtherCall = useStoreSelector(calls.current, (call) => call !== null);
  const outcome = useStoreSelector(calls.lastCall, (call) =>
    call?.peerId === peer.id ? getOutcome(call) : null,
  );

  function getMessage(): string {
    if (outcome) return t(`calls.outcome.${outcome}.message`, { name: peer.displayName });
    if (!isConnected) return t("calls.idle.disconnected");
    return t(isInOtherCall ? "calls.idle.inOtherCall" : "calls.idle.message");
  }

  return (
    <View style={styles.card} aria-live="polite">
      <EmptyState
        illustration={
          outcome ? (
            <IconDisc icon={PhoneXIcon} tone="warning" diameter={ILLUSTRATION_SIZE} />
          ) : (
            <Avatar fingerprint={peer.fingerprint} size={ILLUSTRATION_SIZE} />
          )
        }
        title={t(outcome ? `calls.outcome.${outcome}.title` : "calls.idle.title")}
        message={getMessage()}
      >
        <ButtonStack>
          <Button
            label={t(outcome ? "calls.callAgain" : "calls.call")}
            accessibilityLabel={outcome ? undefined : t("calls.callDevice", { name: peer.displayName })}
            icon={PhoneIcon}
            isDisabled={!isConnected || isInOtherCall}
            onPress={() => void runAction(() => calls.placeCall(peer.id))}
          />
          {outcome !== null && outcome !== "microphoneUnavailable" && isConnected && (
            <Button
              label={t("calls.sendVoiceNote")}
              icon={MicrophoneIcon}
              variant="neutral"
              onPress={onSendVoiceNote}
            />
          )}
        </ButtonStack>
      </EmptyState>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
