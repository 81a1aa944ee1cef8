import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";

import { getDefaultSpecies } from "../protocol/petFrames";
import { getPetAppearance } from "./petArt/petAppearance";
import { PetPortrait } from "./petArt/PetPortrait";
import { useServices } from "./useServices";
import { useStoreSelector } from "./useStore";
import { useTheme } from "./useTheme";

type AvatarStatus = "connected" | "nearby" | "offline";

export interface AvatarProps {
  /** Selects the colour, the markings and, until the device shares its pet, the species. */
  fingerprint: string;
  size?: number;
  /** Adds a status dot: a check mark, a solid dot or a ring. */
  status?: AvatarStatus;
}

/** Returns the circle's colour as `#rrggbb`. */
export function getAvatarColor(fingerprint: string): string {
  return getPetAppearance(fingerprint).background;
}

export function Avatar({ fingerprint, size = 40, status }: AvatarProps): ReactNode {
  const species = useStoreSelector(
    useServices().pets.speciesByFingerprint,
    (speciesByFingerprint) => speciesByFingerprint.get(fingerprint) ?? getDefaultSpecies(fingerprint),
  );
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <PetPortrait species={species} mood="calm" lifeStage="adult" seed={fingerprint} size={size} />
      {status && <StatusDot status={status} size={Math.round(8 + size * 0.22)} />}
    </View>
  );
}

function StatusDot({ status, size }: { status: AvatarStatus; size: number }): ReactNode {
  const { colors, tones } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="-8 -8 16 16" style={styles.statusDot}>
      <Circle r={8} fill={colors.background} />
      {status === "connected" && (
        <>
          <Circle r={6} fill={tones.success.solid} />
          <Path
            d="M-2.6 0.2L-0.7 2.1L2.7 -1.8"
            fill="none"
            stroke={tones.success.onSolid}
            strokeWidth={1.6}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </>
      )}
      {status === "nearby" && <Circle r={5.5} fill={tones.accent.solid} />}
      {status === "offline" && <Circle r={4.3} fill="none" stroke={colors.muted} strokeWidth={2.2} />}
    </Svg>
  );
}

const styles = StyleSheet.create({ statusDot: { position: "absolute", right: -3, bottom: -3 } });
