// A pager position counts pages and is unbounded, because the pages wrap around.
import { DECK_STYLES } from '../../../domain/settings';

const PAGE_COUNT = DECK_STYLES.length;
/** A release is projected this far ahead at its velocity. */
const PROJECTION_SECONDS = 0.2;
/** The projected distance, in pages, from which a swipe changes the page. */
const SWIPE_THRESHOLD = 0.25;

/** Returns the index of the page at the integer `position`. */
export function getPageIndex(position: number): number {
  return ((position % PAGE_COUNT) + PAGE_COUNT) % PAGE_COUNT;
}

/** Returns the shortest signed distance, in pages, from `position` to the page at `index`. */
export function getPageOffset(index: number, position: number): number {
  'worklet';
  const offset = index - position;
  return offset - PAGE_COUNT * Math.round(offset / PAGE_COUNT);
}

/** Returns the page change (-1, 0 or 1) of a swipe over `distance` pages at `velocity` pages a second. */
export function getSwipeStep(distance: number, velocity: number): number {
  'worklet';
  const projectedDistance = distance + velocity * PROJECTION_SECONDS;
  const direction = Math.sign(distance);
  return projectedDistance * direction >= SWIPE_THRESHOLD ? direction : 0;
}
