import { FULL_SPOOL_RADIUS, getSpoolDegreesPerSecond, getSpoolRadius } from './spoolGeometry';

test('a spool with all the tape has the full radius', () => {
  expect(getSpoolRadius(1)).toBe(FULL_SPOOL_RADIUS);
});

test.each([0.2, 0.5, 0.9])('the total tape area is unchanged at progress %d', (progress) => {
  const getTotalArea = (fraction) =>
    getSpoolRadius(fraction) ** 2 + getSpoolRadius(1 - fraction) ** 2;
  expect(getTotalArea(progress)).toBeCloseTo(getTotalArea(0));
});

test('both spools move the tape at the same speed', () => {
  const getRimSpeed = (fraction) => getSpoolDegreesPerSecond(fraction) * getSpoolRadius(fraction);
  expect(getRimSpeed(0.2)).toBeCloseTo(getRimSpeed(0.8));
});
