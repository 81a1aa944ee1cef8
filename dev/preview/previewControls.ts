import { router } from "expo-router";

import { i18n } from "../../src/i18n/i18n";
import type { Startup } from "../../src/shell/startup";
import { auditScreen } from "./audit/auditScreen";
import type { PreviewPlatform } from "./createPreviewPlatform";
import { chatDemo } from "./demo/chat";
import * as samples from "./demo/sampleFiles";
import { connectDevices, createDemoDevice, dialDevice, type DemoDevice } from "./demoDevice";
import { setFontScale } from "./fontScale";

/** Exposed as `window.preview`, for the browser's console and the browser tests. */
export interface PreviewControls {
  platform: PreviewPlatform;
  /** This tab's own services. Throws until start-up has succeeded. */
  readonly phone: DemoDevice;
  /** Demo devices by name. */
  devices: Record<string, DemoDevice>;
  addDevice(name: string): Promise<DemoDevice>;
  dialDevice: typeof dialDevice;
  connectDevices: typeof connectDevices;
  samples: typeof samples;
  chatDemo: typeof chatDemo;
  router: typeof router;
  i18n: typeof i18n;
  setFontScale: typeof setFontScale;
  auditScreen: typeof auditScreen;
}

declare global {
  var preview: PreviewControls;
}

export function createPreviewControls(platform: PreviewPlatform, startup: Startup): PreviewControls {
  const devices: Record<string, DemoDevice> = {};
  return {
    platform,
    get phone() {
      const state = startup.state.get();
      if (state.status !== "ready") throw new Error(`Start-up status is ${state.status}; expected ready`);
      return { ...state.services, platform };
    },
    devices,
    addDevice: async (name) => (devices[name] = await createDemoDevice(name)),
    dialDevice,
    connectDevices,
    samples,
    chatDemo,
    router,
    i18n,
    setFontScale,
    auditScreen,
  };
}
