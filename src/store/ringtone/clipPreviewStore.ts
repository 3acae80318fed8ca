import { createStore, type StoreApi } from 'zustand/vanilla';

import { type PositionSnapshot, updateSnapshot } from '../../domain/player/playback';
import {
  type ClipOptions,
  getFadeInMs,
  getLengthMs,
  type RingtoneClip,
} from '../../domain/ringtone/clip';
import type { Track } from '../../domain/track';
import { i18n } from '../../i18n/i18n';
import type { AudioSource, EngineStatus } from '../../services/audioEngine';
import type { LifecycleStore } from '../lifecycleStore';
import type { PlaybackStore } from '../player/playbackStore';
import type { SleepTimerStore } from '../player/sleepTimerStore';
import { createAudioSource } from '../player/trackLoader';
import type { StoreContext } from '../storeContext';

interface ClipPreviewState {
  /** The URI of the track or the clip that is being previewed. */
  sourceUri: string | null;
  /** The position in that source. Its `durationMs` is the position at which the preview ends. */
  position: PositionSnapshot;
  previewRange(track: Track, options: ClipOptions): void;
  previewClip(clip: RingtoneClip): void;
  stopPreview(): void;
}

export type ClipPreviewStore = StoreApi<ClipPreviewState>;

interface Dependencies {
  lifecycle: LifecycleStore;
  playback: PlaybackStore;
  sleepTimer: SleepTimerStore;
}

/**
 * Plays a clip through the player's engine while playback is suspended. Create it after
 * `connectAutoAdvance`, which must still see the suspension when a previewed source ends.
 */
export function createClipPreviewStore(
  { services: { audioEngine }, showToast }: StoreContext,
  { lifecycle, playback, sleepTimer }: Dependencies,
): ClipPreviewStore {
  let fadeEndMs = 0;
  let endTimeout: ReturnType<typeof setTimeout> | undefined;

  const store: ClipPreviewStore = createStore(() => ({
    sourceUri: null,
    position: { positionMs: 0, durationMs: 0, timestampMs: 0, isAdvancing: false },
    previewRange: (track, options) => startPreview(createAudioSource(track), options),
    previewClip(clip) {
      const durationMs = getLengthMs(clip);
      const artist = i18n.t('ringtone.defaultName');
      const source = { uri: clip.outputUri, title: clip.name, artist, durationMs };
      // The file already contains the fade.
      startPreview(source, { startMs: 0, endMs: durationMs, fadeIn: false });
    },
    stopPreview,
  }));

  function isPreviewing(): boolean {
    return store.getState().sourceUri !== null;
  }

  function startPreview(source: AudioSource, options: ClipOptions): void {
    const { startMs: positionMs, endMs: durationMs } = options;
    clearTimeout(endTimeout);
    fadeEndMs = positionMs + getFadeInMs(options);
    playback.getState().suspendPlayback();
    store.setState({
      sourceUri: source.uri,
      position: { positionMs, durationMs, timestampMs: Date.now(), isAdvancing: false },
    });
    audioEngine.setFade(options.fadeIn ? 0 : 1, 0);
    audioEngine.load(source, positionMs);
    audioEngine.play();
  }

  function stopPreview(): void {
    if (isPreviewing()) playback.getState().restorePlayback();
  }

  function updatePosition(changes: Partial<PositionSnapshot>): void {
    const position = updateSnapshot(store.getState().position, changes, Date.now());
    store.setState({ position });
    clearTimeout(endTimeout);
    if (!position.isAdvancing) return;
    // Position events are too far apart to end a preview within a trim step.
    endTimeout = setTimeout(stopPreview, position.durationMs - position.positionMs);
  }

  function handleStatus(status: EngineStatus): void {
    if (!isPreviewing()) return;
    if (status === 'paused') return stopPreview();
    updatePosition({ isAdvancing: status === 'playing' });
    if (status !== 'playing') return;
    // The ramp starts with the audio, not with the load.
    audioEngine.setFade(1, Math.max(fadeEndMs - store.getState().position.positionMs, 0));
  }

  function handleError(): void {
    if (!isPreviewing()) return;
    stopPreview();
    showToast({ type: 'error', message: i18n.t('ringtone.previewFailed') });
  }

  // Every preview ends here, after the engine has been paused: a transport action also restores.
  playback.subscribe(({ isSuspended }) => {
    if (isSuspended || !isPreviewing()) return;
    clearTimeout(endTimeout);
    store.setState({ sourceUri: null });
    sleepTimer.getState().restoreFade();
  });
  lifecycle.subscribe(({ isForeground }) => {
    if (!isForeground) stopPreview();
  });
  audioEngine.onPosition(({ positionMs }) => {
    if (isPreviewing()) updatePosition({ positionMs });
  });
  audioEngine.onStatus(handleStatus);
  audioEngine.onEnded(stopPreview);
  audioEngine.onError(handleError);
  return store;
}
