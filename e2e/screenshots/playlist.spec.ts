import type { Page } from '@playwright/test';

import { openSegment } from '../openSegment';
import { captureVariants } from './variants';
import { dragRow } from '../dragRow';
import { test } from '../fixtures';
import { addSamplePlaylists } from '../libraryData';
import type { PreviewApp } from '../PreviewApp';

async function openPlaylists(app: PreviewApp, page: Page) {
  await addSamplePlaylists(app);
  await openSegment(app, page, 'playlists');
}

async function openQueue(app: PreviewApp, page: Page) {
  await app.playTrack('Wildfire');
  await app.openTab('Player');
  await page.getByTestId('player-actions').getByRole('button').last().click();
}

captureVariants('library-playlists', openPlaylists);

captureVariants('playlist', async (app, page) => {
  await openPlaylists(app, page);
  await app.getButton(/^Road trip/).click();
  await app.playTrack('Copper Sky', 72_000);
});

captureVariants('queue', openQueue);

test('new playlist and song picker', async ({ app, page }) => {
  await app.launchApp();
  await openPlaylists(app, page);
  await app.getButton('New playlist').click();
  await app.getButton('Save').click();
  await app.saveScreenshot('playlist-name-error');
  await page
    .getByRole('textbox', { name: 'Name' })
    .fill('Songs for the long drive home along the coast');
  await app.getButton('Save').click();
  await app.saveScreenshot('playlist-empty');
  await app.getButton('Add songs').click();
  for (const name of ['Copper Sky', 'Last Light'])
    await page.getByRole('checkbox', { name }).click();
  await app.saveScreenshot('playlist-picker');
  await page.setViewportSize({ width: 640, height: 360 });
  await app.saveScreenshot('playlist-picker-small-landscape');
  await app.getButton('Add 2 songs').click();
  await app.saveScreenshot('playlist-small-landscape');
});

test('playlist editing', async ({ app, page }) => {
  await app.launchApp({
    configureServices: ({ mediaLibrary }) => {
      const asset = mediaLibrary.assets.find(({ title }) => title === 'Undertow')!;
      asset.path = '/storage/1A2B-3C4D/Music/Undertow.mp3';
    },
  });
  await openPlaylists(app, page);
  await app.getButton(/^Gym/).click();
  await app.runScript(({ services, stores }) => {
    services.mediaLibrary.isSdCardMounted = false;
    return stores.scan.getState().rescan();
  });
  await app.saveScreenshot('playlist-unavailable-song');
  await dragRow(page.getByRole('slider', { name: 'Reorder Redline' }), 110);
  await app.saveScreenshot('playlist-drag');
  await page.mouse.up();
  await app.getButton('More options for Wildfire').click();
  await app.saveScreenshot('playlist-song-menu');
  await app.getButton('Remove from playlist').click();
  await app.saveScreenshot('playlist-undo');
  await app.getButton('Undo').click();
  await app.getButton('Rename playlist').click();
  await app.saveScreenshot('playlist-rename');
  await app.getButton('Cancel').click();
  await app.getButton('Delete playlist').click();
  await app.saveScreenshot('playlist-delete');
  await app.runScript(({ stores }) => {
    const { playlists, deletePlaylist } = stores.playlists.getState();
    playlists.forEach(({ id }) => deletePlaylist(id));
  });
  await app.saveScreenshot('playlist-missing');
});

test('queue saving and empty state', async ({ app, page }) => {
  await app.launchApp();
  await openQueue(app, page);
  await app.getButton('Save as playlist').click();
  await app.saveScreenshot('queue-save');
  await app.getButton('Cancel').click();
  await app.runScript(({ stores }) => stores.queue.getState().replaceQueue([]));
  await app.saveScreenshot('queue-empty');
});
