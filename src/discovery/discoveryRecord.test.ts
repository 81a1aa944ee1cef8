import { randomUUID } from "node:crypto";

import * as fc from "fast-check";
import { expect, test } from "vitest";

import { createServiceRecord, parseAnnouncement } from "./discoveryRecord";

const WIFI = [{ kind: "wifi", address: "192.168.1.5", prefixLength: 24 }] as const;
const CLAIM = { deviceId: randomUUID(), fingerprint: "ab".repeat(32), name: "Kitchen tablet" };
const ENDPOINT = { host: "192.168.1.20", port: 47474 };

function parseRecord({ txt = {}, ...changes } = {}) {
  const record = createServiceRecord(CLAIM, ENDPOINT);
  return parseAnnouncement({ ...record, host: null, ...changes, txt: { ...record.txt, ...txt } }, WIFI);
}

test("a record has the documented TXT keys", () => {
  expect(createServiceRecord(CLAIM, ENDPOINT).txt).toEqual({
    v: "1",
    id: CLAIM.deviceId,
    fp: CLAIM.fingerprint,
    name: "Kitchen tablet",
    ip: "192.168.1.20",
  });
});

test("each record has its own instance name", () => {
  expect(createServiceRecord(CLAIM, ENDPOINT).instanceName).not.toBe(
    createServiceRecord(CLAIM, ENDPOINT).instanceName,
  );
});

test.each([
  ["30 CJK characters whole", "漢".repeat(30), "漢".repeat(30)],
  ["30 emoji sequences cut at a character", "👨‍👩‍👧‍👦".repeat(30), "👨‍👩‍👧‍👦".repeat(9)],
])("a TXT entry of 255 bytes holds %s", (_title, name, expected) => {
  expect(createServiceRecord({ ...CLAIM, name }, ENDPOINT).txt.name).toBe(expected);
});

test.each([
  ["192.168.1.30", "192.168.1.30"],
  [null, "192.168.1.20"],
  ["203.0.113.9", "192.168.1.20"],
])("with resolved host %s, the address is %s", (host, expected) => {
  expect(parseRecord({ host })?.endpoint.host).toBe(expected);
});

test("another protocol version is listed", () => {
  expect(parseRecord({ txt: { v: "2", future: "key" } })?.claim).toEqual(CLAIM);
});

test.each([
  { txt: { v: undefined } },
  { txt: { id: "../peer" } },
  { txt: { fp: "abc" } },
  { txt: { name: undefined } },
  { txt: { ip: "203.0.113.9" } },
  { txt: { ip: "phone.local" } },
  { port: 0 },
  { instanceName: "x".repeat(256) },
])("a record with %j is dropped", (changes) => {
  expect(parseRecord(changes)).toBeNull();
});

test.each([
  ["bidirectional and control characters", "\u202eKitchen\u0000\n\u2066tablet", "Kitchen tablet"],
  ["10,000 characters", "W".repeat(10_000), "W".repeat(30)],
  ["nothing visible", "\u200b\u3164", "?"],
])("a name with %s is sanitised", (_title, name, expected) => {
  expect(parseRecord({ txt: { name } })?.claim.name).toBe(expected);
});

test("any announced name becomes one non-empty line without control characters", async () => {
  await fc.assert(
    fc.property(fc.string({ unit: "binary" }), (name) => {
      expect(parseRecord({ txt: { name } })?.claim.name).toMatch(/^[^\p{Cc}\p{Bidi_Control}\p{Zl}\p{Zp}]+$/u);
    }),
    { seed: 1, numRuns: 300 },
  );
});
