import { formatTrackTotals } from './formatTrackTotals';

test.each([
  { trackCount: 1, durationMs: 5000, expected: '1 song · 1 min' },
  { trackCount: 15, durationMs: 3_590_000, expected: '15 songs · 1 hr 0 min' },
  { trackCount: 24, durationMs: 5_520_000, expected: '24 songs · 1 hr 32 min' },
])('formats $durationMs ms as $expected', ({ trackCount, durationMs, expected }) => {
  expect(formatTrackTotals(trackCount, durationMs)).toBe(expected);
});
