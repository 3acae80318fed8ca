import { useEffect, useState } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';

import {
  advanceDeckMotion,
  type DeckMotion,
  type DeckTransport,
  RUN_DOWN_MS,
  settleDeckMotion,
  STOPPED_MOTION,
} from './deckMotion';
import type { DeckStyle } from '../../domain/settings';
import { useFrameLoop } from '../../hooks/useFrameLoop';
import { useIsAnimating } from '../../hooks/useIsAnimating';
import { useIsVisible } from '../../hooks/useIsVisible';
import { useSpectrum } from '../../hooks/useSpectrum';
import { useStores } from '../../hooks/useStores';
import type { PlaybackState } from '../../store/player/playbackStore';

const SPECTRUM_DECK_STYLES: readonly DeckStyle[] = ['ring', 'wood'];
/** Android rasterizes an SVG on the CPU whenever a path changes, so the ring runs at 30 fps. */
const RING_FRAME_INTERVAL_MS = 30;

function getTransport({ status, position }: PlaybackState): DeckTransport {
  const { positionMs, durationMs } = position;
  const progress = durationMs > 0 ? Math.min(positionMs / durationMs, 1) : 0;
  return { isPlaying: status === 'playing', progress };
}

/** Returns true while `isAnimating`, and during the run-down after it if that is visible. */
function useIsMoving(isAnimating: boolean, isVisible: boolean): boolean {
  const [isMoving, setIsMoving] = useState(isAnimating);
  if (isAnimating && !isMoving) setIsMoving(true);
  if (!isVisible && isMoving) setIsMoving(false);

  const isRunningDown = isMoving && !isAnimating;
  useEffect(() => {
    if (!isRunningDown) return;
    const timeout = setTimeout(() => setIsMoving(false), RUN_DOWN_MS);
    return () => clearTimeout(timeout);
  }, [isRunningDown]);

  return isMoving;
}

/** Follows playback on the UI thread, without renders. It does no frame work unless the deck moves. */
export function useDeckMotion(deckStyle: DeckStyle): SharedValue<DeckMotion> {
  const { playback } = useStores();
  const isVisible = useIsVisible();
  const isAnimating = useIsAnimating();
  const isMoving = useIsMoving(isAnimating, isVisible);
  const spectrum = useSpectrum(isAnimating && SPECTRUM_DECK_STYLES.includes(deckStyle));
  const initialTransport = getTransport(playback.getState());
  const transport = useSharedValue(initialTransport);
  const motion = useSharedValue(settleDeckMotion(STOPPED_MOTION, initialTransport));

  const minIntervalMs = deckStyle === 'ring' ? RING_FRAME_INTERVAL_MS : 0;
  useFrameLoop({ isActive: isMoving, minIntervalMs }, (elapsedMs) => {
    'worklet';
    motion.set(advanceDeckMotion(motion.get(), transport.get(), spectrum.get().bands, elapsedMs));
  });

  useEffect(() => {
    if (!isVisible) return;
    function copyTransport(): void {
      const currentTransport = getTransport(playback.getState());
      transport.set(currentTransport);
      if (!isMoving) motion.set(settleDeckMotion(motion.get(), currentTransport));
    }
    copyTransport();
    return playback.subscribe(copyTransport);
  }, [isMoving, isVisible, motion, playback, transport]);

  return motion;
}
