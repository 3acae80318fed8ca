import { useCallback } from 'react';

import { formatDuration } from '../../../domain/duration';
import type { PositionSnapshot } from '../../../domain/player/playback';
import { getRemainingMs, type RunningSleepTimer } from '../../../domain/player/sleepTimer';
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
  return formatDuration(useTimedValue(computeCountdownMs));
}
