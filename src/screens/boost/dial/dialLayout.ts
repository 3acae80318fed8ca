// The dial is drawn in a square of DIAL_SIZE units around the origin, and then scaled to fit.
import {
  getDialAngleDegrees,
  getDialPoint,
  type Point,
  RING_RADIUS,
} from '../../../domain/sound/dial';

export const DIAL_SIZE = 320;
export const FACE_RADIUS = 92;
export const RING_WIDTH = 11;

const TICK_INTERVAL_PERCENT = 5;
const MAJOR_TICK_INTERVAL_PERCENT = 50;
const TICK_RADII = { majorInner: 127, minorInner: 132, outer: 138 };

function formatPoint({ x, y }: Point): string {
  'worklet';
  return `${x.toFixed(2)} ${y.toFixed(2)}`;
}

export function createArcPath(startPercent: number, endPercent: number): string {
  'worklet';
  const start = formatPoint(getDialPoint(startPercent, RING_RADIUS));
  const end = formatPoint(getDialPoint(endPercent, RING_RADIUS));
  const isLargeArc = getDialAngleDegrees(endPercent) - getDialAngleDegrees(startPercent) > 180;
  return `M${start}A${RING_RADIUS} ${RING_RADIUS} 0 ${isLargeArc ? 1 : 0} 1 ${end}`;
}

export function createRadialPath(
  percent: number,
  innerRadius: number,
  outerRadius: number,
): string {
  'worklet';
  const start = formatPoint(getDialPoint(percent, innerRadius));
  const end = formatPoint(getDialPoint(percent, outerRadius));
  return `M${start}L${end}`;
}

export function createTicksPath(startPercent: number, endPercent: number): string {
  'worklet';
  let path = '';
  for (let percent = startPercent; percent <= endPercent; percent += TICK_INTERVAL_PERCENT) {
    const isMajor = percent % MAJOR_TICK_INTERVAL_PERCENT === 0;
    const innerRadius = isMajor ? TICK_RADII.majorInner : TICK_RADII.minorInner;
    path += createRadialPath(percent, innerRadius, TICK_RADII.outer);
  }
  return path;
}
