import { AppState, Platform } from "react-native";
import Zeroconf from "react-native-zeroconf";

import type { PreferenceStore } from "../platform/keyValueStores";
import type { PermissionStatus } from "../platform/permissions";
import { SERVICE_TYPE } from "./nativeServiceDiscovery";

export interface SystemPermission {
  getStatus(): Promise<PermissionStatus>;
  request(): Promise<PermissionStatus>;
}

const WAS_REQUESTED_KEY = "wasLocalNetworkRequested";

/** iOS reports a denial only when the check times out. */
const CHECK_TIMEOUT_SECONDS = 2;

/** iOS has no status API: a check browses for a temporary service, and the first one shows the prompt. */
export function createLocalNetworkPermission(preferenceStore: PreferenceStore): SystemPermission {
  const zeroconf = new Zeroconf();
  zeroconf.removeDeviceListeners();

  async function checkAccess(request: boolean): Promise<PermissionStatus> {
    const wasPromptOpen = AppState.currentState === "inactive";
    const options = { ...SERVICE_TYPE, timeout: CHECK_TIMEOUT_SECONDS, request };
    const access = await zeroconf.checkLocalNetworkAccess(options);
    // "unknown" means that the system raised no policy error, which happens without a network.
    if (access !== "denied") return "granted";
    // iOS also reports "denied" while its prompt is open, and the app is inactive for that time.
    return wasPromptOpen || AppState.currentState === "inactive" ? checkAccess(request) : "denied";
  }

  return {
    async getStatus() {
      const wasRequested = WAS_REQUESTED_KEY in (await preferenceStore.readAll());
      if (wasRequested) return checkAccess(false);
      const isGranted = Platform.OS === "android" && (await checkAccess(false)) === "granted";
      return isGranted ? "granted" : "undetermined";
    },
    async request() {
      const status = await checkAccess(true);
      await preferenceStore.write(WAS_REQUESTED_KEY, "true");
      return status;
    },
  };
}
