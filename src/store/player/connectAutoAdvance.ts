import type { PlaybackStore } from './playbackStore';
import type { QueueStore } from './queueStore';
import type { SleepTimerStore } from './sleepTimerStore';
import { type Direction, getCurrentEntry, getPlayOrder } from '../../domain/player/queue';
import { i18n } from '../../i18n/i18n';
import type { StoreContext } from '../storeContext';

const MAX_CONSECUTIVE_FAILURES = 50;

interface Failure {
  entryId: number;
  title: string;
  positionMs: number;
}

interface Dependencies {
  queue: QueueStore;
  playback: PlaybackStore;
  sleepTimer: SleepTimerStore;
}

/** Advances the queue when a track ends or cannot be played. */
export function connectAutoAdvance(
  { services: { audioEngine }, showToast }: StoreContext,
  { queue, playback, sleepTimer }: Dependencies,
): void {
  const { getCurrentTrack, findPlayableIndex, selectIndex } = queue.getState();
  const { skipToIndex, seek, pause, stop } = playback.getState();
  /** The queue entries that have failed since audio last played. */
  let failures: Failure[] = [];

  function reportFailures(outcome: 'skipped' | 'failed'): void {
    const title = failures[0]?.title;
    if (title === undefined) return;
    const message = i18n.t(`common.playback.${outcome}`, { count: failures.length, title });
    failures = [];
    showToast({ type: 'error', message });
  }

  function handleEnded(): void {
    if (playback.getState().isSuspended) return;
    sleepTimer.getState().handleTrackEnd();
    const { repeat } = queue.getState();
    const { currentIndex } = queue.getState().queue;
    const nextIndex = repeat === 'one' ? currentIndex : findPlayableIndex(1, repeat === 'all');
    if (nextIndex === null) void pause();
    skipToIndex(nextIndex ?? currentIndex);
  }

  /** Returns false when no entry in `direction` is left to try. */
  function skipToUntriedEntry(direction: Direction): boolean {
    if (failures.length >= MAX_CONSECUTIVE_FAILURES) return false;
    const failedEntryIds = failures.map(({ entryId }) => entryId);
    const index = findPlayableIndex(direction, queue.getState().repeat === 'all', failedEntryIds);
    if (index !== null) skipToIndex(index, direction);
    return index !== null;
  }

  /** Retains the user's position when the cause is temporary, such as a revoked permission. */
  function returnToFirstFailure(): void {
    const [failure] = failures;
    const index = getPlayOrder(queue.getState().queue).findIndex(
      ({ id }) => id === failure?.entryId,
    );
    if (!failure || index === -1) return;
    selectIndex(index);
    seek(failure.positionMs);
  }

  function handleError(): void {
    const entry = getCurrentEntry(queue.getState().queue);
    const track = getCurrentTrack();
    const { status, direction, position } = playback.getState();
    // A track that fails while paused is loaded again, and skipped, when the user presses play.
    if (!entry || !track || status !== 'playing') return;
    failures.push({ entryId: entry.id, title: track.title, positionMs: position.positionMs });
    const isSkippingBackward = direction === -1 && position.positionMs === 0;
    if ((isSkippingBackward && skipToUntriedEntry(-1)) || skipToUntriedEntry(1)) return;
    returnToFirstFailure();
    stop();
    reportFailures('failed');
  }

  audioEngine.onEnded(handleEnded);
  audioEngine.onError(handleError);
  audioEngine.onStatus((status) => {
    if (status === 'playing') reportFailures('skipped');
  });
}
