/** Red, green and blue from 0 to 255. */
export type Rgb = readonly number[];

/** The WCAG minimum for body text. */
export const MIN_TEXT_CONTRAST = 4.5;

function getLuminance(color: Rgb): number {
  const [red = 0, green = 0, blue = 0] = color
    .map((channel) => channel / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

export function getContrastRatio(first: Rgb, second: Rgb): number {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

/** Composites a computed `rgb()` or `rgba()` value over `background`. */
export function blendColor(background: Rgb, cssColor: string): Rgb {
  const channels = cssColor.match(/[\d.]+/g)?.map(Number) ?? [];
  const alpha = channels[3] ?? 1;
  return background.map((channel, index) => channel * (1 - alpha) + (channels[index] ?? 0) * alpha);
}
