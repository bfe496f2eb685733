import { chromium } from '@playwright/test';

import { findChromium } from '../../e2e/support/findChromium';
import { BRAND_MARK } from '../../src/theme/brandMark';

const OUTPUT_DIRECTORY = 'assets/images';
const WHITE = '#FFFFFF';
const AMBER = '#FFC66B';

const GRADIENT = `
  <linearGradient id="hero" x2="1" y2="1">
    <stop stop-color="#A81A1C" /><stop offset="1" stop-color="#7B0A10" />
  </linearGradient>`;

/** Android crops an adaptive icon layer to its central two thirds. */
const ADAPTIVE_ICON_SCALE = 2 / 3;
const ICON_MARK_SCALE = 0.62;

// Every layer is SVG markup in the 100 x 100 view box of BRAND_MARK.
function scaleLayer(layer: string, scale: number): string {
  return `<g transform="translate(50 50) scale(${scale}) translate(-50 -50)">${layer}</g>`;
}

function drawMark(dropColor: string, scale: number): string {
  const crescent = `<path d="${BRAND_MARK.crescentPath}" fill="${WHITE}" />`;
  return scaleLayer(`${crescent}<path d="${BRAND_MARK.dropPath}" fill="${dropColor}" />`, scale);
}

function drawBackground(haloScale: number): string {
  const halo = [42, 58].map(
    (radius) => `<circle cx="50" cy="50" r="${radius}" fill="${WHITE}" opacity="0.05" />`,
  );
  return `<rect width="100" height="100" fill="url(#hero)" />${scaleLayer(halo.join(''), haloScale)}`;
}

const IMAGES = [
  { name: 'icon', sizePx: 1024, layers: [drawBackground(1), drawMark(AMBER, ICON_MARK_SCALE)] },
  { name: 'adaptive-icon-background', sizePx: 432, layers: [drawBackground(ADAPTIVE_ICON_SCALE)] },
  {
    name: 'adaptive-icon-foreground',
    sizePx: 432,
    layers: [drawMark(AMBER, ICON_MARK_SCALE * ADAPTIVE_ICON_SCALE)],
  },
  {
    name: 'adaptive-icon-monochrome',
    sizePx: 432,
    layers: [drawMark(WHITE, ICON_MARK_SCALE * ADAPTIVE_ICON_SCALE)],
  },
  { name: 'notification-icon', sizePx: 96, layers: [drawMark(WHITE, 1)] },
  { name: 'splash-icon', sizePx: 480, layers: [drawMark(AMBER, 1)] },
];

async function generateImages(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage();
    for (const { name, sizePx, layers } of IMAGES) {
      await page.setViewportSize({ width: sizePx, height: sizePx });
      await page.setContent(
        `<svg viewBox="${BRAND_MARK.viewBox}" style="position: fixed; inset: 0">
          ${GRADIENT}${layers.join('')}
        </svg>`,
      );
      await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}.png`, omitBackground: true });
    }
  } finally {
    await browser.close();
  }
}

void generateImages();
