import { fireEvent, screen } from '@testing-library/react-native';

import { createAsset } from '../../../test/helpers/createAsset';
import { createTestApp, type TestAppOptions } from '../../../test/helpers/createTestApp';
import {
  enterQuery,
  getQueuedTitles,
  getRowTitles,
  getTrackRows,
  selectMenuOption,
  submitName,
} from '../../../test/helpers/libraryScreens';
import { advanceTime, pressControl, renderApp } from '../../../test/helpers/renderApp';
import { isShuffled } from '../../domain/player/queue';

jest.useFakeTimers();

async function openLibrary(options?: TestAppOptions) {
  const app = await createTestApp(options);
  await renderApp(app, 'Library');
  return app;
}

describe('playback', () => {
  test('a row queues the list and plays from its index', async () => {
    const app = await openLibrary();
    await pressControl(/^Copper Sky/);
    expect(getQueuedTitles(app)).toEqual(['Afterglow', 'Copper Sky', 'Northbound']);
    expect(app.services.audioEngine.source.title).toBe('Copper Sky');
  });

  test('"Play all" queues only the search results', async () => {
    const app = await openLibrary();
    await enterQuery('ferry copper');
    await pressControl('Play all');
    expect(getQueuedTitles(app)).toEqual(['Copper Sky']);
  });

  test('"Shuffle" starts a shuffled queue', async () => {
    const { stores } = await openLibrary();
    await pressControl('Shuffle');
    expect(isShuffled(stores.queue.getState().queue)).toBe(true);
  });

  test('a file name with URI delimiters is listed and plays', async () => {
    const asset = createAsset({ title: null, path: '/storage/emulated/0/Music/a#b%20?.MP3' });
    const { services } = await openLibrary({ assets: [asset] });
    await pressControl(/^a#b%20\?,/);
    expect(services.audioEngine).toMatchObject({ status: 'playing', source: { uri: asset.uri } });
  });

  test('position events render no row', async () => {
    await openLibrary();
    await pressControl(/^Copper Sky/);
    await advanceTime(1000);
    // An element receives a new props object whenever its component renders.
    const previousProps = getTrackRows().map((row) => row.props);
    await advanceTime(5000);
    const unchangedRows = getTrackRows().filter((row) => previousProps.includes(row.props));
    expect(unchangedRows.length).toBe(3);
  });
});

describe('search', () => {
  test('the clear button restores all rows', async () => {
    await openLibrary();
    await enterQuery('thaw');
    expect(getRowTitles()).toEqual(['Northbound']);
    await pressControl('Clear search');
    expect(getRowTitles()).toHaveLength(3);
  });

  test.each(['Songs', 'Albums', 'Playlists', 'Favorites'])(
    '%s has its own no-results state',
    async (segmentName) => {
      const app = await createTestApp();
      app.stores.library.getState().toggleFavorite(app.trackIds[0]);
      app.stores.playlists.getState().createPlaylist('Gym');
      await renderApp(app, 'Library');
      await pressControl(segmentName, 'tab');
      await enterQuery('polka');
      expect(screen.getByText(`No matching ${segmentName.toLowerCase()}`)).toBeOnTheScreen();
    },
  );

  test('interpolation syntax in a query is shown as text', async () => {
    await openLibrary();
    await enterQuery('{{query}} $t(common.back) $&');
    expect(screen.getByText('“{{query}} $t(common.back) $&”', { exact: false })).toBeOnTheScreen();
  });
});

test('the sort sheet changes the order of the list', async () => {
  const assets = [
    createAsset({ title: 'Long', durationMs: 300_000 }),
    createAsset({ title: 'Short', durationMs: 60_000 }),
  ];
  const app = await openLibrary({ assets });
  await pressControl('Sort by: Title');
  await pressControl(/Duration/, 'radio');
  await pressControl('Play all');
  expect(getQueuedTitles(app)).toEqual(['Short', 'Long']);
});

test('Favorites lists only the favorite tracks', async () => {
  await openLibrary();
  await selectMenuOption('Northbound', 'Add to favorites');
  await pressControl('Favorites', 'tab');
  expect(getRowTitles()).toEqual(['Northbound']);
});

test.each(['Albums', 'Playlists', 'Favorites'])(
  '%s has its own empty state',
  async (segmentName) => {
    await openLibrary({ assets: [createAsset({ album: null })] });
    await pressControl(segmentName, 'tab');
    expect(screen.getByText(`No ${segmentName.toLowerCase()} yet`)).toBeOnTheScreen();
  },
);

test('a blank playlist name gets an inline error', async () => {
  await openLibrary();
  await pressControl('Playlists', 'tab');
  await pressControl('New playlist');
  await submitName('  ');
  expect(screen.getByText('Enter a name')).toBeOnTheScreen();
});

describe('fast-scroll thumb', () => {
  test('is absent from a short list', async () => {
    await openLibrary();
    expect(screen.queryByLabelText('Fast scroll')).toBeNull();
  });

  test('announces the initial that a screen reader steps to', async () => {
    const assets = Array.from({ length: 40 }, (_, index) =>
      createAsset({ title: index === 0 ? 'Afterglow' : 'Échos' }),
    );
    await openLibrary({ assets });
    const thumb = screen.getByLabelText('Fast scroll');
    expect(thumb).toHaveAccessibilityValue({ text: 'A' });
    fireEvent(thumb, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
    expect(thumb).toHaveAccessibilityValue({ text: 'E' });
  });
});
