import { moveItem, shuffleItems } from '../array';
import type { TrackId } from '../track';

/** An entry has its own id because a queue may hold one track several times. */
export interface QueueEntry {
  id: number;
  trackId: TrackId;
}

export interface Queue {
  /** The unshuffled order. */
  entries: readonly QueueEntry[];
  /** A permutation of `entries`, or null while shuffle is off. */
  shuffledEntries: readonly QueueEntry[] | null;
  /** An index into the play order; 0 when the queue is empty. */
  currentIndex: number;
  nextEntryId: number;
}

export const EMPTY_QUEUE: Queue = {
  entries: [],
  shuffledEntries: null,
  currentIndex: 0,
  nextEntryId: 1,
};

export function isShuffled(queue: Queue): boolean {
  return queue.shuffledEntries !== null;
}

export function getPlayOrder(queue: Queue): readonly QueueEntry[] {
  return queue.shuffledEntries ?? queue.entries;
}

export function getCurrentEntry(queue: Queue): QueueEntry | undefined {
  return getPlayOrder(queue)[queue.currentIndex];
}

/** Makes `entryId` current, or the first entry when the queue does not contain it. */
export function selectEntry(queue: Queue, entryId: number | undefined): Queue {
  const index = getPlayOrder(queue).findIndex((entry) => entry.id === entryId);
  return { ...queue, currentIndex: Math.max(index, 0) };
}

function insertTracks(
  queue: Queue,
  trackIds: readonly TrackId[],
  getInsertIndex: (order: readonly QueueEntry[]) => number,
): Queue {
  const newEntries = trackIds.map((trackId, index) => ({ id: queue.nextEntryId + index, trackId }));
  const insertEntries = (order: readonly QueueEntry[]): QueueEntry[] => {
    const index = getInsertIndex(order);
    return order.slice(0, index).concat(newEntries, order.slice(index));
  };
  return {
    entries: insertEntries(queue.entries),
    shuffledEntries: queue.shuffledEntries && insertEntries(queue.shuffledEntries),
    currentIndex: queue.currentIndex,
    nextEntryId: queue.nextEntryId + newEntries.length,
  };
}

export function appendTracks(queue: Queue, trackIds: readonly TrackId[]): Queue {
  return insertTracks(queue, trackIds, (order) => order.length);
}

export function insertAfterCurrent(queue: Queue, trackIds: readonly TrackId[]): Queue {
  const currentId = getCurrentEntry(queue)?.id;
  return insertTracks(
    queue,
    trackIds,
    (order) => order.findIndex(({ id }) => id === currentId) + 1,
  );
}

/** Returns an unshuffled queue of `trackIds` that reuses no entry id of `queue`. */
export function replaceTracks(
  queue: Queue,
  trackIds: readonly TrackId[],
  currentIndex: number,
): Queue {
  return appendTracks({ ...EMPTY_QUEUE, currentIndex, nextEntryId: queue.nextEntryId }, trackIds);
}

/** Moves the current entry to the front and shuffles the others. */
export function shuffleQueue(queue: Queue, getRandom: () => number): Queue {
  const otherEntries = [...getPlayOrder(queue)];
  const currentEntries = otherEntries.splice(queue.currentIndex, 1);
  const shuffledEntries = currentEntries.concat(shuffleItems(otherEntries, getRandom));
  return { ...queue, shuffledEntries, currentIndex: 0 };
}

export function unshuffleQueue(queue: Queue): Queue {
  return selectEntry({ ...queue, shuffledEntries: null }, getCurrentEntry(queue)?.id);
}

/** Moves an entry within the play order. The current entry stays current. */
export function moveEntry(queue: Queue, fromIndex: number, toIndex: number): Queue {
  const order = moveItem(getPlayOrder(queue), fromIndex, toIndex);
  const changes = isShuffled(queue) ? { shuffledEntries: order } : { entries: order };
  return selectEntry({ ...queue, ...changes }, getCurrentEntry(queue)?.id);
}

/**
 * When the current entry is removed, the next remaining one becomes current. Without a next one,
 * the last entry does, or the first with `isCyclic`.
 */
export function removeEntries(
  queue: Queue,
  isRemoved: (entry: QueueEntry) => boolean,
  isCyclic = false,
): Queue {
  if (!queue.entries.some(isRemoved)) return queue;
  const isRetained = (entry: QueueEntry): boolean => !isRemoved(entry);
  const entries = queue.entries.filter(isRetained);
  const precedingCount = getPlayOrder(queue).slice(0, queue.currentIndex).filter(isRetained).length;
  const fallbackIndex = isCyclic ? 0 : Math.max(entries.length - 1, 0);
  return {
    entries,
    shuffledEntries: queue.shuffledEntries?.filter(isRetained) ?? null,
    currentIndex: precedingCount < entries.length ? precedingCount : fallbackIndex,
    nextEntryId: queue.nextEntryId,
  };
}

/** Returns true when a removal took the current entry of `previous` and every entry after it. */
export function isTailRemoved(previous: Queue, queue: Queue): boolean {
  if (queue.entries.length >= previous.entries.length) return false;
  const currentId = getCurrentEntry(queue)?.id;
  const precedingEntries = getPlayOrder(previous).slice(0, previous.currentIndex);
  return precedingEntries.some(({ id }) => id === currentId);
}

export type Direction = 1 | -1;

/**
 * Returns the index of the nearest playable entry in `direction`, or null. With `isCyclic` the
 * search wraps around and ends at the current entry itself.
 */
export function findAdjacentIndex(
  queue: Queue,
  direction: Direction,
  isCyclic: boolean,
  isPlayable: (entry: QueueEntry) => boolean,
): number | null {
  const order = getPlayOrder(queue);
  for (let distance = 1; distance <= order.length; distance++) {
    const linearIndex = queue.currentIndex + direction * distance;
    const index = isCyclic ? (linearIndex + order.length) % order.length : linearIndex;
    const entry = order[index];
    if (entry && isPlayable(entry)) return index;
  }
  return null;
}
