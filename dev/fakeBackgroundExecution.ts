import type {
  BackgroundTask,
  ForegroundService,
  ForegroundServiceStatus,
  KeepAwake,
} from "../src/platform/backgroundExecution";

export interface FakeForegroundService extends ForegroundService {
  /** Null while the service is stopped. */
  status: ForegroundServiceStatus | null;
  updateCount: number;
}

export function createFakeForegroundService(): FakeForegroundService {
  const service: FakeForegroundService = {
    kind: "foregroundService",
    status: null,
    updateCount: 0,
    update(status) {
      service.status = status;
      service.updateCount += 1;
    },
    stop() {
      service.status = null;
    },
  };
  return service;
}

export interface FakeBackgroundTask extends BackgroundTask {
  readonly isRunning: boolean;
  /** Ends the background time early, as the system may. */
  expire(): void;
}

export function createFakeBackgroundTask(): FakeBackgroundTask {
  let expirationHandler: (() => void) | null = null;
  return {
    kind: "backgroundTask",
    get isRunning() {
      return expirationHandler !== null;
    },
    begin(onExpired) {
      expirationHandler = onExpired;
      return () => {
        expirationHandler = null;
      };
    },
    expire: () => expirationHandler?.(),
  };
}

export interface FakeKeepAwake extends KeepAwake {
  isEnabled: boolean;
}

export function createFakeKeepAwake(): FakeKeepAwake {
  const keepAwake: FakeKeepAwake = {
    isEnabled: false,
    setEnabled(isEnabled) {
      keepAwake.isEnabled = isEnabled;
    },
  };
  return keepAwake;
}
