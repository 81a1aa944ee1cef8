import * as fc from "fast-check";
import { describe, expect, it } from "vitest";

import { messageFrame, messageRejectFrame } from "./chatFrames";

const ATTACHMENT = { key: "ab".repeat(32), sizeBytes: 10 };
const TEXT = { kind: "text", text: "Hello" };
const PHOTO = { kind: "photo", mimeType: "image/jpeg", width: 4, height: 3, ...ATTACHMENT };
const VIDEO = { ...PHOTO, kind: "video", mimeType: "video/mp4", durationMs: 900 };
const VOICE = {
  kind: "voice",
  mimeType: "audio/mp4",
  durationMs: 1000,
  waveform: Array(40).fill(9),
  ...ATTACHMENT,
};
const PAYLOADS = [TEXT, PHOTO, VIDEO, VOICE];

describe("msg payload", () => {
  it.each(PAYLOADS)("accepts kind $kind and ignores unknown fields", (payload) => {
    expect(messageFrame.schema.parse({ ...payload, addedLater: true })).toEqual(payload);
  });

  it.each([
    ["blank text", { ...TEXT, text: " " }],
    ["4,001 characters", { ...TEXT, text: "a".repeat(4001) }],
    ["one character with 64,000 combining marks", { ...TEXT, text: `a${"\u0301".repeat(64_000)}` }],
    ["an attachment above 200 MB", { ...PHOTO, sizeBytes: 200_000_001 }],
    ["an empty attachment", { ...PHOTO, sizeBytes: 0 }],
    ["a mimeType of another kind", { ...PHOTO, mimeType: "video/mp4" }],
    ["an SVG image", { ...PHOTO, mimeType: "image/svg+xml" }],
    ["a 128-bit key", { ...PHOTO, key: "ab".repeat(16) }],
    ["a negative width", { ...VIDEO, width: -1 }],
    ["a voice note above 5 minutes", { ...VOICE, durationMs: 300_001 }],
    ["a waveform of 41 levels", { ...VOICE, waveform: Array(41).fill(9) }],
  ])("rejects %s", (_description, payload) => {
    expect(messageFrame.schema.safeParse(payload).success).toBe(false);
  });

  it("accepts a payload with a random field value only if the value keeps its type", async () => {
    const mutation = fc
      .constantFrom(...PAYLOADS)
      .chain((payload) =>
        fc.tuple(fc.constant(payload), fc.constantFrom(...Object.keys(payload)), fc.jsonValue()),
      );
    await fc.assert(
      fc.property(mutation, ([payload, field, value]) => {
        const { success } = messageFrame.schema.safeParse({ ...payload, [field]: value });
        return !success || typeof value === typeof payload[field as keyof typeof payload];
      }),
      { seed: 1, numRuns: 1000 },
    );
  });
});

it("reads an unknown reject reason as refused", () => {
  expect(messageRejectFrame.schema.parse({ reason: "addedLater" })).toEqual({ reason: "refused" });
});
