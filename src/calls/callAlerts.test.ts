import { describe, expect, it } from "vitest";

import {
  connectCall,
  createCallDevices,
  expectCallReleased,
  flushSignals,
  getCallId,
  ringDevice,
  waitForCallState,
} from "../../test/support/callDevice";

describe("with the system's call screen", () => {
  it("shows the incoming call there, and does not ring twice", async () => {
    const { caller, callee } = await createCallDevices();

    await ringDevice(caller, callee);

    expect([...callee.systemCalls.calls.values()]).toMatchObject([
      { direction: "incoming", peerName: "Phone A" },
    ]);
    expect(callee.callTones.tone).toBeNull();
  });

  it("connects a call that is answered there", async () => {
    const { caller, callee } = await createCallDevices();
    await ringDevice(caller, callee);

    callee.systemCalls.emit({ type: "answer", callId: getCallId(callee) });
    await waitForCallState(callee, "active");

    expect(callee.systemCalls.calls.get(getCallId(callee))?.state).toBe("connected");
  });

  it("answers on the lock screen, where a permission request never settles", async () => {
    const { caller, callee } = await createCallDevices();
    callee.permissions.request = () => new Promise(() => {});
    await ringDevice(caller, callee);

    callee.systemCalls.emit({ type: "answer", callId: getCallId(callee) });
    await waitForCallState(caller, "active");

    expect(callee.callMedia.connections).toHaveLength(1);
  });

  it("declines a ringing call that is ended there", async () => {
    const { caller, callee } = await createCallDevices();
    await ringDevice(caller, callee);

    callee.systemCalls.emit({ type: "end", callId: getCallId(callee) });

    await expectCallReleased(caller, callee);
    expect(caller.calls.lastCall.get()?.state).toBe("declined");
  });

  it("follows its mute button", async () => {
    const { caller, callee } = await createCallDevices();
    await connectCall(caller, callee);

    caller.systemCalls.emit({ type: "mute", callId: getCallId(caller), isMuted: true });

    expect(caller.callMedia.connections[0]?.isMicrophoneEnabled).toBe(false);
  });

  it("follows its speaker button", async () => {
    const { caller, callee } = await createCallDevices();
    await connectCall(caller, callee);

    caller.systemCalls.emit({ type: "speaker", callId: getCallId(caller), isSpeakerOn: true });

    expect(caller.calls.current.get()?.isSpeakerOn).toBe(true);
  });

  it("passes the app's mute and speaker buttons to it", async () => {
    const { caller, callee } = await createCallDevices();
    await connectCall(caller, callee);

    caller.calls.setMuted(true);
    caller.calls.setSpeakerOn(true);

    expect(caller.systemCalls.calls.get(getCallId(caller))).toMatchObject({
      isMuted: true,
      isSpeakerOn: true,
    });
  });

  it("silences both directions on hold", async () => {
    const { caller, callee } = await createCallDevices();
    await connectCall(caller, callee);

    caller.systemCalls.emit({ type: "hold", callId: getCallId(caller), isHeld: true });

    expect(caller.callMedia.connections[0]).toMatchObject({
      isMicrophoneEnabled: false,
      isPlaybackEnabled: false,
    });
  });

  it("stays muted after a muted call is resumed", async () => {
    const { caller, callee } = await createCallDevices();
    await connectCall(caller, callee);
    caller.calls.setMuted(true);
    caller.systemCalls.emit({ type: "hold", callId: getCallId(caller), isHeld: true });

    caller.calls.resumeCall();

    expect(caller.callMedia.connections[0]).toMatchObject({
      isMicrophoneEnabled: false,
      isPlaybackEnabled: true,
    });
  });

  it("ignores an event for another call", async () => {
    const { caller, callee } = await createCallDevices();
    await connectCall(caller, callee);

    caller.systemCalls.emit({ type: "end", callId: "another-call" });

    expect(caller.calls.current.get()?.state).toBe("active");
  });

  it("rings in the app if the system fails to show the call", async () => {
    const { caller, callee } = await createCallDevices();
    await ringDevice(caller, callee);

    callee.systemCalls.emit({ type: "displayFailed", callId: getCallId(callee) });

    expect(callee.callTones.tone).toBe("ringtone");
  });
});

describe("without the system's call screen", () => {
  async function ringWithoutAccount() {
    const { caller, callee } = await createCallDevices();
    callee.systemCalls.availability = "needsAccount";
    await ringDevice(caller, callee);
    return { caller, callee };
  }

  it("plays the ringtone in the foreground", async () => {
    const { callee } = await ringWithoutAccount();

    expect(callee.callTones.tone).toBe("ringtone");
    expect(callee.notifications.visible.get()).toEqual([]);
  });

  it("rings through a notification in the background", async () => {
    const { caller, callee } = await ringWithoutAccount();

    callee.appState.set("background");

    expect(callee.callTones.tone).toBeNull();
    expect(callee.notifications.visible.get()).toEqual([
      { kind: "call", peerId: caller.id, title: "Phone A", body: "Incoming call" },
    ]);
  });

  it("replaces the notification when the call is missed", async () => {
    const { caller, callee } = await ringWithoutAccount();
    callee.appState.set("background");

    caller.calls.hangUp();
    await flushSignals(caller, callee);

    expect(callee.notifications.visible.get()).toMatchObject([{ kind: "missedCall", body: "Missed call" }]);
  });
});

it("plays ringback to the caller until the call is answered", async () => {
  const { caller, callee } = await createCallDevices();
  await ringDevice(caller, callee);
  expect(caller.callTones.tone).toBe("ringback");

  await callee.calls.answerCall();
  await flushSignals(callee, caller);

  expect(caller.callTones.tone).toBeNull();
});

describe("the proximity sensor", () => {
  it("is enabled for the caller, but not for the callee, while the call rings", async () => {
    const { caller, callee } = await createCallDevices();

    await ringDevice(caller, callee);

    expect(caller.systemCalls.isProximitySensorEnabled).toBe(true);
    expect(callee.systemCalls.isProximitySensorEnabled).toBe(false);
  });

  it("is enabled for the callee after the answer", async () => {
    const { caller, callee } = await createCallDevices();

    await connectCall(caller, callee);

    expect(callee.systemCalls.isProximitySensorEnabled).toBe(true);
  });

  it("is disabled on the speaker", async () => {
    const { caller, callee } = await createCallDevices();
    await connectCall(caller, callee);

    caller.calls.setSpeakerOn(true);

    expect(caller.systemCalls.isProximitySensorEnabled).toBe(false);
  });
});

it("closes the calling account prompt when a call arrives", async () => {
  const { caller, callee } = await createCallDevices();
  callee.systemCalls.availability = "needsAccount";
  await callee.calls.placeCall(caller.id);
  expect(callee.calls.prompt.get()?.kind).toBe("callingAccount");

  await ringDevice(caller, callee);

  expect(callee.calls.prompt.get()).toBeNull();
});
