import { describe, expect, it } from "@jest/globals";

import { loadSystemCalls } from "../../../test/support/callKeepDouble";

const callId = "0b0e8f0e-6c5b-4f0a-9d57-3d1f6a2c9e11";
const callUUID = callId;

async function startCall(os: "ios" | "android", direction: "incoming" | "outgoing") {
  const loaded = loadSystemCalls(os);
  const isShown = await loaded.systemCalls.startCall({ callId, direction, peerName: "112" });
  return { ...loaded, isShown };
}

describe.each(["ios", "android"] as const)("on %s", (os) => {
  it.each([
    ["PerformAnswerCallAction", {}, { type: "answer" }],
    ["PerformEndCallAction", {}, { type: "end" }],
    ["DidPerformSetMutedCallAction", { muted: true }, { type: "mute", isMuted: true }],
    ["DidToggleHoldAction", { hold: true }, { type: "hold", isHeld: true }],
  ])("follows %s", async (name, payload, expectedEvent) => {
    const { emitNativeEvent, events } = await startCall(os, "incoming");

    emitNativeEvent(name, { callUUID, ...payload });

    expect(events).toEqual([{ callId, ...expectedEvent }]);
  });

  it("answers the system's call when the app answers, and drops the echo", async () => {
    const { systemCalls, nativeModule, emitNativeEvent, events } = await startCall(os, "incoming");

    systemCalls.reportAnswered(callId);
    emitNativeEvent("PerformAnswerCallAction", { callUUID });

    expect(nativeModule.answerIncomingCall.mock.calls).toEqual([[callId]]);
    expect(events).toEqual([]);
  });

  it("does not answer again after the system has", async () => {
    const { systemCalls, nativeModule, emitNativeEvent } = await startCall(os, "incoming");
    emitNativeEvent("PerformAnswerCallAction", { callUUID });

    systemCalls.reportAnswered(callId);

    expect(nativeModule.answerIncomingCall).not.toHaveBeenCalled();
  });

  it("does not end again after the system has", async () => {
    const { systemCalls, nativeModule, emitNativeEvent } = await startCall(os, "incoming");
    emitNativeEvent("PerformEndCallAction", { callUUID });

    systemCalls.endCall(callId, "local");

    expect([...nativeModule.endCall.mock.calls, ...nativeModule.reportEndCallWithUUID.mock.calls]).toEqual(
      [],
    );
  });

  it("passes mute to the system", async () => {
    const { systemCalls, nativeModule } = await startCall(os, "outgoing");

    systemCalls.setMuted(callId, true);

    expect(nativeModule.setMutedCall.mock.calls).toEqual([[callId, true]]);
  });

  it("enables the proximity sensor", () => {
    const { systemCalls, proximitySensor } = loadSystemCalls(os);

    systemCalls.setProximitySensorEnabled(true);

    expect(proximitySensor.setEnabled.mock.calls).toEqual([[true]]);
  });

  it("selects the speaker and then the earpiece", async () => {
    const { systemCalls, nativeModule } = await startCall(os, "outgoing");

    systemCalls.setSpeakerOn(callId, true);
    systemCalls.setSpeakerOn(callId, false);

    expect(nativeModule.setAudioRoute.mock.calls).toEqual([
      [callId, "Speaker"],
      [callId, "Phone"],
    ]);
  });

  it("starts an outgoing call on the earpiece, and leaves it afterwards", async () => {
    const { systemCalls, setAudioModeAsync } = await startCall(os, "outgoing");

    systemCalls.endCall(callId, "local");

    expect(setAudioModeAsync.mock.calls).toEqual([
      [expect.objectContaining({ shouldRouteThroughEarpiece: true })],
      [expect.not.objectContaining({ shouldRouteThroughEarpiece: true })],
    ]);
  });

  it("does not show a call that ends while it is starting", async () => {
    const { systemCalls, nativeModule } = loadSystemCalls(os);
    const isShown = systemCalls.startCall({ callId, direction: "incoming", peerName: "Phone A" });

    systemCalls.endCall(callId, "remote");

    expect(await isShown).toBe(false);
    expect(nativeModule.displayIncomingCall).not.toHaveBeenCalled();
  });
});

describe("CallKit", () => {
  it("is set up for audio only, without recents", async () => {
    const { nativeModule } = await startCall("ios", "incoming");

    expect(nativeModule.setup.mock.calls).toEqual([
      [
        expect.objectContaining({
          supportsVideo: false,
          includesCallsInRecents: false,
          audioSession: { mode: "AVAudioSessionModeVoiceChat" },
        }),
      ],
    ]);
  });

  it("displays an incoming call", async () => {
    const { nativeModule, isShown } = await startCall("ios", "incoming");

    expect(isShown).toBe(true);
    expect(nativeModule.displayIncomingCall.mock.calls).toEqual([
      [callId, "Lanyard", "generic", false, "112", true, false, false, false],
    ]);
  });

  it("reports an outgoing call as connected only once media connects", async () => {
    const { systemCalls, nativeModule } = await startCall("ios", "outgoing");
    systemCalls.reportAnswered(callId);
    expect(nativeModule.reportConnectedOutgoingCallWithUUID).not.toHaveBeenCalled();

    systemCalls.reportConnected(callId);

    expect(nativeModule.reportConnectedOutgoingCallWithUUID.mock.calls).toEqual([[callId]]);
  });

  it.each([
    ["failed", 1],
    ["remote", 2],
    ["unanswered", 3],
  ] as const)("reports cause %s as reason %i", async (cause, reason) => {
    const { systemCalls, nativeModule } = await startCall("ios", "incoming");

    systemCalls.endCall(callId, cause);

    expect(nativeModule.reportEndCallWithUUID.mock.calls).toEqual([[callId, reason]]);
  });

  it.each([
    ["DidChangeAudioRoute", { output: "Speaker", reason: 4 }, { type: "speaker", isSpeakerOn: true }],
    ["DidChangeAudioRoute", { output: "Receiver", reason: 4 }, { type: "speaker", isSpeakerOn: false }],
    ["DidDisplayIncomingCall", { callUUID, error: "Refused" }, { type: "displayFailed" }],
    ["ProviderReset", undefined, { type: "end" }],
  ])("follows %s with %j", async (name, payload, expectedEvent) => {
    const { emitNativeEvent, events } = await startCall("ios", "incoming");

    emitNativeEvent(name, payload);

    expect(events).toEqual([{ callId, ...expectedEvent }]);
  });

  it.each([
    ["DidActivateAudioSession", "audioSessionDidActivate"],
    ["DidDeactivateAudioSession", "audioSessionDidDeactivate"],
  ] as const)("forwards %s to WebRTC", async (name, method) => {
    const { emitNativeEvent, audioSession } = await startCall("ios", "incoming");

    emitNativeEvent(name);

    expect(audioSession[method]).toHaveBeenCalledTimes(1);
  });

  it("ends a call that the system starts after the app has ended it", () => {
    const { emitNativeEvent, nativeModule } = loadSystemCalls("ios");

    emitNativeEvent("DidReceiveStartCallAction", { callUUID, handle: "Lanyard" });

    expect(nativeModule.endCall.mock.calls).toEqual([[callId]]);
  });
});

describe("Telecom", () => {
  it("displays an incoming call without requesting any permission", async () => {
    const { nativeModule } = await startCall("android", "incoming");

    expect(nativeModule.displayIncomingCall.mock.calls).toEqual([[callId, "Lanyard", "112", false]]);
    expect(nativeModule.checkPhoneAccountPermission).not.toHaveBeenCalled();
  });

  it("never dials the peer's name", async () => {
    const { nativeModule } = await startCall("android", "outgoing");

    expect(nativeModule.startCall.mock.calls).toEqual([[callId, "Lanyard", "112", false]]);
  });

  it("activates the connection on answer", async () => {
    const { systemCalls, nativeModule } = await startCall("android", "incoming");

    systemCalls.reportAnswered(callId);

    expect(nativeModule.setCurrentCallActive.mock.calls).toEqual([[callId]]);
  });

  it("disconnects at the end", async () => {
    const { systemCalls, nativeModule } = await startCall("android", "outgoing");

    systemCalls.endCall(callId, "local");

    expect(nativeModule.reportEndCallWithUUID.mock.calls).toEqual([[callId, 2]]);
  });

  it.each(["app", "system"])(
    "unmutes the device when the %s ends a call that the app muted",
    async (source) => {
      const { systemCalls, nativeModule, emitNativeEvent } = await startCall("android", "outgoing");
      systemCalls.setMuted(callId, true);
      if (source === "system") emitNativeEvent("PerformEndCallAction", { callUUID });

      systemCalls.endCall(callId, "local");

      expect(nativeModule.setMutedCall).toHaveBeenLastCalledWith(callId, false);
    },
  );

  it("does not unmute a cellular call when a waiting call is missed", async () => {
    const { systemCalls, nativeModule } = await startCall("android", "incoming");

    systemCalls.endCall(callId, "unanswered");

    expect(nativeModule.setMutedCall).not.toHaveBeenCalled();
  });

  it("does not unmute a cellular call when a held call ends", async () => {
    const { systemCalls, nativeModule, emitNativeEvent } = await startCall("android", "outgoing");
    systemCalls.setMuted(callId, true);
    emitNativeEvent("DidToggleHoldAction", { callUUID, hold: true });

    systemCalls.endCall(callId, "remote");

    expect(nativeModule.setMutedCall).not.toHaveBeenCalledWith(callId, false);
  });

  it("activates a connection that Telecom creates after media has connected", async () => {
    const { systemCalls, nativeModule, emitNativeEvent } = await startCall("android", "outgoing");
    systemCalls.reportConnected(callId);
    nativeModule.setCurrentCallActive.mockClear();

    emitNativeEvent("DidReceiveStartCallAction", { callUUID });

    expect(nativeModule.setCurrentCallActive.mock.calls).toEqual([[callId]]);
  });

  it.each([
    ["DidChangeAudioRoute", { output: "SPEAKER" }, { type: "speaker", isSpeakerOn: true }],
    ["OnIncomingConnectionFailed", {}, { type: "displayFailed" }],
  ])("follows %s", async (name, payload, expectedEvent) => {
    const { emitNativeEvent, events } = await startCall("android", "incoming");

    emitNativeEvent(name, { callUUID, ...payload });

    expect(events).toEqual([{ callId, ...expectedEvent }]);
  });

  it("shows no call until the account is enabled", async () => {
    const { systemCalls, nativeModule } = loadSystemCalls("android");
    nativeModule.hasPhoneAccount.mockResolvedValue(false);

    expect(await systemCalls.getAvailability()).toBe("needsAccount");
    expect(await systemCalls.startCall({ callId, direction: "incoming", peerName: "Phone A" })).toBe(false);
  });

  it("registers no account on a device without Telecom", async () => {
    const { systemCalls, nativeModule } = loadSystemCalls("android");
    nativeModule.isConnectionServiceAvailable.mockResolvedValue(false);

    expect(await systemCalls.getAvailability()).toBe("unavailable");
    expect(nativeModule.registerPhoneAccount).not.toHaveBeenCalled();
  });
});
