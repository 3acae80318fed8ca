import { dragRow } from '../dragRow';
import { expect, test } from '../fixtures';

test('a dragged playlist order persists after a reload', async ({ app, page }) => {
  const getItemIds = () =>
    app.runScript(({ stores }) =>
      stores.playlists.getState().playlists[0].items.map(({ id }) => id),
    );

  await app.launchApp({
    configureServices: ({ mediaLibrary }) => {
      mediaLibrary.assets.forEach(({ path }) => mediaLibrary.unindexedPaths.add(path));
    },
  });
  await app.openTab('Library');
  await expect(page.getByText('No audio files found')).toBeVisible();
  await app.runScript(({ services: { mediaLibrary } }) =>
    mediaLibrary.unindexedPaths.delete(mediaLibrary.assets[0].path),
  );
  await app.getButton('Rescan').last().click();

  await page.getByRole('tab', { name: 'Playlists' }).click();
  await app.getButton('New playlist').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Gym');
  await app.getButton('Save').click();
  const handles = page.getByRole('slider', { name: 'Reorder Afterglow' });
  for (const expectedCount of [1, 2]) {
    await app.getButton('Add songs').click();
    await page.getByRole('checkbox', { name: 'Afterglow' }).click();
    await app.getButton('Add 1 song').click();
    await expect(handles).toHaveCount(expectedCount);
  }

  const expectedIds = (await getItemIds()).reverse();
  // The pan activates after 18 px, so the row lands exactly on the next one. The list library
  // loses such a drop without its patch.
  await dragRow(handles.first(), 90);
  await page.mouse.up();
  await expect.poll(getItemIds).toEqual(expectedIds);

  await app.restartApp();
  expect(await getItemIds()).toEqual(expectedIds);
});
