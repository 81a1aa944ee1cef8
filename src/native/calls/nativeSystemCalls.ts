import { setAudioModeAsync } from "expo-audio";
import { Platform } from "react-native";
import RNCallKeep, { CONSTANTS } from "react-native-callkeep";
import { RTCAudioSession } from "react-native-webrtc";

import { ProximitySensor } from "../../../modules/proximity-sensor";
import { createEmitter } from "../../common/emitter";
import { getErrorCode, type Logger } from "../../common/logger";
import type {
  SystemCallAvailability,
  SystemCallDetails,
  SystemCallEndCause,
  SystemCallEvent,
  SystemCalls,
} from "../../platform/systemCalls";
import { getAccountAvailability, registerCallProvider, requestCallingAccount } from "./callKeepAccount";

/** Android dials the handle as a tel: URI, so a peer's name, which could be an emergency number, is never used. */
const CALL_HANDLE = "Lanyard";

const INCOMING_CALL_OPTIONS = {
  ios: { supportsHolding: true, supportsDTMF: false, supportsGrouping: false, supportsUngrouping: false },
};

interface TrackedCall extends SystemCallDetails {
  /** True while CallKit or Telecom has the call. */
  isInSystem: boolean;
  isAnswered: boolean;
  isConnected: boolean;
  hasAudioMode: boolean;
  /** Android has one mute state for all calls, so this call resets it only if it has set it. */
  hasMutedDevice: boolean;
}

function endSystemCall(callId: string, cause: SystemCallEndCause): void {
  const { FAILED, REMOTE_ENDED, UNANSWERED } = CONSTANTS.END_CALL_REASONS;
  if (Platform.OS === "android") {
    // Every other reason plays a tone or writes the handle to the system's call log.
    RNCallKeep.reportEndCallWithUUID(callId, REMOTE_ENDED);
  } else if (cause === "local") {
    RNCallKeep.endCall(callId);
  } else {
    RNCallKeep.reportEndCallWithUUID(
      callId,
      { remote: REMOTE_ENDED, unanswered: UNANSWERED, failed: FAILED }[cause],
    );
  }
}

export function createNativeSystemCalls(logger: Logger): SystemCalls {
  const events = createEmitter<SystemCallEvent>();
  let registration: Promise<boolean> | undefined;
  let currentCall: TrackedCall | null = null;

  function logAudioFailure(error: unknown): void {
    logger.warn(`Changing the call's audio route failed: ${getErrorCode(error)}`);
  }

  function findCall(callId: string | undefined): TrackedCall | null {
    return currentCall?.callId === callId ? currentCall : null;
  }

  async function getAvailability(): Promise<SystemCallAvailability> {
    registration ??= registerCallProvider();
    return (await registration) ? getAccountAvailability() : "unavailable";
  }

  /** Selects the earpiece, and lets ringback continue behind the system's screen. */
  async function enterCallAudioMode(call: TrackedCall): Promise<void> {
    call.hasAudioMode = true;
    await setAudioModeAsync({
      allowsRecording: true,
      playsInSilentMode: true,
      shouldPlayInBackground: true,
      shouldRouteThroughEarpiece: true,
      // Telecom holds Android's audio focus during a call, and a player that requests it stays silent.
      interruptionMode: Platform.OS === "android" ? "mixWithOthers" : "doNotMix",
    }).catch(logAudioFailure);
  }

  function reportEnded(callId: string): void {
    const call = findCall(callId);
    if (!call) return;
    call.isInSystem = false;
    events.emit({ type: "end", callId });
  }

  function reportDisplayFailure(callId: string): void {
    const call = findCall(callId);
    if (!call) return;
    call.isInSystem = false;
    events.emit({ type: "displayFailed", callId });
  }

  function activateOutgoingCall({ callId }: TrackedCall): void {
    RNCallKeep.reportConnectedOutgoingCallWithUUID(callId);
    RNCallKeep.setCurrentCallActive(callId);
  }

  RNCallKeep.addEventListener("answerCall", ({ callUUID }) => {
    const call = findCall(callUUID);
    if (!call || call.isAnswered) return;
    call.isAnswered = true;
    // Android grants the microphone service type only to a visible app.
    RNCallKeep.backToForeground();
    events.emit({ type: "answer", callId: callUUID });
  });
  RNCallKeep.addEventListener("endCall", ({ callUUID }) => reportEnded(callUUID));
  RNCallKeep.addEventListener("didResetProvider", () => currentCall && reportEnded(currentCall.callId));
  RNCallKeep.addEventListener("didPerformSetMutedCallAction", ({ callUUID, muted }) =>
    events.emit({ type: "mute", callId: callUUID, isMuted: muted }),
  );
  RNCallKeep.addEventListener("didToggleHoldCallAction", ({ callUUID, hold }) => {
    const call = findCall(callUUID);
    // The mute state now belongs to the call that has taken over.
    if (call && hold) call.hasMutedDevice = false;
    events.emit({ type: "hold", callId: callUUID, isHeld: hold });
  });
  // iOS sends no callUUID and spells the route "Speaker"; Android spells it "SPEAKER".
  RNCallKeep.addEventListener("didChangeAudioRoute", ({ output, callUUID = currentCall?.callId }) => {
    const isSpeakerOn = output.toLowerCase() === "speaker";
    if (callUUID) events.emit({ type: "speaker", callId: callUUID, isSpeakerOn });
  });
  RNCallKeep.addEventListener("didDisplayIncomingCall", ({ callUUID, error }) => {
    if (error) reportDisplayFailure(callUUID);
    else if (!findCall(callUUID)) endSystemCall(callUUID, "remote");
  });
  // The call may have ended or connected while the system was starting it.
  RNCallKeep.addEventListener("didReceiveStartCallAction", ({ callUUID }) => {
    const call = findCall(callUUID);
    if (call?.isConnected) activateOutgoingCall(call);
    else if (callUUID && !call) endSystemCall(callUUID, "local");
  });
  RNCallKeep.addEventListener("didActivateAudioSession", RTCAudioSession.audioSessionDidActivate);
  RNCallKeep.addEventListener("didDeactivateAudioSession", RTCAudioSession.audioSessionDidDeactivate);
  // iOS logs an error for a listener of an event that it does not declare.
  if (Platform.OS === "android") {
    RNCallKeep.addEventListener("createIncomingConnectionFailed", ({ callUUID }) =>
      reportDisplayFailure(callUUID),
    );
  }

  return {
    getAvailability,
    requestAccount: requestCallingAccount,
    onEvent: events.subscribe,
    async startCall(details) {
      const { callId, direction, peerName } = details;
      const call: TrackedCall = {
        ...details,
        isInSystem: false,
        isAnswered: false,
        isConnected: false,
        hasAudioMode: false,
        hasMutedDevice: false,
      };
      currentCall = call;
      if (direction === "outgoing") await enterCallAudioMode(call);
      if ((await getAvailability()) !== "available" || currentCall !== call) return false;
      // An incoming call that the user has already answered in the app must not start ringing.
      if (call.isAnswered) return false;
      call.isInSystem = true;
      if (direction === "outgoing") RNCallKeep.startCall(callId, CALL_HANDLE, peerName, "generic", false);
      else
        RNCallKeep.displayIncomingCall(
          callId,
          CALL_HANDLE,
          peerName,
          "generic",
          false,
          INCOMING_CALL_OPTIONS,
        );
      return true;
    },
    reportAnswered(callId) {
      const call = findCall(callId);
      if (!call) return;
      if (call.direction === "outgoing") {
        if (call.isInSystem) RNCallKeep.reportConnectingOutgoingCallWithUUID(callId);
        return;
      }
      const wasAnsweredInSystem = call.isAnswered;
      call.isAnswered = true;
      if (!call.isInSystem) return void enterCallAudioMode(call);
      if (!wasAnsweredInSystem) RNCallKeep.answerIncomingCall(callId);
      // Android rings until the connection is active.
      RNCallKeep.setCurrentCallActive(callId);
    },
    reportConnected(callId) {
      const call = findCall(callId);
      if (call?.direction !== "outgoing") return;
      call.isConnected = true;
      if (call.isInSystem) activateOutgoingCall(call);
    },
    setMuted(callId, isMuted) {
      const call = findCall(callId);
      if (!call?.isInSystem) return;
      call.hasMutedDevice = isMuted && Platform.OS === "android";
      RNCallKeep.setMutedCall(callId, isMuted);
    },
    setSpeakerOn(callId, isSpeakerOn) {
      RNCallKeep.setAudioRoute(callId, isSpeakerOn ? "Speaker" : "Phone").catch(logAudioFailure);
    },
    setProximitySensorEnabled(isEnabled) {
      ProximitySensor.setEnabled(isEnabled).catch((error: unknown) =>
        logger.warn(`Setting the proximity sensor to ${isEnabled} failed: ${getErrorCode(error)}`),
      );
    },
    resume: (callId) => RNCallKeep.setOnHold(callId, false),
    endCall(callId, cause) {
      const call = findCall(callId);
      if (!call) return;
      currentCall = null;
      if (call.hasMutedDevice) RNCallKeep.setMutedCall(callId, false);
      if (call.isInSystem) endSystemCall(callId, cause);
      if (call.hasAudioMode) setAudioModeAsync({ playsInSilentMode: true }).catch(logAudioFailure);
    },
  };
}
