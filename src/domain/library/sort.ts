import type { Track, TrackSort } from '../track';

export type Comparator<Item> = (first: Item, second: Item) => number;

const LEADING_PUNCTUATION = /^[\s!-/:-@[-`{-~¡¿「『【]+/;
const NUMBERS = /0*(\d+)/g;

/**
 * Returns a key whose code unit order is alphabetical, ignores leading punctuation and puts 2 before
 * 10. Intl.Collator would cross JNI for each comparison on Hermes.
 */
export function createSortKey(normalizedText: string): string {
  const text = normalizedText.replace(LEADING_PUNCTUATION, '') || normalizedText;
  return text.replace(NUMBERS, (_match, digits: string) => prefixWithLength(digits));
}

function prefixWithLength(digits: string): string {
  return String(digits.length).padStart(2, '0') + digits;
}

/** Sorts "The Beatles" under B. */
export function createArtistSortKey(normalizedArtist: string): string {
  return createSortKey(normalizedArtist.replace(/^the /, ''));
}

/** Compares in ascending order, with null last. */
export function compareKeys<Key extends string | number>(
  first: Key | null,
  second: Key | null,
): number {
  if (first === second) return 0;
  if (first === null) return 1;
  if (second === null) return -1;
  return first < second ? -1 : 1;
}

function compareByTitle(first: Track, second: Track): number {
  return (
    compareKeys(first.titleSortKey, second.titleSortKey) ||
    compareKeys(first.artistSortKey, second.artistSortKey) ||
    first.id - second.id
  );
}

export function compareByDiscAndTrack(first: Track, second: Track): number {
  return (
    first.discNumber - second.discNumber ||
    compareKeys(first.trackNumber, second.trackNumber) ||
    compareByTitle(first, second)
  );
}

/** Each is a total order: two different tracks never compare as equal. */
export const TRACK_COMPARATORS: Record<TrackSort, Comparator<Track>> = {
  title: compareByTitle,
  artist: (first, second) =>
    compareKeys(first.artistSortKey, second.artistSortKey) ||
    compareKeys(first.albumSortKey, second.albumSortKey) ||
    compareByDiscAndTrack(first, second),
  addedAt: (first, second) => second.addedAt - first.addedAt || compareByTitle(first, second),
  duration: (first, second) =>
    first.durationMs - second.durationMs || compareByTitle(first, second),
};
