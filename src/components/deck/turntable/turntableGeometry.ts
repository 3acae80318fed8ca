import { clamp } from '../../../domain/math';
import type { Point } from '../drawing/geometry';

export const RECORD_CENTER: Point = { x: -9, y: 6 };
export const RECORD_RADIUS = 90;
export const OUTER_GROOVE_RADIUS = 86;
export const INNER_GROOVE_RADIUS = 45;
export const ARM_PIVOT: Point = { x: 80, y: -70 };
/** The position of the stylus relative to the pivot, before the arm is rotated. */
export const STYLUS_OFFSET: Point = { x: -21, y: 121 };
export const PARKED_ARM_DEGREES = -11;

/** The arm swings below this motor speed and is lowered above it. */
const LOWERING_SPEED = 0.7;

const DEGREES_PER_RADIAN = 180 / Math.PI;
const ARM_LENGTH = Math.hypot(STYLUS_OFFSET.x, STYLUS_OFFSET.y);
const SPINDLE_OFFSET = { x: RECORD_CENTER.x - ARM_PIVOT.x, y: RECORD_CENTER.y - ARM_PIVOT.y };
const SPINDLE_DISTANCE = Math.hypot(SPINDLE_OFFSET.x, SPINDLE_OFFSET.y);
/** The rotation that points the stylus at the spindle. */
const SPINDLE_RADIANS =
  Math.atan2(SPINDLE_OFFSET.y, SPINDLE_OFFSET.x) - Math.atan2(STYLUS_OFFSET.y, STYLUS_OFFSET.x);

interface TonearmPose {
  /** The clockwise rotation around the pivot. */
  degrees: number;
  /** The height of the stylus, from 0 (in the groove) to 1 (raised). */
  lift: number;
}

/** Solves the triangle of pivot, spindle and stylus with the law of cosines. */
function getTrackingDegrees(progress: number): number {
  'worklet';
  const radius = OUTER_GROOVE_RADIUS + (INNER_GROOVE_RADIUS - OUTER_GROOVE_RADIUS) * progress;
  const cosine =
    (ARM_LENGTH ** 2 + SPINDLE_DISTANCE ** 2 - radius ** 2) / (2 * ARM_LENGTH * SPINDLE_DISTANCE);
  return (SPINDLE_RADIANS - Math.acos(cosine)) * DEGREES_PER_RADIAN;
}

/** The arm is parked at motor `speed` 0, and in the groove for `progress` at speed 1. */
export function getTonearmPose(speed: number, progress: number): TonearmPose {
  'worklet';
  const swing = clamp(speed / LOWERING_SPEED, 0, 1);
  const easedSwing = (1 - Math.cos(Math.PI * swing)) / 2;
  return {
    degrees: PARKED_ARM_DEGREES + (getTrackingDegrees(progress) - PARKED_ARM_DEGREES) * easedSwing,
    lift: clamp((1 - speed) / (1 - LOWERING_SPEED), 0, 1),
  };
}
