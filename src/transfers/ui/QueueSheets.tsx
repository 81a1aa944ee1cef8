import { ListDashesIcon } from "phosphor-react-native/src/icons/ListDashes";
import { TrashIcon } from "phosphor-react-native/src/icons/Trash";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { createStore } from "../../common/store";
import { MenuSheet, type MenuItem } from "../../ui/MenuSheet";
import { useAction } from "../../ui/useAction";
import { useServices } from "../../ui/useServices";
import { useStore } from "../../ui/useStore";
import type { Batch, Transfer } from "../transferTypes";
import { isSingleFile } from "./BatchRow";
import { DeleteFilesSheet } from "./DeleteFilesSheet";
import { getTransferDetails } from "./fileDetails";
import { FileDetailsSheet } from "./FileDetailsSheet";
import { formatSelectionTitle, isRunning } from "./transferText";
import type { StoredFile } from "./useFileCommands";
import { useSaveMenuItems } from "./useSaveMenuItems";

const NO_TRANSFER = createStore<Transfer | null>(null);

function useRemoveMenuItem(): (batch: Batch) => MenuItem {
  const { t } = useTranslation();
  const { transfers } = useServices();
  const runAction = useAction();
  return ({ id, direction, doneCount }) => ({
    label: t("files.queue.remove"),
    hint: direction === "in" && doneCount > 0 ? t("files.queue.removeHint") : undefined,
    icon: ListDashesIcon,
    onPress: () => void runAction(() => transfers.removeBatch(id)),
  });
}

export function TransferDetailsSheet({
  transferId,
  onClose,
}: {
  transferId: string | null;
  onClose(): void;
}): ReactNode {
  const { transfers } = useServices();
  const createRemoveItem = useRemoveMenuItem();
  const transfer = useStore(transferId === null ? NO_TRANSFER : transfers.getTransfer(transferId));
  const batch = transfer && !isRunning(transfer.state) ? transfers.getBatch(transfer.batchId).get() : null;
  return (
    <FileDetailsSheet
      file={transfer && getTransferDetails(transfer)}
      extraItem={batch && isSingleFile(batch) ? createRemoveItem(batch) : undefined}
      onClose={onClose}
    />
  );
}

export interface BatchMenu {
  batch: Batch;
  /** The batch's received files that the app still holds. */
  files: readonly StoredFile[];
}

export function BatchMenuSheet({ menu, onClose }: { menu: BatchMenu | null; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const createRemoveItem = useRemoveMenuItem();
  const [filesToDelete, setFilesToDelete] = useState<readonly StoredFile[]>([]);
  const files = menu?.files ?? [];
  const items = [...useSaveMenuItems(files), ...(menu ? [createRemoveItem(menu.batch)] : [])];
  if (files.length > 0) {
    items.push({
      label: t("common.delete"),
      icon: TrashIcon,
      isDestructive: true,
      onPress: () => setFilesToDelete(files),
    });
  }
  return (
    <>
      <MenuSheet
        isOpen={menu !== null}
        title={menu ? formatSelectionTitle(menu.batch) : undefined}
        items={items}
        onClose={onClose}
      />
      <DeleteFilesSheet files={filesToDelete} onClose={() => setFilesToDelete([])} />
    </>
  );
}
