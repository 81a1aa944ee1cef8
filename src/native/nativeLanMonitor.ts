import { LanInterfaces } from "../../modules/lan-interfaces";
import { createStore } from "../common/store";
import type { LanInterface, LanMonitor } from "../platform/lanMonitor";
import type { AppStateMonitor } from "../platform/system";

const KIND_ORDER: readonly LanInterface["kind"][] = ["wifi", "hotspot", "ethernet"];

/** The order and the key order are fixed, so that equal lists have equal JSON. */
function listInterfaces(): readonly LanInterface[] {
  return LanInterfaces.listInterfaces()
    .map(({ kind, address, prefixLength }) => ({ kind, address, prefixLength }))
    .sort(
      (first, second) =>
        KIND_ORDER.indexOf(first.kind) - KIND_ORDER.indexOf(second.kind) ||
        first.address.localeCompare(second.address),
    );
}

export function createNativeLanMonitor(appState: AppStateMonitor): LanMonitor {
  const store = createStore(listInterfaces());

  function refreshInterfaces(): void {
    const interfaces = listInterfaces();
    if (JSON.stringify(interfaces) !== JSON.stringify(store.get())) store.set(interfaces);
  }

  LanInterfaces.addListener("onChange", refreshInterfaces);
  // A suspended app misses changes, and the services read the list as soon as it resumes.
  appState.subscribe(refreshInterfaces);
  return store;
}
