import { useCallback } from 'react';

import { formatDuration, UNKNOWN_DURATION_TEXT } from '../../../domain/duration';
import type { PositionSnapshot } from '../../../domain/player/playback';
import {
  getRemainingMs,
  hasKnownDeadline,
  type RunningSleepTimer,
} from '../../../domain/player/sleepTimer';
import { usePlaybackStore } from '../../../hooks/useStores';
import { useTimedValue } from '../useTimedValue';

/** Returns the formatted time until `timer` fires, rounded up to a whole second. */
export function useCountdownText(timer: RunningSleepTimer): string {
  const computeCountdownMs = useCallback(
    (position: PositionSnapshot, nowMs: number) => {
      const remainingMs = getRemainingMs(timer, position, nowMs);
      const value = Math.ceil(remainingMs / 1000) * 1000;
      const isCounting = timer.mode === 'minutes' || position.isAdvancing;
      return { value, validForMs: isCounting ? remainingMs - (value - 1000) : Infinity };
    },
    [timer],
  );
  const countdownMs = useTimedValue(computeCountdownMs);
  const isKnown = usePlaybackStore((state) => hasKnownDeadline(timer, state.position));
  return isKnown ? formatDuration(countdownMs) : UNKNOWN_DURATION_TEXT;
}
