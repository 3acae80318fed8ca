import type { ConicStops } from '../drawing/ConicDisc';
import type { GradientStops } from '../drawing/Gradient';

const DRIFT_AMPLITUDE_DEGREES = 20;
const REVOLUTIONS_PER_DRIFT_CYCLE = 9;

/** Aluminum with a strong first-order rainbow, and a faint second order around the highlight. */
export const DIFFRACTION_STOPS: ConicStops = [
  [0, '#a4acb9'],
  [12, '#7c8697'],
  [22, '#b294a8'],
  [30, '#f58c86'],
  [38, '#ffd95e'],
  [47, '#62ec84'],
  [56, '#35dcf0'],
  [65, '#4f7df7'],
  [73, '#ac6cf0'],
  [82, '#a898c2'],
  [94, '#7c8697'],
  [112, '#b4bcc8'],
  [124, '#c6e4ee'],
  [135, '#ffffff'],
  [145, '#f0e2e6'],
  [158, '#c5cad6'],
  [180, '#a4acb9'],
];

export const LABEL_REFLECTION_STOPS: GradientStops = [
  [0.3, '#ffc2be', 0],
  [0.42, '#fff0b8', 0.1],
  [0.5, '#b8fff0', 0.2],
  [0.58, '#9db6ff', 0.14],
  [0.7, '#d2a8ff', 0],
];

/** Returns the rotation of the reflections, which oscillate slowly while the disc turns. */
export function getDriftDegrees(discDegrees: number): number {
  'worklet';
  const cycles = discDegrees / 360 / REVOLUTIONS_PER_DRIFT_CYCLE;
  return DRIFT_AMPLITUDE_DEGREES * Math.sin(2 * Math.PI * cycles);
}
