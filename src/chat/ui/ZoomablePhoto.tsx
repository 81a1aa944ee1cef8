import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from "react-native-gesture-handler";
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import type { FileUri } from "../../platform/fileSystem";
import { Text } from "../../ui/Text";
import type { Size } from "../mediaSize";
import { PlaintextImage } from "./PlaintextImage";

const MAX_ZOOM_FACTOR = 6;
const DOUBLE_TAP_ZOOM_FACTOR = 2.5;
const CLOSE_DISTANCE = 120;
const SWIPE_DISTANCE = 60;
const FADE_DISTANCE = 400;

interface ZoomablePhotoProps {
  /** Null if the photo cannot be decrypted. */
  uri: FileUri | null;
  size: Size;
  /** Lowered while the photo is dragged away. */
  backdropOpacity: SharedValue<number>;
  /** Each of these must replace this component, which stays where the swipe left it. */
  onPrevious?(): void;
  onNext?(): void;
  onClose(): void;
}

/**
 * Fills the window. Pinch or double-tap zooms, and a drag pans a zoomed photo. Unzoomed, a vertical drag closes
 * it and a horizontal drag moves to the adjacent photo.
 */
export function ZoomablePhoto({
  uri,
  size,
  backdropOpacity,
  onPrevious,
  onNext,
  onClose,
}: ZoomablePhotoProps): ReactNode {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const aspectRatio = size.width > 0 && size.height > 0 ? size.width / size.height : width / height;
  const fittedWidth = Math.min(width, height * aspectRatio);
  const fittedHeight = fittedWidth / aspectRatio;

  const [isUndecodable, setIsUndecodable] = useState(false);
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);
  const wasPinched = useSharedValue(false);

  function settlePhoto(targetScale: number, x: number, y: number): void {
    "worklet";
    const maxX = Math.max(0, (fittedWidth * targetScale - width) / 2);
    const maxY = Math.max(0, (fittedHeight * targetScale - height) / 2);
    scale.set(withTiming(targetScale));
    offsetX.set(withTiming(clamp(x, -maxX, maxX)));
    offsetY.set(withTiming(clamp(y, -maxY, maxY)));
    backdropOpacity.set(withTiming(1));
  }

  const gesture = useSimultaneousGestures(
    usePinchGesture({
      onUpdate: ({ scaleChange, focalX, focalY }) => {
        "worklet";
        const nextScale = clamp(scale.get() * scaleChange, 1, MAX_ZOOM_FACTOR);
        const growth = nextScale / scale.get() - 1;
        offsetX.set((x) => x - (focalX - width / 2 - x) * growth);
        offsetY.set((y) => y - (focalY - height / 2 - y) * growth);
        scale.set(nextScale);
        wasPinched.set(true);
      },
      onDeactivate: () => {
        "worklet";
        settlePhoto(scale.get(), offsetX.get(), offsetY.get());
      },
    }),
    usePanGesture({
      averageTouches: true,
      onBegin: () => {
        "worklet";
        wasPinched.set(false);
      },
      onUpdate: ({ changeX, changeY }) => {
        "worklet";
        offsetX.set((x) => x + changeX);
        offsetY.set((y) => y + changeY);
        if (scale.get() === 1) backdropOpacity.set(1 - Math.min(1, Math.abs(offsetY.get()) / FADE_DISTANCE));
      },
      onDeactivate: () => {
        "worklet";
        const x = offsetX.get();
        const y = offsetY.get();
        const isUnzoomed = scale.get() === 1 && !wasPinched.get();
        const onSwipe = x > 0 ? onPrevious : onNext;
        if (isUnzoomed && onSwipe && Math.abs(x) > Math.max(SWIPE_DISTANCE, Math.abs(y))) {
          backdropOpacity.set(1);
          scheduleOnRN(onSwipe);
        } else if (isUnzoomed && Math.abs(y) > CLOSE_DISTANCE) scheduleOnRN(onClose);
        else settlePhoto(scale.get(), x, y);
      },
    }),
    useTapGesture({
      numberOfTaps: 2,
      maxDistance: 24,
      onActivate: ({ x, y }) => {
        "worklet";
        const targetScale = scale.get() > 1 ? 1 : DOUBLE_TAP_ZOOM_FACTOR;
        settlePhoto(targetScale, (width / 2 - x) * (targetScale - 1), (height / 2 - y) * (targetScale - 1));
      },
    }),
  );

  const transformStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offsetX.get() }, { translateY: offsetY.get() }, { scale: scale.get() }],
  }));

  const canOpen = uri !== null && !isUndecodable;
  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={t(canOpen ? "chat.kinds.photo" : "chat.media.cannotOpen")}
        style={StyleSheet.absoluteFill}
      >
        <Animated.View style={[styles.photo, transformStyle]}>
          {canOpen ? (
            <PlaintextImage
              uri={uri}
              contentFit="contain"
              allowDownscaling={false}
              onError={() => setIsUndecodable(true)}
            />
          ) : (
            <Text color="muted" isCentered>
              {t("chat.media.cannotOpen")}
            </Text>
          )}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ photo: { flex: 1, justifyContent: "center", pointerEvents: "none" } });
