import { FlashList } from "@shopify/flash-list";
import { useFocusEffect } from "expo-router";
import { ArrowsDownUpIcon } from "phosphor-react-native/src/icons/ArrowsDownUp";
import { useCallback, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { EmptyState } from "../../ui/EmptyState";
import { SectionLabel } from "../../ui/SectionLabel";
import { SPACING } from "../../ui/theme";
import { useAction } from "../../ui/useAction";
import { usePeer } from "../../ui/usePeer";
import { useServices } from "../../ui/useServices";
import { useStore } from "../../ui/useStore";
import { BatchRow } from "./BatchRow";
import { BatchMenuSheet, TransferDetailsSheet, type BatchMenu } from "./QueueSheets";
import { SendPanel } from "./SendPanel";
import { TransferRow } from "./TransferRow";
import { useQueueRows } from "./useQueueRows";
import { visibleQueuePeerId } from "./visibleQueue";
import { WaitingSelectionRow } from "./WaitingSelectionRow";

/** New batches appear at the top, and must push the older rows down. */
const SCROLL_ANCHORING = { disabled: true };

export function FilesSegment({ peerId }: { peerId: string }): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { transfers } = useServices();
  const runAction = useAction();
  const peer = usePeer(peerId);
  const { rowIds, isTransferRow, expandedBatchId, expandBatch } = useQueueRows(peerId);
  const selections = useStore(transfers.waitingSelections).filter(
    ({ fingerprint }) => fingerprint === peer?.fingerprint,
  );
  const [detailsTransferId, setDetailsTransferId] = useState<string | null>(null);
  const [batchMenu, setBatchMenu] = useState<BatchMenu | null>(null);
  const isEmpty = rowIds.length === 0 && selections.length === 0;

  useFocusEffect(
    useCallback(() => {
      visibleQueuePeerId.set(peerId);
      return () => visibleQueuePeerId.set(null);
    }, [peerId]),
  );

  const showBatchMenu = useCallback(
    (batchId: string) =>
      void runAction(async () => {
        const files = await transfers.findReceivedFiles({ batchId });
        const batch = transfers.getBatch(batchId).get();
        setBatchMenu(batch && { batch, files });
      }),
    [runAction, transfers, setBatchMenu],
  );

  return (
    <View style={styles.segment}>
      <FlashList
        data={rowIds}
        keyExtractor={(id, index) => (isTransferRow(index) ? id : `batch ${id}`)}
        getItemType={(_id, index) => (isTransferRow(index) ? "transfer" : "batch")}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        contentContainerStyle={{ paddingBottom: insets.bottom + SPACING.lg }}
        renderItem={({ item: id, index }) =>
          isTransferRow(index) ? (
            <TransferRow transferId={id} isNested onShowDetails={setDetailsTransferId} />
          ) : (
            <BatchRow
              batchId={id}
              isExpanded={id === expandedBatchId}
              onExpand={expandBatch}
              onShowMenu={showBatchMenu}
              onShowDetails={setDetailsTransferId}
            />
          )
        }
        ListHeaderComponent={
          <>
            <SendPanel peerId={peerId} />
            {!isEmpty && <SectionLabel label={t("files.queue.title")} />}
            {selections.map((selection) => (
              <WaitingSelectionRow key={selection.id} selection={selection} />
            ))}
          </>
        }
        ListEmptyComponent={
          isEmpty ? (
            <View style={styles.empty}>
              <EmptyState
                icon={ArrowsDownUpIcon}
                title={t("files.queue.emptyTitle")}
                message={t("files.queue.emptyMessage", { name: peer?.displayName ?? "" })}
              />
            </View>
          ) : null
        }
      />
      <TransferDetailsSheet transferId={detailsTransferId} onClose={() => setDetailsTransferId(null)} />
      <BatchMenuSheet menu={batchMenu} onClose={() => setBatchMenu(null)} />
    </View>
  );
}

const styles = StyleSheet.create({ segment: { flex: 1 }, empty: { paddingTop: SPACING.xxl * 2 } });
