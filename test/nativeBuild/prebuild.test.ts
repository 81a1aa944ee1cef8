import { cpSync, existsSync, readFileSync, symlinkSync } from "node:fs";
import path from "node:path";

import plist from "@expo/plist";
import { AndroidConfig } from "expo/config-plugins";
import { beforeAll, describe, expect, it } from "vitest";

import { createOutputDirectory, PROJECT_DIRECTORY, runTool } from "./project";

const directory = createOutputDirectory();

const readOutput = (filePath: string) => readFileSync(path.join(directory, filePath), "utf8");
const readPlist = (filePath: string) => plist.parse(readOutput(`ios/${filePath}`));
const readInfoPlist = () => readPlist("Lanyard/Info.plist");

function readManifest(moduleDirectory: string) {
  const manifestPath = path.join(directory, moduleDirectory, "src/main/AndroidManifest.xml");
  return AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath).then(({ manifest }) => manifest);
}

function findByName(elements, name: string) {
  return elements.find((element) => element.$["android:name"] === name);
}

function listPermissions(manifest, nodeOperation?: "remove") {
  return manifest["uses-permission"]
    .filter(({ $ }) => $["tools:node"] === nodeOperation)
    .map(({ $ }) => $["android:name"].replace("android.permission.", ""));
}

beforeAll(async () => {
  for (const name of ["app.json", "package.json", "assets", "modules", "plugins"]) {
    cpSync(path.join(PROJECT_DIRECTORY, name), path.join(directory, name), { recursive: true });
  }
  symlinkSync(path.join(PROJECT_DIRECTORY, "node_modules"), path.join(directory, "node_modules"), "junction");
  await runTool("expo", ["prebuild", "--no-install"], directory);
});

describe("the Android project", () => {
  let manifest;
  let application;

  beforeAll(async () => {
    manifest = await readManifest("android/app");
    [application] = manifest.application;
  });

  function findIntentData(action: string) {
    const filters = findByName(application.activity, ".MainActivity")["intent-filter"];
    return filters.find((filter) => findByName(filter.action, action)).data.map(({ $ }) => $);
  }

  it("requests exactly the expected permissions", () => {
    expect(listPermissions(manifest).sort()).toEqual([
      "ACCESS_NETWORK_STATE",
      "ACCESS_WIFI_STATE",
      "BLUETOOTH",
      "CALL_PHONE",
      "CAMERA",
      "CHANGE_WIFI_MULTICAST_STATE",
      "FOREGROUND_SERVICE",
      "FOREGROUND_SERVICE_MICROPHONE",
      "FOREGROUND_SERVICE_PHONE_CALL",
      "INTERNET",
      "MANAGE_OWN_CALLS",
      "MODIFY_AUDIO_SETTINGS",
      "POST_NOTIFICATIONS",
      "READ_PHONE_NUMBERS",
      "RECORD_AUDIO",
      "VIBRATE",
      "WAKE_LOCK",
      "WRITE_EXTERNAL_STORAGE",
    ]);
  });

  it.each([
    "READ_EXTERNAL_STORAGE",
    "READ_MEDIA_VISUAL_USER_SELECTED",
    "RECEIVE_BOOT_COMPLETED",
    "SYSTEM_ALERT_WINDOW",
    "com.google.android.c2dm.permission.RECEIVE",
  ])("removes %s, which a library declares", (permission) => {
    expect(listPermissions(manifest, "remove")).toContain(permission);
  });

  it("requires API 26, where the socket library reports the server's key", () => {
    expect(readOutput("android/gradle.properties")).toMatch(/^android.minSdkVersion=26$/m);
  });

  it("targets an API level below 37, which needs no ACCESS_LOCAL_NETWORK permission", () => {
    const versionCatalog = readOutput("node_modules/react-native/gradle/libs.versions.toml");

    expect(Number(versionCatalog.match(/^targetSdk = "(\d+)"/m)[1])).toBeLessThan(37);
  });

  it("turns cloud backup off", () => {
    expect(application.$["android:allowBackup"]).toBe("false");
  });

  it("keeps files, databases and keys out of device-to-device transfer, which ignores allowBackup", () => {
    const resourceName = application.$["android:dataExtractionRules"].replace("@", "");
    const rules = readOutput(`node_modules/expo-secure-store/android/src/main/res/${resourceName}.xml`);

    expect(rules.split("<device-transfer>")[1].match(/<(in|ex)clude .*>/g)).toEqual([
      '<include domain="sharedpref" path="."/>',
      '<exclude domain="sharedpref" path="SecureStore"/>',
    ]);
  });

  it("opens lanyard:// links", () => {
    expect(findIntentData("android.intent.action.VIEW")).toContainEqual({ "android:scheme": "lanyard" });
  });

  it.each(["SEND", "SEND_MULTIPLE"])("is a share target for %s of any type", (action) => {
    expect(findIntentData(`android.intent.action.${action}`)).toEqual([{ "android:mimeType": "*/*" }]);
  });

  it("discards a restored activity's share intent before expo-sharing reads it in super.onCreate", () => {
    expect(readOutput("android/app/src/main/java/app/lanyard/MainActivity.kt")).toMatch(
      /fun onCreate\(.*savedInstanceState != null.*intent\.action = \S+ACTION_MAIN.*super\.onCreate\(/s,
    );
  });

  it("declares a call service that only the system can bind", () => {
    expect(findByName(application.service, "io.wazo.callkeep.VoiceConnectionService")).toMatchObject({
      $: {
        "android:exported": "true",
        "android:permission": "android.permission.BIND_TELECOM_CONNECTION_SERVICE",
        "android:foregroundServiceType": "phoneCall|microphone",
      },
      "intent-filter": [{ action: [{ $: { "android:name": "android.telecom.ConnectionService" } }] }],
    });
  });

  it("removes the screen sharing service of WebRTC", () => {
    const service = findByName(application.service, "com.oney.WebRTCModule.MediaProjectionService");

    expect(service.$["tools:node"]).toBe("remove");
  });

  it("installs on tablets without telephony", () => {
    const feature = findByName(manifest["uses-feature"], "android.hardware.telephony");

    expect(feature.$["android:required"]).toBe("false");
  });

  it("merges a private foreground service with the permissions of its types", async () => {
    const moduleManifest = await readManifest("modules/background-execution/android");

    expect(moduleManifest.application[0].service[0].$).toMatchObject({
      "android:exported": "false",
      "android:foregroundServiceType": "connectedDevice|microphone",
    });
    expect(listPermissions(moduleManifest)).toEqual(
      expect.arrayContaining(["FOREGROUND_SERVICE_CONNECTED_DEVICE", "FOREGROUND_SERVICE_MICROPHONE"]),
    );
    expect(listPermissions(manifest, "remove")).not.toContain("FOREGROUND_SERVICE_CONNECTED_DEVICE");
  });

  it("has the notification icon", () => {
    const iconPath = path.join(directory, "android/app/src/main/res/drawable-xxhdpi/notification_icon.png");

    expect(existsSync(iconPath)).toBe(true);
  });

  it("has no Firebase project", () => {
    expect(readOutput("android/app/build.gradle")).not.toContain("google-services");
  });
});

describe("the iOS project", () => {
  it("declares the Bonjour service", () => {
    expect(readInfoPlist().NSBonjourServices).toContain("_lanyard._tcp");
  });

  it("explains exactly the expected permissions, each in the app's own words", () => {
    const descriptions = Object.entries(readInfoPlist()).filter(([key]) => key.endsWith("UsageDescription"));
    const explanation = expect.stringMatching(/^Lanyard /);

    expect(Object.fromEntries(descriptions)).toEqual({
      NSCameraUsageDescription: explanation,
      NSLocalNetworkUsageDescription: explanation,
      NSMicrophoneUsageDescription: explanation,
      NSPhotoLibraryAddUsageDescription: explanation,
      NSPhotoLibraryUsageDescription: explanation,
    });
  });

  it("has only the background modes of a call", () => {
    expect(readInfoPlist().UIBackgroundModes.sort()).toEqual(["audio", "voip"]);
  });

  it("opens lanyard:// links", () => {
    expect(readInfoPlist().CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes)).toContain("lanyard");
  });

  it("has the share extension's App Group and no push entitlement", () => {
    expect(readPlist("Lanyard/Lanyard.entitlements")).toEqual({
      "com.apple.security.application-groups": readPlist(
        "expo-sharing-extension/expo-sharing-extension.entitlements",
      )["com.apple.security.application-groups"],
    });
  });

  it("has a share extension for files, images and videos", () => {
    const { NSExtension } = readPlist("expo-sharing-extension/Info.plist");

    expect(NSExtension.NSExtensionAttributes.NSExtensionActivationRule).toMatchObject({
      NSExtensionActivationSupportsFileWithMaxCount: 1000,
      NSExtensionActivationSupportsImageWithMaxCount: 1000,
      NSExtensionActivationSupportsMovieWithMaxCount: 1000,
    });
  });

  it("names the share extension after the app", () => {
    expect(readPlist("expo-sharing-extension/Info.plist").CFBundleDisplayName).toBe("Lanyard");
  });

  it("supports iPhone and iPad", () => {
    expect(readOutput("ios/Lanyard.xcodeproj/project.pbxproj")).toContain('TARGETED_DEVICE_FAMILY = "1,2"');
  });
});

describe.each(["en", "ja", "ko", "zh-Hans", "zh-Hant"])("the language %s", (language) => {
  it("has every iOS permission text", () => {
    const strings = readOutput(`ios/Lanyard/Supporting/${language}.lproj/InfoPlist.strings`);
    const expectedKeys = Object.keys(readInfoPlist()).filter((key) => key.endsWith("UsageDescription"));

    expect(strings.match(/\w+UsageDescription/g)?.sort()).toEqual(expectedKeys.sort());
  });

  it("is offered in each system's app language setting", () => {
    expect(readInfoPlist().CFBundleLocalizations).toContain(language);
    expect(readOutput("android/app/src/main/res/xml/locales_config.xml")).toContain(`"${language}"`);
  });
});
