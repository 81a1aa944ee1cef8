import { gcm } from "@noble/ciphers/aes.js";
import { randomBytes } from "@noble/hashes/utils.js";

export const GCM_NONCE_BYTES = 12;

export interface EncryptedBytes {
  nonce: Uint8Array;
  /** The ciphertext, then the 16-byte tag. */
  body: Uint8Array;
}

const textEncoder = new TextEncoder();

/** AES-256-GCM in JavaScript, for records and control frames only. File-sized data uses the native cipher. */
export function encryptBytes(key: Uint8Array, plaintext: Uint8Array, additionalData: string): EncryptedBytes {
  const nonce = randomBytes(GCM_NONCE_BYTES);
  return { nonce, body: gcm(key, nonce, textEncoder.encode(additionalData)).encrypt(plaintext) };
}

/** Returns null if authentication fails. */
export function decryptBytes(
  key: Uint8Array,
  { nonce, body }: EncryptedBytes,
  additionalData: string,
): Uint8Array | null {
  try {
    return gcm(key, nonce, textEncoder.encode(additionalData)).decrypt(body);
  } catch {
    return null;
  }
}
