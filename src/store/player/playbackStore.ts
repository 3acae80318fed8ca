import { createStore, type StoreApi } from 'zustand/vanilla';

import type { QueueOptions, QueueStore } from './queueStore';
import type { StoreContext } from '../storeContext';
import { createTrackLoader } from './trackLoader';
import {
  clampPositionMs,
  getPositionMs,
  type PlaybackStatus,
  type PositionSnapshot,
  RESTART_THRESHOLD_MS,
  updateSnapshot,
  verifyDurationMs,
} from '../../domain/player/playback';
import { type Direction, getCurrentEntry, isTailRemoved } from '../../domain/player/queue';
import type { TrackId } from '../../domain/track';
import type { ArtworkStore } from '../library/artworkStore';

export interface PlaybackState {
  /** Stays 'playing' during a call or an alarm, after which the engine resumes by itself. */
  status: PlaybackStatus;
  /** Changes twice a second, so components read it through the position hooks. */
  position: PositionSnapshot;
  /** The direction of the last track change. An unplayable track is skipped in this direction. */
  direction: Direction;
  /** True while another store uses the engine. */
  isSuspended: boolean;
  playTracks(trackIds: readonly TrackId[], options?: QueueOptions): void;
  play(): void;
  /** Resolves when the engine has paused. */
  pause(): Promise<void>;
  stop(): void;
  seek(positionMs: number): void;
  /** Loads the queue entry at `index` from its start and keeps the play or pause state. */
  skipToIndex(index: number, direction?: Direction): void;
  skipToNext(): void;
  skipToPrevious(): void;
  /** Pauses and releases the engine. The queue and the position are retained. */
  suspendPlayback(): void;
  /** Ends a suspension, paused at the retained position. Every transport action does this first. */
  restorePlayback(): void;
}

export type PlaybackStore = StoreApi<PlaybackState>;

export function isEngineInUse({ status, isSuspended }: PlaybackState): boolean {
  return status === 'playing' || isSuspended;
}

export function createPlaybackStore(
  { services: { audioEngine }, repo }: StoreContext,
  { queue, artwork }: { queue: QueueStore; artwork: ArtworkStore },
): PlaybackStore {
  const { getCurrentTrack, findPlayableIndex, replaceQueue, selectIndex } = queue.getState();
  const loader = createTrackLoader(audioEngine, artwork);

  const store: PlaybackStore = createStore((set, get) => ({
    status: getCurrentTrack() ? 'paused' : 'stopped',
    position: loadStoredPosition(),
    direction: 1,
    isSuspended: false,
    playTracks(trackIds, options) {
      if (trackIds.length === 0) return;
      replaceQueue(trackIds, options);
      get().play();
    },
    play() {
      get().restorePlayback();
      if (!getCurrentTrack()) return;
      set({ status: 'playing' });
      if (!loader.isLoaded()) loadCurrentTrack(get().position.positionMs);
      audioEngine.play();
    },
    pause() {
      get().restorePlayback();
      const pausePromise = audioEngine.pause();
      if (get().status === 'playing') updatePlayback({ isAdvancing: false }, 'paused');
      return pausePromise;
    },
    stop() {
      loader.invalidateSource();
      audioEngine.stop();
      updatePlayback({ isAdvancing: false }, 'stopped');
      if (get().isSuspended) set({ isSuspended: false });
    },
    seek(requestedMs) {
      get().restorePlayback();
      const positionMs = clampPositionMs(requestedMs, get().position.durationMs);
      updatePlayback({ positionMs });
      if (loader.isLoaded()) audioEngine.seek(positionMs);
    },
    skipToIndex(index, direction = 1) {
      set({ direction });
      if (index === queue.getState().queue.currentIndex) loadCurrentTrack(0);
      else selectIndex(index);
    },
    skipToNext() {
      const index = findPlayableIndex(1, true);
      if (index !== null) get().skipToIndex(index);
    },
    skipToPrevious() {
      const index = findPlayableIndex(-1, queue.getState().repeat === 'all');
      const isPastStart = getPositionMs(get().position, Date.now()) > RESTART_THRESHOLD_MS;
      if (index === null || isPastStart) get().seek(0);
      else get().skipToIndex(index, -1);
    },
    suspendPlayback() {
      if (get().isSuspended) return;
      set({ isSuspended: true });
      loader.invalidateSource();
      void audioEngine.pause();
      if (get().status === 'playing') updatePlayback({ isAdvancing: false }, 'paused');
    },
    restorePlayback() {
      if (!get().isSuspended) return;
      void audioEngine.pause();
      set({ isSuspended: false });
      loadCurrentTrack(get().position.positionMs);
    },
  }));

  function loadStoredPosition(): PositionSnapshot {
    const { currentEntryId, positionMs } = repo.playback.loadCheckpoint();
    const isSameEntry = currentEntryId === getCurrentEntry(queue.getState().queue)?.id;
    return createSnapshot(isSameEntry ? positionMs : 0);
  }

  function createSnapshot(positionMs: number): PositionSnapshot {
    const durationMs = verifyDurationMs(getCurrentTrack()?.durationMs ?? 0, positionMs);
    return { positionMs, durationMs, timestampMs: Date.now(), isAdvancing: false };
  }

  function updatePlayback(changes: Partial<PositionSnapshot>, status?: PlaybackStatus): void {
    store.setState((state) => ({
      status: status ?? state.status,
      position: updateSnapshot(state.position, changes, Date.now()),
    }));
  }

  function loadCurrentTrack(positionMs: number): void {
    store.getState().restorePlayback();
    const track = getCurrentTrack();
    updatePlayback(createSnapshot(positionMs));
    if (track) loader.loadTrack(track, positionMs);
    else store.getState().stop();
  }

  queue.subscribe((state, previous) => {
    if (getCurrentEntry(state.queue)?.id === getCurrentEntry(previous.queue)?.id) return;
    if (state.queue.entries !== previous.queue.entries) store.setState({ direction: 1 });
    const hasQueueEnded = state.repeat !== 'all' && isTailRemoved(previous.queue, state.queue);
    if (hasQueueEnded) void store.getState().pause();
    loadCurrentTrack(0);
  });
  audioEngine.onPosition(({ positionMs, durationMs }) => {
    if (!loader.isLoaded()) return;
    // The player's duration replaces the media store's, which can be missing or wrong.
    const reportedDurationMs = durationMs || store.getState().position.durationMs;
    updatePlayback({ positionMs, durationMs: verifyDurationMs(reportedDurationMs, positionMs) });
  });
  audioEngine.onStatus((engineStatus) => {
    if (!loader.isLoaded()) return;
    const status = engineStatus === 'paused' ? 'paused' : 'playing';
    updatePlayback({ isAdvancing: engineStatus === 'playing' }, status);
  });
  audioEngine.onError(loader.invalidateSource);
  return store;
}
