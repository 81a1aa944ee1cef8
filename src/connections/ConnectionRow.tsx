import { PlugsIcon } from "phosphor-react-native/src/icons/Plugs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useCallStatus } from "../calls/ui/useCallStatus";
import { describeMessage } from "../chat/describeMessage";
import { formatTimeOrDay } from "../i18n/format";
import type { Peer } from "../peers/peer";
import { useTransferStatus } from "../transfers/ui/useTransferStatus";
import { Avatar } from "../ui/Avatar";
import { CountBadge } from "../ui/CountBadge";
import { IconButton } from "../ui/IconButton";
import { ListRow } from "../ui/ListRow";
import { openSession, type SessionSegment } from "../ui/navigation";
import { Text } from "../ui/Text";
import { SPACING, type Tone } from "../ui/theme";
import { useNow } from "../ui/useNow";
import { useIsConnected } from "../ui/usePeer";
import { useServices } from "../ui/useServices";
import { useStoreSelector } from "../ui/useStore";
import { useDisconnect } from "./useDisconnect";

const CLOCK_INTERVAL_MS = 60_000;

interface RowStatus {
  text: string;
  color: Tone | "muted";
  /** The segment that shows what `text` describes. */
  segment: SessionSegment;
}

/** A call outranks a transfer, which outranks the last message. */
function useRowStatus(peerId: string, hasUnread: boolean): RowStatus {
  const { t } = useTranslation();
  const isConnected = useIsConnected(peerId);
  const callStatus = useCallStatus(peerId);
  const transferStatus = useTransferStatus(peerId);
  const lastMessage = useStoreSelector(useServices().chat.lastMessages, (messages) => messages.get(peerId));
  if (callStatus) return { text: callStatus, color: "success", segment: "call" };
  if (transferStatus) return { text: transferStatus, color: "accent", segment: "files" };
  if (lastMessage)
    return { text: describeMessage(lastMessage), color: hasUnread ? "neutral" : "muted", segment: "chat" };
  return {
    text: t(isConnected ? "connections.connected" : "connections.notConnected"),
    color: "muted",
    segment: "files",
  };
}

export function ConnectionRow({ peer }: { peer: Peer }): ReactNode {
  const { t } = useTranslation();
  const now = useNow(CLOCK_INTERVAL_MS);
  const isConnected = useIsConnected(peer.id);
  const unreadCount = useStoreSelector(useServices().chat.unreadCounts, (counts) => counts.get(peer.id) ?? 0);
  const status = useRowStatus(peer.id, unreadCount > 0);
  const { disconnect, confirmationSheet } = useDisconnect(peer);
  const name = peer.displayName;
  const spokenParts =
    unreadCount > 0
      ? [name, t("connections.unread", { count: unreadCount }), status.text]
      : [name, status.text];

  return (
    <>
      <ListRow
        leading={<Avatar fingerprint={peer.fingerprint} status={isConnected ? "connected" : "offline"} />}
        title={name}
        subtitle={
          <Text variant="secondary" color={status.color} numberOfLines={1} isTabular>
            {status.text}
          </Text>
        }
        trailing={
          <View style={styles.trailing}>
            {!isConnected && (
              <Text variant="caption" color="muted" isTabular>
                {formatTimeOrDay(peer.lastSeenAt, now)}
              </Text>
            )}
            <CountBadge count={unreadCount} />
          </View>
        }
        action={
          isConnected && (
            <IconButton
              icon={PlugsIcon}
              label={t("connections.disconnectDevice", { name })}
              onPress={disconnect}
            />
          )
        }
        accessibilityLabel={spokenParts.join(", ")}
        onPress={() => openSession(peer.id, status.segment)}
      />
      {confirmationSheet}
    </>
  );
}

const styles = StyleSheet.create({ trailing: { alignItems: "flex-end", gap: SPACING.xs } });
