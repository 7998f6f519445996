// Renders every PNG in assets/. Run with `npx tsx dev/scripts/render-icons.ts`.
import path from 'node:path';

import { chromium } from '@playwright/test';

import { CONCHO_SIZE } from '@/constants/concho-mark';
import { THEMES } from '@/constants/theme';
import { getChromiumLaunchOptions } from '@/dev/chromium';
import {
  drawBackground,
  drawGlow,
  drawMark,
  drawPositionMarker,
  drawSilhouette,
  drawStartMarker,
} from '@/dev/icons/artwork';

import { ROOT_DIRECTORY } from './paths';

interface ImageSpec {
  name: string;
  sizePx: number;
  content: string;
}

/** Every launcher mask leaves the inner 66 of an adaptive icon's 108 dp visible. */
const ADAPTIVE_SCALE = 0.52;

function listDensities(name: string, sizePoints: number, content: string): ImageSpec[] {
  return [1, 2, 3].map((density) => ({
    name: density === 1 ? name : `${name}@${density}x`,
    sizePx: sizePoints * density,
    content,
  }));
}

const IMAGES: ImageSpec[] = [
  { name: 'icon', sizePx: 1024, content: drawBackground() + drawMark(0.76) },
  { name: 'adaptive-icon-background', sizePx: 432, content: drawBackground() },
  { name: 'adaptive-icon-foreground', sizePx: 1024, content: drawMark(ADAPTIVE_SCALE) },
  { name: 'adaptive-icon-monochrome', sizePx: 1024, content: drawSilhouette(ADAPTIVE_SCALE * 0.9) },
  { name: 'notification-icon', sizePx: 96, content: drawSilhouette(0.92) },
  ...Object.values(THEMES).flatMap(({ colorScheme, colors }) => [
    { name: `splash-${colorScheme}`, sizePx: 768, content: drawGlow(colors.glow) + drawMark(0.6) },
    ...listDensities(`map/start-${colorScheme}`, 18, drawStartMarker(colorScheme)),
    ...listDensities(`map/position-${colorScheme}`, 48, drawPositionMarker(colorScheme)),
  ]),
];

async function renderIcons(): Promise<void> {
  const browser = await chromium.launch(getChromiumLaunchOptions());
  try {
    const page = await browser.newPage({ viewport: { width: 1024, height: 1024 } });
    for (const { name, sizePx, content } of IMAGES) {
      await page.setContent(`
        <body style="margin: 0">
          <svg width="${sizePx}" height="${sizePx}" viewBox="0 0 ${CONCHO_SIZE} ${CONCHO_SIZE}">
            ${content}
          </svg>
        </body>`);
      const outputPath = path.join(ROOT_DIRECTORY, 'assets', `${name}.png`);
      await page.locator('svg').screenshot({ path: outputPath, omitBackground: true });
    }
  } finally {
    await browser.close();
  }
}

void renderIcons();
