import { createStore, type StoreApi } from 'zustand/vanilla';

import { type LifecycleStore, subscribeToResume } from './lifecycleStore';
import type { StoreContext } from './storeContext';
import { resolveLanguage } from '../domain/language';
import { snapToRange } from '../domain/math';
import { HEARING_LIMIT_RANGE, SAFETY_CEILING_RANGE, type Settings } from '../domain/settings';
import { i18n } from '../i18n/i18n';

interface SettingsState extends Settings {
  updateSettings(changes: Partial<Settings>): void;
}

export type SettingsStore = StoreApi<SettingsState>;

export function createSettingsStore(
  { services, repo, runWrite }: StoreContext,
  { lifecycle }: { lifecycle: LifecycleStore },
): SettingsStore {
  const store: SettingsStore = createStore((set, get) => ({
    ...repo.settings.loadSettings(),
    updateSettings(changes) {
      const { safetyCeiling, hearingLimit } = { ...get(), ...changes };
      set({
        ...changes,
        safetyCeiling: snapToRange(safetyCeiling, SAFETY_CEILING_RANGE),
        hearingLimit: snapToRange(hearingLimit, HEARING_LIMIT_RANGE),
      });
      runWrite(() => repo.settings.saveSettings(get()));
    },
  }));

  function applyLanguage(): void {
    const language = resolveLanguage(store.getState().language, services.appHost.getLanguageTags());
    if (language !== i18n.language) void i18n.changeLanguage(language);
  }

  applyLanguage();
  subscribeToResume(lifecycle, applyLanguage);
  store.subscribe((state, previous) => {
    if (state.language !== previous.language) applyLanguage();
  });
  return store;
}
