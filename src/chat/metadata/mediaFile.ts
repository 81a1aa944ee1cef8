import type { FileHandle } from "../../platform/fileSystem";

const ZERO_BLOCK_BYTES = 64 * 1024;

/** Reads and overwrites the headers of a photo or video. A tag has one character for each byte. */
export class MediaFile {
  readonly sizeBytes: number;
  private readonly handle: FileHandle;

  constructor(handle: FileHandle, sizeBytes: number) {
    this.handle = handle;
    this.sizeBytes = sizeBytes;
  }

  async readView(offset: number, length: number): Promise<DataView> {
    const bytes = await this.handle.read(offset, length);
    return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  }

  async readTag(offset: number, length = 4): Promise<string> {
    return String.fromCharCode(...(await this.handle.read(offset, length)));
  }

  writeBytes(offset: number, bytes: readonly number[]): Promise<void> {
    return this.handle.write(offset, Uint8Array.from(bytes));
  }

  writeTag(offset: number, tag: string): Promise<void> {
    return this.handle.write(offset, new TextEncoder().encode(tag));
  }

  /** Stops at the end of the file. */
  async writeZeros(startOffset: number, endOffset: number): Promise<void> {
    const limit = Math.min(endOffset, this.sizeBytes);
    for (let offset = startOffset; offset < limit; offset += ZERO_BLOCK_BYTES) {
      await this.handle.write(offset, new Uint8Array(Math.min(ZERO_BLOCK_BYTES, limit - offset)));
    }
  }
}
