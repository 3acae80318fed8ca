import fc from 'fast-check';

import { findCurrentRowIndex, groupLyricLines } from './lyricsRows';

function groupLines(...lines: [number, string][]) {
  const rows = groupLyricLines(lines.map(([timeMs, text]) => ({ timeMs, text })));
  return rows.map(({ timeMs, texts }) => [timeMs, ...texts]);
}

describe('groupLyricLines', () => {
  test('puts lines with one time in one row', () => {
    expect(groupLines([1000, 'moon'], [1000, 'luna'])).toEqual([[1000, 'moon', 'luna']]);
  });

  test('omits empty and repeated text from a row', () => {
    expect(groupLines([1000, ''], [1000, 'oh'], [1000, 'oh'])).toEqual([[1000, 'oh']]);
  });

  test('merges consecutive gaps', () => {
    expect(groupLines([0, 'one'], [2000, ''], [3000, ''])).toEqual([[0, 'one'], [2000]]);
  });

  test('adds a gap for an intro of 5 s', () => {
    expect(groupLines([5000, 'one'])).toEqual([[0], [5000, 'one']]);
  });
});

test('findCurrentRowIndex returns the last row with timeMs <= positionMs, or -1', () => {
  fc.assert(
    fc.property(fc.uniqueArray(fc.nat(30)), fc.nat(30), (timesMs, positionMs) => {
      const rows = timesMs
        .sort((first, second) => first - second)
        .map((timeMs) => ({ timeMs, texts: [] }));
      const expected = rows.findLastIndex(({ timeMs }) => timeMs <= positionMs);
      expect(findCurrentRowIndex(rows, positionMs)).toBe(expected);
    }),
  );
});
