import { describe, expect, it } from "vitest";

import { formatActivity, formatPercent, formatRate, formatTimeLeft, splitExtension } from "./transferText";

const IDLE = {
  transferredBytes: 0,
  totalBytes: 0,
  bytesPerSecond: null,
  remainingMs: null,
  isBusy: false,
  sendingCount: 0,
  receivingCount: 0,
  offerCount: 0,
  interruptedCount: 0,
};

it.each([
  ["report.final.pdf", "report.final", ".pdf"],
  [".env", ".env", ""],
  ["README", "README", ""],
  ["Dr. Who and friends", "Dr. Who and friends", ""],
])("splits %s into %s and %s", (name, stem, extension) => {
  expect(splitExtension(name)).toEqual({ stem, extension });
});

it.each([
  [0, 0, "0%"],
  [999, 1000, "99%"],
  [1000, 1000, "100%"],
])("shows %i of %i bytes as %s", (transferredBytes, totalBytes, expected) => {
  expect(formatPercent({ ...IDLE, transferredBytes, totalBytes })).toBe(expected);
});

it.each([
  [0, "1 s left"],
  [59_000, "59 s left"],
  [59_001, "1 min left"],
  [3_599_000, "1 h 0 min left"],
  [5_400_000, "1 h 30 min left"],
])("shows %i ms as %s", (remainingMs, expected) => {
  expect(formatTimeLeft(remainingMs)).toBe(expected);
});

it("shows the speed and the time left", () => {
  expect(formatRate({ ...IDLE, bytesPerSecond: 12_500_000, remainingMs: 3000 })).toBe(
    "12.5\u00a0MB/s · 3 s left",
  );
});

describe("formatActivity", () => {
  it.each([
    [{}, null],
    [{ isBusy: true }, null],
    [{ sendingCount: 1 }, "Sending 1 file"],
    [{ receivingCount: 1200, transferredBytes: 1, totalBytes: 4 }, "Receiving 1,200 files · 25%"],
    [{ sendingCount: 1, receivingCount: 1 }, "Sending and receiving"],
    [{ sendingCount: 1, offerCount: 1 }, "Wants to send you files"],
    [{ interruptedCount: 2 }, "2 transfers interrupted"],
  ])("describes %o as %s", (activity, expected) => {
    expect(formatActivity({ ...IDLE, ...activity })).toBe(expected);
  });
});
