import { expect, test } from "vitest";

import { findLanInterface, parseIpv4 } from "./lanAddresses";

const WIFI = { kind: "wifi", address: "100.70.1.5", prefixLength: 24 } as const;
const HOTSPOT = { kind: "hotspot", address: "172.20.10.1", prefixLength: 28 } as const;

test.each(["1.2.3", "1.2.3.4.5", "1.2.3.256", "010.0.0.1", "1.2.3.a", "", "::1"])(
  "%j is not an IPv4 address",
  (text) => {
    expect(parseIpv4(text)).toBeNull();
  },
);

test.each(["100.70.1.200", "10.1.2.3", "172.31.0.1", "192.168.9.9", "169.254.1.1"])(
  "%s is reached over Wi-Fi",
  (address) => {
    expect(findLanInterface([HOTSPOT, WIFI], address)).toBe(WIFI);
  },
);

test.each(["100.70.2.1", "172.32.0.1", "203.0.113.9", "127.0.0.1", "224.0.0.251"])(
  "%s is not local",
  (address) => {
    expect(findLanInterface([HOTSPOT, WIFI], address)).toBeUndefined();
  },
);

test("a hotspot carries its own subnet", () => {
  expect(findLanInterface([WIFI, HOTSPOT], "172.20.10.2")).toBe(HOTSPOT);
});

test("a hotspot carries no other private address", () => {
  expect(findLanInterface([HOTSPOT], "10.1.2.3")).toBeUndefined();
});
