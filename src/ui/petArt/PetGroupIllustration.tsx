import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";

import { useTheme } from "../useTheme";
import { PetPortrait } from "./PetPortrait";

const VIEW_BOX = { width: 280, height: 170 };

const PORTRAITS = [
  { species: "rabbit", mood: "calm", lifeStage: "young", seed: "00050000", x: 0, y: 22, size: 70 },
  { species: "cat", mood: "happy", lifeStage: "adult", seed: "00000000", x: 58, y: 70, size: 96 },
  { species: "dog", mood: "happy", lifeStage: "young", seed: "00020101", x: 130, y: 2, size: 86 },
  { species: "bird", mood: "calm", lifeStage: "baby", seed: "00030002", x: 208, y: 78, size: 72 },
] as const;

/** The four pets, joined by one cord. The height is 0.61 × `width`. */
export function PetGroupIllustration({ width = 240 }: { width?: number }): ReactNode {
  const { accent } = useTheme().tones;
  const scale = width / VIEW_BOX.width;
  return (
    <View aria-hidden>
      <Svg
        width={width}
        height={VIEW_BOX.height * scale}
        viewBox={`0 0 ${VIEW_BOX.width} ${VIEW_BOX.height}`}
      >
        <Path
          d="M35 57C10 130 50 146 106 118C130 90 60 30 120 30C140 30 160 40 173 45C230 10 268 40 244 114"
          fill="none"
          stroke={accent.border}
          strokeWidth={4}
          strokeLinecap="round"
          strokeDasharray="0.1 9"
        />
        <Circle cx={180} cy={128} r={6} fill={accent.fill} stroke={accent.border} />
        <Circle cx={84} cy={16} r={4} fill={accent.fill} stroke={accent.border} />
      </Svg>
      {PORTRAITS.map(({ x, y, size, ...portrait }) => (
        <View key={portrait.species} style={[styles.portrait, { left: x * scale, top: y * scale }]}>
          <PetPortrait {...portrait} size={size * scale} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ portrait: { position: "absolute" } });
