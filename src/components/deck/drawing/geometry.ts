// Decks are drawn in deck units: a square with a side of DECK_UNITS and the origin at its center.
// Angles are in degrees, clockwise from twelve o'clock.
import type { ViewStyle } from 'react-native';

export const DECK_UNITS = 200;

export interface Point {
  x: number;
  y: number;
}

/** A rectangle in deck units. It defaults to the whole deck, and `height` defaults to `width`. */
export interface Bounds {
  center?: Point;
  width?: number;
  height?: number;
}

export function resolveBounds({
  center = { x: 0, y: 0 },
  width = DECK_UNITS,
  height = width,
}: Bounds): Required<Bounds> {
  return { center, width, height };
}

export function convertUnitsToDp(units: number, deckSize: number): number {
  return (units * deckSize) / DECK_UNITS;
}

function convertUnitsToPercent(units: number): `${number}%` {
  return `${(units * 100) / DECK_UNITS}%`;
}

/** Returns the style that positions a child of the deck's square at `bounds`. */
export function getBoundsStyle(bounds: Bounds): ViewStyle {
  const { center, width, height } = resolveBounds(bounds);
  return {
    position: 'absolute',
    left: convertUnitsToPercent(center.x + (DECK_UNITS - width) / 2),
    top: convertUnitsToPercent(center.y + (DECK_UNITS - height) / 2),
    width: convertUnitsToPercent(width),
    height: convertUnitsToPercent(height),
  };
}

/** Returns the coordinates as SVG path data, rounded to two decimals. */
export function formatPolarPoint(radius: number, degrees: number): string {
  'worklet';
  const radians = (degrees * Math.PI) / 180;
  const x = Math.round(radius * Math.sin(radians) * 100) / 100;
  const y = Math.round(-radius * Math.cos(radians) * 100) / 100;
  return `${x} ${y}`;
}

/** Returns one path of concentric circles, `spacing` apart. */
export function buildCirclesPath(
  innerRadius: number,
  outerRadius: number,
  spacing: number,
): string {
  let path = '';
  for (let radius = innerRadius; radius <= outerRadius; radius += spacing) {
    const arc = `A${radius} ${radius} 0 0 1`;
    path += `M0 ${-radius}${arc} 0 ${radius}${arc} 0 ${-radius}`;
  }
  return path;
}

/** Returns the props of a Rect that is centered on the origin. */
export function getCenteredRect(
  width: number,
  height: number,
  cornerRadius: number,
): Record<'x' | 'y' | 'width' | 'height' | 'rx', number> {
  return { x: -width / 2, y: -height / 2, width, height, rx: cornerRadius };
}
