// Renders the PNG files in assets/ from assets/icon.svg. Needs `chromium` on PATH.
import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';

import { chromium } from '@playwright/test';

import { runCommand } from './commandError';
import playwrightConfig from '../playwright.config';

const ASSET_DIRECTORY = resolve(__dirname, '../assets');
// A launcher shows the central 72 dp of the 108 dp canvas.
const CROP_STYLE = 'svg { scale: 1.5 }';

const STYLES_BY_FILE_NAME = {
  'icon.png': CROP_STYLE,
  'icon-background.png': '#foreground { display: none }',
  'icon-foreground.png': '#background { display: none }',
  'icon-monochrome.png': `
    #background, #shading { display: none }
    #remainder { opacity: 0.35 }
    svg { filter: brightness(0) invert(1) }`,
};

runCommand(async () => {
  const svg = readFileSync(resolve(ASSET_DIRECTORY, 'icon.svg'), 'utf8');
  const browser = await chromium.launch(playwrightConfig.use?.launchOptions);
  try {
    const page = await browser.newPage({ viewport: { width: 1024, height: 1024 } });
    for (const [fileName, style] of Object.entries(STYLES_BY_FILE_NAME)) {
      await page.setContent(`<style>body { margin: 0; overflow: hidden } ${style}</style>${svg}`);
      await page.screenshot({ path: resolve(ASSET_DIRECTORY, fileName), omitBackground: true });
    }
  } finally {
    await browser.close();
  }
});
