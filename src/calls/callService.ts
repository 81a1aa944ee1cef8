import * as z from "zod";

import { createId } from "../common/createId";
import { getErrorCode } from "../common/logger";
import { createStore } from "../common/store";
import type { SystemCallAvailability, SystemCallEvent } from "../platform/systemCalls";
import { callSignalFrame, type CallSignal } from "../protocol/callFrames";
import type { ServiceContext } from "../sessions/serviceContext";
import type { Session } from "../sessions/sessionTypes";
import { createCallAlerts } from "./callAlerts";
import { createCallHistory } from "./callHistory";
import { applyCallEvent, createCall, isAwaitingAnswer } from "./callStateMachine";
import type { Call, CallPrompt, CallService } from "./callTypes";
import { OngoingCall } from "./ongoingCall";
import { createSignalIdRegistry } from "./signalIdRegistry";

export function createCallService(context: ServiceContext): CallService {
  const { platform, sessions, preferences } = context;
  const { systemCalls, permissions, appState, logger } = platform;
  const history = createCallHistory(context);
  const alerts = createCallAlerts(context);
  const signalIds = createSignalIdRegistry();
  const hasExplainedAccount = preferences.define("hasExplainedCallingAccount", z.boolean(), false);

  const current = createStore<Call | null>(null);
  const lastCall = createStore<Call | null>(null);
  const isPeerSpeaking = createStore(false);
  const prompt = createStore<CallPrompt | null>(null);
  const systemAvailability = createStore<SystemCallAvailability>("unavailable");
  let ongoingCall: OngoingCall | null = null;
  let isDisposed = false;

  function logFailure(error: unknown): void {
    logger.warn(`Call operation failed: ${getErrorCode(error)}`);
  }

  async function refreshAvailability(): Promise<void> {
    await systemCalls.getAvailability().then(systemAvailability.set, logFailure);
  }

  function startCall(session: Session, direction: Call["direction"], signalId: string): void {
    ongoingCall = new OngoingCall({
      platform,
      session,
      direction,
      signalId,
      onChange: publishChange,
      onSpeakingChange: isPeerSpeaking.set,
    });
    const { call } = ongoingCall;
    history.trackOngoingCall(call);
    alerts.startCall(call);
    prompt.set(null);
    lastCall.set(null);
    current.set(call);
  }

  function publishChange(call: Call, previousCall: Call): void {
    const isFinished = call.endReason !== null;
    if (isFinished) {
      ongoingCall = null;
      history.addCall(call);
      lastCall.set(call);
    } else if (call.state !== previousCall.state) {
      history.trackOngoingCall(call);
    }
    alerts.updateCall(call, previousCall);
    current.set(isFinished ? null : call);
  }

  function refuseAsBusy(session: Session, signalId: string): void {
    session.send(callSignalFrame, signalId, { kind: "end", reason: "busy" });
    const now = Date.now();
    const call = createCall({
      id: createId(),
      peerId: session.peerId,
      direction: "incoming",
      startedAt: now,
    });
    history.addCall(applyCallEvent(call, { type: "end", reason: "busy" }, now));
    alerts.notifyMissedCall(call);
  }

  function receiveInvite(session: Session, signalId: string): void {
    if (!signalIds.register(session, signalId)) return;
    if (!ongoingCall) return startCall(session, "incoming", signalId);
    const { state, direction } = ongoingCall.call;
    const isGlare = ongoingCall.session === session && state === "ringing" && direction === "outgoing";
    if (isGlare) ongoingCall.resolveGlare(signalId);
    else refuseAsBusy(session, signalId);
  }

  function receiveSignal(session: Session, signalId: string, signal: CallSignal): void {
    if (signal.kind === "invite") return receiveInvite(session, signalId);
    if (ongoingCall?.session === session && ongoingCall.signalId === signalId) {
      ongoingCall.receiveSignal(signal);
    }
  }

  function receiveSystemEvent(event: SystemCallEvent): void {
    if (ongoingCall?.call.id !== event.callId) return;
    switch (event.type) {
      case "answer":
        return void answerCall().catch(logFailure);
      case "end":
        return ongoingCall.end("hangUp");
      case "mute":
        return ongoingCall.dispatch({ type: "control", control: "isMuted", value: event.isMuted });
      case "speaker":
        return ongoingCall.dispatch({ type: "control", control: "isSpeakerOn", value: event.isSpeakerOn });
      case "hold":
        return ongoingCall.dispatch({ type: "control", control: "isHeld", value: event.isHeld });
      case "displayFailed":
        return alerts.ringInApp(ongoingCall.call);
    }
  }

  async function requestMicrophone(): Promise<boolean> {
    // Android delivers a request's result only to a visible Activity, and a call can be answered while locked.
    if ((await permissions.getStatus("microphone")) === "granted") return true;
    const isGranted = (await permissions.request("microphone")) === "granted";
    if (!isGranted) prompt.set({ kind: "microphone" });
    return isGranted;
  }

  async function placeCall(peerId: string): Promise<void> {
    if (ongoingCall || !(await requestMicrophone())) return;
    await refreshAvailability();
    if (systemAvailability.get() === "needsAccount" && !hasExplainedAccount.get()) {
      prompt.set({ kind: "callingAccount", peerId });
      return hasExplainedAccount.set(true).catch(logFailure);
    }
    // A call may have arrived, or the session closed, while a system prompt was open.
    const session = sessions.getSession(peerId);
    if (!session || ongoingCall || isDisposed) return;
    const signalId = createId();
    signalIds.register(session, signalId);
    startCall(session, "outgoing", signalId);
  }

  async function answerCall(): Promise<void> {
    const ringingCall = ongoingCall;
    if (!ringingCall || !isAwaitingAnswer(ringingCall.call)) return;
    if (await requestMicrophone()) ringingCall.accept();
    else ringingCall.end("microphoneUnavailable");
  }

  const subscriptions = [
    sessions.subscribeToFrames(callSignalFrame, receiveSignal),
    sessions.onSessionClosed(({ session }) => {
      if (ongoingCall?.session === session) ongoingCall.dispatch({ type: "end", reason: "sessionLost" });
    }),
    systemCalls.onEvent(receiveSystemEvent),
    // The calling account is enabled in the system's settings, outside the app.
    appState.subscribe((state) => {
      if (state === "foreground") void refreshAvailability();
    }),
  ];
  void refreshAvailability();

  return {
    current,
    lastCall,
    isPeerSpeaking,
    prompt,
    systemAvailability,
    getRecentCalls: history.getRecentCalls,
    placeCall,
    answerCall,
    hangUp: () => ongoingCall?.end("hangUp"),
    setMuted(isMuted) {
      if (!ongoingCall) return;
      systemCalls.setMuted(ongoingCall.call.id, isMuted);
      ongoingCall.dispatch({ type: "control", control: "isMuted", value: isMuted });
    },
    setSpeakerOn(isSpeakerOn) {
      if (!ongoingCall) return;
      systemCalls.setSpeakerOn(ongoingCall.call.id, isSpeakerOn);
      ongoingCall.dispatch({ type: "control", control: "isSpeakerOn", value: isSpeakerOn });
    },
    // The system may refuse, so the call stays on hold until it reports the change.
    resumeCall() {
      if (ongoingCall) systemCalls.resume(ongoingCall.call.id);
    },
    async requestCallingAccount() {
      await systemCalls.requestAccount();
      await refreshAvailability();
    },
    dismissPrompt: () => prompt.set(null),
    dismissLastCall: () => lastCall.set(null),
    dispose() {
      isDisposed = true;
      for (const unsubscribe of subscriptions) unsubscribe();
      ongoingCall?.end("hangUp");
      alerts.dispose();
    },
  };
}
