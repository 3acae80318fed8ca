import type { Page } from '@playwright/test';

import { captureVariants } from './variants';
import { test } from '../fixtures';
import type { PreviewApp } from '../PreviewApp';

/** The party button is the Player's first button, in every language. */
async function openParty(app: PreviewApp, page: Page) {
  await app.openTab('Player');
  await page.getByRole('button').first().click();
  await page.getByTestId('glow-wheel').waitFor();
}

async function openPartyWithMusic(app: PreviewApp, page: Page) {
  await app.playTrack('Last Light', 72_000);
  await openParty(app, page);
}

captureVariants('party', openPartyWithMusic);

test('party with nothing playing', async ({ app, page }) => {
  await app.launchApp();
  await openParty(app, page);
  await app.saveScreenshot('party-nothing-playing');
});

test('party palette', async ({ app, page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await app.launchApp();
  await openPartyWithMusic(app, page);
  await app.getButton('Add color').click();
  await app.saveScreenshot('party-add-color');
  await page.getByRole('radio', { name: 'Lime' }).click();
  await app.runScript(({ stores }) => stores.party.getState().addColor('#3b82f6'));
  await app.saveScreenshot('party-six-colors');
  await page.setViewportSize({ width: 640, height: 360 });
  await app.saveScreenshot('party-small-landscape');
  await page.setViewportSize({ width: 390, height: 844 });
  await app.getButton('Change color: Purple').click();
  await app.saveScreenshot('party-change-color');
});

test('party strobe', async ({ app, page }) => {
  await app.launchApp();
  await openPartyWithMusic(app, page);
  await app.getButton('Hide controls').click();
  await app.saveScreenshot('party-controls-hidden');
  await app.getButton('Tap anywhere to show the controls').click();
  await page.getByRole('slider', { name: 'Rate' }).click();
  await page.getByRole('switch', { name: /^Strobe/ }).click();
  await app.saveScreenshot('party-warning');
  await app.getButton('Start strobe').click();
  await app.saveScreenshot('party-fast-warning');
  await app.getButton(/^Use \d Hz/).click();
  // A screenshot cannot be timed to a flash, so the lit phase is held.
  await page.addStyleTag({
    content:
      '[data-testid=strobe-flash] { opacity: 0.7 !important; background: #a855f7 !important }',
  });
  await app.saveScreenshot('party-strobe');
  await app.getButton('Hide controls').click();
  await app.saveScreenshot('party-strobe-controls-hidden');
});
