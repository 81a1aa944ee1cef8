import { expect, it, vi } from "vitest";

import {
  connectCall,
  createCallDevices,
  expectCallReleased,
  flushSignals,
  ringDevice,
  waitForCallState,
  type CallDevice,
} from "../../test/support/callDevice";
import { installFakeClock } from "../../test/support/fakeClock";
import { waitUntil } from "../../test/support/waitUntil";
import { getOutcome } from "./callLabels";

const CLOCK_STEP_MS = 5000;

/** Exchanges frames at each step, so that the session's idle timeout does not fire. */
async function advanceClock(durationMs: number, first: CallDevice, second: CallDevice) {
  for (let remainingMs = durationMs; remainingMs > 0; remainingMs -= CLOCK_STEP_MS) {
    await vi.advanceTimersByTimeAsync(Math.min(remainingMs, CLOCK_STEP_MS));
    await flushSignals(first, second);
    await flushSignals(second, first);
  }
}

function getLastStates(...devices: CallDevice[]) {
  return devices.map((device) => device.calls.lastCall.get()?.state);
}

function getLastOutcomes(...devices: CallDevice[]) {
  return devices.map((device) => {
    const call = device.calls.lastCall.get();
    return call && getOutcome(call);
  });
}

it("is declined on both sides", async () => {
  const { caller, callee } = await createCallDevices();
  await ringDevice(caller, callee);

  callee.calls.hangUp();

  await expectCallReleased(caller, callee);
  expect(getLastStates(caller, callee)).toEqual(["declined", "declined"]);
});

it("is missed by the callee when the caller cancels", async () => {
  const { caller, callee } = await createCallDevices();
  await ringDevice(caller, callee);

  caller.calls.hangUp();

  await expectCallReleased(caller, callee);
  expect(getLastStates(caller, callee)).toEqual(["ended", "missed"]);
});

it("becomes missed at 45 s and not before", async () => {
  installFakeClock();
  const { caller, callee } = await createCallDevices();
  await ringDevice(caller, callee);
  await advanceClock(44_999, caller, callee);
  expect(callee.calls.current.get()?.state).toBe("ringing");

  await advanceClock(1, caller, callee);

  expect(getLastStates(caller, callee)).toEqual(["missed", "missed"]);
  await expectCallReleased(caller, callee);
});

it("ends at 15 s without ever being active when media does not connect", async () => {
  installFakeClock();
  const { caller, callee } = await createCallDevices();
  caller.callMedia.canConnect = callee.callMedia.canConnect = false;
  const states = new Set();
  caller.calls.current.subscribe((call) => states.add(call?.state));
  await ringDevice(caller, callee);
  await callee.calls.answerCall();
  await waitForCallState(caller, "connecting");

  await advanceClock(15_000, caller, callee);

  expect(getLastOutcomes(caller, callee)).toEqual(["mediaFailed", "mediaFailed"]);
  expect(states).not.toContain("active");
  await expectCallReleased(caller, callee);
});

it("ends when media stays interrupted for 15 s", async () => {
  installFakeClock();
  const { caller, callee } = await createCallDevices();
  await connectCall(caller, callee);

  caller.callMedia.connections[0]?.reportState("interrupted");
  await advanceClock(15_000, caller, callee);

  expect(getLastOutcomes(caller, callee)).toEqual(["mediaLost", "mediaLost"]);
  await expectCallReleased(caller, callee);
});

it("continues when interrupted media recovers", async () => {
  installFakeClock();
  const { caller, callee } = await createCallDevices();
  await connectCall(caller, callee);

  caller.callMedia.connections[0]?.reportState("interrupted");
  caller.callMedia.connections[0]?.reportState("connected");
  await advanceClock(15_000, caller, callee);

  expect(caller.calls.current.get()).toMatchObject({ state: "active", isInterrupted: false });
});

it("ends on both sides when media fails", async () => {
  const { caller, callee } = await createCallDevices();
  await connectCall(caller, callee);

  callee.callMedia.connections[0]?.reportState("failed");

  await expectCallReleased(caller, callee);
  expect(getLastOutcomes(caller, callee)).toEqual(["mediaLost", "mediaLost"]);
});

it.each([
  ["ringing", ringDevice],
  ["active", connectCall],
])("ends on both sides when the session is lost while %s", async (_state, startCall) => {
  const { caller, callee } = await createCallDevices();
  await startCall(caller, callee);

  caller.lanInterfaces.set([]);

  await expectCallReleased(caller, callee);
  expect(getLastOutcomes(caller, callee)).toEqual(["sessionLost", "sessionLost"]);
});

it("prompts the callee and tells the caller when the callee's microphone is denied", async () => {
  const { caller, callee } = await createCallDevices();
  callee.permissions.statuses.microphone = "denied";
  await ringDevice(caller, callee);

  await callee.calls.answerCall();

  await expectCallReleased(caller, callee);
  expect(callee.calls.prompt.get()).toEqual({ kind: "microphone" });
  expect(getLastOutcomes(caller)).toEqual(["peerMicrophoneUnavailable"]);
});

it("ends on both sides when the microphone cannot be opened", async () => {
  const { caller, callee } = await createCallDevices();
  caller.callMedia.canOpenMicrophone = false;
  await ringDevice(caller, callee);

  await callee.calls.answerCall();

  await expectCallReleased(caller, callee);
  expect(getLastOutcomes(caller, callee)).toEqual(["microphoneUnavailable", "peerMicrophoneUnavailable"]);
});

it("releases a microphone that opens after the call has ended", async () => {
  const { caller, callee } = await createCallDevices();
  const { open } = callee.callMedia;
  const opening = Promise.withResolvers<void>();
  callee.callMedia.open = (options) => opening.promise.then(() => open(options));
  await ringDevice(caller, callee);
  await callee.calls.answerCall();
  callee.calls.hangUp();

  opening.resolve();
  await waitUntil(() => callee.callMedia.connections.length > 0);

  await expectCallReleased(callee);
});
