import { MicrophoneSlashIcon } from "phosphor-react-native/src/icons/MicrophoneSlash";
import { PhoneIcon } from "phosphor-react-native/src/icons/Phone";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";

import type { Peer } from "../../peers/peer";
import { openSession } from "../../ui/navigation";
import { ScalePressable } from "../../ui/ScalePressable";
import { MAX_CONTENT_WIDTH, RADII } from "../../ui/theme";
import { TAB_BAR_MARGIN, useTabBarLayout } from "../../ui/useTabBarLayout";
import { createThemedStyles, useTheme } from "../../ui/useTheme";
import type { Call } from "../callTypes";
import { HaloAvatar } from "./HaloAvatar";

/** Floats above the tab bar, at the right edge of the content column. */
export function MinimisedCallButton({ call, peer }: { call: Call; peer: Peer }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { success } = useTheme().tones;
  const { width } = useWindowDimensions();
  const bottom = useTabBarLayout().floatingOffset;
  const right = TAB_BAR_MARGIN + Math.max(0, (width - MAX_CONTENT_WIDTH) / 2);
  const BadgeIcon = call.isMuted ? MicrophoneSlashIcon : PhoneIcon;
  return (
    <ScalePressable
      aria-label={t("calls.returnToCall", { name: peer.displayName })}
      onPress={() => openSession(peer.id, "call")}
      style={[styles.button, { bottom, right }]}
    >
      <HaloAvatar
        fingerprint={peer.fingerprint}
        size={56}
        haloColor={success.solid}
        isRinging={call.state === "ringing"}
      />
      <View style={styles.badge}>
        <BadgeIcon size={14} weight="fill" color={success.onSolid} />
      </View>
    </ScalePressable>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  button: {
    position: "absolute",
    padding: 2,
    borderRadius: RADII.pill,
    borderWidth: 2,
    borderColor: tones.success.solid,
    backgroundColor: colors.background,
    boxShadow: "0 6px 16px rgba(0, 0, 0, 0.25)",
  },
  badge: {
    position: "absolute",
    right: -6,
    bottom: -6,
    padding: 4,
    borderRadius: RADII.pill,
    borderWidth: 2,
    borderColor: colors.background,
    backgroundColor: tones.success.solid,
  },
}));
