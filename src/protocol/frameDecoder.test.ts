import * as fc from "fast-check";
import { expect, test } from "vitest";

import { FrameDecoder } from "./frameDecoder";
import { decodeChunkPayload, encodeChunkFrame, encodeFrame } from "./frameEncoder";
import { FRAME_TYPES, type Frame } from "./frameTypes";

const PROPERTY_OPTIONS = { seed: 47474, numRuns: 500 };
const VALID_FRAME = '{"v":1,"type":"msg","id":"a","len":2}\nhi';

function decodeReads(reads: (Uint8Array | string)[]) {
  const frames: Frame[] = [];
  const discardReasons: string[] = [];
  const decoder = new FrameDecoder({
    getMaxPayloadBytes: () => 1024 * 1024,
    onFrame: (frame) => frames.push({ ...frame, payload: Uint8Array.from(frame.payload) }),
    onDiscard: (reason) => discardReasons.push(reason),
  });
  for (const read of reads) decoder.push(Buffer.from(read));
  return { frames, discardReasons, payloads: frames.map(({ payload }) => Buffer.from(payload).toString()) };
}

function splitBytes(bytes: Uint8Array, readLengths: number[]) {
  const reads: Uint8Array[] = [];
  for (let offset = 0; offset < bytes.length; offset += reads[reads.length - 1].length) {
    reads.push(bytes.subarray(offset, offset + readLengths[reads.length % readLengths.length]));
  }
  return reads;
}

const frameArbitrary = fc.record({
  version: fc.constant(1),
  type: fc.constantFrom(...FRAME_TYPES),
  id: fc.stringMatching(/^[0-9a-z-]{1,64}$/),
  payload: fc.oneof(
    fc.uint8Array({ maxLength: 600 }),
    fc.constant(Uint8Array.from(Buffer.from(VALID_FRAME))),
  ),
});
const readLengthsArbitrary = fc.array(fc.integer({ min: 1, max: 400 }), { minLength: 1 });
const garbageArbitrary = fc
  .array(
    fc.oneof(
      fc.uint8Array({ maxLength: 300 }),
      fc.constantFrom("{", '{"v":', '{"v":1,"type":"msg"', "}", "\n"),
    ),
  )
  .map((parts) => Buffer.concat(parts.map((part) => Buffer.from(part))));

test("encodes a frame as the JSON header, a newline and the payload", () => {
  expect(Buffer.concat(encodeFrame("msg", "a", [Buffer.from("hi")])).toString()).toBe(VALID_FRAME);
});

test("encodes chunkIndex as 32 big-endian bits before the file's bytes", () => {
  const [frame] = decodeReads(encodeChunkFrame("a", 0x01020304, Uint8Array.of(9))).frames;

  expect([...frame.payload]).toEqual([1, 2, 3, 4, 9]);
  expect(decodeChunkPayload(frame.payload)).toEqual({ chunkIndex: 0x01020304, bytes: Uint8Array.of(9) });
});

test("refuses to encode a payload above 1 MB", () => {
  expect(() => encodeFrame("msg", "a", [new Uint8Array(1024 * 1024 + 1)])).toThrow("exceeds 1048576 bytes");
});

test("decodes the same frames under any split", async () => {
  await fc.assert(
    fc.property(fc.array(frameArbitrary), readLengthsArbitrary, (frames, readLengths) => {
      const bytes = Buffer.concat(
        frames.flatMap(({ type, id, payload }) => encodeFrame(type, id, [payload])),
      );

      expect(decodeReads(splitBytes(bytes, readLengths))).toMatchObject({ frames, discardReasons: [] });
    }),
    PROPERTY_OPTIONS,
  );
});

test("decodes every frame with any garbage between frames, under any split", async () => {
  await fc.assert(
    fc.property(
      fc.array(fc.tuple(garbageArbitrary, frameArbitrary)),
      readLengthsArbitrary,
      (entries, readLengths) => {
        const bytes = Buffer.concat(
          entries.flatMap(([garbage, { type, id, payload }]) => [
            garbage,
            ...encodeFrame(type, id, [payload]),
          ]),
        );

        expect(decodeReads(splitBytes(bytes, readLengths)).frames).toEqual(entries.map(([, frame]) => frame));
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test("reports one run of garbage once, across reads", () => {
  expect(decodeReads(["x{", '{"v":', "junk\n", "more", VALID_FRAME]).discardReasons).toHaveLength(1);
});

test.each([
  ["a len above 1 MB", '{"v":1,"type":"msg","id":"a","len":1048577}\n'],
  ["a negative len", '{"v":1,"type":"msg","id":"a","len":-1}\n'],
  ["a fractional len", '{"v":1,"type":"msg","id":"a","len":1.5}\n'],
  ["an unknown type", '{"v":1,"type":"other","id":"a","len":0}\n'],
  ["a path as id", '{"v":1,"type":"msg","id":"../x","len":0}\n'],
  ["more than 256 bytes", `{"v":1,"type":"msg","id":"a","len":0,"x":"${"x".repeat(256)}"}\n`],
])("discards a header with %s and decodes the next frame", (_description, header) => {
  expect(decodeReads([header + VALID_FRAME]).payloads).toEqual(["hi"]);
});

test("accepts a payload of exactly 1 MB", () => {
  const { frames } = decodeReads(encodeFrame("chunk", "a", [new Uint8Array(1024 * 1024)]));

  expect(frames.map(({ payload }) => payload.length)).toEqual([1024 * 1024]);
});

test("ignores unknown header fields", () => {
  expect(decodeReads(['{"v":1,"type":"msg","id":"a","len":2,"future":true}\nhi']).payloads).toEqual(["hi"]);
});
