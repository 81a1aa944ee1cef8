import { Linking, PermissionsAndroid, Platform } from "react-native";
import RNCallKeep, { AudioSessionMode } from "react-native-callkeep";

import { i18n } from "../../i18n/i18n";
import type { SystemCallAvailability } from "../../platform/systemCalls";

const FIRST_API_LEVEL_WITH_PHONE_NUMBERS = 30;

function getOptions(): Parameters<typeof RNCallKeep.setup>[0] {
  const ios = {
    appName: "Lanyard",
    handleType: "generic",
    supportsVideo: false,
    includesCallsInRecents: false,
    maximumCallGroups: "1",
    maximumCallsPerCallGroup: "1",
    audioSession: { mode: AudioSessionMode.voiceChat },
  };
  const android = {
    alertTitle: i18n.t("calls.account.enableTitle"),
    alertDescription: i18n.t("calls.account.enableMessage"),
    okButton: i18n.t("calls.account.enableConfirm"),
    cancelButton: i18n.t("common.cancel"),
    additionalPermissions: [],
    foregroundService: {
      channelId: "ongoingCall",
      channelName: i18n.t("calls.account.channelName"),
      notificationTitle: i18n.t("calls.account.notificationTitle"),
      notificationIcon: "ic_launcher",
    },
  };
  return { ios, android };
}

/** Registers the app with CallKit or Telecom, without any prompt. Resolves to false where neither exists. */
export async function registerCallProvider(): Promise<boolean> {
  if (!(await RNCallKeep.isConnectionServiceAvailable())) return false;
  if (Platform.OS === "ios") {
    await RNCallKeep.setup(getOptions());
    return true;
  }
  // On Android, `setup` would also request the phone permissions.
  RNCallKeep.registerPhoneAccount(getOptions());
  RNCallKeep.registerAndroidEvents();
  RNCallKeep.setAvailable(true);
  RNCallKeep.canMakeMultipleCalls(false);
  return true;
}

/** Valid after `registerCallProvider`. CallKit needs no account. */
export async function getAccountAvailability(): Promise<SystemCallAvailability> {
  return (await RNCallKeep.hasPhoneAccount()) ? "available" : "needsAccount";
}

export async function requestCallingAccount(): Promise<void> {
  const { CALL_PHONE, READ_PHONE_NUMBERS, READ_PHONE_STATE, RECORD_AUDIO } = PermissionsAndroid.PERMISSIONS;
  const readPermission =
    Number(Platform.Version) >= FIRST_API_LEVEL_WITH_PHONE_NUMBERS ? READ_PHONE_NUMBERS : READ_PHONE_STATE;
  const results = Object.values(
    await PermissionsAndroid.requestMultiple([CALL_PHONE, readPermission, RECORD_AUDIO]),
  );
  if (results.includes("never_ask_again")) return Linking.openSettings();
  if (results.includes("denied")) return;
  await RNCallKeep.setup(getOptions()).catch((error: unknown) => {
    // The alert's Cancel button rejects without an Error.
    if (error instanceof Error) throw error;
  });
}
