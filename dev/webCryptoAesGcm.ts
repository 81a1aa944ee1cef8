import { concatBytes } from "@noble/hashes/utils.js";

import { GCM_NONCE_BYTES } from "../src/common/aesGcm";
import type { AesGcm } from "../src/platform/aesGcm";

/** Web Crypto's types exclude views of a SharedArrayBuffer, which the app never creates. */
type Bytes = Uint8Array<ArrayBuffer>;

/** Serves both Node and the preview. */
export const webCryptoAesGcm: AesGcm = {
  async importKey(keyBytes: Bytes) {
    const key = await crypto.subtle.importKey("raw", keyBytes, "AES-GCM", false, ["encrypt", "decrypt"]);
    return {
      async encrypt(plaintext: Bytes, additionalData: Bytes) {
        const iv = crypto.getRandomValues(new Uint8Array(GCM_NONCE_BYTES));
        const body = await crypto.subtle.encrypt({ name: "AES-GCM", iv, additionalData }, key, plaintext);
        return concatBytes(iv, new Uint8Array(body));
      },
      async decrypt(sealedBytes: Bytes, additionalData: Bytes) {
        const iv = sealedBytes.subarray(0, GCM_NONCE_BYTES);
        const body = sealedBytes.subarray(GCM_NONCE_BYTES);
        return new Uint8Array(
          await crypto.subtle.decrypt({ name: "AES-GCM", iv, additionalData }, key, body),
        );
      },
    };
  },
};
