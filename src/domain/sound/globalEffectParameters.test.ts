import fc from 'fast-check';

import { computeEffectParameters } from './effectParameters';
import { FLAT_EQUALIZER } from './equalizer';
import { computeGlobalEffectParameters, GLOBAL_CUTOFFS_HZ } from './globalEffectParameters';

const equalizerArbitrary = fc.record({
  gainsDb: fc.array(fc.integer({ min: -15, max: 15 }), { minLength: 5, maxLength: 5 }),
  bass: fc.nat(100),
  virtualizer: fc.nat(100),
});

function computeParameters({ gain = 1, maxGain = null, ...equalizer }) {
  return computeGlobalEffectParameters(
    computeEffectParameters({ gain, maxGain, equalizer: { ...FLAT_EQUALIZER, ...equalizer } }),
  );
}

test('neutral settings give neutral parameters', () => {
  expect(computeParameters({})).toEqual({
    gainMillibels: 0,
    inputGainDb: 0,
    bandGainsDb: Array(16).fill(0),
    virtualizerPermille: 0,
  });
});

test.each([
  [2, 602],
  [1.5, 352],
  [0.3, 0],
  [0, 0],
])('gain %d is %d millibels', (gain, expected) => {
  expect(computeParameters({ gain }).gainMillibels).toBe(expected);
});

test('the band that contains a slider frequency follows that slider', () => {
  const { bandGainsDb } = computeParameters({ gainsDb: [0, 0, 9, 0, 0] });
  expect(bandGainsDb[GLOBAL_CUTOFFS_HZ.indexOf(1125)]).toBeCloseTo(9, 1);
});

test('bass strength raises the lowest band', () => {
  expect(computeParameters({ bass: 100 }).bandGainsDb[0]).toBeGreaterThan(9);
});

test('virtualizer strength is scaled to permille', () => {
  expect(computeParameters({ virtualizer: 35 }).virtualizerPermille).toBe(350);
});

test.each([
  [4, -4],
  [15, -6],
])('a band at +%d dB gives an input gain of %d dB', (gainDb, expected) => {
  expect(computeParameters({ gainsDb: [0, 0, gainDb, 0, 0] }).inputGainDb).toBeCloseTo(expected, 1);
});

test('no band has a net gain while hearing protection is active', () => {
  fc.assert(
    fc.property(equalizerArbitrary, (equalizer) => {
      const parameters = computeParameters({ gain: 0.85, maxGain: 0.85, ...equalizer });
      expect(parameters.inputGainDb + Math.max(...parameters.bandGainsDb)).toBeLessThanOrEqual(0);
    }),
  );
});
