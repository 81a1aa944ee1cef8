import * as fc from "fast-check";
import { expect, it } from "vitest";

import {
  createCallDevices,
  expectCallReleased,
  flushSignals,
  type CallDevice,
} from "../../test/support/callDevice";

/** Enough round trips for invite, accept, offer, answer and candidates. */
const SETTLING_ROUND_COUNT = 3;

const ACTIONS = {
  place: (device: CallDevice, peer: CallDevice) => device.calls.placeCall(peer.id),
  answer: (device: CallDevice) => device.calls.answerCall(),
  hangUp: (device: CallDevice) => device.calls.hangUp(),
  mute: (device: CallDevice) => device.calls.setMuted(true),
  deliver: flushSignals,
};

it("leaves both devices in the same state after any order of user actions", async () => {
  const { caller, callee } = await createCallDevices();
  const deliverAllSignals = async () => {
    for (let round = 0; round < SETTLING_ROUND_COUNT; round += 1) {
      await flushSignals(caller, callee);
      await flushSignals(callee, caller);
    }
  };
  const steps = fc.array(fc.tuple(fc.constantFrom(...Object.values(ACTIONS)), fc.boolean()), {
    minLength: 4,
    maxLength: 12,
  });

  const property = fc.asyncProperty(steps, async (actions) => {
    for (const [runAction, isByCaller] of actions) {
      await (isByCaller ? runAction(caller, callee) : runAction(callee, caller));
    }
    await deliverAllSignals();

    expect(caller.calls.current.get()?.state).toBe(callee.calls.current.get()?.state);
    caller.calls.hangUp();
    await deliverAllSignals();
    await expectCallReleased(caller, callee);
  });
  await fc.assert(property, { seed: 6, numRuns: 60, endOnFailure: true });
});
