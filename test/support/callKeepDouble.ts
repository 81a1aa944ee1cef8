import { jest } from "@jest/globals";
import type * as ReactNative from "react-native";

import type * as NativeSystemCalls from "../../src/native/calls/nativeSystemCalls";

const VOID_METHODS = [
  "addListener",
  "removeListeners",
  "_startCallActionEventListenerAdded",
  "setup",
  "registerPhoneAccount",
  "registerEvents",
  "setAvailable",
  "canMakeMultipleCalls",
  "openPhoneAccounts",
  "backToForeground",
  "displayIncomingCall",
  "startCall",
  "answerIncomingCall",
  "setCurrentCallActive",
  "reportConnectingOutgoingCallWithUUID",
  "reportConnectedOutgoingCallWithUUID",
  "setMutedCall",
  "setOnHold",
  "endCall",
  "reportEndCallWithUUID",
] as const;

/** Loads the adapter with the real react-native-callkeep JavaScript, over a double of its native module. */
export function loadSystemCalls(os: "ios" | "android") {
  // The library reads Platform.OS and NativeModules at import.
  jest.resetModules();
  const reactNative = jest.requireActual<typeof ReactNative>("react-native");
  jest.replaceProperty(reactNative.Platform, "OS", os);

  const voidMethods = Object.fromEntries(VOID_METHODS.map((name) => [name, jest.fn()]));
  const nativeModule = {
    ...(voidMethods as Record<(typeof VOID_METHODS)[number], jest.Mock>),
    isConnectionServiceAvailable: jest.fn(async () => true),
    hasPhoneAccount: jest.fn(async () => true),
    checkPhoneAccountPermission: jest.fn(async () => true),
    setAudioRoute: jest.fn(async (_callId: string, _route: string) => true),
  };
  reactNative.NativeModules.RNCallKeep = nativeModule;

  const audioSession = { audioSessionDidActivate: jest.fn(), audioSessionDidDeactivate: jest.fn() };
  const setAudioModeAsync = jest.fn(async (_mode: object) => {});
  jest.doMock("react-native-webrtc", () => ({ RTCAudioSession: audioSession }));
  const proximitySensor = { setEnabled: jest.fn(async (_isEnabled: boolean) => {}) };
  jest.doMock("../../modules/proximity-sensor", () => ({ ProximitySensor: proximitySensor }));
  jest.doMock("expo-audio", () => ({ setAudioModeAsync }));

  const { createNativeSystemCalls } = jest.requireActual<typeof NativeSystemCalls>(
    "../../src/native/calls/nativeSystemCalls",
  );
  const systemCalls = createNativeSystemCalls({ warn: jest.fn() });
  const events: unknown[] = [];
  systemCalls.onEvent((event) => events.push(event));

  const emitNativeEvent = (name: string, payload?: object) =>
    reactNative.DeviceEventEmitter.emit(`RNCallKeep${name}`, payload);
  return {
    systemCalls,
    events,
    nativeModule,
    audioSession,
    proximitySensor,
    setAudioModeAsync,
    emitNativeEvent,
    reactNative,
  };
}
