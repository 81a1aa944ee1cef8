import * as fc from "fast-check";
import { expect, test } from "vitest";

import { AnnouncementTable } from "./announcementTable";

const KNOWN_FINGERPRINTS = new Set(["known"]);

function addAnnouncement(table: AnnouncementTable, instanceName: string, fingerprint: string, port = 47474) {
  const claim = { deviceId: "id", name: instanceName, fingerprint };
  table.add({ instanceName, claim, endpoint: { host: "127.0.0.2", port } }, KNOWN_FINGERPRINTS, 0);
}

function addFlood(table: AnnouncementTable) {
  for (let index = 0; index < 1000; index++) addAnnouncement(table, `flood ${index}`, `flood ${index}`);
}

const listInstanceNames = (table: AnnouncementTable) =>
  table.listEntries().map((entry) => entry.instanceName);

test("a flood fills 256 entries and keeps the earlier ones", () => {
  const table = new AnnouncementTable();
  addAnnouncement(table, "neighbour", "neighbour");

  addFlood(table);

  expect(table.listEntries()).toHaveLength(256);
  expect(listInstanceNames(table)).toContain("neighbour");
});

test("a known device that arrives during a flood stays", () => {
  const table = new AnnouncementTable();
  addFlood(table);

  addAnnouncement(table, "saved", "known");
  addFlood(table);

  expect(listInstanceNames(table)).toContain("saved");
});

test("a flood of one fingerprint keeps three entries, with the first and the last", () => {
  const table = new AnnouncementTable();

  for (let port = 1; port <= 1000; port++) addAnnouncement(table, `port ${port}`, "known", port);

  expect(listInstanceNames(table)).toEqual(["port 1", "port 2", "port 1000"]);
});

test("a full table evicts an entry that failed a probe first", () => {
  const table = new AnnouncementTable();
  addFlood(table);
  table.recordProbe(table.listEntries()[0], false, 0);

  addAnnouncement(table, "neighbour", "neighbour");

  expect(listInstanceNames(table)).not.toContain("flood 0");
});

test("a new instance at the same address replaces the previous one", () => {
  const table = new AnnouncementTable();
  addAnnouncement(table, "before", "known");

  addAnnouncement(table, "after", "known");

  expect(listInstanceNames(table)).toEqual(["after"]);
});

test("20 failed probes in a row remove an entry", () => {
  const table = new AnnouncementTable();
  addAnnouncement(table, "gone", "known");
  const [entry] = table.listEntries();

  for (let count = 0; count < 20; count++) table.recordProbe(entry, false, 0);

  expect(table.listEntries()).toEqual([]);
});

test("no sequence of announcements gives a fingerprint more than three entries", async () => {
  const announcements = fc.array(fc.tuple(fc.nat(9), fc.constantFrom("known", "other"), fc.nat(9)), {
    size: "medium",
  });
  await fc.assert(
    fc.property(announcements, (sequence) => {
      const table = new AnnouncementTable();
      for (const [instance, fingerprint, port] of sequence)
        addAnnouncement(table, `${instance}`, fingerprint, port);
      return table.listEntries().filter(({ claim }) => claim.fingerprint === "known").length <= 3;
    }),
    { seed: 1 },
  );
});
