import type { MediaFile } from "./mediaFile";

const FILE_HEADER_BYTES = 12;
const CHUNK_HEADER_BYTES = 8;
const METADATA_TYPES = ["EXIF", "XMP "];
/** The bits of the VP8X chunk's first byte that announce EXIF and XMP. */
const METADATA_FLAGS = 0b1100;

/** Turns each metadata chunk into padding. */
export async function eraseWebpMetadata(file: MediaFile): Promise<void> {
  let offset = FILE_HEADER_BYTES;
  while (offset + CHUNK_HEADER_BYTES < file.sizeBytes) {
    const type = await file.readTag(offset);
    const dataBytes = (await file.readView(offset + 4, 4)).getUint32(0, true);
    const dataOffset = offset + CHUNK_HEADER_BYTES;
    if (type === "VP8X") {
      const flags = (await file.readView(dataOffset, 1)).getUint8(0);
      await file.writeBytes(dataOffset, [flags & ~METADATA_FLAGS]);
    } else if (METADATA_TYPES.includes(type)) {
      await file.writeTag(offset, "JUNK");
      await file.writeZeros(dataOffset, dataOffset + dataBytes);
    }
    // A chunk is padded to an even length.
    offset = dataOffset + dataBytes + (dataBytes % 2);
  }
}
