// Dial coordinates have their origin at the dial's center, with y pointing down. Angles are
// clockwise from the top. The gap is the sector at the bottom, between the two ends of the scale.
import { BOOST_RANGE } from './gain';
import { clamp } from '../math';

export const RING_RADIUS = 112;
const RING_TOUCH_WIDTH = 64;
const SWEEP_DEGREES = 270;
/** Inside this radius, a small movement changes the angle too much to be intentional. */
const DEAD_ZONE_RADIUS = 56;
/** A larger change between two touch events is a discontinuity, such as crossing the gap. */
export const MAX_STEP_PERCENT = 25;

export interface Point {
  x: number;
  y: number;
}

export interface DialDrag {
  /** The pointer's position on the scale, or null while it is in the dead zone. */
  pointerPercent: number | null;
  /** The level, unclamped so that the thumb rejoins a pointer that returns from beyond an end. */
  percent: number;
}

export function getDialAngleDegrees(percent: number): number {
  'worklet';
  return (percent / BOOST_RANGE.max - 0.5) * SWEEP_DEGREES;
}

export function getDialPoint(percent: number, radius: number): Point {
  'worklet';
  const angleRadians = (getDialAngleDegrees(percent) * Math.PI) / 180;
  return { x: radius * Math.sin(angleRadians), y: -radius * Math.cos(angleRadians) };
}

export function isOnRing({ x, y }: Point): boolean {
  'worklet';
  return Math.abs(Math.hypot(x, y) - RING_RADIUS) <= RING_TOUCH_WIDTH / 2;
}

/** A point in the gap maps to the nearer end of the scale. */
function getPointerPercent({ x, y }: Point): number | null {
  'worklet';
  if (Math.hypot(x, y) < DEAD_ZONE_RADIUS) return null;
  const angleDegrees = (Math.atan2(x, -y) * 180) / Math.PI;
  return clamp(angleDegrees / SWEEP_DEGREES + 0.5, 0, 1) * BOOST_RANGE.max;
}

export function startDialDrag(percent: number, point: Point): DialDrag {
  'worklet';
  return { pointerPercent: getPointerPercent(point), percent };
}

/** Moves the level by the pointer's travel along the scale, never to the pointer's position. */
export function moveDialDrag(drag: DialDrag, point: Point): DialDrag {
  'worklet';
  const pointerPercent = getPointerPercent(point);
  if (pointerPercent === null || drag.pointerPercent === null) return { ...drag, pointerPercent };
  const stepPercent = pointerPercent - drag.pointerPercent;
  if (Math.abs(stepPercent) > MAX_STEP_PERCENT) return { ...drag, pointerPercent };
  return { pointerPercent, percent: drag.percent + stepPercent };
}

export function getDragPercent(drag: DialDrag): number {
  'worklet';
  return clamp(Math.round(drag.percent), BOOST_RANGE.min, BOOST_RANGE.max);
}
