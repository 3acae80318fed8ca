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
    await clock.runFor(TAP_INTERVAL_MS);
  }
  await clock.resume();
}

test('a double tap on the hearing warning does not answer the next page', async ({ app }) => {
  await app.launchFirstRun();
  await tapTwice(app.getButton('I understand'));
  await expect(app.getButton('Turn on')).toBeVisible();
});

test('the second tap of a double tap does not reach the sheet that the first opened', async ({
  app,
}) => {
  await app.launchApp();
  await tapTwice(app.getButton(/200/));
  expect(await app.runScript(({ stores }) => stores.boost.getState().pendingRequest?.percent)).toBe(
    200,
  );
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
