import { smoothValue } from './smoothing';

test('one time constant covers 63% of the distance', () => {
  expect(smoothValue(0, 1, 100, 100)).toBeCloseTo(0.632);
});

test('two half steps equal one whole step', () => {
  const halfway = smoothValue(2, 10, 8, 50);
  expect(smoothValue(halfway, 10, 8, 50)).toBeCloseTo(smoothValue(2, 10, 16, 50), 10);
});
