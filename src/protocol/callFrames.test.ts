import * as fc from "fast-check";
import { expect, it } from "vitest";

import { decodeJson, encodeJson } from "../common/json";
import { callSignalFrame } from "./callFrames";

const { schema } = callSignalFrame;
const PARAMETERS = { seed: 6, numRuns: 300 };

const signalArbitrary = fc.oneof(
  fc.record({ kind: fc.constantFrom("invite", "accept") }),
  fc.record({ kind: fc.constantFrom("offer", "answer"), sdp: fc.string() }),
  fc.record({ kind: fc.constant("candidate"), candidate: fc.string() }),
  fc.record({ kind: fc.constant("mute"), isMuted: fc.boolean() }),
  fc.record({
    kind: fc.constant("end"),
    reason: fc.constantFrom("hangUp", "unanswered", "busy", "microphoneUnavailable", "mediaFailed"),
  }),
);

it("decodes every signal unchanged, without unknown fields", async () => {
  const property = fc.property(signalArbitrary, fc.jsonValue(), (signal, futureField) => {
    expect(schema.parse(decodeJson(encodeJson({ ...signal, futureField })))).toEqual(signal);
  });
  await fc.assert(property, PARAMETERS);
});

it("accepts a field only with its declared type", async () => {
  const fieldArbitrary = fc.constantFrom(
    ["offer", "sdp", "string"],
    ["answer", "sdp", "string"],
    ["candidate", "candidate", "string"],
    ["mute", "isMuted", "boolean"],
  );
  const property = fc.property(
    fieldArbitrary,
    fc.jsonValue({ maxDepth: 1 }),
    ([kind, field, type], value) => {
      expect(schema.safeParse({ kind, [field]: value }).success).toBe(typeof value === type);
    },
  );
  await fc.assert(property, PARAMETERS);
});

it("refuses arbitrary JSON without throwing", async () => {
  await fc.assert(
    fc.property(fc.jsonValue(), (value) => !schema.safeParse(value).success),
    PARAMETERS,
  );
});

it("reads an unknown end reason as a hang-up", () => {
  expect(schema.parse({ kind: "end", reason: "futureReason" })).toEqual({ kind: "end", reason: "hangUp" });
});

it.each([
  ["offer", "sdp", 16_384],
  ["candidate", "candidate", 512],
])("limits the %s's %s to %i characters", (kind, field, maxLength) => {
  const isAccepted = (length: number) => schema.safeParse({ kind, [field]: "a".repeat(length) }).success;

  expect([isAccepted(maxLength), isAccepted(maxLength + 1)]).toEqual([true, false]);
});
