import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ProfileStore } from './profileStore';
import { snapToRange } from '../../domain/math';
import { type NameError, validateName } from '../../domain/name';
import {
  BAND_GAIN_RANGE,
  type EqualizerValues,
  STRENGTH_RANGE,
} from '../../domain/sound/equalizer';
import {
  BUILT_IN_PRESETS,
  type EqPreset,
  getPresetValues,
  type UserPreset,
} from '../../domain/sound/presets';
import { getEqualizerValues } from '../../domain/sound/profile';
import { formatPresetName } from '../../i18n/format';
import type { StoreContext } from '../storeContext';

interface EqualizerState {
  /** The built-in presets, then the user's. */
  presets: readonly EqPreset[];
  /** A null `presetId` selects the active profile's custom values. */
  selectPreset(presetId: string | null): void;
  setBandGain(bandIndex: number, gainDb: number): void;
  setBass(strength: number): void;
  setVirtualizer(strength: number): void;
  /** Saves the active values as a new preset and selects it. */
  savePreset(name: string): NameError | null;
  renamePreset(preset: UserPreset, name: string): NameError | null;
  /** Profiles that use `preset` keep its values as their custom values. */
  deletePreset(preset: UserPreset): void;
}

export type EqualizerStore = StoreApi<EqualizerState>;

/** Returns the names of `presets` and of "Custom", in the current language and in English. */
function getReservedNames(presets: readonly EqPreset[]): string[] {
  return [null, ...presets].flatMap((preset) => [
    formatPresetName(preset),
    formatPresetName(preset, 'en'),
  ]);
}

export function createEqualizerStore(
  { services, repo, runWrite }: StoreContext,
  { profiles }: { profiles: ProfileStore },
): EqualizerStore {
  const { updateActiveProfile, updateMatchingProfiles } = profiles.getState();

  const store: EqualizerStore = createStore((set, get) => ({
    presets: [...BUILT_IN_PRESETS, ...repo.sound.loadUserPresets()],
    selectPreset: (eqPresetId) => updateActiveProfile({ eqPresetId }),
    setBandGain(bandIndex, gainDb) {
      const gainsDb = getActiveValues().gainsDb.map((currentGainDb, index) =>
        index === bandIndex ? snapToRange(gainDb, BAND_GAIN_RANGE) : currentGainDb,
      );
      setCustomValues({ gainsDb });
    },
    setBass: (strength) => setCustomValues({ bass: snapToRange(strength, STRENGTH_RANGE) }),
    setVirtualizer: (strength) =>
      setCustomValues({ virtualizer: snapToRange(strength, STRENGTH_RANGE) }),
    savePreset(name) {
      const error = validateName(name, getReservedNames(get().presets));
      if (error) return error;
      const id = services.generateUuid();
      const preset: UserPreset = { ...getActiveValues(), id, builtIn: false, name: name.trim() };
      set({ presets: [...get().presets, preset] });
      runWrite(() => repo.sound.saveUserPreset(preset));
      get().selectPreset(id);
      return null;
    },
    renamePreset(preset, name) {
      const otherPresets = get().presets.filter(({ id }) => id !== preset.id);
      const error = validateName(name, getReservedNames(otherPresets));
      if (error) return error;
      const renamed = { ...preset, name: name.trim() };
      set({ presets: get().presets.map((other) => (other.id === preset.id ? renamed : other)) });
      runWrite(() => repo.sound.saveUserPreset(renamed));
      return null;
    },
    deletePreset(preset) {
      updateMatchingProfiles((profile) => profile.eqPresetId === preset.id, {
        eqPresetId: null,
        customValues: getPresetValues(preset),
      });
      set({ presets: get().presets.filter(({ id }) => id !== preset.id) });
      runWrite(() => repo.sound.deleteUserPreset(preset.id));
    },
  }));

  function getActiveValues(): EqualizerValues {
    const { activeProfile } = profiles.getState();
    return getPresetValues(getEqualizerValues(activeProfile, store.getState().presets));
  }

  function setCustomValues(changes: Partial<EqualizerValues>): void {
    updateActiveProfile({ eqPresetId: null, customValues: { ...getActiveValues(), ...changes } });
  }

  return store;
}
