import { describe, expect, it, jest } from "@jest/globals";

import { LanInterfaces } from "../../modules/lan-interfaces";
import { createStore } from "../common/store";
import { createNativeLanMonitor } from "./nativeLanMonitor";

jest.mock("../../modules/lan-interfaces", () => ({
  LanInterfaces: { listInterfaces: jest.fn(), addListener: jest.fn() },
}));

const WIFI = { kind: "wifi", address: "192.168.1.20", prefixLength: 24 } as const;
const ETHERNET = { kind: "ethernet", address: "10.0.0.2", prefixLength: 8 } as const;

function startMonitor(initialInterfaces) {
  const { listInterfaces, addListener } = jest.mocked(LanInterfaces);
  listInterfaces.mockReturnValue(initialInterfaces);
  const appState = createStore<"foreground" | "background">("background");
  const monitor = createNativeLanMonitor(appState);
  const listener = jest.fn();
  monitor.subscribe(listener);
  return { monitor, listener, appState, listInterfaces, emitChange: addListener.mock.lastCall[1] };
}

describe("nativeLanMonitor", () => {
  it("lists Wi-Fi first, without waiting for an event", () => {
    expect(startMonitor([ETHERNET, WIFI]).monitor.get()).toEqual([WIFI, ETHERNET]);
  });

  it("emits when an interface disappears", () => {
    const { listener, listInterfaces, emitChange } = startMonitor([WIFI]);

    listInterfaces.mockReturnValue([]);
    emitChange();

    expect(listener.mock.calls).toEqual([[[]]]);
  });

  it("does not emit when only the order of interfaces and keys differs", () => {
    const { listener, listInterfaces, emitChange } = startMonitor([WIFI, ETHERNET]);

    listInterfaces.mockReturnValue([ETHERNET, { prefixLength: 24, address: WIFI.address, kind: "wifi" }]);
    emitChange();

    expect(listener).not.toHaveBeenCalled();
  });

  it("finds a change that happened while the app was suspended", () => {
    const { monitor, listInterfaces, appState } = startMonitor([]);

    listInterfaces.mockReturnValue([WIFI]);
    appState.set("foreground");

    expect(monitor.get()).toEqual([WIFI]);
  });
});
