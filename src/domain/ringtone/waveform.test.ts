import fc from 'fast-check';

import { MAX_RANGE_MS, moveRange } from './clip';
import {
  centerRange,
  countPeaks,
  findNextSpan,
  getViewportLengthMs,
  revealRange,
} from './waveform';

const TWO_HOURS_MS = 7_200_000;

test('the viewport always contains the range and stays inside the track', () => {
  const durations = fc.integer({ min: 1000, max: TWO_HOURS_MS });
  const lengths = fc.integer({ min: 100, max: MAX_RANGE_MS });
  const times = fc.nat(TWO_HOURS_MS);
  fc.assert(
    fc.property(durations, lengths, times, times, (durationMs, lengthMs, timeMs, preferredMs) => {
      const initialRange = { startMs: 0, endMs: Math.min(lengthMs, durationMs) };
      const range = moveRange(initialRange, timeMs, durationMs);
      const startMs = revealRange(range, preferredMs, durationMs);
      const endMs = startMs + getViewportLengthMs(durationMs);
      const timesMs = [0, startMs, range.startMs, range.endMs, endMs, durationMs];
      expect(timesMs).toEqual([...timesMs].sort((a, b) => a - b));
    }),
  );
});

test('the viewport does not scroll while the range is clear of its ends', () => {
  expect(revealRange({ startMs: 70_000, endMs: 90_000 }, 60_000, 240_000)).toBe(60_000);
});

test('centerRange leaves equal margins', () => {
  expect(centerRange({ startMs: 100_000, endMs: 130_000 }, 240_000)).toBe(85_000);
});

test.each([
  [1001, 60],
  [60_001, 61],
  [TWO_HOURS_MS, 7200],
])('a source of %d ms has %d peaks', (durationMs, expected) => {
  expect(countPeaks(durationMs)).toBe(expected);
});

test.each([
  ['visible', [null, 1, null, 1, null], { startIndex: 2, endIndex: 3 }],
  ['later', [null, 1, 1, 1, null], { startIndex: 4, endIndex: 5 }],
  ['earlier', [null, 1, 1, 1, 1], { startIndex: 0, endIndex: 1 }],
  ['no', [1, 1, 1, 1, 1], null],
])('findNextSpan selects %s peaks of %j', (_description, peaks, expected) => {
  expect(findNextSpan(peaks, { startIndex: 1, endIndex: 4 })).toEqual(expected);
});
