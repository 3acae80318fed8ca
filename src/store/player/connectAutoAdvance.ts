import type { PlaybackStore } from './playbackStore';
import type { QueueStore } from './queueStore';
import type { SleepTimerStore } from './sleepTimerStore';
import { getCurrentEntry, getPlayOrder } from '../../domain/player/queue';
import { i18n } from '../../i18n/i18n';
import type { StoreContext } from '../storeContext';

const MAX_CONSECUTIVE_FAILURES = 50;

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
  const { getCurrentTrack, findPlayableIndex } = queue.getState();
  const { skipToIndex, pause, stop } = playback.getState();
  /** The title of each queue entry that has failed since audio last played, by entry id. */
  const failedTitles = new Map<number, string>();

  function reportFailures(outcome: 'skipped' | 'failed'): void {
    const [title] = failedTitles.values();
    if (title === undefined) return;
    const message = i18n.t(`common.playback.${outcome}`, { count: failedTitles.size, title });
    failedTitles.clear();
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

  function findUntriedIndex(): number | null {
    const index = findPlayableIndex(
      playback.getState().direction,
      queue.getState().repeat === 'all',
    );
    const entry = index === null ? undefined : getPlayOrder(queue.getState().queue)[index];
    return entry && !failedTitles.has(entry.id) ? index : null;
  }

  function handleError(): void {
    const entry = getCurrentEntry(queue.getState().queue);
    const track = getCurrentTrack();
    // A track that fails while paused is loaded again, and skipped, when the user presses play.
    if (!entry || !track || playback.getState().status !== 'playing') return;
    failedTitles.set(entry.id, track.title);
    const nextIndex = findUntriedIndex();
    if (nextIndex !== null && failedTitles.size < MAX_CONSECUTIVE_FAILURES) {
      skipToIndex(nextIndex, playback.getState().direction);
    } else {
      stop();
      reportFailures('failed');
    }
  }

  audioEngine.onEnded(handleEnded);
  audioEngine.onError(handleError);
  audioEngine.onStatus((status) => {
    if (status === 'playing') reportFailures('skipped');
  });
}
