// Renders the logo to the PNG files in assets/. Run it with `npm run icons`.

import { chromium } from '@playwright/test';

import { BRAND_MARK } from '@/lib/constants/brand';
import { PALETTES, type TColorToken } from '@/lib/constants/palettes';
import { buildArcPath, buildCirclePath } from '@/utils/dial/paths';
import { getPoint } from '@/utils/dial/polar';

import { getLaunchOptions } from './chromium';

interface IIconSpec {
  pixelSize: number;
  /** The side of the canvas, where the logo's is 100. */
  canvasSize: number;
  background?: string;
  getColor: (token: TColorToken) => string;
}

const getDarkColor = (token: TColorToken): string => PALETTES.dark[token];

const ICONS: Record<string, IIconSpec> = {
  icon: {
    pixelSize: 1024,
    canvasSize: 144,
    background: PALETTES.dark.page,
    getColor: getDarkColor
  },
  'adaptive-icon': { pixelSize: 1024, canvasSize: 210, getColor: getDarkColor },
  'notification-icon': { pixelSize: 96, canvasSize: 108, getColor: () => PALETTES.dark.text },
  'splash-dark': { pixelSize: 512, canvasSize: 100, getColor: getDarkColor },
  'splash-light': { pixelSize: 512, canvasSize: 100, getColor: (token) => PALETTES.light[token] }
};

function buildIconSvg({ canvasSize, background = 'none', getColor }: IIconSpec): string {
  const { arcs, dotMin, radius, strokeWidth } = BRAND_MARK;
  const arcElements = arcs.map(
    ({ startMin, endMin, color }) =>
      `<path d="${buildArcPath(startMin, endMin, radius)}" fill="none" stroke="${getColor(color)}" stroke-width="${strokeWidth}" stroke-linecap="round"/>`
  );
  const dotElement = `<path d="${buildCirclePath(getPoint(dotMin, radius), strokeWidth / 2)}" fill="${getColor('text')}"/>`;
  const viewBox = `${-canvasSize / 2} ${-canvasSize / 2} ${canvasSize} ${canvasSize}`;
  return `<svg viewBox="${viewBox}" style="position:fixed;inset:0;background:${background}">${arcElements.join('')}${dotElement}</svg>`;
}

async function renderIcons(): Promise<void> {
  const browser = await chromium.launch(getLaunchOptions());
  for (const [name, spec] of Object.entries(ICONS)) {
    const page = await browser.newPage({
      viewport: { width: spec.pixelSize, height: spec.pixelSize }
    });
    await page.setContent(buildIconSvg(spec));
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: !spec.background });
  }
  await browser.close();
}

void renderIcons();
