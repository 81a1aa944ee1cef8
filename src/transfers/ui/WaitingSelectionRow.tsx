import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { formatBytes } from "../../i18n/format";
import { Text } from "../../ui/Text";
import { useServices } from "../../ui/useServices";
import type { WaitingSelection } from "../transferTypes";
import { FileName } from "./FileName";
import { FileRow } from "./FileRow";
import { SelectionThumbnail } from "./FileThumbnail";
import { RowButton } from "./RowButton";
import { formatSelectionTitle, joinFacts } from "./transferText";

export function WaitingSelectionRow({ selection }: { selection: WaitingSelection }): ReactNode {
  const { t } = useTranslation();
  const { transfers } = useServices();
  const name = formatSelectionTitle(selection);
  return (
    <FileRow
      thumbnail={<SelectionThumbnail selection={selection} />}
      actions={
        <RowButton
          action="cancel"
          name={name}
          onPress={() => transfers.discardWaitingSelection(selection.id)}
        />
      }
    >
      <FileName name={name} />
      <Text variant="secondary" color="muted">
        {joinFacts(formatBytes(selection.totalBytes), t("files.status.waitingForConnection"))}
      </Text>
    </FileRow>
  );
}
