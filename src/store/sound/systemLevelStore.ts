import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import { type LifecycleStore, subscribeToResume } from '../lifecycleStore';
import type { ProfileStore } from './profileStore';
import { snapToRange } from '../../domain/math';
import {
  getLimitIndex,
  type SystemLevels,
  type SystemStream,
} from '../../domain/sound/systemLevels';
import { i18n } from '../../i18n/i18n';
import type { StoreContext } from '../storeContext';

interface SystemLevelState {
  levels: SystemLevels;
  setLevel(stream: SystemStream, index: number): void;
}

export type SystemLevelStore = StoreApi<SystemLevelState>;

export function createSystemLevelStore(
  { services: { systemAudio }, showToast }: StoreContext,
  { lifecycle, profiles }: { lifecycle: LifecycleStore; profiles: ProfileStore },
): SystemLevelStore {
  const store: SystemLevelStore = createStore((_set, get) => ({
    levels: systemAudio.getLevels(),
    setLevel(stream, index) {
      const { minIndex: min, maxIndex: max } = get().levels[stream];
      const result = systemAudio.setLevel(stream, snapToRange(index, { min, max, step: 1 }));
      if (result === 'refused')
        showToast({ type: 'error', message: i18n.t('common.doNotDisturb') });
      // Android may adjust the value or move a linked stream.
      readLevels();
    },
  }));

  function readLevels(): void {
    store.setState({ levels: systemAudio.getLevels() });
  }

  function applyHearingLimit(): void {
    const limit = profiles.getState().getActiveLimit();
    if (limit.reason !== 'hearingProtection') return;
    const { levels, setLevel } = store.getState();
    const limitIndex = getLimitIndex(levels.media, limit.percent);
    if (levels.media.index > limitIndex) setLevel('media', limitIndex);
  }

  systemAudio.onLevels((levels) => store.setState({ levels }));
  subscribeToResume(lifecycle, readLevels);
  profiles.subscribe((state, previous) => {
    const isSameRoute = state.activeProfile.route === previous.activeProfile.route;
    if (isSameRoute && shallow(state.device, previous.device)) return;
    // Android keeps a separate media level for each output device.
    readLevels();
    applyHearingLimit();
  });
  return store;
}
