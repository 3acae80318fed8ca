import { expect, test } from '../fixtures';

test('a band dragged past the top stays at +15 dB, also after a restart', async ({ app, page }) => {
  const band = page.getByRole('slider', { name: '910 Hz' });
  await app.launchApp();
  await app.openTab('Equalizer');

  await app.dragBy(band, 0, -250);
  await expect(band).toHaveAttribute('aria-valuetext', '+15.0 dB');
  await expect(page.getByRole('heading', { name: 'Custom' })).toBeVisible();

  await app.restartApp();
  await app.openTab('Equalizer');
  await expect(band).toHaveAttribute('aria-valuetext', '+15.0 dB');
});
