import type { PermissionResponse } from "expo";
import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from "expo-audio";
import { getCameraPermissionsAsync, requestCameraPermissionsAsync } from "expo-image-picker";
import * as Notifications from "expo-notifications";
import { Linking } from "react-native";

import type { PreferenceStore } from "../platform/keyValueStores";
import type { PermissionName, Permissions, PermissionStatus } from "../platform/permissions";
import { createLocalNetworkPermission, type SystemPermission } from "./localNetworkPermission";
import type { NativeServiceDiscovery } from "./nativeServiceDiscovery";

type PermissionCall = () => Promise<PermissionResponse>;

function convertResponse({ granted, canAskAgain }: PermissionResponse): PermissionStatus {
  if (granted) return "granted";
  return canAskAgain ? "undetermined" : "denied";
}

function createExpoPermission(getResponse: PermissionCall, showPrompt: PermissionCall): SystemPermission {
  return {
    getStatus: async () => convertResponse(await getResponse()),
    request: async () => convertResponse(await showPrompt()),
  };
}

export function createNativePermissions(
  preferenceStore: PreferenceStore,
  discovery: NativeServiceDiscovery,
): Permissions {
  const permissions: Record<PermissionName, SystemPermission> = {
    localNetwork: createLocalNetworkPermission(preferenceStore, discovery),
    notifications: createExpoPermission(
      Notifications.getPermissionsAsync,
      Notifications.requestPermissionsAsync,
    ),
    microphone: createExpoPermission(getRecordingPermissionsAsync, requestRecordingPermissionsAsync),
    camera: createExpoPermission(getCameraPermissionsAsync, requestCameraPermissionsAsync),
  };
  return {
    getStatus: (name) => permissions[name].getStatus(),
    request: (name) => permissions[name].request(),
    openSystemSettings: () => Linking.openSettings(),
  };
}
