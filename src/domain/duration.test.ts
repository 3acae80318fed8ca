import { formatDuration, formatTrackDuration } from './duration';

test.each([
  [0, '0:00'],
  [59_999, '0:59'],
  [72_500, '1:12'],
  [3_599_999, '59:59'],
  [3_723_000, '1:02:03'],
])('formats %i ms as %s', (durationMs, expected) => {
  expect(formatDuration(durationMs)).toBe(expected);
});

test('formats an unknown track duration as dashes', () => {
  expect(formatTrackDuration(0)).toBe('–:––');
});
