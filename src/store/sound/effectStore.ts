import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { EqualizerStore } from './equalizerStore';
import type { ProfileStore } from './profileStore';
import { clamp } from '../../domain/math';
import {
  computeEffectParameters,
  type EffectParameters,
  type EffectSettings,
} from '../../domain/sound/effectParameters';
import { FLAT_EQUALIZER } from '../../domain/sound/equalizer';
import {
  AUTOMATIC_RAMP_MS,
  getEffectivePercent,
  getMaxGain,
  MANUAL_RAMP_MS,
  UNITY_PERCENT,
} from '../../domain/sound/gain';
import { getEqualizerValues } from '../../domain/sound/profile';
import type { SpectrumFrame } from '../../domain/sound/spectrum';
import type { Unsubscribe } from '../../services/subscription';
import type { SettingsStore } from '../settingsStore';
import type { StoreContext } from '../storeContext';

interface EffectState {
  parameters: EffectParameters;
  /** The duration of a rise to `parameters`. */
  rampMs: number;
  observeSpectrum(listener: (frame: SpectrumFrame) => void): Unsubscribe;
}

export type EffectStore = StoreApi<EffectState>;

interface Dependencies {
  settings: SettingsStore;
  profiles: ProfileStore;
  equalizer: EqualizerStore;
}

/** Derives the effect parameters from the other stores. No other store sets the engine's effects. */
export function createEffectStore(
  { services: { audioEngine } }: StoreContext,
  { settings, profiles, equalizer }: Dependencies,
): EffectStore {
  let appliedSettings = getEffectSettings();
  let automaticRampEndsAt = 0;

  const store: EffectStore = createStore(() => ({
    parameters: computeEffectParameters(appliedSettings),
    rampMs: AUTOMATIC_RAMP_MS,
    observeSpectrum: (listener) => audioEngine.onSpectrum(listener),
  }));

  function getEffectSettings(): EffectSettings {
    const { activeProfile, getActiveLimit } = profiles.getState();
    const limit = getActiveLimit();
    const values = getEqualizerValues(activeProfile, equalizer.getState().presets);
    return {
      gain: getEffectivePercent(activeProfile.boostPercent, limit) / UNITY_PERCENT,
      equalizer: settings.getState().eqEnabled ? values : FLAT_EQUALIZER,
      maxGain: getMaxGain(limit),
    };
  }

  function hasChanged(): boolean {
    return !shallow(appliedSettings, getEffectSettings());
  }

  function updateParameters(cause: 'manual' | 'automatic'): void {
    const nowMs = Date.now();
    if (cause === 'automatic') automaticRampEndsAt = nowMs + AUTOMATIC_RAMP_MS;
    appliedSettings = getEffectSettings();
    store.setState({
      parameters: computeEffectParameters(appliedSettings),
      // A manual change must not shorten an automatic ramp that is in progress.
      rampMs: clamp(automaticRampEndsAt - nowMs, MANUAL_RAMP_MS, AUTOMATIC_RAMP_MS),
    });
  }

  function sendParameters({ parameters, rampMs }: EffectState): void {
    audioEngine.setGain({ gain: parameters.gain, preampDb: parameters.preampDb, rampMs });
    audioEngine.setBands(parameters.bands);
    audioEngine.setBass(parameters.bass);
    audioEngine.setVirtualizer(parameters.virtualizer);
  }

  sendParameters(store.getState());
  store.subscribe(sendParameters);
  profiles.subscribe((state, previous) => {
    // A route change resets the engine, so a load is sent even when no value has changed.
    if (state.loadCount !== previous.loadCount) updateParameters('automatic');
    else if (hasChanged()) updateParameters('manual');
  });
  settings.subscribe((state, previous) => {
    if (!hasChanged()) return;
    updateParameters(state.eqEnabled === previous.eqEnabled ? 'automatic' : 'manual');
  });
  return store;
}
