import { expect, test } from "vitest";

import { allocatePayload, releaseChunkBytes } from "./chunkBufferPool";

const FULL_CHUNK_PAYLOAD_BYTES = 4 + 262_144;

const allocateBuffer = () => allocatePayload(FULL_CHUNK_PAYLOAD_BYTES).buffer;

test("a released chunk's buffer is reused", () => {
  const payload = allocatePayload(FULL_CHUNK_PAYLOAD_BYTES);

  releaseChunkBytes(payload.subarray(4));

  expect(allocateBuffer()).toBe(payload.buffer);
});

test("a buffer that is released twice is reused once", () => {
  const payload = allocatePayload(FULL_CHUNK_PAYLOAD_BYTES);

  releaseChunkBytes(payload);
  releaseChunkBytes(payload);

  expect(allocateBuffer() === allocateBuffer()).toBe(false);
});

test("a socket's own read buffer is never reused", () => {
  const socketRead = new Uint8Array(FULL_CHUNK_PAYLOAD_BYTES);

  releaseChunkBytes(socketRead);

  expect(allocateBuffer() === socketRead.buffer).toBe(false);
});
