import { CaretLeftIcon } from "phosphor-react-native/src/icons/CaretLeft";
import { RecordIcon } from "phosphor-react-native/src/icons/Record";
import { StopIcon } from "phosphor-react-native/src/icons/Stop";
import { TrashIcon } from "phosphor-react-native/src/icons/Trash";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { formatDuration } from "../../i18n/format";
import { IconButton } from "../../ui/IconButton";
import { Text } from "../../ui/Text";
import { RADII, SPACING } from "../../ui/theme";
import { useStore } from "../../ui/useStore";
import { createThemedStyles, useTheme } from "../../ui/useTheme";
import type { VoiceRecording } from "./useVoiceRecording";
import { Waveform } from "./Waveform";

/** Covers the attach button and the input, which stays mounted so that the keyboard does not move. */
export function RecordingBar({ recording }: { recording: VoiceRecording }): ReactNode {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const styles = useStyles();
  const state = useStore(recording.recorder.state);
  if (!state) return null;

  const isHeld = recording.mode === "held";
  const StateIcon = state.isStopped ? StopIcon : RecordIcon;
  return (
    <View style={[styles.bar, isHeld && styles.heldBar]}>
      {!isHeld && <IconButton icon={TrashIcon} label={t("chat.voice.cancel")} onPress={recording.discard} />}
      <View
        accessible
        role="timer"
        aria-label={t(state.isStopped ? "chat.voice.stopped" : "chat.voice.recording")}
        aria-valuetext={formatDuration(state.elapsedMs / 1000)}
        style={styles.group}
      >
        <StateIcon size={16} weight="fill" color={state.isStopped ? colors.muted : tones.danger.text} />
        <Text variant="row" isTabular maxFontSizeMultiplier={1.3}>
          {formatDuration(state.elapsedMs / 1000)}
        </Text>
      </View>
      <View style={styles.waveform}>
        <Waveform levels={state.levels} activeFraction={1} />
      </View>
      {isHeld && (
        <View style={[styles.group, styles.hint]}>
          <CaretLeftIcon size={14} weight="bold" color={colors.muted} />
          <Text
            variant="secondary"
            color="muted"
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}
            style={styles.hint}
          >
            {t("chat.voice.slideToCancel")}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    position: "absolute",
    inset: 0,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingRight: SPACING.md,
    borderTopLeftRadius: RADII.card,
    borderBottomLeftRadius: RADII.card,
    backgroundColor: colors.surface,
  },
  heldBar: { paddingLeft: SPACING.md, paddingRight: SPACING.xl },
  group: { flexDirection: "row", alignItems: "center", gap: SPACING.xs },
  waveform: { flex: 1, minWidth: 32 },
  hint: { flexShrink: 1 },
}));
