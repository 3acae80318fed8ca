import fc from 'fast-check';

import {
  createDefaultRange,
  findUnusedName,
  getFadeInMs,
  getLengthMs,
  isValidClip,
  moveEdge,
  moveRange,
  sanitizeFileName,
} from './clip';

const durations = fc.integer({ min: 1000, max: 7_200_000 });
const times = fc.integer({ min: -100_000, max: 8_000_000 });
const titles = fc.string({
  unit: fc.oneof(
    fc.string({ unit: 'binary', maxLength: 1 }),
    fc.string({ unit: 'binary-ascii', maxLength: 1 }),
    fc.constantFrom('.', ' ', '\ud83c'),
  ),
  maxLength: 400,
  size: 'max',
});

describe('range', () => {
  test.each([
    [-1000, false],
    [900, false],
    [1000, true],
    [40_000, true],
    [40_100, false],
  ])('a length of %d ms has the validity %p', (lengthMs, expected) => {
    expect(isValidClip({ startMs: 5000, endMs: 5000 + lengthMs })).toBe(expected);
  });

  test('the default range is valid for every source of at least one second', () => {
    fc.assert(fc.property(durations, (durationMs) => isValidClip(createDefaultRange(durationMs))));
  });

  test('edge moves keep the range ordered, inside the track and on 0.1 s steps', () => {
    const moves = fc.array(fc.tuple(fc.constantFrom('startMs', 'endMs'), times));
    fc.assert(
      fc.property(durations, moves, (durationMs, edgeMoves) => {
        const { startMs, endMs } = edgeMoves.reduce(
          (range, [edge, timeMs]) => moveEdge(range, edge, timeMs, durationMs),
          createDefaultRange(durationMs),
        );
        expect(startMs >= 0 && startMs < endMs && endMs <= durationMs).toBe(true);
        expect([startMs % 100, endMs % 100]).toEqual([0, 0]);
      }),
    );
  });

  test('a moved range keeps its length and stays inside the track', () => {
    fc.assert(
      fc.property(durations, times, (durationMs, timeMs) => {
        const range = createDefaultRange(durationMs);
        const movedRange = moveRange(range, timeMs, durationMs);
        expect(getLengthMs(movedRange)).toBe(getLengthMs(range));
        expect(movedRange.startMs >= 0 && movedRange.endMs <= durationMs).toBe(true);
      }),
    );
  });

  test.each([
    [30_000, true, 2000],
    [1000, true, 500],
    [30_000, false, 0],
  ])('a %d ms clip with fadeIn %p fades for %d ms', (endMs, fadeIn, expected) => {
    expect(getFadeInMs({ startMs: 0, endMs, fadeIn })).toBe(expected);
  });
});

describe('file name', () => {
  test.each([
    ['Déjà Vu', 'Déjà Vu'],
    ['夜に駆ける 🎵', '夜に駆ける 🎵'],
    ['حبيبي', 'حبيبي'],
    ['AC/DC: Live?', 'AC DC Live'],
    ['Redline [Live]', 'Redline (Live)'],
    ['../../../notes', 'notes'],
    ['.nomedia', 'nomedia'],
    ['a#b%20?', 'a b 20'],
    ['???', ''],
  ])('%j becomes %j', (title, expected) => {
    expect(sanitizeFileName(title)).toBe(expected);
  });

  test('fits 255 bytes with a counter and the prefix of a pending media store file', () => {
    fc.assert(
      fc.property(titles, (title) => {
        const fileName = `.pending-1700000000-${sanitizeFileName(title)} (9999) (32).wav`;
        return Buffer.byteLength(fileName) <= 255;
      }),
    );
  });

  test('contains no reserved character and no leading dot', () => {
    const reservedPattern = /[\u0000-\u001f"*/:<>?\\|#%^`[\]{}]|^[. ]| $/;
    fc.assert(fc.property(titles, (title) => !reservedPattern.test(sanitizeFileName(title))));
  });

  test('round-trips through UTF-8', () => {
    fc.assert(
      fc.property(titles.map(sanitizeFileName), (name) => Buffer.from(name).toString() === name),
    );
  });

  test('a sequence of names has no duplicates', () => {
    fc.assert(
      fc.property(fc.array(fc.constantFrom('A', 'A (2)', 'A (3)', 'B')), (baseNames) => {
        const names = new Set();
        baseNames.forEach((baseName) =>
          names.add(findUnusedName(baseName, (name) => names.has(name))),
        );
        return names.size === baseNames.length;
      }),
    );
  });
});
