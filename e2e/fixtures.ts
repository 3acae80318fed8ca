import { test as baseTest, expect } from '@playwright/test';

import { PreviewApp } from './PreviewApp';

/** Provides the app and fails a test during which the page throws. */
export const test = baseTest.extend<{ app: PreviewApp }>({
  async app({ page }, provideFixture) {
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    // Disconnects Fast Refresh, which would reload the page when a source file is saved.
    await page.routeWebSocket(/\/(hot|message)/, () => undefined);
    await provideFixture(new PreviewApp(page));
    expect(pageErrors).toEqual([]);
  },
});

export { expect };
