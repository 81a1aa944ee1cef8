import * as fc from "fast-check";
import { expect, test } from "vitest";

import { formatEndpoint } from "../sessions/formatEndpoint";
import { findRouteError, parseEndpointInput } from "./endpointInput";

const WIFI = [{ kind: "wifi", address: "192.168.1.5", prefixLength: 24 }] as const;

test.each([
  "192.168.1.20",
  "  192.168.1.20\n",
  "192 . 168 . 1 . 20",
  "192 168 1 20",
  "１９２．１６８．１．２０",
  "192。168。1。20",
  "192,168,1,20",
  "192.168.001.020",
  "\u202a192.168.1.20\u202c",
  "192.168.1.20:",
])("reads %j as 192.168.1.20 on the default port", (text) => {
  expect(parseEndpointInput(text, "")).toEqual({ endpoint: { host: "192.168.1.20", port: 47474 } });
});

test.each([
  ["10.0.0.2:5000", "47474"],
  ["10.0.0.2 ： ５０００", "not a port"],
  ["10.0.0.2", " ５０００ "],
])("reads port 5000 from address %j and port %j", (addressText, portText) => {
  expect(parseEndpointInput(addressText, portText)).toEqual({ endpoint: { host: "10.0.0.2", port: 5000 } });
});

test.each([
  ["  ", "empty"],
  ["fe80::1", "ipv6"],
  ["phone.local", "invalidCharacters"],
  ["0x7f.0.0.1", "invalidCharacters"],
  ["192.168.1", "octetCount"],
  ["192.168..1", "octetCount"],
  ["192.168.1.2 0", "octetCount"],
  ["192.168.1.256", "octetRange"],
  ["192.168.1.20:0", "invalidPort"],
])("refuses address %j with %s", (text, error) => {
  expect(parseEndpointInput(text, "47474")).toEqual({ field: "address", error });
});

test.each(["0", "65536", "-1", "1.5", "1e3"])("refuses port %j", (text) => {
  expect(parseEndpointInput("192.168.1.20", text)).toEqual({ field: "port", error: "invalidPort" });
});

test("reads back every address that the app displays", async () => {
  const endpoints = fc.record({ host: fc.ipV4(), port: fc.integer({ min: 1, max: 65535 }) });
  await fc.assert(
    fc.property(endpoints, (endpoint) => {
      expect(parseEndpointInput(formatEndpoint(endpoint), "")).toEqual({ endpoint });
    }),
    { seed: 1 },
  );
});

test.each([
  ["203.0.113.9", 47474, "nonLocalAddress"],
  ["192.168.1.5", 47474, "ownAddress"],
  ["192.168.1.20", 47474, null],
])("the route error of %s:%d is %s", (host, port, expected) => {
  expect(findRouteError({ host, port }, WIFI, 47474)).toBe(expected);
});
