import { getAssetsAsync, requestPermissionsAsync } from 'expo-media-library/legacy';
import fc from 'fast-check';

import { deviceMediaLibrary } from './deviceMediaLibrary';
import MediaFilesModule from '../../../modules/ampdeck-audio/src/MediaFilesModule';

jest.mock('expo-media-library/legacy', () => ({
  getAssetsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
}));
jest.mock('../../../modules/ampdeck-audio/src/MediaFilesModule', () => ({
  readTags: jest.fn(),
  saveThumbnail: jest.fn(),
}));

/** The media store's audio table. */
let rows;

function createRow(id, overrides = {}) {
  return {
    id: String(id),
    mediaStoreId: String(id),
    uri: `file:///storage/emulated/0/Music/${id}.mp3`,
    duration: 180,
    modificationTime: 1000,
    discAndTrack: 0,
    addedAtSeconds: 1,
    ...overrides,
  };
}

function createRows(firstId, rowCount) {
  return Array.from({ length: rowCount }, (_, index) => createRow(firstId + index));
}

async function readAllAssets(onPageRead = () => {}) {
  const reader = deviceMediaLibrary.createAssetReader();
  const assets = [];
  let page;
  do {
    page = await reader.readNextPage();
    assets.push(...page.assets);
    onPageRead();
  } while (page.hasNextPage);
  return assets;
}

beforeEach(() => {
  jest.resetAllMocks();
  getAssetsAsync.mockImplementation(async ({ first, after = 0, sortBy: [[key, isAscending]] }) => {
    const column = key === 'default' ? 'id' : key;
    const sortedRows = rows.toSorted((a, b) => (a[column] - b[column]) * (isAscending ? 1 : -1));
    const endOffset = Number(after) + first;
    const assets = sortedRows.slice(Number(after), endOffset);
    return { assets, totalCount: rows.length, hasNextPage: endOffset < rows.length };
  });
  MediaFilesModule.readTags.mockImplementation(async (firstId, lastId) =>
    rows.filter(({ id }) => Number(id) >= Number(firstId) && Number(id) <= Number(lastId)),
  );
});

describe('asset fields', () => {
  test.each([
    ['converts the duration to whole milliseconds', { duration: 1.005 }, { durationMs: 1005 }],
    ['converts the date added to milliseconds', { addedAtSeconds: 7 }, { addedAt: 7000 }],
    ['maps <unknown> to null', { artist: '<unknown>' }, { artist: null }],
    ['maps a standard directory name as album to null', { album: 'Music' }, { album: null }],
    [
      'maps a volume name as album to null',
      { album: '1A2B-3C4D', uri: 'file:///storage/1A2B-3C4D/1.mp3' },
      { album: null },
    ],
    [
      'keeps an album that has its own directory',
      { album: 'Music', uri: 'file:///storage/emulated/0/Music/Artist/Music/1.mp3' },
      { album: 'Music' },
    ],
    ['splits disc and track number', { discAndTrack: 2013 }, { discNumber: 2, trackNumber: 13 }],
    ['maps zero numbers to null', { discAndTrack: 0 }, { discNumber: null, trackNumber: null }],
    [
      'keeps reserved characters in the path and out of the URI',
      { uri: 'file:///storage/emulated/0/a#b%20?.MP3' },
      { path: '/storage/emulated/0/a#b%20?.MP3', uri: 'content://media/external/audio/media/7' },
    ],
  ])('%s', async (_title, columns, expectedFields) => {
    rows = [createRow(7, columns)];
    expect(await readAllAssets()).toMatchObject([expectedFields]);
  });
});

describe('paging', () => {
  test('returns no assets from an empty media store', async () => {
    rows = [];
    expect(await readAllAssets()).toEqual([]);
  });

  test('runs one tag query for each page', async () => {
    rows = createRows(1, 3000);
    const onPageRead = jest.fn();
    await readAllAssets(onPageRead);
    expect(MediaFilesModule.readTags).toHaveBeenCalledTimes(onPageRead.mock.calls.length);
  });

  test('omits an asset that is removed before its tags are read', async () => {
    rows = createRows(1, 2);
    MediaFilesModule.readTags.mockResolvedValue([rows[1]]);
    expect(await readAllAssets()).toMatchObject([{ mediaStoreId: '2' }]);
  });

  test('returns each persistent row once while other rows are added and removed', async () => {
    const rangeArbitrary = fc.record({ startId: fc.nat(6000), rowCount: fc.nat(4500) });
    const property = fc.asyncProperty(
      fc.array(rangeArbitrary, { maxLength: 3 }),
      async (ranges) => {
        const allRows = createRows(1, 6000);
        const isOutside = (id, { startId, rowCount }) => id < startId || id >= startId + rowCount;
        const isPersistent = (id) => ranges.every((range) => isOutside(id, range));
        const pendingRanges = [...ranges];
        rows = allRows;

        const assets = await readAllAssets(() => {
          const removedRange = pendingRanges.shift();
          if (removedRange) rows = allRows.filter(({ id }) => isOutside(Number(id), removedRange));
        });

        const readIds = assets.map((asset) => Number(asset.mediaStoreId));
        const allIds = allRows.map((row) => Number(row.id));
        expect(readIds.filter(isPersistent).join()).toBe(allIds.filter(isPersistent).join());
      },
    );
    await fc.assert(property, { numRuns: 25 });
  });
});

describe('getChangeToken', () => {
  test.each([
    ['a removed row', [createRow(1), createRow(3)]],
    ['a replaced row', [createRow(1), createRow(3), createRow(4)]],
    ['a modified row', [createRow(1), createRow(2, { modificationTime: 2000 }), createRow(3)]],
    ['a late duration', [createRow(1), createRow(2), createRow(3, { duration: 1 })]],
  ])('changes with %s', async (_title, changedRows) => {
    rows = createRows(1, 3);
    const previousToken = await deviceMediaLibrary.getChangeToken();
    rows = changedRows;
    expect(await deviceMediaLibrary.getChangeToken()).not.toBe(previousToken);
  });
});

test('requestPermission requests read access to audio only', async () => {
  requestPermissionsAsync.mockResolvedValue({ status: 'denied' });
  expect(await deviceMediaLibrary.requestPermission()).toBe('denied');
  expect(requestPermissionsAsync).toHaveBeenCalledWith(false, ['audio']);
});

test('saveThumbnail requests 256 px', async () => {
  MediaFilesModule.saveThumbnail.mockResolvedValue(true);
  expect(await deviceMediaLibrary.saveThumbnail('content://1', 'file:///1.jpg')).toBe('saved');
  expect(MediaFilesModule.saveThumbnail).toHaveBeenCalledWith('content://1', 'file:///1.jpg', 256);
});
