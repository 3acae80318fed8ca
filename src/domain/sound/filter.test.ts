import { computeResponseDb, createResponse } from './filter';

const BAND = { type: 'peaking', frequencyHz: 14000, q: 0.7, gainDb: 9 };
const SHELF = { type: 'lowShelf', frequencyHz: 100, q: Math.SQRT1_2, gainDb: 12 };

describe('computeResponseDb', () => {
  it.each([
    [14000, 9],
    [20, 0],
  ])('gives a peaking filter at %d Hz a gain of %d dB', (frequencyHz, expectedDb) => {
    expect(computeResponseDb([BAND], frequencyHz)).toBeCloseTo(expectedDb);
  });

  it.each([
    [0, 12],
    [100, 6],
    [5000, 0],
  ])('gives a low shelf at %d Hz a gain of %d dB', (frequencyHz, expectedDb) => {
    expect(computeResponseDb([SHELF], frequencyHz)).toBeCloseTo(expectedDb);
  });

  it('cancels a boost with an equal cut', () => {
    expect(computeResponseDb([BAND, { ...BAND, gainDb: -9 }], 9000)).toBeCloseTo(0);
  });
});

describe('createResponse', () => {
  it('bypasses a filter above the Nyquist frequency', () => {
    expect(createResponse([BAND], 22050)(10000)).toBe(0);
  });
});
