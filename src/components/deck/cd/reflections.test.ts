import { getDriftDegrees } from './reflections';

test('the reflections stay within 20 degrees while the disc turns', () => {
  const angles = Array.from({ length: 400 }, (_, index) => Math.abs(getDriftDegrees(index * 90)));
  expect(Math.max(...angles)).toBeCloseTo(20);
});
