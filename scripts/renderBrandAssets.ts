/** Renders the icons and the splash image from the SVG files in assets/brand. */
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { chromium } from '@playwright/test';

import { colorsByScheme } from '@/theme/colors';

import { findChromium } from './support/chromium';
import { PROJECT_DIRECTORY } from './support/paths';

const BRAND_DIRECTORY = path.join(PROJECT_DIRECTORY, 'assets/brand');
const IMAGE_SIZE = 1024;
const BRAND_BACKGROUND = `background: ${colorsByScheme.light.brand}`;

/** Android's launchers may crop everything outside the central 61% circle. */
const ADAPTIVE_MARK_PERCENT = 48;

const IMAGES = [
  { name: 'icon', source: 'mark', markPercent: 72, style: BRAND_BACKGROUND },
  {
    name: 'splash',
    source: 'mark',
    markPercent: 62,
    style: `${BRAND_BACKGROUND}; border-radius: 50%`,
  },
  { name: 'adaptive-icon', source: 'mark', markPercent: ADAPTIVE_MARK_PERCENT },
  { name: 'monochrome-icon', source: 'mark-monochrome', markPercent: ADAPTIVE_MARK_PERCENT },
];

async function main(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
  for (const { name, source, markPercent, style = '' } of IMAGES) {
    const svg = readFileSync(path.join(BRAND_DIRECTORY, `${source}.svg`), 'utf8');
    const padding = `${(100 - markPercent) / 2}%`;
    await page.setContent(
      `<div style="position: fixed; inset: 0; padding: ${padding}; ${style}">${svg}</div>`,
    );
    await page.screenshot({
      path: path.join(BRAND_DIRECTORY, `${name}.png`),
      omitBackground: true,
    });
  }
  await browser.close();
}

void main();
