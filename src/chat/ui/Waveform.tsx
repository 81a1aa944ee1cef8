import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { MAX_WAVEFORM_LEVEL, WAVEFORM_BAR_COUNT } from "../../protocol/chatFrames";
import { useTheme } from "../../ui/useTheme";

const HEIGHT = 26;
const BAR_PITCH = 4;
const BAR_WIDTH = 2.4;

interface WaveformProps {
  /** Fewer than WAVEFORM_BAR_COUNT levels are aligned to the right. */
  levels: readonly number[];
  /** The part that is drawn in the accent colour, from 0 to 1. */
  activeFraction: number;
}

function drawBar(level: number, barIndex: number): string {
  const length = Math.max(0.1, (level / MAX_WAVEFORM_LEVEL) * (HEIGHT - BAR_WIDTH));
  return `M${(barIndex + 0.5) * BAR_PITCH} ${(HEIGHT - length) / 2}v${length}`;
}

export function Waveform({ levels, activeFraction }: WaveformProps): ReactNode {
  const { colors, tones } = useTheme();
  const bars = levels.map((level, index) => drawBar(level, WAVEFORM_BAR_COUNT - levels.length + index));
  const activeCount = Math.round(activeFraction * bars.length);
  return (
    <View aria-hidden style={styles.waveform}>
      <Svg
        width="100%"
        height={HEIGHT}
        viewBox={`0 0 ${WAVEFORM_BAR_COUNT * BAR_PITCH} ${HEIGHT}`}
        preserveAspectRatio="none"
        strokeWidth={BAR_WIDTH}
        strokeLinecap="round"
      >
        <Path d={bars.slice(0, activeCount).join("")} stroke={tones.accent.text} />
        <Path d={bars.slice(activeCount).join("")} stroke={colors.muted} strokeOpacity={0.7} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ waveform: { height: HEIGHT, pointerEvents: "none" } });
