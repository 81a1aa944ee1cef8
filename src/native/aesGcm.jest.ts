import { expect, it, jest } from "@jest/globals";

import { webCryptoAesGcm } from "../../dev/webCryptoAesGcm";
import { nativeAesGcm } from "./aesGcm";

type Options = { additionalData: string };

// expo-crypto's own JavaScript runs, above a double of the native module that takes the same argument types.
jest.mock("../../node_modules/expo-crypto/src/aes/ExpoCryptoAES", () => {
  const { gcm } = jest.requireActual<typeof import("@noble/ciphers/aes.js")>("@noble/ciphers/aes.js");
  const createCipher = (key: Uint8Array, nonce: Uint8Array, { additionalData }: Options) =>
    gcm(key, nonce, Buffer.from(additionalData, "base64"));
  return {
    __esModule: true,
    default: {
      EncryptionKey: Object.assign(class {}, { import: async (bytes: Uint8Array) => bytes }),
      SealedData: Object.assign(class {}, { fromCombined: (bytes: Uint8Array) => bytes }),
      async encryptAsync(plaintext: Uint8Array, key: Uint8Array, options: Options) {
        const nonce = crypto.getRandomValues(new Uint8Array(12));
        return {
          combined: async () => Buffer.concat([nonce, createCipher(key, nonce, options).encrypt(plaintext)]),
        };
      },
      decryptAsync: async (bytes: Uint8Array, key: Uint8Array, options: Options) =>
        createCipher(key, bytes.subarray(0, 12), options).decrypt(bytes.subarray(12)),
    },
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
