import type { Icon } from "phosphor-react-native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { RADII, type Tone } from "./theme";
import { useTheme } from "./useTheme";

export interface IconDiscProps {
  icon: Icon;
  tone?: Tone;
  diameter?: number;
}

export function IconDisc({ icon: DiscIcon, tone = "accent", diameter = 40 }: IconDiscProps): ReactNode {
  const { fill, text } = useTheme().tones[tone];
  return (
    <View style={[styles.disc, { width: diameter, height: diameter, backgroundColor: fill }]}>
      <DiscIcon size={diameter / 2} weight="duotone" color={text} duotoneColor={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: "center", justifyContent: "center", borderRadius: RADII.pill },
});
