import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, type StyleProp, type ViewStyle } from "react-native";

import { formatTime } from "../../i18n/format";
import type { Message } from "../chatTypes";
import { describeMessage } from "../describeMessage";
import { useChatContext } from "./useChatContext";

const LONG_PRESS_MS = 350;

interface MessagePressableProps {
  message: Message;
  /** Replaces the description of the content in the accessibility label. */
  label?: string;
  onPress?(): void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The part of a bubble that a screen reader announces, and that opens the menu on a long press. */
export function MessagePressable({
  message,
  label,
  onPress,
  style,
  children,
}: MessagePressableProps): ReactNode {
  const { t } = useTranslation();
  const { peer, openMessageMenu } = useChatContext();
  const content = label ?? describeMessage(message);
  const time = message.createdAt === null ? "" : formatTime(message.createdAt);
  const accessibilityLabel =
    message.direction === "out"
      ? t("chat.list.ownMessage", { content, time, status: t(`chat.status.${message.status}`) })
      : t("chat.list.peerMessage", { content, time, name: peer.displayName });
  return (
    <Pressable
      role={onPress ? "button" : "article"}
      aria-label={accessibilityLabel}
      accessibilityActions={[{ name: "longpress", label: t("chat.list.options") }]}
      onAccessibilityAction={() => openMessageMenu(message)}
      onPress={onPress}
      onLongPress={() => openMessageMenu(message)}
      delayLongPress={LONG_PRESS_MS}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    >
      {children}
    </Pressable>
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.7 } });
