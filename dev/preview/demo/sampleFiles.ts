import type { PickedFile } from "../../../src/platform/pickers";
import { importBrowserFile } from "../adapters/browserPickers";
import type { MemoryFileSystem } from "../adapters/memoryFileSystem";
import { drawLandscape } from "./drawLandscape";

const PHOTO_SIZE = { width: 1600, height: 1200 };
const SKY_HUES = [205, 18, 265, 165, 335, 42];

/** Each `index` gives other colours. */
async function createLandscapePng(index: number): Promise<Blob> {
  const canvas = Object.assign(document.createElement("canvas"), PHOTO_SIZE);
  drawLandscape(canvas, SKY_HUES[index % SKY_HUES.length] ?? 0, 0.5);
  return (await fetch(canvas.toDataURL("image/png"))).blob();
}

export function createSamplePhotos(fileSystem: MemoryFileSystem, photoCount: number): Promise<PickedFile[]> {
  return Promise.all(
    Array.from({ length: photoCount }, async (_, index) => {
      const photo = await createLandscapePng(index);
      return importBrowserFile(
        fileSystem,
        new File([photo], `IMG_${2041 + index}.png`, { type: photo.type }),
      );
    }),
  );
}

/** Filled with zeros, whatever its extension. */
export function createSampleFile(fileSystem: MemoryFileSystem, name: string, sizeBytes: number): PickedFile {
  return importBrowserFile(fileSystem, new File([new Uint8Array(sizeBytes)], name));
}
