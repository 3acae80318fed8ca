import type { Locator } from '@playwright/test';

import { expect, test } from '../fixtures';

const TAP_INTERVAL_MS = 300;

test.beforeEach(({ page }) => page.clock.install());

/** Taps twice at the position of `target`, with the page's clock controlling the interval. */
async function tapTwice(target: Locator) {
  const { clock, mouse } = target.page();
  await target.hover({ position: { x: 30, y: 24 } });
  await clock.pauseAt(Date.now() + 60_000);
  for (let tapIndex = 0; tapIndex < 2; tapIndex++) {
    await mouse.down();
    await mouse.up();
    // Layout events follow the browser's own frames, which the paused clock does not control.
    await target.page().waitForTimeout(TAP_INTERVAL_MS);
    await clock.runFor(1);
    await target.page().waitForTimeout(TAP_INTERVAL_MS);
    await clock.runFor(TAP_INTERVAL_MS);
  }
  await clock.resume();
}

test('a double tap on the hearing warning does not answer the next page', async ({ app }) => {
  await app.launchFirstRun();
  await tapTwice(app.getButton('I understand'));
  await expect(app.getButton('Turn on')).toBeVisible();
});

test('a double tap on the strobe warning does not accept the second warning', async ({
  app,
  page,
}) => {
  await app.launchApp();
  await app.openTab('Player');
  await app.getButton('Party mode').click();
  await app.dragBy(page.getByRole('slider', { name: 'Rate' }), 178, 0);
  await page.getByRole('switch', { name: /^Strobe/ }).click();
  await tapTwice(app.getButton('Start strobe'));
  await expect(app.getButton('Use 10 Hz')).toBeVisible();
});

test('a double tap on a remove button removes one queue entry', async ({ app }) => {
  await app.launchApp();
  await app.playTrack('Afterglow');
  await app.openTab('Player');
  await app.getButton('Pause').click();
  await app.getButton('Queue').click();
  await tapTwice(app.getButton('Remove Copper Sky from queue'));
  expect(await app.runScript(({ stores }) => stores.queue.getState().queue.entries.length)).toBe(
    11,
  );
});
