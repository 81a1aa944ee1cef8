import { Portal } from "@gorhom/portal";
import { StatusBar } from "expo-status-bar";
import { VideoView } from "expo-video";
import { CaretLeftIcon } from "phosphor-react-native/src/icons/CaretLeft";
import { CaretRightIcon } from "phosphor-react-native/src/icons/CaretRight";
import { DownloadSimpleIcon } from "phosphor-react-native/src/icons/DownloadSimple";
import { ExportIcon } from "phosphor-react-native/src/icons/Export";
import { XIcon } from "phosphor-react-native/src/icons/X";
import { useEffect, useId, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { formatDay, formatTime } from "../../i18n/format";
import type { FileUri } from "../../platform/fileSystem";
import { Button } from "../../ui/Button";
import { IconButton } from "../../ui/IconButton";
import { PermissionPromptSheet } from "../../ui/PermissionPromptSheet";
import { Text } from "../../ui/Text";
import { SPACING, THEMES } from "../../ui/theme";
import { showToast } from "../../ui/toastStore";
import { useAction } from "../../ui/useAction";
import { useModal } from "../../ui/useModal";
import { useServices } from "../../ui/useServices";
import { ThemeContext } from "../../ui/useTheme";
import { useFilePlayer } from "./InlineVideo";
import { MEDIA_COLORS } from "./mediaColors";
import { useChatContext, type LightboxItem } from "./useChatContext";
import { useLightboxNavigation } from "./useLightboxNavigation";
import { ZoomablePhoto } from "./ZoomablePhoto";

const MAX_TITLE_FONT_SCALE = 1.4;

interface LightboxProps {
  initialItem: LightboxItem;
  onClose(): void;
}

export function Lightbox({ initialItem, onClose }: LightboxProps): ReactNode {
  const { t } = useTranslation();
  const { fileActions, gallery } = useServices().platform;
  const { peer, isCallActive } = useChatContext();
  const { item, showPrevious, showNext } = useLightboxNavigation(initialItem);
  const { message, uri } = item;
  const runAction = useAction();
  const insets = useSafeAreaInsets();
  const [isGalleryDenied, setIsGalleryDenied] = useState(false);
  const lightboxId = useId();
  const [openedAt] = useState(Date.now);
  const backdropOpacity = useSharedValue(1);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: backdropOpacity.get() }));
  const isTopmost = useModal(true, onClose);

  async function saveToGallery(fileUri: FileUri): Promise<void> {
    if (!(await gallery.requestPermission())) return setIsGalleryDenied(true);
    await gallery.addFile(fileUri);
    showToast({ message: t("chat.media.saved"), tone: "success" });
  }

  const { content, direction } = message;
  const createdAt = message.createdAt ?? openedAt;
  return (
    <>
      <Portal>
        {/* The portal host matches its children by position unless they have a key. */}
        <ThemeContext key={lightboxId} value={THEMES.dark}>
          <View
            role="dialog"
            aria-hidden={!isTopmost}
            aria-modal={isTopmost}
            onAccessibilityEscape={onClose}
            style={styles.lightbox}
          >
            <StatusBar style="light" />
            <Animated.View style={[StyleSheet.absoluteFill, styles.backdrop, fadeStyle]} />
            {content.kind === "photo" && (
              <ZoomablePhoto
                key={message.key}
                uri={uri}
                size={content}
                backdropOpacity={backdropOpacity}
                onPrevious={showPrevious}
                onNext={showNext}
                onClose={onClose}
              />
            )}
            <Animated.View style={[styles.bar, { paddingTop: insets.top + SPACING.sm }, fadeStyle]}>
              <IconButton icon={XIcon} label={t("common.close")} onPress={onClose} />
              <View style={styles.title}>
                <Text variant="row" numberOfLines={1} maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}>
                  {direction === "out" ? t("chat.media.sender") : peer.displayName}
                </Text>
                <Text variant="caption" numberOfLines={1} maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}>
                  {t("chat.media.sentAt", {
                    day: formatDay(createdAt, openedAt),
                    time: formatTime(createdAt),
                  })}
                </Text>
              </View>
              {(showPrevious || showNext) && (
                <View style={styles.navigation}>
                  <IconButton
                    icon={CaretLeftIcon}
                    label={t("chat.media.previousPhoto")}
                    isDisabled={!showPrevious}
                    onPress={() => showPrevious?.()}
                  />
                  <IconButton
                    icon={CaretRightIcon}
                    label={t("chat.media.nextPhoto")}
                    isDisabled={!showNext}
                    onPress={() => showNext?.()}
                  />
                </View>
              )}
            </Animated.View>
            {content.kind === "video" && uri && <FullScreenVideo uri={uri} isMuted={isCallActive} />}
            <Animated.View
              style={[styles.bar, styles.actions, { paddingBottom: insets.bottom + SPACING.md }, fadeStyle]}
            >
              <Button
                label={t("common.share")}
                icon={ExportIcon}
                variant="neutral"
                size="medium"
                isDisabled={!uri}
                onPress={() => uri && void runAction(() => fileActions.share(uri))}
              />
              <Button
                label={t("common.save")}
                icon={DownloadSimpleIcon}
                variant="neutral"
                size="medium"
                isDisabled={!uri}
                onPress={() => uri && void runAction(() => saveToGallery(uri))}
              />
            </Animated.View>
          </View>
        </ThemeContext>
      </Portal>
      <PermissionPromptSheet
        permission={isGalleryDenied ? "photos" : null}
        onClose={() => setIsGalleryDenied(false)}
      />
    </>
  );
}

function FullScreenVideo({ uri, isMuted }: { uri: FileUri; isMuted: boolean }): ReactNode {
  const player = useFilePlayer(uri, isMuted);
  useEffect(() => {
    player.play();
  }, [player]);
  return (
    <View style={styles.videoFrame}>
      <VideoView
        player={player}
        contentFit="contain"
        fullscreenOptions={{ enable: false }}
        style={styles.video}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  lightbox: { position: "absolute", inset: 0, justifyContent: "space-between", overflow: "hidden" },
  backdrop: { backgroundColor: MEDIA_COLORS.backdrop },
  bar: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    backgroundColor: MEDIA_COLORS.scrim,
  },
  title: { flex: 1 },
  navigation: { flexDirection: "row" },
  actions: { justifyContent: "center", flexWrap: "wrap" },
  videoFrame: { flex: 1 },
  video: { width: "100%", height: "100%" },
});
