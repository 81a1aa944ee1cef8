import { concatBytes, hexToBytes, randomBytes, utf8ToBytes } from "@noble/hashes/utils.js";

import { p256 } from "../common/p256";
import type { TlsCredentials } from "../platform/sockets";
import { encodeSpki } from "./fingerprint";
import { generateKeyPair } from "./handshake";

const TAG = {
  integer: 0x02,
  bitString: 0x03,
  octetString: 0x04,
  objectIdentifier: 0x06,
  utf8String: 0x0c,
  utcTime: 0x17,
  generalizedTime: 0x18,
  sequence: 0x30,
  set: 0x31,
  explicit0: 0xa0,
  explicit1: 0xa1,
};

const OID_COMMON_NAME = "550403";
const OID_EC_PUBLIC_KEY = "2a8648ce3d0201";
const OID_P256 = "2a8648ce3d030107";
const OID_ECDSA_WITH_SHA256 = "2a8648ce3d040302";

function encodeLength(length: number): number[] {
  if (length < 0x80) return [length];
  return length < 0x100 ? [0x81, length] : [0x82, length >> 8, length & 0xff];
}

function encodeDer(tag: number, ...parts: Uint8Array[]): Uint8Array {
  const content = concatBytes(...parts);
  return concatBytes(Uint8Array.of(tag, ...encodeLength(content.length)), content);
}

const encodeSequence = (...parts: Uint8Array[]): Uint8Array => encodeDer(TAG.sequence, ...parts);
const encodeInteger = (...bytes: number[]): Uint8Array => encodeDer(TAG.integer, Uint8Array.from(bytes));
const encodeOid = (hex: string): Uint8Array => encodeDer(TAG.objectIdentifier, hexToBytes(hex));
const encodeBitString = (bytes: Uint8Array): Uint8Array => encodeDer(TAG.bitString, Uint8Array.of(0), bytes);

/** Creates an ephemeral P-256 key with a self-signed X.509 certificate that says nothing about the device. */
export function createTlsCredentials(): TlsCredentials {
  const { privateKey, publicKey } = generateKeyPair();
  const signatureAlgorithm = encodeSequence(encodeOid(OID_ECDSA_WITH_SHA256));
  const name = encodeSequence(
    encodeDer(
      TAG.set,
      encodeSequence(encodeOid(OID_COMMON_NAME), encodeDer(TAG.utf8String, utf8ToBytes("Lanyard"))),
    ),
  );
  // The validity period is unbounded (RFC 5280, 4.1.2.5), so that a wrong clock cannot prevent a connection.
  const validity = encodeSequence(
    encodeDer(TAG.utcTime, utf8ToBytes("700101000000Z")),
    encodeDer(TAG.generalizedTime, utf8ToBytes("99991231235959Z")),
  );
  const version3 = encodeDer(TAG.explicit0, encodeInteger(2));
  // The leading 1 keeps the integer positive and minimally encoded.
  const serialNumber = encodeInteger(1, ...randomBytes(15));
  const tbsCertificate = encodeSequence(
    version3,
    serialNumber,
    signatureAlgorithm,
    name,
    validity,
    name,
    encodeSpki(publicKey),
  );
  const signature = p256.sign(tbsCertificate, privateKey, { format: "der" });

  const ecPrivateKey = encodeSequence(
    encodeInteger(1),
    encodeDer(TAG.octetString, privateKey),
    encodeDer(TAG.explicit1, encodeBitString(publicKey)),
  );
  return {
    certificateDer: encodeSequence(tbsCertificate, signatureAlgorithm, encodeBitString(signature)),
    privateKeyDer: encodeSequence(
      encodeInteger(0),
      encodeSequence(encodeOid(OID_EC_PUBLIC_KEY), encodeOid(OID_P256)),
      encodeDer(TAG.octetString, ecPrivateKey),
    ),
    publicKey,
  };
}
