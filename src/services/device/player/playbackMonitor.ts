import TrackPlayer, { Event, State } from 'react-native-track-player';

import type { EnqueueCommand } from './commandQueue';
import type { AudioEngine, EngineStatus, PlaybackProgress } from '../../audioEngine';
import { createEmitter } from '../../emitter';

const STATE_EVENTS = [
  Event.PlaybackState,
  Event.PlaybackPlayWhenReadyChanged,
  Event.PlaybackQueueEnded,
  Event.PlaybackError,
] as const;

type TransportCommand = 'load' | 'play' | 'pause' | 'stop' | 'seek';

export interface PlaybackMonitor {
  events: Pick<AudioEngine, 'onPosition' | 'onStatus' | 'onEnded' | 'onError'>;
  /** Enqueues `command` and withholds all events until it has run. Never rejects. */
  runCommand(type: TransportCommand, command: () => Promise<void>): Promise<void>;
}

/**
 * Derives the engine's events from the player's state, and holds the wake lock during playback.
 * A native state event can arrive after a later command has finished, so it only triggers a read.
 */
export function createPlaybackMonitor(enqueueCommand: EnqueueCommand): PlaybackMonitor {
  const positionEvent = createEmitter<PlaybackProgress>();
  const statusEvent = createEmitter<EngineStatus>();
  const endedEvent = createEmitter();
  const errorEvent = createEmitter();
  let pendingCommandCount = 0;
  let reportedStatus: EngineStatus | null = 'paused';
  let hasReportedEnd = false;
  let hasReportedError = false;
  let hasCommandFailed = false;

  function reportStatus(status: EngineStatus): void {
    if (status === reportedStatus) return;
    reportedStatus = status;
    statusEvent.emit(status);
  }

  function reportEnd(): void {
    if (hasReportedEnd || pendingCommandCount > 0) return;
    hasReportedEnd = true;
    endedEvent.emit();
  }

  function reportError(): void {
    if (hasReportedError || pendingCommandCount > 0) return;
    hasReportedError = true;
    errorEvent.emit();
  }

  async function readState(): Promise<void> {
    const [{ state }, playWhenReady] = await Promise.all([
      TrackPlayer.getPlaybackState(),
      TrackPlayer.getPlayWhenReady(),
    ]);
    if (pendingCommandCount > 0) return;
    const isActive = playWhenReady && state !== State.Ended && state !== State.Error;
    if (!playWhenReady) reportStatus('paused');
    if (isActive) reportStatus(state === State.Playing ? 'playing' : 'waiting');
    if (state === State.Ended) reportEnd();
    if (state === State.Error) reportError();
    // A listener that loads the next source keeps the wake lock across the gap.
    if (pendingCommandCount > 0) return;
    await (isActive ? TrackPlayer.acquireWakeLock() : TrackPlayer.abandonWakeLock());
  }

  function resetReports(type: TransportCommand): void {
    if (type !== 'pause') hasReportedEnd = false;
    if (type === 'load') hasReportedError = false;
    if (type === 'load' && reportedStatus === 'playing') reportedStatus = null;
    // Android denies audio focus during a call, and the caller must learn that `play` had no effect.
    if (type === 'play' && reportedStatus === 'paused') reportedStatus = null;
  }

  for (const event of STATE_EVENTS) {
    TrackPlayer.addEventListener(event, () => void enqueueCommand(readState));
  }
  TrackPlayer.addEventListener(Event.PlaybackProgressUpdated, ({ position, duration }) => {
    if (pendingCommandCount > 0) return;
    positionEvent.emit({
      positionMs: Math.round(position * 1000),
      durationMs: Math.round(duration * 1000),
    });
  });

  return {
    events: {
      onPosition: positionEvent.subscribe,
      onStatus: statusEvent.subscribe,
      onEnded: endedEvent.subscribe,
      onError: errorEvent.subscribe,
    },
    async runCommand(type, command) {
      resetReports(type);
      pendingCommandCount += 1;
      const hasSucceeded = await enqueueCommand(command);
      pendingCommandCount -= 1;
      // A failure stands until the next load, because a later `play` has nothing to play.
      if (type === 'load' || !hasSucceeded) hasCommandFailed = !hasSucceeded;
      if (hasCommandFailed) reportError();
      void enqueueCommand(readState);
    },
  };
}
