export interface Size {
  width: number;
  height: number;
}

const MAX_HEIGHT = 320;
const MIN_SIDE = 132;

/** Returns a bubble's size in points. Only an extreme or unknown aspect ratio is cropped. */
export function fitMediaSize({ width, height }: Size, maxWidth: number): Size {
  const aspectRatio = width > 0 && height > 0 ? width / height : 1;
  const fittedWidth = Math.min(maxWidth, MAX_HEIGHT * aspectRatio);
  return {
    width: Math.round(Math.max(MIN_SIDE, fittedWidth)),
    height: Math.round(Math.max(MIN_SIDE, fittedWidth / aspectRatio)),
  };
}
