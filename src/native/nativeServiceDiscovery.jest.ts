import { zeroconfModule } from "../../test/contracts/doubles/zeroconfModule";

import { describe, expect, it, jest } from "@jest/globals";
import { DeviceEventEmitter } from "react-native";

import { waitUntil } from "../../test/support/waitUntil";
import { createNativeServiceDiscovery } from "./nativeServiceDiscovery";

const RECORD = { instanceName: "a1", port: 47474, txt: { name: "台所" } };
const NATIVE_SERVICE = { name: "a1", host: "phone.local.", port: 47474, txt: RECORD.txt };

const logger = { warn: jest.fn() };
const discovery = createNativeServiceDiscovery(logger);

function startBrowse() {
  const handlers = { onResolved: jest.fn(), onRemoved: jest.fn(), onError: jest.fn() };
  const stop = discovery.browse(handlers);
  const [scanId] = zeroconfModule.scan.mock.lastCall;
  const emitEvent = (name: string, body: object) =>
    DeviceEventEmitter.emit(`RNZeroconf${name}`, { ...body, scanId });
  return { ...handlers, stop, scanId, emitEvent };
}

describe("nativeServiceDiscovery", () => {
  it("publishes a _lanyard._tcp record", () => {
    discovery.publish(RECORD);

    expect(zeroconfModule.registerService.mock.calls).toEqual([
      ["lanyard", "tcp", "local.", "a1", 47474, [["name", "台所"]], {}],
    ]);
  });

  it("withdraws a pending record once it is registered, under its assigned name", async () => {
    zeroconfModule.registerService.mockResolvedValue({ name: "a1 (2)" });

    discovery.publish(RECORD)();

    expect(await waitUntil(() => zeroconfModule.unregisterService.mock.lastCall)).toEqual(["a1 (2)"]);
  });

  it("logs a failed registration by its code", async () => {
    zeroconfModule.registerService.mockRejectedValue({ userInfo: { domain: "DNSSD", code: -65570 } });

    discovery.publish(RECORD)();

    expect(await waitUntil(() => logger.warn.mock.lastCall)).toEqual([
      "DNS-SD publish failed with DNSSD code -65570",
    ]);
  });

  it.each([
    [["fe80::1", "192.168.1.20"], "192.168.1.20"],
    [["fe80::1"], null],
    [undefined, null],
  ])("resolves the addresses %p to the host %p", (addresses, expectedHost) => {
    const browse = startBrowse();

    browse.emitEvent("Resolved", { ...NATIVE_SERVICE, addresses });

    expect(browse.onResolved.mock.calls).toEqual([[{ ...RECORD, host: expectedHost }]]);
  });

  it("reports a removed instance", () => {
    const browse = startBrowse();

    browse.emitEvent("Remove", { name: "a1" });

    expect(browse.onRemoved.mock.calls).toEqual([["a1"]]);
  });

  it("reports a failed browse but not one record's failed resolution", () => {
    const browse = startBrowse();

    browse.emitEvent("Error", { message: "Resolving failed", code: "TIMEOUT", serviceName: "a1" });
    browse.emitEvent("Error", { message: "Browsing failed", code: -65570 });

    expect(browse.onError.mock.calls.map(([error]) => error.message)).toEqual(["Browsing failed"]);
  });

  it("stops the native scan", () => {
    const browse = startBrowse();

    browse.stop();

    expect(zeroconfModule.stop.mock.calls).toEqual([[browse.scanId]]);
  });

  it("delivers a late event of a stopped browse to no handler", () => {
    const stoppedBrowse = startBrowse();
    stoppedBrowse.stop();
    const currentBrowse = startBrowse();

    stoppedBrowse.emitEvent("Resolved", NATIVE_SERVICE);

    expect([stoppedBrowse, currentBrowse].flatMap(({ onResolved }) => onResolved.mock.calls)).toEqual([]);
  });
});
