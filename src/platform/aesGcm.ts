/** A sealed message is a random 12-byte nonce, the ciphertext, then the 16-byte tag. */
export interface AesGcmKey {
  encrypt(plaintext: Uint8Array, additionalData: Uint8Array): Promise<Uint8Array>;
  /** Rejects if authentication fails. */
  decrypt(sealedBytes: Uint8Array, additionalData: Uint8Array): Promise<Uint8Array>;
}

/** AES-256-GCM off the JavaScript thread, for file-sized data. */
export interface AesGcm {
  importKey(keyBytes: Uint8Array): Promise<AesGcmKey>;
}
