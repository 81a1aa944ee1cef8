import { ImageBrokenIcon } from "phosphor-react-native/src/icons/ImageBroken";
import { VideoCameraIcon } from "phosphor-react-native/src/icons/VideoCamera";
import { XIcon } from "phosphor-react-native/src/icons/X";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, ScrollView, View } from "react-native";

import { formatDuration } from "../../i18n/format";
import { ScalePressable } from "../../ui/ScalePressable";
import { MIN_TOUCH_TARGET, RADII, SPACING } from "../../ui/theme";
import { useAction } from "../../ui/useAction";
import { useServices } from "../../ui/useServices";
import { createThemedStyles, useTheme } from "../../ui/useTheme";
import type { StagedAttachment } from "../chatTypes";
import { buildMessageKey } from "../message";
import { InlineVideo } from "./InlineVideo";
import { MediaDisc, MediaLabel } from "./MediaOverlays";
import { PlaintextImage } from "./PlaintextImage";
import { isPreviewable, useAttachment } from "./useAttachment";
import { useChatContext } from "./useChatContext";

const THUMBNAIL_SIZE = 76;

interface DraftAttachmentStripProps {
  attachments: readonly StagedAttachment[];
  isPreparing: boolean;
}

export function DraftAttachmentStrip({ attachments, isPreparing }: DraftAttachmentStripProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  if (attachments.length === 0 && !isPreparing) return null;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {attachments.map((attachment) => (
        <StagedThumbnail key={attachment.id} {...attachment} />
      ))}
      {isPreparing && (
        <View style={styles.thumbnail}>
          <ActivityIndicator color={colors.muted} aria-label={t("chat.attach.preparing")} />
        </View>
      )}
    </ScrollView>
  );
}

function StagedThumbnail({ id, content }: StagedAttachment): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const { chat } = useServices();
  const { peer } = useChatContext();
  const runAction = useAction();
  const { uri, hasFailed } = useAttachment(
    buildMessageKey(peer.id, "out", id),
    content,
    isPreviewable(content),
  );
  return (
    <View style={styles.thumbnail}>
      {hasFailed && <ImageBrokenIcon size={24} color={colors.muted} />}
      {!isPreviewable(content) && <VideoCameraIcon size={24} color={colors.muted} />}
      {uri && content.kind === "photo" && <PlaintextImage uri={uri} />}
      {uri && content.kind === "video" && <InlineVideo uri={uri} isPlaying={false} isMuted />}
      {content.kind === "video" && (
        <MediaLabel text={formatDuration(Math.round(content.durationMs / 1000))} style={styles.duration} />
      )}
      <ScalePressable
        aria-label={t(`chat.attach.remove.${content.kind}`)}
        onPress={() => void runAction(() => chat.unstageAttachment(peer.id, id))}
        style={styles.removeButton}
      >
        <MediaDisc icon={XIcon} diameter={24} />
      </ScalePressable>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  strip: { flexGrow: 0 },
  content: {
    gap: SPACING.sm,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.field,
    overflow: "hidden",
    backgroundColor: colors.surface,
  },
  duration: { position: "absolute", left: SPACING.xs, bottom: SPACING.xs },
  removeButton: {
    position: "absolute",
    top: 0,
    right: 0,
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    padding: SPACING.xs,
    alignItems: "flex-end",
    justifyContent: "flex-start",
  },
}));
