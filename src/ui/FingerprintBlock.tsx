import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { splitFingerprint } from "../protocol/fingerprint";
import { Text } from "./Text";
import { RADII, SPACING, type Tone } from "./theme";
import { useTheme } from "./useTheme";

export interface FingerprintBlockProps {
  label: string;
  fingerprint: string;
  tone?: Tone;
}

export function FingerprintBlock({ label, fingerprint, tone = "neutral" }: FingerprintBlockProps): ReactNode {
  const { fill, border } = useTheme().tones[tone];
  const groups = splitFingerprint(fingerprint);
  // A screen reader would pronounce a group such as "FACE" as a word.
  const spelledGroups = groups.map((group) => [...group].join(" ")).join(", ");
  return (
    <View
      accessible
      aria-label={`${label}: ${spelledGroups}`}
      style={[styles.block, { backgroundColor: fill, borderColor: border }]}
    >
      <Text variant="chip" color={tone === "neutral" ? "muted" : tone} isCentered>
        {label}
      </Text>
      <Text variant="mono" isCentered>
        {`${groups.slice(0, 4).join(" ")}\n${groups.slice(4).join(" ")}`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  block: {
    alignSelf: "stretch",
    gap: SPACING.xs,
    padding: SPACING.md,
    borderRadius: RADII.field,
    borderWidth: 1,
  },
});
