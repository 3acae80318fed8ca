import { parseSleepMinutes } from './sleepTimer';

test.each([
  ['1', 1],
  ['180', 180],
  [' 045 ', 45],
])('parseSleepMinutes accepts %j', (text, expected) => {
  expect(parseSleepMinutes(text)).toBe(expected);
});

test.each(['', '0', '181', '-5', '1.5', '1,5', '1e2', '0x10'])(
  'parseSleepMinutes rejects %j',
  (text) => {
    expect(parseSleepMinutes(text)).toBeNull();
  },
);
