import type { Page } from '@playwright/test';

import type { PreviewApp } from './PreviewApp';

const SEGMENT_NAMES = ['songs', 'albums', 'playlists', 'favorites'] as const;

/** Selects a Library segment by its index, so it works in every language. */
export async function openSegment(
  app: PreviewApp,
  page: Page,
  name: (typeof SEGMENT_NAMES)[number],
) {
  await app.openTab('Library');
  await page.getByTestId('segments').getByRole('tab').nth(SEGMENT_NAMES.indexOf(name)).click();
}
