import type { Unsubscribe } from "../common/emitter";

export interface ForegroundServiceStatus {
  title: string;
  body: string;
  /** An integer from 0 to 100, or null for no progress bar. */
  progressPercent: number | null;
  /** Holds the wake lock and the Wi-Fi lock. */
  holdsLocks: boolean;
  /** Adds the `microphone` service type, which the system grants only while the app is visible. */
  usesMicrophone: boolean;
}

/** Android: the app keeps running for as long as it shows an ongoing notification. */
export interface ForegroundService {
  kind: "foregroundService";
  /** Starts or updates the service. The system refuses a start while the app is in the background. */
  update(status: ForegroundServiceStatus): void;
  stop(): void;
}

/** iOS: the app runs for about 30 s in the background. Suspension then invalidates its sockets. */
export interface BackgroundTask {
  kind: "backgroundTask";
  /** Requests that time, and returns the function that ends the task. One task at a time. */
  begin(onExpired: () => void): Unsubscribe;
}

export type BackgroundExecution = ForegroundService | BackgroundTask;

export interface KeepAwake {
  /** Prevents the screen from locking by itself. */
  setEnabled(isEnabled: boolean): void;
}
