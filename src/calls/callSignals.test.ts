import { describe, expect, it } from "vitest";

import { formatAudioSdp, formatHostCandidate } from "../../dev/fakeCallMedia";
import {
  connectCall,
  createCallDevice,
  createCallDevices,
  expectCallReleased,
  ringDevice,
  sendSignals,
  waitForCallState,
  type CallDevice,
} from "../../test/support/callDevice";
import { connectDevices } from "../../test/support/testDevice";
import type { CallSignal } from "../protocol/callFrames";

// The media adapter is a fake, so nothing is sent to these addresses.
const DISALLOWED_CANDIDATES = [
  "candidate:2 1 udp 1686052607 203.0.113.7 50000 typ srflx raddr 0.0.0.0 rport 0",
  "candidate:3 1 udp 41885439 203.0.113.8 3478 typ relay raddr 0.0.0.0 rport 0",
  formatHostCandidate("198.51.100.9"),
];

const SIGNALS_OF_A_CALL: CallSignal[] = [
  { kind: "accept" },
  { kind: "offer", sdp: formatAudioSdp() },
  { kind: "answer", sdp: formatAudioSdp() },
  { kind: "mute", isMuted: true },
  { kind: "end", reason: "hangUp" },
];

function getSignalId(device: CallDevice) {
  return device.receivedSignals[0]?.id ?? "";
}

/** The callee answers a call whose signals the test sends itself, under the id "call". */
async function answerScriptedCall() {
  const { caller, callee } = await createCallDevices();
  await sendSignals(caller, callee, "call", { kind: "invite" });
  await callee.calls.answerCall();
  return { caller, callee };
}

describe("candidates", () => {
  it("ignores relay, reflexive and off-LAN candidates from the peer", async () => {
    const { caller, callee } = await answerScriptedCall();
    const candidates = [...DISALLOWED_CANDIDATES, formatHostCandidate(caller.address)];

    await sendSignals(
      caller,
      callee,
      "call",
      { kind: "offer", sdp: formatAudioSdp() },
      ...candidates.map((candidate) => ({ kind: "candidate", candidate }) as const),
    );
    await waitForCallState(callee, "active");

    expect(callee.callMedia.connections[0]?.remoteCandidates).toEqual([formatHostCandidate(caller.address)]);
  });

  it("removes them from the peer's SDP", async () => {
    const { caller, callee } = await answerScriptedCall();

    await sendSignals(caller, callee, "call", { kind: "offer", sdp: formatAudioSdp(DISALLOWED_CANDIDATES) });

    expect(callee.callMedia.connections[0]?.remoteDescriptions).toEqual([formatAudioSdp()]);
  });

  it("sends no local address but the session's", async () => {
    const { caller, callee } = await createCallDevices();
    caller.callMedia.extraCandidates = DISALLOWED_CANDIDATES;

    await connectCall(caller, callee);

    expect(JSON.stringify(callee.receivedSignals)).not.toMatch(/203\.0\.113|198\.51\.100/);
  });

  it("queues a candidate that arrives before the offer", async () => {
    const { caller, callee } = await answerScriptedCall();
    const candidate = formatHostCandidate(caller.address);

    await sendSignals(
      caller,
      callee,
      "call",
      { kind: "candidate", candidate },
      { kind: "offer", sdp: formatAudioSdp() },
    );

    expect(callee.callMedia.connections[0]?.remoteCandidates).toEqual([candidate]);
  });

  it("ends the call if the offer has video", async () => {
    const { caller, callee } = await answerScriptedCall();
    const sdp = `${formatAudioSdp()}m=video 9 UDP/TLS/RTP/SAVPF 96\r\n`;

    await sendSignals(caller, callee, "call", { kind: "offer", sdp });

    await expectCallReleased(callee);
    expect(callee.calls.lastCall.get()?.endReason).toBe("mediaFailed");
  });
});

describe("signals that change nothing", () => {
  it("ignores signals for an unknown call", async () => {
    const { caller, callee } = await createCallDevices();
    await connectCall(caller, callee);
    const call = callee.calls.current.get();

    await sendSignals(caller, callee, "unknown", ...SIGNALS_OF_A_CALL);

    expect(callee.calls.current.get()).toBe(call);
  });

  it("ignores the call's id from another session", async () => {
    const { caller, callee } = await createCallDevices();
    const otherDevice = await createCallDevice("Phone C");
    await connectDevices(otherDevice, callee);
    await connectCall(caller, callee);
    const call = callee.calls.current.get();

    await sendSignals(otherDevice, callee, getSignalId(callee), ...SIGNALS_OF_A_CALL);

    expect(callee.calls.current.get()).toBe(call);
  });

  it("ignores a repeat of every signal during the call", async () => {
    const { caller, callee } = await createCallDevices();
    await connectCall(caller, callee);
    const getSnapshots = () =>
      JSON.stringify(
        [caller, callee].map((device) => [device.calls.current.get(), device.callMedia.connections]),
      );
    const expectedSnapshots = getSnapshots();

    await sendSignals(caller, callee, getSignalId(callee), ...callee.receivedSignals);
    await sendSignals(callee, caller, getSignalId(callee), ...caller.receivedSignals);

    expect(getSnapshots()).toBe(expectedSnapshots);
  });

  it("does not ring again for the late signals of a finished call", async () => {
    const { caller, callee } = await createCallDevices();
    await connectCall(caller, callee);
    callee.calls.hangUp();

    await sendSignals(caller, callee, getSignalId(callee), ...callee.receivedSignals);

    expect(callee.calls.current.get()).toBeNull();
    expect(callee.calls.getRecentCalls(caller.id).get()).toHaveLength(1);
  });

  it("does not let the caller answer for the callee", async () => {
    const { caller, callee } = await createCallDevices();
    await ringDevice(caller, callee);

    await sendSignals(
      caller,
      callee,
      getSignalId(callee),
      { kind: "accept" },
      { kind: "offer", sdp: formatAudioSdp() },
    );

    expect(callee.calls.current.get()?.state).toBe("ringing");
    expect(callee.callMedia.connections).toEqual([]);
  });
});
