import fc from 'fast-check';

import { advanceBassPulse, IDLE_BASS_PULSE } from './bassPulse';
import { SPECTRUM_BAND_COUNT } from '../sound/spectrum';

/** Returns the level after each frame, for one magnitude per frame in all bands. */
function computeLevels(magnitudes, frameMs = 10) {
  let pulse = IDLE_BASS_PULSE;
  return magnitudes.map((magnitude) => {
    pulse = advanceBassPulse(pulse, Array(SPECTRUM_BAND_COUNT).fill(magnitude), frameMs);
    return pulse.level;
  });
}

/** Returns the index of every frame in which the level rises for the first time since it fell. */
function findFlashIndexes(levels) {
  const indexes = [];
  let hasFallen = true;
  levels.forEach((level, index) => {
    const change = level - (levels[index - 1] ?? 0);
    if (change > 0 && hasFallen) indexes.push(index);
    if (change !== 0) hasFallen = change < 0;
  });
  return indexes;
}

function createBeats(periodFrameCount, loudMagnitude = 0.8, quietMagnitude = 0.6) {
  return Array.from({ length: 500 }, (_, index) =>
    index % periodFrameCount < periodFrameCount / 4 ? loudMagnitude : quietMagnitude,
  );
}

test('no input causes more than three flashes in any second', () => {
  const noise = fc.array(
    fc.nat(100).map((percent) => percent / 100),
    { minLength: 500, maxLength: 500 },
  );
  const beats = fc.integer({ min: 2, max: 60 }).map((period) => createBeats(period, 1, 0));
  fc.assert(
    fc.property(fc.oneof(noise, beats), fc.integer({ min: 4, max: 100 }), (magnitudes, frameMs) => {
      const indexes = findFlashIndexes(computeLevels(magnitudes, frameMs));
      return indexes
        .slice(3)
        .every((fourthIndex, index) => (fourthIndex - indexes[index]) * frameMs > 1000);
    }),
  );
});

test('each beat at 120 bpm starts a pulse in its first frame', () => {
  const expected = Array.from({ length: 10 }, (_, beatIndex) => beatIndex * 50);
  expect(findFlashIndexes(computeLevels(createBeats(50)))).toEqual(expected);
});

test.each([
  ['loud', 0.9, 0.7],
  ['quiet', 0.55, 0.35],
])('a %s track uses most of the brightness range', (_, loudMagnitude, quietMagnitude) => {
  const levels = computeLevels(createBeats(50, loudMagnitude, quietMagnitude)).slice(100);
  expect(Math.max(...levels) - Math.min(...levels)).toBeGreaterThan(0.8);
});

test('sustained bass causes one rise', () => {
  expect(findFlashIndexes(computeLevels(Array(500).fill(0.8)))).toEqual([0]);
});

test('treble alone causes no pulse', () => {
  const bands = Array(SPECTRUM_BAND_COUNT).fill(0).fill(1, 8);
  expect(advanceBassPulse(IDLE_BASS_PULSE, bands, 100).level).toBe(0);
});
