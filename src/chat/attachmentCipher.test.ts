import { createDecipheriv, randomBytes } from "node:crypto";
import { existsSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";

import { describe, expect, it } from "vitest";

import { createNodeFileSystem } from "../../dev/peer/adapters/nodeFileSystem";
import { webCryptoAesGcm } from "../../dev/webCryptoAesGcm";
import { createTemporaryDirectory } from "../../test/support/temporaryDirectory";
import { decryptFile, encryptFile, getCiphertextSize } from "./attachmentCipher";

const CHUNK_BYTES = 1_048_576;
const SEALED_CHUNK_BYTES = CHUNK_BYTES + 28;
const KEY = randomBytes(32);

function startJob(operation: typeof encryptFile, input: Buffer, key = KEY) {
  const directory = createTemporaryDirectory();
  const fileSystem = createNodeFileSystem({
    dataDirectory: directory,
    outputDirectory: directory,
    cacheDirectory: directory,
  });
  const [source, destination] = [path.join(directory, "source"), path.join(directory, "destination")];
  writeFileSync(source, input);
  const job = { key: key.toString("hex"), source, destination };
  const output = operation({ fileSystem, aesGcm: webCryptoAesGcm }, job).then(() =>
    readFileSync(destination),
  );
  return { output, destination };
}

async function encryptChunks(plaintext: Buffer) {
  const ciphertext = await startJob(encryptFile, plaintext).output;
  return Array.from({ length: Math.ceil(ciphertext.length / SEALED_CHUNK_BYTES) }, (_, index) =>
    ciphertext.subarray(index * SEALED_CHUNK_BYTES, (index + 1) * SEALED_CHUNK_BYTES),
  );
}

describe("attachment cipher", () => {
  it.each([1, CHUNK_BYTES - 1, CHUNK_BYTES, CHUNK_BYTES + 1, 2 * CHUNK_BYTES])(
    "round-trips %i bytes at the announced size",
    async (sizeBytes) => {
      const plaintext = randomBytes(sizeBytes);

      const ciphertext = await startJob(encryptFile, plaintext).output;

      expect(ciphertext.length).toBe(getCiphertextSize(sizeBytes));
      expect((await startJob(decryptFile, ciphertext).output).equals(plaintext)).toBe(true);
    },
  );

  it("writes the documented format", async () => {
    const plaintext = randomBytes(CHUNK_BYTES + 5);
    const chunks = await encryptChunks(plaintext);

    const decryptedChunks = ["0000000000", "0000000101"].map((additionalData, index) => {
      const chunk = chunks[index];
      const decipher = createDecipheriv("aes-256-gcm", KEY, chunk.subarray(0, 12));
      decipher.setAAD(Buffer.from(additionalData, "hex")).setAuthTag(chunk.subarray(-16));
      return Buffer.concat([decipher.update(chunk.subarray(12, -16)), decipher.final()]);
    });

    expect(Buffer.concat(decryptedChunks).equals(plaintext)).toBe(true);
  });

  it.each<[string, (chunks: Buffer[]) => Buffer[]]>([
    ["truncated at a chunk boundary", ([first, second]) => [first, second]],
    ["truncated inside a chunk", ([first, second, last]) => [first, second, last.subarray(0, -1)]],
    ["truncated inside a nonce", ([first, second, last]) => [first, second, last.subarray(0, 5)]],
    ["truncated to nothing", () => []],
    ["reordered", ([first, second, last]) => [second, first, last]],
    ["extended by a repeated chunk", ([first, second, last]) => [first, second, last, last]],
  ])("rejects a file that is %s, and leaves no plaintext", async (_description, damageChunks) => {
    const chunks = await encryptChunks(randomBytes(3 * CHUNK_BYTES));

    const { output, destination } = startJob(decryptFile, Buffer.concat(damageChunks(chunks)));

    await expect(output).rejects.toThrow();
    expect(existsSync(destination)).toBe(false);
  });

  it("rejects another key", async () => {
    const ciphertext = await startJob(encryptFile, randomBytes(10)).output;

    await expect(startJob(decryptFile, ciphertext, randomBytes(32)).output).rejects.toThrow();
  });
});
