import { AndroidConfig, withAndroidManifest, withInfoPlist, type ConfigPlugin } from "expo/config-plugins";

const CONNECTION_SERVICE = "io.wazo.callkeep.VoiceConnectionService";
const MEDIA_PROJECTION_SERVICE = "com.oney.WebRTCModule.MediaProjectionService";

// react-native-callkeep's manifest adds READ_PHONE_STATE, for API 29 and older only.
const PERMISSIONS = [
  "CALL_PHONE",
  "FOREGROUND_SERVICE",
  "FOREGROUND_SERVICE_MICROPHONE",
  "FOREGROUND_SERVICE_PHONE_CALL",
  "MANAGE_OWN_CALLS",
  "MODIFY_AUDIO_SETTINGS",
  "READ_PHONE_NUMBERS",
  "RECORD_AUDIO",
  "VIBRATE",
  "WAKE_LOCK",
].map((name) => `android.permission.${name}`);

const SERVICES = [
  {
    $: {
      "android:name": CONNECTION_SERVICE,
      "android:exported": "true",
      "android:permission": "android.permission.BIND_TELECOM_CONNECTION_SERVICE",
      "android:foregroundServiceType": "phoneCall|microphone",
    },
    "intent-filter": [{ action: [{ $: { "android:name": "android.telecom.ConnectionService" } }] }],
  },
  // Calls are audio only, so react-native-webrtc's screen sharing service is removed.
  { $: { "android:name": MEDIA_PROJECTION_SERVICE, "tools:node": "remove" } },
] satisfies AndroidConfig.Manifest.ManifestApplication["service"];

// CALL_PHONE implies a required telephony feature, which would exclude Wi-Fi tablets.
const OPTIONAL_TELEPHONY = {
  $: { "android:name": "android.hardware.telephony", "android:required": "false" },
} as const;

/** Replaces entries of the same name, so that a second prebuild adds no duplicate. */
function mergeByName<Entry extends { $: { "android:name"?: string } }>(
  entries: Entry[] = [],
  additions: Entry[],
): Entry[] {
  const names = additions.map((entry) => entry.$["android:name"]);
  return [...entries.filter((entry) => !names.includes(entry.$["android:name"])), ...additions];
}

const withCallManifest: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const { manifest } = AndroidConfig.Manifest.ensureToolsAvailable(manifestConfig.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    application.service = mergeByName(application.service, SERVICES);
    manifest["uses-feature"] = mergeByName(manifest["uses-feature"], [OPTIONAL_TELEPHONY]);
    return manifestConfig;
  });

const withCallBackgroundModes: ConfigPlugin = (config) =>
  withInfoPlist(config, (plistConfig) => {
    const modes = plistConfig.modResults.UIBackgroundModes ?? [];
    plistConfig.modResults.UIBackgroundModes = [...new Set([...modes, "audio", "voip"])];
    return plistConfig;
  });

/** Configures react-native-callkeep and audio-only react-native-webrtc. */
const withCalls: ConfigPlugin = (config) =>
  withCallBackgroundModes(withCallManifest(AndroidConfig.Permissions.withPermissions(config, PERMISSIONS)));

export default withCalls;
