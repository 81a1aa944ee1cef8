import "@expo/metro-runtime";

import { TextInput } from "react-native";

import { registerApp } from "../src/shell/registerApp";
import { startFileServer } from "./preview/adapters/memoryFileSystem";
import { createPreviewPlatform } from "./preview/createPreviewPlatform";
import { startDemoDevices } from "./preview/demo/demoDevices";
import { DeveloperPanel } from "./preview/DeveloperPanel";
import { createPreviewControls } from "./preview/previewControls";

// react-native-web lacks this function, which BottomSheetTextInput calls on blur.
Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });
// A multiline input grows with its text on a phone.
document.head.append(
  Object.assign(document.createElement("style"), { textContent: "textarea { field-sizing: content }" }),
);
// A browser scrolls a clipping view to reveal a focused element, which displaces a sheet. A phone does not.
document.addEventListener(
  "scroll",
  ({ target }) => {
    if (target instanceof HTMLDivElement && getComputedStyle(target).overflowY === "hidden")
      target.scrollTop = 0;
  },
  true,
);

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
