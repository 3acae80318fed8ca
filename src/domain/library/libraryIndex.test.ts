import fc from 'fast-check';

import { createLibraryIndex } from './libraryIndex';
import { createTracks } from '../../../test/helpers/createTracks';
import { TRACK_SORTS } from '../track';

function readLists({ queries }) {
  return [queries.searchTracks(''), queries.searchFavorites(''), queries.searchAlbums('')];
}

const tagArbitrary = fc.constantFrom('A', 'B', 'C', null);
const operationArbitrary = fc.record({
  type: fc.constantFrom('set', 'set', 'delete', 'favorite', 'sort', 'refresh', 'read'),
  id: fc.integer({ min: 1, max: 6 }),
  tags: fc.record({
    title: tagArbitrary,
    artist: tagArbitrary,
    album: tagArbitrary,
    albumArtist: tagArbitrary,
    trackNumber: fc.constantFrom(1, 2, null),
    path: fc.constantFrom('/X/a.mp3', '/Y/a.mp3'),
  }),
  isAvailable: fc.boolean(),
  sort: fc.constantFrom(...TRACK_SORTS),
});

test('incremental changes give the same lists as a newly built index', () => {
  const operationsArbitrary = fc.array(operationArbitrary, { maxLength: 40, size: 'max' });
  fc.assert(
    fc.property(operationsArbitrary, (operations) => {
      const index = createLibraryIndex([], 'title');
      for (const { type, id, tags, isAvailable, sort } of operations) {
        const track = index.queries.getTrack(id);
        const isFavorite = track?.isFavorite ?? false;
        const scannedTrack = { ...createTracks([tags])[0], id, isAvailable, isFavorite };
        if (type === 'set') index.setTracks([scannedTrack]);
        if (type === 'delete') index.deleteTracks([id]);
        if (type === 'favorite' && track)
          index.setUserFields({ ...track, isFavorite: !isFavorite });
        if (type === 'sort') index.setSort(sort);
        if (type === 'refresh') index.refreshLists();
        if (type === 'read') readLists(index);
      }
      index.refreshLists();

      const finalSort = operations.findLast(({ type }) => type === 'sort')?.sort ?? 'title';
      expect(readLists(index)).toEqual(
        readLists(createLibraryIndex(index.getAllTracks(), finalSort)),
      );
    }),
  );
});

test('a query that stays in use keeps its result array while other queries run', () => {
  const { searchTracks } = createLibraryIndex(createTracks([{}]), 'title').queries;
  const allTrackIds = searchTracks('');
  for (let queryIndex = 0; queryIndex < 100; queryIndex++) {
    searchTracks(String(queryIndex));
    expect(searchTracks('')).toBe(allTrackIds);
  }
});
