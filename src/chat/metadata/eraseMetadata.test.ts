import { readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import { crc32 } from "node:zlib";

import * as fc from "fast-check";
import { describe, expect, it } from "vitest";

import { createNodeFileSystem } from "../../../dev/peer/adapters/nodeFileSystem";
import { readAttachment, sendPhoto, waitForStatus } from "../../../test/support/chatHelpers";
import { createTemporaryDirectory } from "../../../test/support/temporaryDirectory";
import { createConnectedDevices } from "../../../test/support/testDevice";
import { eraseMetadata } from "./eraseMetadata";

// Each string holds one byte for each character.
const LOCATION = "+54.4542-003.2116/";
const ZEROS = "\0".repeat(LOCATION.length);

const decodeHex = (hex: string) => Buffer.from(hex.replaceAll(" ", ""), "hex").toString("latin1");
const encodeInteger = (value: number, byteCount = 4) =>
  decodeHex(value.toString(16).padStart(2 * byteCount, "0"));

const buildSegment = (marker: string, data: string) =>
  decodeHex(marker) + encodeInteger(data.length + 2, 2) + data;
const buildJpeg = (segments: string) => `\xff\xd8${segments}${buildSegment("ffda", "scan")}\xff\xe1pixels`;
const buildPngChunk = (type: string, data: string) =>
  encodeInteger(data.length) + type + data + encodeInteger(crc32(Buffer.from(type + data, "latin1")));
const buildPng = (chunk: string) => `\x89PNG\r\n\x1a\n${buildPngChunk("IDAT", "pixels")}${chunk}`;
const buildWebp = (flags: string, type: string, data: string) =>
  `RIFF\x36\0\0\0WEBPVP8X\x02\0\0\0${flags}\0VP8 \x05\0\0\0frame\0${type}\x12\0\0\0${data}`;
const buildBox = (type: string, data: string) => encodeInteger(data.length + 8) + type + data;
const buildMovie = (boxes: string) =>
  `${buildBox("ftyp", "isom")}\0\0\0\x01mdat${encodeInteger(22, 8)}frames${boxes}`;

async function eraseFrom(content: string) {
  const directory = createTemporaryDirectory();
  const uri = path.join(directory, "media");
  writeFileSync(uri, content, "latin1");
  await eraseMetadata(
    createNodeFileSystem({ dataDirectory: directory, outputDirectory: directory, cacheDirectory: directory }),
    uri,
  );
  return readFileSync(uri, "latin1");
}

it("delivers a photo without its location", async () => {
  const [sender, receiver] = await createConnectedDevices();

  await sendPhoto(sender, receiver, Buffer.from(buildJpeg(buildSegment("ffe1", LOCATION)), "latin1"));

  const photo = await readAttachment(receiver, await waitForStatus(receiver, sender, "delivered"));
  expect(photo.toString("latin1")).toBe(buildJpeg(buildSegment("fffe", ZEROS)));
});

describe("JPEG", () => {
  const ROTATED_TIFF = "4d4d002a 00000008 0001 0112 0003 00000001 00060000 00000000";
  const buildExif = (tiff: string, data: string) => buildSegment("ffe1", `Exif\0\0${decodeHex(tiff)}${data}`);

  it.each([
    ["big-endian", ROTATED_TIFF],
    ["little-endian", "49492a00 08000000 0100 1201 0300 01000000 06000000 00000000"],
  ])("keeps only the orientation of %s EXIF data", async (_byteOrder, tiff) => {
    expect(await eraseFrom(buildJpeg(buildExif(tiff, LOCATION)))).toBe(
      buildJpeg(buildExif(ROTATED_TIFF, ZEROS)),
    );
  });

  it("erases EXIF data that has no orientation", async () => {
    expect(await eraseFrom(buildJpeg(buildExif("4d4d002a 00000008 0000", LOCATION)))).not.toContain(LOCATION);
  });

  it("erases a segment that follows a fill byte", async () => {
    expect(await eraseFrom(buildJpeg(buildSegment("ffffed", LOCATION)))).not.toContain(LOCATION);
  });

  it("keeps the colour profile", async () => {
    const jpeg = buildJpeg(buildSegment("ffe2", "ICC_PROFILE"));

    expect(await eraseFrom(jpeg)).toBe(jpeg);
  });
});

it.each(["eXIf", "iTXt"])("replaces a PNG's %s chunk by padding with a valid CRC", async (type) => {
  expect(await eraseFrom(buildPng(buildPngChunk(type, LOCATION)))).toBe(
    buildPng(buildPngChunk("paDd", ZEROS)),
  );
});

it("replaces a WebP's EXIF chunk by padding and clears its flag", async () => {
  expect(await eraseFrom(buildWebp("\x18", "EXIF", LOCATION))).toBe(buildWebp("\x10", "JUNK", ZEROS));
});

it.each(["udta", "meta"])("replaces the %s box of a movie and of its track by a free box", async (type) => {
  const buildHeader = (box: string) =>
    buildBox("moov", buildBox("trak", buildBox("tkhd", "rotation") + box) + box);

  expect(await eraseFrom(buildMovie(buildHeader(buildBox(type, LOCATION))))).toBe(
    buildMovie(buildHeader(buildBox("free", ZEROS))),
  );
});

it("leaves another format unchanged", async () => {
  expect(await eraseFrom(`GIF89a${LOCATION}`)).toBe(`GIF89a${LOCATION}`);
});

it("keeps the size of a truncated or damaged file", async () => {
  const samples = fc.constantFrom(
    buildJpeg(buildSegment("ffe1", `Exif\0\0MM\0*\0\0\0\x08\0\x01\x01\x12${LOCATION}`)),
    buildPng(buildPngChunk("eXIf", LOCATION)),
    buildWebp("\x08", "EXIF", LOCATION),
    buildMovie(buildBox("moov", buildBox("udta", LOCATION))),
  );
  await fc.assert(
    fc.asyncProperty(samples, fc.nat(80), fc.uint8Array({ maxLength: 20 }), async (sample, length, tail) => {
      const content = sample.slice(0, length) + String.fromCharCode(...tail);

      expect(await eraseFrom(content)).toHaveLength(content.length);
    }),
    { seed: 5, numRuns: 200 },
  );
});
