import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from "expo-crypto";

import type { AesGcm } from "../platform/aesGcm";

/** expo-crypto's defaults are a random 12-byte nonce and a 16-byte tag. */
export const nativeAesGcm: AesGcm = {
  async importKey(keyBytes) {
    const key = await AESEncryptionKey.import(keyBytes);
    return {
      async encrypt(plaintext, additionalData) {
        const sealedData = await aesEncryptAsync(plaintext, key, { additionalData });
        return sealedData.combined();
      },
      decrypt: async (sealedBytes, additionalData) =>
        aesDecryptAsync(AESSealedData.fromCombined(sealedBytes), key, { additionalData }),
    };
  },
};
