import { MAX_FRAME_PAYLOAD_BYTES } from "../common/limits";
import { PROTOCOL_VERSION, type FrameType } from "./frameTypes";

export const CHUNK_INDEX_BYTES = 4;

const textEncoder = new TextEncoder();

/** Returns the header followed by `payloadParts`, which are not copied. */
export function encodeFrame(type: FrameType, id: string, payloadParts: readonly Uint8Array[]): Uint8Array[] {
  const len = payloadParts.reduce((total, part) => total + part.length, 0);
  if (len > MAX_FRAME_PAYLOAD_BYTES) {
    throw new RangeError(`${type} payload of ${len} bytes exceeds ${MAX_FRAME_PAYLOAD_BYTES} bytes`);
  }
  return [textEncoder.encode(`${JSON.stringify({ v: PROTOCOL_VERSION, type, id, len })}\n`), ...payloadParts];
}

export function encodeChunkFrame(transferId: string, chunkIndex: number, bytes: Uint8Array): Uint8Array[] {
  const indexBytes = new Uint8Array(CHUNK_INDEX_BYTES);
  new DataView(indexBytes.buffer).setUint32(0, chunkIndex);
  return encodeFrame("chunk", transferId, [indexBytes, bytes]);
}

/** Returns null if `payload` is too short to hold a chunkIndex. */
export function decodeChunkPayload(payload: Uint8Array): { chunkIndex: number; bytes: Uint8Array } | null {
  if (payload.length < CHUNK_INDEX_BYTES) return null;
  return {
    chunkIndex: new DataView(payload.buffer, payload.byteOffset).getUint32(0),
    bytes: payload.subarray(CHUNK_INDEX_BYTES),
  };
}
