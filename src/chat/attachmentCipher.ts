import { hexToBytes } from "@noble/hashes/utils.js";

import { GCM_NONCE_BYTES } from "../common/aesGcm";
import type { FileUri } from "../platform/fileSystem";
import type { ServicePlatform } from "../platform/platform";

const PLAINTEXT_CHUNK_BYTES = 1024 * 1024;
const GCM_TAG_BYTES = 16;
const CHUNK_OVERHEAD_BYTES = GCM_NONCE_BYTES + GCM_TAG_BYTES;
const SEALED_CHUNK_BYTES = PLAINTEXT_CHUNK_BYTES + CHUNK_OVERHEAD_BYTES;

type CipherPlatform = Pick<ServicePlatform, "aesGcm" | "fileSystem">;

export interface CipherJob {
  /** 32 bytes in hex. */
  key: string;
  source: FileUri;
  /** Must not exist. It is deleted if the job fails. */
  destination: FileUri;
  /** Checked before each chunk; true makes the job reject. */
  isCancelled?(): boolean;
}

export function getCiphertextSize(plaintextBytes: number): number {
  return plaintextBytes + Math.ceil(plaintextBytes / PLAINTEXT_CHUNK_BYTES) * CHUNK_OVERHEAD_BYTES;
}

/** Authenticating the index detects reordering, and authenticating the last flag detects truncation. */
function encodeAdditionalData(chunkIndex: number, isLast: boolean): Uint8Array {
  const bytes = new Uint8Array(5);
  new DataView(bytes.buffer).setUint32(0, chunkIndex);
  bytes[4] = Number(isLast);
  return bytes;
}

async function transformFile(
  { aesGcm, fileSystem }: CipherPlatform,
  operation: "encrypt" | "decrypt",
  { key, source, destination, isCancelled }: CipherJob,
): Promise<void> {
  const sourceBytes = fileSystem.getFileInfo(source)?.sizeBytes ?? 0;
  if (sourceBytes === 0)
    throw new Error(`Cannot ${operation} an attachment whose source is missing or empty`);
  const inputChunkBytes = operation === "encrypt" ? PLAINTEXT_CHUNK_BYTES : SEALED_CHUNK_BYTES;
  const chunkCount = Math.ceil(sourceBytes / inputChunkBytes);
  const aesKey = await aesGcm.importKey(hexToBytes(key));

  const input = fileSystem.openFile(source, "read");
  try {
    fileSystem.createFile(destination);
    const output = fileSystem.openFile(destination, "write");
    try {
      let outputOffset = 0;
      for (let chunkIndex = 0; chunkIndex < chunkCount; chunkIndex += 1) {
        if (isCancelled?.()) throw new Error(`Attachment job was cancelled at chunkIndex ${chunkIndex}`);
        const inputBytes = await input.read(chunkIndex * inputChunkBytes, inputChunkBytes);
        const additionalData = encodeAdditionalData(chunkIndex, chunkIndex === chunkCount - 1);
        const outputBytes = await aesKey[operation](inputBytes, additionalData);
        await output.write(outputOffset, outputBytes);
        outputOffset += outputBytes.length;
      }
    } finally {
      output.close();
    }
  } catch (error) {
    fileSystem.delete(destination);
    throw error;
  } finally {
    input.close();
  }
}

export function encryptFile(platform: CipherPlatform, job: CipherJob): Promise<void> {
  return transformFile(platform, "encrypt", job);
}

/** Rejects if a chunk was changed, moved, added or removed. */
export function decryptFile(platform: CipherPlatform, job: CipherJob): Promise<void> {
  return transformFile(platform, "decrypt", job);
}
