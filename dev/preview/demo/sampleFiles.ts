import type { PickedFile } from "../../../src/platform/pickers";
import { importBrowserFile } from "../adapters/browserPickers";
import type { MemoryFileSystem } from "../adapters/memoryFileSystem";

const PHOTO_SIZE = { width: 1600, height: 1200 };
const SKY_HUES = [205, 18, 265, 165, 335, 42];

/** Draws hills under a sun. Each `index` gives other colours. */
async function drawLandscape(index: number): Promise<Blob> {
  const { width, height } = PHOTO_SIZE;
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext("2d");
  if (!context) throw new Error("OffscreenCanvas has no 2d context");
  const hue = SKY_HUES[index % SKY_HUES.length] ?? 0;

  const sky = context.createLinearGradient(0, 0, 0, height);
  sky.addColorStop(0, `hsl(${hue} 75% 58%)`);
  sky.addColorStop(0.7, `hsl(${hue + 30} 90% 86%)`);
  context.fillStyle = sky;
  context.fillRect(0, 0, width, height);
  context.fillStyle = "#fff6d6";
  context.arc(500 + ((index * 370) % 700), 380, 130, 0, 2 * Math.PI);
  context.fill();

  for (const layer of [0, 1, 2]) {
    context.beginPath();
    context.moveTo(0, height);
    for (let x = 0; x <= width; x += 10) {
      context.lineTo(x, 680 + layer * 150 + 90 * Math.sin(x / (190 + layer * 70) + index + layer * 2));
    }
    context.lineTo(width, height);
    context.fillStyle = `hsl(${hue - 15} 38% ${48 - layer * 13}%)`;
    context.fill();
  }
  return canvas.convertToBlob({ type: "image/png" });
}

export function createSamplePhotos(fileSystem: MemoryFileSystem, photoCount: number): Promise<PickedFile[]> {
  return Promise.all(
    Array.from({ length: photoCount }, async (_, index) => {
      const photo = await drawLandscape(index);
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
