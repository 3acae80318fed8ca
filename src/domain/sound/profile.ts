import { type EqualizerValues, FLAT_EQUALIZER } from './equalizer';
import { UNITY_PERCENT } from './gain';
import type { OutputRoute } from './output';
import { type EqPreset, FLAT_PRESET_ID } from './presets';

export interface OutputProfile {
  route: OutputRoute;
  boostPercent: number;
  /** Null selects `customValues`. */
  eqPresetId: string | null;
  /** The route's unsaved "Custom" values, retained while a preset is selected. */
  customValues: EqualizerValues;
  enabled: boolean;
}

export type OutputProfiles = Record<OutputRoute, OutputProfile>;

function createDefaultProfile(route: OutputRoute): OutputProfile {
  return {
    route,
    boostPercent: UNITY_PERCENT,
    eqPresetId: FLAT_PRESET_ID,
    customValues: FLAT_EQUALIZER,
    enabled: true,
  };
}

/** Indexes `storedProfiles` by route, with the default profile for each missing route. */
export function indexProfiles(storedProfiles: readonly OutputProfile[]): OutputProfiles {
  const getProfile = (route: OutputRoute): OutputProfile =>
    storedProfiles.find((profile) => profile.route === route) ?? createDefaultProfile(route);
  return {
    speaker: getProfile('speaker'),
    wired: getProfile('wired'),
    earbuds: getProfile('earbuds'),
    bluetooth: getProfile('bluetooth'),
  };
}

/** Returns the values that loading `profile` applies. A disabled profile never raises the level. */
export function resolveProfile(profile: OutputProfile, currentPercent: number): OutputProfile {
  if (profile.enabled) return profile;
  const boostPercent = Math.min(currentPercent, UNITY_PERCENT);
  return { ...createDefaultProfile(profile.route), boostPercent, enabled: false };
}

/** Returns null when the profile uses its custom values. */
export function findProfilePreset(
  profile: OutputProfile,
  presets: readonly EqPreset[],
): EqPreset | null {
  return presets.find((preset) => preset.id === profile.eqPresetId) ?? null;
}

export function getEqualizerValues(
  profile: OutputProfile,
  presets: readonly EqPreset[],
): EqualizerValues {
  return findProfilePreset(profile, presets) ?? profile.customValues;
}
