import { concatBytes } from "@noble/hashes/utils.js";
import * as z from "zod";

import { decodeJson } from "../common/json";
import { MAX_FRAME_HEADER_BYTES } from "../common/limits";
import { allocatePayload } from "./chunkBufferPool";
import { FRAME_TYPES, frameIdSchema, type Frame } from "./frameTypes";

const HEADER_PREFIX = new TextEncoder().encode('{"v":');
const OPENING_BRACE = 0x7b;
const NEWLINE = 0x0a;
const EMPTY_BYTES = new Uint8Array(0);

const headerSchema = z.object({
  v: z.int(),
  type: z.enum(FRAME_TYPES),
  id: frameIdSchema,
  len: z.int().nonnegative(),
});

type Header = z.infer<typeof headerSchema>;

export interface FrameDecoderOptions {
  /** Read for each header, because the limit rises when the handshake ends. */
  getMaxPayloadBytes(): number;
  onFrame(frame: Frame): void;
  /** Called once for each run of discarded bytes. */
  onDiscard(reason: string): void;
}

function startsWithHeaderPrefix(bytes: Uint8Array): boolean {
  return HEADER_PREFIX.every((byte, index) => index >= bytes.length || bytes[index] === byte);
}

/** Splits a byte stream into frames, and resynchronises at the next header after anything else. */
export class FrameDecoder {
  private readonly options: FrameDecoderOptions;
  /** The end of the previous read, if it may be the start of a header. */
  private partialHeader: Uint8Array = EMPTY_BYTES;
  private partialFrame: { frame: Frame; receivedBytes: number } | null = null;
  private isDiscarding = false;

  constructor(options: FrameDecoderOptions) {
    this.options = options;
  }

  push(bytes: Uint8Array): void {
    let offset = 0;
    while (offset < bytes.length) {
      const unreadBytes = bytes.subarray(offset);
      offset += this.partialFrame
        ? this.readPayload(this.partialFrame, unreadBytes)
        : this.readHeader(unreadBytes);
    }
  }

  /** Returns the number of bytes consumed, which is 0 if only `partialHeader` was shortened. */
  private readHeader(bytes: Uint8Array): number {
    const retainedLength = this.partialHeader.length;
    if (retainedLength === 0 && bytes[0] !== OPENING_BRACE) {
      this.discard("expected a frame header");
      const braceOffset = bytes.indexOf(OPENING_BRACE);
      return braceOffset === -1 ? bytes.length : braceOffset;
    }

    const newBytes = bytes.subarray(0, MAX_FRAME_HEADER_BYTES + 1 - retainedLength);
    const candidate = retainedLength === 0 ? newBytes : concatBytes(this.partialHeader, newBytes);
    if (!startsWithHeaderPrefix(candidate)) return this.skipCandidate("expected a frame header");

    const headerLength = candidate.indexOf(NEWLINE);
    if (headerLength === -1) {
      if (candidate.length > MAX_FRAME_HEADER_BYTES) {
        return this.skipCandidate(`header exceeds ${MAX_FRAME_HEADER_BYTES} bytes`);
      }
      this.partialHeader = candidate;
      return newBytes.length;
    }

    const header = headerSchema.safeParse(decodeJson(candidate.subarray(0, headerLength))).data;
    if (!header) return this.skipCandidate("header is invalid");
    const maxPayloadBytes = this.options.getMaxPayloadBytes();
    if (header.len > maxPayloadBytes)
      return this.skipCandidate(`len ${header.len} exceeds ${maxPayloadBytes}`);

    this.partialHeader = EMPTY_BYTES;
    this.isDiscarding = false;
    const payloadOffset = headerLength + 1 - retainedLength;
    return payloadOffset + this.startFrame(header, bytes.subarray(payloadOffset));
  }

  /** Drops only the opening brace, because the next header may start inside the rejected one. */
  private skipCandidate(reason: string): number {
    this.discard(reason);
    if (this.partialHeader.length === 0) return 1;
    const braceOffset = this.partialHeader.indexOf(OPENING_BRACE, 1);
    this.partialHeader = braceOffset === -1 ? EMPTY_BYTES : this.partialHeader.subarray(braceOffset);
    return 0;
  }

  private startFrame({ v: version, type, id, len }: Header, bytes: Uint8Array): number {
    if (bytes.length >= len) {
      this.options.onFrame({ version, type, id, payload: bytes.subarray(0, len) });
      return len;
    }
    this.partialFrame = { frame: { version, type, id, payload: allocatePayload(len) }, receivedBytes: 0 };
    return 0;
  }

  private readPayload(partialFrame: { frame: Frame; receivedBytes: number }, bytes: Uint8Array): number {
    const { frame } = partialFrame;
    const payloadBytes = bytes.subarray(0, frame.payload.length - partialFrame.receivedBytes);
    frame.payload.set(payloadBytes, partialFrame.receivedBytes);
    partialFrame.receivedBytes += payloadBytes.length;
    if (partialFrame.receivedBytes === frame.payload.length) {
      this.partialFrame = null;
      this.options.onFrame(frame);
    }
    return payloadBytes.length;
  }

  private discard(reason: string): void {
    if (!this.isDiscarding) this.options.onDiscard(reason);
    this.isDiscarding = true;
  }
}
