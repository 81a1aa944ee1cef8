import type { Platform } from "../platform/platform";
import { nativeAesGcm } from "./nativeAesGcm";
import { createNativeCallMedia } from "./calls/nativeCallMedia";
import { createNativeCallTones } from "./calls/nativeCallTones";
import { createNativeSystemCalls } from "./calls/nativeSystemCalls";
import { createNativeChatMedia } from "./chat/nativeChatMedia";
import { createCoreAdapters } from "./coreAdapters";
import { createNativeBackgroundExecution } from "./nativeBackgroundExecution";
import { nativeFileActions } from "./nativeFileActions";
import { nativeGallery } from "./nativeGallery";
import { nativeIncomingShares } from "./nativeIncomingShares";
import { createNativeKeepAwake } from "./nativeKeepAwake";
import { createNativeNotifications } from "./nativeNotifications";
import { nativePickers } from "./nativePickers";

export function createNativePlatform(): Platform {
  const coreAdapters = createCoreAdapters();
  const { logger } = coreAdapters;
  return {
    ...coreAdapters,
    pickers: nativePickers,
    fileActions: nativeFileActions,
    gallery: nativeGallery,
    incomingShares: nativeIncomingShares,
    aesGcm: nativeAesGcm,
    chatMedia: createNativeChatMedia(),
    callMedia: createNativeCallMedia(),
    systemCalls: createNativeSystemCalls(logger),
    callTones: createNativeCallTones(logger),
    notifications: createNativeNotifications(logger),
    backgroundExecution: createNativeBackgroundExecution(logger),
    keepAwake: createNativeKeepAwake(logger),
  };
}
