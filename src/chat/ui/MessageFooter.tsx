import { ArrowClockwiseIcon } from "phosphor-react-native/src/icons/ArrowClockwise";
import { CheckIcon } from "phosphor-react-native/src/icons/Check";
import { ChecksIcon } from "phosphor-react-native/src/icons/Checks";
import { ClockIcon } from "phosphor-react-native/src/icons/Clock";
import { WarningCircleIcon } from "phosphor-react-native/src/icons/WarningCircle";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { formatTime } from "../../i18n/format";
import { Button } from "../../ui/Button";
import { Text } from "../../ui/Text";
import { SPACING } from "../../ui/theme";
import { useAction } from "../../ui/useAction";
import { useIsConnected } from "../../ui/usePeer";
import { useServices } from "../../ui/useServices";
import { useTheme } from "../../ui/useTheme";
import type { Message, MessageFailure } from "../chatTypes";

const STATUS_ICONS = { sending: ClockIcon, receiving: ClockIcon, sent: CheckIcon, delivered: ChecksIcon };

/** The time and the ticks, or the reason for a failure. */
export function MessageFooter({ message }: { message: Message }): ReactNode {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const isConnected = useIsConnected(message.peerId);
  const { status, failure, direction, createdAt } = message;
  if (status === "failed") return <FailureNotice message={message} failure={failure ?? "transferFailed"} />;
  if (createdAt === null) return null;

  const StatusIcon = STATUS_ICONS[status];
  const isWaiting = status === "sending" && !isConnected;
  return (
    // The bubble's label already states the time and the status.
    <View aria-hidden style={styles.footer}>
      <Text variant="caption" color="muted" isTabular style={styles.text}>
        {isWaiting ? t("chat.status.waiting") : formatTime(createdAt)}
      </Text>
      {direction === "out" && (
        <StatusIcon
          size={14}
          weight="bold"
          color={status === "delivered" ? tones.accent.text : colors.muted}
        />
      )}
    </View>
  );
}

function FailureNotice({ message, failure }: { message: Message; failure: MessageFailure }): ReactNode {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const { chat } = useServices();
  const runAction = useAction();
  const isOwn = message.direction === "out";
  const incomingFailure = failure === "connectionLost" || failure === "storageFull" ? failure : "other";
  return (
    <View style={styles.footer}>
      <WarningCircleIcon size={16} weight="fill" color={tones.danger.text} />
      <Text variant="caption" color="danger" style={styles.text}>
        {isOwn ? t(`chat.outgoingFailure.${failure}`) : t(`chat.incomingFailure.${incomingFailure}`)}
      </Text>
      {isOwn && failure !== "unreadable" && (
        <Button
          label={t("common.retry")}
          icon={ArrowClockwiseIcon}
          variant="neutral"
          size="small"
          onPress={() => void runAction(() => chat.retryMessage(message.key))}
          style={styles.retry}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    paddingTop: SPACING.xs,
  },
  text: { flexShrink: 1 },
  retry: { marginLeft: SPACING.xs },
});
