import fc from 'fast-check';

import { createTestApp } from '../../../test/helpers/createTestApp';
import { moveItem } from '../../domain/array';

let app;
let actions;
let playlistId;

const getNames = (playlists) => playlists.map((playlist) => playlist.name);
const getTrackIds = () => actions.getPlaylist(playlistId).items.map((item) => item.trackId);

async function launchWithPlaylist() {
  app = await createTestApp();
  actions = app.stores.playlists.getState();
  ({ playlistId } = actions.createPlaylist('Gym', app.trackIds));
}

async function restartApp() {
  app = await app.restartApp();
  actions = app.stores.playlists.getState();
}

function runWithFailingWrites(action) {
  app.services.databaseFile.isWriteFailing = true;
  action();
  app.services.databaseFile.isWriteFailing = false;
}

beforeEach(async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  await launchWithPlaylist();
});

describe('names', () => {
  test.each([
    ['empty', '  '],
    ['tooLong', 'x'.repeat(61)],
  ])('createPlaylist and renamePlaylist reject a name as %s', (error, name) => {
    expect(actions.createPlaylist(name)).toEqual({ status: 'invalid', error });
    expect(actions.renamePlaylist(playlistId, name)).toBe(error);
    expect(getNames(actions.searchPlaylists(''))).toEqual(['Gym']);
  });

  test('a new name is stored trimmed and otherwise unchanged', async () => {
    actions.renamePlaylist(playlistId, ` "80's"; 100% 🎸 `);
    await restartApp();
    expect(actions.getPlaylist(playlistId).name).toBe(`"80's"; 100% 🎸`);
  });

  test('two playlists may have the same name', () => {
    actions.createPlaylist('Gym');
    expect(getNames(actions.searchPlaylists(''))).toEqual(['Gym', 'Gym']);
  });

  test('playlists are sorted by name', () => {
    ['mix 10', 'Été', 'Mix 2'].forEach((name) => actions.createPlaylist(name));
    const { playlists } = app.stores.playlists.getState();
    expect(getNames(playlists)).toEqual(['Été', 'Gym', 'Mix 2', 'mix 10']);
  });

  test('searchPlaylists ignores case and accents', () => {
    actions.createPlaylist('Été');
    expect(getNames(actions.searchPlaylists('ETE'))).toEqual(['Été']);
  });
});

describe('items', () => {
  test('two items of one track keep their order after a restart', async () => {
    ({ playlistId } = actions.createPlaylist('Twice', [app.trackIds[0], app.trackIds[0]]));
    const [first, second] = actions.getPlaylist(playlistId).items;
    actions.moveItem(playlistId, 0, 1);
    await restartApp();
    expect(actions.getPlaylist(playlistId).items).toMatchObject([
      { id: second.id },
      { id: first.id },
    ]);
  });

  test('a playlist of 50,000 items is stored in order', async () => {
    const trackIds = Array.from({ length: 50_000 }, (_, index) => app.trackIds[index % 3]);
    ({ playlistId } = actions.createPlaylist('Queue', trackIds));
    await restartApp();
    expect(getTrackIds().join()).toBe(trackIds.join());
  });

  test('an empty playlist survives a restart', async () => {
    ({ playlistId } = actions.createPlaylist('Empty'));
    await restartApp();
    expect(getTrackIds()).toEqual([]);
  });

  test('addTracks skips an id that is not in the library', () => {
    actions.addTracks(playlistId, [999, app.trackIds[0]]);
    expect(getTrackIds()).toEqual([...app.trackIds, app.trackIds[0]]);
  });

  test('restoreItem ignores an item whose track was deleted meanwhile', async () => {
    const item = actions.removeItem(playlistId, actions.getPlaylist(playlistId).items[0].id);
    app.services.mediaLibrary.assets.shift();
    await app.stores.scan.getState().rescan();
    actions.restoreItem(playlistId, item);
    expect(getTrackIds()).toEqual(app.trackIds.slice(1));
  });

  test('deletePlaylist deletes the stored items', () => {
    actions.deletePlaylist(playlistId);
    expect(app.services.databaseFile.client.exec('select * from playlist_items')).toEqual([]);
  });
});

describe('failed writes', () => {
  test('a failed move shows a toast and keeps the new order', () => {
    runWithFailingWrites(() => actions.moveItem(playlistId, 0, 2));
    expect(app.toasts).toMatchObject([{ type: 'error' }]);
    expect(getTrackIds()).toEqual(moveItem(app.trackIds, 0, 2));
  });

  test('a failed creation and deletion are stored by the next edit', async () => {
    runWithFailingWrites(() => {
      actions.createPlaylist('Run', app.trackIds);
      actions.deletePlaylist(playlistId);
    });
    actions.createPlaylist('Walk');
    await restartApp();
    expect(getNames(actions.searchPlaylists(''))).toEqual(['Run', 'Walk']);
  });

  /** Applies one edit and returns the track ids that are expected after it. */
  function applyEdit({ type, first, second }) {
    const trackIds = getTrackIds();
    if (type === 'add' || trackIds.length === 0) {
      actions.addTracks(playlistId, [app.trackIds[first % 3]]);
      return [...trackIds, app.trackIds[first % 3]];
    }
    const index = first % trackIds.length;
    if (type === 'move') {
      actions.moveItem(playlistId, index, second % trackIds.length);
      return moveItem(trackIds, index, second % trackIds.length);
    }
    const item = actions.removeItem(playlistId, actions.getPlaylist(playlistId).items[index].id);
    if (type === 'remove') return trackIds.toSpliced(index, 1);
    actions.restoreItem(playlistId, item);
    return trackIds;
  }

  test('after any edits and failures, one successful write stores the order in memory', async () => {
    const editArbitrary = fc.record({
      type: fc.constantFrom('add', 'move', 'remove', 'removeAndRestore'),
      first: fc.nat(20),
      second: fc.nat(20),
      isWriteFailing: fc.boolean(),
    });
    const editsArbitrary = fc.array(editArbitrary, { maxLength: 30, size: 'max' });
    const property = fc.asyncProperty(editsArbitrary, async (edits) => {
      await launchWithPlaylist();
      for (const edit of [...edits, { type: 'add', first: 0, isWriteFailing: false }]) {
        app.services.databaseFile.isWriteFailing = edit.isWriteFailing;
        const expectedTrackIds = applyEdit(edit);
        expect(getTrackIds()).toEqual(expectedTrackIds);
      }
      const expectedPlaylist = actions.getPlaylist(playlistId);
      await restartApp();
      expect(actions.getPlaylist(playlistId)).toEqual(expectedPlaylist);
    });
    await fc.assert(property, { numRuns: 30 });
  });
});
