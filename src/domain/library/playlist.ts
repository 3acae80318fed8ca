import type { TrackId } from '../track';

/** The distance between appended items. The gaps let a move change one item's position only. */
const POSITION_STEP = 1024;
const UUID_PREFIX_LENGTH = 28;
const UUID_COUNTER_LENGTH = 8;

export interface PlaylistItem {
  id: string;
  trackId: TrackId;
  /** An integer that increases along the playlist, with gaps. It is not an index. */
  position: number;
}

export interface Playlist {
  id: string;
  name: string;
  items: readonly PlaylistItem[];
  /** Milliseconds since the Unix epoch. */
  createdAt: number;
  /** Milliseconds since the Unix epoch. */
  updatedAt: number;
}

/**
 * Appends one item for each of `trackIds`. Their ids are `uuid` with a counter as its last digits,
 * because generating a UUID for each of 50,000 items takes as many native calls.
 */
export function appendItems(
  items: readonly PlaylistItem[],
  trackIds: readonly TrackId[],
  uuid: string,
): PlaylistItem[] {
  const idPrefix = uuid.slice(0, UUID_PREFIX_LENGTH);
  const lastPosition = items.at(-1)?.position ?? 0;
  const addedItems = trackIds.map((trackId, index) => ({
    id: idPrefix + index.toString(16).padStart(UUID_COUNTER_LENGTH, '0'),
    trackId,
    position: lastPosition + (index + 1) * POSITION_STEP,
  }));
  return items.concat(addedItems);
}

function getPositionBetween(previous?: PlaylistItem, next?: PlaylistItem): number {
  if (!next) return (previous?.position ?? 0) + POSITION_STEP;
  if (!previous) return next.position - POSITION_STEP;
  return previous.position + Math.ceil((next.position - previous.position) / 2);
}

/** Where no gap is left at `index`, the following items shift as far as the next gap. */
function insertItem(
  items: readonly PlaylistItem[],
  index: number,
  item: PlaylistItem,
): PlaylistItem[] {
  const precedingItems = items.slice(0, index);
  const position = getPositionBetween(precedingItems.at(-1), items[index]);
  const followingItems = items.slice(index).map((following, offset) => {
    const minPosition = position + offset + 1;
    return following.position < minPosition ? { ...following, position: minPosition } : following;
  });
  return precedingItems.concat({ ...item, position }, followingItems);
}

export function repositionItem(
  items: readonly PlaylistItem[],
  fromIndex: number,
  toIndex: number,
): readonly PlaylistItem[] {
  const movedItem = items[fromIndex];
  if (!movedItem || !items[toIndex] || fromIndex === toIndex) return items;
  const otherItems = items.filter((item) => item !== movedItem);
  return insertItem(otherItems, toIndex, movedItem);
}

/** Inserts `removedItem` by its position, which stays valid when other items are removed. */
export function reinsertItem(
  items: readonly PlaylistItem[],
  removedItem: PlaylistItem,
): readonly PlaylistItem[] {
  if (items.some((item) => item.id === removedItem.id)) return items;
  const index = items.filter((item) => item.position < removedItem.position).length;
  if (items[index]?.position === removedItem.position) return insertItem(items, index, removedItem);
  return items.slice(0, index).concat(removedItem, items.slice(index));
}

/** Returns the writes that turn `storedItems` into `items`. */
export function diffItems(
  storedItems: readonly PlaylistItem[],
  items: readonly PlaylistItem[],
): { changedItems: PlaylistItem[]; removedItemIds: string[] } {
  const storedItemsById = new Map<string, PlaylistItem>();
  for (const item of storedItems) storedItemsById.set(item.id, item);
  const changedItems = items.filter(({ id, position, trackId }) => {
    const storedItem = storedItemsById.get(id);
    return storedItem?.position !== position || storedItem.trackId !== trackId;
  });
  for (const item of items) storedItemsById.delete(item.id);
  return { changedItems, removedItemIds: [...storedItemsById.keys()] };
}
