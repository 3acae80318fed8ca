import { groupIntoAlbums } from './album';
import { createTracks } from '../../../test/helpers/createTracks';

/** Each row is [directory, artist, trackNumber, otherFields]. Track ids count from 1. */
function createAlbums(...rows) {
  const assetFields = rows.map(([directory, artist, trackNumber, otherFields], index) => ({
    path: `/Music/${directory}/${index}.mp3`,
    artist,
    trackNumber,
    ...otherFields,
  }));
  return groupIntoAlbums(createTracks(assetFields));
}

const groupTrackIds = (...rows) => createAlbums(...rows).map((album) => album.trackIds);
const VARIOUS = { albumArtist: 'Various Artists' };

test('orders tracks by disc and track number, with unnumbered tracks last on their disc', () => {
  const trackIds = groupTrackIds(
    ['X', 'A', 1, { discNumber: 2 }],
    ['X', 'A', null],
    ['X', 'A', 10],
    ['X', 'A', 2],
  );
  expect(trackIds).toEqual([[4, 3, 2, 1]]);
});

describe('albums with one title stay apart', () => {
  test.each([
    ['for two artists in two directories', ['X', 'A', 1], ['Y', 'B', 2]],
    ['for two artists in one directory', ['X', 'A', 1], ['X', 'B', 1]],
    ['for one artist in two directories', ['Blue', 'A', 1], ['Green', 'A', 1]],
    ['for two compilations', ['X', 'A', 1, VARIOUS], ['Y', 'B', 1, VARIOUS]],
    ['for two album artists', ['X', 'A', 1, { albumArtist: 'A' }], ['X', 'A', 2, VARIOUS]],
    ['for unknown artists in two directories', ['X', null, null], ['Y', null, null]],
  ])('%s', (_title, ...rows) => {
    expect(groupTrackIds(...rows)).toEqual([[1], [2]]);
  });
});

describe('an album stays together', () => {
  test.each([
    ['as a compilation without an album artist', ['X', 'A', 1], ['X', 'B', 2]],
    ['as a compilation without track numbers', ['X', 'A', null], ['X', 'B', null]],
    ['as a compilation filed by artist', ['A/X', 'A', 1, VARIOUS], ['B/X', 'B', 2, VARIOUS]],
    ['with an album artist on some tracks only', ['X', 'A', 1, VARIOUS], ['X', 'B', 2]],
    ['across disc subdirectories', ['X/CD1', 'A', 1], ['X/CD2', 'B', 1]],
    ['across sibling disc directories', ['X (Disc 1)', 'A', 1], ['X (Disc 2)', 'B', 1]],
    ['across unrelated directories', ['Music', 'A', 1], ['Download', 'A', 2]],
    ['with a featured artist and a repeated number', ['X', 'A', 1], ['X', 'A feat. B', 1]],
  ])('%s', (_title, ...rows) => {
    expect(groupTrackIds(...rows)).toEqual([[1, 2]]);
  });

  test('as a two-disc compilation without disc or album artist tags', () => {
    expect(createAlbums(['X', 'A', 1], ['X', 'B', 2], ['X', 'C', 1], ['X', 'D', 2])).toHaveLength(
      1,
    );
  });
});

describe('artist', () => {
  test('is the album artist tag', () => {
    expect(createAlbums(['X', 'A', 1, { albumArtist: 'B' }])).toMatchObject([{ artist: 'B' }]);
  });

  test('is the artist of most tracks when there is no tag', () => {
    const albums = createAlbums(['X', 'B', 1], ['X', 'A', 2], ['X', 'A', 3]);
    expect(albums).toMatchObject([{ artist: 'A' }]);
  });

  test('is null for a compilation without the tag', () => {
    const albums = createAlbums(['X', 'A', 1], ['X', 'B', 2]);
    expect(albums).toMatchObject([{ artist: null, hasMultipleArtists: true }]);
  });
});
