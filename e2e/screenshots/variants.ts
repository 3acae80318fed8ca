import type { Page } from '@playwright/test';

import type { FakeServices } from '../../dev/fakes/createFakeServices';
import { test } from '../fixtures';
import type { PreviewApp } from '../PreviewApp';

const SMALL_VIEWPORT = { width: 360, height: 640 };

const lengthenTags = ({ mediaLibrary }: FakeServices) => {
  for (const asset of mediaLibrary.assets) {
    asset.title += ' (Live at the Grand Harbor Pavilion, Extended Anniversary Remaster)';
    asset.artist += ' and the Northern Lights Symphony Orchestra';
    asset.album += ': The Complete Studio Recordings, Deluxe Edition';
  }
};

const VARIANTS = [
  { suffix: '', viewport: { width: 390, height: 844 } },
  { suffix: '-small', viewport: SMALL_VIEWPORT, settings: { theme: 'midnightPurple' } },
  { suffix: '-landscape', viewport: { width: 844, height: 390 }, settings: { theme: 'oceanBlue' } },
  {
    suffix: '-german',
    viewport: { width: 360, height: 780 },
    settings: { theme: 'sunsetBlaze', language: 'de' },
  },
  {
    suffix: '-long-titles',
    viewport: SMALL_VIEWPORT,
    settings: { theme: 'monochrome' },
    configureServices: lengthenTags,
  },
  { suffix: '-large-text', viewport: SMALL_VIEWPORT, fontScale: 1.3 },
] as const;

/** Captures a main screen in every variant. `openScreen` must work in any language. */
export function captureVariants(
  name: string,
  openScreen: (app: PreviewApp, page: Page) => Promise<void>,
) {
  for (const { suffix, viewport, ...launchOptions } of VARIANTS) {
    test(name + suffix, async ({ app, page }) => {
      await page.setViewportSize(viewport);
      await app.launchApp(launchOptions);
      await openScreen(app, page);
      await app.saveScreenshot(name + suffix);
    });
  }
}
