import fc from 'fast-check';

import {
  getDialPoint,
  getDragPercent,
  isOnRing,
  MAX_STEP_PERCENT,
  moveDialDrag,
  RING_RADIUS,
  startDialDrag,
} from './dial';

/** One turn of the pointer, in percent of the scale. Positions from 200 up to this are in the gap. */
const TURN_PERCENT = 800 / 3;

const anyLevel = fc.integer({ min: 0, max: 200 });
const anyCoordinate = fc.integer({ min: -200, max: 200 });
const anyPoint = fc.record({ x: anyCoordinate, y: anyCoordinate });

const getRingPoint = (percent) => getDialPoint(percent, RING_RADIUS);

/** Returns the level after the touch at the first point and after the move to each later point. */
function traceLevels(startPercent, [firstPoint, ...points]) {
  const drags = [startDialDrag(startPercent, firstPoint)];
  for (const point of points) drags.push(moveDialDrag(drags.at(-1), point));
  return drags.map(getDragPercent);
}

test('the level follows a pointer that starts on the thumb', () => {
  expect(traceLevels(100, [100, 80, 60, 75].map(getRingPoint))).toEqual([100, 80, 60, 75]);
});

test('a drag that starts away from the thumb moves the level by its travel', () => {
  expect(traceLevels(30, [180, 190].map(getRingPoint))).toEqual([30, 40]);
});

test('a touch without movement keeps the level', () => {
  fc.assert(
    fc.property(anyLevel, anyPoint, (level, point) => {
      expect(traceLevels(level, [point, point])).toEqual([level, level]);
    }),
  );
});

test('no touch event moves the level by more than MAX_STEP_PERCENT', () => {
  fc.assert(
    fc.property(anyLevel, fc.array(anyPoint, { minLength: 2 }), (level, points) => {
      const levels = traceLevels(level, points);
      const steps = levels.slice(1).map((nextLevel, index) => Math.abs(nextLevel - levels[index]));
      expect(Math.max(...steps)).toBeLessThanOrEqual(MAX_STEP_PERCENT);
    }),
  );
});

test('a counterclockwise drag of any speed never raises the level, even across the gap', () => {
  const anySpeed = fc.integer({ min: 1, max: 130 });
  fc.assert(
    fc.property(anyLevel, anyLevel, anySpeed, (level, startPosition, speed) => {
      const eventCount = Math.ceil((2 * TURN_PERCENT) / speed);
      const positions = Array.from(
        { length: eventCount },
        (_, index) => startPosition - index * speed,
      );
      const levels = traceLevels(level, positions.map(getRingPoint));
      expect(levels).toEqual([...levels].sort((first, second) => second - first));
    }),
  );
});

test('movement inside the gap keeps the level', () => {
  const anyGapPosition = fc.integer({ min: 201, max: Math.floor(TURN_PERCENT) });
  fc.assert(
    fc.property(anyLevel, fc.array(anyGapPosition, { minLength: 2 }), (level, positions) => {
      expect(new Set(traceLevels(level, positions.map(getRingPoint)))).toEqual(new Set([level]));
    }),
  );
});

test('a straight drag through the center keeps the level', () => {
  const points = [-112, -60, -10, 10, 60, 112].map((x) => ({ x, y: 0 }));
  expect(traceLevels(40, points).at(-1)).toBe(40);
});

test('the thumb rejoins a pointer that returns across the gap', () => {
  const positions = [10, -10, -60, -80, -60, -10, 20];
  expect(traceLevels(10, positions.map(getRingPoint))).toEqual([10, 0, 0, 0, 0, 0, 20]);
});

test.each([
  { region: 'the ring', point: getRingPoint(70), expected: true },
  { region: 'the center', point: { x: 0, y: 40 }, expected: false },
  { region: 'a corner', point: { x: 130, y: -130 }, expected: false },
])('isOnRing is $expected for $region', ({ point, expected }) => {
  expect(isOnRing(point)).toBe(expected);
});
