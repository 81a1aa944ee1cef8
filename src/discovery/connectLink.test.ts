import { expect, test } from "vitest";

import { formatConnectLink, parseConnectLink } from "./connectLink";

const fingerprint = "0123456789abcdef".repeat(4);
const LINK = { endpoint: { host: "192.168.1.20", port: 47474 }, fingerprint };
const PARAMETERS = { host: "192.168.1.20", port: "47474", fingerprint };

test("a link holds the address, the port and the whole fingerprint", () => {
  expect(formatConnectLink(LINK)).toBe(
    `lanyard://connect?host=192.168.1.20&port=47474&fingerprint=${fingerprint}`,
  );
});

test("parsing ignores unknown parameters and the fingerprint's case", () => {
  expect(parseConnectLink({ ...PARAMETERS, fingerprint: fingerprint.toUpperCase(), name: "x" })).toEqual(
    LINK,
  );
});

test.each([
  { fingerprint: undefined },
  { fingerprint: fingerprint.slice(0, 32) },
  { host: "example.com" },
  { host: "192.168.01.20" },
  { host: ["192.168.1.20", "192.168.1.21"] },
  { port: undefined },
  { port: "0" },
  { port: "0x50" },
])("a link with %j is malformed", (changes) => {
  expect(parseConnectLink({ ...PARAMETERS, ...changes })).toBeNull();
});
