import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ProfileStore } from './profileStore';
import { snapToRange } from '../../domain/math';
import {
  BOOST_RANGE,
  getBoostLimit,
  getEffectivePercent,
  requiresConfirmation,
} from '../../domain/sound/gain';
import type { OutputRoute } from '../../domain/sound/output';
import type { SettingsStore } from '../settingsStore';

interface BoostRequest {
  percent: number;
  route?: OutputRoute;
  /** The level that stays in effect until the request is confirmed. */
  currentPercent: number;
}

interface BoostState {
  /** True once the user has confirmed a level above 100% in this app run. */
  isConfirmed: boolean;
  pendingRequest: BoostRequest | null;
  /** The last level requested for the active profile, before any limit. */
  requestedPercent: number | null;
  /** Sets the active level, or the stored level of `route`, clamped to the applicable limit. */
  requestBoost(percent: number, route?: OutputRoute): void;
  confirmBoost(): void;
  cancelBoost(): void;
}

export type BoostStore = StoreApi<BoostState>;

export function createBoostStore({
  settings,
  profiles,
}: {
  settings: SettingsStore;
  profiles: ProfileStore;
}): BoostStore {
  const store: BoostStore = createStore((set, get) => ({
    isConfirmed: false,
    pendingRequest: null,
    requestedPercent: null,
    requestBoost(percent, route) {
      const state = profiles.getState();
      const profile = route ? state.profiles[route] : state.activeProfile;
      const limit = route ? getBoostLimit(settings.getState(), route) : state.getActiveLimit();
      const boostPercent = getEffectivePercent(snapToRange(percent, BOOST_RANGE), limit);

      if (!get().isConfirmed && requiresConfirmation(profile.boostPercent, boostPercent)) {
        set({ pendingRequest: { percent, route, currentPercent: profile.boostPercent } });
        return;
      }
      if (route) state.updateProfile(route, { boostPercent });
      else state.updateActiveProfile({ boostPercent });
      set({ pendingRequest: null, requestedPercent: route ? null : percent });
    },
    confirmBoost() {
      const { pendingRequest, requestBoost } = get();
      if (!pendingRequest) return;
      set({ isConfirmed: true });
      requestBoost(pendingRequest.percent, pendingRequest.route);
    },
    cancelBoost: () => set({ pendingRequest: null }),
  }));

  // A request made for one output must not apply to the next one.
  profiles.subscribe((state, previous) => {
    if (state.loadCount === previous.loadCount) return;
    store.setState({ pendingRequest: null, requestedPercent: null });
  });
  return store;
}
