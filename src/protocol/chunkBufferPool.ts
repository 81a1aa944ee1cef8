import { CHUNK_SIZE_BYTES, MAX_UNACKNOWLEDGED_CHUNKS } from "../common/limits";
import { CHUNK_INDEX_BYTES } from "./frameEncoder";

const FULL_CHUNK_PAYLOAD_BYTES = CHUNK_INDEX_BYTES + CHUNK_SIZE_BYTES;

// Allocating, zeroing and collecting a buffer for each chunk costs more than copying the chunk.
const freeBuffers: ArrayBufferLike[] = [];
const buffersInUse = new WeakSet<ArrayBufferLike>();

/** The result may hold an earlier chunk's bytes, so the caller must overwrite all of it. */
export function allocatePayload(length: number): Uint8Array {
  if (length !== FULL_CHUNK_PAYLOAD_BYTES) return new Uint8Array(length);
  const buffer = freeBuffers.pop() ?? new ArrayBuffer(length);
  buffersInUse.add(buffer);
  return new Uint8Array(buffer);
}

/** Lets a later chunk reuse the memory of `bytes`. Does nothing unless `allocatePayload` pooled it. */
export function releaseChunkBytes({ buffer }: Uint8Array): void {
  if (buffersInUse.delete(buffer) && freeBuffers.length < MAX_UNACKNOWLEDGED_CHUNKS) freeBuffers.push(buffer);
}
