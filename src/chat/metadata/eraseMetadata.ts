import type { FileSystem, FileUri } from "../../platform/fileSystem";
import { eraseJpegMetadata } from "./jpegMetadata";
import { MediaFile } from "./mediaFile";
import { eraseMovieMetadata } from "./movieMetadata";
import { erasePngMetadata } from "./pngMetadata";
import { eraseWebpMetadata } from "./webpMetadata";

/**
 * Overwrites the location, the camera details and other descriptive metadata in place. The file keeps its
 * size, its encoded media and a JPEG's orientation. A file in any other format is unchanged.
 */
export async function eraseMetadata(fileSystem: FileSystem, uri: FileUri): Promise<void> {
  const sizeBytes = fileSystem.getFileInfo(uri)?.sizeBytes ?? 0;
  const handle = fileSystem.openFile(uri, "write");
  try {
    const file = new MediaFile(handle, sizeBytes);
    // The signature decides, because Android's picker writes PNG data to files named .gif and .webp.
    const signature = await file.readTag(0, 12);
    if (signature.startsWith("\xff\xd8")) await eraseJpegMetadata(file);
    else if (signature.startsWith("\x89PNG")) await erasePngMetadata(file);
    else if (signature.startsWith("WEBP", 8)) await eraseWebpMetadata(file);
    else if (/^(ftyp|moov|mdat|wide|free)/.test(signature.slice(4))) await eraseMovieMetadata(file);
  } finally {
    handle.close();
  }
}
