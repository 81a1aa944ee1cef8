import type { Unsubscribe } from "../common/emitter";
import { SUSPEND_DELAY_MS } from "../common/limits";
import type { BackgroundTask } from "../platform/backgroundExecution";
import type { BackgroundContext } from "./backgroundContext";

/**
 * iOS: closes the sessions and the listener just before the system suspends the app, and listens again on
 * return, until the returned function is called. Discovery follows the listener.
 */
export function closeBeforeSuspension(
  { platform: { appState }, sessions, calls }: BackgroundContext,
  task: BackgroundTask,
): Unsubscribe {
  let isSuspended = false;
  let hasCall = calls.current.get() !== null;
  let endTask: Unsubscribe | null = null;
  let suspendTimer: ReturnType<typeof setTimeout> | undefined;

  function stopCountdown(): void {
    clearTimeout(suspendTimer);
    endTask?.();
    endTask = null;
  }

  function startCountdown(): void {
    stopCountdown();
    endTask = task.begin(() => void suspendSessions());
    suspendTimer = setTimeout(() => void suspendSessions(), SUSPEND_DELAY_MS);
  }

  async function suspendSessions(): Promise<void> {
    // A call's audio keeps the app running. The countdown restarts when the call ends.
    if (hasCall) return stopCountdown();
    isSuspended = true;
    await sessions.stop("suspended");
    if (isSuspended) stopCountdown();
  }

  function handleAppState(state: "foreground" | "background"): void {
    if (state === "background") return startCountdown();
    stopCountdown();
    if (isSuspended) void sessions.start();
    isSuspended = false;
  }

  const subscriptions = [
    appState.subscribe(handleAppState),
    calls.current.subscribe((call) => {
      hasCall = call !== null;
      if (!hasCall && appState.get() === "background") startCountdown();
    }),
  ];
  handleAppState(appState.get());

  return () => {
    for (const unsubscribe of subscriptions) unsubscribe();
    stopCountdown();
  };
}
