import { useRef } from 'react';

import { UNITY_PERCENT } from '../../domain/gain';
import type { OutputRoute } from '../../domain/output';
import { useStores } from '../../hooks/useStores';

interface BoostDrag {
  moveDrag(percent: number): void;
  endDrag(): void;
}

/**
 * Applies a drag to the active level, or to the stored level of `route`. Once the drag has opened
 * the confirm sheet, the rest of it is ignored.
 */
export function useBoostDrag(currentPercent: number, route?: OutputRoute): BoostDrag {
  const { boost } = useStores();
  const isInterruptedRef = useRef(false);

  function moveDrag(percent: number): void {
    if (isInterruptedRef.current) return;
    const { requestBoost } = boost.getState();
    // A fast drag skips values; it must still reach 100% if the sheet stops it there.
    if (currentPercent < UNITY_PERCENT && percent > UNITY_PERCENT) {
      requestBoost(UNITY_PERCENT, route);
    }
    requestBoost(percent, route);
    isInterruptedRef.current = boost.getState().pendingRequest !== null;
  }

  function endDrag(): void {
    isInterruptedRef.current = false;
  }

  return { moveDrag, endDrag };
}
