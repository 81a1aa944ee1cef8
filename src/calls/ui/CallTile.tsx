import { MicrophoneSlashIcon } from "phosphor-react-native/src/icons/MicrophoneSlash";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { Defs, RadialGradient, Rect, Stop } from "react-native-svg";

import type { Peer } from "../../peers/peer";
import { getAvatarColor } from "../../ui/Avatar";
import { Chip } from "../../ui/Chip";
import { Text } from "../../ui/Text";
import { RADII, SPACING, THEMES } from "../../ui/theme";
import { ThemeContext } from "../../ui/useTheme";
import type { Call } from "../callTypes";
import { CallStatusText } from "./CallStatusText";
import { HaloAvatar } from "./HaloAvatar";

const MAX_AVATAR_SIZE = 160;
/** Leaves room for the halo. */
const AVATAR_SHARE_OF_HEIGHT = 0.66;

/** Darkens a "#rrggbb" colour. Squaring each channel keeps a pastel from turning grey. */
function createShade(hexColor: string, brightness: number): string {
  const channels = [1, 3, 5].map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16));
  return `rgb(${channels.map((channel) => Math.round((channel ** 2 / 255) * brightness)).join(", ")})`;
}

/** The tile is dark in both colour schemes, so that its text keeps its contrast on every avatar colour. */
export function CallTile({ call, peer }: { call: Call; peer: Peer }): ReactNode {
  const { t } = useTranslation();
  const [portraitHeight, setPortraitHeight] = useState(0);
  const avatarSize = Math.min(MAX_AVATAR_SIZE, Math.round(portraitHeight * AVATAR_SHARE_OF_HEIGHT));
  const avatarColor = getAvatarColor(peer.fingerprint);
  return (
    <ThemeContext value={THEMES.dark}>
      <View style={styles.tile}>
        <Svg width="100%" height="100%" style={StyleSheet.absoluteFill} aria-hidden>
          <Defs>
            <RadialGradient id="callTileGlow" cx="50%" cy="40%" r="56%">
              <Stop offset="0" stopColor={createShade(avatarColor, 0.66)} />
              <Stop offset="1" stopColor={createShade(avatarColor, 0.22)} />
            </RadialGradient>
          </Defs>
          <Rect width="100%" height="100%" fill="url(#callTileGlow)" />
        </Svg>
        <View
          style={styles.portrait}
          onLayout={({ nativeEvent }) => setPortraitHeight(nativeEvent.layout.height)}
        >
          <HaloAvatar
            fingerprint={peer.fingerprint}
            size={avatarSize}
            haloColor={THEMES.dark.colors.text}
            isRinging={call.state === "ringing"}
          />
        </View>
        <View style={styles.caption}>
          <Text variant="headline" role="heading" isCentered numberOfLines={2} maxFontSizeMultiplier={1.5}>
            {peer.displayName}
          </Text>
          <CallStatusText call={call} variant="title" isCentered maxFontSizeMultiplier={1.5} />
        </View>
        {call.isPeerMuted && (
          <View style={styles.mutedChip}>
            <Chip label={t("calls.peerMuted")} tone="neutral" icon={MicrophoneSlashIcon} />
          </View>
        )}
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    overflow: "hidden",
    borderRadius: RADII.sheet,
    backgroundColor: THEMES.dark.colors.surface,
  },
  portrait: { flex: 1, alignItems: "center", justifyContent: "center" },
  caption: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xl },
  mutedChip: { position: "absolute", top: SPACING.lg, right: SPACING.lg },
});
