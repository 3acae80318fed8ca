import { createStore, type StoreApi } from 'zustand/vanilla';

import { type CopyIds, redirectToCopies } from '../../domain/library/copiedFiles';
import { NEXT_REPEAT_MODE, type RepeatMode } from '../../domain/player/playback';
import {
  appendTracks,
  type Direction,
  findAdjacentIndex,
  getCurrentEntry,
  insertAfterCurrent,
  isShuffled,
  moveEntry,
  type Queue,
  type QueueEntry,
  removeEntries,
  replaceTracks,
  shuffleQueue,
  unshuffleQueue,
} from '../../domain/player/queue';
import type { Track, TrackId } from '../../domain/track';
import type { LibraryStore } from '../library/libraryStore';
import type { StoreContext } from '../storeContext';

export interface QueueOptions {
  /** Defaults to the first track, or to a random one when shuffled. */
  startIndex?: number;
  /** Defaults to the current shuffle mode. */
  shuffle?: boolean;
}

interface QueueState {
  queue: Queue;
  repeat: RepeatMode;
  getCurrentTrack(): Track | undefined;
  /** Returns the index of the nearest entry whose storage volume is mounted. */
  findPlayableIndex(
    direction: Direction,
    isCyclic: boolean,
    excludedEntryIds?: readonly number[],
  ): number | null;
  replaceQueue(trackIds: readonly TrackId[], options?: QueueOptions): void;
  selectIndex(index: number): void;
  playNext(trackIds: readonly TrackId[]): void;
  addToQueue(trackIds: readonly TrackId[]): void;
  moveEntry(fromIndex: number, toIndex: number): void;
  removeEntry(entryId: number): void;
  toggleShuffle(): void;
  cycleRepeatMode(): void;
}

export type QueueStore = StoreApi<QueueState>;

export function createQueueStore(
  { repo }: StoreContext,
  { library }: { library: LibraryStore },
): QueueStore {
  const getTrack = (trackId: TrackId): Track | undefined => library.getState().getTrack(trackId);
  const isTrackDeleted = ({ trackId }: QueueEntry): boolean => !getTrack(trackId);

  const store: QueueStore = createStore((set, get) => ({
    queue: removeEntries(repo.playback.loadQueue(), isTrackDeleted),
    repeat: repo.playback.loadCheckpoint().repeat,
    getCurrentTrack() {
      const entry = getCurrentEntry(get().queue);
      return entry && getTrack(entry.trackId);
    },
    findPlayableIndex: (direction, isCyclic, excludedEntryIds = []) =>
      findAdjacentIndex(
        get().queue,
        direction,
        isCyclic,
        ({ id, trackId }) =>
          Boolean(getTrack(trackId)?.isAvailable) && !excludedEntryIds.includes(id),
      ),
    replaceQueue(trackIds, { startIndex, shuffle = isShuffled(get().queue) } = {}) {
      const defaultIndex = shuffle ? Math.floor(Math.random() * trackIds.length) : 0;
      const queue = replaceTracks(get().queue, trackIds, startIndex ?? defaultIndex);
      set({ queue: shuffle ? shuffleQueue(queue, Math.random) : queue });
    },
    selectIndex: (currentIndex) => set({ queue: { ...get().queue, currentIndex } }),
    playNext: (trackIds) => set({ queue: insertAfterCurrent(get().queue, trackIds) }),
    addToQueue: (trackIds) => set({ queue: appendTracks(get().queue, trackIds) }),
    moveEntry: (fromIndex, toIndex) => set({ queue: moveEntry(get().queue, fromIndex, toIndex) }),
    removeEntry: (entryId) => removeMatchingEntries(({ id }) => id === entryId),
    toggleShuffle() {
      const { queue } = get();
      set({ queue: isShuffled(queue) ? unshuffleQueue(queue) : shuffleQueue(queue, Math.random) });
    },
    cycleRepeatMode: () => set({ repeat: NEXT_REPEAT_MODE[get().repeat] }),
  }));

  function removeMatchingEntries(isMatch: (entry: QueueEntry) => boolean): void {
    const { queue, repeat } = store.getState();
    store.setState({ queue: removeEntries(queue, isMatch, repeat === 'all') });
  }

  function redirectEntries(copyIds: CopyIds): void {
    const { queue } = store.getState();
    const entries = redirectToCopies(queue.entries, copyIds);
    const shuffledEntries =
      queue.shuffledEntries && redirectToCopies(queue.shuffledEntries, copyIds);
    store.setState({ queue: { ...queue, entries, shuffledEntries } });
  }

  library.subscribe((state, previous) => {
    if (state.copyIds !== previous.copyIds) redirectEntries(state.copyIds);
    if (state.deletedTrackIds !== previous.deletedTrackIds) removeMatchingEntries(isTrackDeleted);
  });
  return store;
}
