import { useCallback, useSyncExternalStore } from 'react';

import type { PositionSnapshot } from '../../domain/player/playback';
import { useIsVisible } from '../../hooks/useIsVisible';
import { useStores } from '../../hooks/useStores';

export interface TimedValue {
  value: number;
  /** The time until `value` changes; Infinity when it does not change by itself. */
  validForMs: number;
}

/**
 * Returns a value that depends on the playback position or the clock. The component renders at the
 * moment the value changes, and only while its screen is visible. `computeValue` must be stable.
 */
export function useTimedValue(
  computeValue: (position: PositionSnapshot, nowMs: number) => TimedValue,
): number {
  const { playback } = useStores();
  const isVisible = useIsVisible();

  const getCurrentValue = useCallback(
    () => computeValue(playback.getState().position, Date.now()),
    [computeValue, playback],
  );

  const subscribe = useCallback(
    (onChange: () => void) => {
      if (!isVisible) return () => undefined;
      let timeout: ReturnType<typeof setTimeout> | undefined;
      function refreshValue(): void {
        clearTimeout(timeout);
        const { validForMs } = getCurrentValue();
        if (Number.isFinite(validForMs)) timeout = setTimeout(refreshValue, validForMs);
        onChange();
      }
      refreshValue();
      const unsubscribe = playback.subscribe(refreshValue);
      return () => {
        unsubscribe();
        clearTimeout(timeout);
      };
    },
    [getCurrentValue, isVisible, playback],
  );

  return useSyncExternalStore(subscribe, () => getCurrentValue().value);
}
