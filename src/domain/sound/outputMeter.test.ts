import { countLitSegments, METER_SEGMENT_COUNT } from './outputMeter';

test.each([
  { signal: 'silence', level: 0, gainDb: 0, expected: 0 },
  { signal: 'full scale', level: 1, gainDb: 0, expected: METER_SEGMENT_COUNT },
  { signal: '-15 dBFS', level: 0.75, gainDb: 0, expected: 8 },
  { signal: '-15 dBFS that includes a boost', level: 0.75, gainDb: 6, expected: 8 },
  { signal: '-15 dBFS at a player volume of -10 dB', level: 0.75, gainDb: -10, expected: 4 },
  { signal: 'a muted player', level: 1, gainDb: -Infinity, expected: 0 },
])('$signal lights $expected segments', ({ level, gainDb, expected }) => {
  expect(countLitSegments(level, gainDb)).toBe(expected);
});
