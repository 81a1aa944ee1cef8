import type { ReactNode } from "react";
import { View } from "react-native";

import { RADII } from "./theme";

export interface AvatarProps {
  /** Selects the colour, the markings and, until the device shares its pet, the species. */
  fingerprint: string;
  size?: number;
  /** Adds a status dot. */
  status?: "connected" | "nearby" | "offline";
}

export function getAvatarColor(fingerprint: string): string {
  return `hsl(${parseInt(fingerprint.slice(0, 4), 16) % 360}, 60%, 68%)`;
}

export function Avatar({ fingerprint, size = 40 }: AvatarProps): ReactNode {
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: RADII.pill,
        backgroundColor: getAvatarColor(fingerprint),
      }}
    />
  );
}
