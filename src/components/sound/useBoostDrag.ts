import { useRef } from 'react';

import { UNITY_PERCENT } from '../../domain/sound/gain';
import type { OutputRoute } from '../../domain/sound/output';
import { useProfileStore, useStores } from '../../hooks/useStores';

interface BoostDrag {
  moveDrag(percent: number): void;
  endDrag(): void;
}

/**
 * Applies a drag to the active level, or to the stored level of `route`. Once the drag has opened
 * the confirm sheet, the rest of it is ignored.
 */
export function useBoostDrag(route?: OutputRoute): BoostDrag {
  const { boost, profiles } = useStores();
  const renderedRoute = useProfileStore((state) => route ?? state.activeProfile.route);
  const isInterruptedRef = useRef(false);

  function moveDrag(percent: number): void {
    const state = profiles.getState();
    const profile = route ? state.profiles[route] : state.activeProfile;
    // A gesture event that was queued before a route change belongs to the previous output.
    if (isInterruptedRef.current || profile.route !== renderedRoute) return;

    const { requestBoost } = boost.getState();
    // A fast drag skips values; it must still reach 100% if the sheet stops it there.
    if (profile.boostPercent < UNITY_PERCENT && percent > UNITY_PERCENT) {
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
