import { useReducedMotion } from 'react-native-reanimated';

import { useIsVisible } from './useIsVisible';
import { usePlaybackStore } from './useStores';

/** Returns true while decoration that follows the music may run: playing, visible and allowed. */
export function useIsAnimating(): boolean {
  const isPlaying = usePlaybackStore((state) => state.status === 'playing');
  const isVisible = useIsVisible();
  const isMotionReduced = useReducedMotion();
  return isPlaying && isVisible && !isMotionReduced;
}
