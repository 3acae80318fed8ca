import { INTERNAL_VOLUME_PATH } from '../../../dev/fakes/FakeMediaLibrary';
import { createAsset } from '../../../test/helpers/createAsset';
import { createTestApp } from '../../../test/helpers/createTestApp';

const ASSETS = [
  createAsset({ title: 'Halo', artist: 'Beyoncé', album: 'I Am…', durationMs: 1000 }),
  createAsset({ title: 'Déjà Vu', artist: 'Beyoncé', album: 'B’Day', durationMs: 2000 }),
  createAsset({
    title: null,
    artist: null,
    album: null,
    path: `${INTERNAL_VOLUME_PATH}/a#b%20?.MP3`,
  }),
];

let app;
let library;
let haloId;
let dejaVuId;
let untaggedId;

beforeEach(async () => {
  jest.useFakeTimers();
  app = await createTestApp({ assets: ASSETS });
  library = app.stores.library.getState();
  [haloId, dejaVuId, untaggedId] = app.trackIds;
});

test('every track field survives a restart', async () => {
  library.toggleFavorite(haloId);
  library.setLrcPath(dejaVuId, 'lyrics/1.lrc');
  app.services.mediaLibrary.permission = 'denied';
  const { stores } = await app.restartApp();
  expect(stores.library.getState().getAllTracks()).toEqual(library.getAllTracks());
});

test('a file with reserved characters in its name lists and plays', () => {
  const loadSource = jest.spyOn(app.services.audioEngine, 'load');
  app.stores.playback.getState().playTracks(library.searchTracks('a#b%20?'));
  expect(loadSource.mock.lastCall[0]).toMatchObject({ title: 'a#b%20?', uri: ASSETS[2].uri });
});

test('searchTracks matches words across title, artist and album', () => {
  expect(library.searchTracks("beyonce deja b'day")).toEqual([dejaVuId]);
});

test('searchTracks finds a retagged file by its new title', async () => {
  app.services.mediaLibrary.assets[0].title = 'Retagged';
  await app.stores.scan.getState().rescan();
  expect(library.searchTracks('retagged')).toEqual([haloId]);
});

test('a change of trackSort gives subscribers the new order', () => {
  const listener = jest.fn((state) => state.searchTracks(''));
  app.stores.library.subscribe(listener);
  app.stores.settings.getState().updateSettings({ trackSort: 'duration' });
  expect(listener).toHaveLastReturnedWith([haloId, dejaVuId, untaggedId]);
});

test('an unchanged rescan keeps the track list array', async () => {
  const trackIds = library.searchTracks('');
  await app.stores.scan.getState().rescan();
  expect(library.searchTracks('')).toBe(trackIds);
});

describe('toggleFavorite', () => {
  test('lists favorites in the sort order', () => {
    [haloId, untaggedId, dejaVuId, untaggedId].forEach(library.toggleFavorite);
    expect(library.searchFavorites('')).toEqual([dejaVuId, haloId]);
  });

  test('gives subscribers a new track object', () => {
    const previousTrack = library.getTrack(haloId);
    const listener = jest.fn((state) => state.getTrack(haloId) !== previousTrack);
    app.stores.library.subscribe(listener);
    library.toggleFavorite(haloId);
    expect(listener).toHaveLastReturnedWith(true);
  });

  test.each(['searchTracks', 'searchAlbums'])('keeps the result array of %s', (queryName) => {
    const results = library[queryName]('');
    library.toggleFavorite(haloId);
    expect(library[queryName]('')).toBe(results);
  });

  describe('with a failing write', () => {
    beforeEach(() => {
      jest.spyOn(console, 'warn').mockImplementation(() => {});
      app.services.databaseFile.isWriteFailing = true;
      library.toggleFavorite(haloId);
      app.services.databaseFile.isWriteFailing = false;
    });

    test('shows a toast and keeps the value', () => {
      expect(app.toasts).toMatchObject([{ type: 'error' }]);
      expect(library.getTrack(haloId).isFavorite).toBe(true);
    });

    test('is stored by the next edit', async () => {
      library.toggleFavorite(dejaVuId);
      const { stores } = await app.restartApp();
      expect(stores.library.getState().searchFavorites('')).toEqual([dejaVuId, haloId]);
    });
  });
});

describe('albums', () => {
  test('are sorted by title', () => {
    expect(library.searchAlbums('')).toMatchObject([{ title: 'B’Day' }, { title: 'I Am…' }]);
  });

  test('are searched by title and artist', () => {
    expect(library.searchAlbums('beyonce day')).toMatchObject([{ trackIds: [dejaVuId] }]);
  });

  test('are found by their id', () => {
    const album = library.getTrackAlbum(haloId);
    expect(library.getAlbum(album.id)).toBe(album);
  });

  test('exclude a track without an album tag', () => {
    expect(library.getTrackAlbum(untaggedId)).toBeUndefined();
  });
});
