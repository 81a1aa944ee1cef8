import { AppState, Platform } from "react-native";
import Zeroconf from "react-native-zeroconf";

import type { PreferenceStore } from "../platform/keyValueStores";
import type { PermissionStatus } from "../platform/permissions";
import { SERVICE_TYPE, type NativeServiceDiscovery } from "./nativeServiceDiscovery";

export interface SystemPermission {
  getStatus(): Promise<PermissionStatus>;
  request(): Promise<PermissionStatus>;
}

const WAS_REQUESTED_KEY = "wasLocalNetworkRequested";

/** iOS reports a denial only when the check times out. */
const CHECK_TIMEOUT_SECONDS = 2;

/** iOS has no status API: a check browses for a temporary service, and the first one shows the prompt. */
export function createLocalNetworkPermission(
  preferenceStore: PreferenceStore,
  discovery: NativeServiceDiscovery,
): SystemPermission {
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

  async function requestAccess(): Promise<PermissionStatus> {
    const status = await checkAccess(true);
    await preferenceStore.write(WAS_REQUESTED_KEY, "true");
    return status;
  }

  return {
    async getStatus() {
      const wasRequested = WAS_REQUESTED_KEY in (await preferenceStore.readAll());
      if (wasRequested) return checkAccess(false);
      // A browse has already shown the prompt, so the request only waits for the answer.
      if (Platform.OS === "ios") return discovery.hasBrowsed() ? requestAccess() : "undetermined";
      return (await checkAccess(false)) === "granted" ? "granted" : "undetermined";
    },
    request: requestAccess,
  };
}
