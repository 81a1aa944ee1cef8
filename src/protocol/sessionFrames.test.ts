import * as fc from "fast-check";
import { expect, test } from "vitest";

import {
  helloSchema,
  profileFrame,
  proofFrame,
  responderHelloSchema,
  sessionRejectFrame,
} from "./sessionFrames";

const PROPERTY_OPTIONS = { seed: 47474, numRuns: 200 };
const PUBLIC_KEY = `04${"ab".repeat(64)}`;
const SIGNATURE = "cd".repeat(64);
const HELLO = {
  deviceId: "6f1c0b5e-7a52-4c3e-9d10-2b8f4e6a7c91",
  name: "Phone A",
  identityKey: PUBLIC_KEY,
  sessionKey: PUBLIC_KEY,
  port: 47474,
  purpose: "session",
};

const SCHEMAS = [
  ["hello", helloSchema, HELLO],
  ["responder hello", responderHelloSchema, { ...HELLO, signature: SIGNATURE }],
  ["proof", proofFrame.schema, { signature: SIGNATURE, token: "ef".repeat(32) }],
  ["profile", profileFrame.schema, { name: "Phone A", invitationToken: "ef".repeat(32) }],
] as const;

test.each(SCHEMAS)("the %s schema ignores any unknown field", async (_name, schema, payload) => {
  await fc.assert(
    fc.property(
      fc.jsonValue(),
      (future) => void expect(schema.parse({ ...payload, future })).toEqual(payload),
    ),
    PROPERTY_OPTIONS,
  );
});

test.each(SCHEMAS)("the %s schema rejects any field of another type", async (_name, schema, payload) => {
  const wrongValueArbitrary = fc.oneof(
    fc.boolean(),
    fc.array(fc.jsonValue()),
    fc.object(),
    fc.constant(-1.5),
  );
  await fc.assert(
    fc.property(fc.constantFrom(...Object.keys(payload)), wrongValueArbitrary, (field, value) => {
      expect(schema.safeParse({ ...payload, [field]: value }).success).toBe(false);
    }),
    PROPERTY_OPTIONS,
  );
});

test("an unknown reject reason is read as closed", () => {
  expect(sessionRejectFrame.schema.parse({ reason: "future" })).toEqual({ reason: "closed" });
});
