import { MicrophoneSlashIcon } from "phosphor-react-native/src/icons/MicrophoneSlash";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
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

const MAX_AVATAR_SIZE = 144;
const AVATAR_SHARE_OF_WINDOW_HEIGHT = 0.17;

/** The tile is dark in both colour schemes, so that its text keeps its contrast on every avatar colour. */
export function CallTile({ call, peer }: { call: Call; peer: Peer }): ReactNode {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const { background, text } = THEMES.dark.colors;
  const avatarColor = getAvatarColor(peer.fingerprint);
  return (
    <ThemeContext value={THEMES.dark}>
      <View style={[styles.tile, { backgroundColor: background }]}>
        <Svg width="100%" height="100%" style={StyleSheet.absoluteFill} aria-hidden>
          <Defs>
            <RadialGradient id="callTileGlow" cx="50%" cy="42%" r="62%">
              <Stop offset="0" stopColor={avatarColor} stopOpacity={0.62} />
              <Stop offset="1" stopColor={avatarColor} stopOpacity={0.2} />
            </RadialGradient>
          </Defs>
          <Rect width="100%" height="100%" fill="url(#callTileGlow)" />
        </Svg>
        <View style={styles.portrait}>
          <HaloAvatar
            fingerprint={peer.fingerprint}
            size={Math.min(MAX_AVATAR_SIZE, Math.round(height * AVATAR_SHARE_OF_WINDOW_HEIGHT))}
            haloColor={text}
            isRinging={call.state === "ringing"}
          />
        </View>
        <View style={styles.caption}>
          <Text variant="headline" role="heading" isCentered numberOfLines={2}>
            {peer.displayName}
          </Text>
          <CallStatusText call={call} variant="title" isCentered />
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
  tile: { flexGrow: 1, overflow: "hidden", borderRadius: RADII.sheet },
  portrait: { flexGrow: 1, alignItems: "center", justifyContent: "center", paddingVertical: SPACING.xl },
  caption: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xl },
  mutedChip: { position: "absolute", top: SPACING.lg, right: SPACING.lg },
});
