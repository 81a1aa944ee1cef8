import { decryptBytes, encryptBytes, GCM_NONCE_BYTES } from "../common/aesGcm";
import { decodeJson, encodeJson } from "../common/json";
import { encodeFrame } from "./frameEncoder";
import type { Frame, FrameType } from "./frameTypes";

export interface SessionKeys {
  sendKey: Uint8Array;
  receiveKey: Uint8Array;
}

export function encodeSealedFrame(
  key: Uint8Array,
  type: FrameType,
  id: string,
  payload: unknown,
): Uint8Array[] {
  const { nonce, body } = encryptBytes(key, encodeJson(payload), `${type}:${id}`);
  return encodeFrame(type, id, [nonce, body]);
}

/** Returns undefined if the payload fails authentication or is not JSON. */
export function unsealPayload(key: Uint8Array, { type, id, payload }: Frame): unknown {
  const encrypted = { nonce: payload.subarray(0, GCM_NONCE_BYTES), body: payload.subarray(GCM_NONCE_BYTES) };
  const plaintext = decryptBytes(key, encrypted, `${type}:${id}`);
  return plaintext ? decodeJson(plaintext) : undefined;
}
