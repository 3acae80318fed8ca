import { createAsset } from '../../../test/helpers/createAsset';
import { createTestApp, waitForScan } from '../../../test/helpers/createTestApp';

const ARTWORK_BYTES = Uint8Array.of(1, 2, 3);

let app;
let artwork;
let fileStore;
let mediaLibrary;
let trackId;

async function rescan() {
  await app.stores.scan.getState().rescan();
  await waitForScan(app);
}

/** Only the first asset has artwork. */
async function launchApp(assets) {
  app = await createTestApp({ assets });
  ({ fileStore, mediaLibrary } = app.services);
  artwork = app.stores.artwork.getState();
  [trackId] = app.trackIds;
  mediaLibrary.artworkByPath.set(mediaLibrary.assets[0].path, ARTWORK_BYTES);
}

beforeEach(() => launchApp());

test('a scan creates no thumbnail', () => {
  expect(mediaLibrary.thumbnailRequests).toEqual([]);
});

test('loadArtwork resolves to the URI of the written file', async () => {
  expect(fileStore.files.get(await artwork.loadArtwork(trackId))).toBe(ARTWORK_BYTES);
});

test('subscribers read a loaded URI with getArtworkUri', async () => {
  const listener = jest.fn((state) => state.getArtworkUri(trackId));
  app.stores.artwork.subscribe(listener);
  const uri = await artwork.loadArtwork(trackId);
  expect(listener).toHaveLastReturnedWith(uri);
});

test('concurrent calls share one request', async () => {
  await Promise.all([trackId, trackId].map((id) => artwork.loadArtwork(id)));
  expect(mediaLibrary.thumbnailRequests).toHaveLength(1);
});

test.each([
  ['a thumbnail', 0, expect.any(String)],
  ['the absence of artwork', 1, null],
])('%s is cached across a restart', async (_title, trackIndex, expectedUri) => {
  await artwork.loadArtwork(app.trackIds[trackIndex]);
  const { stores } = await app.restartApp();
  expect(await stores.artwork.getState().loadArtwork(app.trackIds[trackIndex])).toEqual(
    expectedUri,
  );
  expect(mediaLibrary.thumbnailRequests).toHaveLength(1);
});

test('a failure resolves to null and is not cached', async () => {
  fileStore.isStorageFull = true;
  expect(await artwork.loadArtwork(trackId)).toBeNull();
  fileStore.isStorageFull = false;
  expect(await artwork.loadArtwork(trackId)).not.toBeNull();
});

test('a changed file replaces its thumbnail under a new URI', async () => {
  const previousUri = await artwork.loadArtwork(trackId);
  mediaLibrary.assets[0].modifiedAt += 1000;
  await rescan();
  expect(artwork.getArtworkUri(trackId)).not.toBe(previousUri);
  expect([...fileStore.files.keys()]).toEqual([artwork.getArtworkUri(trackId)]);
});

test('a thumbnail is deleted with its track', async () => {
  await artwork.loadArtwork(trackId);
  mediaLibrary.assets.shift();
  await app.restartApp();
  expect(fileStore.files.size).toBe(0);
});

test('a thumbnail that is written after its track was deleted is deleted too', async () => {
  jest.spyOn(mediaLibrary, 'saveThumbnail').mockImplementation(async (_assetUri, outputUri) => {
    mediaLibrary.assets.shift();
    await rescan();
    fileStore.writeBytes(outputUri, ARTWORK_BYTES);
    return 'saved';
  });
  expect(await artwork.loadArtwork(trackId)).toBeNull();
  expect(fileStore.files.size).toBe(0);
});

describe('when 1,000 rows scroll past', () => {
  beforeEach(async () => {
    await launchApp(Array.from({ length: 1000 }, () => createAsset()));
    await Promise.all(app.trackIds.map((id) => artwork.loadArtwork(id)));
  });

  test('stale requests are discarded', () => {
    expect(mediaLibrary.thumbnailRequests.length).toBeLessThan(150);
  });

  test('the newest request starts as soon as a running one ends', () => {
    expect(mediaLibrary.thumbnailRequests.slice(0, 4)).toContain(mediaLibrary.assets[999].uri);
  });

  test('a discarded request can be repeated', async () => {
    mediaLibrary.artworkByPath.set(mediaLibrary.assets[500].path, ARTWORK_BYTES);
    expect(await artwork.loadArtwork(app.trackIds[500])).not.toBeNull();
  });
});

describe('while 1,000 rows scroll past, the playing track', () => {
  const scrollList = () => Promise.all(app.trackIds.map((id) => artwork.loadArtwork(id)));
  const playTrack = (startIndex) =>
    app.stores.playback.getState().playTracks(app.trackIds, { startIndex });

  beforeEach(() => launchApp(Array.from({ length: 1000 }, () => createAsset())));
  afterEach(() => app.stores.playback.getState().stop());

  test('is not discarded', async () => {
    mediaLibrary.artworkByPath.set(mediaLibrary.assets[500].path, ARTWORK_BYTES);
    app.trackIds.slice(0, 10).forEach((id) => artwork.loadArtwork(id));
    playTrack(500);
    await scrollList();
    expect(app.services.audioEngine.calls.map(({ method }) => method)).toContain('setArtwork');
  });

  test('starts next when its row is already waiting', async () => {
    const scrollPromise = scrollList();
    playTrack(900);
    await scrollPromise;
    expect(mediaLibrary.thumbnailRequests[3]).toBe(mediaLibrary.assets[900].uri);
  });
});
