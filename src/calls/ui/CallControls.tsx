import { MicrophoneIcon } from "phosphor-react-native/src/icons/Microphone";
import { MicrophoneSlashIcon } from "phosphor-react-native/src/icons/MicrophoneSlash";
import { PhoneIcon } from "phosphor-react-native/src/icons/Phone";
import { PlayIcon } from "phosphor-react-native/src/icons/Play";
import { SpeakerHighIcon } from "phosphor-react-native/src/icons/SpeakerHigh";
import { SpeakerLowIcon } from "phosphor-react-native/src/icons/SpeakerLow";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { IconButton, type IconButtonProps } from "../../ui/IconButton";
import { Text } from "../../ui/Text";
import { SPACING } from "../../ui/theme";
import { useServices } from "../../ui/useServices";
import { isAwaitingAnswer } from "../callStateMachine";
import type { Call } from "../callTypes";
import { HangUpIcon } from "./HangUpIcon";
import { useAnswerCall } from "./useAnswerCall";

const CONTROL_DIAMETER = 56;

function CallControl({ caption, ...buttonProps }: IconButtonProps & { caption?: string }): ReactNode {
  return (
    <View style={styles.control}>
      <IconButton {...buttonProps} diameter={CONTROL_DIAMETER} weight="fill" />
      <Text variant="caption" color="muted" isCentered maxFontSizeMultiplier={1.5} aria-hidden>
        {caption ?? buttonProps.label}
      </Text>
    </View>
  );
}

export function CallControls({ call }: { call: Call }): ReactNode {
  const { t } = useTranslation();
  const { calls } = useServices();
  const answerCall = useAnswerCall();
  const { isMuted, isSpeakerOn, isHeld } = call;

  if (isAwaitingAnswer(call)) {
    return (
      <View style={[styles.row, styles.answerRow]}>
        <CallControl icon={HangUpIcon} label={t("common.decline")} variant="danger" onPress={calls.hangUp} />
        <CallControl icon={PhoneIcon} label={t("calls.answer")} variant="success" onPress={answerCall} />
      </View>
    );
  }
  return (
    <View style={styles.row}>
      {isHeld ? (
        <CallControl icon={PlayIcon} label={t("calls.resume")} variant="success" onPress={calls.resumeCall} />
      ) : (
        <CallControl
          icon={isMuted ? MicrophoneSlashIcon : MicrophoneIcon}
          label={t(isMuted ? "calls.unmute" : "calls.mute")}
          variant={isMuted ? "primary" : "neutral"}
          onPress={() => calls.setMuted(!isMuted)}
        />
      )}
      {/* In the middle, so that a double tap on Answer does not hang up. */}
      <CallControl icon={HangUpIcon} label={t("calls.hangUp")} variant="danger" onPress={calls.hangUp} />
      <CallControl
        icon={isSpeakerOn ? SpeakerHighIcon : SpeakerLowIcon}
        label={t(isSpeakerOn ? "calls.turnSpeakerOff" : "calls.turnSpeakerOn")}
        caption={t("calls.speaker")}
        variant={isSpeakerOn ? "primary" : "neutral"}
        onPress={() => calls.setSpeakerOn(!isSpeakerOn)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", justifyContent: "center" },
  answerRow: { gap: SPACING.xxl * 2 },
  control: { flexBasis: 96, flexShrink: 1, alignItems: "center", gap: SPACING.sm },
});
