import { ArrowsOutSimpleIcon } from "phosphor-react-native/src/icons/ArrowsOutSimple";
import { ImageIcon } from "phosphor-react-native/src/icons/Image";
import { ImageBrokenIcon } from "phosphor-react-native/src/icons/ImageBroken";
import { PlayIcon } from "phosphor-react-native/src/icons/Play";
import { VideoCameraIcon } from "phosphor-react-native/src/icons/VideoCamera";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from "react-native";

import { formatDuration } from "../../i18n/format";
import type { VisualContent } from "../../protocol/chatFrames";
import { ScalePressable } from "../../ui/ScalePressable";
import { Text } from "../../ui/Text";
import { MIN_TOUCH_TARGET, SPACING } from "../../ui/theme";
import { showToast } from "../../ui/toastStore";
import { useStoreSelector } from "../../ui/useStore";
import { useTheme } from "../../ui/useTheme";
import type { Message } from "../chatTypes";
import { fitMediaSize } from "../mediaSize";
import { isAttachmentStored } from "../message";
import { AttachmentProgress } from "./AttachmentProgress";
import { InlineVideo } from "./InlineVideo";
import { MediaDisc, MediaLabel } from "./MediaOverlays";
import { MessagePressable } from "./MessagePressable";
import { PlaintextImage } from "./PlaintextImage";
import { isPreviewable, useAttachment } from "./useAttachment";
import { useChatContext } from "./useChatContext";

const MAX_MEDIA_WIDTH = 320;
const WINDOW_WIDTH_FRACTION = 0.68;

export function MediaBubble({ message, content }: { message: Message; content: VisualContent }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { playback, isCallActive, openLightbox } = useChatContext();
  const maxWidth = Math.min(MAX_MEDIA_WIDTH, useWindowDimensions().width * WINDOW_WIDTH_FRACTION);

  const [wasPlayed, setWasPlayed] = useState(false);
  const [isUndecodable, setIsUndecodable] = useState(false);
  const isStored = isAttachmentStored(message);
  const { uri, hasFailed } = useAttachment(
    message.key,
    content,
    isStored && (wasPlayed || isPreviewable(content)),
  );
  const isClaimed = useStoreSelector(
    playback.state,
    (state) => state?.messageKey === message.key && state.isPlaying,
  );
  const isPlaying = wasPlayed && isClaimed;
  const isBroken = hasFailed || isUndecodable;
  const isVideo = content.kind === "video";

  function handlePress(): void {
    if (!isVideo) return void (uri && openLightbox({ message, uri }));
    if (isPlaying) return playback.stop();
    if (isCallActive) showToast({ message: t("chat.media.mutedDuringCall") });
    setWasPlayed(true);
    playback.claim(message.key);
  }

  const PlaceholderIcon = isVideo ? VideoCameraIcon : ImageIcon;
  const canOpen = isStored && !isBroken;
  return (
    <View style={fitMediaSize(content, maxWidth)}>
      <MessagePressable message={message} onPress={canOpen ? handlePress : undefined} style={styles.media}>
        {!isStored && (
          <PlaceholderIcon size={36} weight="duotone" color={colors.muted} duotoneColor={colors.muted} />
        )}
        {isBroken && (
          <>
            <ImageBrokenIcon size={32} color={colors.muted} />
            <Text variant="caption" isCentered>
              {t("chat.media.cannotOpen")}
            </Text>
          </>
        )}
        {canOpen && uri && !isVideo && <PlaintextImage uri={uri} onError={() => setIsUndecodable(true)} />}
        {canOpen && uri && isVideo && (
          <InlineVideo
            uri={uri}
            isPlaying={isPlaying}
            isMuted={isCallActive}
            onEnd={() => isClaimed && playback.stop()}
            onError={() => setIsUndecodable(true)}
          />
        )}
        {canOpen && isVideo && !isPlaying && <MediaDisc icon={PlayIcon} diameter={52} isFilled />}
        {canOpen && isPlaying && !uri && <ActivityIndicator color={colors.muted} />}
        {isVideo && !isPlaying && (
          <MediaLabel text={formatDuration(Math.round(content.durationMs / 1000))} style={styles.duration} />
        )}
      </MessagePressable>
      {canOpen && uri && isVideo && (
        <ScalePressable
          aria-label={t("chat.media.fullScreen")}
          onPress={() => openLightbox({ message, uri })}
          style={styles.fullScreenButton}
        >
          <MediaDisc icon={ArrowsOutSimpleIcon} diameter={28} />
        </ScalePressable>
      )}
      {(message.status === "sending" || message.status === "receiving") && (
        <AttachmentProgress message={message} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  media: { flex: 1, alignItems: "center", justifyContent: "center", gap: SPACING.xs },
  duration: { position: "absolute", top: SPACING.md, left: SPACING.md },
  fullScreenButton: {
    position: "absolute",
    top: 0,
    right: 0,
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: "center",
  },
});
