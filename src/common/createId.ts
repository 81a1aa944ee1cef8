import { bytesToHex, randomBytes } from "@noble/hashes/utils.js";

/** Returns a random lowercase version 4 UUID. */
export function createId(): string {
  const hex = bytesToHex(randomBytes(16));
  const variantDigit = (8 + (parseInt(hex.charAt(16), 16) % 4)).toString(16);
  return `${hex.slice(0, 8)}-${hex.slice(8, 12)}-4${hex.slice(13, 16)}-${variantDigit}${hex.slice(17, 20)}-${hex.slice(20)}`;
}
