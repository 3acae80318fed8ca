import type { EqualizerValues } from '../../domain/sound/equalizer';
import { getEqualizerValues } from '../../domain/sound/profile';
import { useEqualizerStore, useProfileStore } from '../../hooks/useStores';

/** Returns the active profile's values: those of its preset, or its custom values. */
export function useEqualizerValues(): EqualizerValues {
  const presets = useEqualizerStore((state) => state.presets);
  return useProfileStore((state) => getEqualizerValues(state.activeProfile, presets));
}
