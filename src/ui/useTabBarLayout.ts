import { Platform } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SPACING } from "./theme";
import { useServices } from "./useServices";
import { useStoreSelector } from "./useStore";

export const TAB_BAR_HEIGHT = 60;
export const TAB_BAR_MARGIN = 21;
const MINIMISED_CALL_HEIGHT = 64;

export interface TabBarLayout {
  bottomOffset: number;
  /** The bottom offset of a control that floats above the bar. */
  floatingOffset: number;
  /** The bottom padding that keeps a tab's content clear of the bar and the minimised call. */
  reservedHeight: number;
}

export function useTabBarLayout(): TabBarLayout {
  const insets = useSafeAreaInsets();
  const isInCall = useStoreSelector(useServices().calls.current, (call) => call !== null);
  // The iOS inset is mostly empty space around the home indicator; Android's can be an opaque button bar.
  const systemBarHeight = Platform.OS === "ios" ? 0 : insets.bottom;
  const bottomOffset = Math.max(TAB_BAR_MARGIN, systemBarHeight + SPACING.sm);
  const floatingOffset = bottomOffset + TAB_BAR_HEIGHT + SPACING.lg;
  const reservedHeight = floatingOffset + (isInCall ? MINIMISED_CALL_HEIGHT + SPACING.sm : 0);
  return { bottomOffset, floatingOffset, reservedHeight };
}
