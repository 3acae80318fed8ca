import type { ConicStops } from '../drawing/ConicDisc';
import type { GradientStops } from '../drawing/Gradient';

const DRIFT_AMPLITUDE_DEGREES = 20;
const REVOLUTIONS_PER_DRIFT_CYCLE = 9;

/** Aluminum with a strong first-order rainbow, and a faint second order around the highlight. */
export const DIFFRACTION_STOPS: ConicStops = [
  [0, '#a4acb9'],
  [12, '#8a93a3'],
  [22, '#b294a8'],
  [30, '#f58c86'],
  [38, '#ffd95e'],
  [47, '#62ec84'],
  [56, '#35dcf0'],
  [65, '#4f7df7'],
  [73, '#ac6cf0'],
  [82, '#a898c2'],
  [94, '#8a93a3'],
  [112, '#b4bcc8'],
  [124, '#c6e4ee'],
  [135, '#ffffff'],
  [145, '#f0e2e6'],
  [158, '#c5cad6'],
  [180, '#a4acb9'],
];

export const LABEL_REFLECTION_STOPS: GradientStops = [
  [0.3, '#f58c86', 0],
  [0.42, '#ffd95e', 0.14],
  [0.5, '#62ec84', 0.17],
  [0.58, '#4f7df7', 0.2],
  [0.7, '#ac6cf0', 0],
];

/** Returns the rotation of the reflections, which oscillate slowly while the disc turns. */
export function getDriftDegrees(discDegrees: number): number {
  'worklet';
  const cycles = discDegrees / 360 / REVOLUTIONS_PER_DRIFT_CYCLE;
  return DRIFT_AMPLITUDE_DEGREES * Math.sin(2 * Math.PI * cycles);
}
