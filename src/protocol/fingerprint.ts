import { sha256 } from "@noble/hashes/sha2.js";
import { bytesToHex, concatBytes, hexToBytes } from "@noble/hashes/utils.js";
import * as z from "zod";

/** The DER that precedes the 65-byte point in every P-256 SubjectPublicKeyInfo. */
const P256_SPKI_PREFIX = hexToBytes("3059301306072a8648ce3d020106082a8648ce3d030107034200");

export const fingerprintSchema = z.string().regex(/^[0-9a-f]{64}$/);

export function encodeSpki(publicKey: Uint8Array): Uint8Array {
  return concatBytes(P256_SPKI_PREFIX, publicKey);
}

export function computeFingerprint(publicKey: Uint8Array): string {
  return bytesToHex(sha256(encodeSpki(publicKey)));
}

/** Returns the first 32 hex characters as 8 uppercase groups of 4. */
export function splitFingerprint(fingerprint: string): string[] {
  return fingerprint.slice(0, 32).toUpperCase().match(/.{4}/g) ?? [];
}
