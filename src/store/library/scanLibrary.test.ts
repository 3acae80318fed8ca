import { INTERNAL_VOLUME_PATH, SD_CARD_VOLUME_PATH } from '../../../dev/fakes/FakeMediaLibrary';
import { createAsset } from '../../../test/helpers/createAsset';
import { createTestApp, waitForScan } from '../../../test/helpers/createTestApp';
import { migrateDatabase } from '../../database/migrateDatabase';
import bundledMigrations from '../../database/migrations/migrations';

const LRC_PATH = 'lyrics/delta.lrc';
const DELTA_COPY_PATH = `${INTERNAL_VOLUME_PATH}/Copy/d.mp3`;
const USER_DATA = {
  playlistTitles: ['Delta', 'Alpha', 'Delta', 'Charlie'],
  favoriteTitles: ['Alpha', 'Delta'],
  lyricsTitles: ['Delta'],
};

let app;
let mediaLibrary;

const rescan = () => app.stores.scan.getState().rescan();

function getListedTitles() {
  const { searchTracks, getTrack } = app.stores.library.getState();
  return searchTracks('').map((trackId) => getTrack(trackId).title);
}

function readUserData({ stores, services: { fileStore } }) {
  const { getAllTracks, getTrack } = stores.library.getState();
  const getTitles = (predicate) =>
    getAllTracks()
      .filter(predicate)
      .map(({ title }) => title);
  const [{ items }] = stores.playlists.getState().playlists;
  return {
    playlistTitles: items.map((item) => getTrack(item.trackId).title),
    favoriteTitles: getTitles((track) => track.isFavorite),
    lyricsTitles: getTitles((track) => fileStore.getSize(fileStore.getDocumentUri(track.lrcPath))),
  };
}

async function expectUserData(expectedData) {
  expect(readUserData(app)).toEqual(expectedData);
  expect(readUserData(await app.restartApp())).toEqual(expectedData);
}

/** Gives the asset at `index` a new media store row. */
function reindexAsset(index, fields) {
  const { title, path, durationMs } = mediaLibrary.assets[index];
  mediaLibrary.assets[index] = createAsset({ title, path, durationMs, ...fields });
}

async function copyThenDeleteDelta() {
  mediaLibrary.assets.push(createAsset({ title: 'Delta', path: DELTA_COPY_PATH }));
  await rescan();
  mediaLibrary.assets.splice(3, 1);
  await rescan();
}

beforeEach(async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  app = await createTestApp({
    assets: [
      createAsset({ title: 'Alpha', mediaStoreId: '1' }),
      createAsset({ title: 'Bravo', mediaStoreId: '2' }),
      createAsset({ title: 'Charlie', mediaStoreId: '3' }),
      createAsset({ title: 'Delta', mediaStoreId: '4', path: `${SD_CARD_VOLUME_PATH}/d.mp3` }),
    ],
  });
  const { fileStore } = app.services;
  mediaLibrary = app.services.mediaLibrary;
  mediaLibrary.pageSize = 1;
  const [alphaId, , charlieId, deltaId] = app.trackIds;
  app.stores.playlists.getState().createPlaylist('Gym', [deltaId, alphaId, deltaId, charlieId]);
  [alphaId, deltaId].forEach(app.stores.library.getState().toggleFavorite);
  fileStore.writeBytes(fileStore.getDocumentUri(LRC_PATH), Uint8Array.of(1));
  app.stores.library.getState().setLrcPath(deltaId, LRC_PATH);
});

describe('playlists, favorites and attached lyrics survive', () => {
  test('a revoked permission', async () => {
    mediaLibrary.permission = 'denied';
    await rescan();
    await expectUserData(USER_DATA);
  });

  test('a permission that is revoked during a scan', async () => {
    const scanPromise = rescan();
    mediaLibrary.permission = 'denied';
    await scanPromise;
    await expectUserData(USER_DATA);
  });

  test('a scan that fails on its third page', async () => {
    mediaLibrary.failingPageIndex = 2;
    await rescan();
    await expectUserData(USER_DATA);
  });

  test('a removed SD card', async () => {
    mediaLibrary.isSdCardMounted = false;
    await rescan();
    expect(getListedTitles()).not.toContain('Delta');
    await expectUserData(USER_DATA);
  });

  test('an SD card that is removed and returned', async () => {
    mediaLibrary.isSdCardMounted = false;
    await rescan();
    mediaLibrary.isSdCardMounted = true;
    await rescan();
    expect(getListedTitles()).toContain('Delta');
    await expectUserData(USER_DATA);
  });

  test('an SD card that is removed while its files are checked', async () => {
    mediaLibrary.unindexedPaths.add(mediaLibrary.assets[3].path);
    jest.spyOn(mediaLibrary, 'findMissingPaths').mockImplementationOnce(async (paths) => {
      mediaLibrary.isSdCardMounted = false;
      return paths;
    });
    await rescan();
    await expectUserData(USER_DATA);
  });

  test('a media store that is empty while Android rebuilds it', async () => {
    mediaLibrary.assets.forEach(({ path }) => mediaLibrary.unindexedPaths.add(path));
    await rescan();
    await expectUserData(USER_DATA);
  });

  test('renumbered media store ids, two of them swapped', async () => {
    ['2', '1', '30', '40'].forEach((mediaStoreId, index) => reindexAsset(index, { mediaStoreId }));
    await rescan();
    const tracks = app.trackIds.map(app.stores.library.getState().getTrack);
    expect(tracks.map(({ uri }) => uri)).toEqual(mediaLibrary.assets.map(({ uri }) => uri));
    await expectUserData(USER_DATA);
  });

  test('a moved file', async () => {
    const path = `${INTERNAL_VOLUME_PATH}/Moved/d.mp3`;
    reindexAsset(3, { path });
    mediaLibrary.assets.reverse();
    await rescan();
    expect(app.stores.library.getState().getTrack(app.trackIds[3]).path).toBe(path);
    await expectUserData(USER_DATA);
  });

  test('a moved file that is first listed by a failing scan', async () => {
    reindexAsset(0, { path: `${INTERNAL_VOLUME_PATH}/Moved/1.mp3` });
    mediaLibrary.failingPageIndex = 2;
    await rescan();
    mediaLibrary.failingPageIndex = null;
    await rescan();
    await expectUserData(USER_DATA);
  });

  test('a file that is copied, scanned and then deleted', async () => {
    await copyThenDeleteDelta();
    await expectUserData(USER_DATA);
  });

  test('a moved file that is listed before its duration is known', async () => {
    const { durationMs } = mediaLibrary.assets[3];
    reindexAsset(3, { path: DELTA_COPY_PATH, durationMs: 0 });
    await rescan();
    mediaLibrary.assets[3].durationMs = durationMs;
    await rescan();
    await expectUserData(USER_DATA);
  });

  test('another file with the same name and an unknown duration', async () => {
    mediaLibrary.isSdCardMounted = false;
    mediaLibrary.assets.push(createAsset({ title: 'Echo', path: DELTA_COPY_PATH, durationMs: 0 }));
    await rescan();
    await expectUserData(USER_DATA);
  });

  test('two scans at once', async () => {
    mediaLibrary.assets.push(createAsset({ title: 'Echo' }));
    await Promise.all([rescan(), rescan()]);
    expect(getListedTitles()).toEqual(['Alpha', 'Bravo', 'Charlie', 'Delta', 'Echo']);
    await expectUserData(USER_DATA);
  });

  test('an outdated scan that resumes after a newer one', async () => {
    Object.assign(mediaLibrary, { isSdCardMounted: false, stallingPageIndex: 1 });
    const outdatedScan = rescan();
    await waitForScan(app);
    Object.assign(mediaLibrary, { isSdCardMounted: true, stallingPageIndex: null });
    await rescan();
    mediaLibrary.resumeStalledReads();
    await outdatedScan;
    expect(getListedTitles()).toContain('Delta');
    await expectUserData(USER_DATA);
  });

  test.each(['tracks', 'playlists'])('a migration that rebuilds the %s table', async (table) => {
    const { databaseFile } = app.services;
    const readDefinition = () =>
      databaseFile.client.exec('select sql from sqlite_master where name = ?', [table])[0]
        .values[0][0];
    const statements = [
      'PRAGMA foreign_keys=OFF',
      readDefinition().replace(table, '__new').replace(/\)$/, ", CHECK (id <> ''))"),
      `INSERT INTO __new SELECT * FROM ${table}`,
      `DROP TABLE ${table}`,
      `ALTER TABLE __new RENAME TO ${table}`,
      'PRAGMA foreign_keys=ON',
    ];
    const when = bundledMigrations.journal.entries.at(-1).when + 1;

    await migrateDatabase(await databaseFile.openDatabase(), {
      journal: { entries: [{ idx: 99, when, tag: 'rebuild', breakpoints: true }] },
      migrations: { m0099: statements.join('--> statement-breakpoint') },
    });

    expect(readDefinition()).toContain('CHECK');
    await expectUserData(USER_DATA);
  });
});

test.each([false, true])(
  'with shuffle %s, the queue follows a file to its copy',
  async (shuffle) => {
    app.stores.queue.getState().replaceQueue(app.trackIds, { startIndex: 3, shuffle });
    await copyThenDeleteDelta();
    const { stores } = await app.restartApp();
    expect(stores.queue.getState().getCurrentTrack().path).toBe(DELTA_COPY_PATH);
  },
);

describe('a deleted file', () => {
  beforeEach(() => {
    mediaLibrary.assets.pop();
  });

  test('leaves the library with its playlist items', async () => {
    await rescan();
    expect(getListedTitles()).toEqual(['Alpha', 'Bravo', 'Charlie']);
    await expectUserData({
      playlistTitles: ['Alpha', 'Charlie'],
      favoriteTitles: ['Alpha'],
      lyricsTitles: [],
    });
  });

  test('is reported in deletedTrackIds', async () => {
    await rescan();
    expect(app.stores.library.getState().deletedTrackIds).toEqual([app.trackIds[3]]);
  });

  test('has its attached lyrics file deleted', async () => {
    await rescan();
    expect(app.services.fileStore.files.size).toBe(0);
  });

  test('is retained by a scan that does not complete', async () => {
    mediaLibrary.failingPageIndex = 2;
    await rescan();
    await expectUserData(USER_DATA);
  });

  test('does not pass its track id on to a file added after a restart', async () => {
    await rescan();
    mediaLibrary.assets.push(createAsset());
    expect((await app.restartApp()).trackIds[3]).toBeGreaterThan(app.trackIds[3]);
  });
});
