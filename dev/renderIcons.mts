import { readFile } from "node:fs/promises";

import { chromium } from "playwright-core";

// Renders assets/*.png from assets/source/*.svg. Usage: node dev/renderIcons.mts CHROMIUM_PATH

interface Icon {
  name: string;
  source: "mascot" | "silhouette";
  size: number;
  /** The width of the source's viewBox as a fraction of `size`. */
  scale: number;
  backdrop?: "square" | "circle";
}

const BACKDROP_COLOR = "#6f63e8";
/** Keeps the head and the badge inside Android's safe zone, a circle of 66 in 108. */
const ADAPTIVE_SCALE = 0.58;

const ICONS: Icon[] = [
  { name: "icon", source: "mascot", size: 1024, scale: 0.96, backdrop: "square" },
  { name: "splash", source: "mascot", size: 1024, scale: 0.88, backdrop: "circle" },
  { name: "adaptive-foreground", source: "mascot", size: 1024, scale: ADAPTIVE_SCALE },
  { name: "adaptive-monochrome", source: "silhouette", size: 1024, scale: ADAPTIVE_SCALE * 0.85 },
  { name: "notification-icon", source: "silhouette", size: 96, scale: 1.04 },
];

const executablePath = process.argv[2];
if (!executablePath) throw new Error("Expected the path of Chromium as the first argument");

const browser = await chromium.launch({ executablePath });
const page = await browser.newPage();
for (const { name, source, size, scale, backdrop } of ICONS) {
  await page.setViewportSize({ width: size, height: size });
  await page.setContent(`
    <style>
      body { margin: 0 }
      div {
        display: flex; align-items: center; justify-content: center; height: 100vh; overflow: hidden;
        background: ${backdrop ? BACKDROP_COLOR : "none"}; border-radius: ${backdrop === "circle" ? "50%" : 0};
      }
      svg { flex: none; width: ${size * scale}px; overflow: visible }
    </style>
    <div>${await readFile(`assets/source/${source}.svg`, "utf8")}</div>`);
  // The App Store rejects an icon with an alpha channel.
  await page.screenshot({ path: `assets/${name}.png`, omitBackground: backdrop !== "square" });
}
await browser.close();
