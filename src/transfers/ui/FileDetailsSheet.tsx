import { ArrowSquareOutIcon } from "phosphor-react-native/src/icons/ArrowSquareOut";
import { ExportIcon } from "phosphor-react-native/src/icons/Export";
import { TrashIcon } from "phosphor-react-native/src/icons/Trash";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { formatBytes, formatDay, formatTime } from "../../i18n/format";
import { Button } from "../../ui/Button";
import { MenuGroup, type MenuItem } from "../../ui/MenuSheet";
import { Sheet } from "../../ui/Sheet";
import { Text } from "../../ui/Text";
import { RADII, SPACING } from "../../ui/theme";
import { useNow } from "../../ui/useNow";
import { usePeer } from "../../ui/usePeer";
import { createThemedStyles } from "../../ui/useTheme";
import { ButtonRow } from "./ButtonRow";
import { DeleteFilesSheet } from "./DeleteFilesSheet";
import type { FileDetails } from "./fileDetails";
import { FileThumbnail } from "./FileThumbnail";
import { joinFacts } from "./transferText";
import { useFileCommands, type StoredFile } from "./useFileCommands";
import { useSaveMenuItems } from "./useSaveMenuItems";

const CLOCK_INTERVAL_MS = 60_000;

export interface FileDetailsSheetProps {
  /** Null while the sheet is closed. */
  file: FileDetails | null;
  extraItem?: MenuItem;
  onClose(): void;
}

export function FileDetailsSheet({ file, extraItem, onClose }: FileDetailsSheetProps): ReactNode {
  const { t } = useTranslation();
  const { openFile, shareFile } = useFileCommands();
  const [filesToDelete, setFilesToDelete] = useState<StoredFile[]>([]);
  const storedFile = file?.isStored && file.uri !== null ? { ...file, uri: file.uri } : null;
  const items = [...useSaveMenuItems(storedFile ? [storedFile] : []), ...(extraItem ? [extraItem] : [])];
  if (storedFile) {
    items.push({
      label: t("common.delete"),
      icon: TrashIcon,
      isDestructive: true,
      onPress: () => setFilesToDelete([storedFile]),
    });
  }

  return (
    <>
      <Sheet isOpen={file !== null} onClose={onClose}>
        {file && <FileSummary file={file} />}
        {storedFile && (
          <ButtonRow>
            <Button
              label={t("common.open")}
              icon={ArrowSquareOutIcon}
              onPress={() => openFile(storedFile.uri)}
            />
            <Button
              label={t("common.share")}
              icon={ExportIcon}
              variant="neutral"
              onPress={() => shareFile(storedFile.uri)}
            />
          </ButtonRow>
        )}
        {items.length > 0 && <MenuGroup items={items} onClose={onClose} />}
      </Sheet>
      <DeleteFilesSheet files={filesToDelete} onClose={() => setFilesToDelete([])} />
    </>
  );
}

function FileSummary({ file }: { file: FileDetails }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const now = useNow(CLOCK_INTERVAL_MS);
  const { name, direction, directoryPath, sizeBytes, sha256, verifiedAt } = file;
  const peer = usePeer(file.peerId);
  const isVerified = verifiedAt !== null;
  return (
    <>
      <View style={styles.summary}>
        <FileThumbnail file={file} size={72} />
        <View style={styles.summaryText}>
          <Text variant="sheetTitle" role="heading" selectable>
            {name}
          </Text>
          <Text variant="secondary" color="muted">
            {joinFacts(
              formatBytes(sizeBytes),
              peer && t(`files.details.peer.${direction}`, { name: peer.displayName }),
            )}
          </Text>
          <Text variant="secondary" color="muted">
            {joinFacts(
              isVerified &&
                t("files.details.completedAt", {
                  day: formatDay(verifiedAt, now),
                  time: formatTime(verifiedAt),
                }),
              directoryPath.length > 0 && t("files.details.directory", { path: directoryPath.join(" / ") }),
            )}
          </Text>
        </View>
      </View>
      {sha256 !== null && (
        <View style={styles.hash}>
          <Text variant="chip" color={isVerified ? "success" : "muted"}>
            {t(isVerified ? "files.details.sha256Verified" : "files.details.sha256")}
          </Text>
          <Text variant="monoSmall" selectable>
            {sha256}
          </Text>
        </View>
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  summary: { flexDirection: "row", alignItems: "center", gap: SPACING.lg },
  summaryText: { flex: 1 },
  hash: {
    gap: SPACING.xs,
    padding: SPACING.md,
    borderRadius: RADII.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.raised,
  },
}));
