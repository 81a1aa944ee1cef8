import { setImmediate as waitForNextTask } from "node:timers/promises";

import * as fc from "fast-check";
import { expect, test, vi } from "vitest";

import { installFakeClock } from "../../test/support/fakeClock";
import { createFakeNetwork } from "../../test/support/fakeNetwork";
import { createTestDevice, type TestDevice } from "../../test/support/testDevice";

const DEVICE_COUNT = 3;

const ACTIONS = {
  dial: (device: TestDevice, other: TestDevice) =>
    void device.sessions.connect({ kind: "address", endpoint: other.endpoint }),
  accept: (device: TestDevice) =>
    device.sessions.answerRequest(device.sessions.requests.get()[0]?.id, "accept"),
  decline: (device: TestDevice) =>
    device.sessions.answerRequest(device.sessions.requests.get()[0]?.id, "decline"),
  cancel: (device: TestDevice) => device.sessions.dismissAttempt(device.sessions.attempts.get()[0]?.id),
  disconnect: (device: TestDevice, other: TestDevice) => device.sessions.disconnect(other.id),
  restart: (device: TestDevice) => device.sessions.stop().then(device.sessions.start),
  wait: () => vi.advanceTimersByTimeAsync(4000),
};

const eventArbitrary = fc.record({
  action: fc.constantFrom("dial", "dial", "dial", "accept", "accept", ...Object.keys(ACTIONS)),
  deviceIndex: fc.nat(DEVICE_COUNT - 1),
  otherOffset: fc.integer({ min: 1, max: DEVICE_COUNT - 1 }),
  taskCount: fc.nat(5),
});

test("after any order of events, both ends agree on each session and nothing stays pending", async () => {
  installFakeClock();
  const network = createFakeNetwork();
  const devices = await Promise.all(
    Array.from({ length: DEVICE_COUNT }, () => createTestDevice(network.deviceOptions)),
  );

  await fc.assert(
    fc.asyncProperty(fc.array(eventArbitrary, { minLength: 8, maxLength: 24 }), async (events) => {
      for (const { action, deviceIndex, otherOffset, taskCount } of events) {
        await ACTIONS[action](devices[deviceIndex], devices[(deviceIndex + otherOffset) % DEVICE_COUNT]);
        for (let index = 0; index < taskCount; index++) await waitForNextTask();
      }
      // After a simultaneous dial, the second request starts when the first has expired.
      for (let second = 0; second < 75; second++) await vi.advanceTimersByTimeAsync(1000);

      for (const device of devices) {
        expect(device.sessions.requests.get()).toEqual([]);
        expect(device.sessions.attempts.get().filter(({ state }) => state.status !== "failed")).toEqual([]);
        for (const other of devices)
          expect(device.sessions.getSession(other.id)?.id).toBe(other.sessions.getSession(device.id)?.id);
      }
      for (const device of devices) await ACTIONS.restart(device);
    }),
    { seed: 47474, numRuns: 40 },
  );
});
