import type { MediaFile } from "./mediaFile";

/** Holds EXIF or XMP. */
const APP1_MARKER = 0xffe1;
/** Holds IPTC. */
const APP13_MARKER = 0xffed;
const COMMENT_MARKER = 0xfffe;
const START_OF_SCAN_MARKER = 0xffda;
/** Any number of 0xff bytes may precede a marker. */
const FILL_BYTES = 0xffff;
const METADATA_MARKERS = [APP1_MARKER, APP13_MARKER, COMMENT_MARKER];
const SEGMENT_HEADER_BYTES = 4;

const EXIF_SIGNATURE = "Exif\0\0";
const TIFF_HEADER_BYTES = 8;
const TIFF_ENTRY_BYTES = 12;
const ORIENTATION_TAG = 0x0112;

function findOrientation(tiff: DataView): number | null {
  if (tiff.byteLength < TIFF_HEADER_BYTES) return null;
  const isLittleEndian = tiff.getUint8(0) === "I".charCodeAt(0);
  const directoryOffset = tiff.getUint32(4, isLittleEndian);
  if (directoryOffset + 2 > tiff.byteLength) return null;
  const entryCount = tiff.getUint16(directoryOffset, isLittleEndian);
  for (let entryIndex = 0; entryIndex < entryCount; entryIndex += 1) {
    const offset = directoryOffset + 2 + entryIndex * TIFF_ENTRY_BYTES;
    if (offset + TIFF_ENTRY_BYTES > tiff.byteLength) break;
    if (tiff.getUint16(offset, isLittleEndian) === ORIENTATION_TAG) {
      return tiff.getUint16(offset + 8, isLittleEndian);
    }
  }
  return null;
}

/** Returns big-endian TIFF data with `orientation` as its only entry. Zeros must follow it. */
function encodeOrientation(orientation: number): number[] {
  const header = [0x4d, 0x4d, 0, 42, 0, 0, 0, TIFF_HEADER_BYTES];
  const entryCount = [0, 1];
  const tagTypeAndCount = [ORIENTATION_TAG >> 8, ORIENTATION_TAG & 0xff, 0, 3, 0, 0, 0, 1];
  return [...header, ...entryCount, ...tagTypeAndCount, 0, orientation];
}

async function eraseSegment(file: MediaFile, offset: number, endOffset: number): Promise<void> {
  const payloadOffset = offset + SEGMENT_HEADER_BYTES;
  const tiffOffset = payloadOffset + EXIF_SIGNATURE.length;
  const isExif =
    tiffOffset < endOffset && (await file.readTag(payloadOffset, EXIF_SIGNATURE.length)) === EXIF_SIGNATURE;
  const orientation = isExif
    ? findOrientation(await file.readView(tiffOffset, endOffset - tiffOffset))
    : null;
  if (orientation === null) {
    await file.writeBytes(offset, [COMMENT_MARKER >> 8, COMMENT_MARKER & 0xff]);
    await file.writeZeros(payloadOffset, endOffset);
  } else {
    await file.writeZeros(tiffOffset, endOffset);
    await file.writeBytes(tiffOffset, encodeOrientation(orientation));
  }
}

/** Turns each metadata segment into a blank comment, or into EXIF data that holds only the orientation. */
export async function eraseJpegMetadata(file: MediaFile): Promise<void> {
  let offset = 2;
  while (offset + SEGMENT_HEADER_BYTES < file.sizeBytes) {
    const header = await file.readView(offset, SEGMENT_HEADER_BYTES);
    const marker = header.getUint16(0);
    if (marker < 0xff00 || marker === START_OF_SCAN_MARKER) return;
    const endOffset = marker === FILL_BYTES ? offset + 1 : offset + 2 + header.getUint16(2);
    if (METADATA_MARKERS.includes(marker)) await eraseSegment(file, offset, endOffset);
    offset = endOffset;
  }
}
