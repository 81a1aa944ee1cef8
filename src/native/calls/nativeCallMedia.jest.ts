import { beforeEach, expect, it, jest } from "@jest/globals";
import { DeviceEventEmitter, NativeModules } from "react-native";

import type * as NativeCallMedia from "./nativeCallMedia";

const TRACK = { id: "microphone", kind: "audio", enabled: true, remote: false, readyState: "live" };
const CANDIDATE = "candidate:1 1 udp 2122260223 192.168.1.20 50000 typ host";
const OFFER = { type: "offer", sdp: "v=0" };

/** A double of the native module, under the real react-native-webrtc JavaScript. */
const nativeModule = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  requestPermission: jest.fn(async () => true),
  getUserMedia: jest.fn((_constraints, onSuccess: (streamId: string, tracks: object[]) => void) =>
    onSuccess("stream", [{ ...TRACK }]),
  ),
  peerConnectionInit: jest.fn((_configuration: object, _id: number) => true),
  peerConnectionAddTrack: jest.fn(() => {
    const rtpParameters = { codecs: [], headerExtensions: [], encodings: [], rtcp: {} };
    const sender = { id: "sender", rtpParameters };
    return {
      transceiverOrder: 0,
      sender,
      transceiver: { sender, receiver: { id: "receiver", rtpParameters } },
    };
  }),
  peerConnectionCreateOffer: jest.fn(async () => ({ sdpInfo: OFFER, transceiversInfo: [] })),
  peerConnectionSetLocalDescription: jest.fn(async (_id, _description) => ({
    sdpInfo: OFFER,
    transceiversInfo: [],
  })),
  peerConnectionAddICECandidate: jest.fn(async (_id, _candidate) => OFFER),
  peerConnectionGetStats: jest.fn(async () =>
    JSON.stringify([
      ["source", { type: "media-source", audioLevel: 0.9 }],
      ["inbound", { type: "inbound-rtp", audioLevel: 0.25 }],
    ]),
  ),
  peerConnectionClose: jest.fn(),
  mediaStreamTrackSetEnabled: jest.fn(),
  mediaStreamRemoveTrack: jest.fn(),
  mediaStreamTrackRelease: jest.fn(),
  mediaStreamRelease: jest.fn(),
};
NativeModules.WebRTCModule = nativeModule;

// The library logs every operation, and reads NativeModules at import.
jest.spyOn(console, "debug").mockImplementation(() => {});
jest.spyOn(console, "log").mockImplementation(() => {});
const { createNativeCallMedia } = jest.requireActual<typeof NativeCallMedia>("./nativeCallMedia");

const options = {
  localAddress: "192.168.1.20",
  remoteAddress: "192.168.1.21",
  onCandidate: jest.fn(),
  onStateChange: jest.fn(),
};

async function openConnection() {
  const connection = await createNativeCallMedia().open(options);
  const pcId = nativeModule.peerConnectionInit.mock.calls[0]?.[1];
  return { connection, pcId };
}

beforeEach(() => {
  jest.clearAllMocks();
});

it("uses no ICE server and no TCP candidate", async () => {
  await openConnection();

  expect(nativeModule.peerConnectionInit.mock.calls[0]?.[0]).toEqual({
    iceServers: [],
    tcpCandidatePolicy: "disabled",
  });
});

it("applies its offer and returns the SDP", async () => {
  const { connection, pcId } = await openConnection();

  expect(await connection.createOffer()).toBe(OFFER.sdp);
  expect(nativeModule.peerConnectionSetLocalDescription.mock.calls).toEqual([[pcId, OFFER]]);
});

it("reports a gathered candidate", async () => {
  const { pcId } = await openConnection();

  const candidate = { candidate: CANDIDATE, sdpMLineIndex: 0, sdpMid: "0" };
  DeviceEventEmitter.emit("peerConnectionGotICECandidate", { pcId, sdp: OFFER, candidate });

  expect(options.onCandidate.mock.calls).toEqual([[CANDIDATE]]);
});

it("adds a remote candidate to the audio section", async () => {
  const { connection, pcId } = await openConnection();

  await connection.addCandidate(CANDIDATE);

  expect(nativeModule.peerConnectionAddICECandidate.mock.calls).toEqual([
    [pcId, { candidate: CANDIDATE, sdpMLineIndex: 0 }],
  ]);
});

it("maps the connection states", async () => {
  const { pcId } = await openConnection();

  for (const connectionState of ["connecting", "connected", "disconnected", "failed"]) {
    DeviceEventEmitter.emit("peerConnectionStateChanged", { pcId, connectionState });
  }

  expect(options.onStateChange.mock.calls).toEqual([["connected"], ["interrupted"], ["failed"]]);
});

it("disables the native track on mute", async () => {
  const { connection } = await openConnection();

  connection.setMicrophoneEnabled(false);

  expect(nativeModule.mediaStreamTrackSetEnabled.mock.calls).toEqual([[-1, TRACK.id, false]]);
});

it("reads the level of the inbound audio", async () => {
  const { connection } = await openConnection();

  expect(await connection.getRemoteAudioLevel()).toBe(0.25);
});

it("releases the native track on close", async () => {
  const { connection, pcId } = await openConnection();

  connection.close();

  expect(nativeModule.peerConnectionClose.mock.calls).toEqual([[pcId]]);
  expect(nativeModule.mediaStreamTrackRelease.mock.calls).toEqual([[TRACK.id]]);
});

it("releases the native track if the connection cannot be created", async () => {
  nativeModule.peerConnectionInit.mockReturnValueOnce(false);

  await expect(openConnection()).rejects.toThrow("Failed to initialize PeerConnection");

  expect(nativeModule.mediaStreamTrackRelease.mock.calls).toEqual([[TRACK.id]]);
});
