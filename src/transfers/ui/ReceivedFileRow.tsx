import { CheckCircleIcon } from "phosphor-react-native/src/icons/CheckCircle";
import { CircleIcon } from "phosphor-react-native/src/icons/Circle";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { formatBytes, formatTimeOrDay } from "../../i18n/format";
import { Text } from "../../ui/Text";
import { SPACING } from "../../ui/theme";
import { usePeer } from "../../ui/usePeer";
import { useTheme } from "../../ui/useTheme";
import type { ReceivedFile } from "../transferTypes";
import { FileName } from "./FileName";
import { FileRow } from "./FileRow";
import { FileThumbnail } from "./FileThumbnail";
import { RowButton } from "./RowButton";
import { joinFacts } from "./transferText";
import { useFileCommands } from "./useFileCommands";

export interface ReceivedFileRowProps {
  file: ReceivedFile;
  now: number;
  /** Undefined unless the list is in selection mode. */
  isSelected: boolean | undefined;
  onToggle(): void;
  onShowDetails(): void;
}

export function ReceivedFileRow({
  file,
  now,
  isSelected,
  onToggle,
  onShowDetails,
}: ReceivedFileRowProps): ReactNode {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const { openFile } = useFileCommands();
  const peer = usePeer(file.peerId);
  const isSelecting = isSelected !== undefined;
  return (
    <FileRow
      role={isSelecting ? "checkbox" : "button"}
      aria-checked={isSelected}
      accessibilityHint={isSelecting ? undefined : t("common.open")}
      onPress={isSelecting ? onToggle : () => openFile(file.uri)}
      onLongPress={onToggle}
      thumbnail={
        <View style={styles.leading}>
          {isSelected === true && <CheckCircleIcon size={26} weight="fill" color={tones.accent.text} />}
          {isSelected === false && <CircleIcon size={26} color={colors.muted} />}
          <FileThumbnail file={file} />
        </View>
      }
      actions={
        isSelecting ? (
          <View style={styles.margin} />
        ) : (
          <RowButton action="more" name={file.name} onPress={onShowDetails} />
        )
      }
    >
      <FileName name={file.name} />
      <Text variant="secondary" color="muted" numberOfLines={1}>
        {joinFacts(formatBytes(file.sizeBytes), formatTimeOrDay(file.receivedAt, now), peer?.displayName)}
      </Text>
    </FileRow>
  );
}

const styles = StyleSheet.create({
  leading: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  margin: { width: SPACING.md },
});
