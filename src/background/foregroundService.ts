import type { Unsubscribe } from "../common/emitter";
import { PROGRESS_NOTIFICATION_INTERVAL_MS } from "../common/limits";
import type { ReadableStore } from "../common/store";
import { formatBytes } from "../i18n/format";
import { i18n } from "../i18n/i18n";
import type { ForegroundService, ForegroundServiceStatus } from "../platform/backgroundExecution";
import type { TransferActivity } from "../transfers/transferTypes";
import type { BackgroundContext } from "./backgroundContext";

interface ForegroundServiceContext extends BackgroundContext {
  transferActivity: ReadableStore<TransferActivity>;
}

type ServiceText = Pick<ForegroundServiceStatus, "title" | "body">;

/** Returns null if nothing needs the service. The text names no device or file, as the lock screen shows it. */
function describeActivity(context: ForegroundServiceContext): ServiceText | null {
  const { platform, sessions, transferActivity, calls, invitations } = context;
  const body = i18n.t("background.service.tapToOpen");
  const sessionCount = sessions.active.get().size;
  if (transferActivity.get().isBusy) return { title: i18n.t("background.service.transferring"), body };
  if (calls.current.get()) return { title: i18n.t("background.service.inCall"), body };
  if (sessionCount > 0)
    return { title: i18n.t("background.service.connected", { count: sessionCount }), body };
  // The approval may arrive after the user has left, when it is too late to start the service.
  if (sessions.attempts.get().some(({ state }) => ["dialing", "awaitingApproval"].includes(state.status))) {
    return { title: i18n.t("background.service.connecting"), body };
  }
  if (!invitations.isEnabled.get()) return null;
  const state = platform.lanMonitor.get().length > 0 ? "listening" : "noNetwork";
  return { title: i18n.t(`background.service.${state}`), body: i18n.t(`background.service.${state}Detail`) };
}

function describeProgress({
  transferActivity,
}: ForegroundServiceContext): Pick<ForegroundServiceStatus, "body" | "progressPercent"> | null {
  const { sendingCount, receivingCount, transferredBytes, totalBytes } = transferActivity.get();
  if (sendingCount + receivingCount === 0 || totalBytes === 0) return null;
  const percent = Math.floor((100 * transferredBytes) / totalBytes);
  const sizes = { done: formatBytes(transferredBytes), total: formatBytes(totalBytes) };
  return { body: i18n.t("background.service.progress", { percent, ...sizes }), progressPercent: percent };
}

function getServiceStatus(context: ForegroundServiceContext): ForegroundServiceStatus | null {
  const text = describeActivity(context);
  if (!text) return null;
  const call = context.calls.current.get();
  return {
    ...text,
    progressPercent: null,
    ...describeProgress(context),
    holdsLocks: context.transferActivity.get().isBusy || call !== null,
    usesMicrophone: call !== null && !(call.direction === "incoming" && call.state === "ringing"),
  };
}

function differsOnlyInProgress(first: ForegroundServiceStatus, second: ForegroundServiceStatus): boolean {
  return (
    first.progressPercent !== null &&
    second.progressPercent !== null &&
    first.usesMicrophone === second.usesMicrophone
  );
}

/** Android: runs `service` while invitations are on or a session exists, until the returned function is called. */
export function runForegroundService(
  context: ForegroundServiceContext,
  service: ForegroundService,
): Unsubscribe {
  const { platform, sessions, transferActivity, calls, invitations } = context;
  let appliedStatus: ForegroundServiceStatus | null = null;
  let throttleTimer: ReturnType<typeof setTimeout> | null = null;

  function applyStatus(status: ForegroundServiceStatus | null): void {
    appliedStatus = status;
    if (throttleTimer) clearTimeout(throttleTimer);
    throttleTimer = null;
    if (!status) return service.stop();
    service.update(status);
    if (status.progressPercent === null) return;
    // Android drops a notification's updates above five a second.
    throttleTimer = setTimeout(() => {
      throttleTimer = null;
      updateService();
    }, PROGRESS_NOTIFICATION_INTERVAL_MS);
  }

  function updateService(): void {
    const status = getServiceStatus(context);
    if (JSON.stringify(status) === JSON.stringify(appliedStatus)) return;
    if (throttleTimer && status && appliedStatus && differsOnlyInProgress(status, appliedStatus)) return;
    applyStatus(status);
  }

  const sources = [
    sessions.active,
    sessions.attempts,
    transferActivity,
    calls.current,
    invitations.isEnabled,
    platform.lanMonitor,
  ];
  const subscriptions = [
    ...sources.map((source) => source.subscribe(updateService)),
    // Repeats a start or a microphone request that the system refused in the background.
    platform.appState.subscribe((state) => state === "foreground" && applyStatus(getServiceStatus(context))),
  ];
  updateService();

  return () => {
    for (const unsubscribe of subscriptions) unsubscribe();
    applyStatus(null);
  };
}
