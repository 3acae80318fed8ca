import { TRACK_COMPARATORS } from './sort';
import { createTracks } from '../../../test/helpers/createTracks';

function expectOrder(sort, expectedFields) {
  const tracks = createTracks(expectedFields.toReversed());
  expect(tracks.sort(TRACK_COMPARATORS[sort])).toMatchObject(expectedFields);
}

test.each([
  ['ignores case and accents', ['apple', 'Éclair', 'egg', 'Øresund', 'Zebra']],
  ['compares numbers by value', ['Part 1', 'Part 02', 'Part 9', 'Part 10', 'Part 100']],
  ['ignores leading punctuation', ['Alpha', '(Beta)', '¿Cómo?', '“Delta”', '…Echo', 'Fox']],
  ['puts symbols and digits before letters', ['!!!', '0', '7 Rings', '1999', 'A', 'Я', '夜']],
])('title order %s', (_title, titles) => {
  expectOrder(
    'title',
    titles.map((title) => ({ title })),
  );
});

test('artist order ignores a leading "The"', () => {
  expectOrder('artist', [{ artist: 'ABBA' }, { artist: 'The Beatles' }, { artist: 'Cream' }]);
});

test('artist order puts an unknown artist last', () => {
  expectOrder('artist', [{ artist: '夜' }, { artist: null }]);
});

test('artist order lists each album in track order', () => {
  expectOrder('artist', [
    { album: 'A', trackNumber: 1, title: 'Z' },
    { album: 'A', trackNumber: 2, title: 'Y' },
    { album: 'B', trackNumber: 1, title: 'X' },
  ]);
});

test('date order puts the newest track first', () => {
  expectOrder('addedAt', [{ addedAt: 3000 }, { addedAt: 2000 }, { addedAt: 1000 }]);
});

test('duration order puts the shortest track first', () => {
  expectOrder('duration', [{ durationMs: 900 }, { durationMs: 1000 }, { durationMs: 20_000 }]);
});
