import { expect, test } from '../fixtures';

test('a swipe changes the deck, and the choice survives a reload', async ({ app, page }) => {
  const pager = page.getByRole('slider', { name: 'Deck style' });
  await app.launchApp();
  await app.playTrack('Last Light');
  await app.openTab('Player');

  await app.dragBy(pager, -150, 0);
  await expect(pager).toHaveAttribute('aria-valuetext', 'Vinyl');
  await expect(page.getByTestId('deck-ring')).toHaveCount(0);

  await app.restartApp();
  await app.openTab('Player');
  await expect(page.getByTestId('deck-vinyl')).toBeVisible();
});
