import { readFileSync, writeFileSync } from "node:fs";
import path from "node:path";

import plist from "@expo/plist";
import { withFinalizedMod, type ConfigPlugin } from "expo/config-plugins";

const EXTENSION_PLIST_PATH = "expo-sharing-extension/Info.plist";

/** Gives the iOS share extension the app's name. expo-sharing names it after its Xcode target. */
const withShareExtensionName: ConfigPlugin = (config) =>
  withFinalizedMod(config, [
    "ios",
    (iosConfig) => {
      const plistPath = path.join(iosConfig.modRequest.platformProjectRoot, EXTENSION_PLIST_PATH);
      const entries = plist.parse(readFileSync(plistPath, "utf8"));
      writeFileSync(plistPath, plist.build({ ...entries, CFBundleDisplayName: iosConfig.name }));
      return iosConfig;
    },
  ]);

export default withShareExtensionName;
