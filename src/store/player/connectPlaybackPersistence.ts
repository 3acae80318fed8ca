import type { LifecycleStore } from '../lifecycleStore';
import type { PlaybackStore } from './playbackStore';
import type { QueueStore } from './queueStore';
import { getPositionMs } from '../../domain/player/playback';
import { getCurrentEntry } from '../../domain/player/queue';
import type { StoreContext } from '../storeContext';

const CHECKPOINT_INTERVAL_MS = 15_000;

interface Dependencies {
  lifecycle: LifecycleStore;
  queue: QueueStore;
  playback: PlaybackStore;
}

/** Stores the queue when it is edited, and the position at intervals, on pause and on exit. */
export function connectPlaybackPersistence(
  { repo, runWrite }: StoreContext,
  { lifecycle, queue, playback }: Dependencies,
): void {
  let savedAt = 0;

  function saveCheckpoint(): void {
    savedAt = Date.now();
    const checkpoint = {
      currentEntryId: getCurrentEntry(queue.getState().queue)?.id ?? null,
      positionMs: Math.round(getPositionMs(playback.getState().position, savedAt)),
      repeat: queue.getState().repeat,
    };
    runWrite(() => repo.playback.saveCheckpoint(checkpoint));
  }

  queue.subscribe((state, previous) => {
    const isEdited =
      state.queue.entries !== previous.queue.entries ||
      state.queue.shuffledEntries !== previous.queue.shuffledEntries;
    if (isEdited) runWrite(() => repo.playback.saveQueue(state.queue));
    if (isEdited || state.repeat !== previous.repeat) saveCheckpoint();
  });
  playback.subscribe((state, previous) => {
    if (state.position === previous.position) return;
    // The absolute value covers a system clock that is set back.
    const isDue = Math.abs(Date.now() - savedAt) >= CHECKPOINT_INTERVAL_MS;
    if (isDue || state.status !== 'playing') saveCheckpoint();
  });
  lifecycle.subscribe(({ isForeground }) => {
    if (!isForeground) saveCheckpoint();
  });
}
