import type { Page } from '@playwright/test';

import { sizes } from '../../src/theme/tokens';
import { findControlViolations } from '../findControlViolations';
import { expect, test } from '../fixtures';
import { addGeneratedTracks } from '../libraryData';
import { visitScreens } from '../visitScreens';

test.use({ viewport: { width: 360, height: 640 } });

const getViolations = (page: Page) => page.evaluate(findControlViolations, sizes.touchTarget);

test('every control has a role, a name, a state and a 48 dp target', async ({ app, page }) => {
  await app.launchFirstRun();
  await visitScreens(app, page, (screenName) =>
    expect.poll(() => getViolations(page), screenName).toEqual([]),
  );
});

test('the fast-scroll thumb of a long list meets the control rules', async ({ app, page }) => {
  await app.launchApp({ configureServices: addGeneratedTracks });
  await app.openTab('Library');
  await page.getByRole('slider', { name: 'Fast scroll' }).waitFor();
  await expect.poll(() => getViolations(page)).toEqual([]);
});

test('reduced motion keeps the deck still while the position advances', async ({ app, page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await app.launchApp({ settings: { deckStyle: 'cd' } });
  await app.openTab('Player');
  await app.playTrack('Sketch No. 4');
  const deck = page.getByTestId('deck-cd');
  const initialMarkup = await deck.innerHTML();

  const seekBar = page.getByRole('slider', { name: 'Song position' });
  const initialPosition = (await seekBar.getAttribute('aria-valuetext'))!;
  await expect(seekBar).not.toHaveAttribute('aria-valuetext', initialPosition);
  expect(await deck.innerHTML()).toBe(initialMarkup);
});

test('findControlViolations reports each broken rule', async ({ page }) => {
  await page.setContent(`
    <div tabindex="0" style="height: 48px">Play</div>
    <div role="switch" style="width: 48px; height: 47px"><i aria-hidden="true">icon</i></div>
  `);
  expect(await getViolations(page)).toEqual([
    'generic "Play" has no control role',
    'switch "" has no accessible name',
    'switch "" has no aria-checked',
    'switch "" is 48 x 47 dp',
  ]);
});
