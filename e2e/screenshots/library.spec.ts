import type { Page } from '@playwright/test';

import { openSegment } from '../openSegment';
import { captureVariants } from './variants';
import { test } from '../fixtures';
import { addGeneratedTracks, addSamplePlaylists } from '../libraryData';
import type { PreviewApp } from '../PreviewApp';

async function openAlbum(app: PreviewApp, page: Page) {
  await app.playTrack('Last Light', 72_000);
  await openSegment(app, page, 'albums');
  await app.getButton(/^Coastal/).click();
}

for (const segment of ['songs', 'albums'] as const) {
  captureVariants(`library-${segment}`, async (app, page) => {
    await app.playTrack('Last Light', 72_000);
    await openSegment(app, page, segment);
  });
}

captureVariants('album', openAlbum);

test('album with discs, scrolled and missing', async ({ app, page }) => {
  await app.launchApp({
    configureServices: ({ mediaLibrary }) =>
      mediaLibrary.assets.forEach((asset, index) => {
        const numbers = {
          discNumber: index < 2 ? 1 : 2,
          trackNumber: index < 2 ? index + 1 : index - 1,
        };
        Object.assign(asset, numbers, { album: 'Coastal Nights', albumArtist: 'Various artists' });
      }),
  });
  await openAlbum(app, page);
  await app.saveScreenshot('album-discs');
  await app.getButton(/^Redline/).scrollIntoViewIfNeeded();
  await app.saveScreenshot('album-scrolled');
  await app.runScript(({ services, stores }) => {
    services.mediaLibrary.assets = [];
    return stores.scan.getState().rescan();
  });
  await app.saveScreenshot('album-missing');
});

test('library in a small landscape window', async ({ app, page }) => {
  await page.setViewportSize({ width: 640, height: 360 });
  await app.launchApp();
  await openSegment(app, page, 'favorites');
  await app.saveScreenshot('library-favorites-empty-small-landscape');
  await openSegment(app, page, 'songs');
  await app.saveScreenshot('library-songs-small-landscape');
  await page.getByRole('searchbox').fill('polka');
  await app.saveScreenshot('library-no-results-small-landscape');
  await app.getButton('Show all').click();
  await openAlbum(app, page);
  await app.saveScreenshot('album-small-landscape');
});

test('library sheets', async ({ app }) => {
  await app.launchApp();
  await addSamplePlaylists(app);
  await app.openTab('Library');
  await app.getButton('More options for Afterglow').click();
  await app.saveScreenshot('library-song-menu');
  await app.getButton('Add to playlist').click();
  await app.saveScreenshot('library-add-to-playlist');
  await app.getButton(/^Gym/).click();
  await app.saveScreenshot('library-added-toast');
});

test('library sort and fast scroll', async ({ app, page }) => {
  await app.launchApp({ configureServices: addGeneratedTracks });
  await app.playTrack('Last Light', 72_000);
  await app.openTab('Library');
  await app.getButton('Sort by: Title').click();
  await app.saveScreenshot('library-sort');
  await page.getByRole('radio', { name: 'Title' }).click();
  await page.getByRole('slider', { name: 'Fast scroll' }).locator('div').hover();
  await page.mouse.down();
  await page.mouse.move(385, 480, { steps: 10 });
  await app.saveScreenshot('library-fast-scroll');
});

test('library search', async ({ app, page }) => {
  await app.launchApp();
  await addSamplePlaylists(app);
  await app.runScript(({ stores }) => {
    const { searchTracks, toggleFavorite } = stores.library.getState();
    searchTracks('al').forEach(toggleFavorite);
  });
  await openSegment(app, page, 'favorites');
  await app.saveScreenshot('library-favorites');
  await page.getByRole('searchbox').fill('tide');
  await app.saveScreenshot('library-search');
  await page.getByRole('searchbox').fill('polka');
  for (const segment of ['songs', 'albums', 'playlists', 'favorites'] as const) {
    await openSegment(app, page, segment);
    await app.saveScreenshot(`library-${segment}-no-results`);
  }
});

test('library empty segments', async ({ app, page }) => {
  await app.launchApp({
    configureServices: ({ mediaLibrary }) =>
      mediaLibrary.assets.forEach((asset) => (asset.album = null)),
  });
  for (const segment of ['albums', 'playlists', 'favorites'] as const) {
    await openSegment(app, page, segment);
    await app.saveScreenshot(`library-${segment}-empty`);
  }
});

test('library before its first tracks', async ({ app }) => {
  const rescanWith = (changes: object) =>
    app.runScript(({ services, stores }, fields) => {
      Object.assign(services.mediaLibrary, fields);
      void stores.scan.getState().rescan();
    }, changes);

  await app.launchApp({
    configureServices: ({ mediaLibrary }) => (mediaLibrary.permission = 'denied'),
  });
  await app.openTab('Library');
  await app.saveScreenshot('library-access-denied');
  await rescanWith({ permission: 'undetermined' });
  await app.saveScreenshot('library-access-undetermined');
  await rescanWith({ permission: 'granted', assets: [] });
  await app.saveScreenshot('library-no-files');
  await rescanWith({ failingPageIndex: 0 });
  await app.saveScreenshot('library-first-scan-failed');
  await rescanWith({ stallingPageIndex: 0 });
  await app.saveScreenshot('library-first-scan');
});

test('library scan notices', async ({ app, page }) => {
  await app.launchApp({ configureServices: addGeneratedTracks });
  await app.openTab('Library');
  await app.runScript(({ services, stores }) => {
    Object.assign(services.mediaLibrary, {
      pageSize: 250,
      stallingPageIndex: 3,
      failingPageIndex: 3,
    });
    void stores.scan.getState().rescan();
  });
  await page.getByText('750 of 1,284').waitFor();
  await app.saveScreenshot('library-scan-progress');
  await app.runScript(({ stores }) => stores.scan.setState({ status: 'slow' }));
  await app.saveScreenshot('library-scan-slow');
  await app.runScript(({ services }) => services.mediaLibrary.resumeStalledReads());
  await app.saveScreenshot('library-scan-failed');
});
