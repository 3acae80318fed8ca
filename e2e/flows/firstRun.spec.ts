import { expect, test } from '../fixtures';

test('a new user gets from the first launch to a song playing at 200%', async ({ app, page }) => {
  await app.launchFirstRun({
    configureServices: ({ mediaLibrary }) => (mediaLibrary.permission = 'undetermined'),
  });
  await app.getButton('I understand').click();
  await app.getButton('Not now').click();
  await app.getButton('Continue').click();

  await app.openTab('Library');
  await app.getButton(/^Copper Sky/).click();
  await app.openTab('Settings');
  await app.dragBy(page.getByRole('slider', { name: 'Safety ceiling' }), 160, 0);
  await app.openTab('Boost');
  await app.getButton(/200/).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Boost', exact: true }).click();

  await expect
    .poll(() =>
      app.runScript(({ services: { audioEngine } }) => [
        audioEngine.status,
        audioEngine.source?.title,
        audioEngine.effects.gain,
      ]),
    )
    .toEqual(['playing', 'Copper Sky', 2]);
});
