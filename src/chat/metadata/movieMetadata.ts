import type { MediaFile } from "./mediaFile";

const BOX_HEADER_BYTES = 8;
const LARGE_BOX_HEADER_BYTES = 16;
const CONTAINER_TYPES = ["moov", "trak"];
/** Android stores the location in `udta` and iOS in `meta`; editors store XMP in `uuid`. */
const METADATA_TYPES = ["udta", "meta", "uuid"];

/** Turns each metadata box of an MP4 or QuickTime file into a `free` box, so no sample offset changes. */
export async function eraseMovieMetadata(
  file: MediaFile,
  startOffset = 0,
  endOffset = file.sizeBytes,
): Promise<void> {
  let offset = startOffset;
  while (offset + LARGE_BOX_HEADER_BYTES <= endOffset) {
    const header = await file.readView(offset, LARGE_BOX_HEADER_BYTES);
    const type = await file.readTag(offset + 4);
    // Size 1 announces a 64-bit size after the type, and size 0 extends the box to the end.
    const isLarge = header.getUint32(0) === 1;
    const boxBytes = isLarge ? header.getUint32(8) * 2 ** 32 + header.getUint32(12) : header.getUint32(0);
    const dataOffset = offset + (isLarge ? LARGE_BOX_HEADER_BYTES : BOX_HEADER_BYTES);
    const boxEndOffset = boxBytes === 0 ? endOffset : Math.min(endOffset, offset + boxBytes);
    if (boxEndOffset < dataOffset) return;
    if (CONTAINER_TYPES.includes(type)) await eraseMovieMetadata(file, dataOffset, boxEndOffset);
    if (METADATA_TYPES.includes(type)) {
      await file.writeTag(offset + 4, "free");
      await file.writeZeros(dataOffset, boxEndOffset);
    }
    offset = boxEndOffset;
  }
}
