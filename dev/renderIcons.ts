// Renders the PNG icons in assets/ from assets/logo.svg.
import { readFileSync } from "node:fs";

import { chromium } from "@playwright/test";

import { getChromiumOptions } from "./chromium";

const NIGHT_BACKGROUND = "radial-gradient(circle at 85% 5%, #3A2A86, #0B0E1A 75%)";

const ICONS = [
  { name: "icon", size: 1024, logoScale: 0.7, background: NIGHT_BACKGROUND },
  // Android crops an adaptive icon to a circle of 61% of its width.
  { name: "adaptive-icon", size: 1024, logoScale: 0.52, background: "none" },
  { name: "favicon", size: 96, logoScale: 1, background: "none" },
];

async function renderIcons(): Promise<void> {
  const logo = readFileSync("assets/logo.svg", "utf8");
  const browser = await chromium.launch(getChromiumOptions());
  for (const { name, size, logoScale, background } of ICONS) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`
      <body style="margin: 0; height: 100vh; display: grid; place-items: center; background: ${background}">
        <div style="display: grid; width: ${size * logoScale}px">${logo}</div>
      </body>`);
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: background === "none" });
  }
  await browser.close();
}

void renderIcons();
