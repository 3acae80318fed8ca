import type { GradientStops } from './Gradient';
import { colors } from '../../../theme/tokens';

// The light comes from the top left in every deck.

export const STEEL: GradientStops = [
  [0, '#ffffff'],
  [0.35, '#c3c9d2'],
  [0.6, '#858d99'],
  [1, '#d5dae1'],
];

export const DARK_PLASTIC: GradientStops = [
  [0, '#3b3d44'],
  [1, '#121316'],
];

/** For a radial gradient on a circle slightly larger than the part that casts the shadow. */
export const ROUND_SHADOW: GradientStops = [
  [0.75, colors.black, 0.55],
  [1, colors.black, 0],
];

export const RECESS_COLOR = '#0b0b0d';

/** The stroke props of an edge that reflects the light. */
export const EDGE_HIGHLIGHT = { stroke: colors.white, strokeOpacity: 0.2, strokeWidth: 0.5 };
export const EDGE_SHADOW = { stroke: colors.black, strokeOpacity: 0.45, strokeWidth: 0.5 };
