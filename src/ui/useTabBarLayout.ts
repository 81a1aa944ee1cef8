import { Platform } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SPACING } from "./theme";

export const TAB_BAR_HEIGHT = 60;
export const TAB_BAR_MARGIN = 21;

export interface TabBarLayout {
  bottomOffset: number;
  /** The bottom padding that keeps a tab's content clear of the bar. */
  reservedHeight: number;
}

export function useTabBarLayout(): TabBarLayout {
  const insets = useSafeAreaInsets();
  // The iOS inset is mostly empty space around the home indicator; Android's can be an opaque button bar.
  const systemBarHeight = Platform.OS === "ios" ? 0 : insets.bottom;
  const bottomOffset = Math.max(TAB_BAR_MARGIN, systemBarHeight + SPACING.sm);
  return { bottomOffset, reservedHeight: bottomOffset + TAB_BAR_HEIGHT + SPACING.lg };
}
