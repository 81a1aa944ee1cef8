import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";

import { getErrorCode, type Logger } from "../common/logger";
import type { KeepAwake } from "../platform/backgroundExecution";

const TAG = "transfers";

export function createNativeKeepAwake(logger: Logger): KeepAwake {
  return {
    setEnabled(isEnabled) {
      // Both reject on Android while no Activity exists.
      const change = isEnabled ? activateKeepAwakeAsync(TAG) : deactivateKeepAwake(TAG);
      change.catch((error: unknown) => logger.warn(`Keep-awake failed: ${getErrorCode(error)}`));
    },
  };
}
