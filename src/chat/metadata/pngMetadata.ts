import type { MediaFile } from "./mediaFile";

const SIGNATURE_BYTES = 8;
const CHUNK_HEADER_BYTES = 8;
const CRC_BYTES = 4;
const CRC_POLYNOMIAL = 0xedb88320;
const METADATA_TYPES = ["eXIf", "iTXt", "tEXt", "zTXt"];
/** A private ancillary type, which decoders skip. */
const PADDING_TYPE = "paDd";

/** Returns the big-endian CRC-32 of PADDING_TYPE followed by `zeroCount` zeros. */
function computePaddingCrc(zeroCount: number): number[] {
  let crc = ~0;
  for (let index = 0; index < PADDING_TYPE.length + zeroCount; index += 1) {
    if (index < PADDING_TYPE.length) crc ^= PADDING_TYPE.charCodeAt(index);
    for (let bitIndex = 0; bitIndex < 8; bitIndex += 1) crc = (crc >>> 1) ^ (crc & 1 ? CRC_POLYNOMIAL : 0);
  }
  return [24, 16, 8, 0].map((shift) => (~crc >>> shift) & 0xff);
}

/** Turns each metadata chunk into padding. */
export async function erasePngMetadata(file: MediaFile): Promise<void> {
  let offset = SIGNATURE_BYTES;
  while (offset + CHUNK_HEADER_BYTES <= file.sizeBytes) {
    const dataBytes = (await file.readView(offset, 4)).getUint32(0);
    const type = await file.readTag(offset + 4);
    const crcOffset = offset + CHUNK_HEADER_BYTES + dataBytes;
    if (crcOffset + CRC_BYTES > file.sizeBytes) return;
    if (METADATA_TYPES.includes(type)) {
      await file.writeTag(offset + 4, PADDING_TYPE);
      await file.writeZeros(offset + CHUNK_HEADER_BYTES, crcOffset);
      await file.writeBytes(crcOffset, computePaddingCrc(dataBytes));
    }
    offset = crcOffset + CRC_BYTES;
  }
}
