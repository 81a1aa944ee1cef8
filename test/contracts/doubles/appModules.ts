// Import this file before any adapter. It adds the native modules that only the whole app needs.
import "./nativeModules";
import "react-native-gesture-handler/jestSetup";

import { getRandomValues } from "node:crypto";
import path from "node:path";

import { afterAll, jest } from "@jest/globals";
import requireContext from "expo-router/build/testing-library/require-context-ponyfill";
import { NativeModules } from "react-native";

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
// Metro bundles this source. The CommonJS build's worklets capture the whole react-native module.
jest.mock("@gorhom/bottom-sheet", () => jest.requireActual("@gorhom/bottom-sheet/src"));
jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
jest.mock("react-native-worklets", () => ({
  ...jest.requireActual("react-native-worklets/src/mock"),
  getUIRuntimeHolder: () => ({}),
}));

/** Returns a native module whose other methods succeed without an effect. */
function createInertModule(members: object = {}) {
  const defaults = { then: undefined, getConstants: () => ({}), addListener: () => ({ remove() {} }) };
  return new Proxy(
    { ...defaults, ...members },
    { get: (target, name) => (name in target ? target[name] : async () => {}) },
  );
}

const getPermission = async () => ({ granted: true, canAskAgain: true });

export const lanInterfacesModule = createInertModule({ listInterfaces: jest.fn() });

const EXPO_MODULES = {
  BackgroundExecution: createInertModule(),
  ExpoAudio: createInertModule({
    AudioPlayer: class {},
    AudioRecorder: class {},
    AudioPlaylist: class {},
    getRecordingPermissionsAsync: getPermission,
  }),
  ExpoMediaLibraryNext: createInertModule({ Album: class {}, Asset: class {}, Query: class {} }),
  ExpoNotificationPermissionsModule: { getPermissionsAsync: getPermission },
  ExponentImagePicker: { getCameraPermissionsAsync: getPermission },
  ExpoNotificationChannelGroupManager: createInertModule(),
  ExpoNotificationChannelManager: createInertModule(),
  ExpoNotificationsEmitter: createInertModule({ getLastNotificationResponse: () => null }),
  ExpoSharing: createInertModule({ getSharedPayloads: () => [] }),
  ExpoGo: null,
  ExpoVideo: createInertModule({ VideoPlayer: class {} }),
  ExpoCrypto: { getRandomValues },
  LanInterfaces: lanInterfacesModule,
  ProximitySensor: createInertModule(),
};

const expoModulesCore = jest.requireMock("expo-modules-core");
const { requireNativeModule } = expoModulesCore;
expoModulesCore.requireNativeModule = (name) =>
  name in EXPO_MODULES ? EXPO_MODULES[name] : requireNativeModule(name);
Object.assign(NativeModules, {
  RNCallKeep: createInertModule(),
  WebRTCModule: createInertModule(),
  RNZeroconf: createInertModule({ checkLocalNetworkAccess: async () => "granted" }),
});

// Metro provides require.context, and jest does not. The prototype outlives the test file.
const requirePrototype = Object.getPrototypeOf(require);
requirePrototype.context = (_directory, isRecursive, pattern) =>
  requireContext(path.resolve("app"), isRecursive, pattern);
afterAll(() => void delete requirePrototype.context);
