import { describe, expect, it } from "vitest";

import {
  connectCall,
  createCallDevice,
  createCallDevices,
  expectCallReleased,
  flushSignals,
  ringDevice,
  waitForCallState,
} from "../../test/support/callDevice";
import { deliverText, listTexts } from "../../test/support/chatHelpers";
import { connectDevices } from "../../test/support/testDevice";
import { completeTransfer, createSource, listTransfers } from "../../test/support/transferHelpers";
import { waitUntil } from "../../test/support/waitUntil";

describe("placing a call", () => {
  it("rings on both devices", async () => {
    const { caller, callee } = await createCallDevices();

    await ringDevice(caller, callee);

    expect(caller.calls.current.get()).toMatchObject({
      peerId: callee.id,
      direction: "outgoing",
      state: "ringing",
    });
    expect(callee.calls.current.get()).toMatchObject({
      peerId: caller.id,
      direction: "incoming",
      state: "ringing",
    });
  });

  it("keeps both microphones closed while ringing", async () => {
    const { caller, callee } = await createCallDevices();

    await ringDevice(caller, callee);

    expect([...caller.callMedia.connections, ...callee.callMedia.connections]).toEqual([]);
  });

  it("starts one call for a double tap", async () => {
    const { caller, callee } = await createCallDevices();

    await Promise.all([caller.calls.placeCall(callee.id), caller.calls.placeCall(callee.id)]);
    await flushSignals(caller, callee);

    expect(callee.receivedSignals.map(({ kind }) => kind)).toEqual(["invite"]);
  });

  it("does nothing without a session", async () => {
    const { caller, callee } = await createCallDevices();
    caller.sessions.disconnect(callee.id);
    await waitUntil(() => !caller.sessions.getSession(callee.id));

    await caller.calls.placeCall(callee.id);

    expect(caller.calls.current.get()).toBeNull();
  });

  it("prompts for a denied microphone instead of ringing", async () => {
    const { caller, callee } = await createCallDevices();
    caller.permissions.statuses.microphone = "denied";

    await caller.calls.placeCall(callee.id);

    expect(caller.calls.prompt.get()).toEqual({ kind: "microphone" });
    expect(caller.calls.current.get()).toBeNull();
  });

  it("explains the calling account before the first call", async () => {
    const { caller, callee } = await createCallDevices();
    caller.systemCalls.availability = "needsAccount";

    await caller.calls.placeCall(callee.id);

    expect(caller.calls.prompt.get()).toEqual({ kind: "callingAccount", peerId: callee.id });
    expect(caller.calls.current.get()).toBeNull();
  });

  it("calls without the calling account once it has been explained", async () => {
    const { caller, callee } = await createCallDevices();
    caller.systemCalls.availability = "needsAccount";
    await caller.calls.placeCall(callee.id);

    await caller.calls.placeCall(callee.id);

    expect(caller.calls.current.get()?.state).toBe("ringing");
  });

  it("ends with one active call when both devices call at once", async () => {
    const { caller, callee } = await createCallDevices();

    await Promise.all([caller.calls.placeCall(callee.id), callee.calls.placeCall(caller.id)]);
    await waitForCallState(caller, "active");
    await waitForCallState(callee, "active");

    for (const [device, peer] of [
      [caller, callee],
      [callee, caller],
    ] as const) {
      expect(device.systemCalls.calls.size).toBe(1);
      expect(device.calls.getRecentCalls(peer.id).get()).toEqual([]);
    }
  });
});

describe("a second caller", () => {
  async function callBusyDevice() {
    const { caller, callee } = await createCallDevices();
    const secondCaller = await createCallDevice("Phone C");
    await connectDevices(secondCaller, callee);
    await connectCall(caller, callee);
    await secondCaller.calls.placeCall(callee.id);
    await waitForCallState(secondCaller, "declined");
    return { caller, callee, secondCaller };
  }

  it("gets busy", async () => {
    const { secondCaller } = await callBusyDevice();

    expect(secondCaller.calls.lastCall.get()?.endReason).toBe("busy");
    await expectCallReleased(secondCaller);
  });

  it("leaves the first call active", async () => {
    const { caller, callee } = await callBusyDevice();

    expect(callee.calls.current.get()).toMatchObject({ peerId: caller.id, state: "active" });
  });

  it("is recorded as a missed call", async () => {
    const { callee, secondCaller } = await callBusyDevice();

    expect(callee.calls.getRecentCalls(secondCaller.id).get()).toMatchObject([{ state: "missed" }]);
  });
});

describe("an active call", () => {
  it("disables the microphone on mute and tells the peer", async () => {
    const { caller, callee } = await createCallDevices();
    await connectCall(caller, callee);

    caller.calls.setMuted(true);
    await flushSignals(caller, callee);

    expect(caller.callMedia.connections[0]?.isMicrophoneEnabled).toBe(false);
    expect(callee.calls.current.get()?.isPeerMuted).toBe(true);
  });

  it("starts muted if the caller muted while ringing", async () => {
    const { caller, callee } = await createCallDevices();
    await ringDevice(caller, callee);
    caller.calls.setMuted(true);

    await callee.calls.answerCall();
    await waitForCallState(callee, "active");

    expect(caller.callMedia.connections[0]?.isMicrophoneEnabled).toBe(false);
    expect(callee.calls.current.get()?.isPeerMuted).toBe(true);
  });

  it("reports speech from the remote audio level", async () => {
    const { caller, callee } = await createCallDevices();
    await connectCall(caller, callee);

    for (const connection of caller.callMedia.connections) connection.remoteAudioLevel = 0.3;

    expect(await waitUntil(caller.calls.isPeerSpeaking.get)).toBe(true);
  });

  it("lets a message and a file through", async () => {
    const { caller, callee } = await createCallDevices();
    await connectCall(caller, callee);

    await deliverText(caller, callee, "Sending it now");
    const { received } = await completeTransfer(caller, callee, [createSource("notes.pdf", 1_000_000)]);

    expect(listTexts(callee, caller)).toEqual(["Sending it now"]);
    expect(listTransfers(callee, received.id)).toMatchObject([{ state: "done" }]);
    expect(callee.calls.current.get()?.state).toBe("active");
  });

  it("releases everything after each of ten consecutive calls", async () => {
    const { caller, callee } = await createCallDevices();

    for (let callIndex = 0; callIndex < 10; callIndex += 1) {
      await connectCall(caller, callee);
      expect(caller.callMedia.connections[callIndex]?.isMicrophoneEnabled).toBe(true);
      caller.calls.setMuted(true);
      (callIndex % 2 === 0 ? caller : callee).calls.hangUp();
      await expectCallReleased(caller, callee);
    }
  });

  it("tells the peer when the services are disposed of", async () => {
    const { caller, callee } = await createCallDevices();
    await connectCall(caller, callee);

    await caller.dispose();

    await expectCallReleased(caller, callee);
    expect(callee.calls.lastCall.get()?.endReason).toBe("peerHangUp");
  });
});
