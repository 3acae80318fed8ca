import { createStore, type StoreApi } from 'zustand/vanilla';

import type { PlaybackStore } from './playbackStore';
import { snapToRange } from '../../domain/math';
import {
  getFadeLevel,
  getRemainingMs,
  hasKnownDeadline,
  SLEEP_MINUTES_RANGE,
  type SleepTimer,
} from '../../domain/player/sleepTimer';
import { AUTOMATIC_RAMP_MS } from '../../domain/sound/gain';
import { POSITION_INTERVAL_MS } from '../../services/audioEngine';
import type { StoreContext } from '../storeContext';

interface SleepTimerState {
  timer: SleepTimer;
  startMinutesTimer(minutes: number): void;
  startEndOfTrackTimer(): void;
  cancelTimer(): void;
  /** Must run before the queue advances, so that the next track loads paused. */
  handleTrackEnd(): void;
  /** Applies the timer's fade level again, after another store has changed the engine's. */
  restoreFade(): void;
}

export type SleepTimerStore = StoreApi<SleepTimerState>;

export function createSleepTimerStore(
  { services: { audioEngine } }: StoreContext,
  { playback }: { playback: PlaybackStore },
): SleepTimerStore {
  let fadeLevel = 1;
  let expiryTimeout: ReturnType<typeof setTimeout> | undefined;

  const store: SleepTimerStore = createStore((_set, get) => ({
    timer: { state: 'idle' },
    startMinutesTimer(minutes) {
      const durationMs = snapToRange(minutes, SLEEP_MINUTES_RANGE) * 60_000;
      setTimer({ state: 'running', mode: 'minutes', endsAt: Date.now() + durationMs });
      // Position events drive the timer during playback. The timeout covers a paused player.
      expiryTimeout = setTimeout(fireTimer, durationMs);
    },
    startEndOfTrackTimer: () => setTimer({ state: 'running', mode: 'endOfTrack' }),
    cancelTimer: () => setTimer({ state: 'idle' }),
    restoreFade: () => audioEngine.setFade(fadeLevel, 0),
    handleTrackEnd() {
      const { timer } = get();
      if (timer.state === 'running' && timer.mode === 'endOfTrack') void fireTimer();
    },
  }));

  function setTimer(timer: SleepTimer): void {
    clearTimeout(expiryTimeout);
    store.setState({ timer });
    updateFade();
  }

  async function fireTimer(): Promise<void> {
    setTimer({ state: 'fired' });
    await playback.getState().pause();
    if (store.getState().timer.state === 'fired') setTimer({ state: 'idle' });
  }

  /** Ramps toward the level that is due at the next position event. */
  function updateFade(): void {
    const { timer } = store.getState();
    // The level is restored only after the pause.
    if (timer.state === 'fired') return;
    const { position } = playback.getState();
    const remainingMs = getRemainingMs(timer, position, Date.now()) - POSITION_INTERVAL_MS;
    const level = hasKnownDeadline(timer, position) ? getFadeLevel(remainingMs) : 1;
    if (level === fadeLevel) return;
    audioEngine.setFade(level, level > fadeLevel ? AUTOMATIC_RAMP_MS : POSITION_INTERVAL_MS);
    fadeLevel = level;
  }

  playback.subscribe((state, previous) => {
    const { timer } = store.getState();
    if (timer.state !== 'running') return;
    if (timer.mode === 'endOfTrack' && state.status === 'stopped') setTimer({ state: 'idle' });
    if (state.status !== 'playing') return;
    if (timer.mode === 'endOfTrack' || Date.now() < timer.endsAt) updateFade();
    else if (previous.status === 'playing') void fireTimer();
    // The deadline passed while paused and Android had suspended the timeout.
    else setTimer({ state: 'idle' });
  });
  return store;
}
