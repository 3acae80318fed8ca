const EMPTY_SPOOL_RADIUS = 17;
export const FULL_SPOOL_RADIUS = 44;
/** In deck units per second. */
const TAPE_SPEED = 52;

/** Returns the radius of a spool that holds `tapeFraction` of the tape. The tape's area is constant. */
export function getSpoolRadius(tapeFraction: number): number {
  'worklet';
  const emptySquare = EMPTY_SPOOL_RADIUS ** 2;
  return Math.sqrt(emptySquare + (FULL_SPOOL_RADIUS ** 2 - emptySquare) * tapeFraction);
}

/** The tape moves at a constant speed, so a spool with less tape turns faster. */
export function getSpoolDegreesPerSecond(tapeFraction: number): number {
  'worklet';
  return (TAPE_SPEED / getSpoolRadius(tapeFraction)) * (180 / Math.PI);
}
