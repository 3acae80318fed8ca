import { useEffect, useEffectEvent } from 'react';

import { useLifecycleStore } from './useStores';

/** While `isEnabled`, Android's Back button calls `onBack` instead of navigating. */
export function useBackInterceptor(isEnabled: boolean, onBack: () => void): void {
  const interceptBack = useLifecycleStore((state) => state.interceptBack);
  const handleBack = useEffectEvent(onBack);

  useEffect(() => {
    if (isEnabled) return interceptBack(() => handleBack());
  }, [interceptBack, isEnabled]);
}
