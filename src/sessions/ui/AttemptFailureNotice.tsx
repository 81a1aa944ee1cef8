import { router } from "expo-router";
import type { Icon } from "phosphor-react-native";
import { ArrowCircleUpIcon } from "phosphor-react-native/src/icons/ArrowCircleUp";
import { DeviceMobileIcon } from "phosphor-react-native/src/icons/DeviceMobile";
import { HandPalmIcon } from "phosphor-react-native/src/icons/HandPalm";
import { HardDrivesIcon } from "phosphor-react-native/src/icons/HardDrives";
import { HourglassLowIcon } from "phosphor-react-native/src/icons/HourglassLow";
import { PlugsIcon } from "phosphor-react-native/src/icons/Plugs";
import { ProhibitIcon } from "phosphor-react-native/src/icons/Prohibit";
import { ShieldWarningIcon } from "phosphor-react-native/src/icons/ShieldWarning";
import { UsersThreeIcon } from "phosphor-react-native/src/icons/UsersThree";
import { WifiSlashIcon } from "phosphor-react-native/src/icons/WifiSlash";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../../ui/Button";
import { ButtonStack } from "../../ui/ButtonStack";
import { IconDisc } from "../../ui/IconDisc";
import type { Tone } from "../../ui/theme";
import type { AttemptFailure, OutgoingAttempt } from "../sessionTypes";
import { useConnect } from "./useConnect";
import { ConnectionHelp } from "./ConnectionHelp";
import { SheetHeading } from "./SheetHeading";
import { useAttemptSubject } from "./useAttemptSubject";

type NextStep = "tryAgain" | "showConnections" | "showBlockedDevices";

const PRESENTATIONS: Record<AttemptFailure, { icon: Icon; tone: Tone; nextStep?: NextStep }> = {
  // The other device repeats a decline for DECLINE_COOLDOWN_MS, so an immediate retry cannot succeed.
  declined: { icon: HandPalmIcon, tone: "danger" },
  approvalTimeout: { icon: HourglassLowIcon, tone: "warning", nextStep: "tryAgain" },
  busy: { icon: UsersThreeIcon, tone: "warning", nextStep: "tryAgain" },
  connectionLimit: { icon: UsersThreeIcon, tone: "warning", nextStep: "showConnections" },
  localUpdateRequired: { icon: ArrowCircleUpIcon, tone: "accent" },
  remoteUpdateRequired: { icon: ArrowCircleUpIcon, tone: "accent" },
  noNetwork: { icon: WifiSlashIcon, tone: "warning", nextStep: "tryAgain" },
  nonLocalAddress: { icon: WifiSlashIcon, tone: "warning", nextStep: "tryAgain" },
  ownAddress: { icon: DeviceMobileIcon, tone: "accent" },
  refused: { icon: PlugsIcon, tone: "warning", nextStep: "tryAgain" },
  timeout: { icon: HourglassLowIcon, tone: "warning", nextStep: "tryAgain" },
  wrongDevice: { icon: ShieldWarningIcon, tone: "danger" },
  blocked: { icon: ProhibitIcon, tone: "danger", nextStep: "showBlockedDevices" },
  handshakeFailed: { icon: ShieldWarningIcon, tone: "warning", nextStep: "tryAgain" },
  connectionLost: { icon: PlugsIcon, tone: "warning", nextStep: "tryAgain" },
  storageFailed: { icon: HardDrivesIcon, tone: "danger", nextStep: "tryAgain" },
};

export interface AttemptFailureNoticeProps {
  attempt: OutgoingAttempt;
  failure: AttemptFailure;
  onClose(): void;
}

export function AttemptFailureNotice({ attempt, failure, onClose }: AttemptFailureNoticeProps): ReactNode {
  const { t } = useTranslation();
  const connect = useConnect();
  const { name } = useAttemptSubject(attempt);
  const { icon, tone, nextStep } = PRESENTATIONS[failure];

  function takeNextStep(): void {
    onClose();
    if (nextStep === "tryAgain") return void connect(attempt.target);
    if (router.canDismiss()) router.dismissAll();
    router.navigate(nextStep === "showConnections" ? "/connections" : "/blocked");
  }

  return (
    <>
      <SheetHeading
        illustration={<IconDisc icon={icon} tone={tone} diameter={72} />}
        title={t(`sessions.failure.${failure}.title`)}
        message={t(`sessions.failure.${failure}.message`, { name })}
      />
      {failure === "timeout" && <ConnectionHelp />}
      <ButtonStack>
        {nextStep && <Button label={t(`sessions.failure.${nextStep}`)} onPress={takeNextStep} />}
        <Button label={t("common.close")} variant="neutral" onPress={onClose} />
      </ButtonStack>
    </>
  );
}
