import { useFocusEffect } from "expo-router";
import { useCallback, useEffect, useMemo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet } from "react-native";
import { useReanimatedKeyboardAnimation } from "react-native-keyboard-controller";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { Peer } from "../../peers/peer";
import { showToast } from "../../ui/toastStore";
import { usePeer } from "../../ui/usePeer";
import { useServices } from "../../ui/useServices";
import type { Conversation, Message } from "../chatTypes";
import { PlaybackController } from "../playbackController";
import { Composer } from "./Composer";
import { Lightbox } from "./Lightbox";
import { MessageList } from "./MessageList";
import { MessageMenu } from "./MessageMenu";
import { ChatContext, type ChatContextValue, type LightboxItem } from "./useChatContext";

export interface ChatSegmentProps {
  peerId: string;
  /** A call owns the microphone and the speaker, so voice notes and video sound wait for its end. */
  isCallActive: boolean;
}

export function ChatSegment({ peerId, isCallActive }: ChatSegmentProps): ReactNode {
  const { chat } = useServices();
  const peer = usePeer(peerId);
  const [conversation, setConversation] = useState<Conversation | null>(null);

  // Under another screen the conversation is closed, so that new messages count as unread.
  useFocusEffect(
    useCallback(() => {
      const openedConversation = chat.openConversation(peerId);
      setConversation(openedConversation);
      return () => {
        setConversation(null);
        openedConversation.close();
      };
    }, [chat, peerId]),
  );

  if (!peer || !conversation) return null;
  return (
    <ConversationView key={peerId} peer={peer} conversation={conversation} isCallActive={isCallActive} />
  );
}

function usePlaybackController(isCallActive: boolean): PlaybackController {
  const { t } = useTranslation();
  const { chatMedia, appState } = useServices().platform;
  const [playback] = useState(() => new PlaybackController(chatMedia.player));

  useEffect(() => () => playback.stop(), [playback]);
  useEffect(() => appState.subscribe(() => playback.pause()), [appState, playback]);
  useEffect(() => {
    if (isCallActive) playback.stop();
  }, [isCallActive, playback]);
  useEffect(
    () =>
      playback.failures.subscribe(() => showToast({ message: t("chat.voice.playFailed"), tone: "danger" })),
    [playback, t],
  );
  return playback;
}

interface ConversationViewProps {
  peer: Peer;
  conversation: Conversation;
  isCallActive: boolean;
}

function ConversationView({ peer, conversation, isCallActive }: ConversationViewProps): ReactNode {
  const { haptics } = useServices().platform;
  const playback = usePlaybackController(isCallActive);
  const [menuMessage, setMenuMessage] = useState<Message | null>(null);
  const [lightboxItem, setLightboxItem] = useState<LightboxItem | null>(null);

  // The segment ends at the bottom of the window, and the keyboard's `height` is negative while it is open.
  const bottomInset = useSafeAreaInsets().bottom;
  const { height: keyboardOffset } = useReanimatedKeyboardAnimation();
  const insetStyle = useAnimatedStyle(() => ({
    paddingBottom: Math.max(bottomInset, -keyboardOffset.get()),
  }));

  const context = useMemo<ChatContextValue>(
    () => ({
      peer,
      conversation,
      playback,
      isCallActive,
      openMessageMenu(message) {
        Keyboard.dismiss();
        haptics.play("impact");
        setMenuMessage(message);
      },
      openLightbox(item) {
        Keyboard.dismiss();
        playback.stop();
        setLightboxItem(item);
      },
    }),
    [peer, conversation, playback, isCallActive, haptics],
  );

  return (
    <ChatContext value={context}>
      <Animated.View style={[styles.segment, insetStyle]}>
        <MessageList />
        <Composer />
      </Animated.View>
      <MessageMenu message={menuMessage} onClose={() => setMenuMessage(null)} />
      {lightboxItem && <Lightbox initialItem={lightboxItem} onClose={() => setLightboxItem(null)} />}
    </ChatContext>
  );
}

const styles = StyleSheet.create({ segment: { flex: 1 } });
