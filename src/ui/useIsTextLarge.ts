import { useWindowDimensions } from "react-native";

/** In points at a font scale of 1. A 390-point phone falls below it at 160%, and a 320-point phone at 130%. */
const MIN_ROW_WIDTH = 250;

/** True when the text size leaves no room for details beside a row's text. */
export function useIsTextLarge(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_ROW_WIDTH;
}
