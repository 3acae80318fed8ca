import { getPageIndex, getPageOffset, getSwipeStep } from './pagePosition';

test('positions wrap around in both directions', () => {
  expect([-6, -1, 0, 4, 5].map(getPageIndex)).toEqual([4, 4, 0, 4, 0]);
});

test('the last page is adjacent to the first', () => {
  expect([getPageOffset(4, 0), getPageOffset(0, 4)]).toEqual([-1, 1]);
});

test.each([
  ['a short slow drag stays', 0.1, 0, 0],
  ['a long slow drag advances', 0.3, 0, 1],
  ['a short fast drag advances', -0.1, -2, -1],
  ['a very fast drag advances one page only', 0.9, 20, 1],
  ['a drag that reverses before release stays', 0.4, -8, 0],
])('%s', (_, distance, velocity, expected) => {
  expect(getSwipeStep(distance, velocity)).toBe(expected);
});
