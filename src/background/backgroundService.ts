import type { Unsubscribe } from "../common/emitter";
import { createStore, type ReadableStore } from "../common/store";
import type { CloseReason } from "../sessions/sessionTypes";
import { notifyOfActivity } from "./activityNotifications";
import type { BackgroundContext } from "./backgroundContext";
import { runForegroundService } from "./foregroundService";
import { closeBeforeSuspension } from "./suspension";

const INTERRUPTION_REASONS: readonly CloseReason[] = ["suspended", "connectionLost", "networkLost"];

export interface BackgroundService {
  /** The peers whose sessions ended in the background without either user asking for it. */
  readonly interruptedPeerIds: ReadableStore<readonly string[]>;
  /** Dials each peer and resumes its interrupted transfers. A peer stays listed until it is connected. */
  reconnectAndResume(peerIds: readonly string[]): Promise<void>;
  dismissInterruptions(): void;
  /** Call it after `sessions.start`. */
  start(): void;
  /** Call it before `sessions.stop`. */
  dispose(): void;
}

export function createBackgroundService(context: BackgroundContext): BackgroundService {
  const { platform, sessions, transfers } = context;
  const { appState, backgroundExecution, keepAwake } = platform;
  const interruptedPeerIds = createStore<readonly string[]>([]);
  // `transfers.activity.get` can return a value that is never published, after which no lock would be released.
  const transferActivity = createStore(transfers.activity.get());
  let stopBackgroundExecution: Unsubscribe | null = null;
  let isScreenKeptAwake = false;
  let isDisposed = false;

  function setScreenKeptAwake(isKeptAwake: boolean): void {
    if (isKeptAwake !== isScreenKeptAwake) keepAwake.setEnabled(isKeptAwake);
    isScreenKeptAwake = isKeptAwake;
  }

  // Android sets the flag on the current Activity, which may be replaced in the background.
  const updateKeepAwake = (): void =>
    setScreenKeptAwake(transferActivity.get().isBusy && appState.get() === "foreground");

  async function reconnectPeer(peerId: string): Promise<void> {
    const result = await sessions.connect({ kind: "peer", peerId });
    if (result.status === "connected") await transfers.retryInterrupted(peerId);
  }

  const subscriptions = [
    notifyOfActivity(context),
    transfers.activity.subscribe(transferActivity.set),
    transferActivity.subscribe(updateKeepAwake),
    appState.subscribe(updateKeepAwake),
    sessions.onSessionClosed(({ session, reason }) => {
      if (appState.get() === "background" && INTERRUPTION_REASONS.includes(reason))
        interruptedPeerIds.set([...interruptedPeerIds.get(), session.peerId]);
    }),
    sessions.onSessionOpened((session) =>
      interruptedPeerIds.set(interruptedPeerIds.get().filter((peerId) => peerId !== session.peerId)),
    ),
  ];

  return {
    interruptedPeerIds,
    async reconnectAndResume(peerIds) {
      await Promise.all(peerIds.map(reconnectPeer));
    },
    dismissInterruptions: () => interruptedPeerIds.set([]),
    start() {
      if (isDisposed) return;
      stopBackgroundExecution ??=
        backgroundExecution.kind === "foregroundService"
          ? runForegroundService({ ...context, transferActivity }, backgroundExecution)
          : closeBeforeSuspension(context, backgroundExecution);
    },
    dispose() {
      isDisposed = true;
      for (const unsubscribe of subscriptions) unsubscribe();
      stopBackgroundExecution?.();
      setScreenKeptAwake(false);
    },
  };
}
