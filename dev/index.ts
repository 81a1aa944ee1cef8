import "@expo/metro-runtime";

import { registerApp } from "../src/shell/registerApp";
import { startFileServer } from "./preview/adapters/memoryFileSystem";
import { createPreviewPlatform } from "./preview/createPreviewPlatform";
import { startDemoDevices } from "./preview/demo/demoDevices";
import { DeveloperPanel } from "./preview/DeveloperPanel";
import { installBrowserShims } from "./preview/installBrowserShims";
import { createPreviewControls } from "./preview/previewControls";

installBrowserShims();

const query = new URLSearchParams(location.search);
const hasDemo = query.get("demo") !== "off";
const platform = createPreviewPlatform({
  name: query.get("name"),
  isDemoDevice: false,
  isIos: query.get("os") === "ios",
});

// `?keyStoreFailures=N` fails the key store's first N reads, to show the start-up error screen.
const { secureStore } = platform;
let failingReadCount = Number(query.get("keyStoreFailures"));
platform.secureStore = {
  ...secureStore,
  read: (key) => (failingReadCount-- > 0 ? Promise.reject(new Error("Locked")) : secureStore.read(key)),
};

startFileServer();
globalThis.preview = createPreviewControls(
  platform,
  registerApp(platform, hasDemo ? DeveloperPanel : undefined),
);
if (hasDemo) void startDemoDevices(preview);
