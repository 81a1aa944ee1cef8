import type { ForwardRefRenderFunction } from "react";
import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from "react-native";

import { createStore } from "../../src/common/store";
import { useStore } from "../../src/ui/useStore";

const fontScaleStore = createStore(1);

/** Emulates the phone's text size setting: 2 is 200%. */
export function setFontScale(fontScale: number): void {
  fontScaleStore.set(fontScale);
  visualViewport?.dispatchEvent(new Event("resize"));
}

function scaleTextProps(props: TextProps, fontScale: number): TextProps {
  if (fontScale === 1 || props.allowFontScaling === false) return props;
  const multiplier = Math.min(fontScale, props.maxFontSizeMultiplier || Infinity);
  const { fontSize, lineHeight } = StyleSheet.flatten(props.style) ?? {};
  const scaledStyle = {
    fontSize: fontSize && fontSize * multiplier,
    lineHeight: lineHeight && lineHeight * multiplier,
  };
  return { ...props, style: [props.style, scaledStyle] };
}

/** `component` is a `forwardRef` object in react-native-web. */
function scaleComponent(component: object): void {
  const { render } = component as { render: ForwardRefRenderFunction<unknown, TextProps> };
  const ScaledText: typeof render = (props, ref) =>
    render(scaleTextProps(props, useStore(fontScaleStore)), ref);
  Object.assign(component, { render: ScaledText });
}

/** react-native-web fixes `fontScale` at 1 and ignores `maxFontSizeMultiplier`. */
export function installFontScale(): void {
  scaleComponent(Text);
  scaleComponent(TextInput);
  // The first listener amends the object that every later listener and `Dimensions.get` share.
  Dimensions.addEventListener("change", () => {
    Object.assign(Dimensions.get("window"), { fontScale: fontScaleStore.get() });
  });
}
