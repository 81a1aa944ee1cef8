import { WarningIcon } from "phosphor-react-native/src/icons/Warning";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { formatDay } from "../../i18n/format";
import { Avatar } from "../../ui/Avatar";
import { Text } from "../../ui/Text";
import { MIN_TOUCH_TARGET, SPACING } from "../../ui/theme";
import { useNow } from "../../ui/useNow";
import { createThemedStyles, useTheme } from "../../ui/useTheme";
import type { Message } from "../chatTypes";
import type { MessageLayout } from "../messageLayout";
import { LinkedText } from "./LinkedText";
import { MediaBubble } from "./MediaBubble";
import { MessageFooter } from "./MessageFooter";
import { MessagePressable } from "./MessagePressable";
import { useChatContext } from "./useChatContext";
import { VoiceBubble } from "./VoiceBubble";

const AVATAR_SIZE = 28;
const BUBBLE_RADIUS = 22;
const TAIL_RADIUS = 6;
const DAY_REFRESH_MS = 60_000;

export const MessageRow = memo(function MessageRow(row: MessageLayout): ReactNode {
  const { message, startsDay, startsGroup, endsGroup, hasFooter } = row;
  const styles = useStyles();
  const { peer } = useChatContext();
  const isOwn = message.direction === "out";
  return (
    <View style={[styles.row, startsGroup && styles.groupStart]}>
      {startsDay && message.createdAt !== null && <DayLabel timestamp={message.createdAt} />}
      <View style={[styles.line, isOwn && styles.ownLine]}>
        {!isOwn && (
          <View style={styles.avatar}>
            {endsGroup && <Avatar fingerprint={peer.fingerprint} size={AVATAR_SIZE} />}
          </View>
        )}
        <View
          style={[
            styles.bubble,
            isOwn ? styles.ownBubble : styles.peerBubble,
            endsGroup && (isOwn ? styles.ownTail : styles.peerTail),
          ]}
        >
          <BubbleContent message={message} />
        </View>
      </View>
      {hasFooter && (
        <View style={isOwn ? styles.ownFooter : styles.peerFooter}>
          <MessageFooter message={message} />
        </View>
      )}
    </View>
  );
});

function DayLabel({ timestamp }: { timestamp: number }): ReactNode {
  // Renders again when the language changes, which `formatDay` reads.
  useTranslation();
  const now = useNow(DAY_REFRESH_MS);
  return (
    <Text variant="chip" color="muted" role="heading" isCentered style={useStyles().dayLabel}>
      {formatDay(timestamp, now)}
    </Text>
  );
}

function BubbleContent({ message }: { message: Message }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const { content } = message;
  // The list recycles rows, so `key` resets the state that belongs to one attachment.
  switch (content.kind) {
    case "photo":
    case "video":
      return <MediaBubble key={message.key} message={message} content={content} />;
    case "voice":
      return <VoiceBubble key={message.key} message={message} content={content} />;
    case "text":
      return (
        <MessagePressable message={message} style={styles.text}>
          <LinkedText message={message} text={content.text} />
        </MessagePressable>
      );
    case "unreadable":
      return (
        <MessagePressable message={message} style={[styles.text, styles.unreadable]}>
          <WarningIcon size={18} color={colors.muted} />
          <Text variant="secondary" color="muted" style={styles.unreadableText}>
            {t("chat.kinds.unreadable")}
          </Text>
        </MessagePressable>
      );
  }
}

const useStyles = createThemedStyles(({ colors, tones, scheme }) => ({
  row: { paddingTop: SPACING.xs, paddingHorizontal: SPACING.lg },
  groupStart: { paddingTop: SPACING.sm },
  dayLabel: { paddingTop: SPACING.sm, paddingBottom: SPACING.md },
  line: { flexDirection: "row", alignItems: "flex-end", gap: SPACING.sm },
  ownLine: { justifyContent: "flex-end" },
  avatar: { width: AVATAR_SIZE },
  bubble: { maxWidth: "80%", borderRadius: BUBBLE_RADIUS, overflow: "hidden" },
  ownBubble: { backgroundColor: `${tones.accent.solid}${scheme === "dark" ? "33" : "4d"}` },
  peerBubble: { backgroundColor: scheme === "dark" ? colors.raised : colors.surface },
  ownTail: { borderBottomRightRadius: TAIL_RADIUS },
  peerTail: { borderBottomLeftRadius: TAIL_RADIUS },
  text: {
    minWidth: MIN_TOUCH_TARGET,
    minHeight: MIN_TOUCH_TARGET,
    paddingVertical: 11,
    paddingHorizontal: 14,
  },
  unreadable: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  unreadableText: { flexShrink: 1 },
  ownFooter: { alignItems: "flex-end", paddingRight: SPACING.xs },
  peerFooter: { alignItems: "flex-start", paddingLeft: AVATAR_SIZE + SPACING.md },
}));
