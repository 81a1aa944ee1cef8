import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useAction } from "../../ui/useAction";
import { useIsTextLarge } from "../../ui/useIsTextLarge";
import { useServices } from "../../ui/useServices";
import { useStore } from "../../ui/useStore";
import { DirectionBadge } from "./DirectionBadge";
import { FileName } from "./FileName";
import { FileRow, NESTED_THUMBNAIL_SIZE } from "./FileRow";
import { FileThumbnail } from "./FileThumbnail";
import { RowButton } from "./RowButton";
import { FailureFooter, ProgressFooter } from "./RowFooters";
import { StatusLine } from "./StatusLine";
import { hasProgressBar, isRunning } from "./transferText";
import { useFileCommands } from "./useFileCommands";
import { deleteTemporaryFiles, useSelectionAction } from "./useFilePicker";

export interface TransferRowProps {
  transferId: string;
  /** True below a batch's summary row, which already explains a failure. */
  isNested: boolean;
  onShowDetails(transferId: string): void;
}

/** Subscribes to its own transfer, so that progress re-renders no other row. */
export const TransferRow = memo(function TransferRow({
  transferId,
  isNested,
  onShowDetails,
}: TransferRowProps): ReactNode {
  const { t } = useTranslation();
  const { transfers, platform } = useServices();
  const runAction = useAction();
  const runSelectionAction = useSelectionAction();
  const { openFile, shareFile } = useFileCommands();
  // With large text, Share is only in the details sheet.
  const hasRoomForShare = !useIsTextLarge();
  const transfer = useStore(transfers.getTransfer(transferId));
  if (!transfer) return null;

  const { name, state, direction, location, stopReason, canRetry } = transfer;
  const receivedUri = location === "app" ? transfer.uri : null;
  const isSourceMissing = direction === "out" && stopReason === "sourceMissing";
  const hasFailureFooter = state === "failed" && (!isNested || isSourceMissing);
  const showDetails = (): void => onShowDetails(transferId);
  const retryTransfer = (): void => void runAction(() => transfers.retryTransfer(transferId));
  const pickSourceAgain = (): void =>
    void runSelectionAction(async () => {
      const [file, ...extraFiles] = await platform.pickers.pickDocuments();
      deleteTemporaryFiles(platform.fileSystem, extraFiles);
      if (file) await transfers.replaceSource(transferId, file);
    });

  return (
    <FileRow
      isNested={isNested}
      accessibilityHint={receivedUri ? t("common.open") : undefined}
      onPress={receivedUri ? () => openFile(receivedUri) : showDetails}
      onLongPress={showDetails}
      thumbnail={
        isNested ? (
          <FileThumbnail file={transfer} size={NESTED_THUMBNAIL_SIZE} />
        ) : (
          <DirectionBadge direction={direction}>
            <FileThumbnail file={transfer} />
          </DirectionBadge>
        )
      }
      actions={
        isRunning(state) ? (
          <RowButton action="cancel" name={name} onPress={() => transfers.cancelTransfer(transferId)} />
        ) : (
          <>
            {receivedUri && hasRoomForShare && (
              <RowButton action="share" name={name} onPress={() => shareFile(receivedUri)} />
            )}
            {canRetry && !hasFailureFooter && (
              <RowButton action="retry" name={name} onPress={retryTransfer} />
            )}
            <RowButton action="more" name={name} onPress={showDetails} />
          </>
        )
      }
      footer={
        (hasProgressBar(transfer) && <ProgressFooter key={transferId} name={name} progress={transfer} />) ||
        (hasFailureFooter && (
          <FailureFooter name={name} item={transfer} onRetry={retryTransfer} onPickAgain={pickSourceAgain} />
        ))
      }
    >
      <FileName name={name} variant={isNested ? "body" : "row"} />
      <StatusLine
        item={isNested && state === "waiting" ? { ...transfer, state: "queued" } : transfer}
        detail={location !== null && location !== "app" && t(`files.status.${location}`)}
      />
    </FileRow>
  );
});
