import type { LifecycleStore } from '../lifecycleStore';
import type { PlaybackStore } from './playbackStore';
import type { QueueStore } from './queueStore';
import { getPositionMs } from '../../domain/player/playback';
import { getCurrentEntry, type Queue } from '../../domain/player/queue';
import type { StoreContext } from '../storeContext';

const CHECKPOINT_INTERVAL_MS = 15_000;

interface Dependencies {
  lifecycle: LifecycleStore;
  queue: QueueStore;
  playback: PlaybackStore;
}

function hasSameEntries(queue: Queue, other: Queue): boolean {
  return queue.entries === other.entries && queue.shuffledEntries === other.shuffledEntries;
}

/** Stores the queue when it is edited, and the position at intervals, on pause and on exit. */
export function connectPlaybackPersistence(
  { repo, runWrite }: StoreContext,
  { lifecycle, queue, playback }: Dependencies,
): void {
  let storedQueue = queue.getState().queue;
  let savedAt = 0;
  let hasSaveFailed = false;

  /** A checkpoint names an entry of the stored queue, so an unsaved queue is written first. */
  function writeState(): void {
    const { queue: currentQueue, repeat } = queue.getState();
    if (!hasSameEntries(currentQueue, storedQueue)) repo.playback.saveQueue(currentQueue);
    storedQueue = currentQueue;
    repo.playback.saveCheckpoint({
      currentEntryId: getCurrentEntry(currentQueue)?.id ?? null,
      positionMs: Math.round(getPositionMs(playback.getState().position, Date.now())),
      repeat,
    });
  }

  function saveState(cause: 'edit' | 'checkpoint'): void {
    savedAt = Date.now();
    // Full storage must not repeat its toast at every checkpoint.
    hasSaveFailed = !runWrite(writeState, { isSilent: hasSaveFailed && cause === 'checkpoint' });
  }

  queue.subscribe((state, previous) => {
    const isEdited = !hasSameEntries(state.queue, previous.queue);
    if (isEdited || state.repeat !== previous.repeat) saveState('edit');
  });
  playback.subscribe((state, previous) => {
    if (state.position === previous.position) return;
    // The absolute value covers a system clock that is set back.
    const isDue = Math.abs(Date.now() - savedAt) >= CHECKPOINT_INTERVAL_MS;
    if (isDue || state.status !== 'playing') saveState('checkpoint');
  });
  lifecycle.subscribe(({ isForeground }) => {
    if (!isForeground) saveState('checkpoint');
  });
}
