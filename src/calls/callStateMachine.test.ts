import * as fc from "fast-check";
import { expect, it } from "vitest";

import { applyCallEvent, createCall, getCallTimeout, type CallEvent } from "./callStateMachine";
import { callRecordSchema, type Call } from "./callTypes";

const NEXT_STATES: Record<Call["state"], Call["state"][]> = {
  ringing: ["ringing", "connecting", "ended", "missed", "declined"],
  connecting: ["connecting", "active", "ended"],
  active: ["active", "ended"],
  ended: ["ended"],
  missed: ["missed"],
  declined: ["declined"],
};

const eventArbitrary: fc.Arbitrary<CallEvent> = fc.oneof(
  { weight: 3, arbitrary: fc.constant({ type: "accept" as const }) },
  {
    weight: 5,
    arbitrary: fc.record({
      type: fc.constant("media" as const),
      state: fc.constantFrom("connected", "interrupted", "failed"),
    }),
  },
  {
    weight: 3,
    arbitrary: fc.record({
      type: fc.constant("control" as const),
      control: fc.constantFrom("isMuted", "isPeerMuted", "isSpeakerOn", "isHeld"),
      value: fc.boolean(),
    }),
  },
  {
    weight: 1,
    arbitrary: fc.record({
      type: fc.constant("end" as const),
      reason: fc.constantFrom(...callRecordSchema.shape.endReason.unwrap().options),
    }),
  },
);

/** Runs random events at random times, so that the clock also moves backwards. */
function checkTransitions(check: (previousCall: Call, event: CallEvent, call: Call) => void) {
  const steps = fc.array(fc.tuple(eventArbitrary, fc.nat()), { maxLength: 30, size: "max" });
  const property = fc.property(fc.constantFrom("incoming", "outgoing"), steps, (direction, timedEvents) => {
    let call = createCall({ id: "call", peerId: "peer", direction, startedAt: 0 });
    for (const [event, now] of timedEvents) {
      const previousCall = call;
      call = applyCallEvent(previousCall, event, now);
      check(previousCall, event, call);
    }
  });
  return fc.assert(property, { seed: 6, numRuns: 300 });
}

it("only moves forwards", async () => {
  await checkTransitions((previousCall, _event, call) =>
    expect(NEXT_STATES[previousCall.state]).toContain(call.state),
  );
});

it("becomes active only when media connects", async () => {
  await checkTransitions((previousCall, event, call) => {
    if (call.state === "active" && previousCall.state !== "active") {
      expect(event).toEqual({ type: "media", state: "connected" });
    }
  });
});

it("never changes a finished call", async () => {
  await checkTransitions((previousCall, _event, call) => {
    if (previousCall.endReason) expect(call).toBe(previousCall);
  });
});

it("ignores an immediate repeat of any event", async () => {
  await checkTransitions((_previousCall, event, call) => expect(applyCallEvent(call, event, 0)).toBe(call));
});

it("resets the controls and the timeout of a finished call", async () => {
  await checkTransitions((_previousCall, _event, call) => {
    if (!call.endReason) return;
    expect(call).toMatchObject({ isMuted: false, isSpeakerOn: false, isHeld: false });
    expect(getCallTimeout(call)).toBeNull();
  });
});

it("runs a timeout whenever an unfinished call carries no audio", async () => {
  await checkTransitions((_previousCall, _event, call) => {
    const hasAudio = call.state === "active" && !call.isInterrupted;
    if (!call.endReason) expect(getCallTimeout(call) === null).toBe(hasAudio);
  });
});

it("has a duration only after connecting, and never a negative one", async () => {
  await checkTransitions((_previousCall, _event, call) => {
    if (call.connectedAt === null) expect(call.durationSec).toBe(0);
    else expect(call.durationSec).toBeGreaterThanOrEqual(0);
  });
});
