import * as z from "zod";

import { createEmitter, type Subscribe } from "../common/emitter";
import { getErrorCode } from "../common/logger";
import { createStore, type ReadableStore } from "../common/store";
import type { PermissionStatus } from "../platform/permissions";
import type { ServiceContext } from "../sessions/serviceContext";

/** The "Background invitations" switch. */
export interface InvitationSetting {
  /** True while the switch is on and notifications are allowed. */
  readonly isEnabled: ReadableStore<boolean>;
  /** Read at start and on each return to the foreground. */
  readonly notificationStatus: ReadableStore<PermissionStatus>;
  /** Enabling asks for the notification permission if the system has not asked yet. */
  setEnabled(isEnabled: boolean): Promise<void>;
  /** Saving a device has turned the switch on. This happens only if the user has never set it. */
  onAutomaticallyEnabled: Subscribe<void>;
}

export function createInvitationSetting({
  platform: { permissions, appState, logger },
  preferences,
  peers,
}: ServiceContext): InvitationSetting & { start(): Promise<void>; dispose(): void } {
  const choice = preferences.define("backgroundInvitations", z.boolean().nullable(), null);
  const notificationStatus = createStore<PermissionStatus>("undetermined");
  const isEnabled = createStore(false);
  const automaticEnablings = createEmitter();
  let savedDeviceCount = countSavedDevices();

  function countSavedDevices(): number {
    return [...peers.all.get().values()].filter((peer) => peer.savedDevice).length;
  }

  function publishIsEnabled(): void {
    isEnabled.set(choice.get() === true && notificationStatus.get() === "granted");
  }

  function logFailure(error: unknown): void {
    logger.warn(`Updating the invitation setting failed: ${getErrorCode(error)}`);
  }

  async function readNotificationStatus(): Promise<void> {
    notificationStatus.set(await permissions.getStatus("notifications"));
  }

  async function enableAutomatically(): Promise<void> {
    await readNotificationStatus();
    if (choice.get() !== null || notificationStatus.get() !== "granted") return;
    await choice.set(true);
    automaticEnablings.emit();
  }

  const subscriptions = [
    choice.subscribe(publishIsEnabled),
    notificationStatus.subscribe(publishIsEnabled),
    appState.subscribe((state) => {
      if (state === "foreground") readNotificationStatus().catch(logFailure);
    }),
    peers.all.subscribe(() => {
      const previousCount = savedDeviceCount;
      savedDeviceCount = countSavedDevices();
      if (savedDeviceCount > previousCount) enableAutomatically().catch(logFailure);
    }),
  ];

  return {
    isEnabled,
    notificationStatus,
    async setEnabled(shouldEnable) {
      await choice.set(shouldEnable);
      if (shouldEnable) notificationStatus.set(await permissions.request("notifications"));
    },
    onAutomaticallyEnabled: automaticEnablings.subscribe,
    start: () => readNotificationStatus().catch(logFailure),
    dispose: () => subscriptions.forEach((unsubscribe) => unsubscribe()),
  };
}
