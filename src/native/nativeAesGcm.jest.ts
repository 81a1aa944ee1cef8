import { expect, it, jest } from "@jest/globals";
import type * as NobleAes from "@noble/ciphers/aes.js";

import { webCryptoAesGcm } from "../../dev/webCryptoAesGcm";
import { nativeAesGcm } from "./nativeAesGcm";

type Options = { additionalData: Uint8Array };

// expo-crypto's combined form is the nonce, the ciphertext and the tag.
jest.mock("expo-crypto", () => {
  const { gcm } = jest.requireActual<typeof NobleAes>("@noble/ciphers/aes.js");
  return {
    AESEncryptionKey: { import: async (bytes: Uint8Array) => bytes },
    AESSealedData: { fromCombined: (bytes: Uint8Array) => bytes },
    async aesEncryptAsync(plaintext: Uint8Array, key: Uint8Array, { additionalData }: Options) {
      const nonce = crypto.getRandomValues(new Uint8Array(12));
      return {
        combined: async () => Buffer.concat([nonce, gcm(key, nonce, additionalData).encrypt(plaintext)]),
      };
    },
    aesDecryptAsync: async (bytes: Uint8Array, key: Uint8Array, { additionalData }: Options) =>
      gcm(key, bytes.subarray(0, 12), additionalData).decrypt(bytes.subarray(12)),
  };
});

const KEY = new Uint8Array(32).fill(7);
const PLAINTEXT = Uint8Array.of(1, 2, 3);
const ADDITIONAL_DATA = Uint8Array.of(0, 0, 0, 200, 1);

it.each([
  ["a phone", nativeAesGcm, webCryptoAesGcm],
  ["Node", webCryptoAesGcm, nativeAesGcm],
])("decrypts on the other runtime what %s encrypted", async (_runtime, encryptor, decryptor) => {
  const sealedBytes = await (await encryptor.importKey(KEY)).encrypt(PLAINTEXT, ADDITIONAL_DATA);

  const plaintext = await (await decryptor.importKey(KEY)).decrypt(sealedBytes, ADDITIONAL_DATA);

  expect([...plaintext]).toEqual([1, 2, 3]);
});

it("rejects other additional data", async () => {
  const key = await nativeAesGcm.importKey(KEY);
  const sealedBytes = await key.encrypt(PLAINTEXT, ADDITIONAL_DATA);

  await expect(key.decrypt(sealedBytes, Uint8Array.of(0, 0, 0, 200, 0))).rejects.toThrow();
});
