// Draws the images in assets/. The mark is a dial pad whose lit keys climb like steps.
import { chromium } from "@playwright/test";
import { COLOURS } from "@/constants/tokens";
import { chromiumOptions } from "./lib/chromium";

interface Drawing {
  size: number;
  /** How much of the image the pad takes. */
  scale: number;
  ground: string;
  key: string;
  top: string;
}

const { light, dark } = COLOURS;
const ON_BLUE = { key: light.call.paper, top: dark.text.accent };
const DRAWINGS: Record<string, Drawing> = {
  icon: { size: 1024, scale: 0.62, ground: light.call.accent, ...ON_BLUE },
  favicon: { size: 96, scale: 0.78, ground: light.call.accent, ...ON_BLUE },
  "adaptive-icon": { size: 1024, scale: 0.42, ground: "none", ...ON_BLUE },
  splash: { size: 512, scale: 0.7, ground: "none", key: light.call.accent, top: light.text.accent },
  "splash-dark": {
    size: 512,
    scale: 0.7,
    ground: "none",
    key: dark.call.accent,
    top: dark.text.accent
  }
};

function svgOf({ size, scale, ground, key, top }: Drawing): string {
  const keys = [-1, 0, 1].flatMap((x) =>
    [-1, 0, 1].map((y) => {
      const look =
        x + y >= 0 ? `r="14" fill="${y === -1 ? top : key}"` : `r="6" fill="${key}" opacity="0.4"`;
      return `<circle cx="${x * 36}" cy="${y * 36}" ${look}/>`;
    })
  );
  return `<svg width="${size}" height="${size}" viewBox="-50 -50 100 100">
    <rect x="-50" y="-50" width="100" height="100" fill="${ground}"/>
    <g transform="scale(${scale})">${keys.join("")}</g></svg>`;
}

async function main(): Promise<void> {
  const browser = await chromium.launch(chromiumOptions());
  const page = await browser.newPage();
  for (const [name, drawing] of Object.entries(DRAWINGS)) {
    await page.setContent(svgOf(drawing));
    await page
      .locator("svg")
      .screenshot({ path: `assets/${name}.png`, omitBackground: drawing.ground === "none" });
  }
  await browser.close();
}

void main();
