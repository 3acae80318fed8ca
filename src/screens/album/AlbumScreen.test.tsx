import { screen } from '@testing-library/react-native';

import { createAsset } from '../../../test/helpers/createAsset';
import { createTestApp } from '../../../test/helpers/createTestApp';
import { getQueuedTitles, rescanLibrary } from '../../../test/helpers/libraryScreens';
import { pressControl, renderApp } from '../../../test/helpers/renderApp';

jest.useFakeTimers();

const TWO_DISC_TAGS = [
  { title: 'Encore', discNumber: 2, trackNumber: 1 },
  { title: 'Finale', discNumber: 1, trackNumber: 2 },
  { title: 'Overture', discNumber: 1, trackNumber: 1 },
];

async function openAlbum(tags: object[]) {
  const app = await createTestApp({ assets: tags.map(createAsset) });
  await renderApp(app, 'Library');
  await pressControl('Albums', 'tab');
  await pressControl(/^Slow Tide/);
  return app;
}

test('a row queues the album in disc and track order', async () => {
  const app = await openAlbum(TWO_DISC_TAGS);
  await pressControl(/^Finale/);
  expect(getQueuedTitles(app)).toEqual(['Overture', 'Finale', 'Encore']);
  expect(app.services.audioEngine.source.title).toBe('Finale');
});

test('each disc of a two-disc album has one heading', async () => {
  await openAlbum(TWO_DISC_TAGS);
  expect(screen.getAllByText(/^Disc \d$/).length).toBe(2);
});

test('a one-disc album has no disc heading', async () => {
  await openAlbum(TWO_DISC_TAGS.slice(1));
  expect(screen.queryByText('Disc 1')).toBeNull();
});

test('a compilation is credited to "Various artists"', async () => {
  await openAlbum([{ artist: 'Mira Vale' }, { artist: 'Polar Kite' }]);
  expect(screen.getByText('Various artists')).toBeOnTheScreen();
});

test('a message replaces an album whose files are deleted', async () => {
  const app = await openAlbum(TWO_DISC_TAGS);
  app.services.mediaLibrary.assets = [];
  await rescanLibrary(app);
  expect(screen.getByText('Album not available')).toBeOnTheScreen();
});

test('an album stays open when only its first file is deleted', async () => {
  const app = await openAlbum(TWO_DISC_TAGS);
  app.services.mediaLibrary.assets.pop();
  await rescanLibrary(app);
  expect(screen.getByText('2 songs · 6 min')).toBeOnTheScreen();
});
