import * as z from "zod";

import type { Unsubscribe } from "../common/emitter";
import { getErrorCode } from "../common/logger";
import { createStore, type ReadableStore } from "../common/store";
import type { PermissionStatus } from "../platform/permissions";
import type { Endpoint } from "../platform/sockets";
import type { ServiceContext } from "../sessions/serviceContext";
import type { Preference } from "../storage/preferences";
import { DeviceBrowser } from "./deviceBrowser";
import { createServiceRecord } from "./discoveryRecord";
import { listNearbyDevices, sortOrderSchema, type NearbyDevice, type SortOrder } from "./nearbyDevices";

const SEARCH_DURATION_MS = 6000;
/** A burst of announcements rebuilds the list once. */
const LIST_UPDATE_DELAY_MS = 100;

/** Discovery runs in "searching", which lasts for the first seconds of a browse, and in "browsing". */
export type DiscoveryStatus = "searching" | "browsing" | "stopped" | "off" | "noNetwork" | "permissionDenied";

export interface DiscoveryService {
  /** In `sortOrder`, without this device and blocked devices. */
  readonly devices: ReadableStore<readonly NearbyDevice[]>;
  readonly status: ReadableStore<DiscoveryStatus>;
  /** The last known status of the local network permission, or null before the first check. */
  readonly permissionStatus: ReadableStore<PermissionStatus | null>;
  /** Where this device listens, also while discovery is off. Null while it does not listen. */
  readonly ownEndpoint: ReadableStore<Endpoint | null>;
  /** While false, this device neither announces itself nor browses. It still accepts connections. */
  readonly isEnabled: Preference<boolean>;
  readonly sortOrder: Preference<SortOrder>;
  /** Idempotent. */
  start(): void;
  /** Withdraws the record, empties the list and leaves no timer. `start` may follow. */
  stop(): void;
  /** Announces and browses again, then checks the permission. Never rejects. */
  refresh(): Promise<void>;
}

export function createDiscoveryService(context: ServiceContext): DiscoveryService {
  const { platform, preferences, identity, peers, sessions } = context;
  const isEnabled = preferences.define("isDiscoveryEnabled", z.boolean(), true);
  const sortOrder = preferences.define<SortOrder>("nearbySortOrder", sortOrderSchema, "savedFirst");
  const devices = createStore<readonly NearbyDevice[]>([]);
  const status = createStore<DiscoveryStatus>("stopped");
  const permissionStatus = createStore<PermissionStatus | null>(null);
  const ownEndpoint = createStore<Endpoint | null>(null);
  const browser = new DeviceBrowser(context, scheduleListUpdate);

  let subscriptions: Unsubscribe[] = [];
  let withdrawRecord: Unsubscribe | null = null;
  let searchTimer: ReturnType<typeof setTimeout> | undefined;
  let listUpdateTimer: ReturnType<typeof setTimeout> | undefined;

  /** Returns the reason that discovery cannot run, or null. */
  function getInactiveStatus(): DiscoveryStatus | null {
    if (platform.lanMonitor.get().length === 0) return "noNetwork";
    if (permissionStatus.get() === "denied") return "permissionDenied";
    if (!isEnabled.get()) return "off";
    return subscriptions.length === 0 ? "stopped" : null;
  }

  function updateList(): void {
    clearTimeout(listUpdateTimer);
    listUpdateTimer = undefined;
    devices.set(listNearbyDevices(browser.listReachableEntries(), peers, sortOrder.get()));
  }

  function scheduleListUpdate(): void {
    listUpdateTimer ??= setTimeout(updateList, LIST_UPDATE_DELAY_MS);
  }

  function updateRecord(): void {
    withdrawRecord?.();
    withdrawRecord = null;
    const host = platform.lanMonitor.get()[0]?.address;
    const port = sessions.listeningPort.get();
    const endpoint = host !== undefined && port !== null ? { host, port } : null;
    ownEndpoint.set(endpoint);
    if (!endpoint || getInactiveStatus()) return;
    const { deviceId, fingerprint, displayName } = identity;
    withdrawRecord = platform.serviceDiscovery.publish(
      createServiceRecord({ deviceId, fingerprint, name: displayName.get() }, endpoint),
    );
  }

  function restartDiscovery(): void {
    const inactiveStatus = getInactiveStatus();
    clearTimeout(searchTimer);
    if (inactiveStatus) {
      browser.stop();
    } else {
      browser.start();
      searchTimer = setTimeout(() => status.set("browsing"), SEARCH_DURATION_MS);
    }
    updateRecord();
    updateList();
    status.set(inactiveStatus ?? "searching");
  }

  /** The check can take seconds on iOS, so discovery does not wait for it. */
  async function checkPermission(): Promise<void> {
    try {
      const previousStatus = permissionStatus.get();
      const currentStatus = await platform.permissions.getStatus("localNetwork");
      permissionStatus.set(currentStatus);
      const hasChanged =
        previousStatus === null ? currentStatus === "denied" : currentStatus !== previousStatus;
      if (hasChanged) restartDiscovery();
    } catch (error) {
      platform.logger.warn(`Checking the localNetwork permission failed: ${getErrorCode(error)}`);
    }
  }

  function refresh(): Promise<void> {
    restartDiscovery();
    return checkPermission();
  }

  function handleNetworkChange(): void {
    // The entries describe the previous network.
    browser.stop();
    restartDiscovery();
  }

  sessions.setEndpointSource((peer) =>
    browser
      .listReachableEntries()
      .filter((entry) => entry.claim.fingerprint === peer.fingerprint)
      .map((entry) => entry.endpoint)
      .reverse(),
  );

  return {
    devices,
    status,
    permissionStatus,
    ownEndpoint,
    isEnabled,
    sortOrder,
    refresh,
    start() {
      if (subscriptions.length > 0) return;
      subscriptions = [
        platform.lanMonitor.subscribe(handleNetworkChange),
        platform.appState.subscribe((appState) => appState === "foreground" && void refresh()),
        isEnabled.subscribe(restartDiscovery),
        identity.displayName.subscribe(updateRecord),
        sessions.listeningPort.subscribe(updateRecord),
        sortOrder.subscribe(updateList),
        peers.all.subscribe(updateList),
        peers.blockedDevices.subscribe(updateList),
      ];
      void refresh();
    },
    stop() {
      for (const unsubscribe of subscriptions) unsubscribe();
      subscriptions = [];
      restartDiscovery();
    },
  };
}
