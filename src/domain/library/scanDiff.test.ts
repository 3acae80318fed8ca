import fc from 'fast-check';

import { createScanDiff } from './scanDiff';
import { createAsset } from '../../../test/helpers/createAsset';
import { createTracks } from '../../../test/helpers/createTracks';

/** Stores `storedAssets` with ids from 1, and returns each change as [trackId, path]. */
function diffAssets(storedAssets, listedAssets) {
  const diff = createScanDiff();
  diff.addStoredTracks(createTracks(storedAssets));
  const immediateChanges = diff.compareAssets(listedAssets);
  const { changes, unlistedTracks } = diff.completeListing();
  return {
    changes: [...immediateChanges, ...changes].map(({ trackId, file }) => [trackId, file.path]),
    unlistedIds: unlistedTracks.map((track) => track.id),
  };
}

const createAssetAt = (path, fields) => createAsset({ path, ...fields });
const ASSET = createAssetAt('/A/1.mp3');

test('a new file is reported before the listing is complete', () => {
  const diff = createScanDiff();
  diff.addStoredTracks(createTracks([ASSET]));
  expect(diff.compareAssets([createAsset({ durationMs: 1 })])).toMatchObject([{ trackId: null }]);
});

test.each([{ title: 'New' }, { mediaStoreId: '9' }, { modifiedAt: 9 }, { durationMs: 9 }])(
  'a change of %j updates the track at that path',
  (fields) => {
    expect(diffAssets([ASSET], [{ ...ASSET, ...fields }]).changes).toEqual([[1, ASSET.path]]);
  },
);

test('a path that is listed twice is added once', () => {
  expect(diffAssets([], [ASSET, ASSET]).changes).toEqual([[null, ASSET.path]]);
});

test('a system sound is not added', () => {
  expect(diffAssets([], [{ ...ASSET, isSystemSound: true }]).changes).toEqual([]);
});

test('a stored track stays listed when it is flagged as a system sound', () => {
  expect(diffAssets([ASSET], [{ ...ASSET, isSystemSound: true }]).unlistedIds).toEqual([]);
});

test('a copy that is listed before its original is a new track', () => {
  const { changes } = diffAssets([ASSET], [createAssetAt('/B/1.mp3'), ASSET]);
  expect(changes).toEqual([[null, '/B/1.mp3']]);
});

test('a file with the same name and another duration is not a move', () => {
  const result = diffAssets([ASSET], [createAssetAt('/B/1.mp3', { durationMs: 1 })]);
  expect(result).toEqual({ changes: [[null, '/B/1.mp3']], unlistedIds: [1] });
});

test('a file that is moved to a system sound directory keeps its track', () => {
  const movedAsset = createAssetAt('/Ringtones/1.mp3', { isSystemSound: true });
  expect(diffAssets([ASSET], [movedAsset]).changes).toEqual([[1, movedAsset.path]]);
});

test('a renamed file that keeps its media store row keeps its track', () => {
  expect(diffAssets([ASSET], [{ ...ASSET, path: '/A/2.mp3' }]).changes).toEqual([[1, '/A/2.mp3']]);
});

test('moved files with one name and duration are matched by their directory names', () => {
  const storedAssets = [createAssetAt('/old/A/1.mp3'), createAssetAt('/old/B/1.mp3')];
  const listedAssets = [createAssetAt('/new/B/1.mp3'), createAssetAt('/new/A/1.mp3')];
  expect(diffAssets(storedAssets, listedAssets).changes.map(([id]) => id)).toEqual([2, 1]);
});

describe('for any two listings', () => {
  const assetArbitrary = fc.record({
    path: fc.stringMatching(/^\/[ABC]\/[123]\.mp3$/),
    mediaStoreId: fc.stringMatching(/^[1-9]$/),
    durationMs: fc.integer({ min: 1, max: 3 }),
  });
  const listingArbitrary = fc.uniqueArray(assetArbitrary.map(createAsset), {
    selector: (asset) => asset.path,
    maxLength: 8,
  });
  const assertProperty = (check) =>
    fc.assert(fc.property(listingArbitrary, listingArbitrary, check));

  test('an unchanged listing has no effect in any order', () => {
    assertProperty((assets) => {
      expect(diffAssets(assets, assets.toReversed())).toEqual({ changes: [], unlistedIds: [] });
    });
  });

  test('applying the diff leaves exactly one track for each listed path', () => {
    assertProperty((storedAssets, listedAssets) => {
      const { changes, unlistedIds } = diffAssets(storedAssets, listedAssets);
      const pathsById = new Map(storedAssets.map((asset, index) => [index + 1, asset.path]));
      for (const [trackId, path] of changes) pathsById.set(trackId ?? path, path);
      for (const trackId of unlistedIds) pathsById.delete(trackId);
      expect([...pathsById.values()].sort()).toEqual(listedAssets.map(({ path }) => path).sort());
    });
  });

  test('no track is unlisted while a file with its name and duration is added', () => {
    assertProperty((storedAssets, listedAssets) => {
      const { changes, unlistedIds } = diffAssets(storedAssets, listedAssets);
      const getKey = ({ path, durationMs }) => `${path.split('/').pop()} ${durationMs}`;
      const addedPaths = changes.filter(([id]) => id === null).map(([, path]) => path);
      const addedKeys = listedAssets.filter(({ path }) => addedPaths.includes(path)).map(getKey);
      const unlistedKeys = unlistedIds.map((id) => getKey(storedAssets[id - 1]));
      expect(unlistedKeys.filter((key) => addedKeys.includes(key))).toEqual([]);
    });
  });
});
