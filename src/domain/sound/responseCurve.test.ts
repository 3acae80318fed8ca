import fc from 'fast-check';

import { computeResponseCurveDb, getBandPointIndex } from './responseCurve';

const anyGainDb = fc.integer({ min: -30, max: 30 }).map((stepCount) => stepCount / 2);
const anyGainsDb = fc.array(anyGainDb, { minLength: 5, maxLength: 5 });

test('the curve passes through the gain of every band', () => {
  fc.assert(
    fc.property(anyGainsDb, (gainsDb) => {
      const curveDb = computeResponseCurveDb(gainsDb);
      gainsDb.forEach((gainDb, bandIndex) => {
        expect(curveDb[getBandPointIndex(bandIndex)]).toBeCloseTo(gainDb);
      });
    }),
  );
});

test('the band points are at the centers of five equal columns', () => {
  const lastIndex = computeResponseCurveDb([0, 0, 0, 0, 0]).length - 1;
  const fractions = [0, 1, 2, 3, 4].map((bandIndex) => getBandPointIndex(bandIndex) / lastIndex);
  expect(fractions).toEqual([0.1, 0.3, 0.5, 0.7, 0.9]);
});

test('the curve stays within 1 dB of the slider range', () => {
  const extremeGainsDb = fc.array(fc.constantFrom(-15, 15), { minLength: 5, maxLength: 5 });
  fc.assert(
    fc.property(extremeGainsDb, (gainsDb) => {
      expect(Math.max(...computeResponseCurveDb(gainsDb).map(Math.abs))).toBeLessThan(16);
    }),
  );
});
