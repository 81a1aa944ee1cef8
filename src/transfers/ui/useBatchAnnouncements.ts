import { useEffect } from "react";

import { formatBytes } from "../../i18n/format";
import { i18n } from "../../i18n/i18n";
import { openSession } from "../../ui/navigation";
import { showToast, type Toast } from "../../ui/toastStore";
import { useServices } from "../../ui/useServices";
import type { Batch } from "../transferTypes";
import { openLargestFiles } from "./RowFooters";
import { visibleQueuePeerId } from "./visibleQueue";

function createResultToast(batch: Batch, name: string): Toast | null {
  const { peerId, direction, state, stopReason, fileCount, totalBytes } = batch;
  const action = { label: i18n.t("files.view"), onPress: () => openSession(peerId, "files") };
  if (state === "done") {
    return {
      message: i18n.t(`files.result.${direction}`, { name, count: fileCount }),
      tone: "success",
      action,
    };
  }
  if (direction === "out" && stopReason === "declined") {
    return { message: i18n.t("files.result.declined", { name }), action };
  }
  if (state !== "failed" || stopReason === null) return null;
  if (direction === "in" && stopReason === "notEnoughStorage") {
    return {
      message: i18n.t("files.result.notEnoughStorage", { name, size: formatBytes(totalBytes) }),
      tone: "danger",
      action: { label: i18n.t("files.queue.freeUpSpace"), onPress: openLargestFiles },
    };
  }
  const reason = i18n.t(`files.stopReasons.${stopReason}`, { name });
  return { message: i18n.t("files.result.failed", { name, reason }), tone: "danger", action };
}

/** Marks a verified batch with a haptic, and reports each result that is not already on screen. */
export function useBatchAnnouncements(): void {
  const { transfers, peers, platform } = useServices();
  useEffect(
    () =>
      transfers.onBatchSettled((batch) => {
        // The reconnect banner reports a drop in the background, and a toast would repeat it on return.
        if (batch.stopReason === "connectionLost" && platform.appState.get() === "background") return;
        if (batch.state === "done") platform.haptics.play("success");
        if (batch.peerId === visibleQueuePeerId.get()) return;
        const toast = createResultToast(batch, peers.getPeer(batch.peerId)?.displayName ?? "");
        if (toast) showToast(toast);
      }),
    [transfers, peers, platform],
  );
}
