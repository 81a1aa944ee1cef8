import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";
import type { ComponentType } from "react";

import type { Platform } from "../platform/platform";
import { App } from "./App";
import { createStartup, type Startup } from "./startup";

/** Starts the services on `platform`, independently of any screen, and registers the root component. */
export function registerApp(platform: Platform, Overlay?: ComponentType): Startup {
  void preventAutoHideAsync();
  const startup = createStartup(platform);
  registerRootComponent(() => <App startup={startup} overlay={Overlay && <Overlay />} />);
  return startup;
}
