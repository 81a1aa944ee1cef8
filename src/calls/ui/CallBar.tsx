import { MicrophoneSlashIcon } from "phosphor-react-native/src/icons/MicrophoneSlash";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IconButton } from "../../ui/IconButton";
import { openSession } from "../../ui/navigation";
import { ScalePressable } from "../../ui/ScalePressable";
import { Text } from "../../ui/Text";
import { MIN_TOUCH_TARGET, RADII, SPACING } from "../../ui/theme";
import { usePeer } from "../../ui/usePeer";
import { useServices } from "../../ui/useServices";
import { useStore } from "../../ui/useStore";
import { createThemedStyles, useTheme } from "../../ui/useTheme";
import { isAwaitingAnswer } from "../callStateMachine";
import { CallStatusText } from "./CallStatusText";
import { HaloAvatar } from "./HaloAvatar";
import { HangUpIcon } from "./HangUpIcon";
import { useVisibleCallPeerId } from "./useVisibleCallPeerId";

/** The minimised call in the Session screen, where a floating button would cover messages or the composer. */
export function CallBar(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { success } = useTheme().tones;
  const { calls } = useServices();
  const call = useStore(calls.current);
  const peer = usePeer(call?.peerId ?? "");
  const visiblePeerId = useVisibleCallPeerId();

  if (!call || !peer || isAwaitingAnswer(call) || visiblePeerId === peer.id) return null;
  return (
    <View style={styles.bar}>
      <ScalePressable
        aria-label={t("calls.returnToCall", { name: peer.displayName })}
        onPress={() => openSession(peer.id, "call")}
        style={styles.summary}
      >
        <HaloAvatar
          fingerprint={peer.fingerprint}
          size={32}
          haloColor={success.solid}
          isRinging={call.state === "ringing"}
        />
        <Text variant="secondaryStrong" numberOfLines={1} maxFontSizeMultiplier={1.5} style={styles.name}>
          {peer.displayName}
        </Text>
        {call.isMuted && <MicrophoneSlashIcon size={16} weight="fill" color={success.text} />}
        <CallStatusText
          call={call}
          variant="secondaryStrong"
          numberOfLines={1}
          maxFontSizeMultiplier={1.5}
          style={styles.status}
        />
      </ScalePressable>
      <IconButton
        icon={HangUpIcon}
        label={t("calls.hangUp")}
        variant="danger"
        weight="fill"
        diameter={32}
        onPress={calls.hangUp}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ tones }) => ({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: tones.success.border,
    backgroundColor: tones.success.fill,
  },
  summary: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    minHeight: MIN_TOUCH_TARGET,
    paddingLeft: 6,
  },
  name: { flex: 1, minWidth: 64 },
  status: { flexShrink: 1 },
}));
