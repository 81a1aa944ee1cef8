import { describe, expect, it, vi } from "vitest";

import {
  connectCall,
  createCallDevices,
  expectCallReleased,
  ringDevice,
  waitForCallState,
} from "../../test/support/callDevice";
import { installFakeClock } from "../../test/support/fakeClock";
import { createTestDevice, type TestDevice } from "../../test/support/testDevice";

describe("recent calls", () => {
  it("records the duration from connection to hang-up", async () => {
    installFakeClock();
    const { caller, callee } = await createCallDevices();
    await connectCall(caller, callee);
    vi.setSystemTime(Date.now() + 65_000);

    caller.calls.hangUp();

    expect(caller.calls.getRecentCalls(callee.id).get()).toMatchObject([{ state: "ended", durationSec: 65 }]);
  });

  it("lists calls newest first after a restart", async () => {
    const { caller, callee } = await createCallDevices();
    await connectCall(caller, callee);
    caller.calls.hangUp();
    await waitForCallState(callee, "ended");
    await ringDevice(callee, caller);
    caller.calls.hangUp();

    const restartedCaller = await caller.restart();

    expect(restartedCaller.calls.getRecentCalls(callee.id).get()).toMatchObject([
      { direction: "incoming", state: "declined" },
      { direction: "outgoing", state: "ended" },
    ]);
  });

  it("keeps the latest 50 calls with a peer", async () => {
    const { caller, callee } = await createCallDevices();
    for (let callIndex = 0; callIndex < 52; callIndex += 1) {
      await caller.calls.placeCall(callee.id);
      caller.calls.hangUp();
    }

    const recentCalls = caller.calls.getRecentCalls(callee.id).get();

    expect(recentCalls).toHaveLength(50);
    expect(recentCalls[0]?.id).toBe(caller.calls.lastCall.get()?.id);
  });

  it("ends the call when its record cannot be stored", async () => {
    const { caller, callee } = await createCallDevices();
    await connectCall(caller, callee);
    caller.storage.database.execute("PRAGMA query_only = ON");

    caller.calls.hangUp();

    await expectCallReleased(caller, callee);
  });
});

describe("a call that is cut off by the end of the process", () => {
  /** Starts on the data of `device` without disposing of it, as after a kill. */
  async function listCallsAfterKill(device: TestDevice, peerId: string) {
    const restartedDevice = await createTestDevice({ directory: device.directory });
    return restartedDevice.calls.getRecentCalls(peerId).get();
  }

  it("is missed if it was ringing", async () => {
    const { caller, callee } = await createCallDevices();
    await ringDevice(caller, callee);

    const recentCalls = await listCallsAfterKill(callee, caller.id);

    expect(recentCalls).toMatchObject([{ direction: "incoming", state: "missed" }]);
  });

  it("keeps its duration to within 10 s", async () => {
    installFakeClock();
    const { caller, callee } = await createCallDevices();
    await connectCall(caller, callee);
    await vi.advanceTimersByTimeAsync(12_000);

    const recentCalls = await listCallsAfterKill(caller, callee.id);

    expect(recentCalls).toMatchObject([{ state: "ended", durationSec: 10 }]);
  });
});

it("lists a call only once it has finished", async () => {
  const { caller, callee } = await createCallDevices();
  await connectCall(caller, callee);
  const recentCalls = caller.calls.getRecentCalls(callee.id);
  expect(recentCalls.get()).toEqual([]);

  caller.calls.hangUp();

  expect(recentCalls.get()).toMatchObject([{ endReason: "hangUp" }]);
});
