import { useCallback, useEffect } from 'react';
import { type SharedValue, useFrameCallback, useSharedValue } from 'react-native-reanimated';

import { useIsVisible } from './useIsVisible';
import { usePlaybackStore, useStores } from './useStores';
import { getPositionMs } from '../domain/player/playback';

/** A smaller step moves no progress indicator by a visible distance. */
const MIN_STEP_MS = 50;

/** Returns the position in milliseconds, extrapolated on the UI thread while the screen is visible. */
export function usePlaybackPosition(): SharedValue<number> {
  const { playback } = useStores();
  const isVisible = useIsVisible();
  const isAdvancing = usePlaybackStore((state) => state.position.isAdvancing);
  const snapshot = useSharedValue(playback.getState().position);
  const positionMs = useSharedValue(playback.getState().position.positionMs);

  // A new callback would be registered with the UI thread again on every render.
  const advancePosition = useCallback(() => {
    'worklet';
    const currentMs = getPositionMs(snapshot.get(), Date.now());
    if (Math.abs(currentMs - positionMs.get()) >= MIN_STEP_MS) positionMs.set(currentMs);
  }, [positionMs, snapshot]);
  const { setActive } = useFrameCallback(advancePosition, false);

  useEffect(() => setActive(isVisible && isAdvancing), [isAdvancing, isVisible, setActive]);

  useEffect(() => {
    if (!isVisible) return;
    function copySnapshot(): void {
      const { position } = playback.getState();
      snapshot.set(position);
      positionMs.set(getPositionMs(position, Date.now()));
    }
    copySnapshot();
    return playback.subscribe(copySnapshot);
  }, [isVisible, playback, positionMs, snapshot]);

  return positionMs;
}
