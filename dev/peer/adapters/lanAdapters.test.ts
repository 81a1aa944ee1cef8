import { EventEmitter } from "node:events";
import { networkInterfaces } from "node:os";

import { Bonjour } from "bonjour-service";
import { beforeEach, expect, test, vi } from "vitest";

import { createLanAdapters } from "./lanAdapters";

vi.mock("node:os", () => ({ networkInterfaces: vi.fn(() => ({})) }));
vi.mock("bonjour-service", () => ({ Bonjour: vi.fn() }));

const RECORD = { instanceName: "instance", port: 47474, txt: { v: "1" } };

beforeEach(() => void vi.mocked(Bonjour).mockReset());

function createDiscovery() {
  const service = { stop: vi.fn() };
  const browser = Object.assign(new EventEmitter(), { stop: vi.fn() });
  const publish = vi.fn(() => service);
  const find = vi.fn((_options, onUp) => browser.on("up", onUp));
  vi.mocked(Bonjour).mockImplementation(function () {
    return { publish, find };
  });
  const logger = { warn: vi.fn() };
  const handlers = { onResolved: vi.fn(), onRemoved: vi.fn(), onError: vi.fn() };
  const discovery = createLanAdapters(logger).serviceDiscovery;
  return { discovery, service, browser, publish, find, logger, handlers };
}

test("only external IPv4 addresses of physical interfaces are LAN interfaces", () => {
  const createAddress = (cidr: string, changes = {}) => ({
    address: cidr.split("/")[0],
    cidr,
    family: "IPv4",
    internal: false,
    ...changes,
  });
  vi.mocked(networkInterfaces).mockReturnValueOnce({
    lo: [createAddress("127.0.0.1/8", { internal: true })],
    en0: [createAddress("fe80::1/64", { family: "IPv6" }), createAddress("192.168.1.20/24")],
    utun3: [createAddress("10.8.0.2/24")],
    docker0: [createAddress("172.17.0.1/16")],
  });

  expect(createLanAdapters(console).lanMonitor.get()).toEqual([
    { kind: "ethernet", address: "192.168.1.20", prefixLength: 24 },
  ]);
});

test("creating the adapters opens no multicast socket", () => {
  createDiscovery();

  expect(Bonjour).not.toHaveBeenCalled();
});

test("a record is published as _lanyard._tcp", () => {
  const { discovery, publish } = createDiscovery();

  discovery.publish(RECORD);

  expect(publish).toHaveBeenCalledWith({
    type: "lanyard",
    protocol: "tcp",
    name: "instance",
    port: 47474,
    txt: { v: "1" },
  });
});

test("withdrawing a record stops its service", () => {
  const { discovery, service } = createDiscovery();

  discovery.publish(RECORD)();

  expect(service.stop).toHaveBeenCalledOnce();
});

test.each([
  [["fe80::1", "192.168.1.21"], "192.168.1.21"],
  [["fe80::1"], null],
])("a service at %j resolves to the host %s", (addresses, host) => {
  const { discovery, browser, handlers } = createDiscovery();
  discovery.browse(handlers);

  browser.emit("up", { name: "instance", port: 47474, txt: { v: "1" }, addresses });

  expect(handlers.onResolved).toHaveBeenCalledWith({ ...RECORD, host });
});

test("a TXT record that follows the first answer is reported", () => {
  const { discovery, browser, handlers } = createDiscovery();
  discovery.browse(handlers);

  browser.emit("up", { name: "instance", port: 47474, addresses: [] });
  browser.emit("txt-update", { name: "instance", port: 47474, txt: { v: "1" }, addresses: [] });

  expect(handlers.onResolved).toHaveBeenLastCalledWith({ ...RECORD, host: null });
});

test("a goodbye removes the instance", () => {
  const { discovery, browser, handlers } = createDiscovery();
  discovery.browse(handlers);

  browser.emit("down", { name: "instance" });

  expect(handlers.onRemoved).toHaveBeenCalledWith("instance");
});

test("ending a browse stops the browser", () => {
  const { discovery, browser, handlers } = createDiscovery();

  discovery.browse(handlers)();

  expect(browser.stop).toHaveBeenCalledOnce();
});

test("a failed mDNS response is logged, because the library's default is to throw", () => {
  const { discovery, logger } = createDiscovery();
  discovery.publish(RECORD);
  const [, onError] = vi.mocked(Bonjour).mock.calls[0];

  onError(Object.assign(new Error("send ENETUNREACH"), { code: "ENETUNREACH" }));

  expect(logger.warn).toHaveBeenCalledWith(expect.stringContaining("ENETUNREACH"));
});
