import { AppRegistry, Platform } from "react-native";

import { backgroundExecutionModule, HEADLESS_TASK_KEY } from "../../modules/background-execution";
import { getErrorCode, type Logger } from "../common/logger";
import { i18n } from "../i18n/i18n";
import type { BackgroundExecution, BackgroundTask, ForegroundService } from "../platform/backgroundExecution";

type FailureHandler = (error: unknown) => void;

function createForegroundService(logFailure: FailureHandler): ForegroundService {
  // The task only keeps timers running. It never settles: the module finishes it with the service.
  AppRegistry.registerHeadlessTask(HEADLESS_TASK_KEY, () => () => new Promise<void>(() => {}));
  return {
    kind: "foregroundService",
    update(status) {
      const channelName = i18n.t("background.channel.service");
      backgroundExecutionModule.updateService({ ...status, channelName }).catch(logFailure);
    },
    stop() {
      backgroundExecutionModule.stopService().catch(logFailure);
    },
  };
}

function createBackgroundTask(logFailure: FailureHandler): BackgroundTask {
  return {
    kind: "backgroundTask",
    begin(onExpired) {
      const subscription = backgroundExecutionModule.addListener("onTaskExpired", onExpired);
      backgroundExecutionModule.beginTask().catch(logFailure);
      return () => {
        subscription.remove();
        backgroundExecutionModule.endTask().catch(logFailure);
      };
    },
  };
}

export function createNativeBackgroundExecution(logger: Logger): BackgroundExecution {
  const logFailure: FailureHandler = (error) =>
    logger.warn(`Background execution failed: ${getErrorCode(error)}`);
  return Platform.OS === "android" ? createForegroundService(logFailure) : createBackgroundTask(logFailure);
}
