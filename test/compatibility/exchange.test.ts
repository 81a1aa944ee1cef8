import { readFileSync } from "node:fs";

import { describe, expect, it } from "vitest";

import { decodeJson } from "../../src/common/json";
import { callSignalFrame } from "../../src/protocol/callFrames";
import { messageAckFrame, messageFrame } from "../../src/protocol/chatFrames";
import { computeFingerprint } from "../../src/protocol/fingerprint";
import { FrameDecoder } from "../../src/protocol/frameDecoder";
import { decodeChunkPayload } from "../../src/protocol/frameEncoder";
import type { Frame } from "../../src/protocol/frameTypes";
import {
  deriveSessionKeys,
  encodeTranscript,
  verifyTranscript,
  type Role,
} from "../../src/protocol/handshake";
import { petFrame } from "../../src/protocol/petFrames";
import { unsealPayload } from "../../src/protocol/sealing";
import * as sessionFrames from "../../src/protocol/sessionFrames";
import * as transferFrames from "../../src/protocol/transferFrames";
import { parseFrame } from "../../src/sessions/secureChannel";
import { EXCHANGE_FIXTURE_PATH } from "./fixturePaths";

const SHA_256 = "a391f8fafe47bafcd1a995010dc99f3945e5a0a975821ed8e198fd2f315439fb";

/** The first that matches names the frame, so the proof precedes the approval, which has no field. */
const DEFINITIONS = Object.entries({
  proof: sessionFrames.proofFrame,
  approval: sessionFrames.approvalFrame,
  profile: sessionFrames.profileFrame,
  sessionReject: sessionFrames.sessionRejectFrame,
  message: messageFrame,
  messageAck: messageAckFrame,
  fileMeta: transferFrames.fileMetaFrame,
  fileDone: transferFrames.fileDoneFrame,
  transferAccept: transferFrames.transferAcceptFrame,
  transferAck: transferFrames.transferAckFrame,
  transferReject: transferFrames.transferRejectFrame,
  callSignal: callSignalFrame,
  pet: petFrame,
});

const exchange = JSON.parse(readFileSync(EXCHANGE_FIXTURE_PATH, "utf8"));

function decodeFrames(sender: Role) {
  const frames: Frame[] = [];
  const decoder = new FrameDecoder({
    getMaxPayloadBytes: () => 1024 * 1024,
    onFrame: (frame) => frames.push(frame),
    onDiscard: (reason) => expect.fail(reason),
  });
  for (const base64 of exchange[sender].writes) decoder.push(Buffer.from(base64, "base64"));
  return frames;
}

function readHandshake() {
  const [[initiatorFrame], [responderFrame]] = [decodeFrames("initiator"), decodeFrames("responder")];
  const initiatorHello = sessionFrames.helloSchema.parse(decodeJson(initiatorFrame.payload));
  const responderHello = sessionFrames.responderHelloSchema.parse(decodeJson(responderFrame.payload));
  const tlsPublicKey = Buffer.from(exchange.tlsPublicKey, "hex");
  const transcript = encodeTranscript({
    sessionId: initiatorFrame.id,
    tlsPublicKey,
    initiatorHello,
    responderHello,
  });
  return { initiatorHello, responderHello, transcript };
}

/** Returns a [name, payload] pair for each frame after the `hello` that `receiver` gets. */
function receiveFrames(receiver: Role) {
  const sender = receiver === "initiator" ? "responder" : "initiator";
  const handshake = readHandshake();
  const privateKey = Buffer.from(exchange[receiver].sessionPrivateKey, "hex");
  const { sessionKey } = handshake[`${sender}Hello`];
  const { receiveKey } = deriveSessionKeys(receiver, handshake.transcript, privateKey, sessionKey);

  return decodeFrames(sender)
    .slice(1)
    .map((frame) => {
      if (frame.type === "chunk") {
        const { chunkIndex, bytes } = decodeChunkPayload(frame.payload);
        const { fileIndex } = transferFrames.parseTransferId(frame.id);
        return ["chunk", { fileIndex, chunkIndex, text: Buffer.from(bytes).toString() }];
      }
      const payload = unsealPayload(receiveKey, frame);
      const unsealedFrame = { ...frame, scope: payload.scope, payload };
      const matches = DEFINITIONS.map(([name, definition]) => [name, parseFrame(definition, unsealedFrame)]);
      return matches.find(([, parsedPayload]) => parsedPayload !== undefined);
    });
}

function describeOffer(attempt: number, name: string) {
  return {
    attempt,
    isAttachment: false,
    summary: { fileCount: 1, totalBytes: 10, firstNames: [name], directoryName: null, isAllMedia: false },
    files: [{ index: 0, name, directoryPath: [], mimeType: "text/plain", sizeBytes: 10, sha256: SHA_256 }],
  };
}

const SDP =
  "v=0\r\no=- 1 2 IN IP4 127.0.0.1\r\ns=-\r\nt=0 0\r\nm=audio 9 UDP/TLS/RTP/SAVPF 111\r\nc=IN IP4 0.0.0.0\r\n";

describe("the version 1 exchange", () => {
  it("has all ten frame types", () => {
    const frames = [...decodeFrames("initiator"), ...decodeFrames("responder")];
    expect([...new Set(frames.map(({ type }) => type))].sort().join(" ")).toBe(
      "accept ack callSignal chunk fileDone fileMeta hello msg pet reject",
    );
  });

  it("starts with a hello from each device", () => {
    const common = { port: 47474, purpose: "session" };
    expect(readHandshake()).toMatchObject({
      initiatorHello: { ...common, deviceId: "00000000-0000-4000-8000-000000000001", name: "Fixture phone" },
      responderHello: { ...common, deviceId: "00000000-0000-4000-8000-000000000002", name: "Kitchen tablet" },
    });
  });

  it("proves the responder's fingerprint", () => {
    const { transcript, responderHello } = readHandshake();
    const { signature, identityKey } = responderHello;
    expect(verifyTranscript("responder", transcript, signature, identityKey)).toBe(true);
    expect(computeFingerprint(Buffer.from(identityKey, "hex"))).toBe(
      "5a07a723c7956830ae2e6be0ef71b3991162f5ea42d2d54b869cf216734d78d3",
    );
  });

  it("proves the initiator's fingerprint", () => {
    const { transcript, initiatorHello } = readHandshake();
    const [[, { signature }]] = receiveFrames("responder");
    expect(verifyTranscript("initiator", transcript, signature, initiatorHello.identityKey)).toBe(true);
    expect(computeFingerprint(Buffer.from(initiatorHello.identityKey, "hex"))).toBe(
      "f857ae4ed6e34e33761aea25caaee3fe54a15960fb92dcd63a375ab121deb2a9",
    );
  });

  it("is understood by the responder", () => {
    expect(receiveFrames("responder")).toEqual([
      ["proof", { signature: expect.stringMatching(/^[0-9a-f]{128}$/) }],
      ["pet", { species: "rabbit", food: "carrot", mood: "happy", lifeStage: "baby" }],
      ["message", { kind: "text", text: "Hello 👋" }],
      ["fileMeta", describeOffer(1, "sent.txt")],
      ["chunk", { fileIndex: 0, chunkIndex: 0, text: "sent bytes" }],
      ["fileDone", { indexes: [0] }],
      ["fileMeta", describeOffer(2, "declined.txt")],
      ["callSignal", { kind: "invite" }],
      [
        "callSignal",
        {
          kind: "candidate",
          candidate: "candidate:1 1 udp 2122260223 192.168.1.1 50000 typ host generation 0",
        },
      ],
      ["callSignal", { kind: "offer", sdp: SDP }],
      ["callSignal", { kind: "end", reason: "hangUp" }],
      ["sessionReject", { reason: "closed" }],
    ]);
  });

  it("is understood by the initiator", () => {
    expect(receiveFrames("initiator")).toEqual([
      ["approval", {}],
      ["pet", { species: "cat", food: null, mood: "calm", lifeStage: "baby" }],
      ["profile", { invitationToken: "b2".repeat(32) }],
      ["messageAck", {}],
      ["transferAccept", { positions: [[0, 0]] }],
      ["transferAck", { positions: [], verified: [0] }],
      ["transferReject", { from: "receiver", attempt: 2, reason: "declined" }],
      ["callSignal", { kind: "accept" }],
      [
        "callSignal",
        {
          kind: "candidate",
          candidate: "candidate:1 1 udp 2122260223 192.168.1.2 50000 typ host generation 0",
        },
      ],
      ["callSignal", { kind: "answer", sdp: SDP }],
    ]);
  });
});
