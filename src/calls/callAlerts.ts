import { getErrorCode } from "../common/logger";
import { i18n } from "../i18n/i18n";
import type { SystemCallEndCause } from "../platform/systemCalls";
import type { ServiceContext } from "../sessions/serviceContext";
import { isAwaitingAnswer, isMissedIncomingCall } from "./callStateMachine";
import type { Call, EndReason } from "./callTypes";

const END_CAUSES: Record<EndReason, SystemCallEndCause> = {
  hangUp: "local",
  peerHangUp: "remote",
  busy: "remote",
  unanswered: "unanswered",
  microphoneUnavailable: "failed",
  peerMicrophoneUnavailable: "failed",
  mediaFailed: "failed",
  sessionLost: "failed",
};

function usesEarpiece(call: Call): boolean {
  return call.endReason === null && !isAwaitingAnswer(call) && !call.isSpeakerOn && !call.isHeld;
}

/** Presents the current call outside the app's screens: the system's call, tones and the notification. */
export interface CallAlerts {
  startCall(call: Call): void;
  updateCall(call: Call, previousCall: Call): void;
  /** For an incoming call that the system's screen does not show. */
  ringInApp(call: Call): void;
  /** Notifies only in the background; in the foreground, the app's screens show it. */
  notifyMissedCall(call: Call): void;
  dispose(): void;
}

export function createCallAlerts({ platform, peers }: ServiceContext): CallAlerts {
  const { systemCalls, callTones, notifications, appState, logger } = platform;
  let ringingCallId: string | null = null;
  let callRingingInApp: Call | null = null;

  function getPeerName({ peerId }: Call): string {
    return peers.getPeer(peerId)?.displayName ?? "";
  }

  // The notification has its own ringtone, so only one of the two sounds at a time.
  function updateInAppRinging(): void {
    if (!callRingingInApp) return;
    const key = { kind: "call", peerId: callRingingInApp.peerId } as const;
    if (appState.get() === "foreground") {
      notifications.dismiss(key);
      callTones.setTone("ringtone");
    } else {
      callTones.setTone(null);
      notifications.show({ ...key, title: getPeerName(callRingingInApp), body: i18n.t("calls.incoming") });
    }
  }

  function ringInApp(call: Call): void {
    if (call.id !== ringingCallId || !isAwaitingAnswer(call)) return;
    callRingingInApp = call;
    updateInAppRinging();
  }

  async function startSystemCall(call: Call): Promise<void> {
    const isShown = await systemCalls
      .startCall({ callId: call.id, direction: call.direction, peerName: getPeerName(call) })
      .catch((error: unknown) => {
        logger.warn(`Reporting call ${call.id} to the system failed: ${getErrorCode(error)}`);
        return false;
      });
    if (call.id !== ringingCallId) return;
    if (call.direction === "outgoing") callTones.setTone("ringback");
    else if (!isShown) ringInApp(call);
  }

  function notifyMissedCall(call: Call): void {
    if (appState.get() === "foreground") return;
    const body = i18n.t("calls.missed");
    notifications.show({ kind: "missedCall", peerId: call.peerId, title: getPeerName(call), body });
  }

  function stopRinging({ peerId }: Call): void {
    ringingCallId = null;
    callRingingInApp = null;
    callTones.setTone(null);
    notifications.dismiss({ kind: "call", peerId });
  }

  return {
    ringInApp,
    notifyMissedCall,
    dispose: appState.subscribe(updateInAppRinging),
    startCall(call) {
      ringingCallId = call.id;
      notifications.dismiss({ kind: "missedCall", peerId: call.peerId });
      systemCalls.setProximitySensorEnabled(usesEarpiece(call));
      void startSystemCall(call);
    },
    updateCall(call, previousCall) {
      systemCalls.setProximitySensorEnabled(usesEarpiece(call));
      if (call.state === previousCall.state) return;
      if (previousCall.state === "ringing") stopRinging(call);
      if (call.state === "connecting") systemCalls.reportAnswered(call.id);
      if (call.state === "active") systemCalls.reportConnected(call.id);
      if (isMissedIncomingCall(call)) notifyMissedCall(call);
      if (call.endReason === null) return;
      systemCalls.endCall(call.id, END_CAUSES[call.endReason]);
      callTones.release();
    },
  };
}
