import { formatBytes } from "../../i18n/format";
import { i18n } from "../../i18n/i18n";
import type {
  Batch,
  Progress,
  SelectionSummary,
  Transfer,
  TransferActivity,
  TransferState,
} from "../transferTypes";

const STOPPED_STATES: readonly TransferState[] = ["done", "failed", "cancelled"];
const NAME_PARTS = /^(.+)(\.[^.\s]{1,10})$/s;

export function isRunning(state: TransferState): boolean {
  return !STOPPED_STATES.includes(state);
}

/** Once bytes have moved, the bar stays until the end, so that the row keeps its height. */
export function hasProgressBar({ state, transferredBytes }: Transfer | Batch): boolean {
  return state === "transferring" || (isRunning(state) && transferredBytes > 0);
}

/** Joins independent facts into one line, and skips the absent ones. */
export function joinFacts(...facts: (string | null | undefined | false)[]): string {
  return facts.filter(Boolean).join(" · ");
}

export function splitExtension(name: string): { stem: string; extension: string } {
  const [, stem = name, extension = ""] = NAME_PARTS.exec(name) ?? [];
  return { stem, extension };
}

export function getFraction({ transferredBytes, totalBytes }: Progress): number {
  return totalBytes === 0 ? 0 : transferredBytes / totalBytes;
}

/** Rounds down, so that 100% means that every byte has arrived. */
export function formatPercent(progress: Progress): string {
  return i18n.t("files.status.percent", { percent: Math.floor(getFraction(progress) * 100) });
}

export function formatTransferredBytes({ transferredBytes, totalBytes }: Progress): string {
  const sizes = { transferred: formatBytes(transferredBytes), total: formatBytes(totalBytes) };
  return i18n.t("files.status.bytesOfTotal", sizes);
}

export function formatTimeLeft(remainingMs: number): string {
  const seconds = Math.max(1, Math.ceil(remainingMs / 1000));
  if (seconds < 60) return i18n.t("files.status.secondsLeft", { seconds });
  const minutes = Math.round(seconds / 60);
  if (minutes < 60) return i18n.t("files.status.minutesLeft", { minutes });
  return i18n.t("files.status.hoursLeft", { hours: Math.floor(minutes / 60), minutes: minutes % 60 });
}

export function formatRate({ bytesPerSecond, remainingMs }: Progress): string {
  return joinFacts(
    bytesPerSecond !== null &&
      i18n.t("files.status.speed", { size: formatBytes(Math.round(bytesPerSecond)) }),
    remainingMs !== null && formatTimeLeft(remainingMs),
  );
}

/** The directory's name, the only file's name, or the number of files. */
export function formatSelectionTitle({ directoryName, fileCount, firstNames }: SelectionSummary): string {
  const onlyName = fileCount === 1 ? firstNames[0] : undefined;
  return directoryName ?? onlyName ?? i18n.t("files.fileCount", { count: fileCount });
}

export function formatActivity(activity: TransferActivity): string | null {
  const { offerCount, sendingCount, receivingCount, interruptedCount } = activity;
  if (offerCount > 0) return i18n.t("files.activity.offer");
  const percent = activity.transferredBytes > 0 && formatPercent(activity);
  if (sendingCount > 0 && receivingCount > 0) return joinFacts(i18n.t("files.activity.both"), percent);
  if (sendingCount > 0) return joinFacts(i18n.t("files.activity.sending", { count: sendingCount }), percent);
  if (receivingCount > 0)
    return joinFacts(i18n.t("files.activity.receiving", { count: receivingCount }), percent);
  return interruptedCount > 0 ? i18n.t("files.activity.interrupted", { count: interruptedCount }) : null;
}
