import { type EqualizerValues, FLAT_EQUALIZER } from './equalizer';

const BUILT_IN_GAINS_DB = {
  normal: [3, 0, 0, 0, 3],
  rock: [5, 3, -1, 3, 5],
  pop: [-1, 2, 5, 1, -2],
  jazz: [4, 2, -2, 2, 5],
  hipHop: [5, 3, 0, 1, 3],
  heavyMetal: [4, 1, 9, 3, 0],
  flat: [0, 0, 0, 0, 0],
  classical: [5, 3, -2, 4, 4],
  dance: [6, 0, 2, 4, 1],
  vocal: [-2, 0, 4, 3, -1],
};

type BuiltInPresetId = keyof typeof BUILT_IN_GAINS_DB;

/** Its name is the translation of its id. */
interface BuiltInPreset extends EqualizerValues {
  id: BuiltInPresetId;
  builtIn: true;
}

export interface UserPreset extends EqualizerValues {
  id: string;
  builtIn: false;
  name: string;
}

export type EqPreset = BuiltInPreset | UserPreset;

export const FLAT_PRESET_ID: BuiltInPresetId = 'flat';

export const BUILT_IN_PRESETS: readonly BuiltInPreset[] = Object.entries(BUILT_IN_GAINS_DB).map(
  ([id, gainsDb]) => ({ ...FLAT_EQUALIZER, id: id as BuiltInPresetId, builtIn: true, gainsDb }),
);

export function getPresetValues({ gainsDb, bass, virtualizer }: EqualizerValues): EqualizerValues {
  return { gainsDb, bass, virtualizer };
}
