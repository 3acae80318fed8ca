import { useShallow } from 'zustand/react/shallow';

import {
  type BoostLimit,
  getBoostLimit,
  getEffectivePercent,
  isBoostLimited,
} from '../../domain/sound/gain';
import { useBoostStore, useProfileStore, useSettingsStore } from '../../hooks/useStores';

interface ActiveBoost {
  /** The effective level. */
  percent: number;
  limit: BoostLimit;
  isLimited: boolean;
}

export function useActiveBoost(): ActiveBoost {
  const route = useProfileStore((state) => state.activeProfile.route);
  const boostPercent = useProfileStore((state) => state.activeProfile.boostPercent);
  const deviceType = useProfileStore((state) => state.device.type);
  const limit = useSettingsStore(useShallow((state) => getBoostLimit(state, route, deviceType)));
  const isLimited = useBoostStore((state) =>
    isBoostLimited(boostPercent, state.requestedPercent, limit),
  );
  return { percent: getEffectivePercent(boostPercent, limit), limit, isLimited };
}
