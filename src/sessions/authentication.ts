import { bytesToHex, hexToBytes } from "@noble/hashes/utils.js";

import { createId } from "../common/createId";
import { decodeJson, encodeJson } from "../common/json";
import { HANDSHAKE_TIMEOUT_MS } from "../common/limits";
import { getErrorCode, type Logger } from "../common/logger";
import { sanitizePeerName } from "../common/names";
import type { ReadableStore } from "../common/store";
import type { IdentityService } from "../identity/identityService";
import type { DeviceClaim } from "../peers/peer";
import type { PeerService } from "../peers/peerService";
import { computeFingerprint } from "../protocol/fingerprint";
import { encodeFrame } from "../protocol/frameEncoder";
import { PROTOCOL_VERSION } from "../protocol/frameTypes";
import {
  deriveSessionKeys,
  encodeTranscript,
  generateKeyPair,
  signTranscript,
  verifyTranscript,
} from "../protocol/handshake";
import { helloSchema, proofFrame, responderHelloSchema, type Hello } from "../protocol/sessionFrames";
import type { FrameConnection } from "./frameConnection";
import { parseFrame, SecureChannel } from "./secureChannel";

export interface AuthenticationContext {
  identity: IdentityService;
  peers: PeerService;
  listeningPort: ReadableStore<number | null>;
  logger: Logger;
}

export interface HandshakeFailure {
  failure: "handshakeFailed" | "localUpdateRequired" | "remoteUpdateRequired";
}

/** The responder has proved its key, and has been sent nothing but `hello`. */
export interface AuthenticatedResponder {
  channel: SecureChannel;
  sendProof(invitationToken?: string): Promise<void>;
}

export interface AuthenticatedInitiator {
  channel: SecureChannel;
  purpose: Hello["purpose"];
  invitationToken: string | undefined;
}

const HANDSHAKE_FAILED: HandshakeFailure = { failure: "handshakeFailed" };

function createHello(
  { identity, listeningPort }: AuthenticationContext,
  sessionKey: Uint8Array,
  purpose: Hello["purpose"],
): Hello {
  return {
    deviceId: identity.deviceId,
    name: identity.displayName.get(),
    identityKey: bytesToHex(identity.publicKey),
    sessionKey: bytesToHex(sessionKey),
    port: listeningPort.get() ?? 0,
    purpose,
  };
}

function getDeviceClaim({ deviceId, name, identityKey }: Hello): DeviceClaim {
  return { deviceId, name: sanitizePeerName(name), fingerprint: computeFingerprint(hexToBytes(identityKey)) };
}

function getVersionFailure(remoteVersion: number): HandshakeFailure {
  return { failure: remoteVersion > PROTOCOL_VERSION ? "localUpdateRequired" : "remoteUpdateRequired" };
}

/** Bounds `handshake` by the handshake timeout, and closes the connection unless it succeeds. */
async function runHandshake<Result extends object>(
  connection: FrameConnection,
  logger: Logger,
  handshake: () => Promise<Result | HandshakeFailure>,
): Promise<Result | HandshakeFailure> {
  const timer = setTimeout(() => connection.close(), HANDSHAKE_TIMEOUT_MS);
  const result = await handshake().catch((error: unknown) => {
    logger.warn(`Handshake with ${connection.socket.remoteAddress} failed: ${getErrorCode(error)}`);
    return HANDSHAKE_FAILED;
  });
  clearTimeout(timer);
  if ("failure" in result) connection.close();
  return result;
}

/** The initiator's side of steps 1 and 2. The caller checks trust before it calls `sendProof`. */
export function authenticateResponder(
  context: AuthenticationContext,
  connection: FrameConnection,
  tlsPublicKey: Uint8Array,
  purpose: Hello["purpose"],
): Promise<AuthenticatedResponder | HandshakeFailure> {
  const { identity, logger } = context;
  return runHandshake<AuthenticatedResponder>(connection, logger, async () => {
    const sessionId = createId();
    const sessionKeyPair = generateKeyPair();
    const initiatorHello = createHello(context, sessionKeyPair.publicKey, purpose);
    void connection.write(encodeFrame("hello", sessionId, [encodeJson(initiatorHello)]));

    const frame = await connection.readFrame();
    if (frame && frame.version !== PROTOCOL_VERSION) return getVersionFailure(frame.version);
    const responderHello =
      frame?.type === "hello" && responderHelloSchema.safeParse(decodeJson(frame.payload)).data;
    if (!responderHello) return HANDSHAKE_FAILED;

    const transcript = encodeTranscript({ sessionId, tlsPublicKey, initiatorHello, responderHello });
    if (!verifyTranscript("responder", transcript, responderHello.signature, responderHello.identityKey)) {
      return HANDSHAKE_FAILED;
    }
    const keys = deriveSessionKeys(
      "initiator",
      transcript,
      sessionKeyPair.privateKey,
      responderHello.sessionKey,
    );
    const device = getDeviceClaim(responderHello);
    const channel = new SecureChannel({
      connection,
      sessionId,
      keys,
      device,
      remotePort: responderHello.port,
      logger,
    });
    return {
      channel,
      sendProof: (token) =>
        channel.send(proofFrame, sessionId, {
          signature: signTranscript("initiator", transcript, identity.privateKey),
          token,
        }),
    };
  });
}

/** The responder's side of steps 1 to 3. `waitForTurn` is awaited before any curve operation. */
export function authenticateInitiator(
  context: AuthenticationContext,
  connection: FrameConnection,
  tlsPublicKey: Uint8Array,
  waitForTurn: () => Promise<void>,
): Promise<AuthenticatedInitiator | HandshakeFailure> {
  const { identity, peers, logger } = context;
  return runHandshake<AuthenticatedInitiator>(connection, logger, async () => {
    const frame = await connection.readFrame();
    if (frame?.type !== "hello") return HANDSHAKE_FAILED;
    const sessionId = frame.id;
    if (frame.version !== PROTOCOL_VERSION) {
      void connection.write(
        encodeFrame("reject", sessionId, [encodeJson({ scope: "session", reason: "version" })]),
      );
      return getVersionFailure(frame.version);
    }
    const initiatorHello = helloSchema.safeParse(decodeJson(frame.payload)).data;
    if (!initiatorHello) return HANDSHAKE_FAILED;
    const device = getDeviceClaim(initiatorHello);
    if (peers.isBlocked(device.fingerprint) || device.fingerprint === identity.fingerprint)
      return HANDSHAKE_FAILED;

    await waitForTurn();
    if (connection.isClosed) return HANDSHAKE_FAILED;
    const sessionKeyPair = generateKeyPair();
    const responderHello = createHello(context, sessionKeyPair.publicKey, initiatorHello.purpose);
    const transcript = encodeTranscript({ sessionId, tlsPublicKey, initiatorHello, responderHello });
    const signature = signTranscript("responder", transcript, identity.privateKey);
    void connection.write(encodeFrame("hello", sessionId, [encodeJson({ ...responderHello, signature })]));

    const keys = deriveSessionKeys(
      "responder",
      transcript,
      sessionKeyPair.privateKey,
      initiatorHello.sessionKey,
    );
    const channel = new SecureChannel({
      connection,
      sessionId,
      keys,
      device,
      remotePort: initiatorHello.port,
      logger,
    });
    const sealedProof = await connection.readFrame();
    const proof = sealedProof && parseFrame(proofFrame, channel.unseal(sealedProof));
    if (!proof || !verifyTranscript("initiator", transcript, proof.signature, initiatorHello.identityKey)) {
      return HANDSHAKE_FAILED;
    }
    return { channel, purpose: initiatorHello.purpose, invitationToken: proof.token };
  });
}
