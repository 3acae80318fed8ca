import fc from 'fast-check';

import { computeEffectParameters, computePeakResponseDb } from './effectParameters';
import { BAND_FREQUENCIES_HZ, FLAT_EQUALIZER } from './equalizer';
import { computeResponseDb, createResponse } from './filter';
import { convertDbToGain } from '../math';

const NEUTRAL_SETTINGS = { gain: 1, equalizer: FLAT_EQUALIZER, maxGain: null };

const bandGainArbitrary = fc.oneof(
  fc.constantFrom(-15, 0, 15),
  fc.integer({ min: -30, max: 30 }).map((step) => step / 2),
);
const equalizerArbitrary = fc.record({
  gainsDb: fc.array(bandGainArbitrary, { minLength: 5, maxLength: 5 }),
  bass: fc.nat(100),
  virtualizer: fc.nat(100),
});
const sampleRateArbitrary = fc.constantFrom(8000, 12000, 16000, 22050, 32000, 44100, 96000, 176400);

function searchPeakGain({ gain, preampDb, bands, bass, virtualizer }, sampleRateHz) {
  const frequenciesHz = Array.from(
    { length: 2000 },
    (_, index) => (sampleRateHz / 2) * 0.995 ** index,
  );
  const peakDb = Math.max(...frequenciesHz.map(createResponse([...bands, bass], sampleRateHz)));
  return gain * convertDbToGain(preampDb + peakDb) * (1 + virtualizer);
}

describe('computeEffectParameters', () => {
  it('gives every filter exactly 0 dB for a flat equalizer', () => {
    const { bands, bass } = computeEffectParameters(NEUTRAL_SETTINGS);
    expect([...bands, bass].map(({ gainDb }) => gainDb)).toEqual([0, 0, 0, 0, 0, 0]);
  });

  it('makes the band response pass through every slider', () => {
    fc.assert(
      fc.property(equalizerArbitrary, (equalizer) => {
        const { bands } = computeEffectParameters({ ...NEUTRAL_SETTINGS, equalizer });
        BAND_FREQUENCIES_HZ.forEach((frequencyHz, index) => {
          expect(computeResponseDb(bands, frequencyHz)).toBeCloseTo(equalizer.gainsDb[index]);
        });
      }),
    );
  });

  it('applies no preamp without hearing protection', () => {
    const equalizer = { gainsDb: [15, 15, 15, 15, 15], bass: 100, virtualizer: 100 };
    expect(computeEffectParameters({ gain: 2, equalizer, maxGain: null }).preampDb).toBe(0);
  });

  it('applies no preamp to a flat equalizer at the hearing limit', () => {
    expect(
      computeEffectParameters({ ...NEUTRAL_SETTINGS, gain: 0.85, maxGain: 0.85 }).preampDb,
    ).toBe(0);
  });

  it('keeps the preamp constant while the gain moves below the hearing limit', () => {
    const settings = { equalizer: { ...FLAT_EQUALIZER, bass: 50 }, maxGain: 0.85 };
    expect(computeEffectParameters({ ...settings, gain: 0.3 }).preampDb).toBe(
      computeEffectParameters({ ...settings, gain: 0.85 }).preampDb,
    );
  });

  it('keeps every frequency at or under maxGain at any sample rate', () => {
    fc.assert(
      fc.property(
        equalizerArbitrary,
        fc.nat(200),
        sampleRateArbitrary,
        (equalizer, boost, sampleRateHz) => {
          const parameters = computeEffectParameters({
            gain: boost / 100,
            equalizer,
            maxGain: 0.85,
          });
          expect(searchPeakGain(parameters, sampleRateHz)).toBeLessThanOrEqual(0.85 + 1e-12);
        },
      ),
    );
  });

  it('never returns a positive preamp', () => {
    fc.assert(
      fc.property(equalizerArbitrary, (equalizer) => {
        expect(
          computeEffectParameters({ gain: 0.5, equalizer, maxGain: 1 }).preampDb,
        ).toBeLessThanOrEqual(0);
      }),
    );
  });
});

describe('computePeakResponseDb', () => {
  it('is 0 for neutral parameters', () => {
    expect(computePeakResponseDb(computeEffectParameters(NEUTRAL_SETTINGS))).toBe(0);
  });

  it('adds the worst cases of the bass and the virtualizer', () => {
    const equalizer = { ...FLAT_EQUALIZER, bass: 100, virtualizer: 100 };
    const parameters = computeEffectParameters({ ...NEUTRAL_SETTINGS, equalizer });
    expect(computePeakResponseDb(parameters)).toBeCloseTo(18.1, 1);
  });
});
