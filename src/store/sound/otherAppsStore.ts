import { createStore, type StoreApi } from 'zustand/vanilla';

import type { EffectStore } from './effectStore';
import { clamp } from '../../domain/math';
import { AUTOMATIC_RAMP_MS } from '../../domain/sound/gain';
import { i18n } from '../../i18n/i18n';
import { type LifecycleStore, subscribeToResume } from '../lifecycleStore';
import { isEngineInUse, type PlaybackStore } from '../player/playbackStore';
import type { SettingsStore } from '../settingsStore';
import type { StoreContext } from '../storeContext';

interface OtherAppsState {
  /** 'on' does not guarantee that the effect reaches every app. */
  status: 'off' | 'on' | 'refused';
  setEnabled(isEnabled: boolean): Promise<void>;
}

export type OtherAppsStore = StoreApi<OtherAppsState>;

interface Dependencies {
  lifecycle: LifecycleStore;
  settings: SettingsStore;
  effects: EffectStore;
  playback: PlaybackStore;
}

/** Runs the global effect, which stays neutral while the in-app chain applies the same gain. */
export function createOtherAppsStore(
  { services: { globalEffect } }: StoreContext,
  { lifecycle, settings, effects, playback }: Dependencies,
): OtherAppsStore {
  let activationEndsAt = 0;

  const store: OtherAppsStore = createStore(() => ({
    status: 'off',
    async setEnabled(isEnabled) {
      if (!isEnabled) return stopEffect('off');
      settings.getState().updateSettings({ boostOtherApps: true });
      await startEffect();
    },
  }));

  async function startEffect(): Promise<void> {
    if (!settings.getState().boostOtherApps || !lifecycle.getState().isForeground) return;
    const notification = i18n.t('common.otherAppsNotification', { returnObjects: true });
    const result = await globalEffect.start(notification);
    if (result === 'refused') return stopEffect('refused');
    // The user may have switched it off while it was starting.
    if (!settings.getState().boostOtherApps) return globalEffect.stop();
    store.setState({ status: 'on' });
    selectBackend();
  }

  function stopEffect(status: 'off' | 'refused'): void {
    globalEffect.stop();
    store.setState({ status });
    settings.getState().updateSettings({ boostOtherApps: false });
  }

  function selectBackend(): void {
    if (store.getState().status !== 'on') return;
    if (isEngineInUse(playback.getState())) return globalEffect.setNeutral();
    activationEndsAt = Date.now() + AUTOMATIC_RAMP_MS;
    globalEffect.setParameters(effects.getState().parameters, AUTOMATIC_RAMP_MS);
  }

  effects.subscribe(({ parameters, rampMs }) => {
    if (store.getState().status !== 'on' || isEngineInUse(playback.getState())) return;
    const remainingRampMs = activationEndsAt - Date.now();
    globalEffect.setParameters(parameters, clamp(remainingRampMs, rampMs, AUTOMATIC_RAMP_MS));
  });
  // Listeners run synchronously, and the playback store sets its status before it starts the engine.
  playback.subscribe((state, previous) => {
    if (isEngineInUse(state) !== isEngineInUse(previous)) selectBackend();
  });
  settings.subscribe((state, previous) => {
    if (state.language !== previous.language) void startEffect();
  });
  globalEffect.onStop((reason) => stopEffect(reason === 'refused' ? 'refused' : 'off'));
  subscribeToResume(lifecycle, startEffect);
  void startEffect();
  return store;
}
