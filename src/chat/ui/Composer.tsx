import { ArrowUpIcon } from "phosphor-react-native/src/icons/ArrowUp";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { TextInput, View } from "react-native";

import { MAX_MESSAGE_LENGTH } from "../../common/limits";
import { countCharacters } from "../../common/names";
import { formatNumber } from "../../i18n/format";
import { isMessageTooLong } from "../../protocol/chatFrames";
import { IconButton } from "../../ui/IconButton";
import { PermissionPromptSheet } from "../../ui/PermissionPromptSheet";
import { Text } from "../../ui/Text";
import { MIN_TOUCH_TARGET, RADII, SPACING, TEXT_VARIANTS } from "../../ui/theme";
import { useAction } from "../../ui/useAction";
import { useBackButton } from "../../ui/useBackButton";
import { useServices } from "../../ui/useServices";
import { useStoreSelector } from "../../ui/useStore";
import { createThemedStyles, useTheme } from "../../ui/useTheme";
import { EMPTY_DRAFT } from "../draftStore";
import { AttachButton } from "./AttachButton";
import { RecordButton } from "./RecordButton";
import { RecordingBar } from "./RecordingBar";
import { DraftAttachmentStrip } from "./DraftAttachmentStrip";
import { useChatContext } from "./useChatContext";
import { useDraftText } from "./useDraftText";
import { useVoiceRecording } from "./useVoiceRecording";

const COUNTER_THRESHOLD = MAX_MESSAGE_LENGTH - 200;
const MAX_INPUT_HEIGHT = 140;

export function Composer(): ReactNode {
  const { t } = useTranslation();
  const { colors, tones, scheme } = useTheme();
  const styles = useStyles();
  const { chat } = useServices();
  const { peer } = useChatContext();
  const runAction = useAction();
  const [text, setText] = useDraftText(peer.id);
  const attachments = useStoreSelector(
    chat.drafts,
    (drafts) => (drafts.get(peer.id) ?? EMPTY_DRAFT).attachments,
  );
  const [isPreparing, setIsPreparing] = useState(false);
  const [deniedPermission, setDeniedPermission] = useState<"camera" | "microphone" | null>(null);
  const recording = useVoiceRecording(() => setDeniedPermission("microphone"));
  useBackButton(recording.mode !== "idle", recording.discard);

  const trimmedText = text.trim();
  const isTooLong = isMessageTooLong(trimmedText);

  function sendDraft(): void {
    chat.saveDraftText(peer.id, text);
    chat.sendDraft(peer.id);
    setText("");
  }

  function renderAction(): ReactNode {
    const sendProps = { icon: ArrowUpIcon, variant: "primary", diameter: 36 } as const;
    if (recording.mode === "handsFree") {
      return <IconButton {...sendProps} label={t("chat.voice.send")} onPress={recording.send} />;
    }
    const hasContent = trimmedText !== "" || attachments.length > 0 || isPreparing;
    if (recording.mode === "held" || !hasContent) return <RecordButton recording={recording} />;
    return (
      <IconButton
        {...sendProps}
        label={t("chat.composer.send")}
        isDisabled={isTooLong || isPreparing}
        onPress={() => void runAction(sendDraft, t("chat.composer.sendFailed"))}
      />
    );
  }

  return (
    <View>
      <DraftAttachmentStrip attachments={attachments} isPreparing={isPreparing} />
      {trimmedText.length >= COUNTER_THRESHOLD && <CharacterCounter text={trimmedText} />}
      <View style={[styles.composer, isTooLong && styles.invalid]}>
        <View style={styles.fields}>
          <View aria-hidden={recording.mode !== "idle"} style={styles.inputRow}>
            <AttachButton
              stagedCount={attachments.length}
              isPreparing={isPreparing}
              onPreparingChange={setIsPreparing}
              onPermissionDenied={setDeniedPermission}
            />
            <TextInput
              multiline
              value={text}
              onChangeText={setText}
              aria-label={t("chat.composer.label")}
              placeholder={t("chat.composer.label")}
              placeholderTextColor={colors.muted}
              selectionColor={tones.accent.solid}
              keyboardAppearance={scheme}
              maxFontSizeMultiplier={2}
              style={styles.input}
            />
          </View>
          <RecordingBar recording={recording} />
        </View>
        {renderAction()}
      </View>
      <PermissionPromptSheet permission={deniedPermission} onClose={() => setDeniedPermission(null)} />
    </View>
  );
}

function CharacterCounter({ text }: { text: string }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const length = countCharacters(text);
  const isTooLong = isMessageTooLong(text);
  if (length < COUNTER_THRESHOLD && !isTooLong) return null;
  return (
    <Text
      variant="chip"
      color={isTooLong ? "danger" : "muted"}
      isTabular
      aria-live="polite"
      style={styles.counter}
    >
      {isTooLong
        ? t("chat.composer.tooLong", { count: Math.max(1, length - MAX_MESSAGE_LENGTH) })
        : t("chat.composer.counter", {
            length: formatNumber(length),
            limit: formatNumber(MAX_MESSAGE_LENGTH),
          })}
    </Text>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  composer: {
    flexDirection: "row",
    alignItems: "flex-end",
    marginHorizontal: SPACING.lg,
    marginBottom: SPACING.sm,
    padding: SPACING.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.sheet,
    backgroundColor: colors.surface,
  },
  invalid: { borderColor: tones.danger.solid },
  fields: { flex: 1 },
  inputRow: { flexDirection: "row", alignItems: "flex-end" },
  input: {
    ...TEXT_VARIANTS.body,
    flex: 1,
    minHeight: MIN_TOUCH_TARGET,
    maxHeight: MAX_INPUT_HEIGHT,
    paddingTop: 11,
    paddingBottom: 11,
    paddingHorizontal: SPACING.sm,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: "solid",
  },
  counter: { alignSelf: "flex-end", paddingVertical: SPACING.xs, paddingHorizontal: SPACING.xl },
}));
