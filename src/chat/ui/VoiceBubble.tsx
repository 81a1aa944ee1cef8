import { MicrophoneIcon } from "phosphor-react-native/src/icons/Microphone";
import { PauseIcon } from "phosphor-react-native/src/icons/Pause";
import { PlayIcon } from "phosphor-react-native/src/icons/Play";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";
import {
  GestureDetector,
  useCompetingGestures,
  useLongPressGesture,
  usePanGesture,
  useTapGesture,
} from "react-native-gesture-handler";

import { formatDuration } from "../../i18n/format";
import type { VoiceContent } from "../../protocol/chatFrames";
import { Text } from "../../ui/Text";
import { MIN_TOUCH_TARGET, RADII, SPACING } from "../../ui/theme";
import { showToast } from "../../ui/toastStore";
import { useAction } from "../../ui/useAction";
import { useStoreSelector } from "../../ui/useStore";
import { createThemedStyles, useTheme } from "../../ui/useTheme";
import type { Message } from "../chatTypes";
import { isAttachmentStored } from "../message";
import { MessagePressable } from "./MessagePressable";
import { useChatContext } from "./useChatContext";
import { Waveform } from "./Waveform";

const SEEK_STEP_MS = 5000;
const DRAG_THRESHOLD = 8;
const SEEK_ACTIONS = [{ name: "increment" }, { name: "decrement" }];

interface VoiceBubbleProps {
  message: Message;
  content: VoiceContent;
}

export function VoiceBubble({ message, content }: VoiceBubbleProps): ReactNode {
  const { t } = useTranslation();
  const { onSolid } = useTheme().tones.accent;
  const styles = useStyles();
  const runAction = useAction();
  const { conversation, playback, isCallActive } = useChatContext();
  const state = useStoreSelector(playback.state, (current) =>
    current?.messageKey === message.key ? current : null,
  );
  const isStored = isAttachmentStored(message);

  function togglePlayback(): void {
    if (state?.isPlaying) return playback.pause();
    if (isCallActive) return showToast({ message: t("chat.voice.duringCall") });
    void runAction(
      () => playback.play(message.key, conversation.decryptAttachment(message.key, content)),
      t("chat.voice.playFailed"),
    );
  }

  const PlaybackIcon = state?.isPlaying ? PauseIcon : PlayIcon;
  const ButtonIcon = isStored ? PlaybackIcon : MicrophoneIcon;
  const actionLabel = t(state?.isPlaying ? "chat.voice.pause" : "chat.voice.play");
  return (
    <View style={styles.bubble}>
      <MessagePressable
        message={message}
        label={isStored ? actionLabel : undefined}
        onPress={isStored ? togglePlayback : undefined}
        style={styles.button}
      >
        <View style={[styles.disc, !isStored && styles.unavailable]}>
          {message.status === "receiving" ? (
            <ActivityIndicator color={onSolid} />
          ) : (
            <ButtonIcon size={18} weight="fill" color={onSolid} />
          )}
        </View>
      </MessagePressable>
      <SeekBar message={message} content={content} positionMs={state?.positionMs ?? 0} />
      <Text variant="chip" isTabular maxFontSizeMultiplier={1.4}>
        {formatDuration(state ? state.positionMs / 1000 : Math.round(content.durationMs / 1000))}
      </Text>
    </View>
  );
}

function SeekBar({ message, content, positionMs }: VoiceBubbleProps & { positionMs: number }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const runAction = useAction();
  const { playback, openMessageMenu } = useChatContext();
  const [width, setWidth] = useState(1);
  const [dragX, setDragX] = useState<number | null>(null);
  const { durationMs, waveform } = content;
  const isEnabled = isAttachmentStored(message);

  function seekTo(targetMs: number): void {
    void runAction(() => playback.seek(message.key, Math.min(durationMs, Math.max(0, targetMs))));
  }

  const gesture = useCompetingGestures(
    usePanGesture({
      runOnJS: true,
      enabled: isEnabled,
      activeOffsetX: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
      failOffsetY: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
      onUpdate: ({ x }) => setDragX(Math.max(0, x)),
      onDeactivate({ x, canceled }) {
        setDragX(null);
        if (!canceled) seekTo((x / width) * durationMs);
      },
    }),
    useTapGesture({
      runOnJS: true,
      enabled: isEnabled,
      onActivate: ({ x }) => seekTo((x / width) * durationMs),
    }),
    useLongPressGesture({ runOnJS: true, onActivate: () => openMessageMenu(message) }),
  );

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        role="slider"
        aria-label={t("chat.voice.position")}
        aria-disabled={!isEnabled}
        aria-valuemin={0}
        aria-valuemax={durationMs}
        aria-valuenow={Math.round(positionMs)}
        aria-valuetext={t("chat.voice.positionValue", {
          position: formatDuration(positionMs / 1000),
          duration: formatDuration(Math.round(durationMs / 1000)),
        })}
        accessibilityActions={isEnabled ? SEEK_ACTIONS : undefined}
        onAccessibilityAction={({ nativeEvent }) =>
          seekTo(positionMs + (nativeEvent.actionName === "increment" ? SEEK_STEP_MS : -SEEK_STEP_MS))
        }
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={styles.seekBar}
      >
        <Waveform
          levels={waveform}
          activeFraction={dragX === null ? positionMs / durationMs : dragX / width}
        />
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles(({ tones }) => ({
  bubble: {
    width: 256,
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    padding: SPACING.xs,
    paddingRight: 14,
  },
  button: { width: MIN_TOUCH_TARGET, height: MIN_TOUCH_TARGET, padding: SPACING.xs },
  disc: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
    backgroundColor: tones.accent.solid,
  },
  unavailable: { opacity: 0.5 },
  seekBar: { flex: 1, height: MIN_TOUCH_TARGET, justifyContent: "center" },
}));
