import { CaretDownIcon } from "phosphor-react-native/src/icons/CaretDown";
import { CaretUpIcon } from "phosphor-react-native/src/icons/CaretUp";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SPACING } from "../../ui/theme";
import { useAction } from "../../ui/useAction";
import { useServices } from "../../ui/useServices";
import { useStore, useStoreSelector } from "../../ui/useStore";
import { useTheme } from "../../ui/useTheme";
import type { Batch } from "../transferTypes";
import { DirectionBadge } from "./DirectionBadge";
import { FileName } from "./FileName";
import { FileRow } from "./FileRow";
import { SelectionThumbnail } from "./FileThumbnail";
import { RowButton } from "./RowButton";
import { FailureFooter, ProgressFooter } from "./RowFooters";
import { StatusLine } from "./StatusLine";
import { TransferRow } from "./TransferRow";
import { formatSelectionTitle, hasProgressBar, isRunning } from "./transferText";

export interface BatchRowProps {
  batchId: string;
  isExpanded: boolean;
  onExpand(batchId: string | null): void;
  onShowMenu(batchId: string): void;
  onShowDetails(transferId: string): void;
}

/** True if the batch is shown as its only file, with no summary row. */
export function isSingleFile(batch: Batch | null): boolean {
  return batch?.fileCount === 1 && batch.directoryName === null;
}

export const BatchRow = memo(function BatchRow({
  batchId,
  isExpanded,
  onExpand,
  onShowMenu,
  onShowDetails,
}: BatchRowProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { transfers } = useServices();
  const runAction = useAction();
  const batch = useStore(transfers.getBatch(batchId));
  const firstTransferId = useStoreSelector(transfers.getTransferIds(batchId), (ids) => ids[0]);
  if (!batch) return null;
  if (isSingleFile(batch) && firstTransferId !== undefined) {
    return <TransferRow transferId={firstTransferId} isNested={false} onShowDetails={onShowDetails} />;
  }

  const { state, direction, doneCount, fileCount, directoryName, canRetry } = batch;
  const name = formatSelectionTitle(batch);
  const isExpandable = firstTransferId !== undefined;
  const CaretIcon = isExpanded ? CaretUpIcon : CaretDownIcon;
  const verifiedCount = t("files.status.filesOfTotal", { doneCount, count: fileCount });
  const isPartlyDone = !isRunning(state) && doneCount > 0 && doneCount < fileCount;
  const totalCount =
    directoryName !== null && !hasProgressBar(batch) && t("files.fileCount", { count: fileCount });
  const retryBatch = (): void => void runAction(() => transfers.retryBatch(batchId));

  return (
    <FileRow
      aria-expanded={isExpandable ? isExpanded : undefined}
      onPress={isExpandable ? () => onExpand(isExpanded ? null : batchId) : undefined}
      thumbnail={
        <DirectionBadge direction={direction}>
          <SelectionThumbnail selection={batch} />
        </DirectionBadge>
      }
      actions={
        isRunning(state) ? (
          <RowButton action="cancel" name={name} onPress={() => transfers.cancelBatch(batchId)} />
        ) : (
          <>
            {state === "cancelled" && canRetry && (
              <RowButton action="retry" name={name} onPress={retryBatch} />
            )}
            <RowButton action="more" name={name} onPress={() => onShowMenu(batchId)} />
          </>
        )
      }
      footer={
        (hasProgressBar(batch) && (
          <ProgressFooter key={batchId} name={name} progress={batch} detail={verifiedCount} />
        )) ||
        (state === "failed" && <FailureFooter name={name} item={batch} onRetry={retryBatch} />)
      }
    >
      <View style={styles.title}>
        <FileName name={name} />
        {isExpandable && <CaretIcon size={14} weight="bold" color={colors.muted} />}
      </View>
      <StatusLine item={batch} detail={isPartlyDone ? verifiedCount : totalCount} />
    </FileRow>
  );
});

const styles = StyleSheet.create({ title: { flexDirection: "row", alignItems: "center", gap: SPACING.xs } });
