import { DECK_STYLES } from '../../src/domain/settings';
import { test } from '../fixtures';

const DECKS = [
  { deckStyle: 'ring', theme: 'neonCyan', title: 'Last Light' },
  { deckStyle: 'vinyl', theme: 'midnightPurple', title: 'Afterglow' },
  { deckStyle: 'wood', theme: 'sunsetBlaze', title: 'Copper Sky' },
  { deckStyle: 'cd', theme: 'oceanBlue', title: 'Northbound' },
  { deckStyle: 'cassette', theme: 'monochrome', title: 'Redline' },
] as const;

for (const { title, ...settings } of DECKS) {
  test(`deck-${settings.deckStyle}`, async ({ app }) => {
    await app.launchApp({ settings });
    await app.playTrack(title, 72_000);
    await app.openTab('Player');
    await app.saveScreenshot(`deck-${settings.deckStyle}`);
  });
}

test('paused decks without artwork', async ({ app }) => {
  await app.launchApp();
  await app.playTrack('Sketch No. 4');
  await app.getButton('Pause').click();
  await app.openTab('Player');
  for (const deckStyle of DECK_STYLES) {
    await app.runScript(
      ({ stores }, changes) => stores.settings.getState().updateSettings(changes),
      { deckStyle },
    );
    await app.saveScreenshot(`deck-${deckStyle}-no-artwork`);
  }
});

test('deck during a swipe', async ({ app, page }) => {
  await app.launchApp({ settings: { deckStyle: 'wood' } });
  await app.playTrack('Last Light', 200_000);
  await app.openTab('Player');
  await page.getByRole('slider', { name: 'Deck style' }).hover();
  await page.mouse.down();
  await page.mouse.move(20, 280, { steps: 10 });
  await app.saveScreenshot('deck-swipe');
});
