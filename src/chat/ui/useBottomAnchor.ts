import type { FlashListRef } from "@shopify/flash-list";
import { useCallback, useRef, useState, type RefObject } from "react";
import type { NativeScrollEvent, NativeSyntheticEvent } from "react-native";

/** In points from the end of the content. */
const ANCHOR_DISTANCE = 48;

interface BottomAnchor {
  /** False after the user has scrolled up. */
  isAnchored: boolean;
  scrollToBottom(isAnimated: boolean): void;
  handleScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void;
  /** Call it when the list or its content changes size. */
  handleResize(): void;
}

/**
 * Keeps a list at its end until the user scrolls up. FlashList's own autoscroll goes by the distance to the
 * end, so a burst of messages or a tall photo leaves it behind.
 */
export function useBottomAnchor<Item>(listRef: RefObject<FlashListRef<Item> | null>): BottomAnchor {
  const [isAnchored, setIsAnchored] = useState(true);
  const previousScroll = useRef({ offset: 0, maxOffset: 0 });

  const scrollToBottom = useCallback(
    (isAnimated: boolean) => {
      setIsAnchored(true);
      listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: isAnimated });
    },
    [listRef],
  );

  return {
    isAnchored,
    scrollToBottom,
    handleScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
      const offset = contentOffset.y;
      const maxOffset = contentSize.height - layoutMeasurement.height;
      // The offset also falls when the content shrinks, which is not the user's doing.
      const shrinkage = Math.max(0, previousScroll.current.maxOffset - maxOffset);
      const hasScrolledUp = previousScroll.current.offset - offset > shrinkage;
      previousScroll.current = { offset, maxOffset };
      if (maxOffset - offset <= ANCHOR_DISTANCE) setIsAnchored(true);
      else if (hasScrolledUp) setIsAnchored(false);
    },
    handleResize() {
      if (isAnchored) scrollToBottom(false);
    },
  };
}
