import { CheckIcon } from "phosphor-react-native/src/icons/Check";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Avatar } from "../../ui/Avatar";
import { ScalePressable } from "../../ui/ScalePressable";
import { Text } from "../../ui/Text";
import { MIN_TOUCH_TARGET, RADII, SPACING } from "../../ui/theme";
import { usePeer } from "../../ui/usePeer";
import { useServices } from "../../ui/useServices";
import { useStore } from "../../ui/useStore";
import { createThemedStyles, useTheme } from "../../ui/useTheme";
import type { SourceFile } from "../transferTypes";
import { PickerTiles } from "./PickerTiles";
import { useFilePicker } from "./useFilePicker";

/** The three pickers, and the other connected devices that can get the same selection. */
export function SendPanel({ peerId }: { peerId: string }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { transfers, sessions, peers } = useServices();
  const { activeKind, pickFiles } = useFilePicker();
  const otherPeerIds = [...useStore(sessions.active).keys()].filter((id) => id !== peerId);
  const [checkedPeerIds, setCheckedPeerIds] = useState<readonly string[]>([]);
  const extraPeerIds = otherPeerIds.filter((id) => checkedPeerIds.includes(id));

  function toggleRecipient(id: string): void {
    setCheckedPeerIds(
      extraPeerIds.includes(id) ? extraPeerIds.filter((other) => other !== id) : [...extraPeerIds, id],
    );
  }

  function sendFiles(files: SourceFile[]): void {
    const peer = peers.getPeer(peerId);
    if (peer && !sessions.getSession(peerId) && extraPeerIds.length === 0) {
      transfers.sendWhenConnected({ fingerprint: peer.fingerprint }, files);
      void sessions.connect({ kind: "peer", peerId });
    } else {
      transfers.send([peerId, ...extraPeerIds], files);
    }
  }

  return (
    <View style={styles.panel}>
      <PickerTiles activeKind={activeKind} onPick={(kind) => void pickFiles(kind, sendFiles)} />
      {otherPeerIds.length > 0 && (
        <View style={styles.recipients}>
          <Text variant="label" color="muted">
            {t("files.pick.alsoSendTo")}
          </Text>
          {otherPeerIds.map((id) => (
            <RecipientToggle
              key={id}
              peerId={id}
              isChecked={extraPeerIds.includes(id)}
              onPress={() => toggleRecipient(id)}
            />
          ))}
        </View>
      )}
    </View>
  );
}

interface RecipientToggleProps {
  peerId: string;
  isChecked: boolean;
  onPress(): void;
}

function RecipientToggle({ peerId, isChecked, onPress }: RecipientToggleProps): ReactNode {
  const styles = useStyles();
  const { accent } = useTheme().tones;
  const peer = usePeer(peerId);
  if (!peer) return null;
  return (
    <ScalePressable
      role="checkbox"
      aria-checked={isChecked}
      aria-label={peer.displayName}
      onPress={onPress}
      style={styles.touchTarget}
    >
      <View style={[styles.pill, isChecked && styles.checkedPill]}>
        {isChecked ? (
          <View style={styles.check}>
            <CheckIcon size={14} weight="bold" color={accent.onSolid} />
          </View>
        ) : (
          <Avatar fingerprint={peer.fingerprint} size={24} />
        )}
        <Text
          variant="secondaryStrong"
          color={isChecked ? "accent" : "neutral"}
          numberOfLines={1}
          style={styles.name}
        >
          {peer.displayName}
        </Text>
      </View>
    </ScalePressable>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  panel: { gap: SPACING.sm, paddingTop: SPACING.sm, paddingHorizontal: SPACING.lg },
  recipients: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: SPACING.sm },
  touchTarget: { minHeight: MIN_TOUCH_TARGET, maxWidth: "100%" },
  pill: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    padding: SPACING.xs,
    paddingRight: SPACING.md,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  checkedPill: { borderColor: tones.accent.border, backgroundColor: tones.accent.fill },
  check: {
    width: 24,
    height: 24,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
    backgroundColor: tones.accent.solid,
  },
  name: { flexShrink: 1 },
}));
