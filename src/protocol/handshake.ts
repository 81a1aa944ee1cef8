import { hkdf } from "@noble/hashes/hkdf.js";
import { sha256 } from "@noble/hashes/sha2.js";
import { bytesToHex, concatBytes, hexToBytes, utf8ToBytes } from "@noble/hashes/utils.js";

import { p256 } from "../common/p256";
import { PROTOCOL_VERSION } from "./frameTypes";
import type { SessionKeys } from "./sealing";
import type { Hello } from "./sessionFrames";

export type Role = "initiator" | "responder";

export interface KeyPair {
  privateKey: Uint8Array;
  /** The 65-byte uncompressed point. */
  publicKey: Uint8Array;
}

export interface Transcript {
  sessionId: string;
  tlsPublicKey: Uint8Array;
  initiatorHello: Hello;
  responderHello: Hello;
}

const AES_KEY_BYTES = 32;

export function generateKeyPair(): KeyPair {
  const privateKey = p256.utils.randomSecretKey();
  return { privateKey, publicKey: p256.getPublicKey(privateKey, false) };
}

/** Encodes each field as a 32-bit big-endian byte count followed by its UTF-8. */
function encodeFields(fields: readonly (string | number)[]): Uint8Array {
  return concatBytes(
    ...fields.flatMap((field) => {
      const bytes = utf8ToBytes(String(field));
      const lengthPrefix = new Uint8Array(4);
      new DataView(lengthPrefix.buffer).setUint32(0, bytes.length);
      return [lengthPrefix, bytes];
    }),
  );
}

function listHelloFields(hello: Hello): (string | number)[] {
  return [hello.deviceId, hello.name, hello.identityKey, hello.sessionKey, hello.port, hello.purpose];
}

export function encodeTranscript({
  sessionId,
  tlsPublicKey,
  initiatorHello,
  responderHello,
}: Transcript): Uint8Array {
  return encodeFields([
    PROTOCOL_VERSION,
    sessionId,
    bytesToHex(tlsPublicKey),
    ...listHelloFields(initiatorHello),
    ...listHelloFields(responderHello),
  ]);
}

function encodeSignedMessage(role: Role, transcript: Uint8Array): Uint8Array {
  return concatBytes(encodeFields([`lanyard ${role} signature`]), transcript);
}

export function signTranscript(role: Role, transcript: Uint8Array, identityPrivateKey: Uint8Array): string {
  return bytesToHex(p256.sign(encodeSignedMessage(role, transcript), identityPrivateKey));
}

export function verifyTranscript(
  role: Role,
  transcript: Uint8Array,
  signature: string,
  identityKey: string,
): boolean {
  // Other ECDSA implementations do not normalise s, and the handshake does not need unique signatures.
  return p256.verify(hexToBytes(signature), encodeSignedMessage(role, transcript), hexToBytes(identityKey), {
    lowS: false,
  });
}

/** Throws if `remoteSessionKey` is not a point on the curve. */
export function deriveSessionKeys(
  role: Role,
  transcript: Uint8Array,
  sessionPrivateKey: Uint8Array,
  remoteSessionKey: string,
): SessionKeys {
  // The compressed point is a parity byte followed by the x coordinate, which is the ECDH secret.
  const secret = p256.getSharedSecret(sessionPrivateKey, hexToBytes(remoteSessionKey)).subarray(1);
  const salt = sha256(transcript);
  const deriveKey = (sender: Role): Uint8Array =>
    hkdf(sha256, secret, salt, utf8ToBytes(`lanyard ${sender} key`), AES_KEY_BYTES);
  return {
    sendKey: deriveKey(role),
    receiveKey: deriveKey(role === "initiator" ? "responder" : "initiator"),
  };
}
