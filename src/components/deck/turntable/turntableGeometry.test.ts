import {
  ARM_PIVOT,
  getTonearmPose,
  INNER_GROOVE_RADIUS,
  OUTER_GROOVE_RADIUS,
  RECORD_CENTER,
  RECORD_RADIUS,
  STYLUS_OFFSET,
} from './turntableGeometry';

function getStylusRadius({ degrees }) {
  const sine = Math.sin((degrees * Math.PI) / 180);
  const cosine = Math.cos((degrees * Math.PI) / 180);
  const x = ARM_PIVOT.x + STYLUS_OFFSET.x * cosine - STYLUS_OFFSET.y * sine;
  const y = ARM_PIVOT.y + STYLUS_OFFSET.x * sine + STYLUS_OFFSET.y * cosine;
  return Math.hypot(x - RECORD_CENTER.x, y - RECORD_CENTER.y);
}

test.each([
  [0, OUTER_GROOVE_RADIUS],
  [0.5, (OUTER_GROOVE_RADIUS + INNER_GROOVE_RADIUS) / 2],
  [1, INNER_GROOVE_RADIUS],
])('at progress %d the stylus is at radius %d', (progress, expected) => {
  expect(getStylusRadius(getTonearmPose(1, progress))).toBeCloseTo(expected);
});

test('the parked stylus is clear of the record', () => {
  expect(getStylusRadius(getTonearmPose(0, 0.8))).toBeGreaterThan(RECORD_RADIUS + 5);
});

test('the stylus stays raised while the arm swings', () => {
  expect(getTonearmPose(0.5, 0.8).lift).toBe(1);
});

test('the stylus is lowered at full speed', () => {
  expect(getTonearmPose(1, 0.8).lift).toBe(0);
});
