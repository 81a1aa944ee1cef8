import { FlashList, type FlashListRef, type ListRenderItemInfo } from "@shopify/flash-list";
import { ArrowDownIcon } from "phosphor-react-native/src/icons/ArrowDown";
import { useEffect, useMemo, useRef, useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import { Avatar } from "../../ui/Avatar";
import { Button } from "../../ui/Button";
import { EmptyState } from "../../ui/EmptyState";
import { SPACING } from "../../ui/theme";
import { useIsConnected } from "../../ui/usePeer";
import { useStore } from "../../ui/useStore";
import type { Message } from "../chatTypes";
import { computeMessageLayouts, type MessageLayout } from "../messageLayout";
import { MessageRow } from "./MessageRow";
import { useBottomAnchor } from "./useBottomAnchor";
import { useChatContext } from "./useChatContext";

const SCROLL_ANCHORING = { startRenderingFromBottom: true };

const getKey = ({ message }: MessageLayout): string => message.key;
const getItemType = ({ message }: MessageLayout): string => message.content.kind;
const renderItem = ({ item }: ListRenderItemInfo<MessageLayout>): ReactElement => <MessageRow {...item} />;

export function MessageList(): ReactNode {
  const messages = useStore(useChatContext().conversation.messages);
  return messages.length === 0 ? <EmptyConversation /> : <ScrollingMessages messages={messages} />;
}

function EmptyConversation(): ReactNode {
  const { t } = useTranslation();
  const { peer } = useChatContext();
  const isConnected = useIsConnected(peer.id);
  return (
    <ScrollView contentContainerStyle={styles.emptyContent} keyboardDismissMode="on-drag">
      <EmptyState
        illustration={<Avatar fingerprint={peer.fingerprint} size={88} />}
        title={t("chat.list.emptyTitle")}
        message={t(isConnected ? "chat.list.emptyMessage" : "chat.list.emptyOfflineMessage", {
          name: peer.displayName,
        })}
      />
    </ScrollView>
  );
}

function ScrollingMessages({ messages }: { messages: readonly Message[] }): ReactNode {
  const { t } = useTranslation();
  const { conversation } = useChatContext();
  const isMotionReduced = useReducedMotion();
  const listRef = useRef<FlashListRef<MessageLayout>>(null);
  const rows = useMemo(() => computeMessageLayouts(messages), [messages]);
  const newestSortOrder = messages.at(-1)?.sortOrder ?? 0;
  const { isAnchored, scrollToBottom, handleScroll, handleResize } = useBottomAnchor(listRef);

  const [seenSortOrder, setSeenSortOrder] = useState(newestSortOrder);
  if (isAnchored && seenSortOrder !== newestSortOrder) setSeenSortOrder(newestSortOrder);
  const unseenMessages = messages.filter(({ sortOrder }) => sortOrder > seenSortOrder);
  const unseenCount = unseenMessages.length;

  const hasUnseenOwnMessage = unseenMessages.some(({ direction }) => direction === "out");
  useEffect(() => {
    if (hasUnseenOwnMessage) scrollToBottom(false);
  }, [hasUnseenOwnMessage, scrollToBottom]);

  return (
    <View onLayout={handleResize} style={styles.container}>
      <FlashList
        ref={listRef}
        data={rows}
        keyExtractor={getKey}
        getItemType={getItemType}
        renderItem={renderItem}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        onStartReached={conversation.loadOlderMessages}
        onStartReachedThreshold={1}
        onScroll={handleScroll}
        onContentSizeChange={handleResize}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {!isAnchored && (
        <Button
          label={
            unseenCount > 0
              ? t("chat.list.newMessages", { count: unseenCount })
              : t("chat.list.scrollToNewest")
          }
          icon={ArrowDownIcon}
          variant={unseenCount > 0 ? "primary" : "neutral"}
          size="small"
          onPress={() => scrollToBottom(!isMotionReduced)}
          style={styles.newestButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  emptyContent: { flexGrow: 1 },
  content: { paddingBottom: SPACING.sm },
  newestButton: { position: "absolute", bottom: SPACING.xs, alignSelf: "center" },
});
